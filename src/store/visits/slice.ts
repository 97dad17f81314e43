import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import type { Ticket } from '#domain/api/tickets';
import { parseBarcode } from '#domain/barcode';
import type { KeptTicket } from '../../utils/format/ticket';
import { storedSlice, type StoredData } from '../persistence/storedSlice';
import { accountLeft } from '../session/slice';
import { visitsApi, type StampSheet } from './endpoints';

interface Copy<Data> {
  data: Data;
  loadedAt: number;
}

/** The last that the server said, so that a countdown or a voucher shows in a shop with no signal. */
interface VisitsState {
  tickets: Copy<KeptTicket[]> | null;
  sheet: Copy<StampSheet> | null;
  /** Whether the latest read set out before a write was accepted. Its reply would undo that write on screen. */
  overtaken: { tickets: boolean; sheet: boolean };
  /** The months whose result has had its moment on this device. */
  seenResults: string[];
  /** The ids of tickets that the customer knows to have expired. */
  seenExpiries: string[];
}

const initialState: VisitsState = {
  tickets: null,
  sheet: null,
  overtaken: { tickets: false, sheet: false },
  seenResults: [],
  seenExpiries: [],
};

const withoutTurn = ({ turn, ...ticket }: Ticket): KeptTicket => ticket;

const { tickets, stampSheet, scanTicket, answerSurvey } = visitsApi.endpoints;

const visitsSlice = createSlice({
  name: 'visits',
  initialState,
  reducers: {
    resultsSeen(state, { payload: months }: PayloadAction<string[]>) {
      state.seenResults = [...new Set([...state.seenResults, ...months])];
    },
    expirySeen(state, { payload: ticketId }: PayloadAction<string>) {
      state.seenExpiries.push(ticketId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => initialState)
      .addMatcher(tickets.matchPending, (state) => void (state.overtaken.tickets = false))
      .addMatcher(stampSheet.matchPending, (state) => void (state.overtaken.sheet = false))
      .addMatcher(tickets.matchFulfilled, (state, { payload, meta }) => {
        if (state.overtaken.tickets) return;
        const [known, data] = [original(state)?.tickets?.data, payload.map(withoutTurn)];
        // The alerts are set again whenever the list is another.
        state.tickets = { data: known && isEqual(known, data) ? known : data, loadedAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(stampSheet.matchFulfilled, (state, { payload, meta }) => {
        if (!state.overtaken.sheet) state.sheet = { data: payload, loadedAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(scanTicket.matchFulfilled, (state, { payload: ticket, meta }) => {
        const others = state.tickets?.data.filter(({ id }) => id !== ticket.id) ?? [];
        state.tickets = { data: [withoutTurn(ticket), ...others], loadedAt: meta.fulfilledTimeStamp };
        state.overtaken.tickets = true;
      })
      .addMatcher(answerSurvey.matchFulfilled, (state, { payload: { stamp }, meta }) => {
        state.overtaken = { tickets: true, sheet: true };
        const ticket = state.tickets?.data.find(({ id }) => id === meta.arg.originalArgs.ticketId);
        if (ticket) ticket.state = 'answered';
        const sheet = state.sheet?.data;
        if (!sheet || sheet.stamps.some(({ id }) => id === stamp.id)) return;
        sheet.stamps.push({ ...stamp, createdAt: new Date(meta.fulfilledTimeStamp).toISOString() });
        if (stamp.month > sheet.currentMonth) sheet.currentMonth = stamp.month;
      }),
  selectors: {
    selectTicketsCopy: (state) => state.tickets,
    selectSheetCopy: (state) => state.sheet,
    selectSeenResults: (state) => state.seenResults,
    selectSeenExpiries: (state) => state.seenExpiries,
  },
});

export const { resultsSeen, expirySeen } = visitsSlice.actions;
export const { selectTicketsCopy, selectSheetCopy, selectSeenResults, selectSeenExpiries } = visitsSlice.selectors;

function withTickets(data: StoredData, added: (ticket: KeptTicket) => Partial<KeptTicket>): StoredData {
  const copy = data.tickets as VisitsState['tickets'];
  return { ...data, tickets: copy && { ...copy, data: copy.data.map((ticket) => ({ ...ticket, ...added(ticket) })) } };
}

function fromVersion1(data: StoredData): StoredData {
  return withTickets({ ...data, seenExpiries: [] }, ({ barcode }) => {
    const { date, number } = parseBarcode(barcode)!;
    return { date, number, verified: false, storeTranslations: {} };
  });
}

const fromVersion2 = (data: StoredData): StoredData =>
  withTickets(data, ({ date }) => ({ stampMonth: date.slice(0, 7) }));

export const storedVisits = storedSlice(visitsSlice.reducer, {
  fields: ['tickets', 'sheet', 'seenResults', 'seenExpiries'],
  migrations: [fromVersion1, fromVersion2],
  isValid(data) {
    const { tickets, sheet, seenResults, seenExpiries } = data as unknown as VisitsState;
    const sheetLists = sheet ? [sheet.data.stamps, sheet.data.draws] : [];
    return [seenResults, seenExpiries, tickets ? tickets.data : [], ...sheetLists].every(Array.isArray);
  },
  disposable: true,
});
