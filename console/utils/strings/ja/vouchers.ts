import type { Translation } from '#domain/catalogue';
import type { vouchers as en } from '../en/vouchers';

export const vouchers: Translation<typeof en> = {
  description: '当選されたお客様の引換コードを確認し、賞品をお渡しするときに引き換えてください。',
  code: '引換コード',
  codeHint: 'お客様のスタンプカードに表示されています。ハイフンの有無や大文字・小文字は問いません。',
  check: '確認',
  unknown: 'この引換コードは見つかりません。お客様の画面と見比べてください。',
  voucher: '引換券',
  wonIn: '{{month}}の抽選で当選',
  valid: '未使用の有効な引換券です',
  redeem: '引き換える',
  confirmTitle: 'この引換券を引き換えますか？',
  confirmBody: '賞品は「{{prize}}」です。引き換えは1回限りです。',
  unsure:
    'サーバーから応答がありません。引き換えが完了している可能性があります。もう一度「引き換える」を押して確認してください。二重に引き換えられることはありません。',
  redeemed: '引き換えました。賞品をお渡しください。',
  used: '引き換え済みです',
  usedBy: '{{moment}}に {{by}} が引き換えました。',
  next: '別のコードを確認',
  undo: {
    action: '引き換えを取り消す',
    title: 'この引き換えを取り消しますか？',
    body: '引換券は未使用に戻り、お客様のアプリでも再び使えるようになります。',
    reason: '理由',
    reasonHint: '操作履歴に残ります。お客様のお名前は入力しないでください。',
    done: '引き換えを取り消しました',
    overtaken: 'ほかのユーザーが先に操作したため、取り消していません。現在の状態を表示しています。',
  },
};
