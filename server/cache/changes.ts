import { sql } from 'drizzle-orm';
import type { Clock } from '../clock.ts';
import type { Database } from '../db/database.ts';
import { revisions } from '../db/schema/revisions.ts';
import { Fresh } from './fresh.ts';

/** The kinds of data that processes cache. `samples` is the wait history of days that are over. */
export type Topic = 'stores' | 'samples' | 'models' | 'draws';
export type Revisions = Partial<Record<Topic, number>>;

/** A change is promised to show within a second. The rest of that second is left for rebuilding the reply. */
export const FRESHNESS_MS = 800;

/** Tells every process that these topics changed. It locks their counters, so call it last in a transaction. */
export async function markChanged(tx: Database, topics: Topic[]): Promise<void> {
  await tx
    .insert(revisions)
    .values(topics.toSorted().map((topic) => ({ topic, revision: 1 })))
    .onConflictDoUpdate({ target: revisions.topic, set: { revision: sql`${revisions.revision} + 1` } });
}

/** This process's view of what has changed in the database. */
export class Changes {
  private readonly latest: Fresh<Revisions>;

  constructor(
    private readonly db: Database,
    clock: Clock,
  ) {
    const query = db.select().from(revisions).prepare('revisions');
    this.latest = new Fresh(clock, FRESHNESS_MS, async () =>
      Object.fromEntries((await query.execute()).map(({ topic, revision }) => [topic, revision])),
    );
  }

  revisions(): Revisions | Promise<Revisions> {
    return this.latest.get();
  }

  /** Runs a transaction whose effect shows at once in this process, and within a second in the others. */
  async commit<Result>(topics: Topic[], work: (tx: Database) => Promise<Result>): Promise<Result> {
    const result = await this.db.transaction(async (tx) => {
      const outcome = await work(tx);
      await markChanged(tx, topics);
      return outcome;
    });
    this.latest.expire();
    return result;
  }
}
