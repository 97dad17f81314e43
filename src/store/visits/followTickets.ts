import { isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '#domain/time';
import { selectOnline } from '../network/slice';
import { deletionSetBack } from '../session/deletionSlice';
import { selectAccount, selectSession } from '../session/slice';
import { syncRequested } from '../settings/syncProfile';
import type { BackgroundTask, RootState } from '../types';
import { scanSetBack, selectSurveyDrafts, surveySetBack } from './draftsSlice';
import { visitsApi } from './endpoints';
import { scansToSettle } from './scansToSettle';
import { submitSurvey } from './thunks';

export const FIND_OUT_AFTER_MS = 10 * SECOND_MS;

function isInDoubt(state: RootState): boolean {
  const writes = [...scansToSettle(state), ...Object.values(selectSurveyDrafts(state))];
  return writes.some(({ setback }) => setback?.fate === 'unconfirmed') || selectSession(state).deleting;
}

/** Keeps the tickets current on every screen, because the survey alerts are set from them. */
export const followTickets: BackgroundTask = ({ dispatch, getState, listen }) => {
  let subscription: { unsubscribe(): void } | undefined;
  listen({
    predicate: (_action, now, before) => selectAccount(now)?.uid !== selectAccount(before)?.uid,
    effect: () => {
      subscription?.unsubscribe();
      const uid = selectAccount(getState())?.uid;
      const fetching = uid && visitsApi.endpoints.tickets.initiate(uid, { forceRefetch: true });
      subscription = fetching ? dispatch(fetching) : undefined;
    },
  });

  // A doubt is settled, and a ticket whose reply was lost gets its alert, even if the customer never tries again.
  listen({
    predicate: (action, state) =>
      isAnyOf(scanSetBack, surveySetBack, deletionSetBack)(action)
        ? action.payload.setback.fate === 'unconfirmed'
        : visitsApi.endpoints.tickets.matchRejected(action) && selectOnline(state) && isInDoubt(state),
    effect: async (_action, { cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      await delay(FIND_OUT_AFTER_MS);
      dispatch(visitsApi.util.invalidateTags(['Tickets']));
      dispatch(syncRequested());
    },
  });

  // Sending to an answered ticket changes nothing, and its reply says whether the draft is what had arrived.
  listen({
    matcher: visitsApi.endpoints.tickets.matchFulfilled,
    effect: ({ payload: tickets }) => {
      const drafts = selectSurveyDrafts(getState());
      for (const { id, state } of tickets) if (state === 'answered' && id in drafts) void dispatch(submitSurvey(id));
    },
  });
};
