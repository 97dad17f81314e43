import { LIMITS } from './limits.ts';

export interface BarcodeParts {
  storeCode: string;
  /** "YYYY-MM-DD", in the store's zone. */
  date: string;
  /** Digits, since a ticket number may be longer than a JavaScript number holds. */
  number: string;
}

export interface Barcode extends BarcodeParts {
  /** The same for every way of writing one ticket. */
  canonical: string;
}

const PATTERN = new RegExp(`^([A-Za-z0-9]{1,${LIMITS.storeCodeLength}})-(\\d{4})(\\d{2})(\\d{2})-(\\d+)$`);

// Phone keyboards put these where a hyphen was meant. The last is what the key gives in Japanese input.
const HYPHEN_LOOKALIKES = /[\u2010-\u2015\u2212\u30fc]/g;

// A scanner may first name the symbology that it read, as in "]C1", and frame it all in control characters.
const SCANNER_FRAME = /^[^!-\uffff]*(\][A-Za-z][A-Za-z0-9][^!-\uffff]*)?|[^!-\uffff]+$/g;

/** Typed text with full-width characters and dashes in their plain forms. */
export function toPlainCharacters(text: string): string {
  return text.normalize('NFKC').replace(HYPHEN_LOOKALIKES, '-');
}

function isCalendarDate(date: string): boolean {
  const midnight = new Date(date);
  return !Number.isNaN(midnight.getTime()) && midnight.toISOString().startsWith(date);
}

/** Writes `storeCode-yyyymmdd-number`. */
export function formatBarcode({
  storeCode,
  date,
  number,
}: Omit<BarcodeParts, 'number'> & { number: string | number }): string {
  return `${storeCode}-${date.replace(/-/g, '')}-${number}`;
}

/** Null when the text is not a ticket's barcode. Leading zeros matter in the store code, but not in the number. */
export function parseBarcode(text: string): Barcode | null {
  const plain = toPlainCharacters(text).trim().replace(SCANNER_FRAME, '');
  const match = plain.length <= LIMITS.barcodeLength ? PATTERN.exec(plain) : null;
  if (!match) return null;
  const [, storeCode = '', year, month, day, digits = ''] = match;
  const parts = {
    storeCode: storeCode.toUpperCase(),
    date: `${year}-${month}-${day}`,
    number: digits.replace(/^0+(?=\d)/, ''),
  };
  return isCalendarDate(parts.date) ? { ...parts, canonical: formatBarcode(parts) } : null;
}
