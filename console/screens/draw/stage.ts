import type { OperatorDraw } from '#domain/api/draws';
import type { Tone } from '../../components/Notice';

export type Stage = 'upcoming' | 'open' | 'needsPrizes' | 'ready' | 'nobody' | 'drawn';

export const STAGE_TONES: Record<Stage, Tone> = {
  upcoming: 'plain',
  open: 'plain',
  needsPrizes: 'warn',
  ready: 'warn',
  nobody: 'plain',
  drawn: 'good',
};

/** `draws` is newest first. */
export function stageOf(draw: OperatorDraw, draws: OperatorDraw[]): Stage {
  if (draw.run) return 'drawn';
  if (!draw.ended) return draw.entrants > 0 || draw === draws.findLast(({ ended }) => !ended) ? 'open' : 'upcoming';
  if (draw.entrants === 0) return 'nobody';
  return draw.prizes.length > 0 ? 'ready' : 'needsPrizes';
}

/** The latest month whose entrants are still waiting for their draw, or else this month. */
export function monthNeedingAttention(draws: OperatorDraw[]): string | undefined {
  const overdue = draws.find((draw) => ['ready', 'needsPrizes'].includes(stageOf(draw, draws)));
  return (overdue ?? draws.findLast(({ ended }) => !ended))?.month;
}
