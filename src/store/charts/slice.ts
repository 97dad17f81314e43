import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isChart, type Chart } from '../../utils/chart/chart';
import { withSpecifics } from '../../utils/chart/specifics';
import { storedSlice, type StoredData } from '../persistence/storedSlice';

interface ChartsState {
  /** The latest save comes first. */
  items: Chart[];
}

const initialState: ChartsState = { items: [] };

const chartsSlice = createSlice({
  name: 'charts',
  initialState,
  reducers: {
    chartPut(state, { payload: { chart, index } }: PayloadAction<{ chart: Chart; index: number }>) {
      state.items = state.items.filter(({ id }) => id !== chart.id);
      state.items.splice(index, 0, chart);
    },
    chartRemoved(state, { payload: removedId }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== removedId);
    },
  },
  selectors: {
    selectCharts: (state) => state.items,
    selectChart: (state, chartId: string) => state.items.find(({ id }) => id === chartId),
  },
});

export const { chartPut, chartRemoved } = chartsSlice.actions;
export const { selectCharts, selectChart } = chartsSlice.selectors;

const addSpecifics = ({ items }: StoredData): StoredData => ({ items: (items as unknown[]).map(withSpecifics) });

export const storedCharts = storedSlice(chartsSlice.reducer, {
  fields: ['items'],
  // Exact lengths and finishes came first, then the parting and requests.
  migrations: [addSpecifics, addSpecifics],
  isValid: ({ items }) => Array.isArray(items) && items.every(isChart),
  disposable: false,
});
