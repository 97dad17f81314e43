import sharp from 'sharp';
import { MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { Refusal } from '../../refusals.ts';

const { pixels, storedSide } = MODEL_PICTURE_LIMITS;
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const QUALITY = 82;

/** Decodes an upload and gives an upright JPEG of bounded size. sharp copies no metadata unless asked to. */
export async function preparePicture(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throw new Refusal('bad_picture', { reason: 'empty' });
  // Only the header is read here, so that an enormous picture is refused before it is decoded.
  const { format, compression, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(new Refusal('bad_picture', { reason: 'not_a_picture' })));
  if (!PHOTO_FORMATS.has(format)) throw new Refusal('bad_picture', { reason: 'not_a_picture' });
  if (compression === 'hevc') throw new Refusal('bad_picture', { reason: 'heic' });
  if (width * height > pixels) {
    throw new Refusal('bad_picture', { reason: 'too_many_pixels', width, height, megapixels: pixels / 1e6 });
  }
  return sharp(upload, { limitInputPixels: pixels, failOn: 'error' })
    .autoOrient()
    .resize(storedSide, storedSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: QUALITY, progressive: true })
    .toBuffer()
    .catch(() => Promise.reject(new Refusal('bad_picture', { reason: 'damaged' })));
}
