import { readdirSync, readFileSync } from 'node:fs';

export const read = (path: string) => readFileSync(path, 'utf8');

/** All the code that a phone runs, as one text. */
export const phoneCode = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file) && !/\.(web|test)\./.test(file))
  .map((file) => read(`src/${file}`))
  .join('\n');

/** What the first group of the pattern matches in the phone's code. */
export function inPhoneCode(pattern: RegExp): string {
  const found = pattern.exec(phoneCode)?.[1];
  if (!found) throw new Error(`Nothing in src/ matches ${pattern}`);
  return found;
}

interface Needs {
  android?: string[];
  ios?: string[];
}

/** The Android permissions and iOS usage texts that each linked library needs, for the way that the app uses it. */
export const LIBRARY_NEEDS: Record<string, Needs> = {
  '@bugsnag/react-native': { android: ['INTERNET'] },
  '@notifee/react-native': { android: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'] },
  '@react-native-async-storage/async-storage': {},
  '@react-native-community/geolocation': {
    android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
    ios: ['NSLocationWhenInUseUsageDescription'],
  },
  '@react-native-community/netinfo': { android: ['ACCESS_NETWORK_STATE'] },
  '@react-native-community/slider': {},
  '@react-native-firebase/auth': { android: ['INTERNET'] },
  '@react-native-firebase/messaging': { android: ['INTERNET'] },
  '@react-native-firebase/storage': { android: ['INTERNET'] },
  '@sayem314/react-native-keep-awake': {},
  'react-native-blob-util': {},
  'react-native-gesture-handler': {},
  'react-native-image-picker': { ios: ['NSPhotoLibraryUsageDescription'] },
  'react-native-localize': {},
  'react-native-maps': { android: ['INTERNET'] },
  'react-native-nitro-image': {},
  'react-native-safe-area-context': {},
  'react-native-svg': {},
  'react-native-vector-icons': {},
  'react-native-vision-camera': { android: ['CAMERA'], ios: ['NSCameraUsageDescription'] },
  'react-native-vision-camera-barcode-scanner': { android: ['CAMERA'], ios: ['NSCameraUsageDescription'] },
};

export const importedNativeLibraries = [
  ...new Set([...phoneCode.matchAll(/from '((?:@[\w-]+\/)?\w[\w-]*)/g)].map(([, name]) => name!)),
].filter((name) => name !== 'react-native' && readdirSync(`node_modules/${name}`).some((f) => f.endsWith('.podspec')));

export const neededOn = (platform: keyof Needs) =>
  [...new Set(importedNativeLibraries.flatMap((name) => LIBRARY_NEEDS[name]?.[platform] ?? []))].sort();

export const APP_ID = inPhoneCode(/APP_ID = '([^']+)'/);

export const NATIVE_SETTINGS = [...inPhoneCode(/interface NativeSettings {([^}]+)}/).matchAll(/(\w+):/g)].map(
  ([, name]) => name,
);
