import { NativeModules } from 'react-native';

export const screenLock = { isKeptAwake: false };

NativeModules.ReactNativeKCKeepAwake = {
  activate: () => void (screenLock.isKeptAwake = true),
  deactivate: () => void (screenLock.isKeptAwake = false),
};
