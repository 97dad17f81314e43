import { resolve } from 'node:path';
import { TableError } from '../../server/tables/errors.ts';
import { addScores, coverage, errorReduction, scoreByRollingOrigin, type Score } from './score.ts';
import { readSeries, SeriesError } from './series.ts';

const USAGE = `Usage: npm run backtest -- FILE
FILE is CSV or XLSX, with the columns site, local time and count.`;

const MIN_ERROR_REDUCTION = 0.1;
const COVERAGE = { min: 0.75, max: 0.85 };

function fail(message: string): never {
  console.error(message);
  process.exit(2);
}

const decimal = (value: number): string => (Number.isFinite(value) ? value.toFixed(2) : '-');
const percent = (share: number): string => (Number.isFinite(share) ? `${(100 * share).toFixed(1)}%` : '-');
const verdict = (isMet: boolean): string => (isMet ? 'met' : 'MISSED');

function report(scores: [site: string, score: Score][], total: Score): string {
  const width = Math.max('All sites'.length, ...scores.map(([site]) => site.length));
  const line = (name: string, ...cells: string[]): string =>
    name.padEnd(width) + cells.map((cell) => cell.padStart(16)).join('');
  const row = ([name, score]: [string, Score]): string =>
    line(
      name,
      String(score.forecast),
      decimal(score.error / score.compared),
      decimal(score.lastWeekError / score.compared),
      percent(errorReduction(score)),
      percent(coverage(score)),
    );
  return [
    line('Site', 'Counts', 'Forecast error', 'Last week error', 'Lower by', 'In range'),
    ...scores.map(row),
    row(['All sites', total]),
    '',
    `Mean absolute error: ${decimal(total.error / total.compared)} for the forecast, ` +
      `${decimal(total.lastWeekError / total.compared)} for the same slot last week`,
    `Error lower by ${percent(errorReduction(total))} (target 10% or more): ` +
      verdict(errorReduction(total) >= MIN_ERROR_REDUCTION),
    `Range coverage ${percent(coverage(total))} (target 75–85%): ` +
      verdict(coverage(total) >= COVERAGE.min && coverage(total) <= COVERAGE.max),
  ].join('\n');
}

const [file, ...extra] = process.argv.slice(2);
if (!file || extra.length > 0 || file === '--help') fail(USAGE);

// npm runs scripts in the project's folder, wherever the command was typed.
const sites = await readSeries(resolve(process.env.INIT_CWD ?? '', file)).catch((error) => {
  if (error instanceof TableError || error instanceof SeriesError) fail(`${file}: ${error.message}`);
  if (error.syscall) fail(`Cannot read ${file}: ${error.message}`);
  throw error;
});
const scores = [...sites].map(([site, history]): [string, Score] => [site, scoreByRollingOrigin(history)]);
if (scores.every(([, score]) => score.forecast === 0)) {
  fail(`${file} has too little history: a half hour needs counts in four weeks before one of them can be forecast.`);
}
console.log(report(scores, scores.map(([, score]) => score).reduce(addScores)));
