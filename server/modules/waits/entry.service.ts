import type { ChainEntryInput, EntryInput, EntryList } from '#domain/api/entry';
import { endOfDaysHours, type Stopped } from '#domain/entry';
import type { Holidays } from '#domain/openHours';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { auditedStores, recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { mapSharingTime } from '../../pacing.ts';
import { requireVersion } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import { instantIn, wallClockIn } from '../../zones.ts';
import { StoreDirectory } from '../stores/directory.ts';
import * as queries from './entry.queries.ts';
import type { EntryRow } from './entry.queries.ts';

/** Longer than the feed takes late events. */
const KEEP_MS = 60 * DAY_MS;
/** The process that stopped the entry may have a clock that is ahead of this one's. */
const CLOCK_SLACK_MS = MINUTE_MS;

function stopOf(row: EntryRow | undefined, nowMs: number): Stopped | null {
  if (!row || row.state === 'open') return null;
  const isInForce = row.startsAt.getTime() - CLOCK_SLACK_MS <= nowMs && nowMs < row.endsAt.getTime();
  return isInForce ? { state: row.state, reason: row.reason, until: row.endsAt.toISOString() } : null;
}

function endOf({ state, minutes = 0 }: EntryInput, store: StoreRow, at: Date, holidays: Holidays): Date {
  if (state !== 'ended') return new Date(at.getTime() + (state === 'paused' ? minutes * MINUTE_MS : 0));
  const now = wallClockIn(store.timeZone, at.getTime());
  return instantIn(store.timeZone, { date: now.date, minutes: endOfDaysHours(store.openHours, now, holidays) });
}

function audit(tx: Database, actor: Actor, input: EntryInput, changed: StoreRow[]): Promise<void> {
  const { state, minutes = 0, reason = null } = input;
  const stores = auditedStores(changed);
  const details = { storeIds: changed.map(({ id }) => id) };
  if (state === 'paused') return recordAudit(tx, actor, 'entry_paused', { stores, minutes, reason }, details);
  if (state === 'ended') return recordAudit(tx, actor, 'entry_ended', { stores, reason }, details);
  return recordAudit(tx, actor, 'entry_reopened', { stores }, details);
}

/**
 * Today's entry. Each store's latest change is held in memory, and caught up together with the directory: so what is
 * read here is as new as the stores that the caller has just asked for.
 */
export class EntryService {
  private readonly directory: StoreDirectory;
  private kept?: { revision?: string; latest: Map<string, EntryRow> };

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    const inTurn = oneAtATime();
    context.changes.follow(({ entry }) => inTurn(() => this.catchUp(entry)));
  }

  get revision(): string | undefined {
    return this.kept?.revision;
  }

  stopAt(storeId: string): Stopped | null {
    return stopOf(this.kept?.latest.get(storeId), this.context.clock.now());
  }

  /** When the store's latest stop ended, or will. It is 0 if there has been none. */
  stoppedUntilMs(storeId: string): number {
    return this.kept?.latest.get(storeId)?.endsAt.getTime() ?? 0;
  }

  /** Goes up with each change at the store, and past every other store's. */
  versionAt(storeId: string): number {
    return this.kept?.latest.get(storeId)?.id ?? 0;
  }

  async list(): Promise<EntryList> {
    const { all } = await this.directory.get();
    const stores = all.map(({ id }) => ({ storeId: id, stopped: this.stopAt(id), version: this.versionAt(id) }));
    return { stores: stores.filter(({ version }) => version > 0) };
  }

  /** At all of the stores, or at none. */
  async set(actor: Actor, { storeIds: given, ...input }: ChainEntryInput): Promise<void> {
    const { writes } = this.context;
    const { holidays } = await this.directory.get();
    const storeIds = [...new Set(given.map((id) => id.toLowerCase()))];
    const stores: StoreRow[] = [];
    for (const id of storeIds) stores.push(await this.directory.store(id));

    await writes.commit(actor, ['entry'], async (tx) => {
      await queries.lockEntry(tx);
      const latest = await queries.latestEntries(tx, storeIds);
      requireVersion(input.version, Math.max(0, ...Array.from(latest.values(), ({ id }) => id)));
      const { state, reason = null } = input;
      const { at } = actor;
      const changed = stores.filter(({ id }) => state !== 'open' || stopOf(latest.get(id), at.getTime()));
      if (changed.length === 0) return;

      const rows = await mapSharingTime(changed, (store) => ({
        storeId: store.id,
        state,
        reason: state === 'open' ? null : reason,
        startsAt: at,
        endsAt: endOf(input, store, at, holidays),
      }));
      await queries.replaceEntries(tx, rows, { at, forgetBefore: new Date(at.getTime() - KEEP_MS) });
      await audit(tx, actor, input, changed);
    });
  }

  private async catchUp(revision: string | undefined): Promise<void> {
    if (this.kept && this.kept.revision === revision) return;
    this.kept = { revision, latest: await queries.latestEntries(this.context.db) };
  }
}
