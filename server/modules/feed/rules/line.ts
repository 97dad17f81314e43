import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { MINUTE_MS } from '#domain/time';
import type { Ticket } from './queue.ts';

/** So many starts in a row from further back mean that the line has moved on. Fewer may be out of turn. */
const STARTS_TO_PASS = 3;
/** Until then, a start among those who were passed puts the ones behind it back in line. */
const STARTS_TO_FORGET = 6;
/**
 * So many people, kept this long with nobody started, are more than any cut and break explain. Nobody takes a break
 * before the day's first cut.
 */
export const STALL = { people: 3, ms: 90 * MINUTE_MS, beforeFirstCutMs: 60 * MINUTE_MS };

/** A customer's time in the line. Each time is Infinity until it happens. */
export interface Stay {
  ticket: Ticket;
  /** In order of issue, from 0. */
  place: number;
  issued: number;
  started: number;
  /** When it was cancelled, or its line ended with the opening hours. */
  dropped: number;
  /** When it was dropped or served. */
  left: number;
  /** The first start of a later ticket. */
  overtaken: number;
}

export interface Cut {
  started: number;
  /** Infinity while under way, and when the machine did not say. */
  finished: number;
}

/** A start, and where it left the line. */
interface Call {
  atMs: number;
  place: number;
  /** The line has moved on past every place before this. */
  front: number;
}

/** Some tickets, and what they show in order of time. What it says of a moment rests on nothing later. */
export interface Timeline {
  tickets: Ticket[];
  /** Whoever is still in line at one of these is dropped from it. */
  lineEnds: number[];
  stays: Stay[];
  calls: Call[];
  cuts: Cut[];
}

const byNumber = (a: Ticket, b: Ticket): number => a.number.length - b.number.length || (a.number < b.number ? -1 : 1);

function staysOf(tickets: Ticket[], lineEnds: number[]): Stay[] {
  const inOrder = tickets
    .filter(({ issued }) => issued !== undefined)
    .sort((a, b) => a.issued! - b.issued! || byNumber(a, b));
  const stays = inOrder.map((ticket, place): Stay => {
    const issued = ticket.issued!;
    // Two machines' clocks may put a start before its issue.
    const started = Math.max(issued, ticket.started ?? Infinity);
    const dropped = Math.min(ticket.cancelled ?? Infinity, lineEnds.find((endMs) => endMs > issued) ?? Infinity);
    const left = Math.min(started, ticket.finished ?? Infinity, dropped);
    return { ticket, place, issued, started, dropped, left, overtaken: Infinity };
  });
  for (let place = stays.length - 1; place > 0; place--) {
    stays[place - 1]!.overtaken = Math.min(stays[place]!.started, stays[place]!.overtaken);
  }
  return stays;
}

function callsOf(stays: Stay[]): Call[] {
  const inOrder = stays.filter(({ started }) => started < Infinity).sort((a, b) => a.started - b.started);
  const calls: Call[] = [];
  const places: number[] = [];
  function earliestOfLast(starts: number): number {
    let earliest = Infinity;
    for (let back = 1; back <= starts; back++) earliest = Math.min(earliest, places.at(-back) ?? 0);
    return earliest;
  }
  for (const { started, place } of inOrder) {
    // Someone who came back long after their turn says nothing of the others.
    if (place < earliestOfLast(STARTS_TO_FORGET)) continue;
    const last = calls.at(-1) ?? { atMs: -Infinity, place: -1 };
    // After a stall, most likely of the machine, the line is wherever the next start is.
    const stoodMs = started - Math.max(last.atMs, stays.at(last.place + STALL.people)?.issued ?? Infinity);
    const endsStall = stoodMs > (calls.length > 0 ? STALL.ms : STALL.beforeFirstCutMs);
    for (let times = endsStall ? STARTS_TO_PASS : 1; times > 0; times--) places.push(place);
    calls.push({ atMs: started, place, front: earliestOfLast(STARTS_TO_PASS) });
  }
  return calls;
}

export function timelineOf(tickets: Ticket[], lineEnds: number[] = []): Timeline {
  const stays = staysOf(tickets, lineEnds);
  const cuts = tickets
    .filter(({ started }) => started !== undefined)
    .map(({ started, finished = Infinity, cancelled = Infinity }) => ({
      started: started!,
      finished: Math.max(started!, Math.min(finished, cancelled)),
    }))
    .sort((a, b) => a.started - b.started || (a.finished < b.finished ? -1 : 1));
  return { tickets, lineEnds, stays, calls: callsOf(stays), cuts };
}

/** Who is waiting, first to last. The count, the minutes and each turn all come from this. */
export interface Line {
  waiting: Stay[];
  /** How many at its head have just been skipped, and have more likely gone than not. */
  skipped: number;
}

/** How many items of a list in order of `time` are no later than `atMs`. */
const countUpTo = <Time extends string>(items: Record<Time, number>[], time: Time, atMs: number): number =>
  sortedLastIndexBy(items, { [time]: atMs } as Record<Time, number>, (item) => item[time]);

/** People who walk away are seldom cancelled, so the line is read from the starts that went past them. */
export function lineAt({ stays, calls }: Timeline, atMs: number): Line {
  const latest = countUpTo(calls, 'atMs', atMs) - 1;
  const { place: last = 0, front = 0 } = calls[latest] ?? {};
  const waiting = stays.slice(front, countUpTo(stays, 'issued', atMs)).filter(({ left }) => atMs < left);
  const before = (place: number): number => waiting.filter((stay) => stay.place < place).length;
  const skippedTwice = before(Math.min(last, calls[latest - 1]?.place ?? 0));
  // When the two starts after a ticket are the very next two, they were in turn.
  if (skippedTwice === 1) waiting.shift();
  return { waiting, skipped: skippedTwice === 2 ? 2 : Number(before(last) === 1) };
}
