import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Images } from 'react-native-nitro-image';
import { storedPhotoSize } from '../chart/chart';
import { exifCorrection, NO_CORRECTION, type Correction } from './exifOrientation';
import { DOWNLOAD_TIMEOUT_MS, PHOTO_QUALITY, type PhotoFiles } from './photoFiles.types';

const { fs } = BlobUtil;

/** 96 kB of a file, in base64. An Exif block comes first and is at most 64 kB. */
const HEAD_LENGTH = 128 * 1024;

const folder = (): string => `${fs.dirs.DocumentDir}/chart-photos`;
const pathOf = (name: string): string => `${folder()}/${name}`;

/** iCloud backs up Documents unless told not to. The folder's mark covers whatever is in it. */
async function keepOutOfBackups(): Promise<void> {
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(encodeURI(folder()));
}

/** iOS applies the Exif orientation as it draws. Android's decoder ignores it. */
async function correctionFor(path: string): Promise<Correction> {
  if (Platform.OS === 'ios') return NO_CORRECTION;
  const base64: string = await fs.readFile(path, 'base64');
  return exifCorrection(atob(base64.slice(0, HEAD_LENGTH)));
}

async function storeUpright(path: string, isMirrored: boolean, name: string): Promise<void> {
  const [original, { degrees, flip }] = await Promise.all([Images.loadFromFileAsync(path), correctionFor(path)]);
  const { width, height } = storedPhotoSize(original);
  // Redrawn even at the same size: that is what turns the pixels on iOS, and leaves the location behind.
  let image = await original.resizeAsync(width, height);
  if (degrees !== 0) image = await image.rotateAsync(degrees, false);
  if (flip !== isMirrored) {
    image = await image.mirrorHorizontallyAsync();
    // On iOS a flip is only a flag until the picture is redrawn.
    image = await image.resizeAsync(image.width, image.height);
  }
  await image.saveToFileAsync(pathOf(name), 'jpg', PHOTO_QUALITY * 100);
  await keepOutOfBackups();
}

/** The system empties its temporary folder in time, so a file that stays is no failure. */
async function discardTemporary(path: string): Promise<void> {
  await fs.unlink(path).catch(() => undefined);
}

export const photoFiles: PhotoFiles = {
  async keep({ uri, isMirrored }, name) {
    // The picker gives a file URL, and the camera a bare path.
    const path = uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
    try {
      await storeUpright(path, isMirrored, name);
    } finally {
      await discardTemporary(path);
    }
  },

  async download(url, name) {
    const path = `${fs.dirs.CacheDir}/${name}`;
    const task = BlobUtil.config({ path }).fetch('GET', url);
    // On Android the library's own timeout does not cover a download that stalls.
    const timer = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
    try {
      const reply = await task;
      // An error page resolves too, and is written to the file.
      if (reply.info().status !== 200) throw new Error(`The photo's download answered ${reply.info().status}`);
      await storeUpright(path, false, name);
    } finally {
      clearTimeout(timer);
      await discardTemporary(path);
    }
  },

  async copy(from, to) {
    await fs.cp(pathOf(from), pathOf(to));
  },

  async uriOf(name) {
    const path = pathOf(name);
    return (await fs.exists(path)) ? `file://${encodeURI(path)}` : null;
  },

  async list() {
    if (!(await fs.exists(folder()))) return [];
    // The app lists the folder at each start, which covers photos that an earlier release stored.
    await keepOutOfBackups();
    return fs.ls(folder());
  },

  async remove(name) {
    const path = pathOf(name);
    if (await fs.exists(path)) await fs.unlink(path);
  },
};
