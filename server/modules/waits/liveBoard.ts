import { sql } from 'drizzle-orm';
import type { LiveList } from '#domain/api/waits';
import { FRESHNESS_MS } from '../../cache/changes.ts';
import { Fresh } from '../../cache/fresh.ts';
import type { Clock } from '../../clock.ts';
import { prepareRows, type Database } from '../../db/database.ts';

type Count = LiveList['live'][number];

export interface LiveCounts {
  /** Changes whenever a count does. */
  serial: number;
  /** An unchanged count stays the same object. */
  byStore: Map<string, Count>;
}

/** Every store's count, in memory, at most a second behind the database. */
export class LiveBoard {
  private readonly counts: Fresh<LiveCounts>;
  private serial = 0;

  constructor(db: Database, clock: Clock) {
    // One JSON value is read several times faster than a row for each store.
    const load = prepareRows<{ counts: [storeId: string, waiting: number, updatedAt: string][] | null }>(
      db,
      'live_counts',
      sql`select json_agg(json_build_array(
        store_id, waiting, to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
      )) as counts from live_waits`,
    );
    this.counts = new Fresh(clock, FRESHNESS_MS, async (previous) => {
      const [loaded] = await load();
      const byStore = new Map<string, Count>();
      let unchanged = 0;
      for (const [storeId, waiting, updatedAt] of loaded?.counts ?? []) {
        const known = previous?.byStore.get(storeId);
        const isSame = known?.waiting === waiting && known.updatedAt === updatedAt;
        byStore.set(storeId, isSame ? known : { storeId, waiting, updatedAt, cutting: null, minutes: null });
        if (isSame) unchanged += 1;
      }
      const isSame = previous?.byStore.size === unchanged && byStore.size === unchanged;
      return isSame ? previous : { serial: ++this.serial, byStore };
    });
  }

  get(): Promise<LiveCounts> {
    return this.counts.get();
  }

  /** Makes a count just written here show at once. */
  noteWrite(): void {
    this.counts.expire();
  }
}
