import type { Outlook } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import { openSlotsOnDate, type Holidays } from '#domain/openHours';
import type { Versioned } from '../../cache/replies.ts';
import { keepingLatest, type Version } from '../../cache/versions.ts';
import type { Context } from '../../context.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { activeStore } from '../stores/directory.ts';
import { inWorker } from '../worker/pool.ts';
import { HistoryService, type StoreNow } from './history.service.ts';
import { LiveService } from './live.service.ts';
import { SLOTS_PER_DAY } from './rules/forecast.ts';
import { HORIZONS, outlookAfter, type OutlookModel } from './rules/outlook.ts';
import { dateOfDay, timeOfSlot, withTime } from './rules/slots.ts';

const STORES_KEPT = 10_000;

/** All that an outlook rests on but the count now. */
interface HalfHour {
  model: OutlookModel;
  earlier: (number | undefined)[];
  /** The half hours ahead in which the store is open. */
  open: number[];
}

export class OutlookService {
  private readonly history: HistoryService;
  private readonly live: LiveService;
  private readonly modelOf: (now: StoreNow) => Promise<OutlookModel>;
  private readonly halfHours = keepingLatest<HalfHour>(STORES_KEPT);

  constructor({ use }: Context) {
    this.history = use(HistoryService);
    this.live = use(LiveService);
    // A fit shares time with the feed, but many fits at once would each take a share.
    const inTurn = oneAtATime();
    this.modelOf = this.history.fromPastDays(STORES_KEPT, (history, { day }) =>
      inTurn(() => inWorker('fitOutlook', { history, today: day })),
    );
  }

  async outlook(storeId: string): Promise<Versioned<Outlook>> {
    const [chain, id] = [await this.history.chainNow(), storeId.toLowerCase()];
    const latest = chain.counts.get(id);
    const count = latest && chain.nowMs - latest.atMs <= LIVE_WAIT_FRESH_MS ? latest : undefined;
    const storeNow = (): StoreNow => this.history.storeNow(chain, activeStore(chain.known, id));
    const exactly = (): Version => {
      const { store, version, todayVersion } = storeNow();
      return [...version, ...todayVersion, chain.known.revision, this.live.isOpen(chain.known, store)];
    };
    const build = async (): Promise<Outlook> => {
      const now = storeNow();
      if (!count || !this.live.isOpen(chain.known, now.store)) return { slots: [] };
      const { model, earlier, open } = await this.halfHours(id, exactly(), () =>
        this.halfHourOf(now, chain.known.holidays),
      );
      const counts = earlier.slice();
      counts[now.slot] = count.waiting;
      return {
        slots: outlookAfter(model, counts)
          .filter(({ slot }) => open.includes(slot))
          .map(withTime),
      };
    };
    // A line comes back to the same few lengths, so the outlook for each is kept.
    return { key: `${id} ${count?.waiting}`, version: chain.version, exactly, build };
  }

  private async halfHourOf(now: StoreNow, holidays: Holidays): Promise<HalfHour> {
    const times = [now.day, now.day + 1].map((day) => openSlotsOnDate(now.store.openHours, dateOfDay(day), holidays));
    const open = HORIZONS.map((horizon) => now.slot + horizon).filter((slot) =>
      times[Math.floor(slot / SLOTS_PER_DAY)]!.includes(timeOfSlot(slot)),
    );
    return { earlier: await this.history.earlierToday(now), model: await this.modelOf(now), open };
  }
}
