import { SLOT_MINUTES } from '#domain/openHours';
import { TableError } from '../../server/tables/errors.ts';
import { coverageLine, decimal, fail, percent, readArguments, sumOf, table, verdict } from './cli.ts';
import { coverage, errorReduction, scoreByRollingOrigin, type Score } from './score.ts';
import { scoreOutlook } from './scoreOutlook.ts';
import { readSeries, SeriesError } from './series.ts';

const USAGE = `Usage: npm run backtest -- FILE [--json]
FILE is CSV or XLSX, with the columns site, local time and count.`;

const MINUTES_AHEAD = [30, 60, 120];

type OutlookFigures = Record<'error' | 'medianError' | 'liveError' | 'coverage', number>;

function forecastReport(scores: [site: string, score: Score][], total: Score): string[] {
  const row = ([name, score]: [string, Score]): string[] => [
    name,
    String(score.forecast),
    decimal(score.error / score.compared),
    decimal(score.lastWeekError / score.compared),
    percent(errorReduction(score)),
    percent(coverage(score)),
  ];
  const headers = ['Site', 'Counts', 'Forecast error', 'Last week error', 'Lower by', 'In range'];
  return [
    table([headers, ...scores.map(row), row(['All sites', total])]),
    '',
    `Mean absolute error: ${decimal(total.error / total.compared)} for the forecast, ` +
      `${decimal(total.lastWeekError / total.compared)} for the same slot last week`,
    `Error lower by ${percent(errorReduction(total))} (target 10% or more): ${verdict(errorReduction(total) >= 0.1)}`,
    coverageLine(coverage(total)),
  ];
}

function outlookReport(outlook: Record<string, OutlookFigures | null>): string[] {
  const rows = Object.entries(outlook).map(([minutes, figures]) => [
    `${minutes} minutes ahead`,
    ...[figures?.error, figures?.medianError, figures?.liveError].map((error) => decimal(error ?? NaN)),
    percent(figures?.coverage ?? NaN),
  ]);
  const lines = ['', table([['Outlook', 'Error', 'The median', 'The count now', 'In range'], ...rows]), ''];
  const hour = outlook[60];
  if (!hour) return [...lines, 'The file cannot test the outlook an hour ahead.'];
  const below = (name: string, other: number, target: number): string =>
    `An hour ahead, error ${percent(1 - hour.error / other)} below ${name} (target ${100 * target}% or more): ` +
    verdict(1 - hour.error / other >= target);
  return [
    ...lines,
    below("the median's", hour.medianError, 0.25),
    below('the count now', hour.liveError, 0.15),
    coverageLine(hour.coverage),
  ];
}

const { file, path, values } = readArguments(USAGE, { json: { type: 'boolean' } });
const sites = await readSeries(path).catch((error) => {
  if (error instanceof TableError || error instanceof SeriesError) fail(`${file}: ${error.message}`);
  if (error.syscall) fail(`Cannot read ${file}: ${error.message}`);
  throw error;
});
const scores = [...sites].map(([site, history]): [string, Score] => [site, scoreByRollingOrigin(history)]);
if (scores.every(([, score]) => score.forecast === 0)) {
  fail(`${file} has too little history: a half hour needs counts in four weeks before one of them can be forecast.`);
}
const total = sumOf(scores.map(([, score]) => score));

const outlooks: Awaited<ReturnType<typeof scoreOutlook>>[] = [];
for (const history of sites.values()) outlooks.push(await scoreOutlook(history));
const outlook = Object.fromEntries(
  MINUTES_AHEAD.map((minutes): [number, OutlookFigures | null] => {
    const { foreseen, error, medianError, liveError, inRange } = sumOf(
      outlooks.map((at) => at(minutes / SLOT_MINUTES)),
    );
    const mean = (sum: number): number => sum / foreseen;
    const figures = {
      error: mean(error),
      medianError: mean(medianError),
      liveError: mean(liveError),
      coverage: mean(inRange),
    };
    return [minutes, foreseen > 0 ? figures : null];
  }),
);

const forecast = {
  error: total.error / total.compared,
  lastWeekError: total.lastWeekError / total.compared,
  coverage: coverage(total),
};
console.log(
  values.json
    ? JSON.stringify({ forecast, outlook })
    : [...forecastReport(scores, total), ...outlookReport(outlook)].join('\n'),
);
