import { getDownloadURL, getStorage, ref } from '@react-native-firebase/storage';
import type { ModelImageUrl } from './modelImages.types';

export const modelImageUrl: ModelImageUrl = async (imageKey) => getDownloadURL(ref(getStorage(), imageKey));
