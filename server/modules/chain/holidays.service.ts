import isEqual from 'lodash/isEqual.js';
import type { AuditChange } from '#domain/api/audit';
import type { Holiday, HolidayInput, HolidayList, HolidayUpdate, OperatorHoliday } from '#domain/api/chain';
import { LIMITS } from '#domain/limits';
import { namesOf, renamed } from '#domain/localized';
import { recordAudit } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { invalidField } from '../../refusals.ts';
import { requireVersion, versionOf } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import * as queries from './queries.ts';
import { ChainService } from './service.ts';

type Calendar = Map<string, Holiday>;

const withVersion = (holiday: Holiday): OperatorHoliday => ({ ...holiday, version: versionOf(holiday) });

const changesOn = (date: string, before: Holiday | undefined, after?: Holiday): AuditChange[] =>
  changesBetween({ name: namesOf(before) }, { name: namesOf(after) }, { item: date });

async function lockCalendar(tx: Database): Promise<Calendar> {
  await lockUntilCommit(tx, 'holidays');
  return new Map((await queries.allHolidays(tx)).map((holiday) => [holiday.date, holiday]));
}

/** The chain's calendar, which is cached under the `stores` topic. */
export class HolidayService {
  private readonly chain: ChainService;

  constructor(private readonly context: Context) {
    this.chain = context.use(ChainService);
  }

  all(): Promise<Holiday[]> {
    return queries.allHolidays(this.context.db);
  }

  async list(db: Database = this.context.db): Promise<HolidayList> {
    return { holidays: (await queries.allHolidays(db)).map(withVersion) };
  }

  addMany(actor: Actor, holidays: HolidayInput[]): Promise<HolidayList> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      await this.saveOver(tx, actor, await lockCalendar(tx), holidays);
      return this.list(tx);
    });
  }

  save(actor: Actor, date: string, { version, ...naming }: HolidayUpdate): Promise<OperatorHoliday> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      const calendar = await lockCalendar(tx);
      requireVersion(version, versionOf(calendar.get(date)));
      const saved = await this.saveOver(tx, actor, calendar, [{ date, ...naming }]);
      return withVersion(saved.get(date)!);
    });
  }

  remove(actor: Actor, date: string, version?: number): Promise<void> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      const holiday = (await lockCalendar(tx)).get(date);
      if (!holiday) return;
      requireVersion(version, versionOf(holiday));
      await queries.deleteHoliday(tx, date);
      await recordAudit(tx, actor, 'holiday_removed', { date }, { changes: changesOn(date, holiday) });
    });
  }

  /** Gives the calendar as it then stands. */
  private async saveOver(tx: Database, actor: Actor, before: Calendar, given: HolidayInput[]): Promise<Calendar> {
    const language = await this.chain.language(tx);
    const after = new Map(before);
    for (const { date, ...naming } of given) after.set(date, { date, ...renamed(after.get(date), naming, language) });
    const limit = LIMITS.holidays;
    if (after.size > limit) {
      throw invalidField('holidays', `The calendar holds at most ${limit} dates`, { reason: 'too_many', limit });
    }

    const changed = [...after.values()].filter((holiday) => !isEqual(holiday, before.get(holiday.date)));
    const dates = changed.map(({ date }) => date).sort();
    const [from, to] = [dates[0], dates.at(-1)];
    if (!from || !to) return after;
    await queries.saveHolidays(tx, changed);
    const changes = dates.flatMap((date) => changesOn(date, before.get(date), after.get(date)));
    await recordAudit(tx, actor, 'holidays_saved', { count: dates.length, from, to }, { changes });
    return after;
  }
}
