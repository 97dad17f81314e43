import type { Forecast } from '#domain/api/waits';
import { openSlotsOnWeekday, SLOT_MINUTES } from '#domain/openHours';
import { toMinutes } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import { Derived } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import { HistoryService, type PastDays } from './history.service.ts';
import { LiveService } from './live.service.ts';
import { forecastWeek, type WeekdayForecast } from './rules/forecast.ts';
import { timeOfSlot } from './rules/slots.ts';

/** Each bar is its slot, count, low and high. As objects, a chain's bars would be most of a process's memory. */
interface KeptDay {
  bars: Int32Array;
  weeks: number;
}

function keep({ bars, weeks }: WeekdayForecast): KeptDay {
  return { bars: Int32Array.from(bars.flatMap(({ slot, waiting, low, high }) => [slot, waiting, low, high])), weeks };
}

function forecastOf({ bars, weeks }: KeptDay): Forecast {
  const slots: Forecast['slots'] = [];
  for (let at = 0; at < bars.length; at += 4)
    slots.push({ time: timeOfSlot(bars[at]!), waiting: bars[at + 1]!, low: bars[at + 2]!, high: bars[at + 3]! });
  return { slots, weeks };
}

export class ForecastService {
  private readonly history: HistoryService;
  private readonly live: LiveService;
  /** One query gives every weekday. */
  private readonly weeks = new Derived<PastDays, KeptDay[]>();

  constructor({ use }: Context) {
    this.history = use(HistoryService);
    this.live = use(LiveService);
  }

  async forecast(storeId: string, weekday: number): Promise<Forecast> {
    const { store, count, nowMs } = await this.live.reading(storeId);
    const past = await this.history.pastDays(store, count, nowMs);
    const week = await this.weeks.get(store.id, past, () => this.weekAfter(past));
    return forecastOf(week[weekday]!);
  }

  private async weekAfter(past: PastDays): Promise<KeptDay[]> {
    const open = WEEKDAYS.map((_, weekday) =>
      openSlotsOnWeekday(past.store.openHours, weekday).map((time) => toMinutes(time) / SLOT_MINUTES),
    );
    return forecastWeek(await this.history.samplesBefore(past), past.today, open).map(keep);
  }
}
