import sharp from 'sharp';

/** A JPEG with a colour of its own in each corner, so that any turn or flip shows. */
export function cornersPicture(width = 600, height = 800): Promise<Buffer> {
  const corners = Buffer.from([200, 40, 40, 40, 160, 60, 40, 70, 200, 240, 220, 90]);
  return sharp(corners, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}

/** The mean difference, from 0 to 255, between two pictures' stored pixels. Exif orientation is ignored. */
export async function pictureDifference(a: string | Buffer, b: string | Buffer): Promise<number> {
  const thumbnail = (picture: string | Buffer) =>
    sharp(picture).resize(24, 24, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const [first, second] = await Promise.all([thumbnail(a), thumbnail(b)]);
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]!), 0) / first.length;
}

/** Recompression stays below this, and the slightest of the turns and flips is well above it. */
export const SAME_PICTURE = 4;

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];
