import { parse } from 'csv-parse/sync';
import { FeedEvent } from '#domain/api/feed';
import { parseBarcode } from '#domain/barcode';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#domain/time';
import { applyEvent, timelineOf, type TicketEvent, type Tickets } from '../../server/modules/feed/rules/queue.ts';
import { dayNumberOf } from '../../server/modules/waits/rules/forecast.ts';
import { ascending, quantile } from '../../server/statistics.ts';

/** One store's events, by the date on their tickets. */
export type EventLog = Map<number, TicketEvent[]>;

/** Each store's events, from CSV with the columns barcode, type and at. */
export function parseEvents(csv: Buffer | string): Map<string, EventLog> {
  const rows = parse<{ record: Record<string, string>; info: { lines: number } }>(csv, {
    bom: true,
    columns: (headers: string[]) => headers.map((header) => header.toLowerCase()),
    delimiter: [',', ';', '\t'],
    info: true,
    skip_empty_lines: true,
    trim: true,
  });
  const stores = new Map<string, EventLog>();
  for (const { record, info } of rows) {
    const { data, error } = FeedEvent.safeParse({ ...record, type: record.type?.toLowerCase() });
    const barcode = data && parseBarcode(data.barcode);
    if (!barcode) {
      const column = error?.issues[0]?.path[0] ?? 'barcode';
      throw new Error(`Row ${info.lines} has no "${String(column)}" of the form that the feed takes`);
    }
    const [log = new Map(), day] = [stores.get(barcode.storeCode), dayNumberOf(barcode.date)];
    stores.set(barcode.storeCode, log.set(day, log.get(day) ?? []));
    log.get(day).push({ number: barcode.number, type: data.type, atMs: Date.parse(data.at) });
  }
  return stores;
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
    const all = timelineOf(ticketsOf(events)).cuts;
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
