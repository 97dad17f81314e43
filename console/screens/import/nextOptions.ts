import type { ImportOptions } from '#domain/api/imports';
import type { ImportKind, TextEncoding } from '#domain/importFields';

const BYTES_LOOKED_AT = 1_000_000;

/** Such text can also decode as Shift_JIS, with no error and every name garbled. */
function isPlainlyUtf8(bytes: ArrayBuffer): boolean {
  const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes.slice(0, BYTES_LOOKED_AT), { stream: true });
  return /\P{ASCII}/u.test(text) && !text.includes('\ufffd');
}

interface Known {
  /** Of the file that this one replaces. */
  options?: ImportOptions;
  /** The last that was chosen, for any file. */
  encoding?: TextEncoding;
  /** Of the chain's stores. */
  timeZone?: string;
}

/**
 * The next file is usually the last one mended: its columns are the same, but its rows may have moved.
 * The store for a whole history is not kept, since the next file is as likely to be another store's.
 */
export function nextOptions(kind: ImportKind, bytes: ArrayBuffer, known: Known): ImportOptions {
  const { columns, ignoreColumns, keepDaysOff, defaults } = known.options ?? {};
  const { timeZone } = known;
  return {
    columns,
    encoding: isPlainlyUtf8(bytes) ? undefined : known.encoding,
    ...(kind === 'stores' && { ignoreColumns, keepDaysOff, defaults: { ...(timeZone && { timeZone }), ...defaults } }),
  };
}
