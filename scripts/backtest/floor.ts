import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {
  around,
  firstFree,
  stayingShare,
  SWEEP_SPREAD,
  USUAL_HABITS,
  WALK_TO_CHAIR_MINUTES,
  type Stylist,
} from '../../server/demo/sample/salon.ts';
import { ascending, quantile } from '../../server/statistics.ts';
import { lineAt, sampleTimes, type WorkedDay } from './family.ts';

const FUTURES = 60;

/** When the next in line would be seated. One who does not stay takes no chair. */
type Serve = (issued: number, stays?: (started: number) => boolean) => number;

/**
 * Deals the rest of a simulated day afresh. It keeps all that is true at `now`, which is more than a feed shows: who is
 * on the rota, each one's speed, what they are doing since when, and the breaks that they are still owed.
 */
function futuresOf({ salon, stylists, turns }: WorkedDay, now: number, random: () => number): () => Serve {
  const { cutSpread } = salon.habits ?? USUAL_HABITS;
  const cutBy = ({ cutMinutes }: Stylist): number => cutMinutes * around(random, cutSpread);
  const sweep = (): number => salon.sweepMinutes * around(random, SWEEP_SPREAD);
  function longerThan(elapsed: number, draw: () => number): number {
    for (let tries = 0; tries < 50; tries++) {
      const minutes = draw();
      if (minutes > elapsed) return minutes;
    }
    return elapsed;
  }

  const known = stylists.map((stylist) => {
    const own = turns.filter((turn) => turn.stylist === stylist);
    const later = own.flatMap((turn) => ('taken' in turn && turn.from > now ? turn.taken : []));
    return { stylist, last: own.findLast(({ from }) => from <= now), owed: [...later, ...stylist.breaks] };
  });

  return () => {
    const crew = known.map(({ stylist, last, owed }): Stylist => {
      let freeAt = last?.to ?? 0;
      if (last && 'finished' in last && now < last.to) {
        freeAt =
          now < last.finished
            ? last.from + longerThan(now - last.from, () => cutBy(stylist)) + sweep()
            : last.finished + longerThan(now - last.finished, sweep);
      }
      // A break that fell due during the present turn has not shown itself yet.
      const since = last && now < last.to ? last.from - WALK_TO_CHAIR_MINUTES : now;
      const breaks = owed.map((usual) => {
        const earliest = Math.min(Math.max(usual.from, since), usual.from + usual.within);
        return { ...usual, at: earliest + random() * (usual.from + usual.within - earliest) };
      });
      return { ...stylist, freeAt, breaks: breaks.sort((a, b) => a.at - b.at) };
    });
    return (issued, stays = () => true) => {
      const stylist = firstFree(crew, issued);
      const started = Math.max(issued, stylist.freeAt) + WALK_TO_CHAIR_MINUTES;
      if (stays(started)) stylist.freeAt = started + cutBy(stylist) + sweep();
      return started;
    };
  };
}

/** The errors of the best possible guess at each wait of a day: the median over many futures. */
export function minutesFloor(day: WorkedDay, random: () => number): number[] {
  return day.turns.flatMap((turn) => {
    if (!('issued' in turn)) return [];
    const [deal, line] = [futuresOf(day, turn.issued, random), lineAt(day, turn.issued)];
    const waits = times(FUTURES, () => {
      const serve = deal();
      times(line, () => serve(turn.issued));
      return serve(turn.issued) - turn.issued;
    }).sort((a, b) => a - b);
    // Only those who stayed are scored, and long waits turn people away.
    let half = sumBy(waits, (wait) => stayingShare(day.salon, wait)) / 2;
    const median = waits.find((wait) => (half -= stayingShare(day.salon, wait)) <= 0)!;
    return Math.abs(Math.round(median) - (turn.from - turn.issued));
  });
}

/** The same for the line an hour after each half hour. It also knows how busy the day is. */
export function outlookFloor(day: WorkedDay, random: () => number): number[] {
  const { leavingShare } = day.salon.habits ?? USUAL_HABITS;
  const errorAt = (now: number): number => {
    const [deal, line, then] = [futuresOf(day, now, random), lineAt(day, now), now + 60];
    const lines = times(FUTURES, () => {
      const serve = deal();
      let waiting = times(line, () => serve(now)).filter((started) => started > then).length;
      for (let at = now + day.gapAt(now, random()); at < then; at += day.gapAt(at, random())) {
        let stays = random() >= leavingShare;
        const decide = (started: number): boolean => (stays &&= random() <= stayingShare(day.salon, started - at));
        if (serve(at, decide) > then && stays) waiting += 1;
      }
      return waiting;
    });
    return Math.abs(quantile(ascending(lines), 0.5) - lineAt(day, then));
  };
  return sampleTimes(day.salon).slice(0, -2).map(errorAt);
}
