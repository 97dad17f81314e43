import { sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Clock } from '../clock.ts';
import type { Database } from '../db/database.ts';
import { revisions } from '../db/schema/revisions.ts';
import { Fresh } from './fresh.ts';

/** The kinds of data that processes cache. `samples` is the wait history of days that are over. */
export type Topic = 'stores' | 'entry' | 'samples' | 'models' | 'draws' | 'appStatus';
/** A revision is only ever compared for equality. */
export type Revisions = Partial<Record<Topic, string>>;
type Follower = (revisions: Revisions) => Promise<void>;

/** A change is promised to show within a second. The rest of that second is left for rebuilding the reply. */
export const FRESHNESS_MS = 800;

/** A restore adds constraints last, each under a new id. So what was read from half-restored tables is dropped. */
const NEWEST_CONSTRAINT = sql`(select max(oid::int8) from pg_constraint where connamespace = 'public'::regnamespace)`;

/** Tells every process that these topics changed. It locks their rows, so call it last in a transaction. */
export async function markChanged(tx: Database, topics: Topic[]): Promise<void> {
  if (topics.length === 0) return;
  // Not a count, which would reach the same number again after a restore.
  const revision = randomInt(2 ** 47);
  await tx
    .insert(revisions)
    .values(topics.toSorted().map((topic) => ({ topic, revision })))
    .onConflictDoUpdate({ target: revisions.topic, set: { revision } });
}

/** This process's view of what has changed in the database. */
export class Changes {
  private readonly latest: Fresh<Revisions>;
  private readonly followers: Follower[] = [];

  constructor(
    private readonly db: Database,
    clock: Clock,
  ) {
    const query = db
      .select({
        topic: revisions.topic,
        revision: sql<string>`concat(${NEWEST_CONSTRAINT}, '.', ${revisions.revision})`,
      })
      .from(revisions)
      .prepare('revisions');
    this.latest = new Fresh(clock, FRESHNESS_MS, async () => {
      const latest = Object.fromEntries((await query.execute()).map(({ topic, revision }) => [topic, revision]));
      for (const catchUp of this.followers) await catchUp(latest);
      return latest;
    });
  }

  /** Revisions are given out only once this has caught up with them, so that no reader waits while it does. */
  follow(catchUp: Follower): void {
    this.followers.push(catchUp);
    this.latest.expire();
  }

  revisions(): Promise<Revisions> {
    return this.latest.get();
  }

  /**
   * Runs a transaction whose effect shows at once in this process, and within a second in the others.
   * An operator's write goes through `Writes`, which also checks the role.
   */
  async commit<Result>(topics: Topic[], work: (tx: Database) => Promise<Result>): Promise<Result> {
    const result = await this.db.transaction(async (tx) => {
      const outcome = await work(tx);
      await markChanged(tx, topics);
      return outcome;
    });
    if (topics.length > 0) await this.latest.renew();
    return result;
  }
}
