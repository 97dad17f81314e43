import { randomUUID } from 'node:crypto';
import type { App } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { IMAGE_CACHE_CONTROL, IMAGE_CONTENT_TYPE, mediaPath, type ImageStore } from './imageStore.ts';

export const FIREBASE_STORAGE_ORIGIN = 'https://firebasestorage.googleapis.com';

const UPLOAD_TIMEOUT_MS = 30_000;

export function firebaseImageStore(app: App, bucketName: string): ImageStore {
  const bucket = getStorage(app).bucket(bucketName);
  return {
    async put(key, jpeg) {
      await bucket.file(key).save(jpeg, {
        resumable: false,
        timeout: UPLOAD_TIMEOUT_MS,
        metadata: {
          contentType: IMAGE_CONTENT_TYPE,
          cacheControl: IMAGE_CACHE_CONTROL,
          // The phone's getDownloadURL builds its address from this token, which the Admin SDK does not add.
          metadata: { firebaseStorageDownloadTokens: randomUUID() },
        },
      });
    },
    // storage.rules lets anyone read models/, so this address needs no token.
    urlOf: (key) => FIREBASE_STORAGE_ORIGIN + mediaPath(bucketName, key),
  };
}
