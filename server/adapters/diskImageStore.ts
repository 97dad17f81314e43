import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { mediaPath, type ImageStore } from './imageStore.ts';

// Keys arrive in URLs, so nothing that could leave the folder counts as one.
const KEY = /^[a-z]{1,20}\/[\w-]{1,100}\.jpg$/;

export interface DiskImageStore extends ImageStore {
  /** Null when there is no such picture. */
  get(key: string): Promise<Buffer | null>;
}

/** Keeps pictures in a folder. Its addresses are those of the demo's `storageRoutes`. */
export function diskImageStore(folder: string): DiskImageStore {
  return {
    async put(key, jpeg) {
      if (!KEY.test(key)) throw new Error(`Not an image key: ${key}`);
      const path = join(folder, key);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, jpeg);
    },
    async get(key) {
      if (!KEY.test(key)) return null;
      try {
        return await readFile(join(folder, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    urlOf: (key) => mediaPath('local', key),
  };
}
