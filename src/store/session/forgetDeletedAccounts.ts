import { isAnyOf } from '@reduxjs/toolkit';
import type { Deletion } from '#domain/api/me';
import { api } from '../api/api';
import { UNTRACKED } from '../api/baseQuery';
import type { BackgroundTask, RootState } from '../types';
import { accountErased, accountLeft } from './slice';

const { askIfDeleted } = api.injectEndpoints({
  endpoints: (build) => ({
    askIfDeleted: build.mutation<Deletion, string>({ query: (uid) => ({ url: '/deleted-accounts', params: { uid } }) }),
  }),
}).endpoints;

const uidsWithWorkSetBy = ({ settings, typing, visitDrafts }: RootState): string[] =>
  Object.keys({ ...settings.setBy, ...typing.setBy, ...visitDrafts.setBy });

/** Firebase ends a deleted account's session as it ends any other, so only the server can say that it will not be back. */
export const forgetDeletedAccounts: BackgroundTask = ({ dispatch, getState, listen }) => {
  async function ask(): Promise<void> {
    for (const uid of uidsWithWorkSetBy(getState())) {
      const { data } = await dispatch(askIfDeleted.initiate(uid, UNTRACKED));
      if (data?.deleted) dispatch(accountErased(uid));
    }
  }

  void ask();
  listen({ matcher: isAnyOf(accountLeft, api.internalActions.onFocus, api.internalActions.onOnline), effect: ask });
};
