import type { ModelImageUrl } from './modelImages.types';

export const modelImageUrl: ModelImageUrl = async (imageKey) => {
  const { getDownloadURL, ref, storage } = await import('./firebaseSdk.web');
  return getDownloadURL(ref(storage, imageKey));
};
