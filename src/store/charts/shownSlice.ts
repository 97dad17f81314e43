import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Chart } from '../../utils/chart/chart';
import { storedSlice } from '../persistence/storedSlice';
import { selectCharts } from './slice';

/** More than one is kept, since the latest may be of a chart that was deleted or never saved. */
const SHOWINGS_KEPT = 10;

interface Showing {
  chartId: string;
  at: number;
}

interface ShownState {
  /** The latest comes first. */
  showings: Showing[];
  /** The ticket after whose survey keeping the cut was last offered. */
  offeredFor: string | null;
}

const initialState: ShownState = { showings: [], offeredFor: null };

/** Stored apart from the charts, so that showing one never writes them all again. */
const shownSlice = createSlice({
  name: 'chartsShown',
  initialState,
  reducers: {
    chartShown(state, { payload }: PayloadAction<Showing>) {
      const others = state.showings.filter(({ chartId }) => chartId !== payload.chartId);
      state.showings = [payload, ...others].slice(0, SHOWINGS_KEPT);
    },
    keepingOffered(state, { payload: ticketId }: PayloadAction<string>) {
      state.offeredFor = ticketId;
    },
  },
  selectors: {
    selectShowings: (state) => state.showings,
    selectOfferedFor: (state) => state.offeredFor,
  },
});

export const { chartShown, keepingOffered } = shownSlice.actions;
export const { selectOfferedFor } = shownSlice.selectors;

export const selectLastShown = createSelector(shownSlice.selectors.selectShowings, selectCharts, (showings, charts) => {
  for (const { chartId, at } of showings) {
    const chart = charts.find(({ id }) => id === chartId);
    if (chart) return { chart, at };
  }
  return undefined;
});

/** The chart last shown, then the rest from the latest saved. */
export const selectListedCharts = createSelector(selectCharts, selectLastShown, (charts, last) =>
  last ? [last.chart, ...charts.filter((chart) => chart !== last.chart)] : charts,
);

/** A chart made since the last showing, such as a cut that was kept, was made for this visit. */
export const selectChartToShow = createSelector(
  selectCharts,
  selectLastShown,
  (charts, last): Chart | undefined =>
    charts.find(({ createdAt }) => !last || Date.parse(createdAt) > last.at) ?? last?.chart,
);

export const storedChartsShown = storedSlice(shownSlice.reducer, {
  fields: ['showings', 'offeredFor'],
  migrations: [],
  isValid: ({ showings }) => Array.isArray(showings) && showings.every((showing) => typeof showing?.at === 'number'),
  disposable: true,
});
