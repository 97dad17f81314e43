import { existsSync, promises as files } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';
import { appFolder } from './appFolder';

type Callback = (error: string | null, ...results: unknown[]) => void;

function report(work: Promise<unknown>, callback: Callback): void {
  work.then(
    () => callback(null, true),
    (error: Error) => callback(error.message, false),
  );
}

/** Paths that iOS was told to leave out of backups. */
export const notBackedUp = new Set<string>();

NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({
    get DocumentDir() {
      return appFolder.documents;
    },
    get CacheDir() {
      return appFolder.temporary;
    },
  }),
  addListener() {},
  removeListeners() {},
  exists: (path: string, callback: (exists: boolean, isFolder: boolean) => void) => callback(existsSync(path), false),
  readFile: (path: string, encoding: 'base64') => files.readFile(path, encoding),
  ls: (path: string) => files.readdir(path),
  cp: (from: string, to: string, callback: Callback) => report(files.copyFile(from, to), callback),
  // As on Android, a missing file is an error.
  unlink: (path: string, callback: Callback) => report(files.unlink(path), callback),
  async excludeFromBackupKey(url: string) {
    // iOS 16 and earlier make no URL of a text with a space in it.
    if (url.includes(' ')) return;
    await files.access(fileURLToPath(url));
    notBackedUp.add(fileURLToPath(url));
  },
  fetchBlobForm() {},
  cancelRequest() {},
  // Any status counts as success, and its body goes to the file.
  fetchBlob({ path }: { path: string }, _task: string, method: string, url: string, ...rest: [object, null, Callback]) {
    const callback = rest[2];
    const download = async () => {
      const reply = await fetch(url, { method });
      await files.writeFile(path, new Uint8Array(await reply.arrayBuffer()));
      return { status: reply.status };
    };
    download().then(
      (info) => callback(null, 'path', path, info),
      (error: Error) => callback(error.message),
    );
  },
};
