import { SECOND_MS } from '#domain/time';
import { FRESHNESS_MS } from '../../cache/changes.ts';
import { Fresh } from '../../cache/fresh.ts';
import type { Clock } from '../../clock.ts';
import type { Count } from './live.queries.ts';

/** How many stores a process may list and compress for its own writes: what a chain of 600 needs at its peak. */
const LISTED_PER_SECOND = 15_000;
const LISTED_IN_A_BURST = 60_000;

interface Loaded {
  /** Cleared by a write, after which the counts are no longer what it says. */
  json?: string;
  byStore: Map<string, Count>;
  serial: number;
}

/** Every store's count, in memory: this process's writes at once, and those of others within a second. */
export class LiveBoard {
  private readonly stored: Fresh<Loaded>;
  /** For each load under way, the writes that it began too early to be sure of seeing. */
  private readonly writesSince = new Set<Count[]>();
  private current: Loaded = { byStore: new Map(), serial: 0 };
  private serial = 0;
  private lastWrite = 0;
  private listed = { basis: '', write: 0, allowance: LISTED_IN_A_BURST, atMs: 0 };

  constructor(clock: Clock, load: () => Promise<string>) {
    this.stored = new Fresh(clock, FRESHNESS_MS, async () => {
      const [writes, serial]: [Count[], number] = [[], ++this.serial];
      this.writesSince.add(writes);
      const json = await load().finally(() => this.writesSince.delete(writes));
      if (json !== this.current.json && serial > this.current.serial) {
        const counts = [...(JSON.parse(json) as Count[]), ...writes];
        const byStore = new Map(counts.map((count) => [count.storeId, count]));
        this.current = { json: writes.length === 0 ? json : undefined, byStore, serial };
      }
      return this.current;
    });
  }

  async counts(): Promise<ReadonlyMap<string, Count>> {
    await this.stored.get();
    return this.current.byStore;
  }

  /** Call it once the counts are committed. */
  show(counts: Count[]): void {
    for (const count of counts) this.current.byStore.set(count.storeId, count);
    for (const writes of this.writesSince) counts.forEach((count) => writes.push(count));
    this.current.json = undefined;
    this.lastWrite = ++this.serial;
  }

  /**
   * Changes when the whole list must be rebuilt: with the counts, or with `others`, which is all else that it shows.
   * Rebuilding for each of thousands of writes a second would take all of a process, so past the allowance a write
   * waits for the next load, like one from another process.
   */
  listVersion(others: string): string {
    const { listed, current, lastWrite } = this;
    const basis = `${others} ${current.serial}`;
    if (basis !== listed.basis || lastWrite !== listed.write) {
      const atMs = performance.now();
      const earned = ((atMs - listed.atMs) / SECOND_MS) * LISTED_PER_SECOND;
      const allowance = Math.min(LISTED_IN_A_BURST, listed.allowance + earned) - current.byStore.size;
      if (allowance >= 0 || basis !== listed.basis) {
        this.listed = { basis, write: lastWrite, allowance: Math.max(0, allowance), atMs };
      }
    }
    return `${basis} ${this.listed.write}`;
  }
}
