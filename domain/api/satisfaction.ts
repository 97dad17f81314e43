import { z } from 'zod';
import { AGE_BANDS, FACES, GENDERS, STYLES } from '../vocabulary.ts';
import { filterOf, Id, Month } from './common.ts';

export const SatisfactionQuery = z.object({
  gender: filterOf(GENDERS),
  ageBand: filterOf(AGE_BANDS),
  style: filterOf(STYLES),
});
export type SatisfactionQuery = z.infer<typeof SatisfactionQuery>;

/** `GET /satisfaction` */
export const Satisfaction = z.object({
  stores: z.array(z.object({ storeId: Id, face: z.enum(FACES), goodForYou: z.boolean() })),
});
export type Satisfaction = z.infer<typeof Satisfaction>;

/** `GET /operator/stores/{id}/feedback`: finished months with five people or more, newest first. */
export const Feedback = z.object({
  months: z.array(z.object({ month: Month, means: z.array(z.number()).length(5), comments: z.array(z.string()) })),
});
export type Feedback = z.infer<typeof Feedback>;
