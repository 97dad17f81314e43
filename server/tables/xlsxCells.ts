import { DAY_MS, SECOND_MS, toClockTime } from '#domain/time';

/** Turns a stored number into the text that it stands for. */
export type NumberStyle = (value: number) => string;

const SECONDS_PER_DAY = DAY_MS / SECOND_MS;
const LAST_SERIAL = 2_958_465;

export const EPOCH_1900 = Date.UTC(1899, 11, 30);
export const EPOCH_1904 = Date.UTC(1904, 0, 1);

export const isTrue = (attribute?: string): boolean => attribute === '1' || attribute === 'true';

/** Workbooks name these formats by number alone. Those from 27 on are the East Asian ones. */
function builtInFormat(id: number): string {
  if ((id >= 18 && id <= 21) || (id >= 45 && id <= 47) || id === 32 || id === 33) return 'h:mm';
  if (id === 22) return 'y-m-d h:mm';
  if ((id >= 14 && id <= 17) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58)) return 'y-m-d';
  return 'General';
}

function dateStyle(epochMs: number, showsTime: boolean): NumberStyle {
  return (serial) => {
    if (!(serial >= 0 && serial <= LAST_SERIAL)) return String(serial);
    // 10:30 may be stored as 10:29:59.9999.
    const seconds = Math.round(serial * SECONDS_PER_DAY);
    // A time with no date, which can be a closing time such as 25:00.
    if (serial < 2) return toClockTime(Math.floor(seconds / 60));
    const iso = new Date(epochMs + seconds * SECOND_MS).toISOString();
    return iso.slice(0, showsTime || seconds % SECONDS_PER_DAY !== 0 ? 19 : 10);
  };
}

/** Dates become ISO text, and 0000 or "S"000 gives the code that it shows. Other numbers keep every digit. */
export function numberStyle(formatId: number, customFormat: string | undefined, epochMs: number): NumberStyle {
  const format = (customFormat ?? builtInFormat(formatId)).split(';')[0] ?? '';
  const symbols = format.replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]|General|Standard/gi, '');
  if (/[ymdhs]/i.test(symbols)) return dateStyle(epochMs, /h/i.test(symbols));
  if (/^0{2,}$/.test(symbols)) {
    const prefix = /^(?:"[a-z\d]+"|\\[a-z])+/i.exec(format)?.[0].replace(/["\\]/g, '') ?? '';
    return (value) =>
      Number.isInteger(value) && value >= 0 ? prefix + String(value).padStart(symbols.length, '0') : String(value);
  }
  return String;
}

/** A workbook writes a character that XML cannot hold as _x000D_. */
export function unescapeText(text: string): string {
  return text.replace(/_x([\da-f]{4})_/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

export function escapeText(text: string): string {
  const escape = (character: string): string => `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`;
  return text.replace(/_(?=x[\da-f]{4})|[\p{Cc}\ufffe\uffff]/giu, escape);
}

/** "C7" gives 2. */
export function columnIndex(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at += 1) column = column * 26 + reference.charCodeAt(at) - 64;
  return column - 1;
}

/** 2 gives "C". */
export function columnLetters(index: number): string {
  return (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}
