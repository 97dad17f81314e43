import isEqual from 'lodash/isEqual.js';
import { Chain, ChainSettings, type ChainUpdate, type Holiday } from '#domain/api/chain';
import { LIMITS } from '#domain/limits';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { invalidField, Refusal } from '../../refusals.ts';
import { requireVersion } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import * as queries from './queries.ts';

const UNSET: queries.StoredSettings = {
  name: '',
  supportContact: '',
  stylistLanguage: null,
  minutesPerCut: 12,
  policies: { privacy: {}, terms: {} },
  version: 0,
  updatedBy: null,
};

/** The chain's settings and its holiday calendar. Both are cached under the `stores` topic. */
export class ChainService {
  constructor(private readonly context: Context) {}

  async settings(): Promise<ChainSettings> {
    return ChainSettings.parse((await queries.readSettings(this.context.db)) ?? UNSET);
  }

  async publicSettings(): Promise<Chain> {
    return Chain.parse(await this.settings());
  }

  update(actor: Actor, { version, ...changes }: ChainUpdate): Promise<ChainSettings> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      await lockUntilCommit(tx, 'chain');
      const current = (await queries.readSettings(tx)) ?? UNSET;
      const next = { ...current, ...changes };
      // What is already stored is no conflict.
      if (isEqual(next, current)) return current;
      requireVersion(version, current.version, new Refusal('chain_changed', { by: current.updatedBy }));
      const saved = { ...next, version: current.version + 1, updatedBy: actor.by };
      await queries.saveSettings(tx, saved);
      await recordAudit(tx, actor, 'chain_changed', {});
      return saved;
    });
  }

  holidays(db: Database = this.context.db): Promise<Holiday[]> {
    return queries.allHolidays(db);
  }

  /** Adds or renames dates, inside a commit on the `stores` topic. */
  async saveHolidays(tx: Database, holidays: Holiday[]): Promise<void> {
    if (holidays.length === 0) return;
    await lockUntilCommit(tx, 'holidays');
    await queries.saveHolidays(tx, [...new Map(holidays.map((day) => [day.date, day])).values()]);
    const limit = LIMITS.holidays;
    if ((await queries.countHolidays(tx)) > limit) {
      throw invalidField('holidays', `The calendar holds at most ${limit} dates`, { reason: 'too_many', limit });
    }
  }

  addHolidays(actor: Actor, holidays: Holiday[]): Promise<Holiday[]> {
    const dates = [...new Set(holidays.map(({ date }) => date))].sort();
    const [from, to] = [dates[0], dates.at(-1)];
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      await this.saveHolidays(tx, holidays);
      if (from && to) await recordAudit(tx, actor, 'holidays_saved', { count: dates.length, from, to });
      return this.holidays(tx);
    });
  }

  removeHoliday(actor: Actor, date: string): Promise<void> {
    return this.context.writes.commit(actor, ['stores'], async (tx) => {
      if (await queries.deleteHoliday(tx, date)) await recordAudit(tx, actor, 'holiday_removed', { date });
    });
  }
}
