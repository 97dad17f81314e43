import { expect, it } from 'vitest';
import { AdjustableClock } from '../clock.ts';
import { Fresh } from './fresh.ts';

const MAX_AGE_MS = 60_000;

/** Each load stays open until the test settles it. */
function setUp() {
  const clock = new AdjustableClock(() => 0);
  const loads: { resolve(value: string): void; reject(error: Error): void }[] = [];
  const fresh = new Fresh<string>(
    clock,
    MAX_AGE_MS,
    () => new Promise((resolve, reject) => loads.push({ resolve, reject })),
  );
  const loadWith = (value: string) => {
    const reading = fresh.get();
    loads.at(-1)!.resolve(value);
    return reading;
  };
  return { clock, loads, fresh, loadWith };
}

it('reloads in the background from half its age, and makes readers wait only at its full age', async () => {
  const { clock, loads, fresh, loadWith } = setUp();
  await loadWith('old');
  clock.advance(MAX_AGE_MS / 2);
  expect([await fresh.get(), await fresh.get(), loads.length]).toEqual(['old', 'old', 2]);
  clock.advance(MAX_AGE_MS / 2);
  expect(await loadWith('new')).toBe('new');
  expect(loads).toHaveLength(2);
});

it('never lets a load that began before a write answer a read after it', async () => {
  const { loads, fresh, loadWith } = setUp();
  const early = fresh.get();
  fresh.expire();
  expect(await loadWith('after')).toBe('after');
  loads[0]!.resolve('before');
  await early;
  expect(await fresh.get()).toBe('after');
});

it('keeps no reader waiting while it is renewed, and gives nothing older once that is done or has failed', async () => {
  const { loads, fresh, loadWith } = setUp();
  await loadWith('old');
  const renewal = fresh.renew();
  expect(await fresh.get()).toBe('old');
  loads[1]!.resolve('new');
  await renewal;
  expect(await fresh.get()).toBe('new');

  const failure = fresh.renew();
  loads[2]!.reject(new Error('down'));
  await failure;
  expect(await loadWith('newer')).toBe('newer');
});

it('reloads after any jump of the clock', async () => {
  const { clock, loadWith } = setUp();
  await loadWith('old');
  clock.set(-1);
  expect(await loadWith('new')).toBe('new');
});

it('passes a failure on once the value is too old, and then recovers', async () => {
  const { clock, loads, fresh, loadWith } = setUp();
  await loadWith('old');
  clock.advance(MAX_AGE_MS);
  const failing = fresh.get();
  loads[1]!.reject(new Error('down'));
  await expect(failing).rejects.toThrow('down');
  expect(await loadWith('new')).toBe('new');
});
