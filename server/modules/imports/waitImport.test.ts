import { sql } from 'drizzle-orm';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, it, vi } from 'vitest';
import type { ImportOptions } from '#domain/api/imports';
import { IMPORT_LIMITS } from '#domain/importFields';
import { toClockTime } from '#domain/time';
import { sharedData, skipSharedData } from '../../../test/demo/sharedData.ts';
import { markChanged } from '../../cache/changes.ts';
import { standingSamples } from '../../db/schema/imports.ts';
import { waitSamples } from '../../db/schema/waits.ts';
import { describeApi, describeOnPostgres } from '../../testing/describeApi.ts';
import { storeInput } from '../../testing/fixtures.ts';
import { untilBlocked } from '../../testing/postgresSessions.ts';
import { upload } from '../../testing/uploads.ts';
import { formatted, workbook } from '../../testing/workbooks.ts';

const csv = (...rows: string[]): string => ['code,time,waiting', ...rows].join('\n');
const CLEAN = csv('001,2026-12-01 10:30,3', '001,2026-12-15 00:00,0');
const EXPECTED = ['2026-12-01 10:30 3', '2026-12-15 00:00 0'];

describeApi('importing wait history', (api) => {
  const send = (file: string | Buffer, options?: ImportOptions, query = '') =>
    api.admin.post(`/operator/imports/waits${query}`, upload(file, { options }));
  const stored = async () =>
    (await api.db.select().from(standingSamples).orderBy(standingSamples.day, standingSamples.slot)).map(
      ({ day, slot, waiting }) => `${day} ${toClockTime(slot * 30)} ${waiting}`,
    );
  let tokyoId: string;
  beforeEach(async () => {
    tokyoId = (await api.addStore({ code: '001' })).id;
    await api.addStore({ code: 'ZH', timeZone: 'Europe/Zurich' });
  });

  it('feeds the forecast at once', async () => {
    const forecast = async () => (await api.anonymous.get(`/stores/${tokyoId}/forecast?weekday=2`)).body.slots;
    expect(await forecast()).toEqual([]);
    await send(csv('001,2026-12-22 10:31,1', '001,2026-12-29 10:45,9', '001,2027-01-05T01:59:59Z,4'));
    expect(await forecast()).toMatchObject([{ time: '10:30', waiting: 4 }]);
  });

  it('previews exactly what it then does, and changes nothing the second time', async () => {
    await send(csv('001,2026-12-01 10:30,8', '001,2026-12-02 10:59,5'));
    const file = `${CLEAN}\n001,2026-12-02 10:40,5`;
    const counts = { created: 1, updated: 1, unchanged: 1 };

    const { body } = await send(file, {}, '?dryRun=true');
    expect(body).toMatchObject(counts);
    expect(body.preview.changes).toMatchObject([
      { code: '001', details: ['1 new sample', '1 sample replaced', '2026-12-01 to 2026-12-15'] },
    ]);
    expect(body.preview.changes[0].readings).toEqual({
      first: [
        { date: '2026-12-01', time: '10:30', waiting: 3 },
        { date: '2026-12-02', time: '10:40', waiting: 5 },
        { date: '2026-12-15', time: '00:00', waiting: 0 },
      ],
      lowest: 0,
      highest: 5,
    });
    expect(await stored()).toEqual(['2026-12-01 10:30 8', '2026-12-02 10:30 5']);

    expect((await send(file)).body).toMatchObject(counts);
    expect((await send(file)).body).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
    expect(await stored()).toEqual([EXPECTED[0], '2026-12-02 10:30 5', EXPECTED[1]]);
  });

  it('keeps the latest reading of a half hour, leaves blanks as gaps, and says so', async () => {
    const { body } = await send(csv('001,2026-12-01 10:50,7', '001,2026-12-01 10:35,2', '001,2026-12-01 11:00,'));
    expect(await stored()).toEqual(['2026-12-01 10:30 7']);
    expect(body.notes).toEqual([
      expect.stringMatching(/^1 row with a blank/),
      expect.stringMatching(/^1 row replaced/),
    ]);
  });

  it('files times by the store’s clock on both sides of daylight saving, and in the repeated hour', async () => {
    const { body } = await send(
      csv(
        'zh,2026-03-29T00:45Z,1',
        'zh,2026-03-29T01:00Z,2',
        'zh,2026-10-25 02:10,3',
        'zh,2026-10-25 02:10,4',
        'zh,2026-10-25T02:35+01:00,5',
        'zh,2026-10-25T02:55+02:00,6',
      ),
    );
    expect(await stored()).toEqual([
      '2026-03-29 01:30 1',
      '2026-03-29 03:00 2',
      '2026-10-25 02:00 4',
      '2026-10-25 02:30 5',
    ]);
    expect(body.notes).toContainEqual(expect.stringMatching(/^2 rows in the hour that daylight saving repeats/));
  });

  it.each<[string, string, ImportOptions?]>([
    [
      'Japanese headers and dates',
      '店番,日時,待ち人数\n００１,2026年12月1日(火) 10時30分,３人\n001,2026/12/14 24:00,0',
    ],
    ['the date and time apart', 'Store;Date;Time;Queue\n001;2026-12-01;10:30:00;3,0\n001;2026-12-15 00:00;12:00 AM;0'],
    ['only a date column', CLEAN.replace('time', 'date')],
    ['a date column beside whole times', 'code,date,time,waiting\n001,x,2026-12-01 10:30,3\n001,x,2026-12-15 0:00,0'],
    ['the day first, as a later row shows', csv('001,01/12/2026 10:30,3', '001,15/12/2026 00:00,0')],
    ['the month first, as a later row shows', csv('001,12/1/2026 10:30 AM,3', '001,12/15/2026 12:00 AM,0')],
    ['two-digit years in a chosen order', csv('001,1.12.26 10:30,3', '001,15.12.26 0:00,0'), { dateOrder: 'dayFirst' }],
    ['two-digit years, as American Excel saves them', csv('001,12/1/26 10:30,3', '001,12/15/26 0:00,0')],
    [
      'dates padded with midnight, and spans of time',
      'code,date,time,waiting\n001,2026-12-01T00:00:00.000,10:30～11:00,3\n001,12/15/2026 12:00:00 AM,0:00-2:00,0',
    ],
    [
      'a skipped row in another order',
      csv('001,13/01/2026 9:00,1', '001,12/1/2026 10:30,3', '001,12/15/2026 0:00,0'),
      { skipRows: [2] },
    ],
    ['missing counts', `${CLEAN}\n001,2026-12-02 10:00,NA\n001,2026-12-03 10:00,-`],
    ['a header that names an offset', 'code,Time (GMT+1),waiting\n001,2026-12-01 02:30,3\n001,2026-12-14 16:00,0'],
    ['offsets', csv('001,2026-11-30T20:30:00.000-05:00,3', '001,2026-12-14 15:00 UTC,0')],
    ['a header that says UTC', 'code,Time (UTC),waiting\n001,2026-12-01 01:30,3\n001,2026-12-14 15:00,0'],
    ['one store for the file', 'time,waiting\n2026-12-01 10:30,3\n2026-12-15 0:00,0', { defaults: { code: '001' } }],
  ])('gives the same samples with %s', async (_, file, options) => {
    expect(await send(file, options)).toMatchObject({ status: 200 });
    expect(await stored()).toEqual(EXPECTED);
  });

  it('gives the same samples from Excel’s date cells, which fall a hair short of the minute', async () => {
    const when = (days: number) => formatted(days, 'm/d/yy h:mm');
    const rows = [
      ['code', 'time', 'waiting'],
      ['001', when(46357.4374999999), 3],
      [formatted(1, '000'), when(46371), 0],
    ];
    await send(await workbook({ Waits: rows }));
    expect(await stored()).toEqual(EXPECTED);
  });

  it.each([
    ['001,01/02/2026 10:00,1', 'time', /ambiguous: the day or the month/],
    ['ZH,2026-03-29 02:30,1', 'time', /never happened in Europe\/Zurich/],
    ['001,2026-02-30 10:00,1', 'time', /not a day of the calendar/],
    ['001,2026-12-01,1', 'time', /no time of day/],
    ['001,46357.4375,1', 'time', /spreadsheet's number for a date/],
    ['001,2026-12-01 10:00,-1', 'waiting', /not between 0 and 9999/],
    ['001,2026-12-01 10:00,2.5', 'waiting', /not a whole number/],
    ['001,2026-12-01 10:00,1.200', 'waiting', /thousands or a decimal/],
    ['1,2026-12-01 10:00,1', 'code', /If it is 001/],
    ['X9,2026-12-01 10:00,1', 'code', /No store has the code "X9"/],
    ['Total,2026-12-01 10:00,1', 'code', /row of totals/],
  ])('writes nothing for the row %s', async (row, column, cause) => {
    const { status, body } = await send(`${CLEAN}\n${row}`);
    expect([status, body.error.rows]).toEqual([
      422,
      [{ row: 4, column, message: expect.stringMatching(cause), code: expect.any(String), values: expect.any(Object) }],
    ]);
    expect(await stored()).toEqual([]);
  });

  it('takes neither minutes for people nor the first row of data for a header', async () => {
    const minutes = await send(CLEAN.replace('waiting', 'Waiting (min)'));
    expect(minutes.body.error.message).toContain('No column holds the number waiting');
    const columns = { code: '001', time: '2026-12-01 10:30', waiting: '3' };
    const headless = await send(CLEAN.replace(/.*\n/, ''), { columns });
    expect(headless.body.error.message).toContain('is a value, not a header');
  });

  it('takes the store’s winter offset in a header for its zone, in summer too', async () => {
    await send('code,Time (GMT+01:00),waiting\nZH,2026-07-01 10:30,3');
    expect(await stored()).toEqual(['2026-07-01 10:30 3']);
  });

  it('does not file a whole day under midnight when the hour is in a column that it does not know', async () => {
    const file = 'code,date,hr,waiting\n001,2026-12-01 00:00:00,10,3\n001,2026-12-01 00:00:00,11,4';
    expect((await send(file)).body.error.message).toContain('Match the column with the time of day');
    await send(file, { columns: { time: 'hr' } });
    expect(await stored()).toEqual(['2026-12-01 10:00 3', '2026-12-01 11:00 4']);
  });

  it('refuses a file whose dates disagree about their order', async () => {
    const { body } = await send(csv('001,13/01/2026 10:00,1', '001,01/14/2026 10:00,1'));
    expect(body.error.rows).toMatchObject([{ row: 3, message: expect.stringContaining('does not put the day first') }]);
  });

  it('counts every problem, but lists a repeated one only so often', async () => {
    const { body } = await send(csv(...Array(3000).fill('X,2026-12-01 10:00,1'), 'Y,2026-12-01 10:00,1'));
    expect(body.problemCount).toBe(3001);
    expect(body.error.rows).toHaveLength(201);
    expect(body.error.rows.at(-1).row).toBe(3002);
  });

  it('keeps nothing when saving fails part of the way through', async () => {
    const halfHours = Array.from({ length: 6000 }, (_, at) => new Date(Date.UTC(2026, 0, 1, 0, at * 30)).toISOString());
    await api.db.execute(sql`alter table imported_samples add constraint unlucky check (waiting <> 13)`);
    const quiet = await api.secondProcess({ reportCrash: () => {} });
    const file = csv(...halfHours.map((time, at) => `001,${time},${at === 5999 ? 13 : 1}`));
    const { status } = await quiet.admin.post('/operator/imports/waits', upload(file));
    await api.db.execute(sql`alter table imported_samples drop constraint unlucky`);

    expect(status).toBe(500);
    expect(await stored()).toEqual([]);
  });

  it('skips any number of unknown stores at once, but not a code that lost its zeros', async () => {
    const file = `${CLEAN}\n${'X,2026-12-01 10:00,1\n'.repeat(300)}Y,2026-12-01 10:00,1`;
    expect((await send(`${file}\n1,2026-12-01 10:00,1`, { skipUnknownStores: true })).body.problemCount).toBe(1);
    const { body } = await send(file, { skipUnknownStores: true });
    expect(body.codedNotes).toEqual([{ code: 'skipped_stores', values: { count: 301, codes: 'X, Y' } }]);
    expect(await stored()).toEqual(EXPECTED);
  });

  it('says when history is too old for the forecast', async () => {
    const { body } = await send(`${CLEAN}\n001,2025-12-01 10:00,1`);
    expect(body.codedNotes).toEqual([{ code: 'too_old', values: { count: 1 } }]);
  });

  const counted = (day: string, waiting: number) =>
    api.db.insert(waitSamples).values({ storeId: tokyoId, day, slot: 21, waiting, at: new Date(`${day}T01:30Z`) });
  const undo = (id: number) => api.admin.delete(`/operator/imports/waits/${id}`);

  it('undoes imports in any order, restoring what each replaced', async () => {
    await counted('2026-12-01', 9);
    const first = (await send(CLEAN)).body.importId;
    const second = (await send(CLEAN.replace(',3', ',4'))).body.importId;

    expect((await undo(first)).body).toMatchObject({
      fileName: 'upload',
      added: 1,
      replaced: 1,
      undoneAt: expect.any(String),
    });
    expect(await stored()).toEqual(['2026-12-01 10:30 4', EXPECTED[1]]);
    await undo(second);
    expect((await undo(second)).status).toBe(200);
    expect(await stored()).toEqual(['2026-12-01 10:30 9']);
    expect((await api.admin.get('/operator/imports/waits')).body.imports).toMatchObject([
      { id: second },
      { id: first },
    ]);
    const { entries } = (await api.admin.get('/operator/audit')).body;
    expect(entries.filter(({ summary }: { summary: string }) => summary.startsWith('Undid'))).toHaveLength(2);
  });

  it('lets a correction stand over an earlier import’s later count, and outlast its undoing', async () => {
    const wrong = (await send(csv('001,2026-12-01 10:20,30'))).body.importId;
    const correction = csv('001,2026-12-01 10:00,3');
    expect((await send(correction)).body).toMatchObject({ updated: 1, unchanged: 0 });
    expect(await stored()).toEqual(['2026-12-01 10:00 3']);
    expect((await send(correction)).body).toMatchObject({ updated: 0, unchanged: 1 });
    await undo(wrong);
    expect(await stored()).toEqual(['2026-12-01 10:00 3']);
  });

  it('does not call a count stored while the desk’s later one stands', async () => {
    const at = new Date('2026-12-01T01:20Z');
    await api.db.insert(waitSamples).values({ storeId: tokyoId, day: '2026-12-01', slot: 20, waiting: 9, at });
    expect((await send(csv('001,2026-12-01 10:00,3'))).body).toMatchObject({
      updated: 0,
      unchanged: 0,
      codedNotes: [{ code: 'overtaken', values: { count: 1 } }],
    });
    expect((await send(csv('001,2026-12-01 10:29,3'))).body.updated).toBe(1);
  });

  it('takes an undone import out of the forecast at once', async () => {
    const forecast = async () => (await api.anonymous.get(`/stores/${tokyoId}/forecast?weekday=2`)).body.slots;
    const { body } = await send(csv('001,2026-12-22 10:31,1', '001,2026-12-29 10:45,9', '001,2026-12-15 10:30,4'));
    expect(await forecast()).toHaveLength(1);
    await undo(body.importId);
    expect(await forecast()).toEqual([]);
  });

  it('refuses a preview that another import has overtaken, but not one that a desk has', async () => {
    const preview = async () => (await send(CLEAN, {}, '?dryRun=true')).body.preview.token;
    const previewed = await preview();
    await send(csv('001,2026-12-01 10:30,8'));
    expect((await send(CLEAN, { previewed })).body.error.code).toBe('preview_outdated');

    const again = await preview();
    await api.admin.put(`/operator/stores/${tokyoId}/live`, { waiting: 2 });
    expect((await send(CLEAN, { previewed: again })).status).toBe(200);
  });

  it('removes one store’s samples between two days, if they are as previewed', async () => {
    for (const day of ['2026-11-30', '2026-12-01', '2026-12-02']) await counted(day, 9);
    await send(`${CLEAN}\nZH,2026-12-01 12:00,5`);
    const url = `/operator/stores/${tokyoId}/samples?from=2026-12-01&to=2026-12-14`;
    expect((await api.admin.get(url)).body).toEqual({ samples: 2, firstDay: '2026-12-01', lastDay: '2026-12-02' });

    expect((await api.admin.delete(`${url}&previewed=1`)).status).toBe(409);
    expect((await api.admin.delete(`${url}&previewed=2`)).body.samples).toBe(2);
    expect(await stored()).toEqual(['2026-11-30 10:30 9', '2026-12-01 12:00 5', EXPECTED[1]]);
  });

  it('refuses too many rows', async () => {
    const { status, body } = await send(CLEAN + '\n1,,'.repeat(IMPORT_LIMITS.waits.rows + 200));
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('more than 1,500,000 rows')]);
  });

  it.skipIf(skipSharedData)('takes ten months of Swiss gym counts as they are', async () => {
    for (let site = 1; site <= 16; site += 1) {
      await api.addStore({ code: `G${String(site).padStart(2, '0')}`, timeZone: 'Europe/Zurich' });
    }
    expect((await send(readFileSync(sharedData('waits/fitnesspark_people.csv')))).body.created).toBe(108_399);
    expect(await api.db.$count(standingSamples)).toBe(108_399);
  });
});

describeOnPostgres('an import that is under way', (api) => {
  it('holds up no count and no store edit on another process, and leaves no file to be found', async () => {
    const store = await api.addStore({ code: '001' });
    const other = await api.secondProcess();
    const folder = await mkdtemp(join(tmpdir(), 'uploads-'));
    vi.stubEnv('TMPDIR', folder);
    const thisHalfHour = new Date(api.clock.now() - 1000).toISOString();
    let imported!: Promise<{ status: number }>;

    await api.db.transaction(async (tx) => {
      // The import's last step, after all of its rows are written, waits for this.
      await markChanged(tx, ['samples']);
      imported = api.admin.post('/operator/imports/waits', upload(`${CLEAN}\n001,${thisHalfHour},8`));
      await untilBlocked(api.db);
      expect((await other.admin.put(`/operator/stores/${store.id}/live`, { waiting: 2 })).status).toBe(200);
      expect((await other.admin.put(`/operator/stores/${store.id}`, storeInput({ code: 'NEW' }))).status).toBe(200);
      expect(await readdir(folder)).toEqual([]);
    });
    vi.unstubAllEnvs();
    await rm(folder, { recursive: true });

    expect((await imported).status).toBe(200);
    const latest = await api.db.select().from(standingSamples).orderBy(standingSamples.at);
    expect(latest.at(-1)).toMatchObject({ waiting: 2 });
  });

  it('saves nothing when its caller hangs up, and holds up no later import', async () => {
    await api.addStore({ code: '001' });
    const origin = await api.app.listen({ host: '127.0.0.1', port: 0 });
    const headers = { authorization: `Bearer ${await api.keys.tokenFor('admin@example.com')}` };

    await api.db.transaction(async (tx) => {
      await tx.execute(sql`lock table wait_imports in share mode`);
      const connected = once(api.app.server, 'connection');
      const reply = await fetch(`${origin}/operator/imports/waits?progress=true`, {
        method: 'POST',
        body: upload(CLEAN),
        headers,
      });
      await untilBlocked(api.db);
      const [socket] = await connected;
      await Promise.all([new Promise((closed) => socket.once('close', closed)), reply.body!.cancel()]);
    });

    await api.admin.post('/operator/imports/waits', upload(csv('001,2026-11-01 10:00,7')));
    expect(await api.db.select().from(standingSamples)).toMatchObject([{ waiting: 7 }]);
    api.app.server.closeAllConnections();
  });
});
