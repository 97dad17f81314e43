import { isAnyOf, isFulfilled } from '@reduxjs/toolkit';
import { isUnreachable, refusalOf, toFailure, type Failure } from '#domain/api/failure';
import { selectOnline } from '../network/slice';
import type { AppThunk } from '../types';
import { api } from './api';

/** What is known about a write that has not been accepted. */
export interface Setback {
  /** `unconfirmed` means that the server may have carried it out, and that only the reply is missing. */
  fate: 'notSent' | 'unconfirmed' | 'refused';
  /** Null once the cause has passed. */
  failure: Failure | null;
}

/** Stands from the moment that a write sets out, so that it also holds if the app is ended before the reply. */
export const NO_REPLY: Setback = { fate: 'unconfirmed', failure: { kind: 'timeout' } };

/** What a doubt comes to once a later read shows that the write never arrived. */
export const NEVER_ARRIVED: Setback = { fate: 'notSent', failure: null };

/** The signal has returned, or the server has answered. A slice then calls `forgetBadLine` on its setbacks. */
export const lineIsBack = isAnyOf(api.internalActions.onOnline, isFulfilled());

export function forgetBadLine(setback: Setback | null | undefined): void {
  if (setback && isUnreachable(setback.failure)) setback.failure = null;
}

/** These turn a request away at the door, and so say nothing of what an earlier try did. */
const isTurnedAway = (failure: Failure): boolean =>
  !!refusalOf(failure, 'unauthenticated', 'rate_limited', 'update_required');

/** Sends a write that is safe to repeat, and resolves to null once it is accepted. `earlier` is its last setback. */
export function deliver(send: () => Promise<unknown>, earlier?: Setback): AppThunk<Promise<Setback | null>> {
  return async (_dispatch, getState) => {
    const unsent = earlier?.fate === 'unconfirmed' ? 'unconfirmed' : 'notSent';
    // Only a request that never set out is sure not to have arrived.
    if (!selectOnline(getState())) return { fate: unsent, failure: { kind: 'offline' } };
    try {
      await send();
      return null;
    } catch (error) {
      const failure = toFailure(error);
      if (isTurnedAway(failure)) return { fate: unsent, failure };
      return { fate: failure.kind === 'refused' ? 'refused' : 'unconfirmed', failure };
    }
  };
}
