import { storeNow } from '../persistence/thunks';
import { selectSession } from '../session/slice';
import type { AppThunk } from '../types';
import type { Settings } from './profile';
import { settingsChanged, settingsQueued } from './slice';

/** Resolves once the changes are on the device, and rejects if they could not be written. The account follows. */
export function saveSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    dispatch(settingsChanged(changes));
    if (selectSession(getState()).ownerUid) dispatch(settingsQueued(changes));
    return dispatch(storeNow('settings'));
  };
}
