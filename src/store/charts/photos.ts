import { NO_PHOTO, type ChartPhoto } from '../../utils/chart/chart';
import { photoFiles } from '../../utils/device/photoFiles';
import type { TemporaryPhoto } from '../../utils/device/photoFiles.types';
import { newId } from '../../utils/newId';
import { crashReporter } from '../../utils/services/crashReporter';
import { hasSetAsideData, storeNow } from '../persistence/thunks';
import type { AppThunk, BackgroundTask, RootState } from '../types';
import { draftEdited, selectDraft, selectDraftContent, selectHasUnsavedEdits } from './draftSlice';
import { selectCharts } from './slice';

export function newPhotoName(): string {
  return `${newId()}.jpg`;
}

function photosInUse(state: RootState): Set<string | null> {
  const unsaved = selectHasUnsavedEdits(state) ? [selectDraftContent(state)] : [];
  return new Set([...selectCharts(state), ...unsaved].map(({ photoUri }) => photoUri));
}

/** Removes a file once nothing stored refers to it. If that cannot be made sure of, the next start sees to it. */
export function releasePhoto(name: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (name === null || photosInUse(getState()).has(name)) return;
    try {
      await Promise.all([dispatch(storeNow('charts')), dispatch(storeNow('chartDraft'))]);
      if (!photosInUse(getState()).has(name)) await photoFiles.remove(name);
    } catch (error) {
      crashReporter.report(error);
    }
  };
}

/** Clears away what an app that was ended halfway through a change left behind. */
export const removeOrphanedPhotos: BackgroundTask = ({ dispatch, getState }) => {
  const storedAtStart = photosInUse(getState());
  const sweep = async (): Promise<void> => {
    const orphans = (await photoFiles.list()).filter((name) => !storedAtStart.has(name));
    if (dispatch(hasSetAsideData('charts'))) return;
    for (const name of orphans) await dispatch(releasePhoto(name));
  };
  sweep().catch(crashReporter.report);
};

function setDraftPhoto(photo: ChartPhoto): AppThunk {
  return (dispatch, getState) => {
    const replaced = selectDraftContent(getState()).photoUri;
    dispatch(draftEdited(photo));
    void dispatch(releasePhoto(replaced));
  };
}

export function removeDraftPhoto(): AppThunk {
  return setDraftPhoto(NO_PHOTO);
}

/** Rejects, with the draft unchanged, if the file cannot be made. */
function addDraftPhoto(
  origin: Omit<ChartPhoto, 'photoUri'>,
  write: (name: string) => Promise<void>,
  isStillWanted: () => boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id } = selectDraft(getState());
    const name = newPhotoName();
    try {
      await write(name);
      if (isStillWanted() && selectDraft(getState()).id === id) dispatch(setDraftPhoto({ ...origin, photoUri: name }));
    } finally {
      void dispatch(releasePhoto(name));
    }
  };
}

export function addDevicePhoto(
  photoSource: 'camera' | 'library',
  photo: TemporaryPhoto,
  isStillWanted: () => boolean,
): AppThunk<Promise<void>> {
  return addDraftPhoto({ photoSource, modelId: null }, (name) => photoFiles.keep(photo, name), isStillWanted);
}

/** The picture is copied to the phone, since the shop may have no signal. */
export function addModelPhoto(modelId: string, url: string, isStillWanted: () => boolean): AppThunk<Promise<void>> {
  return addDraftPhoto({ photoSource: 'model', modelId }, (name) => photoFiles.download(url, name), isStillWanted);
}
