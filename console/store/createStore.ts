import {
  combineSlices,
  configureStore,
  isRejectedWithValue,
  type Middleware,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import pick from 'lodash/pick';
import type { ClientConfig } from '#domain/api/clientConfig';
import { refusalOf } from '#domain/api/failure';
import { drafts } from '../utils/drafts';
import { api, type Services } from './api';
import { desk } from './deskEntries';
import { accountChanged, session } from './session';
import { storeList } from './stores';
import { toasts } from './toasts';

interface Settings {
  mapTiles: ClientConfig['mapTiles'];
  isDemo: boolean;
}

const slices = combineSlices(api, session, toasts, desk, storeList, {
  settings: (state: Settings = { mapTiles: null, isDemo: false }) => state,
});

export type RootState = ReturnType<typeof slices>;

/** Nothing that one operator typed or was told may show to the next. */
const reducer: Reducer<RootState, UnknownAction, Partial<RootState>> = (state, action) => {
  const kept = state && accountChanged.match(action) ? pick(state, api.reducerPath, 'session', 'settings') : state;
  return slices(kept, action);
};

/** A 403 means that the operator's role has changed under them, so the pages on offer must change too. */
const recheckRole: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isRejectedWithValue(action) && refusalOf(action.payload)?.status === 403) {
    const { endpointName } = action.meta.arg as { endpointName?: string };
    if (endpointName !== 'me') store.dispatch(api.util.invalidateTags(['Me']));
  }
  return result;
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the store's types are inferred from it
export function createStore(services: Services, { mapTiles, emulators }: ClientConfig) {
  const store = configureStore({
    reducer,
    preloadedState: { settings: { mapTiles, isDemo: emulators !== null } },
    middleware: (defaults) => defaults({ thunk: { extraArgument: services } }).concat(api.middleware, recheckRole),
    // By default a reply reaches components at the next frame, so code that awaits it could still draw the old data.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
  setupListeners(store.dispatch);
  services.auth.watch((email) => {
    if (email) drafts.handTo(email);
    store.dispatch(api.util.resetApiState());
    store.dispatch(accountChanged(email));
  });
  return store;
}

export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
