import map from 'lodash/map.js';
import max from 'lodash/max.js';
import union from 'lodash/union.js';
import type { FeedProblem, RejectionCode } from '#domain/api/feed';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { CLOCK_SLACK_MS, keyOf, type DatedEvent, type Rejected } from './events.ts';
import type { Effect } from './queue.ts';

/** One or two may be a slip, such as a reprinted ticket. */
export const SIGNS_NEEDED = 3;
/** Events that come later than this are history, unless they keep coming just as late. */
const LATE_MS = 45 * MINUTE_MS;
const JUST_AS_LATE = { withinMs: 15 * MINUTE_MS, forMs: 5 * MINUTE_MS };
/** A busy store's day. */
const MOST_KEPT = 300;
const EVENTS_A_TICKET = 3;

const FOR_ITS_TIME: RejectionCode[] = ['too_early', 'wrong_day'];

/** Signs of one fault, with no good event between them. */
interface Run {
  cause: Exclude<FeedProblem, 'no_starts' | 'no_issues'>;
  /** What tells each event from the others. */
  keys: string[];
  sinceMs: number;
  /** How late they came, where only that speaks against them. */
  lateMs?: number;
}

/** What is remembered of a machine between its reports. It is stored as JSON. */
export interface Watch {
  run?: Run;
  fault?: Run['cause'];
  /** When the last fault ended. Starts before then may have been lost. */
  soundFromMs?: number;
  /** When the store's problem began, whatever its kind. */
  doubtedMs?: number;
  /** The keys of the latest tickets whose issue was rejected during a fault. Their holders did take them. */
  printed?: string[];
  /** The latest events that were rejected, and when. A machine that resends its day sends them again. */
  refused?: { keys: string[]; atMs: number };
}

/** An event that passed its checks. */
export interface Taken extends DatedEvent {
  effect: Effect;
  /** Whether its ticket is known to have been issued, on a date whose line is running now. */
  isOfLine: boolean;
}

export interface Seen {
  taken: Taken[];
  rejected: Rejected[];
  isOpen: boolean;
  /** When the line's newest ticket was issued. */
  issuedMs: number;
  nowMs: number;
}

export const isCurrent = ({ isOfLine, atMs }: Taken, nowMs: number): boolean => isOfLine && nowMs - atMs <= LATE_MS;

function signsIn({ taken, rejected, isOpen, issuedMs, nowMs }: Seen, good: Taken[]): Omit<Run, 'sinceMs'> | undefined {
  const current = taken.filter((event) => isCurrent(event, nowMs));
  const reused = current.filter(({ effect, atMs }) => effect === 'reused' && atMs > issuedMs);
  if (reused.length > 0) return { cause: 'numbers_reused', keys: reused.map(keyOf) };
  if (good.length > 0) return undefined;

  // Among history, only an event from the future is sure to be the latest.
  const isAmongOld = taken.some(({ effect, atMs }) => effect === 'new' && nowMs - atMs > LATE_MS);
  const refused = rejected.filter(({ code }) => (isAmongOld ? code === 'too_early' : code !== 'too_old'));
  if (refused.length > 0) {
    const isForTime = refused.some(({ code }) => FOR_ITS_TIME.includes(code));
    if (isForTime && !isOpen) return undefined;
    return { cause: isForTime ? 'clock' : 'rejected', keys: refused.map(({ key }) => key) };
  }

  const isAstray = ({ type, atMs, isOfLine }: Taken): boolean =>
    nowMs - atMs > LATE_MS || (type === 'issued' && !isOfLine);
  const late = [
    ...taken
      .filter((event) => event.effect !== 'repeated' && isAstray(event))
      .map((event) => ({ ...event, key: keyOf(event) })),
    ...rejected.filter(({ code }) => code === 'too_old'),
  ];
  const latestMs = max(late.map(({ atMs }) => atMs));
  if (latestMs === undefined || !isOpen) return undefined;
  return { cause: 'clock', keys: late.map(({ key }) => key), lateMs: nowMs - latestMs };
}

function extend(run: Run | undefined, signs: Omit<Run, 'sinceMs'>, nowMs: number): Run {
  const goesOn =
    run?.cause === signs.cause &&
    Math.abs((run.lateMs ?? -LATE_MS) - (signs.lateMs ?? -LATE_MS)) <= JUST_AS_LATE.withinMs;
  const [from, keys] = goesOn ? [run, union(run.keys, signs.keys)] : [{ ...signs, sinceMs: nowMs }, union(signs.keys)];
  return { ...from, keys: keys.slice(-MOST_KEPT) };
}

function refusedAfter({ refused }: Watch, { rejected, nowMs }: Seen): Watch['refused'] {
  if (rejected.length === 0) return refused && nowMs - refused.atMs < DAY_MS ? refused : undefined;
  const keys = union(refused?.keys, map(rejected, 'key'));
  return { keys: keys.slice(-EVENTS_A_TICKET * MOST_KEPT), atMs: nowMs };
}

/** Takes in a report. A fault begins with enough signs of it, and lasts until good events come. */
export function watchAfter(before: Watch, seen: Seen): Watch {
  const { nowMs } = seen;
  const known = new Set(before.refused?.keys);
  // An event from a fast clock that is sent again and again is taken at last, which mends nothing.
  const hasRipened = (event: Taken): boolean => (event.aheadMs ?? 0) > CLOCK_SLACK_MS && known.has(keyOf(event));
  const good = seen.taken.filter((event) => event.effect === 'new' && isCurrent(event, nowMs) && !hasRipened(event));
  // Those who took their tickets before the numbers began again are still served as they should be.
  const isMended = (cause?: Run['cause']): boolean =>
    good.some(({ type }) => type === 'issued' || cause !== 'numbers_reused');
  const watch = { ...before, refused: refusedAfter(before, seen) };
  if (isMended(watch.run?.cause)) watch.run = undefined;
  if (watch.fault && isMended(watch.fault)) Object.assign(watch, { fault: undefined, soundFromMs: nowMs });

  const signs = signsIn({ ...seen, rejected: seen.rejected.filter(({ key }) => !known.has(key)) }, good);
  if (!signs) return watch;
  const run = extend(watch.run, signs, nowMs);
  const hasLasted = run.lateMs === undefined || nowMs - run.sinceMs >= JUST_AS_LATE.forMs;
  if (!hasLasted || run.keys.length < SIGNS_NEEDED) return { ...watch, run };
  const issued = run.cause === 'numbers_reused' ? [] : run.keys.filter((key) => key.startsWith('issued'));
  const printed = union(watch.printed, issued).slice(-MOST_KEPT);
  return { ...watch, run: { ...run, keys: run.keys.slice(-SIGNS_NEEDED) }, fault: run.cause, printed };
}
