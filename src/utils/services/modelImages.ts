import { getDownloadURL, getStorage, ref } from '@react-native-firebase/storage';

/** Where a cut model's picture can be downloaded. The SDK has its own browser fallback, so this has no web twin. */
export async function modelImageUrl(imageKey: string): Promise<string> {
  return getDownloadURL(ref(getStorage(), imageKey));
}
