import type { Translation } from '#domain/catalogue';
import type { overview as en } from '../en/overview';

export const overview: Translation<typeof en> = {
  description: '「先週」は昨日までの7日間です。評価は、その月に5人以上の回答があると表示されます。',
  store: '店舗',
  now: '現在の待ち人数',
  closed: '営業時間外',
  noCount: '未入力',
  feed: '券売機',
  connected: '連携中',
  silent: '応答なし',
  lastHeard: '最終受信：{{age}}',
  unconnected: '手入力',
  peak: '先週の最大',
  fresh: '先週の更新率',
  score: '先月の評価',
  change: '前月比',
  same: 'ほぼ同じ',
  hidden: '回答不足',
  none: 'データなし',
  chainMean: '先月の全店平均：{{score}}（5点満点）',
  export: { title: '店舗状況の書き出し', body: '担当する公開中の店舗の現在の状況を、1店1行で書き出します。' },
};
