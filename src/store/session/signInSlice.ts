import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AuthProblem } from '../../utils/services/auth';
import { accountLeft, signedIn } from './slice';

export interface SignInState {
  /** The only source of a link's address, apart from asking. A link's own text could name someone else's. */
  linkSentTo: string | null;
  /** A link that has arrived and is not yet used. */
  link: string | null;
  /** The link that signed the account in. It often arrives again, also at a later launch. */
  usedLink: string | null;
  /** Outlasts the link, which may be used or refused before the first screen is drawn. */
  linkUnshown: boolean;
  verifying: boolean;
  problem: AuthProblem | null;
  /** The last account did not leave by its own choice. */
  expired: boolean;
  /** The uid that Firebase made for an address that had no account, and only came to delete one. */
  needlessUid: string | null;
}

const initialState: SignInState = {
  linkSentTo: null,
  link: null,
  usedLink: null,
  linkUnshown: false,
  verifying: false,
  problem: null,
  expired: false,
  needlessUid: null,
};

/** The way from an address to a used link. */
export const signInSlice = createSlice({
  name: 'signIn',
  reducerPath: 'session',
  initialState,
  reducers: {
    linkSent(state, { payload: email }: PayloadAction<string>) {
      Object.assign(state, { linkSentTo: email, link: null, problem: null, expired: false, needlessUid: null });
    },
    linkArrived(state, { payload: link }: PayloadAction<string>) {
      Object.assign(state, { link, linkUnshown: true, problem: null, expired: false });
    },
    linkShown(state) {
      state.linkUnshown = false;
    },
    verifyingStarted(state) {
      Object.assign(state, { verifying: true, problem: null });
    },
    linkUsed(state, { payload }: PayloadAction<Pick<SignInState, 'usedLink' | 'needlessUid'>>) {
      Object.assign(state, payload, { link: null, verifying: false });
    },
    signInFailed(state, { payload: problem }: PayloadAction<AuthProblem>) {
      Object.assign(state, { verifying: false, problem });
      // The address stays, since a newer link to it may be waiting in the same mailbox.
      if (problem === 'badLink') state.link = null;
    },
    problemOutdated(state) {
      state.problem = null;
    },
    signInRestarted(state) {
      Object.assign(state, { linkSentTo: null, link: null, problem: null });
    },
    signInLeft(state) {
      if (!state.verifying) Object.assign(state, { link: null, problem: null });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state) => {
        const { link, usedLink, linkUnshown, needlessUid } = state;
        Object.assign(state, initialState, { usedLink: link ?? usedLink, linkUnshown, needlessUid });
      })
      .addCase(accountLeft, (state, { payload: { reason } }) => {
        Object.assign(state, { linkSentTo: null, usedLink: null, problem: null, expired: reason === 'forced' });
      }),
  selectors: { selectSignIn: (state) => state },
});

export const {
  linkSent,
  linkArrived,
  linkShown,
  verifyingStarted,
  linkUsed,
  signInFailed,
  problemOutdated,
  signInRestarted,
  signInLeft,
} = signInSlice.actions;
export const { selectSignIn } = signInSlice.selectors;
