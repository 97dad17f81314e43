import { eq } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import type { ImportOptions } from '#domain/api/imports';
import { IMPORT_LIMITS } from '#domain/importFields';
import { sameHoursEveryDay } from '#domain/openHours';
import { sharedData, skipSharedData } from '../../../test/demo/sharedData.ts';
import { auditLog } from '../../db/schema/audit.ts';
import { stores } from '../../db/schema/stores.ts';
import { describeApi, describeOnPostgres } from '../../testing/describeApi.ts';
import { storeInput } from '../../testing/fixtures.ts';
import { importer } from '../../testing/importer.ts';
import { untilBlocked } from '../../testing/postgresSessions.ts';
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
      '2 Open: Only one of the opening time and the closing time has a column. Match both, or neither.',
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
    const file = `${CLEAN}\n3,,x,35.6,139.7,Kanto,many,10:00-20:00\n4,D,1, Main St,35.6,139.7,Asia/Tokyo,1,10-20`;
    expect(await problems(file)).toEqual([
      expect.stringMatching(/^5 timeZone: "Kanto" is not a time zone/),
      '5 seats: "many" is not a whole number',
      '5 name: A new store needs a name',
      expect.stringMatching(/^6 null: Has more cells than the header/),
    ]);
    expect((await send(file, { skipRows: [5, 6] })).body).toMatchObject({ created: 2 });
  });

  it('shows every value of a new store, and marks those that a default gave', async () => {
    const file = 'code,name,lat,lon,seats,Sun,Phone\n1,A,35.6,139.7,2,closed,03-1234';
    const { body } = await send(file, { defaults: DEFAULTS }, '?dryRun=true');
    expect(body.preview.changes[0].details).toEqual([
      ...['name: A', 'lat: 35.6', 'lon: 139.7', 'timeZone: Asia/Tokyo (default)', 'seats: 2'],
      ...['mon', 'tue', 'wed', 'thu', 'fri', 'sat'].map((day) => `${day}: 10:00-19:00 (default)`),
      ...['sun: closed', 'active: true (default)'],
    ]);
    expect(body.notes).toEqual(['Columns that are not read: "Phone".']);
  });

  it('saves what was previewed or nothing, and keeps a colleague’s edit', async () => {
    const { id } = await api.addStore({ code: '1', name: 'Old', seats: 2 });
    const file = 'code,name,seats\n1,Old,5';
    const preview = async () => (await send(file, {}, '?dryRun=true')).body.preview.token;
    const previewed = await preview();
    await api.db.update(stores).set({ name: 'Edited', version: 2 }).where(eq(stores.id, id));

    expect(await send(file, { previewed })).toMatchObject({
      status: 409,
      body: { error: { code: 'preview_outdated' } },
    });
    expect(await stored()).toMatchObject([{ name: 'Edited', seats: 2 }]);

    const again = await preview();
    await api.db.update(stores).set({ address: 'Moved', version: 3 }).where(eq(stores.id, id));
    await send(file, { previewed: again });
    expect(await stored()).toMatchObject([{ name: 'Old', seats: 5, address: 'Moved' }]);
  });

  it('moves a day off, or says which day needs hours', async () => {
    await send(CLEAN);
    await send('code,定休日\n007,月・祝');
    await send('code,定休日\n007,火');
    const { weekly } = everyDay('10:00', '20:00');
    expect((await stored())[0]!.openHours).toEqual({ weekly: { ...weekly, tue: [] }, closed: [] });

    await send('code,sat\n007,09:00-18:00');
    expect(await problems('code,day off\n007,Wed')).toEqual([expect.stringMatching(/^2 tue: .* needs hours/)]);
  });

  it('reads holiday hours, the last entry and both languages, and clears the first two by a blank', async () => {
    const file = `code,店舗名（日本語）,Name (English),English address,lat,lon,祝日,最終受付
      1,渋谷店,Shibuya,1 Dogenzaka,35.6,139.7,9:00-18:00,15分前`;
    await send(file, { defaults: DEFAULTS });
    const translations = { en: { name: 'Shibuya', address: '1 Dogenzaka' }, ja: { name: '渋谷店' } };
    const openHours = { holiday: [['09:00', '18:00']], lastEntryMinutes: 15 };
    expect(await stored()).toMatchObject([{ name: 'Shibuya', translations, openHours }]);

    expect((await send('code,hours\n1,10-20')).body.codedNotes).toEqual([
      { code: 'holiday_hours_kept', values: { count: 1 } },
    ]);
    await send('code,holiday,lastEntry,name_en\n1,,,');
    expect((await stored())[0]).toEqual(
      expect.objectContaining({ translations, openHours: everyDay('10:00', '20:00') }),
    );
  });

  it('refuses what the store form refuses, but only where the file changes it', async () => {
    const weekly = sameHoursEveryDay([
      ['10:00', '15:00'],
      ['14:00', '20:00'],
    ]);
    await api.addStore({ code: '1', lon: -139.7, openHours: { weekly, closed: [] } });
    expect((await send('code,seats\n1,7')).body.updated).toBe(1);
    expect(await problems('code,hours\n1,"9:00-15:00, 14:00-20:00"')).toEqual([
      expect.stringMatching(/^2 hours: .* overlap/),
    ]);
    expect(await problems('code,timeZone\n1,Asia/Seoul')).toEqual([expect.stringContaining('far from')]);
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
      [
        'titles with more commas than the table has semicolons',
        `${'a, b, c, d, e, f, g, h, i\n'.repeat(5)}${semicolons}`,
      ],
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
        'a quotation mark that another row closes',
        `${HEADER}\n${BERN.replace('Café', '"Café')}\n${SHIBUYA}`,
        /^2 null: Row 2 opens/,
      ],
      ['UTF-16 with no byte-order mark', Buffer.from('code,seats\n1,2', 'utf16le'), /UTF-16/],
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
    it('imports 523 shops, and names the one whose longitude repeats its latitude', async () => {
      const file = readFileSync(sharedData('shops/takamatsu_retail_shops.xlsx'));
      const options = { columns: { code: 'property' }, defaults: DEFAULTS };
      expect(await problems(file, options)).toEqual([
        expect.stringMatching(/^170 latitude: .* far from the time zone/),
      ]);
      expect((await send(file, { ...options, skipRows: [170] })).body.created).toBe(523);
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
      await untilBlocked(api.db);
    });

    expect(await imported).toMatchObject({ status: 409, body: { error: { code: 'store_changed' } } });
    expect(await stored()).toMatchObject([{ name: 'Edited' }]);
  });
});
