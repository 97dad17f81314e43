import { shareTime } from './pacing.ts';

export function dot(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) sum += a[index]! * b[index]!;
  return sum;
}

/** Of numbers in ascending order, the one with this share of the rest below it. */
export const quantile = (sorted: ArrayLike<number>, share: number): number =>
  sorted[Math.round(share * (sorted.length - 1))]!;

export const ascending = (values: number[]): Float64Array => new Float64Array(values).sort();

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

const ROUNDS = 4;

/**
 * The weights that give the least absolute error, by iteratively reweighted least squares. They are drawn towards
 * `prior` as strongly as `pull` says, so few examples move them little. No error counts as less than `smallestError`,
 * or an example that is fitted exactly would take all the weight.
 */
export async function fitLeastAbsolute(
  examples: Example[],
  prior: number[],
  pull: number,
  smallestError: number,
): Promise<number[]> {
  const size = prior.length;
  let weights = prior;
  for (let round = 0; round < ROUNDS; round++) {
    await shareTime();
    // The matrix is symmetric, so half of it is summed.
    const [sums, targets] = [new Float64Array(size * size), new Float64Array(size)];
    for (const { inputs, outcome } of examples) {
      const trust = 1 / Math.max(smallestError, Math.abs(outcome - dot(weights, inputs)));
      for (let row = 0; row < size; row++) {
        const scaled = trust * inputs[row]!;
        for (let column = 0; column <= row; column++) sums[row * size + column]! += scaled * inputs[column]!;
        targets[row]! += scaled * outcome;
      }
    }
    const cell = (row: number, column: number): number =>
      sums[Math.max(row, column) * size + Math.min(row, column)]! + (row === column ? pull : 0);
    weights = solve(
      prior.map((value, row) => [...prior.map((_, column) => cell(row, column)), targets[row]! + pull * value]),
    );
  }
  return weights;
}

/** How far a range reaches below and above an estimate, in units of its `spread`. */
export type Reach = [below: number, above: number];

export interface Estimate {
  value: number;
  spread: number;
}

/** A longer wait is less certain, though by less than in proportion. */
export const estimateOf = (minutes: number): Estimate => ({
  value: minutes,
  spread: (Math.max(0, minutes) + 1) ** 0.6,
});

/** Rounding keeps order, so a reach that spans 0 gives a range that holds the estimate. */
const edge = ({ value, spread }: Estimate, reach: number): number => Math.max(0, Math.round(value + reach * spread));

/** In whole numbers, none below 0. */
export function rangeOf(estimate: Estimate, [below, above]: Reach): Record<'expected' | 'low' | 'high', number> {
  return { expected: edge(estimate, 0), low: edge(estimate, below), high: edge(estimate, above) };
}

/** Ranges are meant to hold 80%. A fit flatters the days that it was made on, and few days the most, so it aims higher. */
const coverageOn = (days: number): number => 0.8 + 0.09 / Math.sqrt(days);

/**
 * The reach whose ranges would have held closest to the wanted share of past outcomes. Rounding to whole numbers changes what a
 * range holds, so the share to cut from each end is searched for.
 */
export async function fitReach(past: (Estimate & { outcome: number })[], days: number): Promise<Reach> {
  const errors = ascending(past.map(({ value, spread, outcome }) => (outcome - value) / spread));
  const reachAt = (tail: number): Reach => [
    Math.min(0, quantile(errors, tail)),
    Math.max(0, quantile(errors, 1 - tail)),
  ];
  let [wide, narrow] = [0, 0.5];
  let best = { miss: Infinity, reach: reachAt(wide) };
  for (let step = 0; step < 8; step++) {
    await shareTime();
    const tail = (wide + narrow) / 2;
    const reach = reachAt(tail);
    let held = 0;
    for (const one of past) if (edge(one, reach[0]) <= one.outcome && one.outcome <= edge(one, reach[1])) held += 1;
    const excess = held / past.length - coverageOn(days);
    if (Math.abs(excess) < best.miss) best = { miss: Math.abs(excess), reach };
    if (excess > 0) wide = tail;
    else narrow = tail;
  }
  return best.reach;
}
