import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { crashReporter } from '../utils/services/crashReporter';
import { api } from './api/api';
import { BACKGROUND_TASKS } from './backgroundTasks';
import { followLanguage } from './language/followLanguage';
import { Vault } from './persistence/Vault';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, BackgroundTask, RootState, StoreServices, TaskContext } from './types';

export interface AppStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  vault: Vault;
  /** Starts the background tasks as soon as stored state has loaded. Returns how to stop them. */
  run(onReady: () => void): () => void;
}

export function createAppStore(): AppStore {
  const vault = new Vault();
  const services: StoreServices = { vault, flush: () => persistor.flush() };
  const listeners = createListenerMiddleware<RootState, AppDispatch>({ onError: crashReporter.report });
  const store = configureStore({
    reducer: createRootReducer(vault),
    middleware: (defaults) =>
      // Both checks walk the whole state on every action, which is too slow with thousands of stores.
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  let markLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve));
  const persistor = persistStore(store, null, () => markLoaded());
  const context: TaskContext = { ...services, ...store, listen: listeners.startListening };

  // An outside service that fails to start must not keep anyone from their charts.
  function startTask(task: BackgroundTask): ReturnType<BackgroundTask> {
    try {
      return task(context);
    } catch (error) {
      crashReporter.report(error);
    }
  }

  function run(onReady: () => void): () => void {
    let stopped = false;
    // The screen that says that stored state will not load needs its language too.
    const stops = [startTask(followLanguage)];
    void loaded.then(() => {
      if (stopped) return;
      stops.push(...BACKGROUND_TASKS.map(startTask));
      onReady();
    });
    return () => {
      stopped = true;
      stops.forEach((stop) => stop?.());
      listeners.clearListeners();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    };
  }

  return { store, vault, run };
}
