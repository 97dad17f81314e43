import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { distanceMetres, type Point } from '#domain/geo';
import { location } from '../../utils/device/location';
import type { LocationFailure, LocationResult } from '../../utils/device/location.types';

/** Two fixes of a phone that lies still differ by this much, which is no reason to move the map. */
const JITTER_METRES = 50;

/** Never stored, and never sent anywhere. */
interface LocationState {
  point: Point | null;
  failure: LocationFailure | null;
  isLocating: boolean;
  hasAsked: boolean;
}

/** Permission is asked for once a launch, and again only when the customer taps for it. */
export const locate = createAsyncThunk<LocationResult, { onTap: boolean }, { state: { location: LocationState } }>(
  'location/locate',
  ({ onTap }, { getState }) => location.locate({ mayAsk: onTap || !getState().location.hasAsked }),
  { condition: (_, { getState }) => !getState().location.isLocating },
);

export const locationSlice = createSlice({
  name: 'location',
  initialState: { point: null, failure: null, isLocating: false, hasAsked: false } as LocationState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locate.pending, (state) => {
        state.isLocating = true;
      })
      .addCase(locate.fulfilled, (state, { payload }) => {
        if ('failure' in payload) return { point: null, failure: payload.failure, isLocating: false, hasAsked: true };
        if (!state.point || distanceMetres(state.point, payload.point) > JITTER_METRES) state.point = payload.point;
        Object.assign(state, { failure: null, isLocating: false, hasAsked: true });
      })
      .addCase(locate.rejected, () => ({ point: null, failure: 'unavailable', isLocating: false, hasAsked: true })),
  selectors: {
    selectPosition: (state) => state.point,
    selectLocationFailure: (state) => state.failure,
  },
});

export const { selectPosition, selectLocationFailure } = locationSlice.selectors;
