import { LEARNING_DAYS, learnPace, servedWaits } from '../../server/modules/feed/rules/learning.ts';
import { firstPace, readQueue } from '../../server/modules/feed/rules/minutes.ts';
import type { QueueDay } from '../../server/modules/feed/rules/chairs.ts';
import { timelineOf, type TicketEvent } from '../../server/modules/feed/rules/queue.ts';
import { deskMinutes } from '../../server/modules/waits/rules/deskMinutes.ts';
import { ticketsOf, type EventLog } from './events.ts';

export interface Shop {
  seats: number;
  /** The chain's setting. */
  minutesPerCut: number;
  midnightOf(day: number): number;
}

/** Totals over the tickets that were served. Errors are absolute, in minutes. */
export interface MinutesScore {
  waits: number;
  error: number;
  inRange: number;
  /** Waiting ÷ seats × 10. */
  seatsError: number;
  /** (Waiting + 1) × mean cut ÷ stylists at work. */
  queueLengthError: number;
  /** What an unconnected store shows, from a count and stylists that are always right. */
  deskError: number;
  deskInRange: number;
}

/** Asks for the wait just before each ticket is issued, handing the estimator only the events until then. */
export async function replay(log: EventLog, { seats, minutesPerCut, midnightOf }: Shop): Promise<MinutesScore> {
  const score = { waits: 0, error: 0, inRange: 0, seatsError: 0, queueLengthError: 0, deskError: 0, deskInRange: 0 };
  const queueOf = (day: number, events: TicketEvent[]): QueueDay => ({
    ...timelineOf(ticketsOf(events)),
    midnightMs: midnightOf(day),
  });
  const wholeDays = [...log]
    .sort(([a], [b]) => a - b)
    .map(([day, events]) => ({ day, events, queue: queueOf(day, events) }));

  for (const { day, events, queue } of wholeDays) {
    const past = wholeDays
      .filter((other) => other.day < day && other.day >= day - LEARNING_DAYS)
      .map((other) => other.queue);
    const pace = (await learnPace(past, seats, minutesPerCut)) ?? firstPace(seats, minutesPerCut);
    for (const { askedMs, minutes: actual } of servedWaits(queue)) {
      const seen = queueOf(
        day,
        events.filter(({ atMs }) => atMs <= askedMs),
      );
      const { waiting, cutting, minutes } = readQueue(seen, askedMs, pace, seats);
      const desk = deskMinutes(waiting, cutting ?? seats, pace.cutMinutes)!;
      score.waits += 1;
      score.error += Math.abs(minutes.expected - actual);
      score.inRange += Number(minutes.low <= actual && actual <= minutes.high);
      score.seatsError += Math.abs((waiting / seats) * 10 - actual);
      score.queueLengthError += Math.abs(((waiting + 1) * pace.cutMinutes) / (cutting ?? seats) - actual);
      score.deskError += Math.abs(desk.expected - actual);
      score.deskInRange += Number(desk.low <= actual && actual <= desk.high);
    }
  }
  return score;
}

export function withoutFinishes(log: EventLog): EventLog {
  return new Map([...log].map(([day, events]) => [day, events.filter(({ type }) => type !== 'finished')]));
}
