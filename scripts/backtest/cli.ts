import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';

const COVERAGE = { min: 0.75, max: 0.85 };

export function fail(message: string): never {
  console.error(message);
  process.exit(2);
}

/** The one file that a backtest takes, and its options. */
export function readArguments<Options extends ParseArgsConfig['options']>(
  usage: string,
  options: Options,
): { file: string; path: string; values: ReturnType<typeof parseArgs<{ options: Options }>>['values'] } {
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    const [file, ...extra] = positionals;
    if (!file || extra.length > 0) fail(usage);
    // npm runs scripts in the project's folder, wherever the command was typed.
    return { file, path: resolve(process.env.INIT_CWD ?? '', file), values };
  } catch {
    fail(usage);
  }
}

export const decimal = (value: number): string => (Number.isFinite(value) ? value.toFixed(2) : '-');
export const percent = (share: number): string => (Number.isFinite(share) ? `${(100 * share).toFixed(1)}%` : '-');
export const verdict = (isMet: boolean): string => (isMet ? 'met' : 'MISSED');

export const coverageLine = (share: number): string =>
  `Range coverage ${percent(share)} (target 75–85%): ${verdict(share >= COVERAGE.min && share <= COVERAGE.max)}`;

/** The first column is set to the left, and the others to the right. */
export function table(rows: string[][]): string {
  const widthOf = (column: number): number => Math.max(...rows.map((row) => row[column]!.length));
  const pad = (cell: string, column: number): string =>
    column === 0 ? cell.padEnd(widthOf(0)) : cell.padStart(widthOf(column) + 3);
  return rows.map((row) => row.map(pad).join('')).join('\n');
}

/** Adds up totals that have the same fields. */
export function sumOf<Totals extends Record<keyof Totals, number>>(all: Totals[]): Totals {
  const fields = Object.keys(all[0]!) as (keyof Totals)[];
  return Object.fromEntries(fields.map((field) => [field, all.reduce((sum, one) => sum + one[field], 0)])) as Totals;
}
