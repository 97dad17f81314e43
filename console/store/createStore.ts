import { combineSlices, configureStore, isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import type { ClientConfig } from '#domain/api/clientConfig';
import { refusalOf } from '../utils/failure';
import { api, type Services } from './api';
import { desk } from './desk';
import { accountChanged, session } from './session';
import { storeList } from './stores';
import { toasts } from './toasts';

interface Settings {
  mapTiles: ClientConfig['mapTiles'];
  isDemo: boolean;
}

const reducer = combineSlices(api, session, toasts, desk, storeList, {
  settings: (state: Settings = { mapTiles: null, isDemo: false }) => state,
});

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
  });
  setupListeners(store.dispatch);
  services.auth.watch((email) => {
    // Nothing that one operator loaded may show to the next.
    store.dispatch(api.util.resetApiState());
    store.dispatch(accountChanged(email));
  });
  return store;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
