import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import type { Sharp } from 'sharp';
import { registerHybridObject } from './nitro';

// Loaded late, since most suites handle no picture.
const sharp = (...input: unknown[]): Sharp => require('sharp')(...input);

interface Pixels {
  data: Buffer;
  info: { width: number; height: number; channels: number };
}

const draw = (source: Sharp): Promise<Pixels> => source.raw().toBuffer({ resolveWithObject: true });

/**
 * An Android Bitmap is only pixels. A UIImage also has an orientation flag, which drawing applies and saving
 * merely writes down.
 */
function image(pixels: Pixels, isFlipFlagged = false) {
  const { width, height, channels } = pixels.info;
  const stored = () => sharp(pixels.data, { raw: { width, height, channels } });
  const shown = () => stored().flop(isFlipFlagged);
  return {
    width,
    height,
    resizeAsync: async (w: number, h: number): Promise<object> =>
      image(await draw(shown().resize(w, h, { fit: 'fill' }))),
    rotateAsync: async (degrees: number): Promise<object> => image(await draw(shown().rotate(degrees))),
    mirrorHorizontallyAsync: async (): Promise<object> =>
      Platform.OS === 'ios' ? image(pixels, !isFlipFlagged) : image(await draw(stored().flop())),
    async saveToFileAsync(path: string, format: string, quality: number) {
      if (format !== 'jpg') throw new Error(`Unexpected format ${format}`);
      mkdirSync(dirname(path), { recursive: true });
      const file = stored().jpeg({ quality });
      await (isFlipFlagged ? file.withMetadata({ orientation: 2 }) : file).toFile(path);
    },
  };
}

registerHybridObject('ImageFactory', {
  // UIImage reads the Exif orientation, and BitmapFactory does not.
  loadFromFileAsync: async (path: string) => image(await draw(sharp(path, { autoOrient: Platform.OS === 'ios' }))),
});
registerHybridObject('ImageLoaderFactory', {});
registerHybridObject('ImageUtils', { thumbHashToBase64String() {}, thumbhashFromBase64String() {} });
