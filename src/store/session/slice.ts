import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, AuthProblem } from '../../utils/services/auth';
import { storedSlice } from '../persistence/storedSlice';

export interface SessionState {
  /** Undefined until Firebase has said who is signed in. */
  account: Account | null | undefined;
  /** Whose data the device holds. It lasts across launches, so a sign-out between two is noticed. */
  ownerUid: string | null;
  /** The only source of a link's address, apart from asking. A link's own text could name someone else's. */
  linkSentTo: string | null;
  /** A link that has arrived and is not yet used. */
  link: string | null;
  verifying: boolean;
  problem: AuthProblem | null;
  /** The server stopped accepting the account. */
  expired: boolean;
  /** Deletion was asked for and may be half done. */
  deleting: boolean;
}

const initialState: SessionState = {
  account: undefined,
  ownerUid: null,
  linkSentTo: null,
  link: null,
  verifying: false,
  problem: null,
  expired: false,
  deleting: false,
};

/** Every slice that holds the account's data clears it on this. */
export const accountLeft = createAction<'signedOut' | 'expired' | 'elsewhere'>('session/accountLeft');

/** The server answered 401 to a fresh token. */
export const tokenRefused = createAction('session/tokenRefused');

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: account }: PayloadAction<Account>) => ({
      ...initialState,
      account,
      ownerUid: account.uid,
      deleting: state.deleting,
    }),
    foundSignedOut(state) {
      state.account = null;
    },
    linkSent(state, { payload: email }: PayloadAction<string>) {
      Object.assign(state, { linkSentTo: email, link: null, problem: null, expired: false });
    },
    linkArrived(state, { payload: link }: PayloadAction<string>) {
      Object.assign(state, { link, problem: null, expired: false });
    },
    verifyingStarted(state) {
      Object.assign(state, { verifying: true, problem: null });
    },
    signInFailed(state, { payload: problem }: PayloadAction<AuthProblem>) {
      if (state.account) return;
      Object.assign(state, { verifying: false, problem });
      if (problem === 'badLink') Object.assign(state, { link: null, linkSentTo: null });
    },
    signInRestarted(state) {
      Object.assign(state, { linkSentTo: null, link: null, problem: null });
    },
    deletionStarted(state) {
      state.deleting = true;
    },
    accountFoundWhole(state) {
      state.deleting = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountLeft, (_state, { payload: reason }) => ({
      ...initialState,
      account: null,
      expired: reason === 'expired',
    })),
  selectors: {
    selectSession: (state) => state,
    selectAccount: (state) => state.account,
  },
});

export const {
  signedIn,
  foundSignedOut,
  linkSent,
  linkArrived,
  verifyingStarted,
  signInFailed,
  signInRestarted,
  deletionStarted,
  accountFoundWhole,
} = sessionSlice.actions;
export const { selectSession, selectAccount } = sessionSlice.selectors;

const isTextOrNull = (value: unknown): boolean => value === null || typeof value === 'string';

export const storedSession = storedSlice(sessionSlice.reducer, {
  fields: ['ownerUid', 'linkSentTo', 'deleting'],
  migrations: [],
  isValid: (data) => isTextOrNull(data.ownerUid) && isTextOrNull(data.linkSentTo),
  disposable: true,
});
