import { createStore, del, get, keys, set } from 'idb-keyval';
import { storedPhotoSize } from '../chart/chart';
import { DOWNLOAD_TIMEOUT_MS, PHOTO_QUALITY, type PhotoFiles } from './photoFiles.types';

const folder = createStore('chart-photos', 'files');
/** One address for each photo that has been shown, so that the browser decodes it once. */
const addresses = new Map<string, string>();

async function storeUpright(url: string, isMirrored: boolean, name: string): Promise<void> {
  const reply = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!reply.ok) throw new Error(`The photo's download answered ${reply.status}`);
  const original = await createImageBitmap(await reply.blob(), { imageOrientation: 'from-image' });
  const { width, height } = storedPhotoSize(original);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  if (isMirrored) context.setTransform(-1, 0, 0, 1, width, 0);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  await set(name, await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }), folder);
}

export const photoFiles: PhotoFiles = {
  async keep({ uri, isMirrored }, name) {
    try {
      await storeUpright(uri, isMirrored, name);
    } finally {
      URL.revokeObjectURL(uri);
    }
  },

  download: (url, name) => storeUpright(url, false, name),

  async copy(from, to) {
    const file = await get<Blob>(from, folder);
    if (!file) throw new Error('The photo to copy is missing');
    await set(to, file, folder);
  },

  async uriOf(name) {
    const file = await get<Blob>(name, folder);
    if (!file) return null;
    const address = addresses.get(name) ?? URL.createObjectURL(file);
    addresses.set(name, address);
    return address;
  },

  list: () => keys<string>(folder),

  async remove(name) {
    await del(name, folder);
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  },
};
