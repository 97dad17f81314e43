import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '#domain/time';
import { ticketsOf } from '../../../../scripts/backtest/events.ts';
import { disordered, feedOf, madeUpStore, shopOf, workedDays } from '../../../../scripts/backtest/family.ts';
import { lineAt } from './line.ts';
import { peaksOf } from './peaks.ts';

const halfHourOf = (atMs: number) => Math.floor(atMs / (30 * MINUTE_MS));

it('finds the peaks that reading the line after every issue would, with walk-aways and starts out of turn', () => {
  const shortfalls: number[] = [];
  for (const store of range(1, 31).map(madeUpStore)) {
    const log = feedOf(store, disordered(store, workedDays(store, 7), 0.05));
    for (const day of log.keys()) {
      const queue = shopOf(store).dayOf(day, (each) => ticketsOf(log.get(each) ?? []));
      const peaks = peaksOf(queue, 0, halfHourOf);
      for (const [period, stays] of Object.entries(groupBy(queue.stays, ({ issued }) => halfHourOf(issued)))) {
        const counts = stays.map(({ issued }) => lineAt(queue, issued).waiting.length);
        shortfalls.push(Math.max(...counts) - peaks[Number(period)]!);
      }
    }
  }
  expect(shortfalls.length).toBeGreaterThan(3000);
  expect(shortfalls.filter(Boolean)).toEqual([]);
});
