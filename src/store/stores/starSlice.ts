import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { storedSlice } from '../persistence/storedSlice';

/** The one starred store. Like the charts, it belongs to the device and not to an account. */
const starSlice = createSlice({
  name: 'star',
  initialState: { storeId: null as string | null },
  reducers: {
    storeStarred: (_state, { payload: storeId }: PayloadAction<string | null>) => ({ storeId }),
  },
  selectors: { selectStarredId: (state) => state.storeId },
});

export const { storeStarred } = starSlice.actions;
export const { selectStarredId } = starSlice.selectors;

export const storedStar = storedSlice(starSlice.reducer, {
  fields: ['storeId'],
  migrations: [],
  isValid: ({ storeId }) => storeId === null || typeof storeId === 'string',
  disposable: true,
});
