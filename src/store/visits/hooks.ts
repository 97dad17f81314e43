import { skipToken } from '@reduxjs/toolkit/query';
import type { DrawResult } from '#domain/api/draws';
import type { Ticket } from '#domain/api/tickets';
import { DAY_MS } from '#domain/time';
import type { Remote } from '../../utils/remote';
import { useRemote } from '../api/useRemote';
import { useServerNow } from '../clock/serverNow';
import { useAppSelector } from '../hooks';
import { selectAccount } from '../session/slice';
import { useStampSheetQuery, useTicketsQuery, type StampSheet } from './endpoints';
import { selectSeenResults, selectSheetCopy, selectTicketsCopy } from './slice';

// An older result is no news to someone who has just signed in on another device.
const RESULT_IS_NEWS_FOR_MS = 31 * DAY_MS;

// Both hooks show the stored copy, which a scan or an answer changes at once.

export function useTickets(): Remote<Ticket[]> {
  const query = useTicketsQuery(useAppSelector(selectAccount)?.uid ?? skipToken);
  return useRemote<Ticket[]>({ ...query, currentData: undefined }, useAppSelector(selectTicketsCopy));
}

export function useStampSheet(): Remote<StampSheet> {
  const uid = useAppSelector(selectAccount)?.uid;
  const query = useStampSheetQuery(uid ?? skipToken, { refetchOnMountOrArgChange: true });
  return useRemote<StampSheet>({ ...query, currentData: undefined }, useAppSelector(selectSheetCopy));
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
