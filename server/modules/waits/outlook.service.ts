import type { Outlook } from '#domain/api/waits';
import { openSlotsOnDate, SLOT_MINUTES, type Holidays } from '#domain/openHours';
import { toMinutes } from '#domain/time';
import { Derived } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { dateOfDay, SLOTS_PER_DAY, storeTimeAt } from '../../storeTime.ts';
import { HistoryService, type PastDays } from './history.service.ts';
import { LiveService } from './live.service.ts';
import { fitOutlook, foresee, type OutlookModel } from './rules/outlook.ts';
import { withTime } from './rules/slots.ts';

/** All that the half hours after `slot` rest on, but for the count now. */
interface DaySoFar {
  model: OutlookModel;
  holidays: Holidays;
  slot: number;
  /** As in `PastDays`, for today's half hours that are over. */
  lateEvents: number;
  unsettledMs: number | null;
}

interface Today {
  samples: (number | undefined)[];
  /** The half hours in which the store takes customers, running on into tomorrow. */
  openSlots: Set<number>;
}

export class OutlookService {
  private readonly history: HistoryService;
  private readonly live: LiveService;
  private readonly models = new Derived<PastDays, OutlookModel>();
  private readonly days = new Derived<DaySoFar, Today>();
  /** A fit shares time with requests, but many fits at once would each take a share. */
  private readonly inTurn = oneAtATime();

  constructor({ use }: Context) {
    this.history = use(HistoryService);
    this.live = use(LiveService);
  }

  async at(storeId: string): Promise<Outlook> {
    const { known, store, count, nowMs } = await this.live.reading(storeId);
    const live = this.live.view(known, store, count);
    if (!count || !live.minutes) return { live, slots: [] };

    const past = await this.history.pastDays(store, count, nowMs);
    const { slot, minute } = storeTimeAt(store, nowMs);
    const soFar: DaySoFar = {
      model: await this.models.get(store.id, past, () => this.fit(past)),
      holidays: known.holidays,
      slot,
      lateEvents: count.today,
      unsettledMs: storeTimeAt(store, count.atMs).slot === slot ? null : count.atMs,
    };
    const { samples, openSlots } = await this.days.get(store.id, soFar, () => this.today(past, known.holidays));
    const now = { minute: slot * SLOT_MINUTES + minute, waiting: count.waiting, minutes: live.minutes };
    return {
      live,
      slots: foresee(soFar.model, samples, now)
        .filter((row) => openSlots.has(row.slot))
        .map(withTime),
    };
  }

  private async fit(past: PastDays): Promise<OutlookModel> {
    const history = await this.history.samplesBefore(past);
    return this.inTurn(() => fitOutlook({ history, today: past.today }));
  }

  private async today(past: PastDays, holidays: Holidays): Promise<Today> {
    const { store, today } = past;
    const open = [0, 1].flatMap((ahead) =>
      openSlotsOnDate(store.openHours, dateOfDay(today + ahead), holidays).map(
        (time) => ahead * SLOTS_PER_DAY + toMinutes(time) / SLOT_MINUTES,
      ),
    );
    return {
      samples: await this.history.samplesToday(past),
      openSlots: new Set(open),
    };
  }
}
