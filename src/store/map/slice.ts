import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import type { Point } from '#domain/geo';
import { withZoom, ZOOM, type Camera } from '#domain/mapCamera';
import { EVERYONE } from '../satisfaction/endpoints';

/** Shared by the two map tabs, so that both look at the same streets. */
interface MapState {
  /** Null while the map follows the customer's position or station. */
  camera: Camera | null;
  /** The store that a link asked to see. */
  chosenStoreId: string | null;
  isListExpanded: boolean;
  query: string;
  filters: Required<SatisfactionQuery>;
}

const initialState: MapState = {
  camera: null,
  chosenStoreId: null,
  isListExpanded: false,
  query: '',
  filters: EVERYONE,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    cameraMoved(state, { payload }: PayloadAction<Camera | null>) {
      state.camera = payload;
    },
    chosenStoreCleared(state) {
      state.chosenStoreId = null;
    },
    storeShownOnMap(state, { payload: store }: PayloadAction<Point & { id: string }>) {
      state.camera = withZoom(store, ZOOM.neighbourhood);
      state.chosenStoreId = store.id;
      state.isListExpanded = false;
      state.query = '';
    },
    listExpanded(state, { payload }: PayloadAction<boolean>) {
      state.isListExpanded = payload;
    },
    queryChanged(state, { payload }: PayloadAction<string>) {
      state.query = payload;
      if (payload) state.isListExpanded = true;
    },
    filtersChanged(state, { payload }: PayloadAction<SatisfactionQuery>) {
      Object.assign(state.filters, payload);
    },
  },
  selectors: { selectMap: (state) => state, selectFilters: (state) => state.filters },
});

export const { cameraMoved, chosenStoreCleared, storeShownOnMap, listExpanded, queryChanged, filtersChanged } =
  mapSlice.actions;
export const { selectMap, selectFilters } = mapSlice.selectors;
