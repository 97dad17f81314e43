import { quoted } from '../../tables/errors.ts';

const TOTAL = /^((grand |sub)?totals?|sum|[合小総]?計)$/i;

export const withoutLeadingZeros = (code: string): string => code.replace(/^0+(?=\d+$)/, '');

/** Why a row whose code is no known store's is not about a store at all, if it is not. */
export function notAStoreRow(code: string): string | undefined {
  if (code === '') return 'The store code is blank. Fill it in, or skip the row if it holds units or a note.';
  return TOTAL.test(code) ? `${quoted(code)} marks a row of totals. Skip it.` : undefined;
}
