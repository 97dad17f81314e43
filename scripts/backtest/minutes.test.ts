import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { simulateDay, type Salon } from '../../server/demo/sample/salon.ts';
import { firstPace, readQueue } from '../../server/modules/feed/rules/minutes.ts';
import { timelineOf } from '../../server/modules/feed/rules/queue.ts';
import { sharedData, skipSharedData } from '../../test/demo/sharedData.ts';
import { midnightsSeen, parseEvents, seatsSeen, ticketsOf, type EventLog } from './events.ts';
import { replay, withoutFinishes } from './scoreMinutes.ts';

const rush = (minutes: number, hour: number) => Math.exp(-(((minutes / 60 - hour) / 2) ** 2));

const SALONS: Record<string, Salon> = {
  'eight slow seats and long lunches': {
    ...{ open: [[480, 1320]], crews: [6, 7, 8], cutMinutes: 22, sweepMinutes: 3, patienceMinutes: 70 },
    breaks: [{ from: 690, within: 180, minutes: 60 }],
    demand: (minutes) => 0.6 + 0.6 * rush(minutes, 12) + 0.7 * rush(minutes, 19),
  },
  'two seats that stop at noon': {
    ...{ open: [[540, 1080]], crews: [1, 2, 2], cutMinutes: 12, sweepMinutes: 1, patienceMinutes: 60 },
    breaks: [{ from: 720, within: 20, minutes: 50 }],
    demand: (minutes) => 0.7 + 0.5 * rush(minutes, 10),
  },
};

function logOf(name: string, days: number): EventLog {
  const eventsOn = (day: number) =>
    simulateDay(SALONS[name]!, name, day).map((event) => ({
      ...event,
      atMs: Math.round(day * DAY_MS + event.minutes * MINUTE_MS),
    }));
  return new Map(Array.from({ length: days }, (_, day) => [day, eventsOn(day)]));
}

async function expectTargetsMet(log: EventLog): Promise<void> {
  const shop = { seats: seatsSeen(log), minutesPerCut: 12, midnightOf: midnightsSeen(log) };
  const whole = await replay(log, shop);
  expect(whole.error).toBeLessThanOrEqual(whole.seatsError / 2);
  for (const { error, inRange, waits } of [whole, await replay(withoutFinishes(log), shop)]) {
    expect(error).toBeLessThan(whole.queueLengthError);
    expect(inRange / waits).toBeCloseTo(0.8, 1);
  }
}

it.each(Object.keys(SALONS))('meets its targets at a simulated salon with %s', (name) =>
  expectTargetsMet(logOf(name, 21)),
);

it.skipIf(skipSharedData)('meets its targets on the simulated feed of a store with three seats', async () => {
  const log = parseEvents(readFileSync(sharedData('queue', 'simulated_events.csv'))).get('Q3')!;
  expect(seatsSeen(log)).toBe(3);
  await expectTargetsMet(log);
});

// Learning relies on this, since it reads past days whole.
it('says the same of a moment whether or not later events are known', () => {
  const events = logOf('eight slow seats and long lunches', 1).get(0)!;
  const read = (known: typeof events, nowMs: number) =>
    readQueue({ ...timelineOf(ticketsOf(known)), midnightMs: 0 }, nowMs, firstPace(8, 20), 8);
  const property = fc.property(fc.integer({ min: 450 * MINUTE_MS, max: DAY_MS }), (nowMs) => {
    const { minutes, ...rest } = read(events, nowMs);
    expect(
      read(
        events.filter(({ atMs }) => atMs <= nowMs),
        nowMs,
      ),
    ).toEqual({ minutes, ...rest });
    expect(0 <= minutes.low && minutes.low <= minutes.expected && minutes.expected <= minutes.high).toBe(true);
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

it('reads events as a spreadsheet saves them, and names a row that the feed would refuse', () => {
  const clean = 'barcode,type,at\nA-20270115-7,issued,2027-01-15T01:00:00Z\n';
  expect(parseEvents('\ufeffAt;Type;Barcode\r\n\r\n2027-01-15T10:00:00+09:00; Issued;a-20270115-007\r\n')).toEqual(
    parseEvents(clean),
  );
  expect(() => parseEvents(`${clean}A-20270115-8,issued,10:00\n`)).toThrow('Row 3 has no "at"');
});
