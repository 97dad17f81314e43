import { keepAlerts } from './alerts/keepAlerts';
import { followAppStatus } from './appStatus/followAppStatus';
import { followChain } from './chain/followChain';
import { removeOrphanedPhotos } from './charts/photos';
import { followDemoClock } from './clock/followDemoClock';
import { followStation } from './map/followStation';
import { followDevice } from './network/followDevice';
import { followOtherTabs, storeOnLeaving } from './persistence/keepStorageCurrent';
import { followAuth } from './session/followAuth';
import { forgetDeletedAccounts } from './session/forgetDeletedAccounts';
import { syncProfile } from './settings/syncProfile';
import { keepCopies } from './stores/keepCopies';
import type { BackgroundTask } from './types';
import { followMonth } from './visits/followMonth';
import { followTickets } from './visits/followTickets';

export const BACKGROUND_TASKS: BackgroundTask[] = [
  followDevice,
  storeOnLeaving,
  followOtherTabs,
  keepCopies,
  followStation,
  followChain,
  followAppStatus,
  followAuth,
  forgetDeletedAccounts,
  followTickets,
  followMonth,
  syncProfile,
  keepAlerts,
  followDemoClock,
  removeOrphanedPhotos,
];
