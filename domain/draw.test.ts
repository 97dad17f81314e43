import { expect, it } from 'vitest';
import { addMonths } from './draw.ts';

it('adds months across years', () => {
  expect([addMonths('2026-12', 1), addMonths('2027-01', -1)]).toEqual(['2027-01', '2026-12']);
});
