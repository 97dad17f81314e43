import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Forecast } from '#domain/api/waits';
import { forecastWeek, HISTORY_DAYS, type WaitHistory, type WeekdayForecast } from '#domain/forecast';
import { openSlotsOnWeekday, SLOT_MINUTES } from '#domain/openHours';
import { DAY_MS, MINUTE_MS, toClockTime, toMinutes } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import { prepareRows, type Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { utcOffsetIn } from '../../zones.ts';

const MAX_CACHED_WEEKS = 1000;

/** The number of the store's own day. */
export function todayAt(store: StoreRow, nowMs: number): number {
  return Math.floor((nowMs + utcOffsetIn(store.timeZone, nowMs) * MINUTE_MS) / DAY_MS);
}

/** Works out a store's whole week from one query, and keeps it for the other weekdays that are about to be asked. */
export function forecaster(
  db: Database,
): (store: StoreRow, today: number, weekday: number, version: string) => Promise<Forecast> {
  const loadDays = prepareRows<{ day: number; slots: number[]; counts: number[] }>(
    db,
    'wait_history',
    sql`select day - date '1970-01-01' as day, json_agg(slot) as slots, json_agg(waiting) as counts
      from wait_samples
      where store_id = ${sql.placeholder('storeId')}
        and day >= date '1970-01-01' + ${sql.placeholder('from')}::int
        and day < date '1970-01-01' + ${sql.placeholder('today')}::int
      group by wait_samples.day`,
  );

  const weeks = new LRUCache<string, WeekdayForecast[], { store: StoreRow; today: number }>({
    max: MAX_CACHED_WEEKS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { store, today } }) {
      const history: WaitHistory = new Map();
      for (const { day, slots, counts } of await loadDays({ storeId: store.id, from: today - HISTORY_DAYS, today })) {
        const bySlot: number[] = [];
        slots.forEach((slot, index) => (bySlot[slot] = counts[index]!));
        history.set(day, bySlot);
      }
      const openSlots = WEEKDAYS.map((_, weekday) =>
        openSlotsOnWeekday(store.openHours, weekday).map((time) => toMinutes(time) / SLOT_MINUTES),
      );
      return forecastWeek(history, today, openSlots);
    },
  });

  return async (store, today, weekday, version) => {
    const week = await weeks.forceFetch(`${store.id} ${version}`, { context: { store, today } });
    const { bars, weeks: weeksSeen } = week[weekday]!;
    return {
      slots: bars.map(({ slot, ...bar }) => ({ time: toClockTime(slot * SLOT_MINUTES), ...bar })),
      weeks: weeksSeen,
    };
  };
}
