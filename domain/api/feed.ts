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
  /** To within an hour. */
  lastUsedAt: Instant.nullable(),
});
export type FeedKey = z.infer<typeof FeedKey>;

/** `GET /operator/feed-keys`: those in force, newest first. */
export const FeedKeyList = z.object({ keys: z.array(FeedKey) });
export type FeedKeyList = z.infer<typeof FeedKeyList>;

export const EVENT_TYPES = ['issued', 'started', 'finished', 'cancelled'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const MAX_EVENTS = 500;
const MAX_ALIVE = 20_000;

/** ISO 8601 also lets a machine leave out the seconds, and the colon of its offset. */
const MachineTime = z
  .string()
  .overwrite((at) => at.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(Instant);

export const FeedEvent = z.object({ barcode: z.string(), type: z.enum(EVENT_TYPES), at: MachineTime });
export type FeedEvent = z.infer<typeof FeedEvent>;

/** Body of `POST /feed/events`. Entries are checked one by one, so that a bad one does not spoil the rest. */
export const FeedBatch = z
  .object({
    events: z
      .array(z.unknown().describe('{barcode, type: issued | started | finished | cancelled, at: an ISO 8601 time}'))
      .max(MAX_EVENTS)
      .nullish(),
    alive: z.array(z.unknown().describe('The code of a store whose machine is working')).max(MAX_ALIVE).nullish(),
  })
  // A machine drops its batch on a 200, so events sent under another name would be lost.
  .refine(({ events, alive }) => events ?? alive, { path: ['events'], message: 'Send a list of events, or alive' });
export type FeedBatch = z.infer<typeof FeedBatch>;

export const RejectionCode = z.enum([
  'invalid_event',
  'bad_barcode',
  'unknown_store',
  'wrong_store',
  'too_old',
  'too_early',
  'wrong_day',
  'day_full',
]);
export type RejectionCode = z.infer<typeof RejectionCode>;

/** Why a store's ticket machine cannot be believed. */
export const FEED_PROBLEMS = ['clock', 'no_starts', 'no_issues', 'numbers_reused', 'rejected'] as const;
export const FeedProblem = z.enum(FEED_PROBLEMS);
export type FeedProblem = z.infer<typeof FeedProblem>;

const Rejections = z.array(z.object({ index: z.int(), code: RejectionCode }));

export const FeedReceipt = z.object({
  accepted: z.int(),
  repeated: z.int(),
  rejected: Rejections,
  /** Present when an entry of `alive` was not taken. */
  rejectedAlive: Rejections.optional(),
});
export type FeedReceipt = z.infer<typeof FeedReceipt>;
