import type { AppStatus, LeastVersionInput, NoticeInput } from '#domain/api/appStatus';
import { unmetLeast, type Platform } from '#domain/appVersion';
import { recordAudit } from '../../audit.ts';
import { Derived } from '../../cache/derived.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { invalidField, Refusal } from '../../refusals.ts';
import { requireVersion, versionOf } from '../../versions.ts';
import type { Actor } from '../../writes.ts';
import * as queries from './queries.ts';

const withVersion = <Fields extends object>(fields: Fields): Fields & { version: number } => ({
  ...fields,
  version: versionOf(fields),
});

/** What the chain tells its apps: the least version of each, and one notice. */
export class AppStatusService {
  private readonly kept = new Derived<{ revision?: string }, AppStatus>();

  constructor(private readonly context: Context) {}

  async read(db: Database = this.context.db): Promise<AppStatus> {
    const notice = await queries.readNotice(db);
    const leastVersions = (await queries.allLeast(db)).map(withVersion);
    return { leastVersions, notice: notice ? withVersion(notice) : null };
  }

  /** From memory, since every request of an app asks. */
  async current(): Promise<AppStatus> {
    const { appStatus: revision } = await this.context.changes.revisions();
    return this.kept.get('', { revision }, () => this.read());
  }

  /** The refusal for an app that is too old. It is served while the setting cannot be read. */
  async refusalFor(app: { platform?: string; version: string }): Promise<Refusal | undefined> {
    const status = await this.current().catch(() => undefined);
    const unmet = status && unmetLeast(status.leastVersions, app);
    return unmet && new Refusal('update_required', { least: unmet.least, storeUrl: unmet.storeUrl });
  }

  setLeast(actor: Actor, platform: Platform, { version, ...fields }: LeastVersionInput): Promise<AppStatus> {
    return this.replaceLeast(actor, platform, version, { platform, ...fields });
  }

  replaceLeast(actor: Actor, platform: Platform, version?: number, next?: queries.StoredLeast): Promise<AppStatus> {
    return this.change(actor, async (tx) => {
      const current = (await queries.allLeast(tx)).find((row) => row.platform === platform);
      const changes = changesBetween(current, next).filter(({ field }) => field !== 'platform');
      if (changes.length === 0) return;
      requireVersion(version, versionOf(current));
      await queries.replaceLeast(tx, platform, next);
      await recordAudit(tx, actor, next ? 'least_version_set' : 'least_version_removed', { platform }, { changes });
    });
  }

  async setNotice(actor: Actor, { version, text, ...dates }: NoticeInput): Promise<AppStatus> {
    const [startsAt, endsAt] = [new Date(dates.startsAt), new Date(dates.endsAt)];
    if (endsAt <= startsAt || endsAt <= actor.at)
      throw invalidField('endsAt', 'Must be after the start, and after now');
    return this.replaceNotice(actor, version, { text, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() });
  }

  replaceNotice(actor: Actor, version?: number, next?: queries.StoredNotice): Promise<AppStatus> {
    return this.change(actor, async (tx) => {
      const current = await queries.readNotice(tx);
      const changes = changesBetween(current, next);
      if (changes.length === 0) return;
      requireVersion(version, versionOf(current));
      await queries.replaceNotice(tx, next);
      await recordAudit(tx, actor, next ? 'notice_set' : 'notice_removed', {}, { changes });
    });
  }

  private change(actor: Actor, work: (tx: Database) => Promise<void>): Promise<AppStatus> {
    return this.context.writes.commit(actor, ['appStatus'], async (tx) => {
      await lockUntilCommit(tx, 'app status');
      await work(tx);
      return this.read(tx);
    });
  }
}
