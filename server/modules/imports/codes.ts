import { problem, type ImportProblem } from '#domain/api/importProblems';

const TOTAL = /^((grand |sub)?totals?|sum|[合小総]?計)$/i;

export const withoutLeadingZeros = (code: string): string => code.replace(/^0+(?=\d+$)/, '');

/** Why a row whose code is no known store's is not about a store at all, if it is not. */
export function notAStoreRow(code: string): ImportProblem | undefined {
  if (code === '') return problem('blank_code');
  return TOTAL.test(code) ? problem('totals_row', { cell: code }) : undefined;
}
