import sharp from 'sharp';
import { MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { ApiError } from '../../http/errors.ts';

const badPicture = (message: string): ApiError => new ApiError(422, 'bad_picture', message);

const { pixels, storedSide } = MODEL_PICTURE_LIMITS;
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);
const QUALITY = 82;

const notAPhoto = (): ApiError => badPicture('The file is not a JPEG, PNG, WebP or AVIF picture');

/** Decodes an upload and gives an upright JPEG of bounded size. sharp copies no metadata unless asked to. */
export async function preparePicture(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) throw badPicture('The file is empty');
  // Only the header is read here, so that an enormous picture is refused before it is decoded.
  const { format, compression, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notAPhoto()));
  if (!PHOTO_FORMATS.has(format)) throw notAPhoto();
  if (compression === 'hevc') throw badPicture('HEIC pictures cannot be read. Export the picture as JPEG.');
  if (width * height > pixels) {
    throw badPicture(`The picture is ${width} × ${height}, which is more than ${pixels / 1e6} megapixels`);
  }
  return sharp(upload, { limitInputPixels: pixels, failOn: 'error' })
    .autoOrient()
    .resize(storedSide, storedSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: QUALITY, progressive: true })
    .toBuffer()
    .catch(() => Promise.reject(badPicture('The picture is damaged or incomplete')));
}
