import { ErrorReply } from '#domain/api/common';
import { SECOND_MS } from '#domain/time';
import { t } from './strings';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export type Refusal = { kind: 'refused'; status: number } & ErrorReply['error'];

/** Every way in which a request ends without its data. */
export type Failure = { kind: 'offline' | 'timeout' | 'broken' } | Refusal;

/** Reads an error reply. Anything but the API's own shape, such as a proxy's error page, is `broken`. */
export function failureOfReply(status: number, body: unknown): Failure {
  const reply = ErrorReply.safeParse(body);
  return reply.success ? { kind: 'refused', status, ...reply.data.error } : { kind: 'broken' };
}

function asFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null && 'kind' in error ? (error as Failure) : { kind: 'broken' };
}

export function refusalOf(error: unknown): Refusal | undefined {
  const failure = asFailure(error);
  return failure.kind === 'refused' ? failure : undefined;
}

export function isUnreachable(error: unknown): boolean {
  return ['offline', 'timeout'].includes(asFailure(error).kind);
}

export function failureMessage(error: unknown): string {
  const failure = asFailure(error);
  return failure.kind === 'refused' ? failure.message : t(`errors.${failure.kind}`);
}
