import { z } from 'zod';
import { FeedEvent, type RejectionCode } from '#domain/api/feed';
import { parseBarcode } from '#domain/barcode';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import type { StoreRow } from '../../../db/schema/stores.ts';
import { dayNumberOf, storeTimeAt } from '../../../storeTime.ts';
import type { TicketEvent } from './queue.ts';

export const KEEP_DAYS = 56;
/** How far a machine's clock may be from the server's. */
export const CLOCK_SLACK_MS = 2 * MINUTE_MS;

export interface DatedEvent extends TicketEvent {
  /** The date on the ticket. */
  day: number;
}

export interface StoreEvent {
  store: StoreRow;
  event: DatedEvent;
}

export type StoreFinder = (code: string) => StoreRow | 'unknown_store' | 'wrong_store';

/** Checked apart from the body, and so not compiled with it. */
const CompiledEvent = z.compile(FeedEvent);

export function checkEvent(given: unknown, findStore: StoreFinder, nowMs: number): StoreEvent | RejectionCode {
  const { data } = CompiledEvent.safeParse(given);
  if (!data) return 'invalid_event';
  const barcode = parseBarcode(data.barcode);
  if (!barcode) return 'bad_barcode';
  const store = findStore(barcode.storeCode);
  if (typeof store === 'string') return store;

  const [atMs, day] = [Date.parse(data.at), dayNumberOf(barcode.date)];
  if (atMs < nowMs - KEEP_DAYS * DAY_MS) return 'too_old';
  if (atMs > nowMs + CLOCK_SLACK_MS) return 'too_early';
  // A ticket taken before midnight may be cut after it.
  const daysLater = storeTimeAt(store, atMs + CLOCK_SLACK_MS).day - day;
  if (daysLater < 0 || daysLater > 1) return 'wrong_day';
  return { store, event: { day, number: barcode.number, type: data.type, atMs } };
}
