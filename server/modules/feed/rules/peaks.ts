import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { lineAt, type Timeline } from './line.ts';

/** Reading the line after every issue would cost the square of a day's tickets. */
const READINGS = 5;

/**
 * The highest count in each period, from `fromMs` on. A line is at its longest just after an issue, and it is read at
 * the issues after which the most tickets were out.
 */
export function peaksOf(
  timeline: Timeline,
  fromMs: number,
  periodOf: (atMs: number) => number,
): Partial<Record<number, number>> {
  const issues = timeline.stays.map(({ issued }) => issued);
  const exits = timeline.stays.flatMap(({ left }) => (left < Infinity ? [left] : [])).sort((a, b) => a - b);
  const outAt = (atMs: number): number => sortedLastIndex(issues, atMs) - sortedLastIndex(exits, atMs);
  const moments = [...new Set(issues.filter((atMs) => atMs >= fromMs))];
  return mapValues(groupBy(moments, periodOf), (times) => {
    const likeliest = sortBy(times, (atMs) => -outAt(atMs)).slice(0, READINGS);
    return Math.max(...likeliest.map((atMs) => lineAt(timeline, atMs).waiting.length));
  });
}
