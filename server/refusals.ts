import type { ErrorCode, ErrorReply, ErrorValues, PictureFault, RowProblem, Service } from '#domain/api/errors';
import type { InputReason } from '#domain/api/inputProblems';

const SERVICES: Record<Service, string> = {
  database: 'The database',
  disk: "The server's disk",
  signIn: 'The sign-in service',
  pictures: 'Picture storage',
  stations: 'Station search',
};

const PICTURE_FAULTS = {
  empty: 'The file is empty',
  not_a_picture: 'The file is not a JPEG, PNG, WebP or AVIF picture',
  heic: 'HEIC pictures cannot be read. Export the picture as JPEG.',
  damaged: 'The picture is damaged or incomplete',
};

const describePicture = (fault: PictureFault): string =>
  fault.reason === 'too_many_pixels'
    ? `The picture is ${fault.width} × ${fault.height}, which is more than ${fault.megapixels} megapixels`
    : PICTURE_FAULTS[fault.reason];

type Wording<Code extends ErrorCode> = [status: number, message: string | ((values: ErrorValues[Code]) => string)];

/** Each code's status and English message. */
const REFUSALS: { [Code in ErrorCode]: Wording<Code> } = {
  // Any route
  invalid_input: [422, 'The input is not valid'],
  unauthenticated: [401, 'Sign in to continue'],
  email_unverified: [403, 'Sign in with the link sent to your email address'],
  forbidden: [403, 'Your account is not allowed to do this'],
  not_found: [404, ({ what }) => `${what.charAt(0).toUpperCase()}${what.slice(1)} not found`],
  rate_limited: [429, ({ seconds }) => `Too many requests. Try again in ${seconds} s.`],
  idempotency_key_reused: [409, 'This Idempotency-Key was used for another request'],
  record_changed: [409, 'Nothing was changed: someone else changed this after you read it'],
  update_required: [426, ({ least }) => `Update the app to version ${least} or later`],
  unavailable: [503, ({ service }) => `${SERVICES[service]} cannot be reached. Try again shortly.`],
  database_newer: [503, 'A newer release has upgraded the database. Replace this process.'],
  internal: [500, 'Something went wrong on our side'],

  // HTTP itself
  bad_request: [400, 'Bad Request'],
  request_timeout: [408, 'Request Timeout'],
  payload_too_large: [413, 'Request body is too large'],
  uri_too_long: [414, 'URI Too Long'],
  unsupported_media_type: [415, 'Unsupported Media Type'],
  precondition_failed: [412, 'Precondition Failed'],
  range_not_satisfiable: [416, 'Range Not Satisfiable'],
  request_header_fields_too_large: [431, 'Request Header Fields Too Large'],
  not_built: [404, ({ name }) => `The ${name} has not been built. Run: npm run build`],

  // Tickets and surveys
  bad_barcode: [422, 'This is not a visit ticket. Its number looks like AB12-20270131-045.'],
  unknown_store: [422, 'No store has the code on this ticket'],
  inactive_store: [422, 'The store on this ticket is not in service'],
  not_today: [422, 'This ticket is not dated today. Scan tickets on the day of the visit.'],
  unknown_ticket: [422, 'The store has not reported this ticket. Check its number, or try again in a few minutes.'],
  ticket_used: [409, 'Ticket already used'],
  key_reused: [409, ({ barcode }) => `This Idempotency-Key came with another body before, and added ${barcode}`],
  daily_limit: [429, ({ limit }) => `You can scan up to ${limit} tickets a day`],
  too_many_refusals: [429, 'Too many scans were refused. Try again in an hour.'],
  not_open_yet: [409, 'This survey has not opened yet'],
  ticket_expired: [409, 'This survey has expired'],
  already_answered: [409, 'This survey has already been answered'],

  // Draws
  draw_already_run: [409, ({ month }) => `The draw for ${month} has already been run`],
  month_not_over: [422, ({ month }) => `${month} has not yet ended at every store`],
  no_prizes: [422, ({ month }) => `Set the prizes for ${month} first`],
  voucher_not_redeemed: [409, 'This voucher is not marked as redeemed'],
  voucher_redeemed: [409, 'This voucher has already been redeemed'],
  prizes_changed: [409, ({ by }) => `${by ?? 'Someone'} changed the prizes after you opened them`],
  rules_changed: [409, ({ by }) => `${by ?? 'Someone'} changed the rules after you opened them`],

  // Stores
  unknown_time_zone: [422, 'timeZone: Use an IANA name, such as Asia/Tokyo'],
  code_taken: [409, ({ code }) => `Another store already has the code ${code}`],
  code_fixed: [409, ({ code }) => `The code must stay ${code}, because tickets have been scanned with it`],
  store_changed: [409, ({ by }) => `${by ?? 'Someone'} changed this store after you opened it`],
  chain_changed: [409, ({ by }) => `${by ?? 'Someone'} changed these settings after you opened them`],

  // Roles, keys, stations and models
  key_already_made: [409, ({ id }) => `An earlier try made the key ${id}. Revoke it, and make another.`],
  last_admin: [409, 'This is the last admin. Make someone else an admin first.'],
  // Not 429: machines are told to send a batch again after any 5xx.
  feed_busy: [503, 'Too many events are waiting to be stored. Send the batch again shortly.'],
  search_busy: [429, 'Station search is busy. Try again in a moment.'],
  bad_picture: [422, describePicture],

  // Uploads and imports
  file_too_large: [413, 'The file is too large'],
  unreadable_file: [422, 'The file cannot be read'],
  bad_options: [422, 'The options do not fit the file'],
  invalid_rows: [422, 'Nothing was imported'],
  preview_outdated: [409, 'Nothing was changed: what is stored has changed since the preview. Preview it again.'],
  abandoned: [408, 'The connection was closed'],
};

interface Details {
  /** In place of the code's usual message, where the cause takes more words. */
  message?: string;
  rows?: RowProblem[];
}

type Arguments<Code extends ErrorCode> =
  ErrorValues[Code] extends Record<string, never>
    ? [values?: ErrorValues[Code], details?: Details]
    : [values: ErrorValues[Code], details?: Details];

/** An error that the caller is meant to read. Throw it from any service. */
export class Refusal<Code extends ErrorCode = ErrorCode> extends Error {
  readonly status: number;
  readonly values: ErrorValues[Code];
  readonly rows?: RowProblem[];

  constructor(
    readonly code: Code,
    ...[values = {} as ErrorValues[Code], details]: Arguments<Code>
  ) {
    const [status, message]: Wording<Code> = REFUSALS[code];
    super(details?.message ?? (typeof message === 'string' ? message : message(values as ErrorValues[Code])));
    this.status = status;
    this.values = values as ErrorValues[Code];
    this.rows = details?.rows;
  }

  get body(): ErrorReply {
    const { code, message, values, rows } = this;
    return {
      error: { code, message, values: Object.keys(values).length > 0 ? values : undefined, rows },
    } as ErrorReply;
  }
}

/** `invalid_input`, for a rule that a schema cannot hold. */
export function invalidField(field: string, message: string, why: InputReason = { reason: 'invalid' }): Refusal {
  return new Refusal('invalid_input', { problems: [{ field, ...why }] }, { message: `${field}: ${message}` });
}
