import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import type { Stay } from './line.ts';
import type { QueueDay } from './queueDay.ts';

export const TICK_MINUTES = 5;
/** More cuts at once than any salon has. It bounds what a machine's nonsense can cost. */
const MOST_AT_ONCE = 50;

/** Minutes since the midnight before the day's own, so that those of the evening before are not negative. */
export const minuteOf = ({ midnightMs }: QueueDay, atMs: number): number =>
  (atMs - midnightMs) / MINUTE_MS + MINUTES_PER_DAY;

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

/** A stylist's time with one customer, by `minuteOf`. */
export interface Sitting {
  from: number;
  /** Infinity while no finish is known. */
  finished: number;
  /** When the next customer took the chair, or else when the stylist is taken to have left it. */
  until: number;
  /** How many sittings were under way once this one had begun. */
  atOnce: number;
}

export function sittingsUntil(
  day: QueueDay,
  nowMs: number,
  { cutMinutes, shape, changeover, lost }: Cutting,
): Sitting[] {
  // The age at which a cut with no finish is over, with these odds. Where few are lost, it is more likely running long.
  const overAt = (odds: number): number => cutMinutes * (odds / lost) ** (1 / shape);
  const [mayBeOver, surelyOver] = [overAt(0.1), overAt(6) + changeover];
  const sittings: Sitting[] = [];
  const open: Sitting[] = [];
  for (const cut of day.cuts) {
    if (cut.started > nowMs) break;
    const from = minuteOf(day, cut.started);
    const finished = cut.finished <= nowMs ? minuteOf(day, cut.finished) : Infinity;
    // It takes the chair that has been free the longest, or else that of the oldest cut that may be over.
    let before: Sitting | undefined;
    let kept = 0;
    for (const sitting of open) {
      if (sitting.until <= from) continue;
      open[kept++] = sitting;
      if (sitting.finished <= from && sitting.finished < (before?.finished ?? Infinity)) before = sitting;
      else if (sitting.finished === Infinity && sitting.from + mayBeOver < from) before ??= sitting;
    }
    while (open.length > kept) open.pop();
    if (before) before.until = from;
    const until = finished < Infinity ? finished + 2 * changeover + 0.5 : from + surelyOver;
    const sitting = { from, finished, until, atOnce: kept + (before ? 0 : 1) };
    sittings.push(sitting);
    if (open.push(sitting) > MOST_AT_ONCE) open.shift();
  }
  const now = minuteOf(day, nowMs);
  for (const sitting of sittings) {
    // Nobody followed it, so it most likely ended at the usual time.
    if (sitting.until <= now && sitting.until === sitting.from + surelyOver)
      sitting.until = sitting.from + cutMinutes + changeover;
  }
  return sittings;
}

/**
 * The stylists at work at each tick of the day. It has gaps where nobody was kept waiting, since an idle stylist cannot
 * be told from one who is away.
 */
export type Staffing = number[];

/** `first` is at the head of the line now. */
export function staffingUntil(day: QueueDay, nowMs: number, sittings: Sitting[], first?: Stay): Staffing {
  const staffing: Staffing = [];
  const tickAfter = (minute: number): number => Math.ceil(minute / TICK_MINUTES);
  for (const stay of day.stays) {
    const { issued, started, overtaken } = stay;
    if (issued > nowMs) break;
    // Someone who was overtaken may have been out until their start.
    const untilMs = stay === first ? nowMs : Math.min(started, overtaken);
    if (stay !== first && started > nowMs) continue;
    const end = tickAfter(minuteOf(day, untilMs));
    for (let tick = Math.max(staffing.length, tickAfter(minuteOf(day, issued) + 1)); tick < end; tick++)
      staffing[tick] = 0;
  }
  for (const { from, until } of sittings) {
    const end = Math.min(staffing.length, tickAfter(until));
    for (let tick = tickAfter(from); tick < end; tick++) if (staffing[tick] !== undefined) staffing[tick]! += 1;
  }
  return staffing;
}
