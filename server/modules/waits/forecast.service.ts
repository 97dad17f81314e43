import type { Forecast } from '#domain/api/waits';
import { openSlotsOnWeekday, SLOT_MINUTES } from '#domain/openHours';
import { toMinutes } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import { Derived } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import { HistoryService, type PastDays } from './history.service.ts';
import { LiveService } from './live.service.ts';
import { forecastWeek } from './rules/forecast.ts';
import { withTime } from './rules/slots.ts';

export class ForecastService {
  private readonly history: HistoryService;
  private readonly live: LiveService;
  /** One query gives every weekday. */
  private readonly weeks = new Derived<PastDays, Forecast[]>();

  constructor({ use }: Context) {
    this.history = use(HistoryService);
    this.live = use(LiveService);
  }

  async forecast(storeId: string, weekday: number): Promise<Forecast> {
    const { store, count, nowMs } = await this.live.reading(storeId);
    const past = await this.history.pastDays(store, count, nowMs);
    return (await this.weeks.get(store.id, past, () => this.weekAfter(past)))[weekday]!;
  }

  private async weekAfter(past: PastDays): Promise<Forecast[]> {
    const open = WEEKDAYS.map((_, weekday) =>
      openSlotsOnWeekday(past.store.openHours, weekday).map((time) => toMinutes(time) / SLOT_MINUTES),
    );
    const week = forecastWeek(await this.history.samplesBefore(past), past.today, open);
    return week.map(({ bars, weeks }) => ({ slots: bars.map(withTime), weeks }));
  }
}
