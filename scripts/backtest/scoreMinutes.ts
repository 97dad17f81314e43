import { MINUTE_MS } from '#domain/time';
import { LEARNING_DAYS, learnPace, served } from '../../server/modules/feed/rules/learning.ts';
import { firstPace, readQueue, type Reading } from '../../server/modules/feed/rules/minutes.ts';
import type { Tickets } from '../../server/modules/feed/rules/queue.ts';
import type { QueueDay } from '../../server/modules/feed/rules/queueDay.ts';
import { deskMinutes } from '../../server/modules/waits/rules/deskMinutes.ts';
import { ticketsOf, type EventLog } from './events.ts';

/** How far into a wait its turn is asked for. */
const TURN_ASKED_MS = 5 * MINUTE_MS;
const LATE_MINUTES = 15;

export interface Shop {
  seats: number;
  /** The chain's setting. */
  minutesPerCut: number;
  dayOf(day: number, ticketsOn: (day: number) => Tickets): QueueDay;
}

/** Totals over the tickets that were served. Errors are absolute, in minutes. */
export interface MinutesScore {
  waits: number;
  error: number;
  inRange: number;
  /** Waits that ran over 15 minutes longer than expected. */
  late: number;
  /** Waiting ÷ seats × 10. */
  seatsError: number;
  /** (Waiting + 1) × mean cut ÷ stylists at work. */
  queueLengthError: number;
  /** What an unconnected store shows, from a count and stylists that are always right. */
  deskError: number;
  deskInRange: number;
  /** Those who were still in line five minutes later, of whom the rest of the figures speak. */
  turns: number;
  turnError: number;
  turnInRange: number;
  /** Called before the low end. */
  turnEarly: number;
  /** (Ahead + 1) × mean cut ÷ stylists at work. */
  aheadError: number;
}

/** Asks for the wait just before each ticket is issued, and then for its turn, from only the events until then. */
export async function replay(log: EventLog, { seats, minutesPerCut, dayOf }: Shop): Promise<MinutesScore> {
  const score: MinutesScore = {
    ...{ waits: 0, error: 0, inRange: 0, late: 0, seatsError: 0, queueLengthError: 0, deskError: 0, deskInRange: 0 },
    ...{ turns: 0, turnError: 0, turnInRange: 0, turnEarly: 0, aheadError: 0 },
  };
  const knownAt = (day: number, nowMs: number): QueueDay =>
    dayOf(day, (each) => ticketsOf(log.get(each)?.filter(({ atMs }) => atMs <= nowMs) ?? []));
  const wholeDays = [...log.keys()].sort((a, b) => a - b).map((day) => ({ day, queue: knownAt(day, Infinity) }));

  for (const { day, queue } of wholeDays) {
    const past = wholeDays
      .filter((other) => other.day < day && other.day >= day - LEARNING_DAYS)
      .map((other) => (other.day < day - 1 ? other.queue : knownAt(other.day, queue.midnightMs)));
    const pace = (await learnPace(past, seats, minutesPerCut)) ?? firstPace(seats, minutesPerCut);
    const readAt = (nowMs: number): Reading => readQueue(knownAt(day, nowMs), nowMs, pace, seats);
    const byLength = (ahead: number, { cutting }: Reading): number =>
      ((ahead + 1) * pace.cutMinutes) / (cutting ?? seats);
    for (const { ticket, issued, started } of served(queue)) {
      const [first, wait] = [readAt(issued - 1), (started - issued) / MINUTE_MS];
      const { minutes, cutting, waiting } = first;
      const desk = deskMinutes(waiting.length, cutting ?? seats, pace.cutMinutes)!;
      score.waits += 1;
      score.error += Math.abs(minutes.expected - wait);
      score.inRange += Number(minutes.low <= wait && wait <= minutes.high);
      score.late += Number(wait > minutes.expected + LATE_MINUTES);
      score.seatsError += Math.abs((waiting.length / seats) * 10 - wait);
      score.queueLengthError += Math.abs(byLength(waiting.length, first) - wait);
      score.deskError += Math.abs(desk.expected - wait);
      score.deskInRange += Number(desk.low <= wait && wait <= desk.high);

      const rest = wait - TURN_ASKED_MS / MINUTE_MS;
      if (rest <= 0) continue;
      const later = readAt(issued + TURN_ASKED_MS);
      const ahead = later.waiting.findIndex((stay) => stay.ticket.number === ticket.number && stay.issued === issued);
      if (ahead < 0) continue;
      const turn = later.minutesBehind(ahead);
      score.turns += 1;
      score.turnError += Math.abs(turn.expected - rest);
      score.turnInRange += Number(turn.low <= rest && rest <= turn.high);
      score.turnEarly += Number(rest < turn.low);
      score.aheadError += Math.abs(byLength(ahead, later) - rest);
    }
  }
  return score;
}

export function withoutFinishes(log: EventLog): EventLog {
  return new Map([...log].map(([day, events]) => [day, events.filter(({ type }) => type !== 'finished')]));
}
