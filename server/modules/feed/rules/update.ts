import { randomInt } from 'node:crypto';
import type { FeedProblem } from '#domain/api/feed';
import { shareTime } from '../../../pacing.ts';
import { midnightOf, storeTimeAt } from '../../../storeTime.ts';
import type { Count, Sample, StandingCount } from '../../waits/counts.service.ts';
import type { ChangedDay, FeedState, NewState } from '../queries.ts';
import { countOf, minuteStartOf, readingAt, stillStands } from './counts.ts';
import { keyOf, type DatedEvent, type Rejected } from './events.ts';
import { Ledger } from './ledger.ts';
import { paceFrom } from './minutes.ts';
import { problemOf } from './problem.ts';
import { daysAround, isOpen, type StoreHours } from './queueDay.ts';
import { samplesOf, type ChangedSamples } from './samples.ts';
import { isStalled } from './stall.ts';
import { pack, type StoredDay } from './storedDay.ts';
import { watchAfter, type Seen } from './watch.ts';

export type Outcome = 'new' | 'repeated' | 'day_full';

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

/** The days, up to today, whose line may hold tickets of these dates. */
function daysTouched(store: FedStore, dates: Iterable<number>, nowMs: number): number[] {
  const days = new Set([...new Set(dates)].flatMap((date) => daysAround(store, date)));
  return [...days].filter((day) => day <= storeTimeAt(store, nowMs).day);
}

/** None for a sign of life that only renews a count of the same minute. */
export function daysNeeded(report: HeldReport, nowMs: number): number[] {
  const { store, events, rejected, standing, state, removedDays } = report;
  const heardMs = heardMsOf(report, nowMs);
  const isSameMinute = standing && minuteStartOf(state.heardMs ?? 0) === minuteStartOf(heardMs);
  if (isSameMinute && events.length + rejected.length === 0 && !removedDays) return [];
  const dates = events.map(({ day }) => day);
  const read = new Set([storeTimeAt(store, heardMs).day, ...daysTouched(store, dates, nowMs)]);
  return [...new Set([...dates, ...[...read].flatMap((day) => daysAround(store, day))])];
}

function takeEvents(
  { store, events, rejected }: Report,
  ledger: Ledger,
  nowMs: number,
): Seen & { outcomes: Outcome[] } {
  const today = storeTimeAt(store, nowMs).day;
  const [dates, effects] = [daysAround(store, today), events.map((event) => ledger.add(event))];
  const full = events.filter((_, index) => effects[index] === 'day_full');
  return {
    nowMs,
    isOpen: isOpen(ledger.queueOn(today), nowMs),
    outcomes: effects.map((effect) => (effect === 'new' || effect === 'day_full' ? effect : 'repeated')),
    rejected: [...rejected, ...full.map((event): Rejected => ({ code: 'day_full', key: keyOf(event) }))],
    taken: events.flatMap((event, index) => {
      const [{ day, number }, effect] = [event, effects[index]!];
      const isOfLine = dates.includes(day) && ledger.ticketsOn(day).get(number)?.issued !== undefined;
      return effect === 'day_full' ? [] : { ...event, effect, isOfLine };
    }),
  };
}

/** A wrong machine's counts are no samples. Where it lacks starts, late events still make good the time before that. */
function samplesFrom(
  { store, standing }: HeldReport,
  ledger: Ledger,
  problem: FeedProblem | null,
  cutMinutes: number,
  nowMs: number,
): ChangedSamples {
  const today = storeTimeAt(store, nowMs).day;
  const days = problem === 'clock' ? [] : daysTouched(store, ledger.changedFrom.keys(), nowMs);
  const byDay = days.map((day) => {
    const queue = ledger.queueOn(day);
    const fromMs = Math.min(...daysAround(store, day).map((date) => ledger.changedFrom.get(date) ?? nowMs));
    const workedMs = problem === 'no_starts' ? Math.max(queue.cuts.at(-1)?.started ?? 0, standing?.atMs ?? 0) : 0;
    const untilMs = problem && day === today ? workedMs : Infinity;
    const isBelieved = (atMs: number): boolean => atMs <= untilMs && !isStalled(queue, atMs, cutMinutes);
    return samplesOf({ store, day, queue, fromMs, nowMs, isBelieved });
  });
  return { samples: byDay.flatMap((one) => one.samples), corrections: byDay.flatMap((one) => one.corrections) };
}

function sampleOf(store: FedStore, { waiting, atMs, minutes }: Pick<Count, 'waiting' | 'atMs' | 'minutes'>): Sample {
  const { day, slot, minute } = storeTimeAt(store, atMs);
  return { storeId: store.id, day, slot, waiting, atMs, isFed: minutes !== null, renewals: 1 << minute };
}

const revised = (revision = 0, hasChanged: boolean): number => (hasChanged ? randomInt(2 ** 31) : revision);

function apply(report: HeldReport, stored: StoredDay[], { minutesPerCut, nowMs }: Batch, effects: Effects): void {
  const { store, state, standing, removedDays = [] } = report;
  const [storeId, heardMs, ledger] = [store.id, heardMsOf(report, nowMs), new Ledger(store, stored)];
  const { day: today, slot: thisSlot } = storeTimeAt(store, nowMs);
  const { outcomes, ...seen } = takeEvents(report, ledger, nowMs);
  const changed = [...ledger.changedFrom];
  const isConnected = state.isConnected || changed.length > 0;
  const isAfresh = removedDays.includes(today);
  const isLate =
    removedDays.length > 0 || changed.some(([day, fromMs]) => day < today && storeTimeAt(store, fromMs).day < today);
  const watch = isConnected ? watchAfter((!isAfresh && state.watch) || {}, seen) : {};
  effects.outcomes.push(outcomes);
  effects.days.push(...changed.map(([day]) => ({ storeId, day, tickets: pack(day, ledger.ticketsOn(day)) })));
  effects.states.push({
    storeId,
    isConnected,
    heardMs,
    watch,
    upkeepMs: isLate ? nowMs : midnightOf(store, today + 1),
  });
  if (!isConnected) return;
  const renewed = standing && {
    ...standing,
    atMs: standing.problem ? standing.atMs : Math.max(standing.atMs, heardMs),
  };
  if (renewed && stored.length === 0) return void effects.counts.push(renewed);

  const pace = paceFrom(state.pace, store.seats, minutesPerCut);
  const [queue, { cutMinutes }] = [ledger.queueOn(storeTimeAt(store, heardMs).day), pace];
  const before = (!isAfresh && standing?.problem) || null;
  const problem = problemOf({ ...seen, before, watch, queue, heardMs, cutMinutes });
  const eventMs = seen.taken.reduce((latest, { effect, atMs }) => Math.max(latest, effect === 'new' ? atMs : 0), 0);
  const count =
    standing && problem
      ? standing
      : renewed && stillStands(renewed, queue, eventMs, nowMs)
        ? renewed
        : { storeId, atMs: heardMs, ...countOf(readingAt(queue, heardMs, pace, store.seats)) };

  const { samples, corrections } = samplesFrom(report, ledger, problem, cutMinutes, nowMs);
  // A machine that is left on all night says nothing about waits.
  if (!problem && count.atMs >= report.currentFromMs) {
    const latest = sampleOf(store, count);
    const index = samples.findIndex(({ day, slot }) => day === latest.day && slot === latest.slot);
    samples[index < 0 ? samples.length : index] = { ...samples[index], ...latest };
  }
  const altersToday = [...samples, ...corrections].some(({ day, slot }) => day === today && slot < thisSlot);
  effects.counts.push({
    ...count,
    problem,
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
