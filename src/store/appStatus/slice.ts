import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChainNotice, LeastVersion } from '#domain/api/appStatus';
import { unmetLeast } from '#domain/appVersion';
import { THIS_APP } from '../../utils/thisApp';
import { storedSlice } from '../persistence/storedSlice';
import { appStatusApi } from './endpoints';

const appStatusSlice = createSlice({
  name: 'appStatus',
  initialState: {
    unmet: null as LeastVersion | null,
    notice: null as ChainNotice | null,
    dismissedVersion: null as number | null,
  },
  reducers: {
    noticeDismissed(state, { payload: version }: PayloadAction<number>) {
      state.dismissedVersion = version;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(appStatusApi.endpoints.appStatus.matchFulfilled, (state, { payload }) => {
      state.unmet = unmetLeast(payload.leastVersions, THIS_APP) ?? null;
      state.notice = payload.notice;
    }),
  selectors: {
    /** Set while this app is too old. */
    selectUpdateUrl: ({ unmet }) => unmet?.storeUrl,
    /** Whatever its dates. */
    selectUndismissedNotice: ({ notice, dismissedVersion }) => (notice?.version === dismissedVersion ? null : notice),
  },
});

export const { noticeDismissed } = appStatusSlice.actions;
export const { selectUpdateUrl, selectUndismissedNotice } = appStatusSlice.selectors;

/** The notice is stored, since it may be why the server is down. Being too old is not, so an update ends it. */
export const storedAppStatus = storedSlice(appStatusSlice.reducer, {
  fields: ['notice', 'dismissedVersion'],
  migrations: [],
  isValid: ({ notice }) => notice === null || typeof (Object(notice) as Partial<ChainNotice>).text === 'object',
  disposable: true,
});
