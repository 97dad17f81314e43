import { createSelector } from '@reduxjs/toolkit';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import { MINUTE_MS } from '#domain/time';
import type { Remote } from '../../utils/remote';
import { useRemote } from '../api/useRemote';
import { useAppSelector } from '../hooks';
import { selectChosenProfile } from '../settings/slice';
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

/** Null for someone who has said nothing about themselves. */
export const selectOwnFilters = createSelector(selectChosenProfile, (chosen) =>
  Object.values(chosen).some(Boolean) ? chosen : null,
);

export function useGoodForYou(inFront: boolean): (storeId: string) => boolean {
  const filters = useAppSelector(selectOwnFilters);
  const { data } = useSatisfaction(filters ?? EVERYONE, inFront && filters !== null);
  return (storeId) => filters !== null && data?.[storeId]?.goodForYou === true;
}
