import { shareTime } from './pacing.ts';

export const dot = (a: readonly number[], b: readonly number[]): number =>
  a.reduce((sum, value, index) => sum + value * b[index]!, 0);

/** Of numbers in ascending order, the one with this share of the rest below it. */
export const quantile = (sorted: ArrayLike<number>, share: number): number =>
  sorted[Math.round(share * (sorted.length - 1))]!;

export const ascending = (values: number[]): Float64Array => Float64Array.from(values).sort();

export interface Example {
  inputs: number[];
  outcome: number;
}

/** Gauss-Jordan elimination. Each row ends with its right-hand side, and the matrix is positive definite. */
function solve(rows: number[][]): number[] {
  rows.forEach((pivot, column) => {
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[column]! / pivot[column]!;
      for (let index = column; index < row.length; index++) row[index]! -= factor * pivot[index]!;
    }
  });
  return rows.map((row, column) => row.at(-1)! / row[column]!);
}

const ROUNDS = 8;
/** Keeps an example that is fitted exactly from taking all the weight. */
const SMALLEST_ERROR = 0.5;

/**
 * The weights that give the least absolute error, by iteratively reweighted least squares. They are drawn towards
 * `prior` as strongly as `pull` says, so few examples move them little.
 */
export async function fitLeastAbsolute(examples: Example[], prior: number[], pull: number): Promise<number[]> {
  const size = prior.length;
  let weights = prior;
  for (let round = 0; round < ROUNDS; round++) {
    await shareTime();
    const rows = prior.map((value, row) => [...prior.map((_, column) => (column === row ? pull : 0)), pull * value]);
    for (const { inputs, outcome } of examples) {
      const trust = 1 / Math.max(SMALLEST_ERROR, Math.abs(outcome - dot(weights, inputs)));
      for (let index = 0; index < size; index++) {
        const [row, scaled] = [rows[index]!, trust * inputs[index]!];
        for (let column = 0; column < size; column++) row[column]! += scaled * inputs[column]!;
        row[size]! += scaled * outcome;
      }
    }
    weights = solve(rows);
  }
  return weights;
}

/** How far a range reaches below and above an estimate, in units of its `spread`. */
export type Reach = [below: number, above: number];

export interface Estimate {
  value: number;
  spread: number;
}

/** In whole numbers, none below 0. */
export function rangeOf(
  { value, spread }: Estimate,
  [below, above]: Reach,
): Record<'expected' | 'low' | 'high', number> {
  const expected = Math.max(0, Math.round(value));
  return {
    expected,
    low: Math.max(0, Math.min(expected, Math.round(value + below * spread))),
    high: Math.max(expected, Math.round(value + above * spread)),
  };
}

const COVERAGE = 0.8;

/**
 * The reach whose ranges would have held closest to 80% of past outcomes. Rounding to whole numbers changes what a
 * range holds, so the share to cut from each end is searched for.
 */
export async function fitReach(past: (Estimate & { outcome: number })[]): Promise<Reach> {
  const errors = ascending(past.map(({ value, spread, outcome }) => (outcome - value) / spread));
  const reachAt = (tail: number): Reach => [quantile(errors, tail), quantile(errors, 1 - tail)];
  let [wide, narrow] = [0, 0.5];
  let best = { miss: Infinity, reach: reachAt(wide) };
  for (let step = 0; step < 8; step++) {
    await shareTime();
    const tail = (wide + narrow) / 2;
    const reach = reachAt(tail);
    const held = past.filter((example) => {
      const { low, high } = rangeOf(example, reach);
      return low <= example.outcome && example.outcome <= high;
    });
    const excess = held.length / past.length - COVERAGE;
    if (Math.abs(excess) < best.miss) best = { miss: Math.abs(excess), reach };
    if (excess > 0) wide = tail;
    else narrow = tail;
  }
  return best.reach;
}
