import assert from 'node:assert/strict';
import type { Prize } from '#domain/api/draws';
import type { AnswerInput, ScanInput } from '#domain/api/tickets';
import { formatBarcode } from '#domain/barcode';
import { HOUR_MS } from '#domain/time';
import type { StoreRow } from '../db/schema/stores.ts';
import { wallClockIn } from '../zones.ts';
import type { TestClient, TestReply } from './client.ts';
import type { TestApi } from './testApi.ts';

export const SCORES = [5, 4, 3, 2, 1];

/** "201", or "409 ticket_used". */
export function outcomeOf({ status, body }: TestReply): string {
  return body?.error ? `${status} ${body.error.code}` : String(status);
}

let printed = 0;

/** A barcode of today at this store that nobody has scanned. */
export function newBarcode(api: TestApi, store: StoreRow): string {
  const { date } = wallClockIn(store.timeZone, api.clock.now());
  return formatBarcode({ storeCode: store.code, date, number: ++printed });
}

export function scan(customer: TestClient, barcode: string, idempotencyKey?: string): Promise<TestReply> {
  return customer.post(
    '/tickets',
    { barcode, forChild: false },
    idempotencyKey ? { 'idempotency-key': idempotencyKey } : {},
  );
}

export function answer(customer: TestClient, ticketId: string, input?: Partial<AnswerInput>): Promise<TestReply> {
  return customer.post(`/tickets/${ticketId}/answers`, { scores: SCORES, ...input });
}

/** Each customer scans a ticket, an hour passes, and each answers. Gives the tickets. */
export async function visit(
  api: TestApi,
  store: StoreRow,
  customers: TestClient[],
  input: Partial<ScanInput & AnswerInput> = {},
): Promise<{ id: string; barcode: string }[]> {
  const tickets = [];
  for (const customer of customers) {
    const scanned = await customer.post('/tickets', { barcode: newBarcode(api, store), forChild: false, ...input });
    assert.equal(outcomeOf(scanned), '201');
    tickets.push(scanned.body);
  }
  api.clock.advance(HOUR_MS);
  for (const [index, customer] of customers.entries()) {
    assert.equal(outcomeOf(await answer(customer, tickets[index].id, input)), '201');
  }
  return tickets;
}

export function customers(api: TestApi, count: number): TestClient[] {
  return Array.from({ length: count }, (_, index) => api.as(`customer${index}@example.com`));
}

export async function setPrizes(api: TestApi, month: string, prizes: Prize[]): Promise<void> {
  assert.equal(outcomeOf(await api.admin.put(`/operator/draws/${month}`, { prizes })), '200');
}

export const runDraw = (api: TestApi, month: string): Promise<TestReply> =>
  api.admin.post(`/operator/draws/${month}/run`);

/** The customer wins January's only prize, and sees it in February. Gives the voucher's code. */
export async function winVoucher(api: TestApi, store: StoreRow, customer: TestClient): Promise<string> {
  await visit(api, store, [customer]);
  await setPrizes(api, '2027-01', [{ name: 'Free cut', count: 1 }]);
  api.clock.set('2027-02-10T03:00:00Z');
  await runDraw(api, '2027-01');
  await visit(api, store, [customer]);
  return (await customer.get('/draws')).body.draws[0].voucherCode;
}
