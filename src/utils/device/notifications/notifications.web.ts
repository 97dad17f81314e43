import { browserTray } from './browserTray.web';
import type { Notifications, NotificationPermission as Permission } from './notifications.types';

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  default: 'undetermined',
  granted: 'granted',
  denied: 'denied',
};

// Safari on a phone has no system notifications to ask for, and the banner in the page needs no permission.
const canAsk = 'Notification' in globalThis;

const idsOf = (showing: boolean): string[] =>
  browserTray.entries().flatMap((entry) => (entry.showing === showing ? entry.id : []));

/** Delivers while the app is open in a tab, and otherwise when it is next opened. */
export const notifications: Notifications = {
  alignClock(serverLeadMs) {
    browserTray.setClockLead(serverLeadMs);
    return serverLeadMs;
  },
  nameChannels: async () => undefined,
  permission: async () => (canAsk ? PERMISSIONS[Notification.permission] : 'granted'),
  requestPermission: async () => (canAsk ? PERMISSIONS[await Notification.requestPermission()] : 'granted'),
  arePunctual: async () => true,
  openAlarmSettings: async () => undefined,
  schedule: async (notification) => browserTray.add(notification),
  ids: async () => ({ scheduled: idsOf(false), showing: idsOf(true) }),
  cancel: async (ids) => browserTray.remove(ids),
  onTap: browserTray.onTap,
};
