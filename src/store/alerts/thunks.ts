import { notifications } from '../../utils/device/notifications/notifications';
import type { AppThunk } from '../types';
import { permissionFound } from './slice';

/** Prompts if the system still allows it, and resolves to whether notifications may be shown. */
export function askToNotify(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const permission = await notifications.requestPermission().catch(() => 'denied' as const);
    dispatch(permissionFound(permission));
    return permission === 'granted';
  };
}
