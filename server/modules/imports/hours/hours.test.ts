import { describe, expect, it } from 'vitest';
import { HOURS_DAYS } from '#domain/importFields';
import { WEEKDAYS } from '#domain/vocabulary';
import { fieldsOfDayColumns, holdsHours } from './columns.ts';
import { formatHoursByDate, parseDates, parseHoursByDate, splitDates } from './dates.ts';
import { formatMonthlyDaysOff, parseDays, parseDaysOff } from './days.ts';
import { formatDayHours, parseLastEntry } from './times.ts';
import { parseDayHours, parseWeekHours } from './week.ts';

/** Monday to Sunday and then holidays, with "x" for closed and "?" for a day that is not named. */
function weekIn(cell: string): string {
  const { days } = parseWeekHours(cell);
  const short = HOURS_DAYS.map((day) => (days[day] ? formatDayHours(days[day]) : '?'));
  return short.map((hours) => hours.replace(/:00|\b0| /g, '').replace('closed', 'x')).join(' ');
}

describe('one day', () => {
  it.each([
    ['10:00–20:00', '10:00-20:00'],
    ['１０：００～２０：００', '10:00-20:00'],
    ['9:30 〜 20:00:00', '09:30-20:00'],
    ['9am to 5:30 PM', '09:00-17:30'],
    ['9.30-18.00', '09:30-18:00'],
    ['0930-1800', '09:30-18:00'],
    ['730-2200', '07:30-22:00'],
    ['9h-18h30', '09:00-18:30'],
    ['午前10時から午後7時半まで', '10:00-19:30'],
    ['AM10:00～PM19:00', '10:00-19:00'],
    ['10:00ー20:00', '10:00-20:00'],
    ['10:00-13:00 14:00-20:00', '10:00-13:00, 14:00-20:00'],
    ['10:00-13:00\n14:00-20:00', '10:00-13:00, 14:00-20:00'],
    ['10:00～20:00（休憩13:00～14:00）', '10:00-13:00, 14:00-20:00'],
    ['10:00～20:00 昼休み 13時～14時', '10:00-13:00, 14:00-20:00'],
    ['10:00～20:00（13:00～14:00は休憩）', '10:00-13:00, 14:00-20:00'],
    ['10:00～20:00 ※13:00～14:00を除く', '10:00-13:00, 14:00-20:00'],
    ['10am-8pm (closed 1pm-2pm)', '10:00-13:00, 14:00-20:00'],
    ['10:00-20:00, lunch break 13:00-14:00', '10:00-13:00, 14:00-20:00'],
    ['18:00-2:00', '18:00-26:00'],
    ['10:00-00:00', '10:00-24:00'],
    ['11:00～翌5:00', '11:00-29:00'],
    ['5:00AM - 5:00AM', '05:00-29:00'],
    ['7:00AM-7:00AM', '07:00-31:00'],
    ['午前9時～12時 午後1時～5時', '09:00-12:00, 13:00-17:00'],
    ['午後6時～2時', '18:00-26:00'],
    ['Open 10am-8pm', '10:00-20:00'],
    ['0:00-24:00', '00:00-24:00'],
    ['24時間営業', '00:00-24:00'],
    ['Open 24 hours', '00:00-24:00'],
    ['noon - midnight', '12:00-24:00'],
    ['10:00-02:00', '10:00-26:00'],
    ['6:00-23:00', '06:00-23:00'],
    ['定休日', 'closed'],
    ['お休み', 'closed'],
  ])('reads %j', (cell, hours) => {
    expect(formatDayHours(parseDayHours(cell).ranges)).toBe(hours);
    expect(formatDayHours(parseWeekHours(cell).days.wed!)).toBe(hours);
  });
});

describe('a week', () => {
  const FIVE = '10-20 10-20 10-20 10-20 10-20';
  const NO_MONDAY = 'x 10-20 10-20 10-20 10-20';

  it.each([
    ['Mo-Fr 10:00-20:00; Sa 09:00-18:00', `${FIVE} 9-18 ? ?`],
    ['Weekdays: 10am-8pm, Saturday: 9am-6pm, Sunday: closed', `${FIVE} 9-18 x ?`],
    ['月～金 10:00～20:00 土曜日 9:00～18:00 日曜 定休日', `${FIVE} 9-18 x ?`],
    ['10:00-20:00; Sat 9:00-18:00; Sun off', `${FIVE} 9-18 x ?`],
    ['Mon-Sat 10:00-20:00 | Sat 9:00-18:00', `${FIVE} 9-18 ? ?`],
    ['Mo-Su 10:00-20:00; PH off', `${FIVE} 10-20 10-20 x`],
    ['10:00～20:00（土日祝 9:00～19:00）', `${FIVE} 9-19 9-19 9-19`],
    ['平日10:00～20:00 休日9:00～19:00', `${FIVE} 9-19 9-19 9-19`],
    ['平日10:00～20:00 土日祭日9:00～19:00', `${FIVE} 9-19 9-19 9-19`],
    ['平日/10:00～20:00　土・日・祝祭日/9:00～19:00', `${FIVE} 9-19 9-19 9-19`],
    ['【平日】10時～20時\n【土休日】9時～19時', `${FIVE} 9-19 9-19 9-19`],
    ['平日10:00～20:00 土曜9:00～19:00 休日9:00～18:00', `${FIVE} 9-19 9-18 9-18`],
    ['平日10:00～20:00 日・休日9:00～18:00', `${FIVE} ? 9-18 9-18`],
    ['■平日（火～金）10:00～20:00 ＜休日（土日）＞9:00～19:00', '? 10-20 10-20 10-20 10-20 9-19 9-19 ?'],
    ['10:00～20:00 土日祝9:00～19:00 月曜定休', `${NO_MONDAY} 9-19 9-19 9-19`],
    ['10:00～20:00 年中無休', `${FIVE} 10-20 10-20 ?`],
    ['年中無休 10:00～20:00', `${FIVE} 10-20 10-20 ?`],
    ['10:00～20:00（定休日なし）', `${FIVE} 10-20 10-20 ?`],
    ['10:00～20:00（定休日：月曜）', `${NO_MONDAY} 10-20 10-20 ?`],
    ['10:00～20:00（月曜休）', `${NO_MONDAY} 10-20 10-20 ?`],
    ['10:00～20:00 休日：月曜', `${NO_MONDAY} 10-20 10-20 ?`],
    ['月曜定休 10:00～20:00', `${NO_MONDAY} 10-20 10-20 ?`],
    ['定休日：毎週月曜日 10:00～20:00', `${NO_MONDAY} 10-20 10-20 ?`],
    ['定休日：月曜・祝日 営業時間：10:00～20:00', `${NO_MONDAY} 10-20 10-20 x`],
    ['10:00-20:00, closed on Mondays', `${NO_MONDAY} 10-20 10-20 ?`],
    ['月曜定休 平日10:00～20:00 土日祝9:00～19:00', `${NO_MONDAY} 9-19 9-19 9-19`],
    ['平日10:00～20:00 土日祝9:00～19:00 ※毎週月曜・第3火曜定休', `${NO_MONDAY} 9-19 9-19 9-19`],
    ['10:00～20:00（月曜、第3火曜定休）', `${NO_MONDAY} 10-20 10-20 ?`],
    ['Mo-Sa 09:00-12:00, Mo-Tu 14:00-18:00', '9-12,14-18 9-12,14-18 9-12 9-12 9-12 9-12 ? ?'],
    ['Mo-We 09:00-19:00; Mo-Tu 13:00-14:00 off', '9-13,14-19 9-13,14-19 9-19 ? ? ? ? ?'],
    ['月9:00～19:00（休憩13:00～14:00） 火9:00～19:00', '9-13,14-19 9-19 ? ? ? ? ? ?'],
    ['月9:00～19:00 火9:00～12:00 水9:00～18:00 ※休憩13:00～14:00', '9-13,14-19 9-12 9-13,14-18 ? ? ? ? ?'],
  ])('reads %j', (cell, week) => expect(weekIn(cell)).toBe(week));

  it.each([
    ['10:00-20:00 (last entry 19:30)', 30],
    ['10:00～20:00 ※受付は閉店15分前まで', 15],
    ['18:00-翌2:00（最終受付1:00）', 60],
    ['平日10:00-20:00(最終受付19:30) 土日9:00-19:00(最終受付18:30)', 30],
    ['10:00～20:00（ラストオーダー19:30）', 30],
    ['10:00～20:00 (L.O. 19:30)', 30],
    ['10:00～20:00（カット最終受付19時）', 60],
    ['10:00～20:00（19:40受付終了）', 20],
    ['10:00～20:00 月曜定休 最終受付：閉店30分前', 30],
  ])('reads the last entry in %j', (cell, minutes) => expect(parseWeekHours(cell).lastEntry).toBe(minutes));

  it.each([
    ['9:00-5:00', /Write 5 pm as 17:00/],
    ['20:00-10:00', /does not close after it opens/],
    ['09:00-09:00', /does not close after it opens/],
    ['0:00-0:00', /closed or all day/],
    ['Mo-Sa 09:00-20:00; Su 12:00AM-12:00AM', /closed or all day/],
    ['2-8pm', /morning or the afternoon/],
    ['9:00-12:00, 1:00-5:00', /morning or the afternoon/],
    ['Mon-Sat 9:00-18:00; Sun 1-5', /morning or the afternoon/],
    ['09:00-05:00', /Write 5 pm as 17:00/],
    ['10:00-20:00 Mon-Fri, Sun closed', /days after their hours/],
    ['10:00～20:00 月～金 日曜定休', /days after their hours/],
    ['10:00～20:00 / 月～金 / 土日休み', /days after their hours/],
    ['10:00-20:00, Mon-Fri; Sun closed', /days after their hours/],
    ['10:00～20:00 平日 9:00～19:00 土日祝 月曜定休', /days after their hours/],
    ['平日（水曜定休）10:00～20:00', /days after their hours/],
    ['土日（第3日曜休み）9:00～19:00', /days after their hours/],
    ['Closed Mon, Tue-Sat 10:00-18:00', /days after their hours/],
    ['定休日：月曜 火～日 10:00～20:00', /days after their hours/],
    ['10:00-20:00 (Mon-Fri), 9:00-18:00 (Sat), Sun closed', /days after their hours/],
    ['10:00-20:00 定休日', /days after their hours/],
    ['月曜休日 10:00～20:00 火曜休日 9:00～19:00', /is not understood/],
    ['Mon 10:00-20:00; Tue closed; 9:00-12:00', /"9:00-12:00" is not understood/],
    ['10:00', /not opening hours/],
    ['10:00-20:75', /not opening hours/],
    ['年中無休', /gives no times/],
    ['火曜定休', /gives no times/],
    ['10:00-20:00 (by appointment)', /"by appointment" is not understood/],
    ['10:00-20:00 祝前日10:00-22:00', /"前日10:00-22:00" is not understood/],
    ['10:00-20:00; 第2火曜 10:00-15:00', /"第2火曜" is not understood/],
    ['平日（祝日を除く）10:00-20:00', /"祝日を除く" is not understood/],
    ['Mon-Wed-Fri 10:00-20:00', /"-fri 10:00-20:00" is not understood/],
    ['AM9:00～AM12:00', /noon or at midnight/],
    ['Sun closed; daily 10:00-20:00', /same days different hours/],
    ['Mon 9:00-18:00; Mon 10:00-19:00', /same days different hours/],
    ['10:00-20:00 年中無休 月曜定休', /same days different hours/],
    ['平日10:00-20:00 土日9:00-19:00 (最終受付18:30)', /equally long before/],
    ['10:00-20:00 (last entry 21:00)', /not a last entry/],
    ['平日10:00-20:00 土日9:00-19:00（休憩13:00-14:00）', /which days its break is for/],
    ['10:00-20:00（休憩21:00-22:00）', /not within the opening hours/],
    ['10:00-20:00 off', /gives no times/],
    ['10:00～20:00 年中無休（年末年始を除く）', /"年末年始" in .* cannot be kept as a rule/],
  ])('refuses %j', (cell, cause) => expect(() => parseWeekHours(cell)).toThrow(cause));
});

describe('days', () => {
  it.each([
    ['月火水', 'mon tue wed', ''],
    ['毎週火曜日・日曜日', 'tue sun', ''],
    ['月曜日と火曜日', 'mon tue', ''],
    ['Fri-Mon', 'fri sat sun mon', ''],
    ['Tuesday and Thurs.', 'tue thu', ''],
    ['年中無休', '', ''],
    ['定休日なし', '', ''],
    ['土・祝日', 'sat holiday', ''],
    ['日曜・休日', 'sun holiday', ''],
    ['Closed on Mondays', 'mon', ''],
    ['毎週月曜日・第2第3火曜日', 'mon', '2nd Tue, 3rd Tue'],
    ['月曜、第２・第３火曜', 'mon', '2nd Tue, 3rd Tue'],
    ['毎週月曜日　第二・三火曜日', 'mon', '2nd Tue, 3rd Tue'],
    ['毎週火曜日、第1,3月曜日', 'tue', '1st Mon, 3rd Mon'],
    ['第1月曜・第3月曜・毎週火曜定休', 'tue', '1st Mon, 3rd Mon'],
    ['第3月曜・第3火曜・祝日', 'holiday', '3rd Mon, 3rd Tue'],
    ['毎週月曜、火曜（第2・第4）', 'mon', '2nd Tue, 4th Tue'],
    ['毎月最終日曜日', '', 'last Sun'],
    ['Mondays, 2nd & 3rd Tuesdays', 'mon', '2nd Tue, 3rd Tue'],
    ['every second and third Tuesday; Mon', 'mon', '2nd Tue, 3rd Tue'],
    ['the last Sunday of the month', '', 'last Sun'],
    ['Tu[1,-1], Mo', 'mon', '1st Tue, last Tue'],
  ])('reads the days off %j', (cell, weekly, monthly) => {
    const off = parseDaysOff(cell);
    expect([off.days.join(' '), formatMonthlyDaysOff(off.monthly ?? {})]).toEqual([weekly, monthly]);
  });

  it.each(['月曜（祝日の場合は営業）', '毎週月曜日 ※祝日は営業', '月曜(祝日を除く)', 'Mon except public holidays'])(
    'reads that %j opens on holidays',
    (cell) => expect(parseDaysOff(cell)).toMatchObject({ days: ['mon'], opensOnHolidays: true }),
  );

  it.each([
    ['1月1日', /not a list of weekdays/],
    ['毎月15日', /not a list of weekdays/],
    ['第2週火曜', /not a list of weekdays/],
    ['every second Tuesday', /not a list of weekdays/],
    ['休日', /not a list of weekdays/],
    ['第3月・火曜', /which days are weekly/],
    ['月・火曜（第3）', /which days are weekly/],
    ['月曜（祝日の場合は翌日）', /a day off that moves/],
    ['第3月曜（祝日は営業）', /a day off that moves/],
    ['不定休', /cannot be kept as a rule/],
    ['隔週火曜', /cannot be kept as a rule/],
    ['月曜、年末年始', /cannot be kept as a rule/],
  ])('refuses the days off %j', (cell, cause) => expect(() => parseDaysOff(cell)).toThrow(cause));

  it('takes 年中無休 among the days open for every day, and 定休 for none of them', () => {
    expect(parseDays('年中無休')).toEqual(WEEKDAYS);
    expect(() => parseDays('火曜定休')).toThrow('"定休" is not understood');
  });

  it.each([
    ['30', 30],
    ['30分前', 30],
    ['閉店の30分前まで', 30],
    ['45 min before closing', 45],
    ['19:40', 20],
    ['20:00', null],
  ])('reads the last entry %j', (cell, minutes) =>
    expect(parseLastEntry(cell, [[['10:00', '20:00']], []])).toBe(minutes),
  );
});

describe('dates', () => {
  it.each([
    ['2027-01-01 2027-01-02', ['2027-01-01', '2027-01-02']],
    ['2027-01-01,2027-01-02', ['2027-01-01', '2027-01-02']],
    ['Jan 1, 2027, Jan 2, 2027', ['Jan 1, 2027', 'Jan 2, 2027']],
    ['2027年1月1日、2027年1月2日', ['2027年1月1日', '2027年1月2日']],
    ['2027/1/1(金・祝)・2027/1/2', ['2027/1/1(金・祝)', '2027/1/2']],
    ['2027-01-01 00:00:00', ['2027-01-01 00:00:00']],
  ])('splits %j', (cell, dates) => expect(splitDates(cell)).toEqual(dates));

  it.each([
    '2027/12/31～2028/1/2',
    '2027/12/31 ～ 2028/1/2',
    '2027/12/31-2028/1/2',
    '2027/12/31～1/2',
    '2027-12-31 - 2028-01-02',
    '2027-12-31-2028-01-02',
    '2027-12-31 to 2028-01-02',
    '2027年12月31日(金)から1月2日(日)まで',
    '令和9年12月31日～令和10年1月2日',
    '2027/12/31、2028年1月1日～2日',
    '31 Dec 2027 – 2 Jan 2028',
  ])('reads the span %j', (cell) => expect(parseDates(cell)).toEqual(['2027-12-31', '2028-01-01', '2028-01-02']));

  it.each([
    ['12/30～1/3', /has no year/],
    ['2028/1/3～2027/12/30', /ends before it starts/],
    ['2027/12/30～3', /ends before it starts/],
    ['2027/1/1～2037/1/1', /more than 400/],
    ['2027/12/30～', /not a date/],
  ])('refuses the span %j', (cell, cause) => expect(() => parseDates(cell)).toThrow(cause));

  it.each([
    ['2027-12-31 10:00-15:00', '2027-12-31 10:00-15:00'],
    ['2027年12月31日10時～15時', '2027-12-31 10:00-15:00'],
    ['2027/12/30～31 10-15', '2027-12-30 10:00-15:00; 2027-12-31 10:00-15:00'],
    ['2027-12-31: 09:00-12:00, 2027-12-31: 13:00-15:00', '2027-12-31 09:00-12:00, 13:00-15:00'],
    ['2027/12/31 9:00-12:00, 13:00-15:00、2028/1/1 休み', '2027-12-31 09:00-12:00, 13:00-15:00; 2028-01-01 closed'],
  ])('reads the hours %j', (cell, hours) => expect(formatHoursByDate(parseHoursByDate(cell))).toBe(hours));

  it.each([
    ['2027-12-31', /not a date with its hours/],
    ['12/31 10:00-15:00', /has no year/],
    ['2027-12-31 10-15; 2027-12-31 closed', /closed date and has hours/],
  ])('refuses the hours %j', (cell, cause) => expect(() => parseHoursByDate(cell)).toThrow(cause));
});

describe('columns', () => {
  it.each([
    ['平日', 'mon tue wed thu fri'],
    ['営業時間（月～金）', 'mon tue wed thu fri'],
    ['平日（火～金）', 'tue wed thu fri'],
    ['Weekday opening hours', 'mon tue wed thu fri'],
    ['土・日・祝の営業時間', 'sat sun holiday'],
    ['休日営業時間', 'sat sun holiday'],
    ['Hours (weekends)', 'sat sun'],
    ['weekend_close', 'satCloses sunCloses'],
    ['MON_open', 'monOpens'],
    ['Tue - closing time', 'tueCloses'],
    ['日祝開店時間', 'sunOpens holidayOpens'],
    ['休日', ''],
    ['営業日', ''],
    ['営業時間', ''],
    ['日付', ''],
    ['開店日', ''],
    ['Opening date', ''],
  ])('takes the header %j for %j', (header, fields) => expect(fieldsOfDayColumns([header])[0]!.join(' ')).toBe(fields));

  it.each([
    ['備考', '土日は9:00～19:00'],
    ['備考', '水曜のみ18時まで'],
    ['備考', '毎週火曜定休'],
    ['Summer', '9am-5pm'],
    ['WD', '10-20'],
    ['WD', '1000-2000'],
    ['Open2', '730'],
    ['Summer hours', '9 to 5'],
    ['年末', '2027/12/31 10:00-15:00'],
    ['お休みの日', '月曜'],
    ['Lunch', '1899-12-30 13:00'],
  ])('finds hours under %j in %j', (header, cell) => expect(holdsHours(header, cell)).toBe(true));

  it.each([
    ['updated', '2026-12-01 10:30:00'],
    ['updated', '2026-12-01T10:30:00.000Z'],
    ['Phone', '03-1234-5678'],
    ['Post code', '150-0043'],
    ['住所2', '道玄坂2-10'],
    ['開店年', '2015'],
    ['Area', '730'],
    ['Opened', '2015'],
    ['Delivery', 'Mon'],
    ['Status', 'Closed'],
    ['Access', 'Just off Route 1-2'],
    ['駐車場', '1時間無料'],
    ['URL', 'https://example.com:8080/'],
  ])('finds none under %j in %j', (header, cell) => expect(holdsHours(header, cell)).toBe(false));
});
