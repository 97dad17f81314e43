import moment from 'moment';
import { BLANK_CHART, contentOf, NO_PHOTO, TITLE_LENGTH, type Chart, type ChartContent } from '../../utils/chart/chart';
import { chartTitle } from '../../utils/chart/wording';
import { photoFiles } from '../../utils/device/photoFiles';
import { newId } from '../../utils/newId';
import { currentWords } from '../../utils/strings';
import { storeNow } from '../persistence/thunks';
import type { AppThunk } from '../types';
import { draftOpened, draftReverted, draftSaved, selectDraft, selectDraftContent } from './draftSlice';
import { newPhotoName, releasePhoto } from './photos';
import { chartPut, chartRemoved, selectChart, selectCharts } from './slice';

/** Stores `next` in place of the chart with this id, or deletes it for null. A failed write is undone, and rejects. */
function replaceChart(id: string, next: Chart | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const charts = selectCharts(getState());
    const index = charts.findIndex((chart) => chart.id === id);
    const previous = charts[index];
    dispatch(next ? chartPut({ chart: next, index: 0 }) : chartRemoved(id));
    try {
      await dispatch(storeNow('charts'));
    } catch (error) {
      dispatch(previous ? chartPut({ chart: previous, index }) : chartRemoved(id));
      throw error;
    }
    void dispatch(releasePhoto(previous?.photoUri ?? null));
  };
}

function storeChart(id: string, content: ChartContent): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const updatedAt = moment().toISOString();
    const createdAt = selectChart(getState(), id)?.createdAt ?? updatedAt;
    return dispatch(replaceChart(id, { ...content, id, createdAt, updatedAt }));
  };
}

export function discardEdits(): AppThunk {
  return (dispatch, getState) => {
    const { photoUri } = selectDraftContent(getState());
    dispatch(draftReverted());
    void dispatch(releasePhoto(photoUri));
  };
}

/** Puts a saved chart, or a new one, in the editor. Any unsaved edits are discarded. */
export function openDraft(chart?: Chart): AppThunk {
  return (dispatch) => {
    dispatch(discardEdits());
    dispatch(draftOpened({ id: chart?.id ?? newId(), content: chart ? contentOf(chart) : BLANK_CHART }));
  };
}

/** Puts a copy of a chart in the editor, unsaved and without its photo, and gives the id that it will be saved under. */
export function openCopyForNewPhoto(original: Chart | undefined, title: string): AppThunk<string> {
  return (dispatch) => {
    const id = newId();
    dispatch(discardEdits());
    dispatch(draftOpened({ id, content: { ...(original ? contentOf(original) : BLANK_CHART), ...NO_PHOTO, title } }));
    return id;
  };
}

export function saveDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, content } = selectDraft(getState());
    await dispatch(storeChart(id, content));
    dispatch(draftSaved({ id, content }));
  };
}

export function deleteDraftChart(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id } = selectDraft(getState());
    const savedPhoto = selectChart(getState(), id)?.photoUri ?? null;
    await dispatch(replaceChart(id, null));
    dispatch(discardEdits());
    // Unsaved edits may have been holding on to it until now.
    void dispatch(releasePhoto(savedPhoto));
  };
}

function copyTitle(original: ChartContent): string {
  const { t } = currentWords();
  const asCopy = (title: string): string => t('charts.editor.copyTitle', { title });
  const start = chartTitle(t, original).slice(0, TITLE_LENGTH - asCopy('').length);
  // A cut through an emoji would leave half of it.
  return asCopy(start.replace(/[\ud800-\udbff]$/, ''));
}

/** Saves what is in the editor as another chart, with a photo file of its own, and goes on to edit that. */
export function duplicateDraft(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const original = selectDraftContent(getState());
    const title = copyTitle(original);
    const id = newId();
    const photoUri = newPhotoName();
    try {
      let content = { ...original, ...NO_PHOTO, title };
      if (original.photoUri && (await photoFiles.uriOf(original.photoUri))) {
        await photoFiles.copy(original.photoUri, photoUri);
        content = { ...original, photoUri, title };
      }
      await dispatch(storeChart(id, content));
      dispatch(openDraft(selectChart(getState(), id)));
    } finally {
      void dispatch(releasePhoto(photoUri));
    }
  };
}
