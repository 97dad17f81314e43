import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import { distanceMetres, type Point } from '#domain/geo';
import { HOUR_MS } from '#domain/time';
import { location } from '../../utils/device/location';
import type { LocationFailure, LocationResult } from '../../utils/device/location.types';

/** Two fixes of a phone that lies still differ by this much, which is no reason to move the map. */
const JITTER_METRES = 50;
/** Through a slow fix, the last position is a better guess than the saved station for this long. */
const POSITION_LASTS_MS = HOUR_MS;

/** Never stored, and never sent anywhere. */
interface LocationState {
  point: Point | null;
  /** When the point was last confirmed, by the phone's clock. */
  fixedAt: number;
  /** Why there is no point. */
  failure: LocationFailure | null;
  isLocating: boolean;
  hasAsked: boolean;
}

/** Permission is asked for once a launch, and again only when the customer taps for it. */
export const locate = createAsyncThunk<
  LocationResult & { at: number },
  { onTap: boolean },
  { state: { location: LocationState } }
>(
  'location/locate',
  async ({ onTap }, { getState }) => {
    const result = await location.locate({ mayAsk: onTap || !getState().location.hasAsked });
    return { ...result, at: Date.now() };
  },
  { condition: (_, { getState }) => !getState().location.isLocating },
);

export const locationSlice = createSlice({
  name: 'location',
  initialState: { point: null, fixedAt: 0, failure: null, isLocating: false, hasAsked: false } as LocationState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(locate.pending, (state) => {
        state.isLocating = true;
      })
      .addCase(locate.fulfilled, (state, { payload }) => {
        Object.assign(state, { isLocating: false, hasAsked: true });
        if ('point' in payload) {
          if (!state.point || distanceMetres(state.point, payload.point) > JITTER_METRES) state.point = payload.point;
          Object.assign(state, { fixedAt: payload.at, failure: null });
        } else if (payload.failure !== 'timedOut' || !state.point || payload.at - state.fixedAt > POSITION_LASTS_MS) {
          Object.assign(state, { point: null, failure: payload.failure });
        }
      })
      .addCase(locate.rejected, (state) => {
        Object.assign(state, { point: null, failure: 'unavailable', isLocating: false, hasAsked: true });
      }),
  selectors: {
    selectPosition: (state) => state.point,
    selectLocationFailure: (state) => state.failure,
  },
});

export const { selectPosition, selectLocationFailure } = locationSlice.selectors;
