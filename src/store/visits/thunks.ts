import type { ScanInput, Ticket } from '#domain/api/tickets';
import { newId } from '../../utils/newId';
import { UNTRACKED } from '../settings/endpoints';
import type { AppThunk } from '../types';
import { scanAttempted, selectUnsentScans } from './draftsSlice';
import { visitsApi } from './endpoints';

/** Rejects with an `ApiFailure`. Until the server answers for a barcode, every try of it counts as the same scan. */
export function scanTicket(scan: ScanInput): AppThunk<Promise<Ticket>> {
  return (dispatch, getState) => {
    const key = selectUnsentScans(getState())[scan.barcode]?.key ?? newId();
    dispatch(scanAttempted({ scan, key, at: Date.now() }));
    return dispatch(visitsApi.endpoints.scanTicket.initiate({ scan, key }, UNTRACKED)).unwrap();
  };
}
