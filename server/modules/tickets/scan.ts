import type { ScanInput } from '#domain/api/tickets';
import { parseBarcode, type Barcode } from '#domain/barcode';
import { REFUSED_SCAN_LIMIT, TICKETS_PER_DAY } from '#domain/ticketState';
import type { StoreRow } from '../../db/schema/stores.ts';
import type { UserRow } from '../../db/schema/users.ts';
import { Refusal } from '../../refusals.ts';
import { wallClockIn } from '../../zones.ts';
import type { KnownStores } from '../stores/directory.ts';
import type { TicketQueries, TicketRecord } from './queries.ts';

type Reason =
  | 'bad_barcode'
  | 'unknown_store'
  | 'inactive_store'
  | 'not_today'
  | 'ticket_used'
  | 'daily_limit'
  | 'too_many_refusals';

export interface Scan extends ScanInput {
  user: UserRow;
  idempotencyKey: string | null;
  at: Date;
}

/** Another process's clock may run ahead and the demo's may be set back, so the hour reaches both ways. */
function isLockedOut({ user, at }: Scan): boolean {
  const { count, windowMs } = REFUSED_SCAN_LIMIT;
  return user.refusedScans.filter((refused) => Math.abs(refused.getTime() - at.getTime()) < windowMs).length >= count;
}

async function record(
  queries: TicketQueries,
  scan: Scan,
  barcode: Barcode,
  store: StoreRow,
): Promise<TicketRecord | Reason> {
  const { user, idempotencyKey, at } = scan;
  const childAgeBand = (scan.forChild && scan.childAgeBand) || null;
  const ticket = { storeId: store.id, barcode: barcode.canonical, childAgeBand };

  // A try that fails for no lasting reason lost its place in the day to another scan, and places are few.
  for (let lost = 0; lost <= TICKETS_PER_DAY; lost++) {
    const [result] = await queries.insertTicket({ ...ticket, userId: user.id, day: barcode.date, idempotencyKey, at });
    if (!result) throw new Refusal('unauthenticated');
    if (result.id) return { ...ticket, id: result.id, storeName: store.name, scannedAt: at, answered: false };
    if (await queries.byBarcode(barcode.canonical)) return 'ticket_used';
    if (result.held >= TICKETS_PER_DAY) break;
  }
  return 'daily_limit';
}

async function attempt(
  queries: TicketQueries,
  stores: KnownStores,
  scan: Scan,
  barcode: Barcode | null,
): Promise<TicketRecord | Reason> {
  if (isLockedOut(scan)) return 'too_many_refusals';
  if (!barcode) return 'bad_barcode';
  const store = stores.byCode.get(barcode.storeCode);
  if (!store) return 'unknown_store';
  if (!store.active) return 'inactive_store';
  if (barcode.date !== wallClockIn(store.timeZone, scan.at.getTime()).date) return 'not_today';
  return record(queries, scan, barcode, store);
}

export async function scanTicket(queries: TicketQueries, stores: KnownStores, scan: Scan): Promise<TicketRecord> {
  const { user, idempotencyKey, at } = scan;
  const barcode = parseBarcode(scan.barcode);
  const outcome = await attempt(queries, stores, scan, barcode);
  if (typeof outcome !== 'string') return outcome;

  // A retry gets its ticket whatever would refuse a new scan, such as midnight having passed.
  if (barcode && idempotencyKey) {
    const first = await queries.byBarcode(barcode.canonical);
    if (first?.userId === user.id && first.idempotencyKey === idempotencyKey) return first;
  }

  const [refusals] = await queries.countRefusal({ userId: user.id, at });
  if (!refusals) throw new Refusal('unauthenticated');
  const code = refusals.counted ? outcome : 'too_many_refusals';
  throw code === 'daily_limit' ? new Refusal(code, { limit: TICKETS_PER_DAY }) : new Refusal(code);
}
