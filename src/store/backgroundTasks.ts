import { removeOrphanedPhotos } from './charts/photos';
import { followDevice } from './network/followDevice';
import { followOtherTabs, storeOnLeaving } from './persistence/keepStorageCurrent';
import { keepCopies } from './stores/keepCopies';
import type { BackgroundTask } from './types';

export const BACKGROUND_TASKS: BackgroundTask[] = [
  followDevice,
  storeOnLeaving,
  followOtherTabs,
  keepCopies,
  removeOrphanedPhotos,
  // features
];
