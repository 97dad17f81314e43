import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Vault } from './persistence/Vault';
import type { createRootReducer } from './rootReducer';

export interface StoreServices {
  vault: Vault;
  /** Hands pending changes to the vault without waiting for redux-persist's timer. */
  flush(): Promise<unknown>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;

export interface TaskContext extends StoreServices {
  dispatch: AppDispatch;
  getState(): RootState;
  listen: TypedStartListening<RootState, AppDispatch>;
}

/** Starts once stored state has loaded, before any screen. It returns how to stop what it watches outside the store. */
export type BackgroundTask = (context: TaskContext) => (() => void) | void;
