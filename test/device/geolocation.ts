import { NativeModules } from 'react-native';
import type { Point } from '#domain/geo';

const ERROR_CODES = { denied: 1, unavailable: 2, timedOut: 3 };

/** The phone's location service. With `silent` it never answers, as while the permission dialog is open. */
export const gps = {
  answer: 'denied' as Point | keyof typeof ERROR_CODES | 'silent',
  requests: [] as object[],
  /** Android's library asks for the precise location at every call, unless it is told not to. */
  asksByItself: true,
  /** iOS's question, which is open until this settles. */
  question: Promise.resolve(),
};

let hasReportedPermission = false;

NativeModules.RNCGeolocation = {
  setConfiguration: (config: { skipPermissionRequests: boolean }) =>
    void (gps.asksByItself = !config.skipPermissionRequests),
  /** As on iOS, where only the first request of a process hears of a permission that has not changed. */
  requestAuthorization(answered: () => void) {
    if (!hasReportedPermission) void gps.question.then(answered);
    hasReportedPermission = true;
  },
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
  Object.assign(gps, { answer: 'denied', requests: [], asksByItself: true, question: Promise.resolve() });
});
