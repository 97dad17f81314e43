import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { LocationAdapter } from './location.types';
import { readPosition } from './readPosition';

export const location: LocationAdapter = {
  async locate({ mayAsk }) {
    // On Android the library asks on every call, and its dialog sends the app to the background and back.
    // iOS asks once by itself.
    if (!mayAsk && Platform.OS === 'android') {
      const isGranted = await PermissionsAndroid.check('android.permission.ACCESS_COARSE_LOCATION');
      if (!isGranted) return { failure: 'denied' };
    }
    return readPosition(Geolocation);
  },
};
