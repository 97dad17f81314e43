import { DAY_MS } from '#domain/time';
import type { PackedTickets } from '../../../db/schema/feed.ts';
import type { Tickets } from './queue.ts';

/** A store's tickets of one date as the JSON that is stored. */
export interface StoredDay {
  day: number;
  json: string | null;
}

export function unpack({ day, json }: StoredDay): Tickets {
  const at = (time?: number | null): number | undefined => (time == null ? undefined : day * DAY_MS + time);
  const tickets: Tickets = new Map();
  for (const row of JSON.parse(json ?? '[]') as PackedTickets) {
    const number = row[0];
    tickets.set(number, {
      number,
      issued: at(row[1]),
      started: at(row[2]),
      finished: at(row[3]),
      cancelled: at(row[4]),
      stamped: row.length > 5 ? at(row[5]) : undefined,
    });
  }
  return tickets;
}

export function pack(day: number, tickets: Tickets): PackedTickets {
  const at = (time?: number): number | null => (time === undefined ? null : time - day * DAY_MS);
  return Array.from(tickets.values(), ({ number, issued, started, finished, cancelled, stamped }) => {
    const row: PackedTickets[number] = [number, at(issued), at(started), at(finished), at(cancelled)];
    return stamped ? [...row, at(stamped)] : row;
  });
}
