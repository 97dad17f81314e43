import { randomInt } from 'node:crypto';
import type { FeedProblem } from '#domain/api/feed';
import { shareTime } from '../../../pacing.ts';
import { midnightOf, storeTimeAt } from '../../../storeTime.ts';
import type { Count, StandingCount } from '../../waits/counts.service.ts';
import type { ChangedDay, FeedState, NewState } from '../queries.ts';
import { countOf, minuteStartOf, readingAt, stillStands } from './counts.ts';
import type { DatedEvent, Rejected } from './events.ts';
import { Ledger, type Outcome } from './ledger.ts';
import { paceFrom } from './minutes.ts';
import { isDoubtedOn, problemOf } from './problem.ts';
import { daysAround, daysTouched, type StoreHours } from './queueDay.ts';
import { changedSamples, withCount, type ChangedSamples } from './samples.ts';
import { pack, type StoredDay } from './storedDay.ts';
import { watchAfter, type Seen, type Watch } from './watch.ts';

export type { Outcome };

export interface FedStore extends StoreHours {
  id: string;
  code: string;
  seats: number;
}

/** What has come for a store. */
export interface Report {
  store: FedStore;
  events: DatedEvent[];
  rejected: Rejected[];
  /** The latest sign of life, or 0. */
  aliveMs: number;
  /** A count from before this says nothing of the wait now. */
  currentFromMs: number;
  /** When the store's latest stop of entry ended, or will. */
  stoppedUntilMs?: number;
  /** Dates whose tickets have just been removed. */
  removedDays?: number[];
}

/** A report, and what is stored of its store, which is locked. */
interface HeldReport extends Report {
  state: FeedState;
  standing?: StandingCount;
}

export interface Batch {
  reports: HeldReport[];
  /** For each report, the days that it needs. */
  days: StoredDay[][];
  minutesPerCut: number;
  nowMs: number;
}

/** All that must be written. */
export interface Effects extends ChangedSamples {
  /** For each report's events. */
  outcomes: Outcome[][];
  states: NewState[];
  days: ChangedDay[];
  counts: Count[];
}

function heardMsOf({ events, aliveMs, state }: HeldReport, nowMs: number): number {
  const latestMs = events.reduce((latest, { atMs }) => Math.max(latest, atMs), Math.max(aliveMs, state.heardMs ?? 0));
  return Math.min(nowMs, latestMs);
}

/** None for a sign of life that only renews a count of the same minute. */
export function daysNeeded(report: HeldReport, nowMs: number): number[] {
  const { store, events, rejected, standing, state, removedDays } = report;
  const heardMs = heardMsOf(report, nowMs);
  const isSameMinute = standing && minuteStartOf(state.heardMs ?? 0) === minuteStartOf(heardMs);
  if (isSameMinute && events.length + rejected.length === 0 && !removedDays) return [];
  const dates = events.map(({ day }) => day);
  const read = new Set([storeTimeAt(store, heardMs).day, ...daysTouched(store, dates, storeTimeAt(store, nowMs).day)]);
  return [...new Set([...dates, ...[...read].flatMap((day) => daysAround(store, day))])];
}

const revised = (revision = 0, hasChanged: boolean): number => (hasChanged ? randomInt(2 ** 31) : revision);

/** A sign of life renews no count of a machine that is wrong. */
const renewed = (count: StandingCount, heardMs: number): StandingCount =>
  count.problem ? count : { ...count, atMs: Math.max(count.atMs, heardMs) };

interface Taking {
  ledger: Ledger;
  seen: Seen;
  watch: Watch;
  before: FeedProblem | null;
  heardMs: number;
}

/** The count of a connected store, with its machine's problem, and the samples that follow. */
function follow(
  report: HeldReport,
  taking: Taking,
  minutesPerCut: number,
): ChangedSamples & { count: Omit<Count, 'heardMs' | 'line' | 'history' | 'today'> } {
  const [{ store, state, standing, stoppedUntilMs = 0 }, { ledger, seen, watch, heardMs }] = [report, taking];
  const pace = paceFrom(state.pace, store.seats, minutesPerCut);
  const queue = ledger.queueOn(storeTimeAt(store, heardMs).day);
  const problem = problemOf({ ...taking, queue, cutMinutes: pace.cutMinutes, stoppedUntilMs });
  const isCleared = !problem && isDoubtedOn(queue, watch);
  const heldFromMs = isCleared ? Math.max(queue.midnightMs, watch.soundFromMs ?? 0) : undefined;
  const believed = { problem, countedMs: standing?.atMs ?? 0, heldFromMs, cutMinutes: pace.cutMinutes };
  const changed = changedSamples(store, ledger, believed, seen.nowMs);
  if (standing && problem) return { count: { ...standing, problem }, ...changed };

  const count =
    standing && stillStands(standing, queue, seen, heardMs)
      ? renewed(standing, heardMs)
      : { storeId: store.id, atMs: heardMs, ...countOf(readingAt(queue, heardMs, pace, store.seats)) };
  // A machine that is left on all night says nothing about waits.
  const isSample = !problem && count.atMs >= report.currentFromMs;
  return { count: { ...count, problem }, ...(isSample ? withCount(changed, store, count) : changed) };
}

function apply(report: HeldReport, stored: StoredDay[], { minutesPerCut, nowMs }: Batch, effects: Effects): void {
  const { store, state, standing, removedDays = [] } = report;
  const [storeId, heardMs, ledger] = [store.id, heardMsOf(report, nowMs), new Ledger(store, stored)];
  const { day: today, slot: thisSlot } = storeTimeAt(store, nowMs);
  const { outcomes, seen } = ledger.take(report, nowMs);
  const changed = [...ledger.changedFrom];
  const isConnected = state.isConnected || changed.length > 0;
  const isLate =
    removedDays.length > 0 || changed.some(([day, fromMs]) => day < today && storeTimeAt(store, fromMs).day < today);
  // Whatever spoke against the machine has gone with today's tickets.
  const [watched, before] = removedDays.includes(today) ? [] : [state.watch, standing?.problem];
  const watch = isConnected ? watchAfter(watched ?? {}, seen) : {};
  const upkeepMs = isLate ? nowMs : midnightOf(store, today + 1);
  effects.outcomes.push(outcomes);
  effects.days.push(...changed.map(([day]) => ({ storeId, day, tickets: pack(day, ledger.ticketsOn(day)) })));
  effects.states.push({ storeId, isConnected, heardMs, watch, upkeepMs });
  if (!isConnected) return;
  if (standing && stored.length === 0) return void effects.counts.push({ ...renewed(standing, heardMs), heardMs });

  const taking = { ledger, seen, watch, before: before ?? null, heardMs };
  const { count, samples, corrections } = follow(report, taking, minutesPerCut);
  watch.doubtedMs = count.problem ? (watch.doubtedMs ?? nowMs) : undefined;
  const altersToday = [...samples, ...corrections].some(({ day, slot }) => day === today && slot < thisSlot);
  effects.counts.push({
    ...count,
    heardMs,
    line: revised(standing?.line ?? 0, changed.length + removedDays.length > 0),
    history: revised(standing?.history, isLate),
    today: revised(standing?.today, altersToday),
  });
  effects.samples.push(...samples);
  effects.corrections.push(...corrections);
}

/** What the reports do to their stores. */
export async function applyReports(batch: Batch): Promise<Effects> {
  const effects: Effects = { outcomes: [], states: [], days: [], counts: [], samples: [], corrections: [] };
  for (const [index, report] of batch.reports.entries()) {
    await shareTime();
    apply(report, batch.days[index]!, batch, effects);
  }
  return effects;
}
