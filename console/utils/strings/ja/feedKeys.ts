import type { Translation } from '#domain/catalogue';
import type { feedKeys as en } from '../en/feedKeys';

export const feedKeys: Translation<typeof en> = {
  description: '券売機が発券状況を送信するためのキーです。最初のチケットが届いた店舗から、連携が始まります。',
  add: 'キーを発行',
  name: '名前',
  nameHint: '券売機のメーカー名など、どこで使うキーかがわかる名前を付けてください。',
  scope: '対象',
  oneStore: '1店舗のみ',
  oneStoreHint: 'その店舗の券売機で使います。',
  wholeChain: '全店舗',
  wholeChainHint: '全店舗分をまとめて送信するシステムで使います。',
  noStore: '店舗を選択してください',
  create: '発行する',
  leave: {
    title: 'キーを控えずに移動しますか？',
    body: '新しいキーはこの画面にしか表示されません。移動すると、二度と表示できません。',
    stay: 'キーに戻る',
    discard: '移動する',
  },
  created: '発行日時',
  lastUsed: '最終使用',
  neverUsed: '未使用',
  actions: '操作',
  empty: { title: '連携キーがまだありません', description: 'キーを発行して、券売機のメーカーにお渡しください。' },
  shown: {
    title: '「{{name}}」の連携キー',
    once: '今すぐコピーして保管してください。このキーは再表示できません。',
    key: '連携キー',
    usage: '券売機はこのキーを認証トークンとして、{{address}} に送信します。',
    copy: 'キーをコピー',
    copied: 'キーをコピーしました',
    notCopied: 'コピーできませんでした。キーを選択して、手動でコピーしてください。',
    done: '保管したので閉じる',
  },
  revoke: {
    action: '「{{name}}」を無効にする',
    title: 'このキーを無効にしますか？',
    body: '「{{name}}」を使っている券売機からの送信は、すぐに受け付けなくなります。元には戻せません。',
    stayConnected:
      '店舗は連携中のままです。別のキーを設定するか「受付」で連携を解除するまで、新しいチケットではアンケートに回答できません。',
    confirm: '無効にする',
    done: '「{{name}}」を無効にしました',
  },
};
