import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Session {
  /** Undefined until Firebase has read its stored sign-in. */
  email: string | null | undefined;
  /** The server ended the sign-in, not the operator. */
  expired: boolean;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

export const session = createSlice({
  name: 'session',
  initialState: { email: undefined, expired: false, clockOffsetMs: 0 } as Session,
  reducers: {
    accountChanged(state, { payload: email }: PayloadAction<string | null>) {
      state.email = email;
      if (email) state.expired = false;
    },
    sessionExpired(state) {
      state.expired = true;
    },
    clockRead(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
});

export const { accountChanged, sessionExpired, clockRead } = session.actions;
