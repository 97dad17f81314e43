import type { Translation } from '#domain/catalogue';
import type { entry as en } from '../en/entry';

export const entry: Translation<typeof en> = {
  reasons: {
    queue: '混雑のため',
    staff: 'スタッフ不足のため',
    weather: '悪天候のため',
    equipment: '設備の不具合のため',
  },
  withReason: '{{text}}（{{reason}}）',
  title: '本日の受付',
  notStopped: '新しいお客様を受けられないときに止めてください。',
  pausedUntil: '{{time}}まで一時停止中',
  ended: '本日の受付は終了',
  actions: { paused: '一時停止', ended: '本日終了', open: '受付を再開' },
  questions: { paused: '{{store}}の受付を一時停止しますか？', ended: '{{store}}の本日の受付を終了しますか？' },
  effects: {
    paused: 'アプリには「受付一時停止中」と表示され、待ち時間は出ません。時間が過ぎると自動で再開します。',
    ended: 'アプリには「本日の受付終了」と表示され、待ち時間は出ません。翌営業日は通常どおりです。',
    open: 'アプリの表示が通常の営業時間に戻ります。',
  },
  length: '停止する時間',
  minutes: '{{minutes}}分',
  reason: 'お客様に表示する理由',
  noReason: '指定なし',
  chain: {
    action: '受付の停止・再開',
    change: '操作',
    searchHint: '店舗名・店舗コード・住所の一部',
    chooseFound: '{{number}}店舗をすべて選択',
    chooseStopped: '停止中の{{number}}店舗を選択',
    clear: '選択を解除',
    chosen: '{{stores}}を選択中',
    more: 'ほかに{{number}}店舗あります。検索で絞り込めます。',
    chooseSome: '店舗を1つ以上選んでください',
    done: {
      paused: '{{stores}}の受付を一時停止しました',
      ended: '{{stores}}の本日の受付を終了しました',
      open: '{{stores}}の受付を再開しました',
    },
  },
};
