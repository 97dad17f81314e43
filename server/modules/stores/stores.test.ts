import mapValues from 'lodash/mapValues.js';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { StoreList } from '#domain/api/stores';
import { sameHoursEveryDay } from '#domain/openHours';
import { storeName } from '#domain/storeNames';
import { SECOND_MS } from '#domain/time';
import { auditLog } from '../../db/schema/audit.ts';
import { stores } from '../../db/schema/stores.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { ADMIN_EMAIL, START_TIME, storeInput } from '../../testing/fixtures.ts';

describeApi('stores', (api) => {
  const create = (overrides = {}) => api.admin.post('/operator/stores', storeInput(overrides));
  const update = (id: string, overrides = {}) => api.admin.put(`/operator/stores/${id}`, storeInput(overrides));
  const listed = async (from = api) => (await from.anonymous.get('/stores')).body.stores;

  it('lists a new store at once, with its public fields only', async () => {
    expect(await listed()).toEqual([]);
    const { status, body } = await create({ timeZone: 'asia/tokyo' });
    expect(status).toBe(201);
    expect(body).toMatchObject({ active: true, version: 1, updatedBy: ADMIN_EMAIL, updatedAt: START_TIME });
    expect(await listed()).toEqual([{ ...storeInput(), id: body.id, utcOffsetMinutes: 540, nextOffset: null }]);
    expect(StoreList.parse((await api.anonymous.get('/stores')).body).stores).toEqual(await listed());
  });

  it('shows a change through another process within a second', async () => {
    const { id } = (await create()).body;
    const other = await api.secondProcess();
    await listed(other);
    await update(id, { name: 'Renamed' });
    api.clock.advance(SECOND_MS);
    expect((await listed(other))[0].name).toBe('Renamed');
  });

  it('tells phones the offset and its next change, and moves on at that moment', async () => {
    await create({ timeZone: 'Europe/Zurich' });
    api.clock.set('2027-03-28T00:59:59.999Z');
    expect((await listed())[0]).toMatchObject({
      utcOffsetMinutes: 60,
      nextOffset: { from: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 120 },
    });
    api.clock.advance(1);
    expect((await listed())[0]).toMatchObject({ utcOffsetMinutes: 120, nextOffset: { utcOffsetMinutes: 60 } });
  });

  it('hides a deactivated store from customers, and keeps it inactive through later edits', async () => {
    const { id } = (await create()).body;
    await update(id, { active: false });
    expect((await update(id, { seats: 9 })).body).toMatchObject({ active: false, seats: 9 });
    expect(await listed()).toEqual([]);
    expect((await api.anonymous.get(`/stores/${id}/live`)).status).toBe(404);
    expect((await api.admin.get('/operator/stores')).body.stores).toHaveLength(1);
  });

  it('shows staff only their own stores', async () => {
    const [mine] = [await api.addStore(), await api.addStore()];
    const { body } = await (await api.staffOf([mine.id])).get('/operator/stores');
    expect(body.stores.map(({ id }: { id: string }) => id)).toEqual([mine.id]);
  });

  it('lists codes as people count', async () => {
    for (const code of ['10', 'tk10', '2', 'TK9', '1']) await create({ code });
    expect((await listed()).map(({ code }) => code)).toEqual(['1', '2', '10', 'TK9', 'tk10']);
  });

  it('keeps names in other languages through a change that leaves them out', async () => {
    const { id } = (await create({ translations: { ja: { name: '渋谷店', address: ' ' }, en: {} } })).body;
    await update(id, { seats: 5 });
    expect((await listed())[0].translations).toEqual({ ja: { name: '渋谷店' } });
    await update(id, { translations: {} });
    expect((await listed())[0]).not.toHaveProperty('translations');
  });

  it.each<[string, object, object, string[]]>([
    ['a store with one name', {}, { name: '渋谷店' }, ['渋谷店', '渋谷店']],
    ['the plain name’s language', { ja: { name: '渋谷' } }, { name: 'East' }, ['East', '渋谷']],
    ['another language', { ja: { name: '渋谷' } }, { name: '東店' }, ['Shibuya', '東店']],
    ['a name that both hid', { en: { name: 'SB' }, ja: { name: '渋谷' } }, { name: 'East' }, ['East', '渋谷']],
    ['a name that is there twice', { en: { name: 'Shibuya' } }, { name: 'East' }, ['East', 'East']],
  ])('shows customers a changed name, in %s', async (_, translations, change, seen) => {
    // Both a program that sends the store back whole, and one that knows no translations.
    for (const [code, sent] of [
      ['A', translations],
      ['B', undefined],
    ] as const) {
      const { id } = (await create({ code, translations })).body;
      const { body } = await update(id, { code, translations: sent, ...change });
      expect([storeName(body, 'en'), storeName(body, 'ja')]).toEqual(seen);
    }
  });

  it('keeps the other hours through a change that leaves them out, and removes those that are null', async () => {
    const usual = storeInput().openHours;
    const other = {
      holiday: [['09:00', '18:00']],
      keepDaysOff: true,
      dates: { '2027-12-31': [['10:00', '15:00']] },
      monthlyDaysOff: { tue: [2, 3] },
      lastEntryMinutes: 30,
    };
    const { id } = (await create({ openHours: { ...usual, ...other, monthlyDaysOff: { tue: [3, 2], fri: [] } } })).body;
    await update(id, { seats: 5 });
    expect((await listed())[0].openHours).toEqual({ ...usual, ...other });
    await update(id, { openHours: { ...usual, ...mapValues(other, () => null) } });
    expect((await listed())[0].openHours).toEqual(usual);
  });

  it('refuses a last entry as long as its period, but still edits a store that has one', async () => {
    const openHours = { weekly: sameHoursEveryDay([['10:00', '11:00']]), closed: [], lastEntryMinutes: 60 };
    const refused = await create({ openHours });
    expect([refused.status, refused.body.error.message]).toEqual([422, expect.stringContaining('lastEntryMinutes')]);
    const { id } = (await create()).body;
    await api.db.update(stores).set({ openHours });
    expect((await update(id, { openHours, active: false })).body).toMatchObject({ openHours, active: false });
  });

  it('gives the first store to a retry with the same key', async () => {
    const add = () => api.admin.post('/operator/stores', storeInput(), { 'idempotency-key': 'one' });
    const first = await add();
    expect(await add()).toMatchObject({ status: 201, body: first.body });
    expect(await listed()).toHaveLength(1);
  });

  it('keeps codes unique in any case, and leading zeros significant', async () => {
    await create({ code: 'ab01' });
    expect((await create({ code: 'AB01' })).body.error.code).toBe('code_taken');
    const other = (await create({ code: 'ab1' })).body;
    expect(await update(other.id, { code: 'Ab01' })).toMatchObject({ status: 409 });
  });

  it('lets only one of two simultaneous edits of a version through', async () => {
    const { id, version } = (await create()).body;
    const replies = await Promise.all(['A', 'B'].map((name) => update(id, { name, version })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const winner = replies.find(({ status }) => status === 200)!.body;
    expect((await api.admin.get(`/operator/stores/${id}`)).body).toEqual(winner);
  });

  it('fixes the code once a ticket has been scanned', async () => {
    const { id } = (await create()).body;
    expect((await update(id, { code: 'a2' })).status).toBe(200);
    const scan = await api.as('kim@example.com').post('/tickets', { barcode: 'A2-20270115-1', forChild: false });
    expect(scan.status).toBe(201);
    expect((await update(id, { code: 'a3' })).body.error.code).toBe('code_fixed');
    expect((await update(id, { code: 'A2', name: 'Renamed' })).status).toBe(200);
  });

  it('records who changed what, and nothing for a save without changes', async () => {
    const { id } = (await create()).body;
    expect((await update(id)).body.version).toBe(1);
    await update(id, { seats: 5, active: false });
    const entries = await api.db.select().from(auditLog).orderBy(auditLog.id);
    expect(entries.map(({ by, summary }) => [by, summary])).toEqual([
      [ADMIN_EMAIL, 'Created store 001 Shibuya'],
      [ADMIN_EMAIL, 'Deactivated store 001 Shibuya (seats, status)'],
    ]);
  });

  it('names the field that is wrong', async () => {
    const backwards = { weekly: sameHoursEveryDay([['20:00', '01:00']]), closed: [] };
    for (const [overrides, field] of [
      [{ timeZone: 'Tokyo' }, 'timeZone'],
      [{ timeZone: 'constructor' }, 'timeZone'],
      [{ lat: 139.7 }, 'lat'],
      [{ code: 'A-1' }, 'code'],
      [{ openHours: backwards }, 'openHours.weekly.mon.0'],
    ] as const) {
      const { status, body } = await create(overrides);
      expect([status, body.error.message.split(':')[0]]).toEqual([422, field]);
    }
    expect((await update(randomUUID())).status).toBe(404);
  });
});
