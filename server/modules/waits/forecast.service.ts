import { LRUCache } from 'lru-cache';
import type { Forecast, ForecastSlot, Outlook } from '#domain/api/waits';
import { openSlotsOnDate, openSlotsOnWeekday, SLOT_MINUTES } from '#domain/openHours';
import { toClockTime, toMinutes } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import type { Version, Versioned } from '../../cache/replies.ts';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { activeStore, StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { inWorker } from '../worker/pool.ts';
import { historyReader } from './history.queries.ts';
import { LiveService, type Count } from './live.service.ts';
import {
  forecastWeek,
  HISTORY_DAYS,
  SLOTS_PER_DAY,
  type SlotForecast,
  type WaitHistory,
  type WeekdayForecast,
} from './rules/forecast.ts';
import { outlookAfter, type OutlookModel } from './rules/outlook.ts';
import { dateOfDay, storeTimeAt } from './rules/slots.ts';

/** A store as it stands now. `version` changes with anything that its past days' figures depend on. */
interface StoreNow {
  day: number;
  slot: number;
  count?: Count;
  known: KnownStores;
  store: StoreRow;
  version: Version;
}

const timeOf = (slot: number): string => toClockTime((slot % SLOTS_PER_DAY) * SLOT_MINUTES);
const withTime = ({ slot, ...bar }: SlotForecast): ForecastSlot => ({ time: timeOf(slot), ...bar });

export class ForecastService {
  private readonly readHistory: ReturnType<typeof historyReader>;
  /** One query gives a whole week, which is kept for the other weekdays that are about to be asked. */
  private readonly weekOf = this.fromHistory<WeekdayForecast[]>(1000, (history, { store, day }) => {
    const open = WEEKDAYS.map((_, weekday) => openSlotsOnWeekday(store.openHours, weekday));
    return forecastWeek(
      history,
      day,
      open.map((times) => times.map((time) => toMinutes(time) / SLOT_MINUTES)),
    );
  });
  /** A fit shares time with the feed, but many fits at once would each take a share. */
  private readonly inTurn = oneAtATime();
  private readonly modelOf = this.fromHistory<OutlookModel>(10_000, (history, { day }) =>
    this.inTurn(() => inWorker('fitOutlook', { history, today: day })),
  );

  constructor(private readonly context: Context) {
    this.readHistory = historyReader(context.db);
  }

  async forecast(storeId: string, weekday: number): Promise<Versioned<Forecast>> {
    const now = await this.storeNow(storeId);
    const build = async (): Promise<Forecast> => {
      const { bars, weeks } = (await this.weekOf(now))[weekday]!;
      return { slots: bars.map(withTime), weeks };
    };
    return { key: now.store.id + weekday, version: now.version, build };
  }

  async outlook(storeId: string): Promise<Versioned<Outlook>> {
    const now = await this.storeNow(storeId);
    const { known, store, day, slot, count } = now;
    if (!count || !this.context.use(LiveService).isCurrent(known, store, count))
      return { key: store.id, version: [], build: () => ({ slots: [] }) };

    const build = async (): Promise<Outlook> => {
      const counts = (await this.readHistory(store.id, day, day + 1)).get(day)?.slice(0, slot) ?? [];
      counts[slot] = count.waiting;
      const open = [day, day + 1].map((each) => openSlotsOnDate(store.openHours, dateOfDay(each), known.holidays));
      const ahead = outlookAfter(await this.modelOf(now), counts);
      return {
        slots: ahead.filter((bar) => open[+(bar.slot >= SLOTS_PER_DAY)]!.includes(timeOf(bar.slot))).map(withTime),
      };
    };
    return { key: store.id, version: [...now.version, known.revision, slot, count.waiting], build };
  }

  private async storeNow(storeId: string): Promise<StoreNow> {
    const { use, changes, clock } = this.context;
    const known = await use(StoreDirectory).get();
    const store = activeStore(known, storeId);
    const { samples } = await changes.revisions();
    const count = (await use(LiveService).board.counts()).get(store.id);
    const time = storeTimeAt(store, clock.now());
    // Live counts only touch today, which is not history, unless the clock has been set back.
    const version = [time.day, store.version, store.updatedAt.getTime(), samples, count?.history ?? 0, clock.jumps];
    return { day: time.day, slot: time.slot, known, store, count, version };
  }

  /** Works something out from a store's days before today, once for each version. */
  private fromHistory<Result extends object>(
    max: number,
    derive: (history: WaitHistory, now: StoreNow) => Result | Promise<Result>,
  ): (now: StoreNow) => Promise<Result> {
    const results = new LRUCache<string, Result, StoreNow>({
      max,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: now }) =>
        derive(await this.readHistory(now.store.id, now.day - HISTORY_DAYS, now.day), now),
    });
    return (now) => results.forceFetch(`${now.store.id} ${now.version}`, { context: now });
  }
}
