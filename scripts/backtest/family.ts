import range from 'lodash/range.js';
import { sameHoursEveryDay, SLOT_MINUTES, type OpenHours } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY, toClockTime } from '#domain/time';
import { seeded } from '../../server/demo/sample/chance.ts';
import { outOfTurn } from '../../server/demo/sample/outOfTurn.ts';
import { workDay, type Break, type Salon, type SalonDay } from '../../server/demo/sample/salon.ts';
import { queueDayOf } from '../../server/modules/feed/rules/queueDay.ts';
import { weekdayOfDay, type WaitHistory } from '../../server/modules/waits/rules/forecast.ts';
import { dayNumberOf, midnightOf, SLOTS_PER_DAY } from '../../server/storeTime.ts';
import type { EventLog } from './events.ts';
import type { Shop } from './scoreMinutes.ts';

const FIRST_DAY = dayNumberOf('2026-02-23');
const ZONES = ['Asia/Tokyo', 'Europe/London', 'America/New_York', 'Asia/Kolkata', 'Pacific/Auckland'];

export interface MadeUpStore {
  seed: number;
  seats: number;
  timeZone: string;
  /** How long its feed has been running. */
  days: number;
  hasShifts: boolean;
  breaks: keyof ReturnType<typeof breaksOf>;
  /** Weekends have their own rush and rota. */
  salonOn(day: number): Salon;
  openHours: OpenHours;
}

type Between = (low: number, high: number) => number;

function breaksOf(between: Between, from: number, to: number): Record<'lunch' | 'rota' | 'any time' | 'none', Break[]> {
  const [lunch, minutes, apart] = [from + between(120, 240), between(30, 60), between(0.5, 1.2)];
  const pause = { from, within: to - from, minutes: between(5, 15) };
  return {
    lunch: [{ from: lunch, within: between(30, 180), minutes }, pause],
    rota: range(4).map((turn) => {
      return { from: lunch + turn * apart * minutes, within: 15, minutes, isFor: (place) => place % 4 === turn };
    }),
    'any time': [{ ...pause, minutes }, pause],
    none: [],
  };
}

/** A store whose every trait follows from its seed. */
export function madeUpStore(seed: number): MadeUpStore {
  const random = seeded('store', seed);
  const between: Between = (low, high) => low + random() * (high - low);
  const oneOf = <Option>(...options: Option[]): Option => options[Math.floor(random() * options.length)]!;
  const seats = oneOf(2, 3, 3, 4, 4, 5, 6, 8);
  const from = 60 * oneOf(8, 9, 10, 10, 11, 16);
  const to = from + 60 * oneOf(9, 10, 11, 12);
  const breaks = oneOf('lunch', 'lunch', 'rota', 'rota', 'any time', 'none');
  const shifts: Break[] = [
    { from: 0, within: 0, minutes: from + between(90, 180), isFor: (place) => place % 3 === 1 },
    { from: to - between(90, 180), within: 10, minutes: MINUTES_PER_DAY, isFor: (place) => place % 3 === 2 },
  ];
  const [absent, load] = [oneOf([0], [0, 0, 0, 1], [0, 1], [0, 1, 2]), between(0.45, 0.85)];
  const shared = {
    open: [[from, to]] as Salon['open'],
    cutMinutes: between(9, 24),
    sweepMinutes: between(0.3, 3),
    patienceMinutes: between(40, 120),
    breaks: [...breaksOf(between, from, to)[breaks], ...oneOf([], [], shifts)],
    habits: {
      cutSpread: between(0.15, 0.4),
      speedSpread: between(0.05, 0.2),
      leavingShare: between(0, 0.08),
      lostFinishShare: oneOf(0, 0.03, 0.03, 0.1, 0.3),
    },
  };
  const [weekday, weekend] = [0, 1].map((extra): Salon => {
    const rushes = range(2).map(() => [between(from, to), between(50, 130), between(0.2, 0.7)] as const);
    return {
      ...shared,
      crews: absent.map((away) => Math.max(1, seats - Math.max(0, away - extra))),
      demand: (minutes) =>
        rushes.reduce((sum, [at, width, height]) => sum + height * Math.exp(-(((minutes - at) / width) ** 2)), load),
    };
  });
  const salonOn = (day: number): Salon => (weekdayOfDay(day) % 6 === 0 ? weekend! : weekday!);
  return {
    seed,
    seats,
    timeZone: oneOf(...ZONES),
    days: oneOf(7, 14, 42, 42, 42),
    hasShifts: shared.breaks.includes(shifts[0]!),
    breaks,
    salonOn,
    openHours: { weekly: sameHoursEveryDay([[toClockTime(from), toClockTime(to)]]), closed: [] },
  };
}

/** The same store, open round the clock. Each day's stylists see out its line while the next day's begin theirs. */
export function allNight(store: MadeUpStore): MadeUpStore {
  return {
    ...store,
    salonOn: (day) => ({ ...store.salonOn(day), open: [[0, MINUTES_PER_DAY]] }),
    openHours: { weekly: sameHoursEveryDay([['00:00', '24:00']]), closed: [] },
  };
}

export interface WorkedDay extends SalonDay {
  day: number;
  salon: Salon;
}

export const workedDays = ({ seed, salonOn }: MadeUpStore, length: number): WorkedDay[] =>
  range(FIRST_DAY, FIRST_DAY + length).map((day) => ({
    day,
    salon: salonOn(day),
    ...workDay(salonOn(day), seed, day),
  }));

export function shopOf(store: MadeUpStore): Shop {
  const hours = { ...store, holidays: new Set<string>() };
  return { seats: store.seats, minutesPerCut: 12, dayOf: (day, ticketsOn) => queueDayOf(hours, day, ticketsOn) };
}

/** The same days, with this share of their starts out of turn. */
export const disordered = ({ seed }: MadeUpStore, days: WorkedDay[], share: number): WorkedDay[] =>
  days.map((worked) => ({ ...worked, events: outOfTurn(worked.events, share, seeded('order', seed, worked.day)) }));

/** What the machine reports. A ticket taken after midnight bears the next day's date. */
export function feedOf(store: MadeUpStore, days: WorkedDay[]): EventLog {
  const log: EventLog = new Map();
  for (const { day, events } of days) {
    const [dates, midnightMs] = [new Map<string, number>(), midnightOf(store, day)];
    for (const { number, type, minutes } of events) {
      if (type === 'issued') dates.set(number, day + Math.floor(minutes / MINUTES_PER_DAY));
      const date = dates.get(number)!;
      if (!log.has(date)) log.set(date, []);
      log.get(date)!.push({ number, type, atMs: midnightMs + Math.round(minutes * MINUTE_MS) });
    }
  }
  return log;
}

/** The people in line, less those who will walk away. */
export const lineAt = ({ turns }: SalonDay, minutes: number): number =>
  turns.filter((turn) => 'issued' in turn && turn.issued < minutes && minutes < turn.from).length;

/** The end of each half hour in which the store is open. */
export const sampleTimes = ({ open }: Salon): number[] =>
  open.flatMap(([from, to]) => range(from + SLOT_MINUTES, to + 1, SLOT_MINUTES));

export function samplesOf(days: WorkedDay[]): WaitHistory {
  const samples: WaitHistory = new Map();
  for (const worked of days) {
    for (const minutes of sampleTimes(worked.salon)) {
      const slot = minutes / SLOT_MINUTES - 1;
      const day = worked.day + Math.floor(slot / SLOTS_PER_DAY);
      if (!samples.has(day)) samples.set(day, []);
      samples.get(day)![slot % SLOTS_PER_DAY] = lineAt(worked, minutes);
    }
  }
  return samples;
}
