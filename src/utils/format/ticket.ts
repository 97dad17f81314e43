import type { Ticket } from '#domain/api/tickets';
import { parseBarcode } from '#domain/barcode';
import { strings } from '../strings';

/** "Your cut", or "Child's cut (Under 10)". */
export function whoseCut({ childAgeBand }: Ticket): string {
  const words = strings.survey.ticket;
  return childAgeBand ? words.childsCut(strings.common.ageBand[childAgeBand]) : words.ownCut;
}

/** The number on the paper, which tells two children's tickets apart. */
export function ticketNumber({ barcode }: Ticket): string {
  return strings.survey.ticket.number(parseBarcode(barcode)?.number ?? barcode);
}

export function describeTicket(ticket: Ticket): string {
  return [whoseCut(ticket), ticket.storeName, ticketNumber(ticket)].join(' · ');
}
