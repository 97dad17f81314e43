import { selectAccount } from '../session/slice';
import type { BackgroundTask } from '../types';
import { visitsApi } from './endpoints';

/** Keeps the tickets current on every screen, because the survey alerts are set from them. */
export const followTickets: BackgroundTask = ({ dispatch, getState, listen }) => {
  let subscription: { unsubscribe(): void } | undefined;
  listen({
    predicate: (_action, now, before) => selectAccount(now)?.uid !== selectAccount(before)?.uid,
    effect: () => {
      subscription?.unsubscribe();
      const uid = selectAccount(getState())?.uid;
      subscription = uid ? dispatch(visitsApi.endpoints.tickets.initiate(uid)) : undefined;
    },
  });
};
