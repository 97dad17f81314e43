import { createSelector } from '@reduxjs/toolkit';
import type { Point } from '#domain/geo';
import { selectSettings } from '../settings/slice';
import type { RootState } from '../types';
import { selectPosition } from './slice';

/** Where distances are measured from. `station` is null for the phone's own position. */
export interface Origin extends Point {
  station: string | null;
}

export const selectStation = createSelector(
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
