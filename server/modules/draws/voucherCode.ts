import { toPlainCharacters } from '#domain/barcode';

// Crockford's base 32, which leaves out the letters that are read as digits. Twelve of them hold 60 bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 12;

function inGroups(characters: string): string {
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

export function newVoucherCode(randomInt: (bound: number) => number): string {
  return inGroups(Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join(''));
}

/** The code as it was issued, from however staff typed it. */
export function normalizeVoucherCode(typed: string): string {
  const characters = toPlainCharacters(typed).toUpperCase().replace(/[\s-]/g, '');
  return inGroups(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
