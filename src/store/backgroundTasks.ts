import { removeOrphanedPhotos } from './charts/photos';
import { followDevice } from './network/followDevice';
import { followOtherTabs, storeOnLeaving } from './persistence/keepStorageCurrent';
import type { BackgroundTask } from './types';

export const BACKGROUND_TASKS: BackgroundTask[] = [
  followDevice,
  storeOnLeaving,
  followOtherTabs,
  removeOrphanedPhotos,
  // features
];
