import compact from 'lodash/compact.js';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { FeedKeyInput, FeedKeyList, NewFeedKey } from '#domain/api/feed';
import { HOUR_MS } from '#domain/time';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import { invalidField, Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';
import { findStore } from '../stores/service.ts';
import * as queries from './keys.queries.ts';

/** The prefix is what lets logs and crash reports be scrubbed of it. */
export const newKey = (): string => `feed_${randomBytes(32).toString('base64url')}`;

/** A key is 256 random bits, so a fast hash is enough. */
export const hashOfKey = (key: string): string => hash('sha256', key, 'base64url');

/** The store that a key speaks for, or null for the whole chain. */
export interface FeedCaller {
  storeId: string | null;
}

export class FeedKeyService {
  private readonly byHash: ReturnType<typeof queries.keysByHash>;

  constructor(private readonly context: Context) {
    this.byHash = queries.keysByHash(context.db);
  }

  /** Asks the database each time, so that a revocation holds at once in every process. */
  async authenticate(key: string): Promise<FeedCaller> {
    const [found] = await this.byHash(hashOfKey(key));
    if (!found) throw new Refusal('unauthenticated', {}, { message: 'This feed key is unknown or has been revoked' });
    const nowMs = this.context.clock.now();
    if (Math.abs(nowMs - (found.lastUsedAt?.getTime() ?? 0)) >= HOUR_MS) {
      // Requests that were looked up together share the row, so one of them writes.
      found.lastUsedAt = new Date(nowMs);
      await queries.updateKey(this.context.db, found.id, { lastUsedAt: found.lastUsedAt });
    }
    return found;
  }

  async list(): Promise<FeedKeyList> {
    const keys = await queries.keysInForce(this.context.db);
    return {
      keys: keys.map(({ id, name, storeId, createdAt, createdBy, lastUsedAt }) => ({
        ...{ id, name, storeId, createdBy },
        createdAt: createdAt.toISOString(),
        lastUsedAt: lastUsedAt?.toISOString() ?? null,
      })),
    };
  }

  async create(actor: Actor, { name, storeId }: FeedKeyInput): Promise<NewFeedKey> {
    const [id, key] = [randomUUID(), newKey()];
    // The result is stored for a repeat, so the key stays out of it.
    const made = await this.context.writes.commit(actor, [], async (tx) => {
      const store = storeId && (await findStore(tx, storeId).catch(refuseStore));
      const row = { id, name, storeId, hash: hashOfKey(key), createdAt: actor.at, createdBy: actor.by };
      await queries.insertKey(tx, row);
      await recordAudit(
        tx,
        actor,
        'feed_key_created',
        { name, store: store ? store.code : null },
        { storeIds: compact([storeId]) },
      );
      return { id };
    });
    if (made.id !== id) throw new Refusal('key_already_made', made);
    return { id, key };
  }

  revoke(actor: Actor, id: string): Promise<void> {
    return this.context.writes.commit(actor, [], async (tx) => {
      const key = await queries.lockKey(tx, id);
      if (!key) throw new Refusal('not_found', { what: 'key' });
      if (key.revokedAt) return;
      await queries.updateKey(tx, id, { revokedAt: actor.at });
      const store = key.storeId && (await findStore(tx, key.storeId)).code;
      await recordAudit(tx, actor, 'feed_key_revoked', { name: key.name, store }, { storeIds: compact([key.storeId]) });
    });
  }
}

function refuseStore(error: unknown): never {
  throw error instanceof Refusal
    ? invalidField('storeId', 'This store does not exist', { reason: 'unknown_id' })
    : error;
}
