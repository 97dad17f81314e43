import type { StoreField, WaitField } from '#domain/importFields';
import type { FieldHeaders } from '../../tables/columns.ts';

const oneOf = (headers: string): string[] => headers.split(/,\s*/);

const CODE = `code, store code, shop code, salon code, branch code, site code, store id, shop id, salon id, branch id,
  site id, store number, store no, shop number, shop no, 店舗コード, 店コード, 店舗番号, 店番, 店舗ID, 店舗No, コード`;

const weekday = (name: string, japanese: string): string[] =>
  [name.slice(0, 3), name].flatMap((day) => [day, `${day} hours`]).concat(japanese, `${japanese}曜`, `${japanese}曜日`);

export const STORE_HEADERS: FieldHeaders<StoreField> = {
  code: oneOf(`${CODE}, 施設番号, 施設コード, id`),
  name: oneOf(
    'name, store name, shop name, salon name, branch name, store, shop, 店舗名, 店舗名称, 店名, 名称, 施設名, 施設名称, 名前',
  ),
  address: oneOf('address, store address, full address, street address, addr, 住所, 所在地, 所在地_連結表記, 店舗住所'),
  lat: oneOf('lat, latitude, 緯度'),
  lon: oneOf('lon, lng, long, longitude, 経度'),
  coordinates: oneOf('coordinates, coords, lat lon, lat lng, lat long, latitude longitude, location, 緯度経度, 座標'),
  timeZone: oneOf('time zone, tz, タイムゾーン'),
  seats: oneOf('seats, seat count, number of seats, chairs, 席数, 座席数, セット面'),
  hours: oneOf('hours, open hours, opening hours, business hours, opening times, 営業時間'),
  opens: oneOf(
    'opens, open time, opening time, opens at, start time, open, 開店時間, 開店時刻, 開店, 開始時間, 開始時刻',
  ),
  closes: oneOf(
    'closes, close time, closing time, closes at, end time, close, 閉店時間, 閉店時刻, 閉店, 終了時間, 終了時刻',
  ),
  daysOpen: oneOf('days open, open days, opening days, available days, available date, 営業日, 営業曜日, 利用可能曜日'),
  daysOff: oneOf('days off, day off, regular holiday, 定休日'),
  mon: weekday('monday', '月'),
  tue: weekday('tuesday', '火'),
  wed: weekday('wednesday', '水'),
  thu: weekday('thursday', '木'),
  fri: weekday('friday', '金'),
  sat: weekday('saturday', '土'),
  sun: weekday('sunday', '日'),
  closed: oneOf('closed, closed dates, closed days, closed on, 休業日, 臨時休業日'),
  active: oneOf('active, is active, enabled, 有効'),
};

export const WAIT_HEADERS: FieldHeaders<WaitField> = {
  code: oneOf(`${CODE}, store, site, shop, salon, branch, 店舗`),
  time: oneOf(`time, date time, date and time, timestamp, local time, local date time, at, recorded at, sampled at,
    time utc, timestamp utc, date time utc, utc time, utc,
    日時, 計測日時, 記録日時, 時刻, 時間`),
  date: oneOf('date, local date, 日付, 年月日'),
  // "Wait" and "wait time" are left out: they hold minutes, not people.
  waiting: oneOf(`waiting, waiting count, people waiting, waiting people, number waiting, wait count, queue,
    queue length, people, count, 待ち人数, 待人数, 待機人数, 人数`),
};
