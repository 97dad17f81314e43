import { open } from 'node:fs/promises';
import { EVENT_TYPES, FeedEvent } from '#domain/api/feed';
import { parseBarcode } from '#domain/barcode';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { timelineOf } from '../../server/modules/feed/rules/line.ts';
import { applyEvent, type TicketEvent, type Tickets } from '../../server/modules/feed/rules/queue.ts';
import type { QueueDay } from '../../server/modules/feed/rules/queueDay.ts';
import { ascending, quantile } from '../../server/statistics.ts';
import { dayNumberOf } from '../../server/storeTime.ts';
import { plain } from '../../server/tables/cells.ts';
import { parseDateTime } from '../../server/tables/dates.ts';
import type { Row } from '../../server/tables/sheet.ts';
import { findDateOrder, readTable, type Table } from '../../server/tables/table.ts';
import { utcOffsetIn } from '../../server/zones.ts';

/** One store's events, by the date on their tickets. */
export type EventLog = Map<number, TicketEvent[]>;

const HEADERS = {
  barcode: ['barcode', 'ticket'],
  type: ['type', 'event type', 'event'],
  at: ['at', 'timestamp', 'datetime', 'time'],
};

async function readStores(table: Table<keyof typeof HEADERS>, timeZone?: string): Promise<Map<string, EventLog>> {
  if (Object.keys(table.columns).length < Object.keys(HEADERS).length)
    throw new Error(`Expected the columns barcode, type and at, but found: ${table.description.headers.join(', ')}`);
  const order = await findDateOrder(table.rows(), (row) => [table.cell(row, 'at')]);
  const forms = new Set<string>();

  function instantOf(cell: string): number {
    // As the feed reads it, which keeps the fractions of a second.
    const isExact = FeedEvent.shape.at.safeParse(cell).success;
    const { wallMs, utcOffsetMinutes } = isExact
      ? { wallMs: Date.parse(cell), utcOffsetMinutes: 0 }
      : parseDateTime(cell, order);
    // Waits are differences, so a store's own clock serves as well, unless it is mixed with another.
    if (!timeZone && forms.add(typeof utcOffsetMinutes).size > 1)
      throw new Error('Only some times have an offset. Name the zone of the others with --zone');
    const offsetAt = (atMs: number): number =>
      (utcOffsetMinutes ?? (timeZone ? utcOffsetIn(timeZone, atMs) : 0)) * MINUTE_MS;
    return wallMs - offsetAt(wallMs - offsetAt(wallMs));
  }

  const stores = new Map<string, EventLog>();
  function read(row: Row): void {
    if (table.overflows(row)) throw new Error('The row has more cells than the header');
    const [code, word, at] = [table.cell(row, 'barcode'), table.cell(row, 'type'), table.cell(row, 'at')];
    const [barcode, type] = [parseBarcode(code), FeedEvent.shape.type.safeParse(plain(word).toLowerCase()).data];
    if (!barcode) throw new Error(`"${code}" is not a barcode of the form STORECODE-yyyymmdd-number`);
    if (!type) throw new Error(`"${word}" is not one of ${EVENT_TYPES.join(', ')}`);
    const [log = new Map(), day, atMs] = [stores.get(barcode.storeCode), dayNumberOf(barcode.date), instantOf(at)];
    if (Math.abs(atMs - (day + 1) * DAY_MS) > 2 * DAY_MS) throw new Error(`"${at}" is not on the date of ${code}`);
    stores.set(barcode.storeCode, log.set(day, log.get(day) ?? []));
    log.get(day).push({ number: barcode.number, type, atMs });
  }

  for await (const row of table.rows()) {
    try {
      read(row);
    } catch (error) {
      throw new Error(`Row ${row.number}: ${(error as Error).message}`, { cause: error });
    }
  }
  return new Map([...stores].sort(([a], [b]) => a.localeCompare(b)));
}

/** Each store's events, from a CSV or XLSX file. Times with no offset are those of `timeZone`. */
export async function readEvents(path: string, timeZone?: string): Promise<Map<string, EventLog>> {
  const file = await open(path);
  try {
    return await readStores(await readTable(file, { headers: HEADERS }), timeZone);
  } finally {
    await file.close();
  }
}

export function ticketsOf(events: TicketEvent[]): Tickets {
  const tickets: Tickets = new Map();
  for (const event of events) applyEvent(tickets, event);
  return tickets;
}

const SHORT_CUT_MS = 7 * MINUTE_MS;

/** A log does not say how many seats a store has, so this takes the most cuts at once on a well-staffed day. */
export function seatsSeen(log: EventLog): number {
  const mostByDay = [...log.values()].map((events) => {
    const all = timelineOf([...ticketsOf(events).values()]).cuts;
    const whole = all.filter(({ finished }) => finished < Infinity);
    const cuts = whole.length > all.length / 2 ? whole : all;
    const endOf = ({ started, finished }: (typeof cuts)[number]): number =>
      finished < Infinity ? finished : started + SHORT_CUT_MS;
    const atOnce = (atMs: number): number => cuts.filter((cut) => cut.started <= atMs && atMs < endOf(cut)).length;
    return Math.max(1, ...cuts.map(({ started }) => atOnce(started)));
  });
  return quantile(ascending(mostByDay), 0.95);
}

/** Nor does it give a zone. Any midnight will do that falls outside the hours in which tickets are issued. */
export function midnightsSeen(log: EventLog): (day: number) => number {
  const times = ascending(
    [...log].flatMap(([day, events]) =>
      events.flatMap(({ type, atMs }) => (type === 'issued' ? atMs - day * DAY_MS : [])),
    ),
  );
  const noon = Math.round((quantile(times, 0) + quantile(times, 1)) / 2 / HOUR_MS) * HOUR_MS;
  return (day) => day * DAY_MS + noon - DAY_MS / 2;
}

/** Nor opening hours, so each date's tickets are read as a line of their own. */
export const eachDateApart =
  (midnightOf: (day: number) => number) =>
  (day: number, ticketsOn: (day: number) => Tickets): QueueDay => ({
    ...timelineOf([...ticketsOn(day).values()]),
    midnightMs: midnightOf(day),
    open: [],
  });
