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
  /** The request, by which a repeat is known. An upload has none, since only its service reads the file. */
  asked?: unknown;
}

type Work<Result> = (tx: Database) => Promise<Result>;

/** Refuses an actor who has lost the role, and makes a revocation wait for the end of this transaction. */
export async function confirmRole(tx: Database, { by, isAllowed }: Actor): Promise<void> {
  const [operator] = await tx.select().from(operators).where(eq(operators.email, by)).for('share');
  if (!operator || !isAllowed(operator)) throw new Refusal('forbidden');
}

const fingerprintOf = (input: unknown): string => hash('sha256', JSON.stringify(input), 'base64url');

/** What `doOnce` gave for this actor's key, if it has been used. */
export async function earlierResult<Result>(db: Database, actor: Actor, input: unknown): Promise<Result | undefined> {
  if (!actor.idempotencyKey) return undefined;
  const [earlier] = await db
    .select()
    .from(replies)
    .where(and(eq(replies.by, actor.by), eq(replies.key, actor.idempotencyKey)));
  if (earlier && earlier.fingerprint !== fingerprintOf(input)) throw new Refusal('idempotency_key_reused');
  return earlier?.result as Result | undefined;
}

/**
 * Sent again with the same Idempotency-Key and `input`, a write gives its first result. That is stored as JSON for at
 * least a day: so no dates in it, and no secrets.
 */
export async function doOnce<Result>(tx: Database, actor: Actor, input: unknown, work: Work<Result>): Promise<Result> {
  const { by, at, idempotencyKey: key } = actor;
  if (!key || input === undefined) return work(tx);
  await lockUntilCommit(tx, `reply ${by} ${key}`);
  const earlier = await earlierResult<Result>(tx, actor, input);
  if (earlier !== undefined) return earlier;
  const result = await work(tx);
  await tx.delete(replies).where(and(eq(replies.by, by), lt(replies.at, new Date(at.getTime() - KEEP_REPLIES_MS))));
  await tx.insert(replies).values({ by, key, at, fingerprint: fingerprintOf(input), result: result ?? {} });
  return result;
}

/** The transactions in which operators change things. Each is safe to send again: see `doOnce`. */
export class Writes {
  constructor(private readonly changes: Changes) {}

  commit<Result>(actor: Actor, topics: Topic[], work: Work<Result>): Promise<Result> {
    return this.once(actor, topics, actor.asked, work);
  }

  /** `commit`, where a repeat is known by `input` and not by the request. */
  once<Result>(actor: Actor, topics: Topic[], input: unknown, work: Work<Result>): Promise<Result> {
    return this.changes.commit(topics, async (tx) => {
      const result = await doOnce(tx, actor, input, work);
      // Last, so that a long job neither outlives a revocation nor holds one up.
      await confirmRole(tx, actor);
      return result;
    });
  }
}
