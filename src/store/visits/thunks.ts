import { refusalOf } from '#domain/api/failure';
import type { ScanInput } from '#domain/api/tickets';
import { newId } from '../../utils/newId';
import { UNTRACKED } from '../api/baseQuery';
import { deliver, NO_REPLY, type Setback } from '../api/deliver';
import { serverNow } from '../clock/serverNow';
import type { AppThunk } from '../types';
import {
  answerIn,
  scanSent,
  scanSetBack,
  selectIsSending,
  selectPendingScans,
  selectSurveyDrafts,
  surveySent,
  surveySetBack,
} from './draftsSlice';
import { visitsApi } from './endpoints';

/** Resolves to null once the ticket is added. Until then, every try of a barcode counts as the same scan. */
export function scanTicket(scan: ScanInput): AppThunk<Promise<Setback | null>> {
  return async (dispatch, getState) => {
    const earlier = selectPendingScans(getState())[scan.barcode];
    const attempt = { scan, key: earlier?.key ?? newId(), at: serverNow(getState()) };
    dispatch(scanSent(attempt));
    const send = (): Promise<unknown> => dispatch(visitsApi.endpoints.scanTicket.initiate(attempt, UNTRACKED)).unwrap();
    // That refusal means that the ticket is on the account, so a later try that fails must not deny it.
    const before = refusalOf(earlier?.setback.failure, 'key_reused') ? NO_REPLY : earlier?.setback;
    const setback = await dispatch(deliver(send, before));
    if (setback) dispatch(scanSetBack({ ...attempt, setback }));
    return setback;
  };
}

/** Sends the ticket's draft. The draft goes once it is accepted, and otherwise carries its setback. */
export function submitSurvey(ticketId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const draft = selectSurveyDrafts(getState())[ticketId];
    if (!draft || selectIsSending(getState(), ticketId)) return;
    dispatch(surveySent(ticketId));
    const send = (): Promise<unknown> =>
      dispatch(visitsApi.endpoints.answerSurvey.initiate({ ticketId, answer: answerIn(draft) }, UNTRACKED)).unwrap();
    const setback = await dispatch(deliver(send, draft.setback));
    if (setback) dispatch(surveySetBack({ ticketId, setback }));
  };
}
