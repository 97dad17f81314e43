import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import without from 'lodash/without';
import type { AnswerInput, ScanInput, Ticket } from '#domain/api/tickets';
import { DAY_MS } from '#domain/time';
import type { KeptTicket } from '../../utils/format/ticket';
import { forgetBadLine, lineIsBack, NEVER_ARRIVED, NO_REPLY, type Setback } from '../api/deliver';
import { storedSlice, type StoredData } from '../persistence/storedSlice';
import { setBy, type SetBy } from '../session/setBy';
import { accountEntered, accountErased, accountLeft } from '../session/slice';
import { visitsApi } from './endpoints';
import { wasMistyped } from './wasMistyped';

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
  /** Those in doubt since before the latest read of the tickets set out, which that read therefore settles. */
  checking: string[];
}

const initialState: DraftsState = { surveys: {}, scans: {}, lateEdits: [], setBy: {}, sending: [], checking: [] };
// Long enough for someone who opens the app only at the next monthly cut.
export const NEWS_FOR_MS = 35 * DAY_MS;
const NO_DRAFT: SurveyDraft = { scores: [], comment: '' };

export const answerIn = ({ scores, comment }: SurveyDraft): AnswerInput => ({
  scores,
  comment: comment.trim() || null,
});

/** What the server would say to a scan whose barcode was added for someone else by an earlier try. */
export function addedAs({ id: ticketId, barcode, forChild, childAgeBand }: KeptTicket): Setback {
  const values = { ticketId, barcode, forChild, childAgeBand };
  return { fate: 'refused', failure: { kind: 'refused', status: 409, code: 'key_reused', values } };
}

/** The barcodes and ticket ids of the writes that may or may not have arrived. */
const doubtsIn = ({ scans, surveys, sending }: DraftsState): string[] =>
  without(Object.keys(pickBy({ ...scans, ...surveys }, ({ setback }) => setback?.fate === 'unconfirmed')), ...sending);

function startSending(state: DraftsState, barcodeOrTicketId: string): void {
  state.sending.push(barcodeOrTicketId);
  state.checking = without(state.checking, barcodeOrTicketId);
}

function settleSurveys(state: DraftsState, tickets: Ticket[]): void {
  for (const [id, draft] of Object.entries(state.surveys)) {
    const ticketState = tickets.find((ticket) => ticket.id === id)?.state;
    // Only the server can say whether those were the answers that it took, so `followTickets` asks.
    if (ticketState === 'answered' && draft.setback && draft.setback.fate !== 'refused') continue;
    if (ticketState !== 'open' && ticketState !== 'waiting') delete state.surveys[id];
    else if (state.checking.includes(id)) draft.setback = NEVER_ARRIVED;
  }
}

function settleScans(state: DraftsState, tickets: Ticket[]): void {
  for (const [barcode, pending] of Object.entries(state.scans)) {
    const ticket = tickets.find((added) => added.barcode === barcode);
    if (!ticket) {
      if (state.checking.includes(barcode)) pending.setback = NEVER_ARRIVED;
    } else if (pending.setback.fate === 'unconfirmed') {
      forgetMistyped(state, ticket, pending.at);
      if (ticket.childAgeBand !== (pending.scan.childAgeBand ?? null)) pending.setback = addedAs(ticket);
    }
  }
}

/** `at` is when the ticket was sent. A slip that was made after that still needs its warning. */
function forgetMistyped(state: DraftsState, ticket: Ticket, at: number): void {
  state.scans = pickBy(state.scans, (pending) => pending.at > at || !wasMistyped(pending, ticket));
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
      startSending(state, ticketId);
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
      startSending(state, payload.scan.barcode);
      state.scans = pickBy(state.scans, ({ at }) => payload.at - at < NEWS_FOR_MS);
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
      .addCase(accountErased, (state, { payload: uid }) => void delete state.setBy[uid])
      .addMatcher(tickets.matchPending, (state) => void (state.checking = doubtsIn(state)))
      .addMatcher(tickets.matchFulfilled, (state, { payload }) => {
        settleSurveys(state, payload);
        settleScans(state, payload);
      })
      .addMatcher(scanTicket.matchFulfilled, (state, { payload: ticket, meta }) => {
        const { barcode } = meta.arg.originalArgs.scan;
        forgetMistyped(state, ticket, Infinity);
        state.sending = without(state.sending, barcode);
        delete state.scans[barcode];
      })
      .addMatcher(answerSurvey.matchFulfilled, (state, { payload, meta }) => {
        const { ticketId, answer } = meta.arg.originalArgs;
        const draft = state.surveys[ticketId];
        if (!payload.sameAnswers || (draft && !isEqual(answerIn(draft), answer))) state.lateEdits.push(ticketId);
        state.sending = without(state.sending, ticketId);
        delete state.surveys[ticketId];
      })
      .addMatcher(lineIsBack, ({ scans, surveys }) => {
        for (const { setback } of Object.values({ ...scans, ...surveys })) forgetBadLine(setback);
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
