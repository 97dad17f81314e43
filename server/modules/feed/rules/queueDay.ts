import memoize from 'lodash/memoize.js';
import { isWithin, joined, tradingSpans, type Holidays, type OpenHours } from '#domain/openHours';
import { HOUR_MS, MINUTE_MS } from '#domain/time';
import { dateOfDay, midnightOf } from '../../../storeTime.ts';
import { timelineOf, type Timeline } from './line.ts';
import type { Ticket, Tickets } from './queue.ts';

/** How long before opening a line may form, and how long after closing it may still be served. */
const OUT_OF_HOURS_MS = 3 * HOUR_MS;
/** How much of the evening before is read with a day. No wait is that long. */
const EVENING_MS = 6 * HOUR_MS;

export interface StoreHours {
  timeZone: string;
  openHours: OpenHours;
  holidays: Holidays;
}

type Span = [fromMs: number, toMs: number];

/** A store's calendar day, with what runs into it from the evening before. */
export interface QueueDay extends Timeline {
  midnightMs: number;
  /** From each opening to its closing, from the day before to the day after. */
  open: Span[];
}

function findOpen(store: StoreHours, day: number): Span[] {
  const spans = [day, day + 1].flatMap((each) => {
    const midnightMs = midnightOf(store, each);
    return tradingSpans(store.openHours, dateOfDay(each), store.holidays).map(([from, to]): Span => [
      midnightMs + from * MINUTE_MS,
      midnightMs + to * MINUTE_MS,
    ]);
  });
  return joined(spans);
}

const found = new WeakMap<StoreHours, (day: number) => Span[]>();

/** One report asks many times, and finding the hours costs more than reading the line. */
function openAround(store: StoreHours, day: number): Span[] {
  if (!found.has(store))
    found.set(
      store,
      memoize((each: number) => findOpen(store, each)),
    );
  return found.get(store)!(day);
}

/** Where two periods are closer than their margins, each has half of the gap. */
const lineEndsOf = (open: Span[]): number[] =>
  open.flatMap(([fromMs, toMs], index) => [
    Math.max(fromMs - OUT_OF_HOURS_MS, (fromMs + (open[index - 1]?.[1] ?? -Infinity)) / 2),
    Math.min(toMs + OUT_OF_HOURS_MS, (toMs + (open[index + 1]?.[0] ?? Infinity)) / 2),
  ]);

/** A day, and each of its neighbours with which it may share a line. */
export function daysAround(store: StoreHours, day: number): number[] {
  const open = openAround(store, day);
  const runsInto = (next: number): boolean => {
    const midnightMs = midnightOf(store, next);
    return open.some(([fromMs, toMs]) => fromMs - OUT_OF_HOURS_MS < midnightMs && midnightMs < toMs + OUT_OF_HOURS_MS);
  };
  return [...(runsInto(day) ? [day - 1] : []), day, ...(runsInto(day + 1) ? [day + 1] : [])];
}

/** `ticketsOn` gives the tickets that bear a date, and is asked for `daysAround`. */
export function queueDayOf(store: StoreHours, day: number, ticketsOn: (day: number) => Tickets | undefined): QueueDay {
  const [midnightMs, endMs, open] = [midnightOf(store, day), midnightOf(store, day + 1), openAround(store, day)];
  const isNear = ({ issued, started }: Ticket): boolean => {
    const atMs = issued ?? started ?? NaN;
    return midnightMs - EVENING_MS <= atMs && atMs < endMs;
  };
  const tickets = daysAround(store, day).flatMap((each) => {
    const all = [...(ticketsOn(each)?.values() ?? [])];
    return each === day ? all : all.filter(isNear);
  });
  return { ...timelineOf(tickets, lineEndsOf(open)), midnightMs, open };
}

export const isOpen = ({ open }: QueueDay, atMs: number): boolean => isWithin(open, atMs);

/** The days, up to `today`, whose line may hold tickets of these dates. */
export function daysTouched(store: StoreHours, dates: Iterable<number>, today: number): number[] {
  const days = new Set([...new Set(dates)].flatMap((date) => daysAround(store, date)));
  return [...days].filter((day) => day <= today);
}
