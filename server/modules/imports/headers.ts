import {
  DAY_TIME_FIELDS,
  type DayTimeField,
  type HolidayField,
  type StoreField,
  type TranslatedField,
  type WaitField,
} from '#domain/importFields';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '#domain/languages';
import type { FieldHeaders, Layout } from '../../tables/columns.ts';
import { isDate } from '../../tables/dates.ts';
import { fieldsOfDayColumns } from './hours/columns.ts';

const oneOf = (headers: string): string[] => headers.split(/,\s*/);

const CODE = `code, store code, shop code, salon code, branch code, site code, store id, shop id, salon id, branch id,
  site id, store number, store no, shop number, shop no, 店舗コード, 店コード, 店舗番号, 店番, 店舗ID, 店舗No, コード`;

const weekday = (name: string, japanese: string): string[] =>
  [name.slice(0, 3), name].flatMap((day) => [day, `${day} hours`]).concat(japanese, `${japanese}曜`, `${japanese}曜日`);

const NAME = oneOf(`name, store name, shop name, salon name, branch name, business name, store, shop,
  店舗名, 店舗名称, 店名, 名称, 施設名, 施設名称, 名前`);
const ADDRESS = oneOf(`address, store address, full address, street address, addr, address line 1, address 1,
  住所, 所在地, 所在地_連結表記, 店舗住所`);

const HOURS = oneOf('hours, open hours, opening hours, business hours, opening times, 営業時間');

/** "name_en", "Name (English)", "English name", 店舗名（英語）and the like. */
function inLanguage(headers: string[], language: Language): string[] {
  const names = ['en', 'ja'].flatMap((of) => new Intl.DisplayNames(of, { type: 'language' }).of(language) ?? []);
  const marks = [language, LANGUAGE_NAMES[language], ...names];
  return headers.flatMap((header) => marks.flatMap((mark) => [`${header} ${mark}`, `${mark} ${header}`]));
}

const ofBreak = (words: string): string[] =>
  oneOf('break, lunch, 休憩, 昼休み').flatMap((kind) => oneOf(words).map((word) => `${kind} ${word}`));

const TRANSLATED = {} as FieldHeaders<TranslatedField>;
for (const language of LANGUAGES) {
  TRANSLATED[`name_${language}`] = inLanguage(NAME, language);
  TRANSLATED[`address_${language}`] = inLanguage(ADDRESS, language);
}

const STORE_HEADERS: FieldHeaders<StoreField> = {
  // First, or "Name (English)" would be taken for the name with a remark.
  ...TRANSLATED,
  code: oneOf(`${CODE}, 施設番号, 施設コード, id`),
  name: NAME,
  address: ADDRESS,
  lat: oneOf('lat, latitude, 緯度'),
  lon: oneOf('lon, lng, long, longitude, 経度'),
  coordinates: oneOf('coordinates, coords, lat lon, lat lng, lat long, latitude longitude, location, 緯度経度, 座標'),
  timeZone: oneOf('time zone, tz, タイムゾーン'),
  seats: oneOf('seats, seat count, number of seats, chairs, 席数, 座席数, セット面'),
  hours: [...HOURS, ...HOURS.map((header) => `${header} 1`)],
  moreHours: HOURS.map((header) => `${header} 2`),
  opens: oneOf(
    'opens, open time, opening time, opens at, start time, open, 開店時間, 開店時刻, 開店, 開始時間, 開始時刻, 営業開始時間, 営業開始, 利用開始時間',
  ),
  closes: oneOf(
    'closes, close time, closing time, closes at, end time, close, 閉店時間, 閉店時刻, 閉店, 終了時間, 終了時刻, 営業終了時間, 営業終了, 利用終了時間',
  ),
  break: oneOf('break, break time, lunch break, 休憩, 休憩時間, 昼休み, 昼休憩, 中休み'),
  breakStarts: ofBreak('start, starts, start time, from, 開始, 開始時間, 開始時刻'),
  breakEnds: ofBreak('end, ends, end time, to, until, 終了, 終了時間, 終了時刻'),
  daysOpen: oneOf('days open, open days, opening days, available days, available date, 営業日, 営業曜日, 利用可能曜日'),
  daysOff: oneOf(
    'days off, day off, regular holiday, regular holidays, 定休日, 定休, 定休曜日, 店休日, 休み, お休み, 休日',
  ),
  monthlyDaysOff: oneOf('monthly days off, monthly day off, 毎月の定休日, 月の定休日, 定休日 毎月'),
  mon: weekday('monday', '月'),
  tue: weekday('tuesday', '火'),
  wed: weekday('wednesday', '水'),
  thu: weekday('thursday', '木'),
  fri: weekday('friday', '金'),
  sat: weekday('saturday', '土'),
  sun: weekday('sunday', '日'),
  holiday: oneOf('holiday, holiday hours, public holiday hours, hours holidays, 祝, 祝日, 祝日営業時間, 営業時間 祝日'),
  keepDaysOff: oneOf('keep days off, 祝日も定休'),
  lastEntry: oneOf(
    'last entry, last entry minutes, last entry min, last admission, 最終受付, 最終受付 分, 最終受付時間, 最終受付時刻, 受付終了, 受付終了時間, カット最終受付, ラストオーダー',
  ),
  closed: oneOf('closed, closed dates, closed days, closed on, 休業日, 臨時休業日, 臨時休業, 休業日 臨時'),
  dates: oneOf('dates, hours by date, special hours, 特別営業時間, 臨時営業時間, 日付別の営業時間'),
  active: oneOf('active, is active, enabled, 有効'),
  ...(Object.fromEntries(DAY_TIME_FIELDS.map((field) => [field, [field]])) as Record<DayTimeField, DayTimeField[]>),
};

const WAIT_HEADERS: FieldHeaders<WaitField> = {
  code: oneOf(`${CODE}, store, site, shop, salon, branch, 店舗`),
  time: oneOf(`time, date time, date and time, timestamp, local time, local date time, at, recorded at, sampled at,
    time utc, timestamp utc, date time utc, utc time, utc,
    日時, 計測日時, 記録日時, 時刻, 時間`),
  date: oneOf('date, local date, 日付, 年月日'),
  // "Wait" and "wait time" are left out: they hold minutes, not people.
  waiting: oneOf(`waiting, waiting count, people waiting, waiting people, number waiting, wait count, queue,
    queue length, people, count, 待ち人数, 待人数, 待機人数, 人数`),
};

const HOLIDAY_HEADERS: FieldHeaders<HolidayField> = {
  date: oneOf('date, holiday date, start date, 国民の祝日・休日月日, 日付, 年月日, 月日'),
  name: oneOf('name, holiday name, holiday, subject, title, 国民の祝日・休日名称, 祝日名, 名称, 祝日'),
};

const BARE_WEEKDAY = /^\(?([日月火水木金土](曜日?)?|(sun|mon|tue|wed|thu|fri|sat)([a-z]*day)?)\)?$/i;

export const STORE_LAYOUT: Layout<StoreField> = { headers: STORE_HEADERS, fieldsOf: fieldsOfDayColumns };

export const WAIT_LAYOUT: Layout<WaitField> = { headers: WAIT_HEADERS };

export const HOLIDAY_LAYOUT: Layout<HolidayField> = {
  headers: HOLIDAY_HEADERS,
  withoutHeader(cells) {
    const date = cells.findIndex(isDate);
    const name = cells.findIndex((cell, at) => at !== date && /\p{L}/u.test(cell) && !BARE_WEEKDAY.test(cell.trim()));
    return date < 0 ? undefined : { date, ...(name >= 0 && { name }) };
  },
};
