import { hash } from 'node:crypto';
import { z } from 'zod';
import { FeedEvent, type RejectionCode } from '#domain/api/feed';
import { parseBarcode } from '#domain/barcode';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import type { StoreRow } from '../../../db/schema/stores.ts';
import { dayNumberOf, storeTimeAt } from '../../../storeTime.ts';
import { AHEAD_MS, type TicketEvent } from './queue.ts';

export const KEEP_DAYS = 56;
/** How far two clocks may differ and still be taken to say the same. */
export const CLOCK_SLACK_MS = 2 * MINUTE_MS;

export interface DatedEvent extends TicketEvent {
  /** The date on the ticket. */
  day: number;
}

export interface StoreEvent {
  store: StoreRow;
  event: DatedEvent;
}

export interface Rejected {
  code: RejectionCode;
  /** The store that it names, where the key may speak for it. */
  store?: StoreRow;
  /** The same for the same event, however it is malformed. */
  key: string;
  /** Where it is rejected for its time. */
  atMs?: number;
}

export type StoreFinder = (code: string) => StoreRow | 'unknown_store' | 'wrong_store';

export const keyOf = ({ type, day, number }: Omit<DatedEvent, 'atMs'>): string => `${type} ${day} ${number}`;

/** Checked apart from the body, and so not compiled with it. */
const CompiledEvent = z.compile(FeedEvent);
const AnyEvent = z.object({ barcode: z.string(), type: FeedEvent.shape.type.optional().catch(undefined) });

/** Tells as much of a bad event as can be made out. */
function rejected(code: RejectionCode, given: unknown, findStore: StoreFinder, atMs?: number): Rejected {
  const { barcode: text = '', type } = AnyEvent.safeParse(given).data ?? {};
  const barcode = parseBarcode(text);
  const store = findStore(barcode?.storeCode ?? text.split('-')[0]!);
  if (typeof store === 'string') return { code, key: hash('md5', JSON.stringify([given])) };
  const isLegible = barcode && type;
  const key = isLegible && keyOf({ type, day: dayNumberOf(barcode.date), number: barcode.number });
  return { code, store, atMs, key: key || hash('md5', JSON.stringify([given])) };
}

export function checkEvent(given: unknown, findStore: StoreFinder, nowMs: number): StoreEvent | Rejected {
  const reject = (code: RejectionCode, atMs?: number): Rejected => rejected(code, given, findStore, atMs);
  const { data } = CompiledEvent.safeParse(given);
  if (!data) return reject('invalid_event');
  const barcode = parseBarcode(data.barcode);
  if (!barcode) return reject('bad_barcode');
  const store = findStore(barcode.storeCode);
  if (typeof store === 'string') return reject(store);

  const [statedMs, day] = [Date.parse(data.at), dayNumberOf(barcode.date)];
  if (statedMs < nowMs - KEEP_DAYS * DAY_MS) return reject('too_old', statedMs);
  if (statedMs > nowMs + AHEAD_MS) return reject('too_early', statedMs);
  // A ticket taken before midnight may be cut after it.
  const daysLater = storeTimeAt(store, statedMs + CLOCK_SLACK_MS).day - day;
  if (daysLater < 0 || daysLater > 1) return reject('wrong_day', statedMs);
  const atMs = Math.min(statedMs, nowMs);
  return { store, event: { day, number: barcode.number, type: data.type, atMs, aheadMs: statedMs - atMs } };
}
