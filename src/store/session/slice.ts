import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../utils/services/auth';

export interface SessionState {
  /** Undefined until Firebase has said who is signed in. */
  account: Account | null | undefined;
  /** Whose data the device holds. It lasts across launches, so a sign-out between two is noticed. */
  ownerUid: string | null;
  signingOut: boolean;
  /** Deletion was asked for and may be half done. */
  deleting: boolean;
}

const initialState: SessionState = { account: undefined, ownerUid: null, signingOut: false, deleting: false };

export interface Departure {
  uid: string;
  /** `forced` is any leaving that the customer was not asked about, such as by a refused token or another's link. */
  reason: 'signedOut' | 'deleted' | 'forced';
}

/** Every slice that holds the account's data clears it on this. After a forced leaving, unsent work is set by. */
export const accountLeft = createAction<Departure>('session/accountLeft');

/** The device has become this uid's, and what was set by for it comes back. A launch while signed in is not this. */
export const accountEntered = createAction<string>('session/accountEntered');

/** An account that was forced out turns out to be deleted, and what was set by for it goes. */
export const accountErased = createAction<string>('session/accountErased');

/** The server answered 401 to a fresh token of this uid. */
export const tokenRefused = createAction<string>('session/tokenRefused');

/** Who is signed in. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload: account }: PayloadAction<Account>) {
      Object.assign(state, { account, ownerUid: account.uid, signingOut: false });
    },
    foundSignedOut(state) {
      state.account = null;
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
    builder.addCase(accountLeft, (state) => void Object.assign(state, initialState, { account: null })),
  selectors: {
    selectSession: (state) => state,
    selectAccount: (state) => state.account,
    selectOwnerUid: (state) => state.ownerUid,
  },
});

export const { signedIn, foundSignedOut, signingOutChanged, deletionStarted, accountFoundWhole } = sessionSlice.actions;
export const { selectSession, selectAccount, selectOwnerUid } = sessionSlice.selectors;
