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
  /** The link that signed the account in. It often arrives again, also at a later launch. */
  usedLink: string | null;
  /** Outlasts the link, which may be used or refused before the first screen is drawn. */
  linkUnshown: boolean;
  verifying: boolean;
  problem: AuthProblem | null;
  /** The last account did not leave by its own choice. */
  expired: boolean;
  signingOut: boolean;
  /** Deletion was asked for and may be half done. */
  deleting: boolean;
}

const initialState: SessionState = {
  account: undefined,
  ownerUid: null,
  linkSentTo: null,
  link: null,
  usedLink: null,
  linkUnshown: false,
  verifying: false,
  problem: null,
  expired: false,
  signingOut: false,
  deleting: false,
};

export interface Departure {
  uid: string;
  /** `forced` is any leaving that the customer was not asked about, such as by a refused token or another's link. */
  reason: 'signedOut' | 'deleted' | 'forced';
}

/** Every slice that holds the account's data clears it on this. After a forced leaving, unsent work is set by. */
export const accountLeft = createAction<Departure>('session/accountLeft');

/** The device has become this uid's, and what was set by for it comes back. A launch while signed in is not this. */
export const accountEntered = createAction<string>('session/accountEntered');

/** The server answered 401 to a fresh token of this uid. */
export const tokenRefused = createAction<string>('session/tokenRefused');

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: account }: PayloadAction<Account>) => ({
      ...initialState,
      account,
      ownerUid: account.uid,
      usedLink: state.link ?? state.usedLink,
      linkUnshown: state.linkUnshown,
      deleting: state.deleting,
    }),
    foundSignedOut(state) {
      state.account = null;
    },
    linkSent(state, { payload: email }: PayloadAction<string>) {
      Object.assign(state, { linkSentTo: email, link: null, problem: null, expired: false });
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
    linkUsed(state, { payload: link }: PayloadAction<string>) {
      Object.assign(state, { link: null, usedLink: link, verifying: false });
    },
    signInFailed(state, { payload: problem }: PayloadAction<AuthProblem>) {
      if (state.account && !state.verifying) return;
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
    signingOutChanged(state, { payload }: PayloadAction<boolean>) {
      state.signingOut = payload;
    },
    deletionStarted(state) {
      state.deleting = true;
    },
    accountFoundWhole(state) {
      state.deleting = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountLeft, ({ link, linkUnshown, verifying }, { payload: { reason } }) => ({
      ...initialState,
      account: null,
      link,
      linkUnshown,
      verifying,
      expired: reason === 'forced',
    })),
  selectors: {
    selectSession: (state) => state,
    selectAccount: (state) => state.account,
    selectOwnerUid: (state) => state.ownerUid,
  },
});

export const {
  signedIn,
  foundSignedOut,
  linkSent,
  linkArrived,
  linkShown,
  verifyingStarted,
  linkUsed,
  signInFailed,
  problemOutdated,
  signInRestarted,
  signInLeft,
  signingOutChanged,
  deletionStarted,
  accountFoundWhole,
} = sessionSlice.actions;
export const { selectSession, selectAccount, selectOwnerUid } = sessionSlice.selectors;

const isTextOrNull = (value: unknown): boolean => value === null || typeof value === 'string';

export const storedSession = storedSlice(sessionSlice.reducer, {
  fields: ['ownerUid', 'linkSentTo', 'usedLink', 'deleting'],
  migrations: [(data) => ({ ...data, usedLink: null })],
  isValid: ({ ownerUid, linkSentTo, usedLink }) => [ownerUid, linkSentTo, usedLink].every(isTextOrNull),
  disposable: true,
});
