import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import { queueNumber, type ShownTicket } from '../../utils/format/ticket';
import type { RootState } from '../types';
import { selectChildren, selectNicknames } from './childrenSlice';
import { selectTicketsCopy } from './slice';

/** The last known tickets, newest first, with what the device adds to them. */
export const selectTickets = createSelector(
  (state: RootState) => selectTicketsCopy(state)?.data,
  selectNicknames,
  (tickets = [], nicknames): ShownTicket[] => {
    const named = tickets.map((ticket) => ({
      ...ticket,
      nickname: (ticket.forChild && nicknames[ticket.barcode]) || null,
    }));
    const lookOf = ({ storeId, date, number, childAgeBand, nickname }: (typeof named)[number]): string =>
      [storeId, date, queueNumber(number), nickname ?? childAgeBand].join();
    const counts = countBy(named, lookOf);
    return named.map((ticket) => ({ ...ticket, hasLookalike: counts[lookOf(ticket)]! > 1 }));
  },
);

/** Whether the charts on this device may be a child's too. Nothing says whose each one is. */
export const selectBringsChildren = (state: RootState): boolean =>
  selectChildren(state).length > 0 || selectTickets(state).some(({ forChild }) => forChild);
