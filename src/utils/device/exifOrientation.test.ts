import fc from 'fast-check';
import sharp from 'sharp';
import { cornersPicture } from '../../../test/pictures';
import { exifCorrection, NO_CORRECTION } from './exifOrientation';

async function tagged(format: 'jpeg' | 'png'): Promise<string> {
  const file = sharp(await cornersPicture(8, 8)).withMetadata({ orientation: 7 });
  return (await file.toFormat(format).toBuffer()).toString('latin1');
}

test.each(['jpeg', 'png'] as const)('reads the orientation of a %s', async (format) => {
  expect(exifCorrection(await tagged(format))).toEqual({ degrees: 270, flip: true });
});

test('a file that is cut short gives the right correction or none', async () => {
  const file = await tagged('jpeg');
  for (let length = 0; length < file.length; length++) {
    expect([NO_CORRECTION, { degrees: 270, flip: true }]).toContainEqual(exifCorrection(file.slice(0, length)));
  }
});

test('damaged Exif data never throws', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64 }), (bytes) => {
      const { degrees } = exifCorrection(`Exif\0\0MM\0*\0\0\0\b${String.fromCharCode(...bytes)}`);
      expect([0, 90, 180, 270]).toContain(degrees);
    }),
    { seed: 112 },
  );
});
