import { randomInt } from 'node:crypto';
import { shareTime } from '../../../pacing.ts';
import { midnightOf, storeTimeAt } from '../../../storeTime.ts';
import type { Correction, Count, Sample, StandingCount } from '../../waits/counts.service.ts';
import type { ChangedDay, FeedState, NewState } from '../queries.ts';
import { countOf, minuteStartOf, queueDayOf, samplesOf, type FedDay, type FedStore } from './counts.ts';
import type { DatedEvent } from './events.ts';
import { firstPace, type Pace } from './minutes.ts';
import { applyEvent, type Tickets } from './queue.ts';
import { pack, unpack, type StoredDay } from './storedDay.ts';

/** Far more than any salon cuts. It bounds what one event can cost. */
export const MAX_TICKETS_A_DAY = 3000;

export type Outcome = 'new' | 'repeated' | 'day_full';

/** What has come for a store. */
export interface Report {
  store: FedStore & { code: string };
  events: DatedEvent[];
  /** The latest sign of life, or 0. */
  aliveMs: number;
  /** A count from before this says nothing of the wait now. */
  currentFromMs: number;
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
export interface Effects {
  /** For each report's events. */
  outcomes: Outcome[][];
  states: NewState[];
  days: ChangedDay[];
  counts: Count[];
  samples: Sample[];
  corrections: Correction[];
}

function heardMsOf({ events, aliveMs, state }: HeldReport, nowMs: number): number {
  const latestMs = events.reduce((latest, { atMs }) => Math.max(latest, atMs), Math.max(aliveMs, state.heardMs ?? 0));
  return Math.min(nowMs, latestMs);
}

/** None for a sign of life that only renews a count of the same minute. */
export function daysNeeded(report: HeldReport, nowMs: number): number[] {
  const { store, events, standing } = report;
  const heardMs = heardMsOf(report, nowMs);
  if (events.length === 0 && standing && minuteStartOf(standing.atMs) === minuteStartOf(heardMs)) return [];
  return [...new Set([storeTimeAt(store, heardMs).day, ...events.map(({ day }) => day)])];
}

function addEvents(events: DatedEvent[], day: number, tickets: Tickets, outcomes: Outcome[]): FedDay['changed'] {
  let [fromMs, toMs] = [Infinity, 0];
  events.forEach((event, index) => {
    if (event.day !== day) return;
    const isFull = tickets.size >= MAX_TICKETS_A_DAY && !tickets.has(event.number);
    const effect = isFull ? 'day_full' : applyEvent(tickets, event);
    outcomes[index] = effect === 'earlier' ? 'repeated' : effect;
    if (effect === 'new' || effect === 'earlier') fromMs = Math.min(fromMs, event.atMs);
    if (effect === 'new') toMs = Math.max(toMs, event.atMs);
  });
  return fromMs < Infinity ? [fromMs, toMs] : undefined;
}

const revised = (revision = 0, hasChanged: boolean): number => (hasChanged ? randomInt(2 ** 31) : revision);

function apply(report: HeldReport, stored: StoredDay[], { minutesPerCut, nowMs }: Batch, effects: Effects): void {
  const { store, events, state, standing } = report;
  const [storeId, heardMs] = [store.id, heardMsOf(report, nowMs)];
  const { day: today, slot: thisSlot } = storeTimeAt(store, nowMs);
  const outcomes: Outcome[] = [];
  const days = stored.map((one) => {
    const [{ day }, tickets] = [one, unpack(one)];
    const changed = addEvents(events, day, tickets, outcomes);
    if (changed) effects.days.push({ storeId, day, tickets: pack(day, tickets) });
    return { day, tickets, changed, queue: queueDayOf(store, day, tickets) };
  });
  const isConnected = state.isConnected || days.some(({ changed }) => changed);
  const isLate = days.some(({ day, changed }) => changed && day < today && storeTimeAt(store, changed[0]).day < today);
  effects.outcomes.push(outcomes);
  effects.states.push({ storeId, isConnected, heardMs, upkeepMs: isLate ? nowMs : midnightOf(store, today + 1) });
  if (!isConnected) return;
  if (standing && days.length === 0)
    return void effects.counts.push({ ...standing, atMs: Math.max(standing.atMs, heardMs) });

  const learnt = JSON.parse(state.pace ?? 'null') as Pace | null;
  // A pace that was stored in an older form waits for the night's learning.
  const pace = learnt?.shape ? learnt : firstPace(store.seats, minutesPerCut);
  const heard = { store, atMs: heardMs, pace, days, standing };
  const count = countOf(heard, nowMs);
  // A machine that is left on all night says nothing about waits.
  const { samples, corrections } = samplesOf(heard, count.atMs >= report.currentFromMs ? count : undefined, nowMs);
  const altersToday = [...samples, ...corrections].some(({ day, slot }) => day === today && slot < thisSlot);
  effects.counts.push({
    ...count,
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
