import { refusalOf } from '#domain/api/failure';
import type { Ticket } from '#domain/api/tickets';
import type { PendingScan } from './draftsSlice';

/** Two characters cover a wrong one, a swapped pair and a doubled one. */
const SLIP_LENGTH = 2;

/** Whether they differ in one short stretch, or the first only leaves something out. */
function isSlipFor(typed: string, meant: string): boolean {
  const shortest = Math.min(typed.length, meant.length);
  let [start, end] = [0, 0];
  while (start < shortest && typed[start] === meant[start]) start++;
  while (start + end < shortest && typed[typed.length - 1 - end] === meant[meant.length - 1 - end]) end++;
  return typed.length - start - end <= SLIP_LENGTH;
}

/**
 * Whether a refused scan was a try at the ticket that has now been added. A customer has one cut of their own, but
 * another child's ticket may be a true one that its machine has yet to report.
 */
export function wasMistyped({ scan, setback }: PendingScan, ticket: Ticket): boolean {
  if (setback.fate !== 'refused' || refusalOf(setback.failure, 'key_reused')) return false;
  if (scan.forChild !== ticket.forChild) return false;
  return !scan.forChild || isSlipFor(scan.barcode, ticket.barcode);
}
