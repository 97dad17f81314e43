import chunk from 'lodash/chunk.js';
import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { MAX_EVENTS } from '#domain/api/feed';
import type { Outlook } from '#domain/api/waits';
import { formatBarcode } from '#domain/barcode';
import { HOUR_MS, MINUTE_MS, MINUTES_PER_DAY, toMinutes } from '#domain/time';
import { isStalled } from './rules/stall.ts';
import { Turns } from './turns.service.ts';
import { saveSamples } from '../waits/live.queries.ts';
import { dateOfDay, midnightOf } from '../../storeTime.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { machineFor } from '../../testing/feed.ts';
import { wallClockIn } from '../../zones.ts';
import { FAULTS, sentWith, type Fault } from '../../../scripts/backtest/badDays.ts';
import { ticketsOf } from '../../../scripts/backtest/events.ts';
import {
  allNight,
  disordered,
  feedOf,
  madeUpStore,
  samplesOf,
  shopOf,
  workedDays,
} from '../../../scripts/backtest/family.ts';

const STEP_MS = 5 * MINUTE_MS;
const HISTORY_DAYS = 35;

it('sees no stall in 1,400 orderly days, with their breaks, quiet hours and walk-aways', () => {
  for (const store of range(1, 101).map(madeUpStore)) {
    const log = feedOf(store, workedDays(store, 14));
    for (const day of log.keys()) {
      const queue = shopOf(store).dayOf(day, (each) => ticketsOf(log.get(each) ?? []));
      const longestWaits = queue.cuts.map(({ started }) => started - 1).filter((atMs) => atMs >= queue.midnightMs);
      expect(
        longestWaits.filter((atMs) => isStalled(queue, atMs, 12)),
        `seed ${store.seed}`,
      ).toEqual([]);
    }
  }
});

describeApi('good and bad days', (api) => {
  const faults = Object.entries<Fault>(FAULTS);

  it.each([
    ...faults.map(([name, fault], index) => [name, fault, madeUpStore(40 + index)] as const),
    ['none, all night', FAULTS.none, allNight(madeUpStore(60))] as const,
    ['no finishes, all night', FAULTS['no finishes'], allNight(madeUpStore(61))] as const,
  ])('with the fault "%s", never contradict the count', async (_name, fault: Fault, made) => {
    const { seats, timeZone, openHours } = made;
    const store = await api.addStore({ seats, timeZone, openHours });
    const days = disordered(made, workedDays(made, HISTORY_DAYS + 2), 0.05);
    const { day, salon } = days[HISTORY_DAYS]!;
    const history = [...samplesOf(days.slice(0, HISTORY_DAYS))].flatMap(([day, counts]) =>
      counts.flatMap((waiting, slot) => ({
        storeId: store.id,
        day,
        slot,
        waiting: waiting!,
        atMs: 0,
        isFed: false,
        renewals: 0,
      })),
    );
    await api.context.changes.commit(['samples'], (tx) => saveSamples(tx, history));

    const [opens, closes] = salon.open[0]!;
    const isAllNight = closes - opens === MINUTES_PER_DAY;
    const startMs = midnightOf(store, day) + (isAllNight ? 19 * 60 : opens) * MINUTE_MS;
    const [faultMs, endMs] = [startMs + 4 * HOUR_MS, startMs + 9 * HOUR_MS];
    const events = [...feedOf(made, days.slice(HISTORY_DAYS))].flatMap(([day, all]) =>
      all.map((event) => ({ ...event, day })),
    );
    const sent = sentWith(fault, faultMs, events);
    const [machine, problems] = [await machineFor(api, store), new Set()];
    const seen = { turns: 0, rows: 0 };

    for (let [lastMs, nowMs] = [0, startMs]; nowMs < endMs; [lastMs, nowMs] = [nowMs, nowMs + STEP_MS]) {
      api.clock.set(new Date(nowMs).toISOString());
      const due = sent
        .filter(({ sentMs }) => lastMs < sentMs && sentMs <= nowMs)
        .map(({ day, number, type, atMs }) => {
          const barcode = formatBarcode({ storeCode: store.code, date: dateOfDay(day), number });
          return { barcode, type, at: new Date(atMs).toISOString() };
        });
      const isSilent = faultMs <= nowMs && nowMs < faultMs + (fault.silentMs ?? 0);
      for (const events of isSilent ? [] : [...chunk(due, MAX_EVENTS), []])
        await machine.post('/feed/events', { events, alive: [store.code] });

      const problem = (await api.admin.get(`/operator/stores/${store.id}/live`)).body.feed?.problem ?? null;
      const { live, slots }: Outlook = (await api.anonymous.get(`/stores/${store.id}/outlook`)).body;
      const held = events.filter(({ type, atMs }) => type === 'issued' && atMs <= nowMs);
      const turns = await Promise.all(
        held.map(({ day, number }) =>
          api.context.use(Turns).of({ storeId: store.id, date: dateOfDay(day), number }, nowMs),
        ),
      );
      if (nowMs < faultMs) expect(problem).toBeNull();
      if (problem) problems.add(problem);
      if (problem) expect([live.minutes, slots, turns.filter(Boolean)]).toEqual([null, [], []]);
      if (!live.minutes || (fault.problem && nowMs >= faultMs)) continue;

      const waiting = turns
        .flatMap((turn) => (turn?.state === 'waiting' ? turn : []))
        .sort((a, b) => a.ahead! - b.ahead!);
      expect(waiting.map(({ ahead }) => ahead)).toEqual(range(live.waiting!));
      const waits = [...waiting.map(({ minutes }) => minutes!.expected), live.minutes.expected];
      expect(waits).toEqual(waits.toSorted((a, b) => a - b));
      // Not even every seat, at the shortest cuts there are, clears a line faster.
      const mostCutIn = (minutes: number): number => seats * (1 + minutes / 7) + 2;
      expect(live.waiting).toBeLessThanOrEqual(mostCutIn(live.minutes.expected));
      for (const { time, waiting, low, high } of slots) {
        const minutes = (toMinutes(time) - wallClockIn(timeZone, nowMs).minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
        expect(live.waiting! - waiting).toBeLessThanOrEqual(
          ((live.waiting! + 1) * minutes) / live.minutes.expected + 0.5,
        );
        expect(low <= waiting && waiting <= high).toBe(true);
      }
      seen.turns += waiting.length;
      seen.rows += slots.length;
    }
    expect([...problems]).toEqual(fault.problem ? [fault.problem] : []);
    expect(Math.min(seen.turns, seen.rows)).toBeGreaterThan(0);
  });
});
