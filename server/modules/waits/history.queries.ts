import { sql, type SQL } from 'drizzle-orm';
import { prepareRows, queryRows, type Database } from '../../db/database.ts';
import { asJson } from '../../db/json.ts';
import type { WaitHistory } from './rules/forecast.ts';
import { WEEK_DAYS, type Renewals } from './rules/freshShare.ts';

const dateOf = (day: unknown): SQL => sql`date '1970-01-01' + ${day}::int`;

/** A store's samples from one day up to, and without, another. */
export function historyReader(db: Database): (storeId: string, from: number, until: number) => Promise<WaitHistory> {
  const { placeholder } = sql;
  const loadDays = prepareRows<{ day: number; slots: number[]; counts: number[] }>(
    db,
    'wait_history',
    sql`select day - date '1970-01-01' as day, json_agg(slot) as slots, json_agg(waiting) as counts
      from standing_samples
      where store_id = ${placeholder('storeId')}
        and day >= ${dateOf(placeholder('from'))} and day < ${dateOf(placeholder('until'))}
      group by standing_samples.day`,
  );
  return async (storeId, from, until) => {
    const history: WaitHistory = new Map();
    for (const { day, slots, counts } of await loadDays({ storeId, from, until })) {
      const bySlot: number[] = [];
      slots.forEach((slot, index) => (bySlot[slot] = counts[index]!));
      history.set(day, bySlot);
    }
    return history;
  };
}

type WeekOfSamples = Renewals & { storeId: string; peak: number | null };

/**
 * The seven days from `from`. A sample from before renewals were kept shows just its own. An import that changes a half
 * hour's count overrules its peaks too.
 */
export function weeksOfSamples(db: Database, weeks: { storeId: string; from: number }[]): Promise<WeekOfSamples[]> {
  const firstDay = sql`(${dateOf(sql`"from"`)})`;
  const inWeek = sql`store_id = "storeId" and day >= ${firstDay} and day < ${firstDay} + ${WEEK_DAYS}::int`;
  return queryRows(
    db,
    sql`select "storeId", counted.*,
        (select max(greatest(waiting, own.peak, typed_peak))
          from (select * from standing_samples where ${inWeek}) as standing
          left join (select * from wait_samples where ${inWeek}) as own using (day, slot, waiting)) as peak,
        (select json_agg(array[extract(epoch from starts_at) * 1000, extract(epoch from ends_at) * 1000])
          from entry_stops where store_id = "storeId" and ends_at > ${firstDay} - 2) as stops
      from json_to_recordset(${asJson(weeks)}) as given ("storeId" uuid, "from" int),
      lateral (
        select json_agg((day - ${firstDay}) * 48 + slot) as slots,
          json_agg(case when renewals = 0 and not is_fed then 1 << extract(minute from at)::int % 30 else renewals end)
            as renewals
        from wait_samples where ${inWeek}
      ) counted`,
  );
}
