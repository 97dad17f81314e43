import { describe, expect, it } from 'vitest';
import { WEEKDAYS } from '#domain/vocabulary';
import { checkPlace, parseDegrees, parsePair } from './coordinates.ts';
import { formatDayHours, parseDayHours, parseDays, parseLastEntry, parseWeekHours } from './hours.ts';
import { splitDates } from './storeRow.ts';

describe('opening hours', () => {
  it.each([
    ['10:00–20:00', '10:00-20:00'],
    ['１０：００～２０：００', '10:00-20:00'],
    ['9:30 〜 20:00:00', '09:30-20:00'],
    ['9am to 5:30 PM', '09:00-17:30'],
    ['9.30-18.00', '09:30-18:00'],
    ['0930-1800', '09:30-18:00'],
    ['9h-18h30', '09:00-18:30'],
    ['午前10時から午後7時半まで', '10:00-19:30'],
    ['10:00-13:00 14:00-20:00', '10:00-13:00, 14:00-20:00'],
    ['10:00-13:00\n14:00-20:00', '10:00-13:00, 14:00-20:00'],
    ['18:00-2:00', '18:00-26:00'],
    ['10:00-00:00', '10:00-24:00'],
    ['11:00～翌5:00', '11:00-29:00'],
    ['0:00-0:00', '00:00-24:00'],
    ['24時間営業', '00:00-24:00'],
    ['Open 24 hours', '00:00-24:00'],
    ['noon - midnight', '12:00-24:00'],
    ['10:00-02:00', '10:00-26:00'],
    ['6:00-23:00', '06:00-23:00'],
    ['定休日', 'closed'],
  ])('reads %j', (cell, hours) => {
    expect(formatDayHours(parseDayHours(cell))).toBe(hours);
    expect(formatDayHours(parseWeekHours(cell).wed)).toBe(hours);
  });

  it.each([
    ['9:00-5:00', /Write 5 pm as 17:00/],
    ['20:00-10:00', /does not close after it opens/],
    ['2-8pm', /morning or the afternoon/],
    ['9:00-12:00, 1:00-5:00', /morning or the afternoon/],
    ['Mon-Sat 9:00-18:00; Sun 1-5', /morning or the afternoon/],
    ['09:00-05:00', /Write 5 pm as 17:00/],
    ['10:00-20:00 Mon-Fri, Sun closed', /days after their hours/],
    ['Closed Mon, Tue-Sat 10:00-18:00', /days after their hours/],
    ['10:00', /not opening hours/],
    ['10:00-20:75', /not opening hours/],
    ['10:00-20:00 (Mon-Fri), 9:00-18:00 (Sat), Sun closed', /days after their hours/],
    ['10:00-20:00 (by appointment)', /"by appointment" is not understood/],
    ['10:00-20:00 第2火曜定休', /"第2火曜定休" is not understood/],
    ['平日10:00-20:00 休日9:00-19:00', /"休日9:00-19:00" is not understood/],
    ['Mon-Wed-Fri 10:00-20:00', /"-fri 10:00-20:00" is not understood/],
    ['AM9:00～AM12:00', /noon or at midnight/],
    ['Sun closed; daily 10:00-20:00', /same days different hours/],
    ['Mon 9:00-18:00; Mon 10:00-19:00', /same days different hours/],
    ['平日10:00-20:00 土日9:00-19:00 (最終受付18:30)', /equally long before/],
    ['10:00-20:00 (last entry 21:00)', /not a last entry/],
  ])('refuses %j', (cell, cause) => expect(() => parseWeekHours(cell)).toThrow(cause));

  it.each([
    'Mo-Fr 10:00-20:00; Sa 09:00-18:00',
    'Weekdays: 10am-8pm, Saturday: 9am-6pm, Sunday: closed',
    '月～金 10:00～20:00 土曜日 9:00～18:00 日曜 定休日',
    '10:00-20:00; Sat 9:00-18:00; Sun off',
    'Mon-Sat 10:00-20:00 | Sat 9:00-18:00',
  ])('reads a week from %j', (cell) => {
    const weekly = parseWeekHours(cell);
    expect(WEEKDAYS.map((day) => formatDayHours(weekly[day]))).toEqual([
      'closed',
      ...Array(5).fill('10:00-20:00'),
      '09:00-18:00',
    ]);
  });

  it('keeps the morning of a day that is named again for its afternoon', () => {
    const { mon, sat } = parseWeekHours('Mo-Sa 09:00-12:00, Mo-Fr 14:00-18:00');
    expect([mon, sat].map(formatDayHours)).toEqual(['09:00-12:00, 14:00-18:00', '09:00-12:00']);
  });

  it.each([
    ['月火水', ['mon', 'tue', 'wed']],
    ['毎週火曜日・日曜日', ['tue', 'sun']],
    ['Fri-Mon', ['fri', 'sat', 'sun', 'mon']],
    ['Tuesday and Thurs.', ['tue', 'thu']],
    ['年中無休', []],
    ['土・祝日', ['sat', 'holiday']],
    ['Closed on Mondays', ['mon']],
  ])('reads the weekdays %j', (cell, days) => expect(parseDays(cell, 'off')).toEqual(days));

  it('takes 年中無休 among the days open for every day, and 定休 for none of them', () => {
    expect(parseDays('年中無休', 'open')).toEqual(WEEKDAYS);
    expect(() => parseDays('火曜定休', 'open')).toThrow('"定休" is not understood');
  });

  it.each<[string, object]>([
    ['10:00-20:00 (last entry 19:30)', { lastEntry: 30 }],
    ['10:00～20:00 ※受付は閉店15分前まで', { lastEntry: 15 }],
    ['18:00-翌2:00（最終受付1:00）', { lastEntry: 60 }],
    ['平日10:00-20:00(最終受付19:30) 土日9:00-19:00(最終受付18:30)', { lastEntry: 30 }],
    ['10:00～20:00（土日祝 9:00～19:00）', { fri: [['10:00', '20:00']], holiday: [['09:00', '19:00']] }],
    ['10:00～20:00（火曜定休）', { mon: [['10:00', '20:00']], tue: [] }],
    ['Mo-Su 10:00-20:00; PH off', { sun: [['10:00', '20:00']], holiday: [] }],
  ])('reads all of %j', (cell, week) => expect(parseWeekHours(cell)).toMatchObject(week));

  it.each([
    ['30', 30],
    ['30分前', 30],
    ['45 min before closing', 45],
    ['19:40', 20],
    ['20:00', null],
  ])('reads the last entry %j', (cell, minutes) =>
    expect(parseLastEntry(cell, [[['10:00', '20:00']], []])).toBe(minutes),
  );

  it.each(['第2火曜日', '1月1日'])('does not take %j for a weekly day', (cell) =>
    expect(() => parseDays(cell, 'off')).toThrow('not a list of weekdays'),
  );
});

describe('coordinates', () => {
  it.each([
    '35.5,139.75',
    '(35.5, 139.75)',
    '1 Main St\nSpringfield 01103\n(35.5, 139.75)',
    '35,5; 139,75',
    '35,5 139,75',
    '３５．５、１３９．７５',
    '35°30′N 139°45′E',
    `35° 30' 0" N, 139° 45' 0" E`,
    '北緯35度30分 東経139度45分',
    'POINT(139.75 35.5)',
  ])('reads %j', (cell) => expect(parsePair(cell)).toEqual({ lat: 35.5, lon: 139.75 }));

  it.each(['−33.5, −70.75', '33.5S 70.75W', '-33°30′, -70°45′'])('keeps the signs of %j', (cell) =>
    expect(parsePair(cell)).toEqual({ lat: -33.5, lon: -70.75 }),
  );

  it.each(['35,658', '35.6', 'Shibuya', '35,6,139,7', '139.75E 35.5N'])('refuses %j', (cell) =>
    expect(() => parsePair(cell)).toThrow('not a latitude and a longitude'),
  );

  it.each([
    ['Europe/Madrid', 40.42, -3.7],
    ['Europe/Rome', 38.12, 13.36],
    ['Europe/London', 55.95, -3.19],
    ['America/New_York', 42.36, -71.06],
  ])('tells a place in %s from its swap', (zone, lat, lon) => {
    expect(checkPlace({ lat, lon }, zone)).toBeUndefined();
    expect(checkPlace({ lat: lon, lon: lat }, zone)?.[1].code).toBe('swapped_for_zone');
  });

  it.each(['35°60′', '35°10′60″', '35.5°30′', '35.5E', '-35.5N', '--35', '35.5 approx'])(
    'refuses the latitude %j',
    (cell) => expect(() => parseDegrees(cell, 'lat')).toThrow(cell),
  );

  it('accepts a place that is far from the city of its zone', () => {
    expect(checkPlace({ lat: 39.47, lon: 75.99 }, 'Asia/Shanghai')).toBeUndefined();
    expect(checkPlace({ lat: -50.34, lon: -72.27 }, 'America/Argentina/Buenos_Aires')).toBeUndefined();
  });
});

it.each([
  ['2027-01-01 2027-01-02', ['2027-01-01', '2027-01-02']],
  ['2027-01-01,2027-01-02', ['2027-01-01', '2027-01-02']],
  ['Jan 1, 2027, Jan 2, 2027', ['Jan 1, 2027', 'Jan 2, 2027']],
  ['2027年1月1日、2027年1月2日', ['2027年1月1日', '2027年1月2日']],
  ['2027-01-01 00:00:00', ['2027-01-01 00:00:00']],
])('splits the closed dates %j', (cell, dates) => expect(splitDates(cell)).toEqual(dates));
