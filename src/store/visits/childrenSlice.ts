import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';
import type { ChildAgeBand } from '#domain/vocabulary';
import { storedSlice } from '../persistence/storedSlice';
import { accountLeft } from '../session/slice';

export interface Child {
  nickname: string;
  ageBand: ChildAgeBand;
}

/** Never sent anywhere. Crash reports blank every field whose name has "nickname" in it. */
interface ChildrenState {
  known: Child[];
  /** By barcode, which is known before the server has taken the ticket. */
  nicknames: Record<string, string>;
}

const initialState: ChildrenState = { known: [], nicknames: {} };

const childrenSlice = createSlice({
  name: 'children',
  initialState,
  reducers: {
    ticketNamed(state, { payload: { barcode, child } }: PayloadAction<{ barcode: string; child: Child | null }>) {
      if (!child) return void delete state.nicknames[barcode];
      state.nicknames[barcode] = child.nickname;
      const known = state.known.find(({ nickname }) => nickname === child.nickname);
      if (known) known.ageBand = child.ageBand;
      else state.known.push(child);
    },
    childForgotten: (state, { payload: child }: PayloadAction<Child>) => ({
      known: state.known.filter(({ nickname }) => nickname !== child.nickname),
      nicknames: omitBy(state.nicknames, (nickname) => nickname === child.nickname),
    }),
  },
  extraReducers: (builder) => builder.addCase(accountLeft, () => initialState),
  selectors: { selectChildren: (state) => state.known, selectNicknames: (state) => state.nicknames },
});

export const { ticketNamed, childForgotten } = childrenSlice.actions;
export const { selectChildren, selectNicknames } = childrenSlice.selectors;

export const storedChildren = storedSlice(childrenSlice.reducer, {
  fields: ['known', 'nicknames'],
  migrations: [],
  isValid(data) {
    const { known, nicknames } = data as unknown as ChildrenState;
    return [...known.map(({ nickname }) => nickname), ...Object.values(nicknames)].every(
      (text) => typeof text === 'string',
    );
  },
  disposable: true,
});
