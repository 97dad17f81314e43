import { strings } from './strings';

export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** The server understood and said no. */
  | { kind: 'refused'; status: number; code: string; message: string }
  /** The server, or something in front of it, is in trouble. */
  | { kind: 'broken' };

/** Narrows what RTK Query or `unwrap()` hands back, which may also be a thrown error. */
export function toFailure(error: unknown): ApiFailure {
  return typeof error === 'object' && error !== null && 'kind' in error ? (error as ApiFailure) : { kind: 'broken' };
}

export function isUnreachable(failure: ApiFailure): boolean {
  return failure.kind === 'offline' || failure.kind === 'timeout';
}

export function describeFailure(failure: ApiFailure): string {
  return failure.kind === 'refused' ? failure.message : strings.common.failure[failure.kind];
}
