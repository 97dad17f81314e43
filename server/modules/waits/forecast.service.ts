import type { Forecast } from '#domain/api/waits';
import { openSlotsOnWeekday, SLOT_MINUTES } from '#domain/openHours';
import { toMinutes } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import type { Versioned } from '../../cache/replies.ts';
import type { Context } from '../../context.ts';
import { activeStore } from '../stores/directory.ts';
import { HistoryService, type StoreNow } from './history.service.ts';
import { forecastWeek, type WeekdayForecast } from './rules/forecast.ts';
import { withTime } from './rules/slots.ts';

const WEEKS_KEPT = 300;

export class ForecastService {
  private readonly history: HistoryService;
  /** One query gives a whole week, which is kept for the other weekdays that are about to be asked. */
  private readonly weekOf: (now: StoreNow) => Promise<WeekdayForecast[]>;

  constructor({ use }: Context) {
    this.history = use(HistoryService);
    this.weekOf = this.history.fromPastDays(WEEKS_KEPT, (history, { store, day }) => {
      const open = WEEKDAYS.map((_, weekday) =>
        openSlotsOnWeekday(store.openHours, weekday).map((time) => toMinutes(time) / SLOT_MINUTES),
      );
      return forecastWeek(history, day, open);
    });
  }

  async forecast(storeId: string, weekday: number): Promise<Versioned<Forecast>> {
    const chain = await this.history.chainNow();
    const now = (): StoreNow => this.history.storeNow(chain, activeStore(chain.known, storeId));
    const build = async (): Promise<Forecast> => {
      const { bars, weeks } = (await this.weekOf(now()))[weekday]!;
      return { slots: bars.map(withTime), weeks };
    };
    return { key: storeId.toLowerCase() + weekday, version: chain.version, exactly: () => now().version, build };
  }
}
