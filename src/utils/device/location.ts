import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationAdapter } from './location.types';
import { readPosition } from './readPosition';

const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';
const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';

/** Left to ask, the library would press someone who chose Approximate for their precise location on every call. */
async function isAllowedOnAndroid(mayAsk: boolean): Promise<boolean> {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true });
  if (await PermissionsAndroid.check(APPROXIMATE)) return true;
  return mayAsk && (await PermissionsAndroid.requestMultiple([APPROXIMATE, PRECISE]))[APPROXIMATE] === 'granted';
}

let answerOnIos: Promise<unknown> | undefined;

/**
 * A fix's time limit would run while the question is open. The library calls back when iOS reports the permission,
 * which is on first use and on a change, so a second request would wait for ever.
 */
const answeredOnIos = (): Promise<unknown> =>
  (answerOnIos ??= new Promise((answered) => Geolocation.requestAuthorization(() => answered(null), answered)));

export const location: LocationAdapter = {
  async locate({ mayAsk }) {
    if (Platform.OS === 'ios') await answeredOnIos();
    else if (!(await isAllowedOnAndroid(mayAsk))) return { failure: 'denied' };
    return readPosition(Geolocation);
  },
};
