import type { Ticket } from '#domain/api/tickets';
import { surveyWindow, ticketStateAt } from '#domain/ticketState';
import type { TicketRecord } from './queries.ts';

/** A ticket as the API sends it at this time. */
export function ticketAt(record: TicketRecord, nowMs: number): Ticket {
  const window = surveyWindow(record.scannedAt.getTime());
  return {
    id: record.id,
    storeId: record.storeId,
    storeName: record.storeName,
    barcode: record.barcode,
    forChild: record.childAgeBand !== null,
    childAgeBand: record.childAgeBand,
    state: record.answered ? 'answered' : ticketStateAt(window, nowMs),
    scannedAt: record.scannedAt.toISOString(),
    ...window,
  };
}
