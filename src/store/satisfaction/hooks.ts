import { createSelector } from '@reduxjs/toolkit';
import isMatch from 'lodash/isMatch';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import { DEFAULT_PROFILE } from '#domain/profile';
import type { Remote } from '../../utils/remote';
import { useRemote } from '../api/useRemote';
import { useAppSelector } from '../hooks';
import { selectSettings } from '../settings/slice';
import { EVERYONE, satisfaction, type VerdictsByStore } from './endpoints';

const FRESH_SECONDS = 60;

/** A screen that is not in front keeps what it has, and asks again when it returns. */
export function useSatisfaction(filters: Required<SatisfactionQuery>, inFront: boolean): Remote<VerdictsByStore> {
  const { refetch } = satisfaction.useQuerySubscription(filters, {
    skip: !inFront,
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  return useRemote({ ...satisfaction.useQueryState(filters), refetch });
}

/** Null for someone who has said nothing about themselves, as the defaults would match mostly children's answers. */
export const selectOwnFilters = createSelector(selectSettings, ({ gender, ageBand, preferredStyle }) =>
  isMatch(DEFAULT_PROFILE, { gender, ageBand, preferredStyle })
    ? null
    : ({ gender, ageBand: ageBand ?? '', style: preferredStyle } satisfies SatisfactionQuery),
);

export function useGoodForYou(inFront: boolean): (storeId: string) => boolean {
  const filters = useAppSelector(selectOwnFilters);
  const { data } = useSatisfaction(filters ?? EVERYONE, inFront && filters !== null);
  return (storeId) => filters !== null && data?.[storeId]?.goodForYou === true;
}
