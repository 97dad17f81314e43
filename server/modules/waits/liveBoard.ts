import { SECOND_MS } from '#domain/time';
import { FRESHNESS_MS } from '../../cache/changes.ts';
import { Fresh } from '../../cache/fresh.ts';
import type { Clock } from '../../clock.ts';
import type { Bookmark, Count, CountReader } from './live.queries.ts';

/** How many stores a process may list and compress for its own writes: what a chain of 600 needs at its peak. */
const LISTED_PER_SECOND = 15_000;
const LISTED_IN_A_BURST = 60_000;

type Listener = (before: Count, after: Count | undefined) => void;

/** Every store's count, in memory: this process's writes at once, and those of others within a second. */
export class LiveBoard {
  /** How often the feed has changed a half hour that is over, at any store. */
  pastChanges = 0;
  private readonly stored: Fresh<ReadonlyMap<string, Count>>;
  private readonly byStore = new Map<string, Count>();
  /** Written here. Another process may have overtaken them, so the next load checks that they stand. */
  private readonly unconfirmed = new Map<string, { serial: number; writer: string }>();
  private readonly listeners: Listener[] = [];
  private bookmark?: Bookmark;
  /** Puts loads and writes in order. */
  private serial = 0;
  private lastLoad = 0;
  private lastLoadedChange = 0;
  private lastWrite = 0;
  private listed = { atOnce: 0, lagging: '', write: 0, allowance: LISTED_IN_A_BURST, atMs: 0 };

  constructor(
    clock: Clock,
    private readonly read: CountReader,
  ) {
    this.stored = new Fresh(clock, FRESHNESS_MS, () => this.load().then(() => this.byStore));
  }

  counts(): Promise<ReadonlyMap<string, Count>> {
    return this.stored.get();
  }

  holds(count: Count): boolean {
    return this.byStore.get(count.storeId) === count;
  }

  onReplaced(listener: Listener): void {
    this.listeners.push(listener);
  }

  /** Call it once the transaction `writer` has committed the counts. */
  show(counts: Count[], writer: string): void {
    const write = { serial: (this.lastWrite = ++this.serial), writer };
    for (const count of counts) {
      this.put(count.storeId, count);
      this.unconfirmed.set(count.storeId, write);
    }
  }

  /**
   * When the whole list must be rebuilt: at once for this process's writes, and otherwise within a second. Rebuilding
   * for each of thousands of writes a second would take all of a process, so past the allowance a write waits for the
   * next load, like one from another process.
   */
  listVersion(second: number): { atOnce: number; lagging: string } {
    const { listed, byStore, lastLoadedChange, lastWrite } = this;
    const lagging = `${second} ${lastLoadedChange}`;
    if (lagging !== listed.lagging || lastWrite !== listed.write) {
      const atMs = performance.now();
      const earned = ((atMs - listed.atMs) / SECOND_MS) * LISTED_PER_SECOND;
      const allowance = Math.min(LISTED_IN_A_BURST, listed.allowance + earned) - byStore.size;
      if (allowance >= 0 || lagging !== listed.lagging) {
        const atOnce = allowance >= 0 ? lastWrite : listed.atOnce;
        this.listed = { atOnce, lagging, write: lastWrite, allowance: Math.max(0, allowance), atMs };
      }
    }
    return this.listed;
  }

  private put(storeId: string, count: Count | undefined): void {
    const before = this.byStore.get(storeId);
    if (before?.history !== count?.history || before?.today !== count?.today) this.pastChanges += 1;
    if (count) this.byStore.set(storeId, count);
    else this.byStore.delete(storeId);
    if (before) for (const listener of this.listeners) listener(before, count);
  }

  private async load(): Promise<void> {
    const { byStore, unconfirmed } = this;
    const serial = ++this.serial;
    const held = { storeIds: [...unconfirmed.keys()], writers: Array.from(unconfirmed.values(), (it) => it.writer) };
    const { counts, ...bookmark } = await this.read(this.bookmark, held);
    if (serial < this.lastLoad) return;
    // What is left was written after the load began, and is newer than what it saw.
    for (const [storeId, write] of unconfirmed) if (write.serial < serial) unconfirmed.delete(storeId);
    const isWhole = bookmark.table !== this.bookmark?.table;
    if (isWhole) for (const storeId of byStore.keys()) if (!unconfirmed.has(storeId)) this.put(storeId, undefined);
    for (const count of counts) if (!unconfirmed.has(count.storeId)) this.put(count.storeId, count);
    if (isWhole || counts.length + held.storeIds.length > 0) this.lastLoadedChange = serial;
    [this.bookmark, this.lastLoad] = [bookmark, serial];
  }
}
