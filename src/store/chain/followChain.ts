import { isFulfilled } from '@reduxjs/toolkit';
import { SECOND_MS } from '#domain/time';
import type { BackgroundTask } from '../types';
import { chainApi } from './endpoints';
import { selectChain } from './slice';

const RETRY_AFTER_MS = 15 * SECOND_MS;

/** Asks at each start, and again whenever the app returns to the front or the network comes back. */
export const followChain: BackgroundTask = ({ dispatch, getState, listen }) => {
  const asking = dispatch(chainApi.endpoints.chain.initiate());
  // A weak signal never counts as down, so it never comes back. Any other reply shows that the line works.
  listen({
    matcher: chainApi.endpoints.chain.matchRejected,
    effect: async (_failure, { cancelActiveListeners, condition }) => {
      cancelActiveListeners();
      await condition(isFulfilled(), RETRY_AFTER_MS);
      if (!selectChain(getState())) void asking.refetch();
    },
  });
  return asking.unsubscribe;
};
