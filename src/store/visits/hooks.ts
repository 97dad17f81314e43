import { skipToken } from '@reduxjs/toolkit/query';
import type { DrawResult } from '#domain/api/draws';
import { DAY_MS, SECOND_MS } from '#domain/time';
import type { ShownTicket } from '../../utils/format/ticket';
import type { Remote } from '../../utils/remote';
import { useRemote } from '../api/useRemote';
import { useServerNow } from '../clock/serverNow';
import { useAppSelector } from '../hooks';
import { selectAccount } from '../session/slice';
import { usePolling } from '../stores/usePolling';
import { useStampSheetQuery, useTicketsQuery, visitsApi, type StampSheet } from './endpoints';
import { selectTickets } from './selectTickets';
import { selectSeenResults, selectSheetCopy, selectTicketsCopy } from './slice';

// An older result is no news to someone who has just signed in on another device.
const RESULT_IS_NEWS_FOR_MS = 31 * DAY_MS;

const VOUCHER_POLL_MS = 4 * SECOND_MS;

// Both hooks show the stored copy, which a scan or an answer changes at once.

export function useTickets(): Remote<ShownTicket[]> {
  const query = useTicketsQuery(useAppSelector(selectAccount)?.uid ?? skipToken);
  const [copy, data] = [useAppSelector(selectTicketsCopy), useAppSelector(selectTickets)];
  return useRemote<ShownTicket[]>({ ...query, currentData: undefined }, copy && { ...copy, data });
}

export function useStampSheet(): Remote<StampSheet> {
  const uid = useAppSelector(selectAccount)?.uid;
  const query = useStampSheetQuery(uid ?? skipToken, { refetchOnMountOrArgChange: true });
  return useRemote<StampSheet>({ ...query, currentData: undefined }, useAppSelector(selectSheetCopy));
}

/** Reads the sheet every few seconds while staff may redeem a voucher on it, or an admin take that back as a slip. */
export function useFollowVouchers(inFront: boolean): void {
  const uid = useAppSelector(selectAccount)?.uid;
  const now = useServerNow(DAY_MS);
  const mayChange = ({ outcome, redeemedAt }: DrawResult): boolean =>
    outcome === 'won' && (!redeemedAt || now - Date.parse(redeemedAt) < DAY_MS);
  const hasVoucher = !!useAppSelector(selectSheetCopy)?.data.draws.some(mayChange);
  visitsApi.endpoints.stampSheet.useQuerySubscription(
    uid ?? skipToken,
    usePolling(inFront && hasVoucher, VOUCHER_POLL_MS),
  );
}

/** Results that have been revealed and that this device has not yet shown. */
export function useUnseenResults(): DrawResult[] {
  const now = useServerNow(DAY_MS);
  const seen = useAppSelector(selectSeenResults);
  return (useAppSelector(selectSheetCopy)?.data.draws ?? []).filter(
    ({ month, revealedAt, redeemedAt }) =>
      revealedAt && !redeemedAt && !seen.includes(month) && now - Date.parse(revealedAt) < RESULT_IS_NEWS_FOR_MS,
  );
}
