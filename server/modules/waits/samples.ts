import { sql, type SQL } from 'drizzle-orm';
import { SLOT_MINUTES } from '#domain/openHours';
import { queryRows, type Database } from '../../db/database.ts';
import { waitSamples } from '../../db/schema/waits.ts';
import { wallClockIn } from '../../zones.ts';

export type WaitSample = Omit<typeof waitSamples.$inferSelect, 'isFed' | 'renewals'>;

/** Files a count under the store's own day and half hour. */
export function sampleOf(store: { id: string; timeZone: string }, atMs: number, waiting: number): WaitSample {
  const { date, minutes } = wallClockIn(store.timeZone, atMs);
  return { storeId: store.id, day: date, slot: Math.floor(minutes / SLOT_MINUTES), waiting, at: new Date(atMs) };
}

/** The samples as a table named `given`, for a FROM clause. */
export function givenSamples(samples: WaitSample[]): SQL {
  const column = (pick: (sample: WaitSample) => unknown): unknown => sql.param(samples.map(pick));
  return sql`
    unnest(
      ${column((sample) => sample.storeId)}::uuid[], ${column((sample) => sample.day)}::date[],
      ${column((sample) => sample.slot)}::smallint[], ${column((sample) => sample.waiting)}::smallint[],
      ${column((sample) => sample.at.toISOString())}::timestamptz[]
    ) with ordinality as given (store_id, day, slot, waiting, at, position)`;
}

/**
 * Stores samples in one statement. In each slot the latest stands, so saving them again changes nothing.
 * Samples of days that are over reach cached forecasts only with a change of the `samples` topic.
 */
export async function saveSamples(tx: Database, samples: WaitSample[]): Promise<{ created: number; updated: number }> {
  const [counts] = await queryRows<{ created: number; updated: number }>(
    tx,
    sql`
      with written as (
        insert into wait_samples as kept (store_id, day, slot, waiting, at)
        select distinct on (store_id, day, slot) store_id, day, slot, waiting, at
        from ${givenSamples(samples)}
        order by store_id, day, slot, at desc, position desc
        on conflict (store_id, day, slot) do update set waiting = excluded.waiting, at = excluded.at
        where excluded.at > kept.at or (excluded.at = kept.at and excluded.waiting <> kept.waiting)
        returning xmax = 0 as is_new
      )
      select count(*) filter (where is_new)::int as created, count(*) filter (where not is_new)::int as updated
      from written`,
  );
  return counts ?? { created: 0, updated: 0 };
}
