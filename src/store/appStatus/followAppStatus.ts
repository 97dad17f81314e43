import { isRejectedWithValue } from '@reduxjs/toolkit';
import { refusalOf } from '#domain/api/failure';
import type { BackgroundTask } from '../types';
import { appStatusApi } from './endpoints';

/** Asks at each start, when the app returns to the front or the network comes back, and once it is turned away. */
export const followAppStatus: BackgroundTask = ({ dispatch, listen }) => {
  const status = dispatch(appStatusApi.endpoints.appStatus.initiate());
  listen({
    predicate: (action) => isRejectedWithValue(action) && !!refusalOf(action.payload, 'update_required'),
    effect: () => void status.refetch(),
  });
  return status.unsubscribe;
};
