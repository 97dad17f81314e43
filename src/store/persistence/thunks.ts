import type { AppThunk, RootState } from '../types';

/** Resolves once the slice's present state is on the device, and rejects if it could not be written. */
export function storeNow(slice: keyof RootState): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { vault, flush }) => {
    await flush();
    await vault.slot(slice).settle();
  };
}

/** Whether unreadable data of this slice was ever set aside. Files that it may refer to must then be left alone. */
export function hasSetAsideData(slice: keyof RootState): AppThunk<boolean> {
  return (_dispatch, _getState, { vault }) => vault.slot(slice).hasSetAsideData;
}
