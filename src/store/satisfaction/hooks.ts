import { createSelector } from '@reduxjs/toolkit';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import { DEFAULT_PROFILE } from '#domain/profile';
import { MINUTE_MS } from '#domain/time';
import type { Remote } from '../../utils/remote';
import { useRemote } from '../api/useRemote';
import { useAppSelector } from '../hooks';
import { selectSettings } from '../settings/slice';
import { selectLastVerdicts } from '../stores/lastRepliesSlice';
import { usePolling } from '../stores/usePolling';
import { EVERYONE, satisfaction, type VerdictsByStore } from './endpoints';

const POLL_MS = MINUTE_MS;

/** A screen that is not in front keeps what it has, and asks again when it returns. */
export function useSatisfaction(filters: Required<SatisfactionQuery>, inFront: boolean): Remote<VerdictsByStore> {
  const { refetch } = satisfaction.useQuerySubscription(filters, usePolling(inFront, POLL_MS));
  const lastKnown = useAppSelector((state) => selectLastVerdicts(state, filters));
  return useRemote({ ...satisfaction.useQueryState(filters), refetch }, lastKnown);
}

/** What the customer has chosen, since what is left at its default is no filter. Null when that is nothing. */
export const selectOwnFilters = createSelector(selectSettings, ({ gender, ageBand, preferredStyle }) => {
  const filters: Required<SatisfactionQuery> = {
    gender: gender === DEFAULT_PROFILE.gender ? '' : gender,
    ageBand: ageBand ?? '',
    style: preferredStyle === DEFAULT_PROFILE.preferredStyle ? '' : preferredStyle,
  };
  return Object.values(filters).some(Boolean) ? filters : null;
});

export function useGoodForYou(inFront: boolean): (storeId: string) => boolean {
  const filters = useAppSelector(selectOwnFilters);
  const { data } = useSatisfaction(filters ?? EVERYONE, inFront && filters !== null);
  return (storeId) => filters !== null && data?.[storeId]?.goodForYou === true;
}
