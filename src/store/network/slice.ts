import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api/api';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { online: true },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(api.internalActions.onOnline, () => ({ online: true }))
      .addCase(api.internalActions.onOffline, () => ({ online: false })),
  selectors: { selectOnline: (state) => state.online },
});

export const { selectOnline } = networkSlice.selectors;
