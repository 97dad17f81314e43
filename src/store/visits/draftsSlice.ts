import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import without from 'lodash/without';
import type { AnswerInput, ScanInput, Ticket } from '#domain/api/tickets';
import { DAY_MS } from '#domain/time';
import { NO_REPLY, type Setback } from '../api/deliver';
import { storedSlice, type StoredData } from '../persistence/storedSlice';
import { setBy, type SetBy } from '../session/setBy';
import { accountEntered, accountLeft } from '../session/slice';
import { visitsApi } from './endpoints';

export interface SurveyDraft {
  /** The answers so far, in the questions' order. */
  scores: number[];
  comment: string;
  /** Once it has been submitted. */
  setback?: Setback;
}

/** A scan that has not been accepted. Its key makes a retry the same scan, even after a restart. */
export interface PendingScan {
  scan: ScanInput;
  key: string;
  /** When it was last tried, by the server's clock. */
  at: number;
  setback: Setback;
}

interface Drafts {
  /** By ticket id. */
  surveys: Record<string, SurveyDraft>;
  /** By barcode. */
  scans: Record<string, PendingScan>;
  /** The ids of tickets whose answers had arrived before they were changed, until the customer has been told. */
  lateEdits: string[];
}

interface DraftsState extends Drafts {
  setBy: SetBy<Drafts>;
  /** The barcodes and ticket ids whose requests are under way. */
  sending: string[];
}

const initialState: DraftsState = { surveys: {}, scans: {}, lateEdits: [], setBy: {}, sending: [] };
const NO_DRAFT: SurveyDraft = { scores: [], comment: '' };

export const answerIn = ({ scores, comment }: SurveyDraft): AnswerInput => ({
  scores,
  comment: comment.trim() || null,
});

/** What the server would say to a scan whose barcode was added for someone else by an earlier try. */
export function addedAs({ id: ticketId, barcode, forChild, childAgeBand }: Ticket): Setback {
  const values = { ticketId, barcode, forChild, childAgeBand };
  return { fate: 'refused', failure: { kind: 'refused', status: 409, code: 'key_reused', values } };
}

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
    surveySent(state, { payload: ticketId }: PayloadAction<string>) {
      state.sending.push(ticketId);
      state.surveys[ticketId]!.setback = NO_REPLY;
    },
    surveySetBack(state, { payload: { ticketId, setback } }: PayloadAction<{ ticketId: string; setback: Setback }>) {
      state.sending = without(state.sending, ticketId);
      const draft = state.surveys[ticketId];
      if (draft) draft.setback = setback;
    },
    lateEditsSeen(state, { payload: ticketId }: PayloadAction<string>) {
      state.lateEdits = without(state.lateEdits, ticketId);
    },
    scanSent(state, { payload }: PayloadAction<Omit<PendingScan, 'setback'>>) {
      state.sending.push(payload.scan.barcode);
      state.scans = pickBy(state.scans, ({ at }) => payload.at - at < DAY_MS);
      state.scans[payload.scan.barcode] = { ...payload, setback: NO_REPLY };
    },
    scanSetBack(state, { payload }: PayloadAction<PendingScan>) {
      const { barcode } = payload.scan;
      const pending = state.scans[barcode];
      // A later try has the last word, and the scan may be gone with its account.
      if (pending?.key !== payload.key || pending.at !== payload.at) return;
      state.sending = without(state.sending, barcode);
      pending.setback = payload.setback;
    },
    scanRemoved(state, { payload: barcode }: PayloadAction<string>) {
      delete state.scans[barcode];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountLeft, ({ surveys, scans, lateEdits, ...state }, { payload }) => ({
        ...initialState,
        setBy: setBy(state.setBy, payload, { surveys, scans, lateEdits }),
      }))
      .addCase(accountEntered, (state, { payload: uid }) => {
        Object.assign(state, state.setBy[uid]);
        delete state.setBy[uid];
      })
      .addMatcher(tickets.matchFulfilled, (state, { payload }) => {
        for (const [id, { setback }] of Object.entries(state.surveys)) {
          const ticketState = payload.find((ticket) => ticket.id === id)?.state;
          // Only the server can say whether those were the answers that it took, so `followTickets` asks.
          const awaitsWord = ticketState === 'answered' && setback?.fate === 'unconfirmed';
          if (ticketState !== 'open' && ticketState !== 'waiting' && !awaitsWord) delete state.surveys[id];
        }
        for (const ticket of payload) {
          const pending = state.scans[ticket.barcode];
          const isOther = ticket.childAgeBand !== (pending?.scan.childAgeBand ?? null);
          if (pending?.setback.fate === 'unconfirmed' && isOther) pending.setback = addedAs(ticket);
        }
      })
      .addMatcher(scanTicket.matchFulfilled, (state, { meta }) => {
        const { barcode } = meta.arg.originalArgs.scan;
        state.sending = without(state.sending, barcode);
        delete state.scans[barcode];
      })
      .addMatcher(answerSurvey.matchFulfilled, (state, { payload, meta }) => {
        const { ticketId, answer } = meta.arg.originalArgs;
        const draft = state.surveys[ticketId];
        if (!payload.sameAnswers || (draft && !isEqual(answerIn(draft), answer))) state.lateEdits.push(ticketId);
        state.sending = without(state.sending, ticketId);
        delete state.surveys[ticketId];
      }),
  selectors: {
    selectSurveyDraft: (state, ticketId: string) => state.surveys[ticketId] ?? NO_DRAFT,
    selectSurveyDrafts: (state) => state.surveys,
    selectLateEdits: (state) => state.lateEdits,
    selectPendingScans: (state) => state.scans,
    selectIsSending: (state, barcodeOrTicketId: string) => state.sending.includes(barcodeOrTicketId),
  },
});

export const { surveyEdited, surveySent, surveySetBack, lateEditsSeen, scanSent, scanSetBack, scanRemoved } =
  draftsSlice.actions;
export const { selectSurveyDraft, selectSurveyDrafts, selectLateEdits, selectPendingScans, selectIsSending } =
  draftsSlice.selectors;

const fromVersion1 = (data: StoredData): StoredData => ({
  ...data,
  scans: mapValues(data.scans as Drafts['scans'], (scan) => ({ ...scan, setback: NO_REPLY })),
  lateEdits: [],
  setBy: {},
});

export const storedVisitDrafts = storedSlice(draftsSlice.reducer, {
  fields: ['surveys', 'scans', 'lateEdits', 'setBy'],
  migrations: [fromVersion1],
  isValid(data) {
    const { surveys, scans, lateEdits } = data as unknown as DraftsState;
    return (
      Object.values(surveys).every(({ scores, comment }) => Array.isArray(scores) && typeof comment === 'string') &&
      Object.entries(scans).every(([barcode, { scan, setback }]) => scan.barcode === barcode && setback.fate) &&
      Array.isArray(lateEdits)
    );
  },
  disposable: true,
});
