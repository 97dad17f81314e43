import type { Minutes } from '#domain/api/waits';
import { LIMITS } from '#domain/limits';
import { MINUTE_MS } from '#domain/time';
import { dot, estimateOf, rangeOf, type Reach } from '../../../statistics.ts';
import { minuteOf, sittingsUntil, staffingUntil, TICK_MINUTES, type Cutting, type Sitting } from './chairs.ts';
import { lineAt, type Stay } from './line.ts';
import type { QueueDay } from './queueDay.ts';
import { crewOf, usualAt, type Rhythm } from './rhythm.ts';

/** What was known beforehand counts as this many of today's cuts. */
const PRIOR_CUTS = 6;
/** The half-life of a departure from the usual staffing. */
const RETURN_MINUTES = 20;
/** What staffing says of today's crew halves in four hours. */
const CREW_MEMORY = 0.5 ** (TICK_MINUTES / 240);
/** How far back the cuts at once say who is on duty. */
const RECENT_MINUTES = 180;
/** Minutes ago, between which the staffing is compared with the usual. Those who have had their break take no other. */
const LAGS = [0, 20, 50, 120];
/** A departure from the usual bears on this much of a wait. */
const NEAR_MINUTES = 30;
/** What someone who has just been skipped adds to a wait, since most of them have gone. */
const SKIPPED_SHARE = 0.2;
/** With more finishes lost than this, a missing one says nothing. */
const MOSTLY_LOST = 0.6;
/** People come back by the low end of their turn, so it reaches further than that of a wait. */
const EARLY_MARGIN = 1.3;

/** What a store's past days have taught. It is stored as JSON. */
export interface Pace extends Cutting {
  rhythm: Rhythm;
  /** For the inputs of a `Sight`. */
  weights: number[];
  reach: Reach;
}

export function firstPace(seats: number, cutMinutes: number): Pace {
  return {
    ...{ cutMinutes, shape: 7, changeover: 1.5, lost: 0.1 },
    rhythm: { crew: 0.8 * seats, shares: [], tilts: [] },
    weights: [0.9, 0.1, 0, 0.3, 0, 0, 0],
    reach: [-1.1, 1.8],
  };
}

/** A pace that was stored in an older form waits for the night's learning. */
export function paceFrom(json: string | null, seats: number, minutesPerCut: number): Pace {
  const learnt = JSON.parse(json ?? 'null') as Pace | null;
  return learnt?.shape ? learnt : firstPace(seats, minutesPerCut);
}

function cuttingToday({ cuts }: QueueDay, nowMs: number, pace: Pace): Cutting {
  let [minutes, timed, lost, due] = [PRIOR_CUTS * pace.cutMinutes, PRIOR_CUTS, PRIOR_CUTS * pace.lost, PRIOR_CUTS];
  for (const { started, finished } of cuts) {
    if (started > nowMs) break;
    if (finished <= nowMs && finished - started <= LIMITS.minutesPerCut.max * MINUTE_MS) {
      minutes += (finished - started) / MINUTE_MS;
      timed += 1;
    }
    if (nowMs - started < 2 * pace.cutMinutes * MINUTE_MS) continue;
    due += 1;
    if (finished > nowMs) lost += 1;
  }
  const { shape, changeover } = pace;
  return { cutMinutes: minutes / timed, shape, changeover, lost: Math.max(0.005, lost / due) };
}

/** The median of the minutes until a chair takes its next customer. */
function freeIn({ from, finished }: Sitting, now: number, { cutMinutes, shape, changeover, lost }: Cutting): number {
  if (finished < Infinity) return Math.max(0.3, finished + changeover - now);
  if (lost > MOSTLY_LOST) return Math.max(from + cutMinutes + changeover - now, (cutMinutes + changeover) / 8);
  return from + cutMinutes * (1 + 2 * ((now - from) / cutMinutes) ** shape) ** (1 / shape) + changeover - now;
}

/**
 * The minutes until the line has been seated and one more. Each busy chair seats someone when it is free, and again
 * every cycle, at times that grow less sure. Stylists who come or go add to that or take from it.
 */
function replay(line: number, busy: number[], stylistsIn: (minutes: number) => number, cutting: Cutting): number {
  const [cycle, doubt] = [cutting.cutMinutes + cutting.changeover, 5.5 / cutting.shape];
  const idle = stylistsIn(0) - busy.length;
  const wanted = line + 0.5;
  let [minutes, seated, others, byOthers] = [0, idle, idle, 0];
  while (seated < wanted) {
    const step = 1 + minutes / 8;
    minutes += step;
    const othersThen = stylistsIn(minutes) - busy.length;
    byOthers += (((others + othersThen) / 2) * step) / cycle;
    others = othersThen;
    let seatedThen = byOthers + (idle + others) / 2;
    for (const free of busy) {
      const cycles = (minutes - free) / cycle;
      const nearest = Math.max(0, Math.round(cycles));
      const first = Math.min(doubt, (1.6 * free) / cycle);
      const width = Math.min(1, Math.sqrt(first * first + nearest * doubt * doubt));
      seatedThen += nearest + Math.min(1, Math.max(0, 0.5 + (cycles - nearest) / width));
    }
    if (seatedThen >= wanted) return minutes - (step * (seatedThen - wanted)) / (seatedThen - seated);
    seated = seatedThen;
  }
  return 0;
}

/** A store at one moment, from nothing that happened later. */
export interface Sight {
  waiting: Stay[];
  /** The stylists at work. */
  cutting: number | null;
  /** After this long, a cut with no finish is taken to be over. */
  longestCutMs: number;
  /** The replay's wait behind so many of the line, with what may correct it. */
  inputsBehind(ahead: number): number[];
}

export function sight(day: QueueDay, nowMs: number, pace: Pace, seats: number): Sight {
  const [now, cutting] = [minuteOf(day, nowMs), cuttingToday(day, nowMs, pace)];
  const { waiting, skipped } = lineAt(day, nowMs);
  const first = waiting[skipped];
  const isHeldUp = first !== undefined && nowMs - first.issued > MINUTE_MS;
  const sittings = sittingsUntil(day, nowMs, cutting);
  const open = sittings.filter(({ until }) => until > now).slice(-seats);

  const staffing = staffingUntil(day, nowMs, sittings, first);
  const crew = crewOf(pace.rhythm, staffing, CREW_MEMORY);
  const usual = (minute: number): number => Math.min(seats, usualAt(pace.rhythm, crew, minute));
  const unusual = (tick: number): number =>
    staffing[tick] === undefined ? 0 : staffing[tick] - usual(tick * TICK_MINUTES);
  const fading = (minutes: number): number => Math.exp((-Math.LN2 * minutes) / RETURN_MINUTES);
  const last = staffing.length - 1;
  const likely = usual(now) + unusual(last) * fading(now - last * TICK_MINUTES);
  const departure = Math.max(open.length, isHeldUp ? 0 : likely) - usual(now);
  const stylistsIn = (minutes: number): number => usual(now + minutes) + departure * fading(minutes);

  const busy = open.map((sitting) => freeIn(sitting, now, cutting));
  const earlier = LAGS.slice(1).map((ago, index) => {
    let sum = 0;
    for (let tick = Math.ceil((now - ago) / TICK_MINUTES); tick * TICK_MINUTES < now - LAGS[index]!; tick++)
      sum += unusual(tick);
    return (sum * TICK_MINUTES) / (ago - LAGS[index]!);
  });
  const mostAtOnce = sittings.reduce(
    (most, { from, atOnce }) => (from > now - RECENT_MINUTES ? Math.max(most, atOnce) : most),
    0,
  );
  return {
    waiting,
    cutting: Math.min(seats, isHeldUp ? open.length : mostAtOnce) || null,
    longestCutMs: (cutting.lost > MOSTLY_LOST ? 1.5 : 4) * cutting.cutMinutes * MINUTE_MS,
    inputsBehind(ahead) {
      const wait = replay(ahead - (1 - SKIPPED_SHARE) * Math.min(ahead, skipped), busy, stylistsIn, cutting);
      const near = Math.min(wait, NEAR_MINUTES);
      return [wait, near, Math.min(wait, 1), ...[departure, ...earlier].map((stylists) => (near * stylists) / crew)];
    },
  };
}

export interface Reading extends Omit<Sight, 'inputsBehind'> {
  atMs: number;
  /** For a ticket taken now. */
  minutes: Minutes;
  /** For the ticket that has so many ahead of it. */
  minutesBehind(ahead: number): Minutes;
}

export function readQueue(day: QueueDay, nowMs: number, pace: Pace, seats: number): Reading {
  const { inputsBehind, ...seen } = sight(day, nowMs, pace, seats);
  const waitBehind = (ahead: number): number => dot(inputsBehind(ahead), pace.weights);
  const longest = waitBehind(seen.waiting.length);
  return {
    ...seen,
    atMs: nowMs,
    minutes: rangeOf(estimateOf(longest), pace.reach),
    minutesBehind: (ahead) =>
      rangeOf(estimateOf(Math.min(longest, waitBehind(ahead))), [EARLY_MARGIN * pace.reach[0], pace.reach[1]]),
  };
}
