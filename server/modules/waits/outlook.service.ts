import type { Outlook } from '#domain/api/waits';
import { openSlotsOnDate, type Holidays } from '#domain/openHours';
import { Derived } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { dateOfDay, SLOTS_PER_DAY, storeTimeAt } from '../../storeTime.ts';
import { HistoryService, type PastDays } from './history.service.ts';
import { LiveService } from './live.service.ts';
import { fitOutlook, foresee, linesAfter, type Line, type OutlookModel } from './rules/outlook.ts';
import { timeOfSlot, withTime } from './rules/slots.ts';

/** All that the half hours after `slot` rest on, but for the count now. */
interface DaySoFar {
  model: OutlookModel;
  holidays: Holidays;
  slot: number;
  /** As in `PastDays`, for today's half hours that are over. */
  lateEvents: number;
  unsettledMs: number | null;
}

export class OutlookService {
  private readonly history: HistoryService;
  private readonly live: LiveService;
  private readonly models = new Derived<PastDays, OutlookModel>();
  private readonly lines = new Derived<DaySoFar, Line[]>();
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
    const { slot } = storeTimeAt(store, nowMs);
    const soFar: DaySoFar = {
      model: await this.models.get(store.id, past, () => this.fit(past)),
      holidays: known.holidays,
      slot,
      lateEvents: count.today,
      unsettledMs: storeTimeAt(store, count.atMs).slot === slot ? null : count.atMs,
    };
    const lines = await this.lines.get(store.id, soFar, () => this.openLines(past, soFar));
    return { live, slots: lines.map((line) => withTime(foresee(line, count.waiting))) };
  }

  private async fit(past: PastDays): Promise<OutlookModel> {
    const history = await this.history.samplesBefore(past);
    return this.inTurn(() => fitOutlook({ history, today: past.today }));
  }

  /** For the half hours ahead in which the store is open. */
  private async openLines(past: PastDays, { model, holidays, slot: now }: DaySoFar): Promise<Line[]> {
    const { store, today } = past;
    const times = [today, today + 1].map((day) => openSlotsOnDate(store.openHours, dateOfDay(day), holidays));
    return linesAfter(model, await this.history.samplesToday(past), now).filter(({ slot }) =>
      times[Math.floor(slot / SLOTS_PER_DAY)]!.includes(timeOfSlot(slot)),
    );
  }
}
