import type { EntryInput } from '#domain/api/entry';
import type { DeskView, LiveInput } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { storeTimeAt } from '../../storeTime.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import * as queries from './desk.queries.ts';
import { EntryService } from './entry.service.ts';
import type { Count } from './live.queries.ts';
import { LiveService } from './live.service.ts';

/** What a store's staff see and enter. */
export class DeskService {
  private readonly directory: StoreDirectory;
  private readonly live: LiveService;
  private readonly entry: EntryService;
  private readonly read: ReturnType<typeof queries.deskReader>;
  private readonly write: ReturnType<typeof queries.deskWriter>;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.live = context.use(LiveService);
    this.entry = context.use(EntryService);
    this.read = queries.deskReader(context.db);
    this.write = queries.deskWriter(context.db);
  }

  async view(storeId: string): Promise<DeskView> {
    const [known, store] = [await this.directory.get(), await this.directory.store(storeId)];
    return this.viewOf(known, store, await this.read(store.id));
  }

  /** A typed count also becomes the sample of its half hour. */
  async enter(storeId: string, { waiting, cutting, entry }: LiveInput): Promise<DeskView> {
    const [known, store] = [await this.directory.get(), await this.directory.store(storeId)];
    const atMs = this.context.clock.now();
    const { day, slot, minute } = storeTimeAt(store, atMs);
    const written = await this.write({
      ...{ storeId: store.id, atMs, day, slot, renewals: 1 << minute },
      waiting: waiting ?? null,
      cutting: cutting ?? null,
      setsCutting: cutting !== undefined,
      keepCuttingFrom: new Date(this.live.stylistsFromMs(known, store)),
      trustMachineFrom: new Date(atMs - LIVE_WAIT_FRESH_MS),
      desk: entry?.desk ?? null,
      sequence: entry?.sequence ?? null,
    });
    if (written) await this.live.reread([store.id]);
    return this.viewOf(known, store, written ?? (await this.read(store.id)));
  }

  async setEntry(actor: Actor, storeId: string, input: EntryInput): Promise<DeskView> {
    await this.entry.set(actor, { ...input, storeIds: [storeId] });
    return this.view(storeId);
  }

  private viewOf(known: KnownStores, store: StoreRow, count: Count | undefined): DeskView {
    const feed = count?.heardMs
      ? {
          lastHeardAt: new Date(count.heardMs).toISOString(),
          isOverridden: count.minutes === null,
          problem: count.problem,
        }
      : null;
    return { ...this.live.view(known, store, count), feed, version: this.entry.versionAt(store.id) };
  }
}
