import type { DrawResult } from '#domain/api/draws';
import type { StampList } from '#domain/api/tickets';

export function stampsIn({ stamps }: StampList, month: string): number {
  return stamps.filter((stamp) => stamp.month === month).length;
}

/** With such a stamp, the month's result waits only for its draw. */
export const hasStampAfter = ({ stamps }: StampList, month: string): boolean =>
  stamps.some((stamp) => stamp.month > month);

export const hasUnusedVoucher = ({ outcome, redeemedAt }: DrawResult): boolean => outcome === 'won' && !redeemedAt;
