import { combineReducers } from '@reduxjs/toolkit';
import { alertsSlice } from './alerts/slice';
import { api } from './api/api';
import { storedAppStatus } from './appStatus/slice';
import { storedChain } from './chain/slice';
import { storedChartDraft } from './charts/draftSlice';
import { storedChartsShown } from './charts/shownSlice';
import { storedCharts } from './charts/slice';
import { storedClock } from './clock/slice';
import { storedLanguage } from './language/slice';
import { locationSlice } from './location/slice';
import { mapSlice } from './map/slice';
import { networkSlice } from './network/slice';
import type { Vault } from './persistence/Vault';
import { deletionSlice } from './session/deletionSlice';
import { storedSession } from './session/stored';
import { typingSlice } from './session/typingSlice';
import { storedSettings } from './settings/stored';
import { lastRepliesSlice } from './stores/lastRepliesSlice';
import { storesSlice } from './stores/slice';
import { storedStar } from './stores/starSlice';
import { storedChildren } from './visits/childrenSlice';
import { storedVisitDrafts } from './visits/draftsSlice';
import { storedVisits } from './visits/slice';
import { turnsSlice } from './visits/turnsSlice';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from this
export function createRootReducer(vault: Vault) {
  return combineReducers({
    api: api.reducer,
    network: networkSlice.reducer,
    stores: storesSlice.reducer,
    lastReplies: lastRepliesSlice.reducer,
    location: locationSlice.reducer,
    map: mapSlice.reducer,
    clock: vault.keep('clock', storedClock),
    language: vault.keep('language', storedLanguage),
    chain: vault.keep('chain', storedChain),
    appStatus: vault.keep('appStatus', storedAppStatus),
    star: vault.keep('star', storedStar),
    charts: vault.keep('charts', storedCharts),
    chartDraft: vault.keep('chartDraft', storedChartDraft),
    chartsShown: vault.keep('chartsShown', storedChartsShown),
    session: vault.keep('session', storedSession),
    deletion: deletionSlice.reducer,
    visits: vault.keep('visits', storedVisits),
    visitDrafts: vault.keep('visitDrafts', storedVisitDrafts),
    children: vault.keep('children', storedChildren),
    turns: turnsSlice.reducer,
    alerts: alertsSlice.reducer,
    typing: typingSlice.reducer,
    settings: vault.keep('settings', storedSettings),
  });
}
