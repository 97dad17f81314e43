import type { Translation } from '#domain/catalogue';
import type { people as en } from '../en/people';

export const people: Translation<typeof en> = {
  description: '管理コンソールを利用できるユーザーです。変更はすぐに反映されます。',
  add: 'ユーザーを追加',
  search: 'ユーザーを検索',
  searchHint: 'メールアドレス・店舗で検索',
  noMatch: {
    title: '該当するユーザーがいません',
    description: 'メールアドレスの一部や、店舗名・店舗コードで検索してください。',
  },
  email: 'メールアドレス',
  emailHint: 'ログインに使うアドレスです。招待メールは届かないため、このコンソールのリンクを本人にお伝えください。',
  exists: 'このユーザーは登録済みです。一覧から編集してください。',
  noStore: '担当店舗を1つ以上選択してください',
  you: '自分',
  role: '権限',
  roleHints: {
    staff: '担当店舗の受付とお客様の声、引換券の確認ができます。',
    admin: 'ユーザーの管理を含め、全店舗のすべての操作ができます。',
  },
  stores: '担当店舗',
  addStore: '担当店舗を追加',
  allStores: '全店舗',
  someStores: '{{named}} ほか{{more}}店舗',
  actions: '操作',
  edit: '{{email}} を編集',
  saved: '{{email}} の権限を保存しました',
  changed: 'ほかのユーザーがこの権限を変更しました',
  gone: 'この方の権限は、ほかのユーザーが先に解除しています。戻す場合は、あらためて追加してください。',
  ownRole: 'ご自身の権限です。確定すると、管理者用のページはすぐに使えなくなります。',
  revoke: '{{email}} の権限を解除',
  revokeTitle: '権限を解除しますか？',
  revokeBody: '{{email}} は、すぐに管理コンソールを利用できなくなります。',
  revokeConfirm: '解除する',
  revoked: '{{email}} の権限を解除しました',
};
