import { createSlice } from '@reduxjs/toolkit';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import type { Forecast } from '#domain/api/waits';
import { forecast, type ForecastDay } from '../forecast/endpoints';
import { satisfaction, type VerdictsByStore } from '../satisfaction/endpoints';

type Replies<Data> = Partial<Record<string, { data: Data; loadedAt: number }>>;

const dayKey = ({ storeId, weekday }: ForecastDay): string => `${storeId} ${weekday}`;
const filterKey = ({ gender, ageBand, style }: SatisfactionQuery): string => `${gender} ${ageBand} ${style}`;

/**
 * Forecasts and faces as last fetched, until the app is closed. RTK Query drops what no screen is showing, after a
 * while and whenever the app returns to the front, even with no signal to fetch it again.
 */
export const lastRepliesSlice = createSlice({
  name: 'lastReplies',
  initialState: { forecasts: {} as Replies<Forecast>, verdicts: {} as Replies<VerdictsByStore> },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(forecast.matchFulfilled, (state, { payload: data, meta }) => {
        state.forecasts[dayKey(meta.arg.originalArgs)] = { data, loadedAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(satisfaction.matchFulfilled, (state, { payload: data, meta }) => {
        state.verdicts[filterKey(meta.arg.originalArgs)] = { data, loadedAt: meta.fulfilledTimeStamp };
      }),
  selectors: {
    selectLastForecast: (state, day: ForecastDay) => state.forecasts[dayKey(day)],
    selectLastVerdicts: (state, filters: SatisfactionQuery) => state.verdicts[filterKey(filters)],
  },
});

export const { selectLastForecast, selectLastVerdicts } = lastRepliesSlice.selectors;
