import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../utils/device/notifications/notifications.types';

export const alertsSlice = createSlice({
  name: 'alerts',
  /** Null until the device has been asked. */
  initialState: { permission: null as NotificationPermission | null },
  reducers: {
    permissionFound(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
  },
  selectors: {
    selectAlertPermission: (state) => state.permission,
    selectAlertsBlocked: (state) => state.permission !== null && state.permission !== 'granted',
  },
});

export const { permissionFound } = alertsSlice.actions;
export const { selectAlertPermission, selectAlertsBlocked } = alertsSlice.selectors;
