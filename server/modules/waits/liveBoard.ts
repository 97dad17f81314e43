import { FRESHNESS_MS } from '../../cache/changes.ts';
import { Fresh } from '../../cache/fresh.ts';
import type { Clock } from '../../clock.ts';
import type { Count, CountReader, StoredCount } from './live.queries.ts';

/** The latest count of each store that has one. */
export interface Counts {
  /** Goes up whenever a count changes. */
  readonly revision: number;
  of(storeId: string): Count | undefined;
}

/**
 * A copy of `live_waits` in memory, which only ever holds what it has read from there. It looks for changes at least
 * once a second, and reads only those: taking in every row each time would hold up requests.
 */
export class LiveBoard implements Counts {
  revision = 0;
  private readonly rows = new Map<string, StoredCount & { reading: number }>();
  private readonly checked: Fresh<Counts>;
  /** Numbers the readings as they begin, so that a slow one cannot undo a later one. */
  private readings = 0;

  constructor(
    clock: Clock,
    private readonly reader: CountReader,
  ) {
    this.checked = new Fresh(clock, FRESHNESS_MS, () => this.readChanges().then(() => this));
  }

  /** At most a second behind the database. */
  counts(): Promise<Counts> {
    return this.checked.get();
  }

  of(storeId: string): Count | undefined {
    return this.rows.get(storeId)?.count;
  }

  /** Await this after a commit that changed these stores' counts, and this process shows them at once. */
  async reread(storeIds: string[]): Promise<void> {
    const reading = ++this.readings;
    try {
      this.put(await this.reader.ofStores(storeIds), reading);
    } catch {
      // The write stands all the same. The next reader looks again, and gets the error if it lasts.
      this.checked.expire();
    }
  }

  private async readChanges(): Promise<void> {
    const reading = ++this.readings;
    const held = Array.from(this.rows.values(), ({ fingerprint }) => fingerprint);
    const { changed, gone } = await this.reader.differingFrom(held);
    this.put(changed, reading);
    for (const [storeId, row] of this.rows) {
      if (row.reading > reading || !gone.has(row.fingerprint)) continue;
      this.rows.delete(storeId);
      this.revision += 1;
    }
  }

  private put(found: StoredCount[], reading: number): void {
    for (const { count, fingerprint } of found) {
      const kept = this.rows.get(count.storeId);
      if (kept && kept.reading > reading) continue;
      this.rows.set(count.storeId, { count, fingerprint, reading });
      if (kept?.fingerprint !== fingerprint) this.revision += 1;
    }
  }
}
