import type { UnknownAction } from '@reduxjs/toolkit';
import { storedSlice } from '../persistence/storedSlice';
import { signInSlice, type SignInState } from './signInSlice';
import { sessionSlice, type SessionState } from './slice';

type Row = SessionState & SignInState;

const initialState: Row = { ...sessionSlice.getInitialState(), ...signInSlice.getInitialState() };

/** The two slices share one stored row, and each changes only its own fields of it. */
const reducer = (state = initialState, action: UnknownAction): Row =>
  signInSlice.reducer(sessionSlice.reducer(state, action) as Row, action) as Row;

const isTextOrNull = (value: unknown): boolean => value === null || typeof value === 'string';

export const storedSession = storedSlice(reducer, {
  fields: ['ownerUid', 'linkSentTo', 'usedLink', 'deleting'],
  migrations: [(data) => ({ ...data, usedLink: null })],
  isValid: ({ ownerUid, linkSentTo, usedLink }) => [ownerUid, linkSentTo, usedLink].every(isTextOrNull),
  disposable: true,
});
