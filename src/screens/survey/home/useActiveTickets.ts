import { useIsFocused } from '@react-navigation/native';
import { ticketStateAt } from '#domain/ticketState';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { TicketState } from '#domain/vocabulary';
import { useServerNow } from '../../../store/clock/serverNow';
import { useTickets } from '../../../store/visits/hooks';
import type { ShownTicket } from '../../../utils/format/ticket';
import type { Remote } from '../../../utils/remote';

export interface ActiveTicketsState {
  remote: Remote<ShownTicket[]>;
  /** By the server's clock. */
  now: number;
  /** Both oldest first, since the oldest needs attention soonest. */
  open: ShownTicket[];
  waiting: ShownTicket[];
}

export function useActiveTickets(): ActiveTicketsState {
  const remote = useTickets();
  const tickets = remote.data ?? [];
  const mayCountDown = tickets.some(({ state }) => state === 'waiting' || state === 'open');
  const now = useServerNow(useIsFocused() && mayCountDown ? SECOND_MS : MINUTE_MS);
  const inState = (state: TicketState): ShownTicket[] =>
    tickets.filter((ticket) => ticketStateAt(ticket, now) === state).reverse();
  return { remote, now, open: inState('open'), waiting: inState('waiting') };
}
