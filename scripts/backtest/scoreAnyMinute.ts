import range from 'lodash/range.js';
import { SLOT_MINUTES } from '#domain/openHours';
import { MINUTE_MS, MINUTES_PER_DAY } from '#domain/time';
import { LEARNING_DAYS, learnPace } from '../../server/modules/feed/rules/learning.ts';
import { lineAt } from '../../server/modules/feed/rules/line.ts';
import { readQueue } from '../../server/modules/feed/rules/minutes.ts';
import { isOpen as isOpenAt } from '../../server/modules/feed/rules/queueDay.ts';
import type { WaitHistory } from '../../server/modules/waits/rules/forecast.ts';
import { fitOutlook, foresee, type Lessons } from '../../server/modules/waits/rules/outlook.ts';
import { SLOTS_PER_DAY } from '../../server/storeTime.ts';
import { ticketsOf, type EventLog } from './events.ts';
import type { Shop } from './scoreMinutes.ts';

/** It shares no factor with a half hour, so every minute of one is asked at. */
const ASKED_EVERY = 7;

/** Totals over the outlook's rows, and over its first rows alone. Errors are absolute. */
export interface AnyMinuteScore {
  rows: number;
  inRange: number;
  firstError: number;
  /** Of taking the count to stay as it is. */
  firstLiveError: number;
}

/** Asks for the outlook all through a feed's last days, and holds each row against the count at its time. */
export async function scoreAnyMinute(log: EventLog, shop: Shop, askedDays: number): Promise<AnyMinuteScore> {
  const { seats, minutesPerCut, dayOf } = shop;
  const days = [...log.keys()]
    .sort((a, b) => a - b)
    .map((day) => {
      const queue = dayOf(day, (each) => ticketsOf(log.get(each) ?? []));
      const msAt = (minute: number): number => queue.midnightMs + minute * MINUTE_MS;
      const isOpen = (minute: number): boolean => isOpenAt(queue, msAt(minute));
      const countAt = (minute: number): number => lineAt(queue, msAt(minute)).waiting.length;
      const samples = range(SLOTS_PER_DAY).map((slot) =>
        isOpen(slot * SLOT_MINUTES) ? countAt((slot + 1) * SLOT_MINUTES) : undefined,
      );
      return { day, queue, msAt, isOpen, countAt, samples };
    });
  const history: WaitHistory = new Map(days.map(({ day, samples }) => [day, samples]));
  const learnt = days.slice(0, -askedDays).slice(-LEARNING_DAYS);
  const pace = (await learnPace(
    learnt.map(({ queue }) => queue),
    seats,
    minutesPerCut,
  ))!;

  const [score, lessons] = [{ rows: 0, inRange: 0, firstError: 0, firstLiveError: 0 }, new Map() as Lessons];
  for (const { day, queue, msAt, isOpen, countAt, samples } of days.slice(-askedDays)) {
    const model = await fitOutlook({ history, today: day, lessons });
    for (const minute of range(day % ASKED_EVERY, MINUTES_PER_DAY, ASKED_EVERY).filter(isOpen)) {
      const { waiting, minutes } = readQueue(queue, msAt(minute), pace, seats);
      foresee(model, samples, { minute, waiting: waiting.length, minutes })
        .filter(({ slot }) => slot <= SLOTS_PER_DAY && isOpen(slot * SLOT_MINUTES))
        .forEach((row, index) => {
          const actual = countAt(row.slot * SLOT_MINUTES);
          score.rows += 1;
          score.inRange += Number(row.low <= actual && actual <= row.high);
          if (index > 0) return;
          score.firstError += Math.abs(actual - row.waiting);
          score.firstLiveError += Math.abs(actual - waiting.length);
        });
    }
  }
  return score;
}
