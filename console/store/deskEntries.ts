import { createSlice, type PayloadAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import omit from 'lodash/omit';
import { toFailure, type Failure } from '#domain/api/failure';
import type { DeskView } from '#domain/api/waits';
import { isUnconfirmed } from '../utils/failure';
import type { Services } from './api';
import type { RootState } from './createStore';
import { deskApi, deskViewReplied } from './desk';
import { subjectSettled } from './toasts';

export const FIELDS = ['waiting', 'cutting'] as const;
export type DeskField = (typeof FIELDS)[number];

/** Of one that is `overtaken`, a later count hides for good whether it arrived. */
type Fate = 'lost' | 'unknown' | 'overtaken';

/** A number that the server is not known to have. */
export interface Entry {
  value: number;
  sequence: number;
  /** The count's time when this was entered. Only a later one can be this entry's. */
  countedAt: string | null;
  /** Absent while it is on its way. `asOf` is by this page's own clock. */
  trouble?: { failure: Failure; fate: Fate; asOf: number };
}

export type Entries = Partial<Record<DeskField, Entry>>;

interface Desk {
  id: string;
  lastSequence: number;
  entries: Partial<Record<string, Entries>>;
}

interface Entered extends Pick<Entry, 'value' | 'countedAt'> {
  storeId: string;
  field: DeskField;
}

const shows = (view: DeskView, field: DeskField, { value, countedAt }: Entry): boolean =>
  view[field] === value && (field === 'cutting' || view.updatedAt !== countedAt);

export const desk = createSlice({
  name: 'desk',
  initialState: (): Desk => ({ id: crypto.randomUUID(), lastSequence: 0, entries: {} }),
  reducers: {
    entered(state, { payload: { storeId, field, ...entry } }: PayloadAction<Entered>) {
      (state.entries[storeId] ??= {})[field] = { ...entry, sequence: ++state.lastSequence };
    },
    /** For all that was on its way, up to `sequence`. */
    answered(state, { payload }: PayloadAction<{ storeId: string; sequence: number } & Pick<Entry, 'trouble'>>) {
      const entries = state.entries[payload.storeId] ?? {};
      for (const field of FIELDS) {
        const entry = entries[field];
        if (!entry || entry.trouble || entry.sequence > payload.sequence) continue;
        if (payload.trouble) entry.trouble = payload.trouble;
        else delete entries[field];
      }
    },
  },
  // The next look at the server tells what became of an entry that had no answer.
  extraReducers: (builder) =>
    builder.addMatcher(deskApi.endpoints.deskView.matchFulfilled, (state, { payload: view, meta }) => {
      const entries = state.entries[meta.arg.originalArgs] ?? {};
      for (const field of FIELDS) {
        const entry = entries[field];
        if (!entry?.trouble || view.asOf < entry.trouble.asOf) continue;
        if (shows(view, field, entry)) delete entries[field];
        else if (entry.trouble.fate === 'unknown')
          entry.trouble.fate = field === 'waiting' && view.updatedAt !== entry.countedAt ? 'overtaken' : 'lost';
      }
    }),
});

export const deskSubject = (storeId: string): string => `desk ${storeId}`;

const NONE: Entries = {};
export const selectEntries = (state: RootState, storeId: string): Entries => state.desk.entries[storeId] ?? NONE;

/**
 * Sends one request at a time, and then only the latest of the taps made meanwhile. A request that timed out may
 * still reach the server late, so each carries its sequence, by which the server drops it. A lost entry is never sent
 * along with another, since it would look fresh. Resolves to the entries that are left in trouble.
 */
export function enterAtDesk(entered: Entered): ThunkAction<Promise<Entries>, RootState, Services, UnknownAction> {
  const { storeId } = entered;
  return async (dispatch, getState) => {
    const unsent = (field: DeskField): number | undefined => {
      const entry = selectEntries(getState(), storeId)[field];
      return entry?.trouble ? undefined : entry?.value;
    };
    const hasUnsent = (): boolean => FIELDS.some((field) => unsent(field) !== undefined);
    const isSending = hasUnsent();
    dispatch(desk.actions.entered(entered));
    if (isSending) return NONE;

    while (hasUnsent()) {
      const { id, lastSequence: sequence } = getState().desk;
      const input = { waiting: unsent('waiting'), cutting: unsent('cutting'), entry: { desk: id, sequence } };
      const { data, error } = await dispatch(
        deskApi.endpoints.sendCount.initiate({ storeId, ...input }, { track: false }),
      );
      if (data) dispatch(deskViewReplied(storeId, data));
      const failure = omit(toFailure(error), 'unconfirmed') as Failure;
      const fate: Fate = isUnconfirmed(error) ? 'unknown' : 'lost';
      const trouble = error && { failure, fate, asOf: performance.now() };
      dispatch(desk.actions.answered({ storeId, sequence, trouble }));
      if (data) dispatch(subjectSettled(deskSubject(storeId)));
    }
    return selectEntries(getState(), storeId);
  };
}
