import { connectStorageEmulator, getStorage } from '@react-native-firebase/storage';
import type { AppConfig } from './config';

export function connectStorage({ emulators }: AppConfig): void {
  if (!emulators) return;
  const { hostname, port } = new URL(emulators.storageUrl);
  connectStorageEmulator(getStorage(), hostname, Number(port));
}
