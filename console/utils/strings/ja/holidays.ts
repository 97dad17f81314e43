import type { Translation } from '#domain/catalogue';
import type { holidays as en } from '../en/holidays';

export const holidays: Translation<typeof en> = {
  description: 'この日付には、各店舗の祝日の営業時間が使われます。設定のない店舗は曜日どおりの営業です。',
  addTitle: '祝日を追加',
  date: '日付',
  name: '名称',
  nameHint: '任意です。アプリの混雑予報に表示されます。',
  add: '追加',
  added: '{{date}}を祝日にしました',
  removed: '{{date}}を祝日から外しました',
  exists: 'この日は祝日に登録済みです。名称は一覧から変更できます。',
  actions: '操作',
  rename: '{{date}}の名称を変更',
  renamed: '{{date}}の名称を保存しました',
  changed: 'ほかのユーザーがこの祝日の名称を変更しました',
  gone: 'この祝日は、ほかのユーザーが先に削除しています。',
  showPast: '過去の祝日も表示',
  remove: '削除',
  removeTitle: '{{date}}を祝日から外しますか？',
  removeBody: 'この日は、全店が曜日どおりの営業になります。',
  empty: { title: '今後の祝日がありません', description: '1日ずつ追加するか、内閣府の祝日一覧などを取り込めます。' },
};
