import { z } from 'zod';
import { STOP_REASONS, STOP_STATES, type Stopped as StoppedFields } from '../entry.ts';
import { Instant } from './common.ts';

/** A store's entry is paused, or has ended for the day. It opens again by itself at `until`. */
export const Stopped = z.object({
  state: z.enum(STOP_STATES),
  reason: z.enum(STOP_REASONS).nullable(),
  until: Instant,
}) satisfies z.ZodType<StoppedFields>;
