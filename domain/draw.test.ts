import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMonths, countPrizes, entrantKey, revealTime, selectWinners } from './draw.ts';

describe('entrantKey', () => {
  it('ignores case and a +tag', () => {
    const keys = ['ann@example.com', 'Ann@Example.COM', 'ann+1@example.com', 'ANN+a+b@example.com'].map(entrantKey);
    expect(new Set(keys)).toEqual(new Set(['ann@example.com']));
  });

  it('keeps other differences', () => {
    const addresses = ['ann@example.com', 'a.nn@example.com', 'ann1@example.com', 'ann@example.org'];
    expect(addresses.map(entrantKey)).toEqual(addresses);
  });
});

describe('selectWinners', () => {
  it('gives out prizes in order, one per entrant at most, until either runs out', () => {
    const prizeList = fc.array(fc.record({ name: fc.string(), count: fc.integer({ min: 1, max: 9 }) }));
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat()), prizeList, fc.infiniteStream(fc.nat()), (entrants, prizes, random) => {
        const winners = selectWinners(entrants, prizes, (bound) => random.next().value % bound);
        const onOffer = prizes.flatMap(({ name, count }) => Array<string>(count).fill(name));
        expect(winners.map(({ prize }) => prize)).toEqual(onOffer.slice(0, entrants.length));
        expect(new Set(winners.map(({ entrant }) => entrant)).size).toBe(
          Math.min(entrants.length, countPrizes(prizes)),
        );
        expect(entrants).toEqual(expect.arrayContaining(winners.map(({ entrant }) => entrant)));
      }),
      { seed: 31, numRuns: 300 },
    );
  });

  it('is exactly fair: each run of the random source gives a different one of the possible outcomes', () => {
    const prizes = ['first', 'second', 'third'].map((name) => ({ name, count: 1 }));
    const possible = 5 * 4 * 3;
    const outcomes = Array.from({ length: possible }, (_, run) => {
      let rest = run;
      const nextDigit = (bound: number) => {
        const digit = rest % bound;
        rest = Math.floor(rest / bound);
        return digit;
      };
      return selectWinners([...'abcde'], prizes, nextDigit)
        .map(({ entrant }) => entrant)
        .join('');
    });
    expect(new Set(outcomes).size).toBe(possible);
  });
});

describe('revealTime', () => {
  const stamp = (month: string, createdAtMs: number) => ({ month, createdAtMs });

  it('needs both the run and a stamp of a later month', () => {
    expect(revealTime({ month: '2027-01', runAtMs: null }, [stamp('2027-02', 5)])).toBeNull();
    expect(revealTime({ month: '2027-01', runAtMs: 3 }, [stamp('2026-12', 1), stamp('2027-01', 5)])).toBeNull();
  });

  it('is the later of the run and the first such stamp', () => {
    const stamps = [stamp('2027-01', 1), stamp('2027-04', 5), stamp('2027-05', 9)];
    expect(revealTime({ month: '2027-01', runAtMs: 3 }, stamps)).toBe(5);
    expect(revealTime({ month: '2027-01', runAtMs: 7 }, stamps)).toBe(7);
  });
});

it('adds months across years', () => {
  expect([addMonths('2026-12', 1), addMonths('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
});
