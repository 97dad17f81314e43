import { DeviceEventEmitter, NativeModules } from 'react-native';

/** The options of the phone's default Firebase app, as its configuration file would give them. */
export const FIREBASE_OPTIONS = {
  apiKey: 'demo-key',
  appId: '1:1:ios:1',
  projectId: 'demo-haircut-salon',
  storageBucket: 'demo-haircut-salon.appspot.com',
  messagingSenderId: '1',
  databaseURL: null,
};

/** Sends an event from a Firebase native module, such as `auth_state_changed`. */
export const emitFirebaseEvent = (name: string, body: object) => DeviceEventEmitter.emit(`rnfb_${name}`, body);

const ignore = () => undefined;

NativeModules.NativeRNFBTurboApp = {
  getConstants: () => ({
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: FIREBASE_OPTIONS }],
    FIREBASE_RAW_JSON: '{}',
  }),
  eventsNotifyReady: ignore,
  eventsAddListener: ignore,
  eventsRemoveListener: ignore,
  addListener: ignore,
  removeListeners: ignore,
};
NativeModules.NativeRNFBTurboUtils = { getConstants: () => ({}) };
