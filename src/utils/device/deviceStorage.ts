import { Platform } from 'react-native';
import { asyncStorage } from './asyncStorage';
import type { DeviceStorage } from './deviceStorage.types';

// Android's SQLite accepts a row larger than its 2 MiB cursor window, and then cannot read it back.
const ANDROID_ROW_BYTES = 2_000_000;

export const deviceStorage: DeviceStorage = {
  keys: () => asyncStorage.getAllKeys(),
  read: (key) => asyncStorage.getItem(key),
  async write(key, value) {
    if (Platform.OS === 'android' && new TextEncoder().encode(value).length > ANDROID_ROW_BYTES) {
      throw new Error(`"${key}" has outgrown the 2 MB that Android can read back`);
    }
    await asyncStorage.setItem(key, value);
  },
  onWrittenElsewhere: () => () => undefined,
};
