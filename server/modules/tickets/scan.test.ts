import { beforeEach, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { START_TIME } from '../../testing/fixtures.ts';
import { newBarcode, outcomeOf, scan } from '../../testing/visits.ts';

describeApi('scanning a ticket', (api) => {
  let store: StoreRow;
  let kim: TestClient;
  const scanNew = async (at = store) => outcomeOf(await scan(kim, newBarcode(api, at)));

  beforeEach(async () => {
    store = await api.addStore({ code: 'Sb01' });
    kim = api.as('kim@example.com');
  });

  it('records a waiting ticket and the last cut, for that customer alone', async () => {
    const { status, body } = await scan(kim, 'SB01-20270115-042');
    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      storeId: store.id,
      storeName: 'Shibuya',
      storeTranslations: {},
      barcode: 'SB01-20270115-42',
      date: '2027-01-15',
      number: '42',
      verified: false,
      forChild: false,
      childAgeBand: null,
      state: 'waiting',
      scannedAt: START_TIME,
      opensAt: '2027-01-15T04:00:00.000Z',
      expiresAt: '2027-01-22T03:00:00.000Z',
      stampMonth: '2027-01',
      turn: null,
    });
    const [own, others] = await Promise.all([kim.get('/tickets'), api.as('lee@example.com').get('/tickets')]);
    expect([own.body, others.body]).toEqual([{ tickets: [body] }, { tickets: [] }]);
    expect((await kim.get('/me')).body).toMatchObject({ lastCutAt: START_TIME, isNew: true });
  });

  it("needs a child's age band, and leaves the parent's last cut alone", async () => {
    const child = { barcode: newBarcode(api, store), forChild: true };
    expect(outcomeOf(await kim.post('/tickets', child))).toBe('422 invalid_input');
    expect(outcomeOf(await kim.post('/tickets', { ...child, childAgeBand: '30s' }))).toBe('422 invalid_input');
    const { body } = await kim.post('/tickets', { ...child, childAgeBand: '10s' });
    expect(body).toMatchObject({ forChild: true, childAgeBand: '10s' });
    expect((await kim.get('/me')).body.lastCutAt).toBeNull();
  });

  it("ignores an age band sent with the customer's own cut", async () => {
    const own = { barcode: newBarcode(api, store), forChild: false, childAgeBand: 'child' };
    expect((await kim.post('/tickets', own)).body).toMatchObject({ forChild: false, childAgeBand: null });
  });

  it('refuses a used barcode however it is written, and whoever sends it', async () => {
    await scan(kim, 'SB01-20270115-42');
    for (const barcode of ['SB01-20270115-42', ' sb01-20270115-0042\n', 'ＳＢ０１－２０２７０１１５－４２']) {
      for (const customer of [kim, api.as('lee@example.com')]) {
        const { status, body } = await scan(customer, barcode);
        expect([status, body]).toEqual([409, { error: { code: 'ticket_used', message: 'Ticket already used' } }]);
      }
    }
  });

  it('gives each kind of wrong ticket its own message', async () => {
    await api.addStore({ code: 'SHUT', active: false });
    const wrong = ['4901234567894', 'SB1-20270115-1', 'SHUT-20270115-1', 'SB01-20270114-1', 'SB01-20270116-1'];
    const replies = await Promise.all(wrong.map((barcode) => scan(kim, barcode)));
    expect(replies.map(outcomeOf)).toEqual(
      ['bad_barcode', 'unknown_store', 'inactive_store', 'not_today', 'not_today'].map((code) => `422 ${code}`),
    );
    expect(new Set(replies.map(({ body }) => body.error.message)).size).toBe(4);
    expect((await kim.get('/me')).body.lastCutAt).toBeNull();
  });

  it("goes by the store's day", async () => {
    await api.addStore({ code: 'LA', timeZone: 'America/Los_Angeles' });
    api.clock.set('2027-01-31T15:30:00Z');
    const barcodes = ['SB01-20270201-1', 'SB01-20270131-1', 'LA-20270131-1', 'LA-20270201-1'];
    const replies = await Promise.all(barcodes.map((barcode) => scan(kim, barcode)));
    expect(replies.map(({ status }) => status)).toEqual([201, 422, 201, 422]);
  });

  it('accepts three a day over all stores, not counting refusals, and puts 422 and 409 before 429', async () => {
    const other = await api.addStore();
    await scan(kim, 'nonsense');
    await scan(kim, 'SB01-20270115-9000');
    await scan(kim, 'SB01-20270115-9000');
    expect([await scanNew(), await scanNew(other)]).toEqual(['201', '201']);

    const fourth = newBarcode(api, other);
    expect(outcomeOf(await scan(kim, fourth))).toBe('429 daily_limit');
    expect(outcomeOf(await scan(kim, 'SB01-20270115-9000'))).toBe('409 ticket_used');
    expect(outcomeOf(await scan(kim, 'nonsense'))).toBe('422 bad_barcode');
    expect(outcomeOf(await scan(api.as('lee@example.com'), fourth))).toBe('201');

    api.clock.set('2027-01-15T14:59:59.999Z');
    expect(await scanNew()).toBe('429 daily_limit');
    api.clock.advance(1);
    expect(await scanNew()).toBe('201');
    api.clock.set(START_TIME);
    expect(await scanNew()).toBe('429 daily_limit');
  });

  it('answers a retry with the same ticket, even after midnight, and only to the same key and account', async () => {
    const barcode = newBarcode(api, store);
    const first = await scan(kim, barcode, 'key-1');
    expect(await scan(kim, barcode, 'key-1')).toMatchObject({ status: 201, body: first.body });
    expect(outcomeOf(await scan(kim, barcode, 'key-2'))).toBe('409 ticket_used');
    expect(outcomeOf(await scan(api.as('lee@example.com'), barcode, 'key-1'))).toBe('409 ticket_used');

    api.clock.advance(DAY_MS);
    expect(await scan(kim, barcode, 'key-1')).toMatchObject({ status: 201, body: { id: first.body.id } });
    expect((await kim.get('/tickets')).body.tickets).toHaveLength(1);
    expect((await kim.get('/me')).body.lastCutAt).toBe(START_TIME);
  });

  it('refuses a key with another body, and says what the key added', async () => {
    const barcode = 'SB01-20270115-1';
    await scan(kim, 'nonsense', 'key');
    const { body: added } = await scan(kim, barcode, 'key');
    const values = { ticketId: added.id, barcode, forChild: false, childAgeBand: null };
    for (const body of [
      { barcode, forChild: true, childAgeBand: 'child' },
      { barcode: 'SB01-20270115-2', forChild: false },
      { barcode: 'nonsense', forChild: false },
    ]) {
      const reply = await kim.post('/tickets', body, { 'idempotency-key': 'key' });
      expect(reply).toMatchObject({ status: 409, body: { error: { code: 'key_reused', values } } });
    }
    expect((await scan(kim, ']C1sb01-20270115-001', 'key')).body).toEqual(added);
    expect((await kim.get('/tickets')).body.tickets).toEqual([added]);
    expect([outcomeOf(await scan(kim, 'SB01-20270115-2')), outcomeOf(await scan(kim, 'SB01-20270115-3'))]).toEqual([
      '201',
      '201',
    ]);
  });

  it('stops an account after 30 refusals, until the oldest is an hour old', async () => {
    const accepted = newBarcode(api, store);
    await scan(kim, accepted, 'key');
    for (let refused = 0; refused < 30; refused++) {
      expect(outcomeOf(await scan(kim, 'nonsense'))).toBe('422 bad_barcode');
      api.clock.advance(MINUTE_MS);
    }
    expect(outcomeOf(await scan(kim, 'nonsense'))).toBe('429 too_many_refusals');
    expect(await scanNew()).toBe('429 too_many_refusals');
    expect(outcomeOf(await scan(kim, accepted, 'key'))).toBe('201');
    expect(outcomeOf(await scan(api.as('lee@example.com'), 'nonsense'))).toBe('422 bad_barcode');

    api.clock.set(Date.parse(START_TIME) + HOUR_MS - 1);
    expect(await scanNew()).toBe('429 too_many_refusals');
    api.clock.advance(1);
    expect(await scanNew()).toBe('201');
    expect(outcomeOf(await scan(kim, 'nonsense'))).toBe('422 bad_barcode');
    expect(await scanNew()).toBe('429 too_many_refusals');

    api.clock.set(Date.parse(START_TIME) - DAY_MS);
    expect(await scanNew()).toBe('201');
  });

  it('lists tickets newest first, each in its state by the clock', async () => {
    const states = async () => (await kim.get('/tickets')).body.tickets.map(({ state }: any) => state);
    await scanNew();
    api.clock.advance(1);
    await scanNew();
    api.clock.advance(HOUR_MS - 1);
    expect(await states()).toEqual(['waiting', 'open']);
    api.clock.advance(7 * DAY_MS - HOUR_MS);
    expect(await states()).toEqual(['open', 'expired']);
    api.clock.set('2026-01-01');
    expect(await states()).toEqual(['waiting', 'waiting']);
  });
});
