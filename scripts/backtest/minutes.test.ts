import sortBy from 'lodash/sortBy.js';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { seeded } from '../../server/demo/sample/chance.ts';
import { outOfTurn } from '../../server/demo/sample/outOfTurn.ts';
import { simulateDay, type Salon } from '../../server/demo/sample/salon.ts';
import { sharedData, skipSharedData } from '../../test/demo/sharedData.ts';
import { eachDateApart, midnightsSeen, readEvents, seatsSeen, type EventLog } from './events.ts';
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
  const shop = { seats: seatsSeen(log), minutesPerCut: 12, dayOf: eachDateApart(midnightsSeen(log)) };
  const whole = await replay(log, shop);
  const jumps = [...log].map(([day, events]) => [day, outOfTurn(sortBy(events, 'atMs'), 0.05, seeded(day))] as const);
  const jumped = await replay(new Map(jumps), shop);
  expect(jumped.error).toBeLessThan(1.35 * whole.error);
  expect(whole.turnError).toBeLessThanOrEqual(0.7 * whole.aheadError);
  for (const { turnInRange, turnEarly, turns } of [whole, jumped]) {
    expect(turnInRange / turns).toSatisfy((share: number) => share >= 0.75 && share <= 0.9);
    expect(turnEarly / turns).toBeLessThanOrEqual(0.1);
  }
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
  const log = (await readEvents(sharedData('queue', 'simulated_events.csv'))).get('Q3')!;
  expect(seatsSeen(log)).toBe(3);
  await expectTargetsMet(log);
});

const folder = mkdtempSync(join(tmpdir(), 'backtest-'));
afterAll(() => rmSync(folder, { recursive: true }));

function eventsIn(text: string, timeZone?: string) {
  writeFileSync(join(folder, 'events.csv'), text);
  return readEvents(join(folder, 'events.csv'), timeZone);
}

const CLEAN = 'barcode,type,at\nA-20270115-7,issued,2027-01-15T01:00:00Z\n';

it.each([
  '\ufeffAt;Type;Barcode\r\n\r\n2027-01-15T10:00:00+09:00; Issued;a-20270115-007\r\n',
  'Ticket log\n\n,barcode,type,at\n0,A-20270115-7,issued,2027-01-15 01:00:00+00:00\n,,,\n',
  'barcode\ttype\tat\nA-20270115-7\tissued\t15/01/2027 10:00\n',
])('reads the same event from %j', async (text) => {
  expect(await eventsIn(text, 'Asia/Tokyo')).toEqual(await eventsIn(CLEAN));
});

it.each([
  [`${CLEAN}A-20270115-8,issued,10:00\n`, /^Row 3: .*10:00/],
  [`${CLEAN}A-20270115-8,paid,2027-01-15T01:00:00Z\n`, /^Row 3: "paid" is not one of/],
  [`${CLEAN}A-8,issued,2027-01-15T01:00:00Z\n`, /^Row 3: "A-8" is not a barcode/],
  [`${CLEAN}A-20270115-8,issued,2027-01-15 10:00\n`, /^Row 3: .*--zone/],
  [`${CLEAN}A-20270115-8,issued,2027-02-15T01:00:00Z\n`, /^Row 3: .* is not on the date/],
  ['barcode,at\nA-20270115-7,2027-01-15T01:00:00Z\n', /^Expected the columns/],
])('names what is wrong with %j', async (text, message) => {
  await expect(eventsIn(text)).rejects.toThrow(message);
});
