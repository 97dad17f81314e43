import type { Translation } from '#domain/catalogue';
import type { formats as source } from '../en/formats';

export const formats: Translation<typeof source> = {
  names: {
    months: '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月',
    monthsShort: '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月',
    weekdays: '日曜日 月曜日 火曜日 水曜日 木曜日 金曜日 土曜日',
    weekdaysShort: '日 月 火 水 木 金 土',
  },
  patterns: { day: 'M月D日(ddd)', date: 'YYYY年M月D日', dayOfMonth: 'D日(ddd)', month: 'YYYY年M月' },
  dayAndTime: '{{day}} {{time}}',
  justNow: 'たった今',
  minutesAgo: '{{count}}分前',
  hoursAgo_other: '{{count}}時間前',
  daysAgo_other: '{{count}}日前',
  minutes_other: '{{count}}分',
  hours_other: '{{count}}時間',
  days_other: '{{count}}日',
  metres: '{{length}}m',
  kilometres: '{{length}}km',
  decimalMark: '.',
  hoursRange: '{{opens}}〜{{closes}}',
  hoursOvernight: '{{opens}}〜翌{{closes}}',
  allDay: '24時間営業',
  listSeparator: '、',
};
