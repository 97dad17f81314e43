import type { DrawResult, DrawRules, Prize } from './api/draws.ts';
import type { Language } from './languages.ts';
import { nameIn, type Named } from './localized.ts';
import type { DrawRule } from './vocabulary.ts';

export const ruleOf = (rules: DrawRules, rule: DrawRule): Named => ({ name: rules[rule], names: rules.texts?.[rule] });

/** What a result or a voucher is for. Empty for a loss. */
export const prizeIn = ({ prize, prizeNames }: Pick<DrawResult, 'prize' | 'prizeNames'>, language: Language): string =>
  nameIn({ name: prize ?? '', names: prizeNames }, language);

export function countPrizes(prizes: readonly Prize[]): number {
  return prizes.reduce((total, { count }) => total + count, 0);
}

/** Months are "YYYY-MM", so they compare as text. */
export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}
