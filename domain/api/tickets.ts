import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { CHILD_AGE_BANDS, QUESTIONS, TICKET_STATES } from '../vocabulary.ts';
import { Id, Instant, Month, text } from './common.ts';
import { Translations } from './stores.ts';
import { Minutes } from './waits.ts';

/**
 * Body of `POST /tickets`. Refusals: 422 `bad_barcode`, `unknown_store`, `inactive_store`, `not_today`,
 * `unknown_ticket`; 409 `ticket_used`, `key_reused`; 429 `daily_limit`, `too_many_refusals`.
 * An accepted scan sent again with the same Idempotency-Key returns its ticket.
 */
export const ScanInput = z
  .object({
    barcode: text(LIMITS.barcodeLength),
    forChild: z.boolean(),
    childAgeBand: z.enum(CHILD_AGE_BANDS).nullish(),
  })
  .refine((scan) => !scan.forChild || scan.childAgeBand, {
    path: ['childAgeBand'],
    message: "Give the child's age band",
  });
export type ScanInput = z.infer<typeof ScanInput>;

/** A ticket's place in the line. `passed` is one that the line moved on without. */
export const Turn = z.object({
  state: z.enum(['waiting', 'passed', 'cutting', 'done']),
  /** The people before it, while it is waiting. */
  ahead: z.int().nullable(),
  /** From now to its start, while it is waiting. `low` is what to come back by. */
  minutes: Minutes.nullable(),
});
export type Turn = z.infer<typeof Turn>;

export const Ticket = z.object({
  id: Id,
  storeId: Id,
  storeName: z.string(),
  storeTranslations: Translations,
  barcode: z.string(),
  /** The day of the visit at the store, "YYYY-MM-DD". */
  date: z.iso.date(),
  /** Digits, without leading zeros. */
  number: z.string(),
  /** Whether the store's ticket machine had reported it when it was scanned. */
  verified: z.boolean(),
  forChild: z.boolean(),
  childAgeBand: z.enum(CHILD_AGE_BANDS).nullable(),
  state: z.enum(TICKET_STATES),
  scannedAt: Instant,
  opensAt: Instant,
  expiresAt: Instant,
  /** The first month that its stamp can be for: the store's, when the survey opens. */
  stampMonth: Month,
  /** Null at an unconnected store, and while its count is stale or its machine has a problem. */
  turn: Turn.nullable(),
});
export type Ticket = z.infer<typeof Ticket>;

/** `GET /tickets`, newest first. */
export const TicketList = z.object({ tickets: z.array(Ticket) });
export type TicketList = z.infer<typeof TicketList>;

/** `GET /turns`: those of `GET /tickets` that are not null, for a client that follows the line. */
export const TurnList = z.object({ turns: z.array(z.object({ ticketId: Id, turn: Turn })) });
export type TurnList = z.infer<typeof TurnList>;

/** Body of `POST /tickets/{id}/answers`. Refusals: 409 `not_open_yet`, `ticket_expired`, `already_answered`. */
export const AnswerInput = z.object({
  scores: z.array(z.int().min(1).max(5)).length(QUESTIONS.length),
  comment: text(LIMITS.commentLength).nullish(),
});
export type AnswerInput = z.infer<typeof AnswerInput>;

export const AnswerReply = z.object({ stamp: z.object({ id: Id, month: Month }) });
export type AnswerReply = z.infer<typeof AnswerReply>;

export const Stamp = z.object({ id: Id, month: Month, createdAt: Instant });
export type Stamp = z.infer<typeof Stamp>;

/** `GET /stamps`, oldest first. */
export const StampList = z.object({ stamps: z.array(Stamp), currentMonth: Month });
export type StampList = z.infer<typeof StampList>;
