import { createSelector } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy';
import { queueNumber, type ShownTicket } from '../../utils/format/ticket';
import type { RootState } from '../types';
import { selectNicknames } from './childrenSlice';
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
