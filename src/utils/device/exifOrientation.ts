/** What makes a picture upright: a clockwise turn, and then perhaps a flip from left to right. */
export interface Correction {
  degrees: 0 | 90 | 180 | 270;
  flip: boolean;
}

export const NO_CORRECTION: Correction = { degrees: 0, flip: false };

const CORRECTIONS: Record<number, Correction> = {
  2: { degrees: 0, flip: true },
  3: { degrees: 180, flip: false },
  4: { degrees: 180, flip: true },
  5: { degrees: 90, flip: true },
  6: { degrees: 90, flip: false },
  7: { degrees: 270, flip: true },
  8: { degrees: 270, flip: false },
};

/** The start of a JPEG's or a PNG's Exif block, with the byte order that it declares. */
const EXIF_START = /(?<=Exif\0\0|eXIf)(?:II\*\0|MM\0\*)/;
const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;

/**
 * Reads the one tag that we need, where a whole Exif library would weigh on the phone's bundle.
 * `bytes` is the head of the file, one character for each byte. Damaged Exif data gives no correction.
 */
export function exifCorrection(bytes: string): Correction {
  const start = bytes.search(EXIF_START);
  if (start < 0) return NO_CORRECTION;

  const isLittleEndian = bytes[start] === 'I';
  const numberAt = (offset: number, length: number): number => {
    const digits = Array.from({ length }, (_, index) => bytes.charCodeAt(start + offset + index));
    return (isLittleEndian ? digits.reverse() : digits).reduce((sum, digit) => sum * 256 + digit);
  };

  const directory = numberAt(4, 4);
  const entries = numberAt(directory, 2);
  for (let index = 0; index < entries; index++) {
    const entry = directory + 2 + index * ENTRY_BYTES;
    if (numberAt(entry, 2) === ORIENTATION_TAG) return CORRECTIONS[numberAt(entry + 8, 2)] ?? NO_CORRECTION;
  }
  return NO_CORRECTION;
}
