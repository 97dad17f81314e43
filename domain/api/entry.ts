import { z } from 'zod';
import { ENTRY_STATES, PAUSE_MINUTES, STOP_REASONS, STOP_STATES, type Stopped as StoppedFields } from '../entry.ts';
import { EditedVersion, Id, Instant } from './common.ts';

const MAX_STORES = 10_000;

/** A store's entry is paused, or has ended for the day. It opens again by itself at `until`. */
export const Stopped = z.object({
  state: z.enum(STOP_STATES),
  reason: z.enum(STOP_REASONS).nullable(),
  until: Instant,
}) satisfies z.ZodType<StoppedFields>;

/** Body of `PUT /operator/stores/{id}/entry`. `ended` lasts for the rest of that day's hours. */
export const EntryInput = z
  .object({
    state: z.enum(ENTRY_STATES),
    /** How long a pause lasts. */
    minutes: z.int().min(PAUSE_MINUTES.min).max(PAUSE_MINUTES.max).optional(),
    reason: z.enum(STOP_REASONS).nullish(),
    version: EditedVersion,
  })
  .refine(({ state, minutes }) => state !== 'paused' || minutes !== undefined, {
    path: ['minutes'],
    message: `A pause needs its length, from ${PAUSE_MINUTES.min} to ${PAUSE_MINUTES.max} minutes`,
    params: { reason: 'required' },
  });
export type EntryInput = z.infer<typeof EntryInput>;

/** Body of `PUT /operator/entry`. Its `version` is the highest of those stores' own. */
export const ChainEntryInput = EntryInput.safeExtend({ storeIds: z.array(Id).min(1).max(MAX_STORES) });
export type ChainEntryInput = z.infer<typeof ChainEntryInput>;

/** `GET /operator/entry`. A store that is not listed has never stopped its entry, and has version 0. */
export const EntryList = z.object({
  stores: z.array(z.object({ storeId: Id, stopped: Stopped.nullable(), version: z.int() })),
});
export type EntryList = z.infer<typeof EntryList>;
