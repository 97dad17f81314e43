import { MINUTE_MS } from '#domain/time';
import type { Timeline } from './queue.ts';

export const TICK_MINUTES = 5;

export interface QueueDay extends Timeline {
  /** The store's own. */
  midnightMs: number;
}

export const minuteOf = ({ midnightMs }: QueueDay, atMs: number): number => (atMs - midnightMs) / MINUTE_MS;

/** How a store's cuts go. Their lengths are taken to be log-logistic, whose tail has a closed form. */
export interface Cutting {
  cutMinutes: number;
  /** The higher, the more alike the lengths. */
  shape: number;
  /** The minutes from one customer leaving a chair to the next sitting down. */
  changeover: number;
  /** The share of cuts whose finish is never reported. */
  lost: number;
}

/** A stylist's time with one customer, in minutes since midnight. */
export interface Turn {
  from: number;
  /** Infinity while no finish is known. */
  finished: number;
  /** When the next customer took the chair, or else when the stylist is taken to have left it. */
  until: number;
  /** How many turns were under way once this one had begun. */
  atOnce: number;
}

export function turnsUntil(day: QueueDay, nowMs: number, { cutMinutes, shape, changeover, lost }: Cutting): Turn[] {
  // The age at which a cut with no finish is over, with these odds. Where few are lost, it is more likely running long.
  const overAt = (odds: number): number => cutMinutes * (odds / lost) ** (1 / shape);
  const [mayBeOver, surelyOver] = [overAt(0.1), overAt(6) + changeover];
  const turns: Turn[] = [];
  const open: Turn[] = [];
  for (const cut of day.cuts) {
    if (cut.started > nowMs) break;
    const from = minuteOf(day, cut.started);
    const finished = cut.finished <= nowMs ? minuteOf(day, cut.finished) : Infinity;
    // It takes the chair that has been free the longest, or else that of the oldest cut that may be over.
    let before: Turn | undefined;
    let kept = 0;
    for (const turn of open) {
      if (turn.until <= from) continue;
      open[kept++] = turn;
      if (turn.finished <= from && turn.finished < (before?.finished ?? Infinity)) before = turn;
      else if (turn.finished === Infinity && turn.from + mayBeOver < from) before ??= turn;
    }
    while (open.length > kept) open.pop();
    if (before) before.until = from;
    const until = finished < Infinity ? finished + 2 * changeover + 0.5 : from + surelyOver;
    const turn = { from, finished, until, atOnce: kept + (before ? 0 : 1) };
    turns.push(turn);
    open.push(turn);
  }
  const now = minuteOf(day, nowMs);
  for (const turn of turns) {
    // Nobody followed it, so it most likely ended at the usual time.
    if (turn.until <= now && turn.until === turn.from + surelyOver) turn.until = turn.from + cutMinutes + changeover;
  }
  return turns;
}

/**
 * The stylists at work at each tick of the day. It has gaps where nobody was kept waiting, since an idle stylist cannot
 * be told from one who is away.
 */
export type Staffing = number[];

export function staffingUntil(day: QueueDay, nowMs: number, turns: Turn[]): Staffing {
  const staffing: Staffing = [];
  const tickAfter = (minute: number): number => Math.ceil(minute / TICK_MINUTES);
  for (const { issued, passed, started } of day.stays) {
    if (issued > nowMs) break;
    if (passed <= nowMs && started > nowMs) continue;
    const end = tickAfter(minuteOf(day, Math.min(passed, nowMs)));
    for (let tick = Math.max(staffing.length, tickAfter(minuteOf(day, issued) + 1)); tick < end; tick++)
      staffing[tick] = 0;
  }
  for (const { from, until } of turns) {
    const end = Math.min(staffing.length, tickAfter(until));
    for (let tick = tickAfter(from); tick < end; tick++) if (staffing[tick] !== undefined) staffing[tick]! += 1;
  }
  return staffing;
}
