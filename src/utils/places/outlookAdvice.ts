import type { ForecastSlot } from '#domain/api/waits';
import type { Crowd } from '#domain/liveWait';

/** One person more or less is not worth changing a plan for. */
const PEOPLE_THAT_MATTER = 2;

export type Advice = { kind: 'betterLater' | 'busierLater'; slot: ForecastSlot } | { kind: 'noBetter' };

/**
 * A later time is clearly better, or worse, only when its whole likely range is on that side of the count now.
 * With nobody cutting there is no crowd, and now is never the time to go. Nor is any time, once the line runs past closing.
 */
export function adviceOn(
  outlook: readonly ForecastSlot[],
  now: { waiting: number; crowd: Crowd | null; mayEndEarly?: boolean },
): Advice {
  if (now.mayEndEarly) return { kind: 'noBetter' };
  const different = outlook.filter(({ waiting }) => Math.abs(waiting - now.waiting) >= PEOPLE_THAT_MATTER);
  const lower = different.filter(({ high }) => high < now.waiting);
  const lowest = Math.min(...lower.map(({ waiting }) => waiting));
  const better = lower.find(({ waiting }) => waiting - lowest < PEOPLE_THAT_MATTER);
  if (better && now.crowd !== 'quiet') return { kind: 'betterLater', slot: better };
  const busier = different.find(({ low }) => low > now.waiting);
  return busier && now.crowd ? { kind: 'busierLater', slot: busier } : { kind: 'noBetter' };
}
