import { REHYDRATE } from 'redux-persist';
import { deviceStorage } from '../../utils/device/deviceStorage';
import { watchForeground } from '../../utils/device/foreground';
import { crashReporter } from '../../utils/services/crashReporter';
import type { BackgroundTask } from '../types';

/** A phone may end the app at any time once it is out of sight. */
export const storeOnLeaving: BackgroundTask = ({ flush }) =>
  watchForeground((inFront) => {
    if (!inFront) void flush();
  });

/** A sign-in link opens a second browser tab. Each tab takes the other's writes, or it would write over them. */
export const followOtherTabs: BackgroundTask = ({ vault, dispatch }) =>
  deviceStorage.onWrittenElsewhere((key) => {
    const slot = [...vault.slots.values()].find((candidate) => candidate.owns(key));
    if (!slot || slot.format.disposable) return;
    slot.read().then((payload) => dispatch({ type: REHYDRATE, key: slot.name, payload }), crashReporter.report);
  });
