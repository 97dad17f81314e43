import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import bwip from 'bwip-js/node';
import sharp from 'sharp';

const WIDTH = 1280;
const HEIGHT = 720;

export interface FakeCamera {
  /** Any picture that sharp reads, as a path or bytes. It also changes a camera that is already running. */
  show(picture: string | Buffer): Promise<void>;
  showBarcode(text: string, format?: 'code128' | 'qrcode'): Promise<void>;
  showNothing(): Promise<void>;
}

/** One frame of YUV 4:2:0 with BT.601 weights, in the container that Chromium's fake camera plays. */
function toY4m(rgb: Buffer): Buffer {
  const pixels = WIDTH * HEIGHT;
  const planes = Buffer.alloc(pixels * 1.5);
  for (let pixel = 0; pixel < pixels; pixel++) {
    const [red, green, blue] = [rgb[pixel * 3]!, rgb[pixel * 3 + 1]!, rgb[pixel * 3 + 2]!];
    const chroma = ((pixel / WIDTH) >> 1) * (WIDTH / 2) + ((pixel % WIDTH) >> 1);
    planes[pixel] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
    planes[pixels + chroma] = 128 - 0.148 * red - 0.291 * green + 0.439 * blue;
    planes[pixels * 1.25 + chroma] = 128 + 0.439 * red - 0.368 * green - 0.071 * blue;
  }
  return Buffer.concat([Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`), planes]);
}

export function fakeCamera(file: string): FakeCamera {
  // Chromium keeps the file open and reads each frame afresh, so it is overwritten in place.
  const write = (rgb: Buffer) => writeFile(file, toY4m(rgb), { flag: existsSync(file) ? 'r+' : 'w' });
  const show: FakeCamera['show'] = async (picture) => {
    const frame = sharp(picture).rotate().resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' });
    await write(await frame.flatten({ background: 'white' }).toColourspace('srgb').raw().toBuffer());
  };
  return {
    show,
    showNothing: () => write(Buffer.alloc(WIDTH * HEIGHT * 3, 128)),
    showBarcode: async (text, bcid = 'code128') =>
      show(await bwip.toBuffer({ bcid, text, scale: 4, padding: 40, backgroundcolor: 'FFFFFF' })),
  };
}
