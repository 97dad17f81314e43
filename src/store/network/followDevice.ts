import { watchForeground } from '../../utils/device/foreground';
import { watchNetwork } from '../../utils/device/network';
import { api } from '../api/api';
import type { BackgroundTask } from '../types';
import { selectOnline } from './slice';

/** Tells RTK Query when to fetch again and when to stop polling. */
export const followDevice: BackgroundTask = ({ dispatch, getState }) => {
  const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;
  const stopForeground = watchForeground((inFront) => dispatch(inFront ? onFocus() : onFocusLost()));
  const stopNetwork = watchNetwork((online) => {
    if (online !== selectOnline(getState())) dispatch(online ? onOnline() : onOffline());
  });
  return () => {
    stopForeground();
    stopNetwork();
  };
};
