import range from 'lodash/range.js';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import type { ImportOptions } from '#domain/api/imports';
import { sameHoursEveryDay, type HoursRange } from '#domain/openHours';
import { describeApi } from '../../testing/describeApi.ts';
import { importer } from '../../testing/importer.ts';
import { workbook } from '../../testing/workbooks.ts';

const fixture = (name: string): Buffer =>
  readFileSync(new URL(`../../../test/fixtures/imports/${name}`, import.meta.url));
const defaults = { timeZone: 'Asia/Tokyo', seats: 4, hours: '11:00-18:00' };
const hours = (...periods: string[]) => periods.map((period) => period.split('-') as HoursRange);
const week = (usual: HoursRange[], others = {}, rest = {}) => ({
  weekly: { ...sameHoursEveryDay(usual), ...others },
  closed: [],
  ...rest,
});
const [LATE, EARLY, SPLIT] = [hours('10:00-20:00'), hours('09:00-19:00'), hours('10:00-13:00', '14:00-20:00')];
const WEEKEND = { sat: EARLY, sun: EARLY };
const EARLY_DAYS_OFF = week(LATE, WEEKEND, { holiday: EARLY });
const list = (headers: string, cells: string) => `code,name,lat,lon,${headers}\nF1,Test,35.6,139.7,${cells}`;

describeApi('importing opening hours', (api) => {
  const { send, stored, problems } = importer(api);
  const storedHours = async () => (await stored()).map(({ openHours }) => openHours);
  const noteCodes = async (file: string | Buffer, options?: ImportOptions) =>
    (await send(file, options)).body.codedNotes.map(({ code }: { code: string }) => code);

  it.each<[string, object[]]>([
    ['weekday-column.csv', [week(LATE, { sat: EARLY, sun: hours('09:00-18:00') }, { holiday: hours('09:00-18:00') })]],
    ['weekend-column.csv', [EARLY_DAYS_OFF]],
    ['second-hours-column.csv', [week(LATE, WEEKEND)]],
    ['break-columns.csv', [week(SPLIT)]],
    ['open-close-per-day.csv', [week(hours('11:00-18:00'), { mon: hours('07:30-22:00'), tue: hours('07:30-22:00') })]],
    ['monthly-days-off.csv', [week(EARLY, { mon: [] }, { monthlyDaysOff: { tue: [2, 3] } })]],
    [
      'closed-range.csv',
      [week(EARLY, {}, { closed: ['2027-12-30', '2027-12-31', '2028-01-01', '2028-01-02', '2028-01-03'] })],
    ],
    [
      'japanese-hours-2.csv',
      [
        ...[week(LATE, { mon: [] }), week(LATE, { mon: [] }), EARLY_DAYS_OFF, EARLY_DAYS_OFF, week(LATE)],
        ...[week(LATE, {}, { lastEntryMinutes: 30 }), week(SPLIT)],
        ...[week(hours('09:00-13:00', '14:00-19:00'), { sat: [], sun: [] }), week(hours('05:00-29:00'))],
      ],
    ],
  ])('reads %s, and changes nothing the second time', async (name, expected) => {
    expect(await send(fixture(name), { defaults })).toMatchObject({ status: 200 });
    expect(await storedHours()).toEqual(expected);
    expect((await send(fixture(name), { defaults })).body.unchanged).toBe(expected.length);
  });

  describe.each(['a new', 'an existing'])('of %s store', (age) => {
    const prepare = () => age === 'an existing' && api.addStore({ code: 'F1', openHours: week(hours('08:00-12:00')) });

    it.each<[string, string, object]>([
      ['平日,土日祝', '10:00-20:00,9:00-19:00', EARLY_DAYS_OFF],
      ['平日,休日', '10:00-20:00,9:00-19:00', EARLY_DAYS_OFF],
      ['営業時間（平日）,営業時間（土曜）,営業時間（休日）', '10-20,9-19,9-19', EARLY_DAYS_OFF],
      ['平日開店,平日閉店,土日祝開店,土日祝閉店', '10:00,20:00,9:00,19:00', EARLY_DAYS_OFF],
      ['Mon-Fri,Sat-Sun', '10am-8pm,9am-7pm', week(LATE, WEEKEND)],
      ['平日,土日,定休日', '10:00-20:00,9:00-19:00,火曜', week(LATE, { ...WEEKEND, tue: [] })],
      ['平日,土日', '10-20（最終受付19:30）,9-19（最終受付18:30）', week(LATE, WEEKEND, { lastEntryMinutes: 30 })],
      ['営業時間,営業時間（土日祝）', '10:00-20:00,', week(LATE)],
      ['営業時間,休日', '10:00-20:00,月曜', week(LATE, { mon: [] })],
      ['営業時間1,営業時間2', '10:00-13:00,14:00-20:00', week(SPLIT)],
      ['hours,休憩時間', '10:00-20:00,13:00～14:00', week(SPLIT)],
      ['hours,休憩時間', '10:00-20:00,平日 13:00～14:00', week(SPLIT, { sat: LATE, sun: LATE })],
      ['hours,break start,break end', '10:00-20:00,-,-', week(LATE)],
      ['hours,sun open,sun close', '10:00-20:00,closed,closed', week(LATE, { sun: [] })],
      ['hours,定休日,休憩,休業日,最終受付', '10:00-20:00,ー,ー,無し,ー', week(LATE)],
      ['hours,opens,closes', '平日10-20 土日9-19,9:00,20:00', week(LATE, WEEKEND)],
      ['平日,土日', '10:00-20:00,-', week(LATE, { sat: [], sun: [] })],
      [
        'hours,定休日（毎週）,定休日（毎月）',
        '10:00-20:00,月曜,第3火曜',
        week(LATE, { mon: [] }, { monthlyDaysOff: { tue: [3] } }),
      ],
      ['hours,休業日', '10:00-20:00,第3月曜', week(LATE, {}, { monthlyDaysOff: { mon: [3] } })],
      ['hours,定休日', '10:00-20:00,月曜（祝日は営業）', week(LATE, { mon: [] }, { holiday: LATE })],
      [
        'hours,特別営業時間',
        '10:00-20:00,2027/12/31 9:00～19:00; 2028/1/1 休み',
        week(LATE, {}, { dates: { '2027-12-31': EARLY }, closed: ['2028-01-01'] }),
      ],
    ])('reads %s: %s', async (headers, cells, expected) => {
      await prepare();
      expect(await noteCodes(list(headers, cells), { defaults })).toEqual([]);
      expect(await storedHours()).toEqual([expected]);
    });

    it.each<[string, string, RegExp]>([
      ['hours,営業時間（夏季）', '10:00-20:00,9:00-21:00', /^1 営業時間（夏季）: .* not read/],
      ['hours,備考', '10:00-20:00,水曜は18時まで', /^1 備考: .* not read/],
      ['hours,備考', '10:00-20:00,土日休み', /^1 備考: .* not read/],
      ['hours,Notes', '10:00-20:00,Closed on Mondays', /^1 Notes: .* not read/],
      ['hours,年末年始休業', '10:00-20:00,2027/12/30～2028/1/3', /^1 年末年始休業: .* not read/],
      ['hours,定休日（第2・第3）', '10:00-20:00,火曜', /^1 定休日（第2・第3）: .* not read/],
      ['hours,定休日（隔週）', '10:00-20:00,火曜', /^1 定休日（隔週）: .* not read/],
      ['営業時間（年末年始）', '10:00-15:00', /^1 営業時間（年末年始）: .* not read/],
      ['営業時間,営業時間（土日祝）', '10:00-20:00,－', /^2 営業時間（土日祝）: .* closed or the usual hours/],
      ['曜日,営業時間', '火～日,10:00-20:00', /^1 曜日: .* not read/],
      ['hours,月曜定休', '10:00-20:00,1', /^1 月曜定休: .* not read/],
      ['hours,opens,closes', '10:00-20:00,9:00,19:00', /^2 opens: .* differ from the hours/],
      ['平日,土日,月曜開店,月曜閉店', '10-20,10-20,9:00,19:00', /^2 月曜開店: .* differ from the hours/],
      ['opens,closes,opens2', '900,1200,1400', /^1 opens2: .* not read/],
      ['平日,水曜', '10:00-20:00,', /^1 平日: Columns "平日", "水曜" could each/],
      ['hours,hours 2', 'Mon-Fri 9:00-12:00,14:00-18:00', /^2 hours: .* which days/],
      ['hours,定休日', '火～土 10:00-20:00,月曜', /^2 hours: .* not listed as days off: Sun\./],
      ['hours,定休日', '月～金 10:00-20:00,', /^2 hours: .* not listed as days off: Sat, Sun\./],
      ['hours', '月～金 10:00-20:00 日曜定休', /^2 hours: .* not listed as days off: Sat\./],
      ['hours,営業日', '月～金 10:00-20:00,月～土', /^2 hours: .* not listed as days off: Sat\./],
      ['平日,土曜,日曜,定休日', '10-20,,9-19,月曜', /^2 土曜: .* not listed as days off: Sat\./],
      ['hours', '平日10:00-20:00 日祝9:00-19:00', /^2 hours: .* Saturday is not named/],
      ['平日,土日', '10時から,9-19', /^2 平日: .* not opening hours/],
      ['hours,定休日', '平日10-20 土日9-19,月曜（祝日は営業）', /^2 hours: .* Give the holiday hours/],
      ['hours,lastEntry', '"10:00-11:00, 12:00-20:00",60', /^2 lastEntry: .* as long as a period/],
      ['hours,closed,dates', '10-20,2027-12-31,2027-12-31 10-15', /^2 dates: 2027-12-31 is a closed date/],
    ])('refuses %s: %s', async (headers, cells, cause) => {
      await prepare();
      expect(await problems(list(headers, cells), { defaults })).toEqual([expect.stringMatching(cause)]);
    });
  });

  it.each([
    ['saturday-not-named.csv', [/^2 営業時間: .*: Sat\./, /^3 営業時間: .*: Sat, Sun\./]],
    ['zero-to-zero.csv', [/^2 hours: .* closed or all day/]],
  ])('refuses %s', async (name, causes) => {
    expect(await problems(fixture(name), { defaults })).toEqual(causes.map((cause) => expect.stringMatching(cause)));
  });

  it.each<[ImportOptions, object]>([
    [{ columns: { sat: 'Other', sun: 'Other' } }, week(LATE, WEEKEND)],
    [{ ignoreColumns: ['Other'] }, week(LATE)],
  ])('imports once a column of times is matched or set aside', async (options, expected) => {
    const file = list('hours,Other', '10-20,9-19');
    expect(await problems(file, { defaults })).toHaveLength(1);
    await send(file, { defaults, ...options });
    expect(await storedHours()).toEqual([expected]);
  });

  it("stops at times in a workbook's column that has no header and begins far down", async () => {
    const shop = (nth: number) => [`F${nth}`, `Shop ${nth}`, 35.6, 139.7, ...(nth === 70 ? ['土 9:00-18:00'] : [])];
    const file = await workbook({ Shops: [['code', 'name', 'lat', 'lon'], ...range(80).map(shop)] });
    expect(await problems(file, { defaults })).toEqual([expect.stringMatching(/^1 Column E: /)]);
    await send(file, { defaults, ignoreColumns: ['Column E'] });
    expect(await storedHours()).toHaveLength(80);
  });

  it('sets aside the column of a field that is unmatched, and no other', async () => {
    const options = { defaults, columns: { hours: null } };
    expect(await problems(list('hours,Other', '10-20,9-19'), options)).toEqual([expect.stringMatching(/^1 Other: /)]);
    await send(list('hours,平日', '10-20,9-19'), { ...options, ignoreColumns: ['平日'] });
    expect(await storedHours()).toEqual([week(hours('11:00-18:00'))]);
  });

  it('tells of holiday hours that open a day off, until the operator keeps it closed', async () => {
    const file = fixture('day-off-on-a-holiday.csv');
    const open = week(LATE, { ...WEEKEND, mon: [] }, { holiday: EARLY });
    expect(await noteCodes(file)).toEqual(['holiday_opens_day_off']);
    expect(await storedHours()).toEqual([open]);
    expect(await noteCodes(file, { keepDaysOff: true })).toEqual([]);
    expect(await noteCodes(file)).toEqual([]);
    expect(await storedHours()).toEqual([{ ...open, keepDaysOff: true }]);
  });

  it('keeps dates and monthly days off until a file lists its own, or leaves their column blank', async () => {
    const rest = { monthlyDaysOff: { tue: [3] }, dates: { '2027-12-31': EARLY } };
    await api.addStore({ code: 'F1', openHours: week(EARLY, {}, rest) });
    await send('code,hours\nF1,10-20');
    expect(await storedHours()).toEqual([week(LATE, {}, rest)]);
    await send('code,定休日,dates\nF1,月曜,');
    expect(await storedHours()).toEqual([week(LATE, { mon: [] })]);
  });
});
