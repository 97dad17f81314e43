import type { StampList } from '#domain/api/tickets';

export function stampsIn({ stamps }: StampList, month: string): number {
  return stamps.filter((stamp) => stamp.month === month).length;
}
