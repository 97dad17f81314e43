import sharp, { type Metadata } from 'sharp';
import type { PictureFault } from '#domain/api/errors';
import { MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { Refusal } from '../../refusals.ts';

const { pixels, storedSide } = MODEL_PICTURE_LIMITS;
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const QUALITY = 82;
/** The memory that decoding one picture may take. */
const DECODING_BYTES = 100e6;
/** About how many rows of the result libvips works on at once. */
const ROWS_AT_ONCE = 256;

// No picture is read twice, and each further thread would hold rows of its own.
sharp.cache(false);
sharp.concurrency(1);

const refuse = (fault: PictureFault): Promise<never> => Promise.reject(new Refusal('bad_picture', fault));

/** A plain JPEG or PNG is decoded a few rows at a time, and the other kinds whole. */
function decodingBytesPerPixel(picture: Metadata): number {
  const { format, isProgressive, chromaSubsampling, channels, depth, width, height } = picture;
  const bytesPerSample = depth === 'ushort' ? 2 : 1;
  if (format === 'heif') return 18 * bytesPerSample;
  if (format === 'webp') return 4;
  if (format === 'jpeg') return !isProgressive ? 0 : chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
  const storedRows = (storedSide * height) / Math.max(width, height);
  return channels * bytesPerSample * (isProgressive ? 1 : Math.min(1, ROWS_AT_ONCE / storedRows));
}

/** Decodes an upload and gives an upright JPEG of bounded size. sharp copies no metadata unless asked to. */
export async function preparePicture(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) return refuse({ reason: 'empty' });
  // Only the header is read here, so that an enormous picture is refused before it is decoded.
  const picture = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (!picture || !PHOTO_FORMATS.has(picture.format)) return refuse({ reason: 'not_a_picture' });
  if (picture.compression === 'hevc') return refuse({ reason: 'heic' });
  const { width, height } = picture;
  const megapixels = Math.floor(Math.min(pixels, DECODING_BYTES / decodingBytesPerPixel(picture)) / 1e6);
  if (width * height > megapixels * 1e6) return refuse({ reason: 'too_many_pixels', width, height, megapixels });

  return sharp(upload, { limitInputPixels: pixels, failOn: 'error' })
    .autoOrient()
    .resize(storedSide, storedSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: QUALITY, progressive: true })
    .toBuffer()
    .catch(() => refuse({ reason: 'damaged' }));
}
