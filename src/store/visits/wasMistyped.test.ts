import type { Ticket } from '#domain/api/tickets';
import type { Setback } from '../api/deliver';
import { wasMistyped } from './wasMistyped';

const UNKNOWN = {
  fate: 'refused',
  failure: { kind: 'refused', status: 422, code: 'unknown_ticket', values: {} },
} as Setback;
const OFFLINE: Setback = { fate: 'notSent', failure: { kind: 'offline' } };

test.each([
  ['a wrong digit', '12483020', true, UNKNOWN, true],
  ['a swapped pair', '12438920', true, UNKNOWN, true],
  ['the queue number alone', '12', true, UNKNOWN, true],
  ['a brother’s ticket that is reported late', '13902771', true, UNKNOWN, false],
  ['the parent’s own ticket', '12483020', false, UNKNOWN, false],
  ['a ticket that has not been sent', '12483921', true, OFFLINE, false],
])('beside a child’s ticket, %s (%s)', (_what, number, forChild, setback, isSlip) => {
  const pending = { scan: { barcode: `FD01-20310610-${number}`, forChild }, setback, key: '', at: 0 };
  expect(wasMistyped(pending, { barcode: 'FD01-20310610-12483920', forChild: true } as Ticket)).toBe(isSlip);
});
