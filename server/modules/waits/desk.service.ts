import type { EntryInput } from '#domain/api/entry';
import type { DeskView, LiveInput } from '#domain/api/waits';
import { LIVE_WAIT_FRESH_MS } from '#domain/liveWait';
import type { Context } from '../../context.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { storeTimeAt } from '../../storeTime.ts';
import type { Actor } from '../../writes.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { findStore } from '../stores/service.ts';
import * as queries from './desk.queries.ts';
import { EntryService } from './entry.service.ts';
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
    const { known, store } = await this.anyStore(storeId);
    return this.viewOf(known, store, await this.read(store.id));
  }

  /** A typed count also becomes the sample of its half hour. */
  async enter(storeId: string, { waiting, cutting, entry }: LiveInput): Promise<DeskView> {
    const { known, store } = await this.anyStore(storeId);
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

  private viewOf(known: KnownStores, store: StoreRow, { count, heardMs }: queries.DeskState): DeskView {
    const feed = heardMs
      ? {
          lastHeardAt: new Date(heardMs).toISOString(),
          isOverridden: count?.minutes === null,
          problem: count?.problem ?? null,
        }
      : null;
    return { ...this.live.view(known, store, count ?? undefined), feed, version: this.entry.versionAt(store.id) };
  }

  private async anyStore(id: string): Promise<{ known: KnownStores; store: StoreRow }> {
    const known = await this.directory.get();
    // A store that another process has only just added is not in the directory yet.
    return { known, store: known.byId.get(id) ?? (await findStore(this.context.db, id)) };
  }
}
