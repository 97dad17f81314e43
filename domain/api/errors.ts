import type { ChildAgeBand } from '../vocabulary.ts';
import type { ImportProblem } from './importProblems.ts';
import type { InputProblem } from './inputProblems.ts';

type None = Record<string, never>;

/** What the server depends on. */
export type Service = 'database' | 'disk' | 'signIn' | 'pictures' | 'stations';

export type Findable = 'route' | 'file' | 'store' | 'ticket' | 'voucher' | 'model' | 'operator' | 'key' | 'comment';

export type PictureFault =
  | { reason: 'empty' | 'not_a_picture' | 'heic' | 'damaged' }
  /** `megapixels` is the most that a picture of this kind may have. */
  | { reason: 'too_many_pixels'; width: number; height: number; megapixels: number };

/** Every error code of the API, with the values that a client needs to word it. */
export interface ErrorValues {
  // Any route
  invalid_input: { problems: InputProblem[] };
  unauthenticated: None;
  email_unverified: None;
  forbidden: None;
  not_found: { what: Findable };
  rate_limited: { seconds: number };
  idempotency_key_reused: None;
  record_changed: None;
  update_required: { least: string; storeUrl: string };
  unavailable: { service: Service };
  /** Only from `/healthz`. */
  database_newer: None;
  internal: None;

  // HTTP itself
  bad_request: None;
  request_timeout: None;
  payload_too_large: None;
  uri_too_long: None;
  unsupported_media_type: None;
  precondition_failed: None;
  range_not_satisfiable: None;
  request_header_fields_too_large: None;
  not_built: { name: string };

  // Tickets and surveys
  bad_barcode: None;
  unknown_store: None;
  inactive_store: None;
  not_today: None;
  unknown_ticket: None;
  ticket_used: None;
  /** The Idempotency-Key came with another body before, and added this ticket. */
  key_reused: { ticketId: string; barcode: string; forChild: boolean; childAgeBand: ChildAgeBand | null };
  daily_limit: { limit: number };
  too_many_refusals: None;
  not_open_yet: None;
  ticket_expired: None;
  /** `sameAnswers` is false when the scores or comment sent now are not those that were stored. */
  already_answered: { stampId: string; month: string; sameAnswers: boolean };

  // Draws
  draw_already_run: { month: string };
  month_not_over: { month: string };
  no_prizes: { month: string };
  voucher_redeemed: None;
  voucher_not_redeemed: None;
  prizes_changed: { by: string | null };
  rules_changed: { by: string | null };

  // Stores
  unknown_time_zone: None;
  code_taken: { code: string };
  code_fixed: { code: string };
  /** `by` is null when it is not known who. */
  store_changed: { by: string | null };
  chain_changed: { by: string | null };

  // Roles, keys, stations and models
  /** An earlier try with this Idempotency-Key made the feed key, which cannot be shown again. */
  key_already_made: { id: string };
  last_admin: None;
  feed_busy: None;
  search_busy: None;
  bad_picture: PictureFault;

  // Uploads and imports
  file_too_large: { megabytes: number } | { problem: ImportProblem };
  unreadable_file: { problem: ImportProblem };
  bad_options: { problem: ImportProblem };
  /** `count` may exceed the number listed in `rows`. */
  invalid_rows: { count: number };
  preview_outdated: None;
  abandoned: None;
}

export type ErrorCode = keyof ErrorValues;

/** A code with its values. Checking `code` narrows `values`. */
export type CodedError<Code extends ErrorCode = ErrorCode> = {
  [Each in Code]: { code: Each; values: ErrorValues[Each] };
}[Code];

export type RowProblem = { row: number; column: string | null; message: string } & ImportProblem;

/** The body of every error. `message` is English, for programs and logs. Empty `values` are left out. */
export interface ErrorReply {
  error: CodedError & { message: string; rows?: RowProblem[] };
}
