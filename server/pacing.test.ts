import { afterEach, expect, it, vi } from 'vitest';
import { shareTime } from './pacing.ts';

afterEach(() => vi.restoreAllMocks());

let nowMs = 0;

it.each([
  ['an idle process', 0, 1],
  ['a busy one', 8, 4],
  ['one that others hold for long', 500, 10],
])('gives long work its slice on %s', async (_name, othersMs, sliceMs) => {
  vi.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const pause = shareTime();
  nowMs += othersMs;
  await pause;
  nowMs += sliceMs - 0.5;
  expect(shareTime()).toBeUndefined();
  nowMs += 0.5;
  const next = shareTime();
  expect(next).toBeInstanceOf(Promise);
  await next;
  nowMs += 1000;
});
