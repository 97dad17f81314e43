import type { Translation } from '#domain/catalogue';
import type { chain as en } from '../en/chain';

export const chain: Translation<typeof en> = {
  description: 'アプリと公開ページに表示される、チェーン全体の設定です。',
  details: 'チェーン情報',
  name: 'チェーン名',
  nameHint: '公開ページに表示されます。',
  supportContact: 'お問い合わせ先',
  supportHint: 'メールアドレス、電話番号、またはhttps://で始まるURLです。アプリストアの審査に必要です。',
  badContact: 'メールアドレス、電話番号、またはhttps://で始まるURLを入力してください',
  stylistLanguage: 'スタイリストの言語',
  stylistHint: 'お客様の言語にかかわらず、スタイリストに見せる画面はこの言語になります。',
  customersOwn: 'お客様の言語に合わせる',
  minutesPerCut: '1人あたりのカット時間（分）',
  minutesHint: '受付で入力した待ち人数から待ち時間を計算します。券売機と連携中の店舗は実績を使います。',
  pages: '公開ページ',
  pagesHint:
    '標準の文面は製品の動作を説明するもので、法的な助言ではありません。ここに入力すると、その文面に置き換わります。',
  page: {
    privacy: 'プライバシーポリシー',
    terms: '利用規約',
    support: 'お問い合わせ',
    'delete-account': 'アカウントの削除',
  },
  own: { privacy: '独自のプライバシーポリシー（{{language}}）', terms: '独自の利用規約（{{language}}）' },
  ownHint: '段落の間は1行空け、見出しは#で始めます。',
  save: '保存',
  saved: '設定を保存しました',
  changed: 'ほかのユーザーが設定を変更しました',
};
