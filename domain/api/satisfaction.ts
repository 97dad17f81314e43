import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { AGE_BANDS, FACES, GENDERS, QUESTIONS, STYLES } from '../vocabulary.ts';
import { filterOf, Id, Month, requiredText } from './common.ts';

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

const FeedbackMonth = z.object({
  month: Month,
  /** To one decimal, in the order of the questions. */
  means: z.array(z.number()).length(QUESTIONS.length),
  /** Since the month before: 0 when under a tenth of a point, and null when that month is hidden. */
  changes: z.array(z.number()).length(QUESTIONS.length).nullable(),
  /** Without those that an admin has hidden. */
  commentCount: z.int(),
  /** The first page. */
  comments: z.array(z.string()),
  /** Only for admins. */
  hiddenComments: z.array(z.string()).optional(),
});

/** `GET /operator/stores/{id}/feedback`: finished months, newest first. */
export const Feedback = z.object({
  months: z.array(FeedbackMonth),
  /** Those with fewer than five people: last month, and any other since the first that is shown. */
  hiddenMonths: z.array(Month),
});
export type Feedback = z.infer<typeof Feedback>;

export const CommentsParams = z.object({ id: Id, month: Month });
export const CommentsQuery = z.object({ page: z.coerce.number().int().min(1).max(1_000_000).default(1) });

/** `GET /operator/stores/{id}/feedback/{month}/comments`. A month that is hidden or not over has none. */
export const CommentPage = z.object({ comments: z.array(z.string()), nextPage: z.int().nullable() });
export type CommentPage = z.infer<typeof CommentPage>;

/** Body of `PUT /operator/stores/{id}/feedback/{month}/hidden`. A comment is known by its words, and has no id. */
export const CommentHiding = z.object({ comment: requiredText(LIMITS.commentLength), hidden: z.boolean() });
export type CommentHiding = z.infer<typeof CommentHiding>;
