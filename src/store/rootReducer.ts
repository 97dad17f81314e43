import { combineReducers } from '@reduxjs/toolkit';
import { api } from './api/api';
import { storedClock } from './clock/slice';
import { networkSlice } from './network/slice';
import type { Vault } from './persistence/Vault';
import { storedSettings } from './settings/slice';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- RootState is inferred from this
export function createRootReducer(vault: Vault) {
  return combineReducers({
    api: api.reducer,
    network: networkSlice.reducer,
    clock: vault.keep('clock', storedClock),
    settings: vault.keep('settings', storedSettings),
  });
}
