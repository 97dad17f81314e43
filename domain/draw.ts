import type { Prize } from './api/draws.ts';

export function countPrizes(prizes: readonly Prize[]): number {
  return prizes.reduce((total, { count }) => total + count, 0);
}

/** Months are "YYYY-MM", so they compare as text. */
export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}
