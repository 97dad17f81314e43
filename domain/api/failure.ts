import type { CodedError, ErrorCode, ErrorReply, RowProblem, Service } from './errors.ts';

/** A newer server may send a code that is not among these, so wording needs a fallback. */
export type RefusalCode = Exclude<ErrorCode, 'unavailable' | 'internal'>;

/** The server understood and said no. Nothing was changed. */
export type Refusal<Code extends RefusalCode = RefusalCode> = CodedError<Code> & {
  kind: 'refused';
  status: number;
  rows?: RowProblem[];
};

/** Every way in which a request ends without its data. It holds none of the server's prose. */
export type Failure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** The server, or something in front of it, is in trouble. `service` is what it said that it could not reach. */
  | { kind: 'broken'; service?: Service }
  | Refusal;

/** Reads an error reply. Anything but the API's own shape, such as a proxy's error page, is `broken`. */
export function failureOfReply(status: number, body: unknown): Failure {
  const error = (body as Partial<ErrorReply> | null | undefined)?.error;
  if (error?.code === 'unavailable') return { kind: 'broken', service: error.values?.service };
  if (typeof error?.code !== 'string' || error.code === 'internal' || status >= 500) return { kind: 'broken' };
  const { code, values = {}, rows } = error;
  return { kind: 'refused', status, code, values, ...(rows && { rows }) } as Refusal;
}

/** Narrows what RTK Query or `unwrap()` hands back, which may also be a thrown error. */
export function toFailure(error: unknown): Failure {
  return typeof error === 'object' && error !== null && 'kind' in error ? (error as Failure) : { kind: 'broken' };
}

/** The refusal, if the error is one and has one of these codes. With no codes, any refusal. */
export function refusalOf<Code extends RefusalCode>(error: unknown, ...codes: Code[]): Refusal<Code> | undefined {
  const failure = toFailure(error);
  const matches = failure.kind === 'refused' && (codes.length === 0 || codes.includes(failure.code as Code));
  return matches ? (failure as Refusal<Code>) : undefined;
}

export function isUnreachable(error: unknown): boolean {
  const { kind } = toFailure(error);
  return kind === 'offline' || kind === 'timeout';
}
