import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { dayNumberOf } from '../../server/storeTime.ts';
import { sharedData, skipSharedData } from '../../test/demo/sharedData.ts';
import { sumOf } from './cli.ts';
import { feedOf, madeUpStore, samplesOf, shopOf, workedDays } from './family.ts';
import { coverage, errorReduction, scoreByRollingOrigin } from './score.ts';
import { scoreAnyMinute } from './scoreAnyMinute.ts';
import { scoreOutlook } from './scoreOutlook.ts';
import { readSeries } from './series.ts';

const folder = mkdtempSync(join(tmpdir(), 'backtest-'));
afterAll(() => rmSync(folder, { recursive: true }));

function seriesIn(text: string) {
  writeFileSync(join(folder, 'series.csv'), text);
  return readSeries(join(folder, 'series.csv'));
}

const SAVED_FORMS = {
  clean: 'site,local_time,people\nA,2026-01-13T10:05,9\nA,2026-01-13T10:29,3\nA,2026-01-14T00:00,0\n',
  'a European spreadsheet':
    '\ufeffQueue report\r\n\r\n COUNT ;Local Time;Site\r\n3,0;13.01.2026 10:29;a\r\n9;13.01.2026 10:05;A\r\n\r\n0;14.01.2026 00:00;A\r\n',
  'unknown headers and tabs': 'garage\twhen\tcars\nA\t2026-01-13 10:29:00\t3\nA\t2026-01-14 00:00:00\t0\n',
  'unknown headers after an index': ',garage,when,cars\n0,A,1/13/26 10:29,3\n1,A,1/14/26 0:00,0\n',
  'no header': 'A,2026-01-13 10:29,3\nA,2026-01-14 00:00,0\n',
  'gaps, offsets and an index':
    ',site,time,count\n0,A,2026-01-13T10:29+09:00,3.0\n1,A,2026-01-13T11:00+09:00,NaN\n2,A,2026-01-14T00:00+09:00,0\n3,A,2026-01-14T01:00+09:00,\n',
};

it.each(Object.entries(SAVED_FORMS))('reads the same history from %s', async (_name, text) => {
  const day = dayNumberOf('2026-01-13');
  const history = new Map([
    [day, Object.assign([], { 20: 3 })],
    [day + 1, [0]],
  ]);
  expect(await seriesIn(text)).toEqual(new Map([['A', history]]));
});

it.each([
  ['site,time,count\nA,2026-01-13 10:00,-1', /not between/],
  ['site,time,count\nA,01/02/2026 10:00,1', /ambiguous/],
  ['site,time,count\nA,2026-01-13 10:00,1,5', /more cells/],
  ['time,count\n2026-01-13 10:00,1', /Expected the columns/],
  ['site,time,free,taken\nA,2026-01-13 10:00,1,2', /Expected the columns/],
])('names what is wrong with %j', async (text, message) => {
  await expect(seriesIn(text)).rejects.toThrow(message);
});

it('finds the separator under unknown headers when the rows also hold commas', async () => {
  const sites = await seriesIn('Standort;Zeit;Anzahl\nBern, Nord;13.01.2026 10:00;3,0\n');
  expect([...sites.keys()]).toEqual(['BERN, NORD']);
});

it('scores each day from earlier days alone', () => {
  const weekly = new Map([2, 4, 9, 5, 20].map((count, week) => [7 * week, [count]]));
  // The bars are 4 and 5, with ranges of 2 to 9.
  expect(scoreByRollingOrigin(weekly)).toEqual({ forecast: 2, inRange: 1, compared: 2, error: 16, lastWeekError: 19 });
});

it('has an outlook that does as well whatever the unit of the counts', async () => {
  const samples = [...samplesOf(workedDays(madeUpStore(3), 35))];
  const errorIn = async (unit: number) => {
    const scaled = samples.map(([day, counts]) => [day, counts.map((count) => count! * unit)] as const);
    const { error, medianError } = (await scoreOutlook(new Map(scaled)))(2);
    return error / medianError;
  };
  expect(await errorIn(1000)).toBeCloseTo(await errorIn(20), 2);
});

it('has an outlook that holds at any minute at six simulated salons, and starts no worse than the count now', async () => {
  const scores = [];
  for (const store of [101, 102, 103, 104, 105, 106].map(madeUpStore))
    scores.push(await scoreAnyMinute(feedOf(store, workedDays(store, 70)), shopOf(store), 14));
  const { inRange, rows, firstError, firstLiveError } = sumOf(scores);
  expect(inRange / rows).toSatisfy((share: number) => share >= 0.75 && share <= 0.9);
  expect(firstError).toBeLessThanOrEqual(firstLiveError);
});

it.skipIf(skipSharedData)('meets its targets on the visitors of 16 gyms', async () => {
  const sites = await readSeries(sharedData('waits', 'fitnesspark_people.csv'));
  const total = sumOf([...sites.values()].map(scoreByRollingOrigin));
  expect(sites.size).toBe(16);
  expect(errorReduction(total)).toBeGreaterThanOrEqual(0.1);
  expect(coverage(total)).toBeGreaterThanOrEqual(0.75);
  expect(coverage(total)).toBeLessThanOrEqual(0.85);
});

it.skipIf(skipSharedData).each([
  ['half-hourly', 1],
  ['hourly', 2],
])('has an outlook that meets its targets on 20 weeks of three gyms, read %s', async (_name, step) => {
  const sites = await readSeries(sharedData('waits', 'fitnesspark_people.csv'));
  const scores = [];
  for (const history of [...sites.values()].slice(0, 3)) {
    const days = [...history].sort(([a], [b]) => a - b).slice(0, 140);
    const thinned = days.map(
      ([day, counts]) => [day, counts.map((count, slot) => (slot % step ? undefined : count))] as const,
    );
    scores.push(await scoreOutlook(new Map(thinned)));
  }
  const { error, medianError, liveError, inRange, foreseen } = sumOf(scores.map((at) => at(2)));
  expect(error / medianError).toBeLessThanOrEqual(0.75);
  expect(error / liveError).toBeLessThanOrEqual(0.85);
  expect(inRange / foreseen).toBeCloseTo(0.8, 1);
  expect(sumOf(scores.map((at) => at(1))).foreseen > 0).toBe(step === 1);
});
