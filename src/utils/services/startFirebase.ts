import { connectStorageEmulator, getStorage } from '@react-native-firebase/storage';
import type { StartFirebase } from './startFirebase.types';

/** The native project has already started Firebase from its configuration file. */
export const startFirebase: StartFirebase = ({ emulators }) => {
  if (!emulators) return;
  const { hostname, port } = new URL(emulators.storageUrl);
  connectStorageEmulator(getStorage(), hostname, Number(port));
};
