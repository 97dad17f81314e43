import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { Id, Instant, requiredText } from './common.ts';

/** Body of `POST /operator/feed-keys`. With no store, the key speaks for the chain. */
export const FeedKeyInput = z.object({ name: requiredText(LIMITS.feedKeyNameLength), storeId: Id.nullish() });
export type FeedKeyInput = z.infer<typeof FeedKeyInput>;

/** The only time that the key is shown. */
export const NewFeedKey = z.object({ id: Id, key: z.string() });
export type NewFeedKey = z.infer<typeof NewFeedKey>;

export const FeedKey = z.object({
  id: Id,
  name: z.string(),
  storeId: Id.nullable(),
  createdAt: Instant,
  createdBy: z.string(),
  /** To within a minute. */
  lastUsedAt: Instant.nullable(),
});
export type FeedKey = z.infer<typeof FeedKey>;

/** `GET /operator/feed-keys`: those in force, newest first. */
export const FeedKeyList = z.object({ keys: z.array(FeedKey) });
export type FeedKeyList = z.infer<typeof FeedKeyList>;
