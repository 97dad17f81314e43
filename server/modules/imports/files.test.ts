import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import omit from 'lodash/omit.js';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, it } from 'vitest';
import type { ImportOptions } from '#domain/api/imports';
import { StoreInput, type StoreChange } from '#domain/api/stores';
import { changedHours } from '#domain/changedHours';
import { LIMITS } from '#domain/limits';
import {
  isLastEntryTooEarly,
  overlappingDays,
  sameHoursEveryDay,
  WEEKS_OF_MONTH,
  type HoursRange,
} from '#domain/openHours';
import { placeProblem } from '#domain/storePlace';
import { toClockTime } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import { standingSamples } from '../../db/schema/imports.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { storeInput } from '../../testing/fixtures.ts';
import { importer } from '../../testing/importer.ts';
import { upload } from '../../testing/uploads.ts';

const fixture = (name: string): Buffer =>
  readFileSync(new URL(`../../../test/fixtures/imports/${name}`, import.meta.url));
const defaults = { timeZone: 'Asia/Tokyo', seats: 4, hours: '10:00-20:00' };
const hours = (...periods: string[]) => periods.map((period) => period.split('-') as HoursRange);
const week = (usual: string, others = {}) => ({ weekly: { ...sameHoursEveryDay(hours(usual)), ...others } });
const CLOSED_WEEKEND = { sat: [], sun: [] };

/** What StoreInput and the form's other checks accept. */
function anyStores(): StoreChange[] {
  const awkward = [
    '=1+1',
    "'=1",
    "''=1",
    "'",
    '+81',
    '-x',
    '@a',
    '＝1',
    '=…',
    '#N/A',
    "'#N/A",
    'a\r\n=b',
    'a;=b',
    '"q"',
    '"a\nb',
    'a\tb',
    'e\u0301',
    '_x0041_',
    '_x005F_x0041_',
    '_x0041\u0001',
    '\ufffd',
    '\uffff',
    'a\u00a0b',
    '\u200b',
    '<&>',
    'N/A',
    '-',
    'name',
    '1.0',
  ];
  const prose = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.constantFrom(...awkward),
  );
  const ranges = fc
    .uniqueArray(fc.integer({ min: 0, max: 130 }), { maxLength: 2 * LIMITS.rangesPerDay })
    .map((edges) => edges.sort((a, b) => a - b).map((edge) => toClockTime(edge * 11)))
    .map((times) => times.flatMap((time, at): HoursRange[] => (at % 2 ? [[times[at - 1]!, time]] : [])))
    .chain((sorted) => fc.shuffledSubarray(sorted, { minLength: sorted.length }));
  const night = fc.constant({ sat: hours('23:59-47:59'), sun: [] });
  const date = fc.oneof(
    fc.constantFrom('2207-01-01', '0001-02-03', '9999-12-31'),
    fc
      .date({ noInvalidDate: true, min: new Date(0), max: new Date('9999-01-01') })
      .map((day) => day.toISOString().slice(0, 10)),
  );
  const texts = fc.record({ name: prose, address: prose }, { requiredKeys: [] });
  const store = fc.record({
    code: fc.oneof(
      { arbitrary: fc.stringMatching(/^[A-Za-z0-9]{1,20}$/), weight: 3 },
      fc.constantFrom('007', '7', '0', '1E5', 'Total', 'NA', 'code', 'No1'),
    ),
    name: prose,
    address: prose,
    translations: fc.record({ en: texts, ja: texts }, { requiredKeys: [] }),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    timeZone: fc.constantFrom('UTC', 'Etc/GMT+5', 'Africa/Accra'),
    seats: fc.integer(LIMITS.seats),
    active: fc.boolean(),
    openHours: fc.record(
      {
        weekly: fc
          .tuple(
            fc.record({ mon: ranges, tue: ranges, wed: ranges, thu: ranges, fri: ranges }),
            fc.oneof(night, fc.record({ sat: ranges, sun: ranges })),
          )
          .map(([weekdays, weekend]) => ({ ...weekdays, ...weekend })),
        closed: fc.array(date, { maxLength: 3 }),
        holiday: ranges,
        keepDaysOff: fc.boolean(),
        dates: fc.dictionary(
          fc.constantFrom('2027-12-31', '2028-01-04', '0001-02-04'),
          ranges.filter(({ length }) => length > 0),
        ),
        monthlyDaysOff: fc.dictionary(fc.constantFrom(...WEEKDAYS), fc.subarray([...WEEKS_OF_MONTH])),
        lastEntryMinutes: fc.integer({ min: 1, max: 12 }),
      },
      { requiredKeys: ['weekly', 'closed'] },
    ),
  });
  const samples = fc.sample(store, { seed: 5, numRuns: 220 });
  return [...samples, ...awkward.map((name, at) => storeInput({ code: `W${at}`, name, address: name }))]
    .flatMap((input) => StoreInput.safeParse(input).data ?? [])
    .filter((input) => {
      const hours = changedHours(input.openHours);
      return !placeProblem(input, input.timeZone) && overlappingDays(hours).length === 0 && !isLastEntryTooEarly(hours);
    });
}

describeApi('files', (api) => {
  const { send, stored, problems } = importer(api);

  describe('that were once misread or refused', () => {
    beforeEach(() => send(fixture('seed.csv')));
    const sendWaits = (name: string) => api.admin.post('/operator/imports/waits', upload(fixture(name)));

    it.each<[string, Record<string, object>, ImportOptions?]>([
      [
        'second-period-earlier.csv',
        {
          A1: { openHours: week('14:00-19:00', { ...CLOSED_WEEKEND, wed: hours('09:00-12:00', '14:00-19:00') }) },
          A2: {
            openHours: { weekly: { ...sameHoursEveryDay(hours('09:00-12:00', '16:00-20:00')), ...CLOSED_WEEKEND } },
          },
        },
      ],
      [
        'merged-weekdays.xlsx',
        { A1: { openHours: week('10:00-20:00', { sat: hours('09:00-18:00'), sun: hours('09:00-18:00') }) } },
      ],
      ['merged-down.xlsx', { A2: { openHours: { ...week('11:00-19:00'), closed: ['2027-02-11'] } } }],
      ['inline-and-value-stores.xlsx', { A1: { seats: 6 } }],
      ['unmatched-hours.csv', { N5: { openHours: week('09:00-17:00') } }],
      [
        'japanese-hours.csv',
        {
          A1: { openHours: { ...week('10:00-20:00'), lastEntryMinutes: 30 } },
          A2: { openHours: week('09:00-19:00') },
          A3: {
            openHours: {
              ...week('10:00-20:00', { sat: hours('09:00-19:00'), sun: hours('09:00-19:00') }),
              holiday: hours('09:00-19:00'),
            },
          },
          A4: { openHours: week('10:00-20:00', { tue: [] }) },
        },
      ],
      [
        'google-profile.csv',
        {
          N4: {
            name: 'Corner Cuts',
            address: '1 High St',
            openHours: week('10:00-20:00', { sun: [], mon: hours('09:00-17:00') }),
          },
        },
      ],
      ['code-forms.csv', { 57: { name: 'a' }, 58: { name: 'b' } }],
      ['unicode-text.txt', { A1: { seats: 6 } }, { encoding: 'utf-16le' }],
    ])('reads %s', async (name, expected, options) => {
      expect(await send(fixture(name), { defaults, ...options })).toMatchObject({ status: 200 });
      expect(Object.fromEntries((await stored()).map((store) => [store.code, store]))).toMatchObject(expected);
    });

    it.each([
      ['formula-unsaved.xlsx', /^2 tue: .* Open the file in a spreadsheet and save it/],
      ['sixty-minutes.csv', /^2 lat: .* 60 or more minutes/],
      ['lost-minus.csv', /^2 lat: .* far from the time zone America\/New_York/],
      ['no-code.csv', /^1 code: .* add a column headed "code"/],
      ['unicode-text.txt', /Shift_JIS .* UTF-16/],
    ])('refuses %s', async (name, cause) => expect((await problems(fixture(name), { defaults }))[0]).toMatch(cause));

    it('names the hidden row of hidden-row.xlsx', async () => {
      expect((await send(fixture('hidden-row.xlsx'))).body.notes).toEqual([
        expect.stringMatching(/hidden .* row 3\.$/),
      ]);
    });

    it('reads inline-and-value.xlsx', async () => {
      await sendWaits('inline-and-value.xlsx');
      expect(await api.db.select().from(standingSamples)).toMatchObject([{ waiting: 3 }]);
    });

    it('reads the years of year-first.csv first, and asks where another order is as likely', async () => {
      await api.addStore({ code: 'W2' });
      const days = async () => (await api.db.select().from(standingSamples)).map(({ day }) => day);
      expect((await sendWaits('year-first.csv')).body.codedNotes).toEqual([{ code: 'year_first', values: {} }]);
      expect(await days()).toEqual(['2026-12-01', '2026-12-02']);

      const send = (options?: ImportOptions) =>
        api.admin.post('/operator/imports/waits', upload('code,time,waiting\nW2,26/12/25 10:00,1', { options }));
      expect((await send()).body.error.rows).toMatchObject([{ code: 'ambiguous_year' }]);
      await send({ dateOrder: 'yearFirst' });
      expect(await days()).toContain('2026-12-25');
    });

    it('refuses long-span.csv as ambiguous', async () => {
      expect((await sendWaits('long-span.csv')).body.error.rows).toMatchObject([{ row: 2, code: 'span_or_offset' }]);
    });
  });

  it('bring back whatever the store form accepts, into the same database or an empty one', async () => {
    for (const input of anyStores()) await api.admin.post('/operator/stores', input);
    const values = async () => (await stored()).map((store) => omit(store, 'id'));
    const before = await values();
    expect(before.length).toBeGreaterThan(120);

    for (const format of ['csv', 'xlsx']) {
      const { bytes } = await api.admin.get(`/operator/exports/stores?format=${format}`);
      expect((await send(bytes)).body).toMatchObject({ created: 0, updated: 0, unchanged: before.length });
      await api.reset();
      await send(bytes);
      expect(await values()).toEqual(before);
    }
    const cells = parse((await api.admin.get('/operator/exports/stores')).bytes, { bom: true }).flat();
    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^[=+\-@\t\r＝]/.test(cell) && Number.isNaN(Number(cell)))).toEqual([]);
  });

  describe('of holidays', () => {
    const sendHolidays = (file: string | Buffer, query = '') =>
      api.admin.post(`/operator/imports/holidays${query}`, upload(file));
    const calendar = async () => (await api.anonymous.get('/stores')).body.holidays;

    it('reads the Cabinet Office’s layout, leaves out long-past years, and renames a date', async () => {
      const file =
        '国民の祝日・休日月日,国民の祝日・休日名称\r\n1955/1/1,元日\r\n2027/2/11,建国記念の日\r\n2027/3/22,休日\r\n';
      expect((await sendHolidays(file, '?dryRun=true')).body).toMatchObject({
        created: 2,
        notes: ['1 holiday before 2026 left out.'],
      });
      expect(await calendar()).toEqual([]);

      await sendHolidays(file);
      expect((await sendHolidays('date,name\n2027-03-22,振替休日\n2027-02-11,')).body).toMatchObject({
        updated: 1,
        unchanged: 1,
      });
      expect(await calendar()).toEqual([
        { date: '2027-02-11', name: '建国記念の日' },
        { date: '2027-03-22', name: '振替休日' },
      ]);
    });

    it.each([
      ['era-dates.csv', fixture('era-dates.csv')],
      ['holidays-no-header.csv', fixture('holidays-no-header.csv')],
      ['a title, no header and the names first', '祝日一覧\n\n建国記念の日;木;2027/2/11\n天皇誕生日;火;2027/2/23'],
      [
        'weekdays beside the dates',
        '日付,名称\n令和９年２月１１日（木・祝）,建国記念の日\nR09/02/23(火曜日),天皇誕生日',
      ],
    ])('reads %s', async (_, file) => {
      expect((await sendHolidays(file)).body.created).toBe(2);
      expect(await calendar()).toMatchObject([
        { date: '2027-02-11', name: '建国記念の日' },
        { date: '2027-02-23', name: '天皇誕生日' },
      ]);
    });

    it.each([
      ['a calendar', fixture('holidays.ics'), /Calendar files .* not read.* CSV/],
      ['JSON', '{"2027-02-11": "建国記念の日"}', /kind of file is not read.* CSV/],
      ['the year 27', 'date\n0027-02-11', /not a day of the calendar/],
    ])('says why it does not read %s', async (_, file, cause) => {
      expect((await sendHolidays(file)).body.error.message).toMatch(cause);
    });

    it('saves none of them when one cannot be read', async () => {
      const { body } = await sendHolidays('date\n2027-02-11\n2027-02-11\n01/02/2027');
      expect(body.error.rows).toMatchObject([{ code: 'duplicate_date' }, { code: 'ambiguous_date' }]);
      expect(await calendar()).toEqual([]);
    });
  });
});
