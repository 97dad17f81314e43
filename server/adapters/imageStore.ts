export const IMAGE_CONTENT_TYPE = 'image/jpeg';
/** A key is never reused for other bytes. */
export const IMAGE_CACHE_CONTROL = 'public, max-age=31536000, immutable';

/** Where the cut models' JPEG pictures are kept. */
export interface ImageStore {
  put(key: string, jpeg: Buffer): Promise<void>;
  /** An address that a browser can show without signing in. */
  urlOf(key: string): string;
}

/** The path under which Cloud Storage for Firebase serves an object's bytes. */
export function mediaPath(bucket: string, key: string): string {
  return `/v0/b/${encodeURIComponent(bucket)}/o/${encodeURIComponent(key)}?alt=media`;
}
