import isEmpty from 'lodash/isEmpty';
import { refusalOf } from '#domain/api/failure';
import { parseBarcode } from '#domain/barcode';
import { storeWallClock, wallClockAt } from '#domain/time';
import type { Setback } from '../api/deliver';
import { serverNow } from '../clock/serverNow';
import { selectStoreCopy } from '../stores/slice';
import type { RootState } from '../types';
import { selectPendingScans, selectSurveyDrafts, type PendingScan } from './draftsSlice';
import { selectTickets } from './selectTickets';

/** A store's machine may report a ticket late, so that is the one refusal that time can mend. */
export const isWorthRetrying = ({ fate, failure }: Setback): boolean =>
  fate !== 'refused' || !!refusalOf(failure, 'unknown_ticket');

/** The scans that have not turned up among the tickets, or did so as someone else's. */
export function scansToSettle(state: RootState): PendingScan[] {
  const isAdded = (barcode: string): boolean => selectTickets(state).some((ticket) => ticket.barcode === barcode);
  return Object.values(selectPendingScans(state)).filter(
    ({ scan, setback }) => !isAdded(scan.barcode) || refusalOf(setback.failure, 'key_reused'),
  );
}

/** Whether its day has ended at its store, after which it can no longer be added. `now` is by the server's clock. */
export function hasLapsed(state: RootState, { scan, at }: PendingScan, now: number): boolean {
  const storeCode = parseBarcode(scan.barcode)?.storeCode;
  const store = selectStoreCopy(state)?.data.find(({ code }) => code.toUpperCase() === storeCode);
  const dayOf = (time: number): string =>
    (store ? storeWallClock(store, time) : wallClockAt(time, -new Date(time).getTimezoneOffset())).date;
  return dayOf(at) < dayOf(now);
}

/** Whether signing out would lose answers, or a ticket that could still be added. */
export function hasUnsentVisits(state: RootState): boolean {
  const canBeSent = (pending: PendingScan): boolean =>
    isWorthRetrying(pending.setback) && !hasLapsed(state, pending, serverNow(state));
  return !isEmpty(selectSurveyDrafts(state)) || scansToSettle(state).some(canBeSent);
}
