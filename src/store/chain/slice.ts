import { createSlice } from '@reduxjs/toolkit';
import type { Chain } from '#domain/api/chain';
import { storedSlice } from '../persistence/storedSlice';
import { chainApi } from './endpoints';

/** What the chain last said of itself. It is stored, since the stylist's language is needed where there is no signal. */
const chainSlice = createSlice({
  name: 'chain',
  initialState: { known: null as Chain | null },
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(chainApi.endpoints.chain.matchFulfilled, (state, { payload }) => {
      state.known = payload;
    }),
  selectors: {
    selectChain: (state) => state.known,
  },
});

export const { selectChain } = chainSlice.selectors;

export const storedChain = storedSlice(chainSlice.reducer, {
  fields: ['known'],
  migrations: [],
  isValid({ known }) {
    const { name, supportContact } = Object(known) as Partial<Chain>;
    return known === null || [name, supportContact].every((text) => typeof text === 'string');
  },
  disposable: true,
});
