import fc from 'fast-check';
import { expect, it } from 'vitest';
import { surveyWindow, ticketStateAt } from './ticketState.ts';

const SEEDED = { seed: 60, numRuns: 200 };
const instant = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });

it('opens at exactly 60 minutes and expires at exactly 7 days', () => {
  fc.assert(
    fc.property(instant, (scannedAt) => {
      const after = (ms: number) => ticketStateAt(surveyWindow(scannedAt), scannedAt + ms);
      expect([-1, 0, 3_599_999, 3_600_000, 604_799_999, 604_800_000].map(after)).toEqual([
        'waiting',
        'waiting',
        'waiting',
        'open',
        'open',
        'expired',
      ]);
    }),
    SEEDED,
  );
});

it('keeps an answered ticket answered, and forgets any other state that was sent', () => {
  fc.assert(
    fc.property(instant, instant, fc.constantFrom('waiting', 'open', 'expired'), (scannedAt, now, sent) => {
      const window = surveyWindow(scannedAt);
      expect(ticketStateAt({ ...window, state: 'answered' }, now)).toBe('answered');
      expect(ticketStateAt({ ...window, state: sent }, now)).toBe(ticketStateAt(window, now));
    }),
    SEEDED,
  );
});
