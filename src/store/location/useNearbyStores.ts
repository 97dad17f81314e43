import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import type { Store } from '#domain/api/stores';
import { rankByDistance, type Point, type Ranked } from '#domain/geo';
import { useOnForeground } from '../../utils/hooks/useOnForeground';
import type { Remote } from '../../utils/remote';
import { useAppDispatch, useAppSelector } from '../hooks';
import { selectSettings } from '../settings/slice';
import { useStores } from '../stores/hooks';
import { selectStoreCopy } from '../stores/slice';
import type { RootState } from '../types';
import { locate, selectPosition } from './slice';

/** Where distances are measured from. `station` is null for the phone's own position. */
export interface Origin extends Point {
  station: string | null;
}

const selectStation = createSelector(
  (state: RootState) => selectSettings(state).stationName,
  (state: RootState) => selectSettings(state).stationLat,
  (state: RootState) => selectSettings(state).stationLon,
  // A station's name is saved with its whole address after it.
  (name, lat, lon): Origin | null =>
    lat === null || lon === null ? null : { lat, lon, station: name?.split(',')[0] ?? '' },
);

export const selectOrigin = createSelector(selectPosition, selectStation, (position, station): Origin | null =>
  position ? { ...position, station: null } : station,
);

const selectRankedStores = createSelector(
  (state: RootState) => selectStoreCopy(state)?.data,
  selectOrigin,
  (stores, origin) => stores && rankByDistance(stores, origin),
);

/** Every store, nearest first. It never waits for a fix: the saved station, or the alphabet, serves until one comes. */
export function useNearbyStores(inFront: boolean): Remote<Ranked<Store>[]> {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (inFront) void dispatch(locate({ onTap: false }));
  }, [inFront, dispatch]);
  useOnForeground(() => {
    if (inFront) void dispatch(locate({ onTap: false }));
  });
  return { ...useStores(inFront), data: useAppSelector(selectRankedStores) };
}
