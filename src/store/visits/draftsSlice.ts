import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScanInput } from '#domain/api/tickets';
import { DAY_MS } from '#domain/time';
import { storedSlice } from '../persistence/storedSlice';
import { accountLeft } from '../session/slice';
import { visitsApi } from './endpoints';

export interface SurveyDraft {
  /** The answers so far, in the questions' order. */
  scores: number[];
  comment: string;
}

/** A scan that the server has not answered. Its key makes a retry the same scan, even after a restart. */
export interface UnsentScan {
  scan: ScanInput;
  key: string;
  at: number;
}

interface DraftsState {
  /** By ticket id. */
  surveys: Record<string, SurveyDraft>;
  /** By barcode. */
  scans: Record<string, UnsentScan>;
}

const initialState: DraftsState = { surveys: {}, scans: {} };
const NO_DRAFT: SurveyDraft = { scores: [], comment: '' };

const { tickets, scanTicket, answerSurvey } = visitsApi.endpoints;

const draftsSlice = createSlice({
  name: 'visitDrafts',
  initialState,
  reducers: {
    surveyEdited(
      state,
      { payload: { ticketId, ...edit } }: PayloadAction<{ ticketId: string } & Partial<SurveyDraft>>,
    ) {
      state.surveys[ticketId] = { ...NO_DRAFT, ...state.surveys[ticketId], ...edit };
    },
    scanAttempted(state, { payload }: PayloadAction<UnsentScan>) {
      state.scans[payload.scan.barcode] = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      // Someone who did not choose to leave finds their answers again. Another account's tickets clear them below.
      .addCase(accountLeft, (state, { payload: reason }) => ({
        scans: {},
        surveys: reason === 'signedOut' ? {} : state.surveys,
      }))
      .addMatcher(tickets.matchFulfilled, (state, { payload, meta }) => {
        for (const id of Object.keys(state.surveys)) {
          const ticketState = payload.find((ticket) => ticket.id === id)?.state;
          if (ticketState !== 'open' && ticketState !== 'waiting') delete state.surveys[id];
        }
        for (const [barcode, { at }] of Object.entries(state.scans)) {
          if (meta.fulfilledTimeStamp - at > DAY_MS) delete state.scans[barcode];
        }
      })
      .addMatcher(scanTicket.matchFulfilled, (state, { meta }) => {
        delete state.scans[meta.arg.originalArgs.scan.barcode];
      })
      .addMatcher(scanTicket.matchRejected, (state, { meta, payload: failure }) => {
        if (failure?.kind === 'refused') delete state.scans[meta.arg.originalArgs.scan.barcode];
      })
      .addMatcher(answerSurvey.matchFulfilled, (state, { meta }) => {
        delete state.surveys[meta.arg.originalArgs.ticketId];
      }),
  selectors: {
    selectSurveyDraft: (state, ticketId: string) => state.surveys[ticketId] ?? NO_DRAFT,
    selectSurveyDrafts: (state) => state.surveys,
    selectUnsentScans: (state) => state.scans,
  },
});

export const { surveyEdited, scanAttempted } = draftsSlice.actions;
export const { selectSurveyDraft, selectSurveyDrafts, selectUnsentScans } = draftsSlice.selectors;

export const storedVisitDrafts = storedSlice(draftsSlice.reducer, {
  fields: ['surveys', 'scans'],
  migrations: [],
  isValid(data) {
    const { surveys, scans } = data as unknown as DraftsState;
    return (
      Object.values(surveys).every(({ scores, comment }) => Array.isArray(scores) && typeof comment === 'string') &&
      Object.entries(scans).every(([barcode, { scan }]) => scan.barcode === barcode)
    );
  },
  disposable: true,
});
