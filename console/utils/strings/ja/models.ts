import type { Translation } from '#domain/catalogue';
import type { models as en } from '../en/models';

export const models: Translation<typeof en> = {
  title: 'モデル写真',
  description: 'お客様がアプリで選べるヘアスタイルの写真です。',
  tags: { gender: '性別', length: '長さ' },
  genders: { female: '女性', male: '男性', other: 'その他', unstated: '指定なし' },
  lengths: { short: 'ショート', medium: 'ミディアム', long: 'ロング' },
  drop: {
    title: 'ここに写真をドロップ',
    hint: 'JPEG・PNG・WebP・AVIF形式、1枚につき{{size}}・{{megapixels}}メガピクセルまで。位置情報は削除されます。',
    choose: '写真を選択',
  },
  queue: {
    title: 'タグを付けてアップロード',
    description: 'お客様はこのタグで写真を絞り込みます。',
    choose: '選択',
    tagAll: { gender: '性別を一括設定', length: '長さを一括設定' },
    untagged: '性別と長さを選択してください',
    tooLarge: 'ファイルサイズが上限の{{size}}を超えています',
    alreadyAdded: '前回の送信で、変更前のタグのまま登録されています。タグは下の一覧で変更してください。',
    uploading: '送信中…',
    stop: 'この1枚で中止',
    upload_other: '{{count}}枚をアップロード',
    uploaded_other: '{{count}}枚をアプリに公開しました',
  },
  gallery: {
    any: 'すべて',
    statuses: { active: '公開中', inactive: '非公開' },
    filter: { gender: '性別で絞り込み', length: '長さで絞り込み', status: '公開状態で絞り込み' },
    count_other: '{{count}}枚',
    picture: 'モデル写真：{{gender}}、{{length}}',
    deactivate: '非公開にする',
    reactivate: '再公開する',
    notSaved: '保存できませんでした。{{reason}}',
    more: 'さらに表示',
    empty: {
      title: 'モデル写真がまだありません',
      description: '上の欄から写真を追加すると、すぐにアプリに表示されます。',
    },
    noMatch: { title: '該当する写真がありません', description: '絞り込みの条件を変えてみてください。' },
  },
};
