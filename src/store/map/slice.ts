import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SatisfactionQuery } from '#domain/api/satisfaction';
import type { Point } from '#domain/geo';
import { withZoom, ZOOM, type Camera } from '../../utils/places/mapCamera';
import { EVERYONE } from '../satisfaction/endpoints';
import { accountLeft } from '../session/slice';

/** Shared by the two map tabs, so that both look at the same streets. */
interface MapState {
  /** Null while the map follows the customer's position or station. */
  camera: Camera | null;
  /** The store whose pin was last tapped, or that a link asked to see. */
  chosenStoreId: string | null;
  isListExpanded: boolean;
  /** A search hides the map for as long as it lasts. */
  query: string;
  isSoonestFirst: boolean;
  filters: Required<SatisfactionQuery>;
  /** How often the customer has started over, from a new station or as another person. Forecast follows it. */
  starts: number;
}

const initialState: MapState = {
  camera: null,
  chosenStoreId: null,
  isListExpanded: false,
  query: '',
  isSoonestFirst: false,
  filters: EVERYONE,
  starts: 0,
};

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    cameraMoved(state, { payload }: PayloadAction<Camera | null>) {
      state.camera = payload;
    },
    storeChosen(state, { payload }: PayloadAction<string | null>) {
      state.chosenStoreId = payload;
    },
    storeShownOnMap(state, { payload: store }: PayloadAction<Point & { id: string }>) {
      state.camera = withZoom(store, ZOOM.neighbourhood);
      state.chosenStoreId = store.id;
      state.isListExpanded = false;
      state.isSoonestFirst = false;
      state.query = '';
    },
    listExpanded(state, { payload }: PayloadAction<boolean>) {
      state.isListExpanded = payload;
      if (!payload) state.query = '';
    },
    queryChanged(state, { payload }: PayloadAction<string>) {
      state.query = payload;
    },
    soonestToggled(state, { payload }: PayloadAction<boolean>) {
      state.isSoonestFirst = payload;
    },
    filtersChanged(state, { payload }: PayloadAction<SatisfactionQuery>) {
      Object.assign(state.filters, payload);
    },
    startedOver(state) {
      Object.assign(state, { camera: null, chosenStoreId: null, query: '', starts: state.starts + 1 });
    },
  },
  extraReducers: (builder) => builder.addCase(accountLeft, ({ starts }) => ({ ...initialState, starts: starts + 1 })),
  selectors: {
    selectMap: (state) => state,
    selectFilters: (state) => state.filters,
    selectIsMapHidden: (state) => state.isListExpanded || state.query !== '',
  },
});

export const {
  cameraMoved,
  storeChosen,
  storeShownOnMap,
  listExpanded,
  queryChanged,
  soonestToggled,
  filtersChanged,
  startedOver,
} = mapSlice.actions;
export const { selectMap, selectFilters, selectIsMapHidden } = mapSlice.selectors;
