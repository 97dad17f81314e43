import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { BLANK_CHART, isChartContent, isSameContent, lookOf, type ChartContent } from '../../utils/chart/chart';
import { withSpecifics, type Zone } from '../../utils/chart/specifics';
import { newId } from '../../utils/newId';
import { storedSlice, type StoredData } from '../persistence/storedSlice';

/**
 * The chart in the editor. It is stored, because a phone may end the app while the photo picker is in front, and iOS
 * always does when the camera is allowed in Settings.
 */
export interface ChartDraft {
  /** A new chart has its id before it is first saved. */
  id: string;
  content: ChartContent;
  /** The content as it was opened or last saved. */
  base: ChartContent;
  /** Where a slider is while a finger holds it, for the head diagram. */
  preview?: ZoneAmount | null;
}

interface ZoneAmount {
  zone: Zone;
  amount: number;
}

const initialState = (): ChartDraft => ({ id: newId(), content: BLANK_CHART, base: BLANK_CHART });

const draftSlice = createSlice({
  name: 'chartDraft',
  initialState,
  reducers: {
    draftOpened: (_state, { payload: { id, content } }: PayloadAction<{ id: string; content: ChartContent }>) => ({
      id,
      content,
      base: content,
    }),
    draftEdited(state, { payload }: PayloadAction<Partial<ChartContent>>) {
      state.content = { ...state.content, ...payload };
    },
    zonePreviewed(state, { payload }: PayloadAction<ZoneAmount | null>) {
      state.preview = payload;
    },
    draftSaved(state, { payload: { id, content } }: PayloadAction<{ id: string; content: ChartContent }>) {
      if (state.id === id) state.base = content;
    },
    draftReverted(state) {
      state.content = state.base;
    },
  },
  selectors: {
    selectDraft: (state) => state,
    selectDraftContent: (state) => state.content,
    selectZoneLook: ({ content, preview }, zone: Zone) =>
      lookOf(preview?.zone === zone ? preview.amount : content[zone], content[`${zone}Cut`]),
    selectHasUnsavedEdits: (state) => !isSameContent(state.content, state.base),
  },
});

export const { draftOpened, draftEdited, zonePreviewed, draftSaved, draftReverted } = draftSlice.actions;
export const { selectDraft, selectDraftContent, selectZoneLook, selectHasUnsavedEdits } = draftSlice.selectors;

const addSpecifics = ({ id, content, base }: StoredData): StoredData => ({
  id,
  content: withSpecifics(content),
  base: withSpecifics(base),
});

export const storedChartDraft = storedSlice(draftSlice.reducer, {
  fields: ['id', 'content', 'base'],
  migrations: [addSpecifics, addSpecifics],
  isValid: ({ id, content, base }) => typeof id === 'string' && isChartContent(content) && isChartContent(base),
  // An unreadable draft must not keep anyone from their saved charts.
  disposable: true,
});
