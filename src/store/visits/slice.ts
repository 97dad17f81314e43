import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Ticket } from '#domain/api/tickets';
import { storedSlice } from '../persistence/storedSlice';
import { accountLeft } from '../session/slice';
import { visitsApi, type StampSheet } from './endpoints';

interface Copy<Data> {
  data: Data;
  loadedAt: number;
}

/** The last that the server said, so that a countdown or a voucher shows in a shop with no signal. */
interface VisitsState {
  tickets: Copy<Ticket[]> | null;
  sheet: Copy<StampSheet> | null;
  /** The months whose result has had its moment on this device. */
  seenResults: string[];
}

const initialState: VisitsState = { tickets: null, sheet: null, seenResults: [] };

const { tickets, stampSheet, scanTicket, answerSurvey } = visitsApi.endpoints;

const visitsSlice = createSlice({
  name: 'visits',
  initialState,
  reducers: {
    resultsSeen(state, { payload: months }: PayloadAction<string[]>) {
      state.seenResults = [...new Set([...state.seenResults, ...months])];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, () => initialState)
      .addMatcher(tickets.matchFulfilled, (state, { payload, meta }) => {
        state.tickets = { data: payload, loadedAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(stampSheet.matchFulfilled, (state, { payload, meta }) => {
        state.sheet = { data: payload, loadedAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(scanTicket.matchFulfilled, (state, { payload: ticket, meta }) => {
        const others = state.tickets?.data.filter(({ id }) => id !== ticket.id) ?? [];
        state.tickets = { data: [ticket, ...others], loadedAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(answerSurvey.matchFulfilled, (state, { payload: { stamp }, meta }) => {
        const ticket = state.tickets?.data.find(({ id }) => id === meta.arg.originalArgs.ticketId);
        if (ticket) ticket.state = 'answered';
        const sheet = state.sheet?.data;
        if (!stamp || !sheet || sheet.stamps.some(({ id }) => id === stamp.id)) return;
        sheet.stamps.push({ ...stamp, createdAt: new Date(meta.fulfilledTimeStamp).toISOString() });
        sheet.currentMonth = stamp.month;
      }),
  selectors: {
    selectTicketsCopy: (state) => state.tickets,
    selectSheetCopy: (state) => state.sheet,
    selectSeenResults: (state) => state.seenResults,
  },
});

export const { resultsSeen } = visitsSlice.actions;
export const { selectTicketsCopy, selectSheetCopy, selectSeenResults } = visitsSlice.selectors;

export const storedVisits = storedSlice(visitsSlice.reducer, {
  fields: ['tickets', 'sheet', 'seenResults'],
  migrations: [],
  isValid(data) {
    const { tickets, sheet, seenResults } = data as unknown as VisitsState;
    const sheetLists = sheet ? [sheet.data.stamps, sheet.data.draws] : [];
    return [seenResults, tickets ? tickets.data : [], ...sheetLists].every(Array.isArray);
  },
  disposable: true,
});
