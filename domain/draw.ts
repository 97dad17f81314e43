import type { Prize } from './api/draws.ts';

/** A uniformly random whole number from 0 up to, but not including, `bound`. */
export type RandomInt = (bound: number) => number;

export const DRAW_DISCLAIMER = 'Apple and Google are not sponsors of this draw and are not involved in it.';

/** Addresses that differ only by case or a `+tag` share a key, and so one chance. */
export function entrantKey(email: string): string {
  return email.toLowerCase().replace(/\+[^@]*(?=@[^@]*$)/, '');
}

export function countPrizes(prizes: readonly Prize[]): number {
  return prizes.reduce((total, { count }) => total + count, 0);
}

/**
 * Gives each entrant the same chance of each prize, and one prize at most.
 * When entrants run out, the prizes listed last are left over.
 */
export function selectWinners<Entrant>(
  entrants: readonly Entrant[],
  prizes: readonly Prize[],
  randomInt: RandomInt,
): { entrant: Entrant; prize: string }[] {
  const hat = [...entrants];
  const winners = [];
  for (const { name, count } of prizes) {
    for (let given = 0; given < count && hat.length > 0; given++) {
      const picked = randomInt(hat.length);
      winners.push({ entrant: hat[picked] as Entrant, prize: name });
      hat[picked] = hat[hat.length - 1] as Entrant;
      hat.pop();
    }
  }
  return winners;
}

/** Months are "YYYY-MM", so they compare as text. */
export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

/** A result shows once the draw has run and the customer holds a stamp of a later month, whichever comes last. */
export function revealTime(
  draw: { month: string; runAtMs: number | null },
  stamps: readonly { month: string; createdAtMs: number }[],
): number | null {
  const later = stamps.filter(({ month }) => month > draw.month).map(({ createdAtMs }) => createdAtMs);
  return draw.runAtMs === null || later.length === 0 ? null : Math.max(draw.runAtMs, Math.min(...later));
}
