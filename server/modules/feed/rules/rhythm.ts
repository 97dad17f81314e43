import mean from 'lodash/mean.js';
import round from 'lodash/round.js';
import { MINUTES_PER_DAY } from '#domain/time';
import { TICK_MINUTES, type Staffing } from './chairs.ts';

const STEP_MINUTES = 20;
const STEPS = MINUTES_PER_DAY / STEP_MINUTES;
/** What was known beforehand counts as this many ticks, so that a few move it little. */
const PRIOR_TICKS = 5;

/** How a store's staffing usually moves through the day, for breaks and shifts. */
export interface Rhythm {
  /** A usual day's stylists at work, on average. */
  crew: number;
  /** For each step of the day, those at work as a share of the day's crew. */
  shares: number[];
  /** What each stylist more than the usual crew adds to that. A break stops all of a crew of one, but a third of three. */
  tilts: number[];
}

function valueAt(steps: number[], minute: number, otherwise: number): number {
  const step = Math.floor(minute / STEP_MINUTES);
  const past = minute / STEP_MINUTES - step;
  return (steps[step % STEPS] ?? otherwise) * (1 - past) + (steps[(step + 1) % STEPS] ?? otherwise) * past;
}

/** The stylists usually at work at a time of day, on a day with this crew. */
export const usualAt = (rhythm: Rhythm, crew: number, minute: number): number =>
  Math.max(0, crew * valueAt(rhythm.shares, minute, 1) + (crew - rhythm.crew) * valueAt(rhythm.tilts, minute, 0));

/** The crew that explains a day's staffing. Each tick keeps `memory` of what came before it. */
export function crewOf({ crew, shares, tilts }: Rhythm, staffing: Staffing, memory = 1): number {
  let [excess, due, weight] = [0, 0, 1];
  for (let tick = staffing.length - 1; tick >= 0; tick--, weight *= memory) {
    if (staffing[tick] === undefined) continue;
    const share = valueAt(shares, tick * TICK_MINUTES, 1);
    excess += weight * (staffing[tick]! - crew * share);
    due += weight * Math.max(0, share + valueAt(tilts, tick * TICK_MINUTES, 0));
  }
  return Math.max(0.5, crew + excess / (due + PRIOR_TICKS));
}

export function learnRhythm(days: Staffing[], crew: number): Rhythm {
  let rhythm: Rhythm = { crew, shares: [], tilts: [] };
  // A day's crew and the rhythm each depend on the other.
  for (let pass = 0; pass < 3; pass++) {
    const crews = days.map((staffing) => crewOf({ ...rhythm, tilts: [] }, staffing));
    const usual = mean(crews);
    const steps = Array.from({ length: STEPS }, () => ({ ticks: 0, share: 0, tilt: 0, variation: PRIOR_TICKS }));
    days.forEach((staffing, day) =>
      staffing.forEach((stylists, tick) => {
        const [minute, extra] = [tick * TICK_MINUTES, crews[day]! - usual];
        for (const index of [0, 1].map((next) => Math.floor(minute / STEP_MINUTES) + next)) {
          const [step, weight] = [steps[index % STEPS]!, 1 - Math.abs(minute / STEP_MINUTES - index)];
          step.ticks += weight;
          step.share += (weight * stylists) / crews[day]!;
          step.tilt += weight * extra * (stylists - crews[day]! * valueAt(rhythm.shares, minute, 1));
          step.variation += weight * extra ** 2;
        }
      }),
    );
    const shares = steps.map(({ ticks, share }, index) => {
      // A step that was seldom seen follows its neighbours.
      const near = (field: 'share' | 'ticks'): number =>
        PRIOR_TICKS + (steps[index - 1]?.[field] ?? 0) + (steps[index + 1]?.[field] ?? 0);
      return round((share + (PRIOR_TICKS * near('share')) / near('ticks')) / (ticks + PRIOR_TICKS), 2);
    });
    rhythm = { crew: usual, shares, tilts: steps.map(({ tilt, variation }) => round(tilt / variation, 2)) };
  }
  return rhythm;
}
