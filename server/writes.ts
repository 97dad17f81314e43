import { and, eq, lt } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Operator } from '#domain/api/operators';
import { DAY_MS } from '#domain/time';
import type { Changes, Topic } from './cache/changes.ts';
import { lockUntilCommit, type Database } from './db/database.ts';
import { operatorReplies as replies, operators } from './db/schema/operators.ts';
import { Refusal } from './refusals.ts';

const KEEP_REPLIES_MS = DAY_MS;

/** The operator who is making a change. Routes get it from `context.actorOf(request)`. */
export interface Actor {
  by: string;
  /** By the server's clock. */
  at: Date;
  /** Whether someone with this role may do what was asked. */
  isAllowed(operator: Operator): boolean;
  idempotencyKey?: string;
}

type Work<Result> = (tx: Database) => Promise<Result>;

/** Refuses an actor who has lost the role, and makes a revocation wait for the end of this transaction. */
export async function confirmRole(tx: Database, { by, isAllowed }: Actor): Promise<void> {
  const [operator] = await tx.select().from(operators).where(eq(operators.email, by)).for('share');
  if (!operator || !isAllowed(operator)) throw new Refusal('forbidden');
}

const fingerprintOf = (input: unknown): string => hash('sha256', JSON.stringify(input), 'base64url');

/** What `Writes.once` gave for this actor's key, if it has been used. */
export async function earlierResult<Result>(db: Database, actor: Actor, input: unknown): Promise<Result | undefined> {
  if (!actor.idempotencyKey) return undefined;
  const [earlier] = await db
    .select()
    .from(replies)
    .where(and(eq(replies.by, actor.by), eq(replies.key, actor.idempotencyKey)));
  if (earlier && earlier.fingerprint !== fingerprintOf(input)) throw new Refusal('idempotency_key_reused');
  return earlier?.result as Result | undefined;
}

/** The transactions in which operators change things. */
export class Writes {
  constructor(private readonly changes: Changes) {}

  /** The role is checked last, so that a long job neither outlives a revocation nor holds one up. */
  commit<Result>(actor: Actor, topics: Topic[], work: Work<Result>): Promise<Result> {
    return this.changes.commit(topics, async (tx) => {
      const result = await work(tx);
      await confirmRole(tx, actor);
      return result;
    });
  }

  /**
   * `commit`, for a write that must not happen twice. Sent again with the same Idempotency-Key and `input`, it gives
   * the first result, which is stored as JSON for at least a day: so no dates in it, and no secrets.
   */
  once<Result extends object>(actor: Actor, topics: Topic[], input: unknown, work: Work<Result>): Promise<Result> {
    const { by, at, idempotencyKey: key } = actor;
    if (!key) return this.commit(actor, topics, work);
    return this.commit(actor, topics, async (tx) => {
      await lockUntilCommit(tx, `reply ${by} ${key}`);
      const earlier = await earlierResult<Result>(tx, actor, input);
      if (earlier) return earlier;
      const result = await work(tx);
      await tx.delete(replies).where(and(eq(replies.by, by), lt(replies.at, new Date(at.getTime() - KEEP_REPLIES_MS))));
      await tx.insert(replies).values({ by, key, at, fingerprint: fingerprintOf(input), result });
      return result;
    });
  }
}
