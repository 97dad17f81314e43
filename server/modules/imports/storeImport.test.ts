import { parse } from 'csv-parse/sync';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import type { RowProblem } from '#domain/api/common';
import type { ImportOptions } from '#domain/api/imports';
import { StoreInput } from '#domain/api/stores';
import { IMPORT_LIMITS } from '#domain/importFields';
import { sameHoursEveryDay } from '#domain/openHours';
import { sharedData, skipSharedData } from '../../../test/demo/sharedData.ts';
import { queryRows } from '../../db/database.ts';
import { auditLog } from '../../db/schema/audit.ts';
import { stores } from '../../db/schema/stores.ts';
import { describeApi, describeOnPostgres } from '../../testing/describeApi.ts';
import { storeInput } from '../../testing/fixtures.ts';
import type { TestApi } from '../../testing/testApi.ts';
import { upload } from '../../testing/uploads.ts';
import { formatted, workbook } from '../../testing/workbooks.ts';

const HEADER = 'code,name,address,lat,lon,timeZone,seats,hours';
const SHIBUYA = '007,渋谷,"1-2, Dogenzaka",35.658,139.7016,Asia/Tokyo,4,10:00-20:00';
const BERN = 'B2,Café Bern,Marktgasse 1,46.948,7.4474,Europe/Zurich,2,18:00-25:00';
const CLEAN = `${HEADER}\n${SHIBUYA}\n${BERN}\n`;
const DEFAULTS = { timeZone: 'Asia/Tokyo', seats: 3, hours: '10:00-19:00' };

const everyDay = (opens: string, closes: string) => ({ weekly: sameHoursEveryDay([[opens, closes]]), closed: [] });
const EXPECTED = [
  storeInput({ code: '007', name: '渋谷', address: '1-2, Dogenzaka' }),
  {
    code: 'B2',
    name: 'Café Bern',
    address: 'Marktgasse 1',
    lat: 46.948,
    lon: 7.4474,
    timeZone: 'Europe/Zurich',
    seats: 2,
    openHours: everyDay('18:00', '25:00'),
  },
];

function importer(api: TestApi) {
  const send = (file: string | Buffer, options?: ImportOptions, query = '') =>
    api.admin.post(`/operator/imports/stores${query}`, upload(file, { options }));
  const stored = () => api.db.select().from(stores).orderBy(stores.code);
  const problems = async (file: string | Buffer, options?: ImportOptions): Promise<string[]> => {
    const before = await stored();
    const { status, body } = await send(file, options);
    expect(status).toBe(422);
    expect(await stored()).toEqual(before);
    const rows: RowProblem[] | undefined = body.error.rows;
    return rows?.map(({ row, column, message }) => `${row} ${column}: ${message}`) ?? [body.error.message];
  };
  return { send, stored, problems };
}

describeApi('importing stores', (api) => {
  const { send, stored, problems } = importer(api);

  it('adds stores, shows them at once, and records who did', async () => {
    expect(await send(CLEAN)).toMatchObject({ status: 200, body: { created: 2, updated: 0, unchanged: 0 } });
    expect((await api.anonymous.get('/stores')).body.stores).toMatchObject(EXPECTED);
    expect(await api.db.select().from(auditLog)).toContainEqual(
      expect.objectContaining({
        by: 'admin@example.com',
        summary: expect.stringContaining('2 stores added (007, B2)'),
      }),
    );
  });

  it('takes a dash or NULL for an unknown value, and not for a store that never opens', async () => {
    await send(CLEAN);
    expect((await send('Store #,lat,lon,seats,hours\n007,NULL,NULL,N/A,-')).body).toMatchObject({ unchanged: 1 });
    await send('code,name,lat,lon,seats,hours\nC3,New,35,139,-,－', { defaults: DEFAULTS });
    expect((await stored())[2]).toMatchObject({ seats: 3, openHours: everyDay('10:00', '19:00') });
  });

  it('reads weekdays under a header for closed dates as days off', async () => {
    const file = `${HEADER},休業日\n${SHIBUYA},毎週火曜日\n${BERN},2027-01-01`;
    expect(await problems(file.replace('毎週火曜日', '不定休'))).toEqual([expect.stringMatching(/^2 休業日: /)]);
    await send(file);
    expect((await stored()).map(({ openHours }) => [openHours.weekly.tue, openHours.closed])).toEqual([
      [[], []],
      [[['18:00', '25:00']], ['2027-01-01']],
    ]);
  });

  it('says so when a column is taken for an opening time that has no closing time', async () => {
    expect(await problems('code,name,lat,lon,Open\n1,A,35,139,yes', { defaults: DEFAULTS })).toEqual([
      '2 Open: Is read as opens, but nothing gives closes. Match both, or neither.',
    ]);
  });

  it('reads a code’s prefix and the hours as a workbook shows them', async () => {
    const [opens, closes] = [46000.375, 46000.75].map((days) => formatted(days, 'h:mm'));
    const rows = [
      ['code', 'name', 'lat', 'lon', 'opens', 'closes'],
      [formatted(6, '"S"000'), 'A', 35, 139, opens, closes],
    ];
    await send(await workbook({ Stores: rows }), { defaults: DEFAULTS });
    expect(await stored()).toMatchObject([{ code: 'S006', openHours: everyDay('09:00', '18:00') }]);
  });

  it('refuses a zone abbreviation, which would leave out daylight saving', async () => {
    expect(await problems(CLEAN.replace('Europe/Zurich', 'EST'))).toEqual([expect.stringContaining('IANA name')]);
  });

  it('previews the columns, rows and changes without writing', async () => {
    await api.addStore({ ...EXPECTED[0], seats: 9 });
    const { body } = await send(`Our stores\n\n${CLEAN}`, {}, '?dryRun=true');

    expect(body).toMatchObject({ created: 1, updated: 1, table: { headerRow: 3, columns: { timeZone: 'timeZone' } } });
    expect(body.table.sample[1]).toEqual({ row: 5, cells: BERN.split(',') });
    expect(body.preview.changes).toMatchObject([
      { action: 'update', code: '007', details: ['seats: 9 → 4'] },
      { action: 'create', code: 'B2' },
    ]);
    expect(await stored()).toMatchObject([{ seats: 9, version: 1 }]);
  });

  it('updates by code in any case, and leaves alone what the file does not say', async () => {
    const closed = { ...everyDay('09:00', '17:00'), closed: ['2027-05-01'] };
    const store = await api.addStore({ code: 'Ab1', openHours: closed, active: false });
    const { body } = await send('code,name,seats\naB1,Renamed,', { defaults: { ...DEFAULTS, timeZone: 'Asia/Seoul' } });

    expect(body).toMatchObject({ created: 0, updated: 1 });
    expect(await stored()).toEqual([{ ...store, name: 'Renamed', version: 2, updatedBy: 'admin@example.com' }]);
  });

  it('changes nothing the second time', async () => {
    await send(CLEAN);
    const before = await stored();
    expect((await send(CLEAN)).body).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
    expect(await stored()).toEqual(before);
  });

  it('reads weekday columns, where a blank beside filled days is closed', async () => {
    const file = `code,name,lat,lon,Mon,Tue,Sun,closed,active
      1,A,35.6,139.7,"9:00-12:00, 13:00-18:00",,closed,"2027/1/2, 2027-01-01",no`;
    await send(file, { defaults: DEFAULTS });
    const weekly = {
      ...sameHoursEveryDay([['10:00', '19:00']]),
      mon: [
        ['09:00', '12:00'],
        ['13:00', '18:00'],
      ],
      tue: [],
      sun: [],
    };
    expect(await stored()).toMatchObject([
      { openHours: { weekly, closed: ['2027-01-01', '2027-01-02'] }, active: false },
    ]);

    await send('code,closed\n1,');
    expect((await stored())[0]!.openHours).toEqual({ weekly, closed: [] });
  });

  it('lists every problem by row and column, and imports the rest once those rows are skipped', async () => {
    const file = `${CLEAN}\n3,,x,35.6,139.7,Tokyo,many,10:00-20:00\n4,D,1, Main St,35.6,139.7,Asia/Tokyo,1,10-20`;
    expect(await problems(file)).toEqual([
      expect.stringMatching(/^5 timeZone: "Tokyo" is not a time zone/),
      '5 seats: "many" is not a whole number',
      '5 name: A new store needs a name',
      expect.stringMatching(/^6 null: Has more cells than the header/),
    ]);
    expect((await send(file, { skipRows: [5, 6] })).body).toMatchObject({ created: 2 });
  });

  it('exports any stores so that they import back unchanged, with no cell that runs as a formula', async () => {
    const prose = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 12 }),
      fc.constantFrom('=1+1', "'=1", '+81', '-x', '@a', '＝1', '#N/A', 'a\r\n=b', 'a;=b', '"q"', 'e\u0301', '_x000D_'),
    );
    const degrees = fc.double({ min: -90, max: 90, noNaN: true });
    const inputs = fc
      .sample(fc.record({ name: prose, address: prose, lat: degrees, lon: degrees, active: fc.boolean() }), {
        seed: 5,
        numRuns: 80,
      })
      .map((store, at) => {
        const weekly = { ...sameHoursEveryDay([['00:00', '47:59']]), tue: [] };
        const closed = ['2027-03-02', '2027-01-01'].slice(at % 3);
        return StoreInput.safeParse(storeInput({ ...store, code: `0${at}`, openHours: { weekly, closed } })).data;
      });
    for (const input of inputs) if (input) await api.addStore(input);
    const before = await stored();

    for (const format of ['csv', 'xlsx']) {
      const { bytes } = await api.admin.get(`/operator/exports/stores?format=${format}`);
      expect((await send(bytes)).body).toMatchObject({ created: 0, updated: 0, unchanged: before.length });
    }
    const cells = parse((await api.admin.get('/operator/exports/stores')).bytes, { bom: true }).flat();
    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^[=+\-@\t\r＝]/.test(cell) && Number.isNaN(Number(cell)))).toEqual([]);
  });

  it('restores an empty database from an export', async () => {
    await api.addStore({ ...EXPECTED[1], name: '=Cut', address: '', lon: -0.1, active: false });
    const [{ id, updatedBy, ...store }] = (await stored()) as [any];
    const { bytes } = await api.admin.get('/operator/exports/stores');
    await api.reset();

    await send(bytes);
    expect(await stored()).toMatchObject([store]);
  });

  it('streams progress, and then the result or the refusal', async () => {
    const events = async (file: string) => {
      const reply = await api.app.inject({
        method: 'POST',
        url: '/operator/imports/stores?progress=true',
        payload: upload(file),
        headers: { authorization: `Bearer ${await api.keys.tokenFor('admin@example.com')}` },
      });
      return reply.body
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    };
    const lines = await events(CLEAN);
    expect(lines[0]).toEqual({ progress: { phase: 'reading', fraction: 0 } });
    expect(lines.at(-1)).toMatchObject({ result: { created: 2 } });
    expect((await events('code,seats\n007,0')).at(-1)).toMatchObject({ failure: { error: { rows: [{ row: 2 }] } } });
  });

  describe('a file as people save it', () => {
    const semicolons = `code;name;address;lat;lon;timeZone;seats;hours
007;渋谷;1-2, Dogenzaka;35,658;139,7016;Asia/Tokyo;4;10:00-20:00
B2;Café Bern;Marktgasse 1;46,948;7,4474;Europe/Zurich;2,0;18:00-25:00`;
    const japanese = `店舗コード,店舗名,住所,緯度経度,タイムゾーン,席数（席）,開店時間,閉店時間
００７,渋谷,"1-2, Dogenzaka","35.658,139.7016",asia/tokyo,４席,10時,２０：００
B2,Café Bern,Marktgasse 1,"46.948, 7.4474",Europe/Zurich,2,18:00,翌1:00`;

    it.each<[string, string | Buffer, ImportOptions?]>([
      ['semicolons and decimal commas', semicolons],
      ['a sep= line', `sep=;\n${semicolons}`],
      ['tabs', semicolons.replaceAll(';', '\t')],
      ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
      ['titles and blank rows', `Stores, January\nName,Kim\n\n${HEADER}\n\n${SHIBUYA}\n,,,\n  \n${BERN}\n,,,\n`],
      ['a repeated header', `${HEADER}\n${SHIBUYA}\n${HEADER}\n${BERN}`],
      [
        'other spellings',
        CLEAN.replace(HEADER, 'STORE CODE , Name,Address,Latitude (°),LNG,time_zone,Seats,Open hours'),
      ],
      ['a space after each comma', CLEAN.replaceAll(/,(?! )/g, ', ')],
      ['decomposed accents and no-break spaces', CLEAN.normalize('NFD').replace(' Bern', '\u00a0Bern')],
      ['Japanese headers, one coordinate cell and separate times', japanese],
      ['codes protected from Excel', CLEAN.replace('007', '"=""007"""')],
      ['UTF-16, once chosen', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), { encoding: 'utf-16le' }],
    ])('gives the same stores with %s', async (_, file, options) => {
      expect(await send(file, options)).toMatchObject({ status: 200 });
      expect(await stored()).toMatchObject(EXPECTED);
    });

    it('gives the same stores from the second sheet of a workbook with time cells and formatted codes', async () => {
      const time = (hours: number) => formatted(hours / 24, '[h]:mm');
      const file = await workbook({
        Notes: [['Made by head office']],
        Stores: [
          ['Stores'],
          [],
          [null, 'code', 'name', 'address', 'lat', 'lon', 'time zone', 'seats', 'opens', 'closes'],
          [null, formatted(7, '000'), '渋谷', '1-2, Dogenzaka', 35.658, 139.7016, 'Asia/Tokyo', 4, time(10), time(20)],
          [
            null,
            'B2',
            'Café Bern',
            'Marktgasse 1',
            formatted(46.948, '0.0'),
            7.4474,
            'Europe/Zurich',
            2,
            time(18),
            time(25),
          ],
        ],
      });
      expect((await send(file)).body.table).toMatchObject({ sheet: 'Stores', headerRow: 3 });
      expect(await stored()).toMatchObject(EXPECTED);
    });

    it.each<[string, string | Buffer, RegExp, ImportOptions?]>([
      ['swapped coordinates', CLEAN.replace('35.658,139.7016', '139.7016,35.658'), /^2 lat: .* look swapped/],
      [
        'a swap that is still on the globe',
        CLEAN.replace('46.948,7.4474', '7.4474,46.948'),
        /^3 lat: .* swapped.*Zurich/,
      ],
      ['a duplicate code', CLEAN + BERN.replace('B2', 'b2'), /^4 code: Duplicate code: b2 is also on row 3/],
      ['an ambiguous date', `${HEADER},closed\n${SHIBUYA},01/02/2027`, /^2 closed: "01\/02\/2027" is ambiguous/],
      ['Shift_JIS text', Buffer.from('636f64652c6e616d650a312c8f61924a', 'hex'), /^The file is not UTF-8 text/],
      ['a quotation mark left open', `${HEADER}\n${BERN}\n1,"A,b`, /^3 null: Row 3 opens a quotation mark/],
      [
        'a row counted after a cell of two lines',
        `${HEADER}\n1,"A\nB",,35,139,UTC,1,10-20\n2,B,,35,139,UTC,0,10-20`,
        /^3 seats/,
      ],
      [
        'a missing column',
        'code,name,lat,lon,seats,hours\n1,A,35,139,1,9-17\n2,B,35,139,1,9-17',
        /^1 timeZone: .*default/,
      ],
      [
        'two columns for one field',
        `${HEADER},Name\n${SHIBUYA},x`.replace(',Name', ',name'),
        /^1 name: Columns .* could each/,
      ],
      ['a chosen column that is absent', CLEAN, /^1 name: No column is headed "Title"/, { columns: { name: 'Title' } }],
      ['a default that cannot be read', CLEAN, /^options.defaults.seats: "x"/, { defaults: { seats: 'x' } }],
      ['an unknown field', CLEAN, /^options.columns: "colour" is not one of/, { columns: { colour: 'name' } }],
      ['a row of totals', `${CLEAN}Total,,,82.6,147.1,,6,`, /^4 code: "Total" marks a row of totals/],
      ['a row of units', CLEAN.replace('\n', '\n,,,deg,deg,,,\n'), /^2 code: .* holds units/],
      ['an empty file', '', /^The file is empty/],
      ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old .xls workbook/],
      ['a broken workbook', Buffer.from('504b030414000000', 'hex'), /damaged/],
    ])('names the cause of %s', async (_, file, cause, options) => {
      expect(await problems(file, options)).toEqual([expect.stringMatching(cause)]);
    });

    it('reads Shift_JIS once it is chosen', async () => {
      await api.addStore({ code: '1' });
      await send(Buffer.from('636f64652c6e616d650a312c8f61924a', 'hex'), { encoding: 'shift_jis' });
      expect(await stored()).toMatchObject([{ name: '渋谷' }]);
    });

    it('does not add a store again because Excel dropped the zeros of its code', async () => {
      await send(CLEAN);
      expect(await problems(CLEAN.replace('007', '7'))).toEqual([
        expect.stringMatching(/^2 code: 7 looks like store 007/),
      ]);
    });

    it('asks which sheet to read when two hold stores', async () => {
      const sheet = (code: string) => [HEADER.split(','), BERN.replace('B2', code).split(',')];
      const file = await workbook({ East: sheet('E1'), West: sheet('W1') });
      expect(await problems(file)).toEqual([expect.stringContaining('"East", "West"')]);
      await send(file, { sheet: 'West' });
      expect(await stored()).toMatchObject([{ code: 'W1' }]);
    });
  });

  it('refuses options that are not JSON, and files past the limits', async () => {
    const notJson = await api.admin.post('/operator/imports/stores', upload(CLEAN, { options: '{' }));
    expect(notJson).toMatchObject({ status: 422, body: { error: { message: 'options: Is not JSON' } } });

    const refusal = async (file: string | Buffer) =>
      (({ status, body }) => `${status} ${body.error.message}`)(await send(file));
    expect(await refusal(Buffer.alloc(2 * IMPORT_LIMITS.stores.fileBytes))).toMatch(/^413 .* 20 MB/);
    expect(await refusal(`code,name\n${'1,A\n'.repeat(IMPORT_LIMITS.stores.rows + 1)}`)).toMatch(/^413 .* 20,000 rows/);

    const swollen = await workbook({ Stores: [['code']] });
    const firstIndexEntry = swollen.indexOf('504b0102', 0, 'hex');
    swollen.writeUInt32LE(IMPORT_LIMITS.unpackedBytes + 1, firstIndexEntry + 24);
    expect(await refusal(swollen)).toMatch(/^413 .* unpacks to more than 400 MB/);
  });

  describe.skipIf(skipSharedData)('the city of Takamatsu’s lists', () => {
    it('imports the workbook of 524 shops', async () => {
      const file = readFileSync(sharedData('shops/takamatsu_retail_shops.xlsx'));
      expect((await send(file, { columns: { code: 'property' }, defaults: DEFAULTS })).body.created).toBe(524);
      expect((await stored())[0]).toMatchObject({ code: '1', name: 'すみれ漢方施薬院薬局', lat: 34.3430027024833 });
    });

    it.each([{}, { lat: 'location', lon: 'location' }])('imports 115 nurseries and names two rows', async (place) => {
      const file = readFileSync(sharedData('shops/takamatsu_nurseries.csv'));
      const options = { columns: { code: '#property', ...place }, defaults: DEFAULTS };
      expect(await problems(file, options)).toEqual(
        [77, 83].flatMap((row) => [
          `${row} name: A new store needs a name`,
          `${row} location: A new store needs a latitude and a longitude`,
        ]),
      );
      expect((await send(file, { ...options, skipRows: [77, 83] })).body.created).toBe(115);
      expect((await stored())[0]).toMatchObject({
        name: '高松市立瀬戸内保育所',
        lat: 34.347392,
        lon: 134.032587,
        openHours: { weekly: { sat: [['07:30', '19:00']], sun: [] } },
      });
    });
  });
});

describeOnPostgres('importing stores while others work', (api) => {
  const { send, stored } = importer(api);

  it('writes nothing when a store is edited between the plan and the save', async () => {
    const { id } = await api.addStore({ code: '007' });
    let imported!: ReturnType<typeof send>;
    await api.db.transaction(async (tx) => {
      await tx.update(stores).set({ name: 'Edited', version: 2 }).where(eq(stores.id, id));
      imported = send(CLEAN);
      const blocked = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect.poll(() => queryRows(api.db, blocked), { timeout: 20_000 }).toHaveLength(1);
    });

    expect(await imported).toMatchObject({ status: 409, body: { error: { code: 'store_changed' } } });
    expect(await stored()).toMatchObject([{ name: 'Edited' }]);
  });
});
