import { beforeEach, expect, it } from 'vitest';
import type { EventType } from '#domain/api/feed';
import { DAY_MS, HOUR_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { feedEvent, machineFor } from '../../testing/feed.ts';
import { answer, customers, outcomeOf, runDraw, scan, setPrizes, visit } from '../../testing/visits.ts';

describeApi('a scan at a connected store', (api) => {
  let store: StoreRow;
  let kim: TestClient;
  let machine: TestClient;
  const barcodeOf = (number: number | string) => feedEvent(store, number, 'issued', api.clock.now()).barcode;
  async function report(number: number | string, type: EventType = 'issued') {
    const { body } = await machine.post('/feed/events', { events: [feedEvent(store, number, type, api.clock.now())] });
    expect(body.accepted).toBe(1);
  }

  beforeEach(async () => {
    store = await api.addStore();
    kim = api.as('kim@example.com');
    machine = await machineFor(api, store);
  });

  it('needs a ticket that was issued, and a refusal uses up nothing', async () => {
    expect((await scan(kim, barcodeOf(1))).body).toMatchObject({ verified: false });
    await report(2);
    for (let tries = 0; tries < 3; tries++) {
      expect(outcomeOf(await scan(kim, barcodeOf(3381905), 'key'))).toBe('422 unknown_ticket');
    }
    await report('003381905');
    expect((await scan(kim, `]C1${barcodeOf(3381905)}`, 'key')).body).toMatchObject({
      number: '3381905',
      verified: true,
    });
    expect(outcomeOf(await scan(kim, barcodeOf(2)))).toBe('201');
  });

  it('refuses a cancelled ticket after the date and before "already used", but not a retry', async () => {
    const barcode = barcodeOf(7);
    await report(7);
    await scan(kim, barcode, 'key');
    expect(outcomeOf(await scan(kim, barcode))).toBe('409 ticket_used');
    await report(7, 'cancelled');
    expect(outcomeOf(await scan(kim, barcode))).toBe('422 unknown_ticket');
    expect(outcomeOf(await scan(kim, barcode, 'key'))).toBe('201');
    api.clock.advance(DAY_MS);
    expect(outcomeOf(await scan(kim, barcode))).toBe('422 not_today');
  });

  it('tells apart numbers that are too long for a double', async () => {
    await report('9007199254740992000');
    expect(outcomeOf(await scan(kim, barcodeOf('9007199254740992001')))).toBe('422 unknown_ticket');
    expect((await scan(kim, barcodeOf('9007199254740992000'))).body.number).toBe('9007199254740992000');
  });

  it('shows the draw how many entrants hold only unverified tickets, before and after it is run', async () => {
    await visit(api, await api.addStore(), [...customers(api, 2), api.as('kim+2@example.com')]);
    await report(1);
    const { body: ticket } = await scan(kim, barcodeOf(1));
    api.clock.advance(HOUR_MS);
    await answer(kim, ticket.id);
    const draws = async () => (await api.admin.get('/operator/draws')).body.draws;
    const january = expect.objectContaining({ month: '2027-01', entrants: 3, unverifiedEntrants: 2 });
    expect(await draws()).toContainEqual(january);

    await setPrizes(api, '2027-01', [{ name: 'Free cut', count: 1 }]);
    api.clock.set('2027-02-02');
    await runDraw(api, '2027-01');
    await kim.delete('/me');
    expect(await draws()).toContainEqual(january);
  });
});
