import { NativeModules } from 'react-native';
import type { Point } from '#domain/geo';

const ERROR_CODES = { denied: 1, unavailable: 2, timedOut: 3 };

/** The phone's location service. With `silent` it never answers, as while the permission dialog is open. */
export const gps = {
  answer: 'denied' as Point | keyof typeof ERROR_CODES | 'silent',
  requests: [] as object[],
};

NativeModules.RNCGeolocation = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentPosition(options: object, found: (position: object) => void, failed: (error: object) => void) {
    const { answer } = gps;
    gps.requests.push(options);
    if (answer === 'silent') return;
    if (typeof answer === 'string') {
      failed({ code: ERROR_CODES[answer], message: answer, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 });
    } else {
      found({ coords: { latitude: answer.lat, longitude: answer.lon, accuracy: 30 }, timestamp: Date.now() });
    }
  },
};

beforeEach(() => {
  gps.answer = 'denied';
  gps.requests = [];
});
