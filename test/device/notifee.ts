import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

interface Scheduled {
  notification: any;
  trigger: { type: number; timestamp: number; repeatFrequency: number; alarmManager?: { type: number } };
}

const STATUS = { undetermined: -1, denied: 0, granted: 1 };
const FIRST_EXACT_ALARM_TYPE = 2;
const PRESS = 1;

const defaults = () => ({
  permission: 'undetermined' as keyof typeof STATUS,
  promptAnswer: 'granted' as 'granted' | 'denied',
  /** Android's "Alarms and reminders" permission. */
  exactAlarms: true,
  alarmSettingsOpened: 0,
  channels: new Map<string, any>(),
  scheduled: new Map<string, Scheduled>(),
  showing: new Map<string, any>(),
  /** The notification whose tap starts the app, for the next launch. */
  launchedBy: null as string | null,
});

/** The phone's notification centre. */
export const tray = {
  ...defaults(),

  /** Fires every trigger that is due by this time on the phone's clock. */
  fireUntil(time: number) {
    for (const [id, { notification, trigger }] of tray.scheduled) {
      if (trigger.timestamp > time) continue;
      tray.scheduled.delete(id);
      tray.showing.set(id, notification);
    }
  },

  async tap(id: string) {
    const notification = tray.showing.get(id);
    if (!notification) throw new Error(`No notification "${id}" is showing`);
    tray.showing.delete(id);
    const event = `app.notifee.notification-event${AppState.currentState === 'active' ? '' : '-background'}`;
    await act(async () => DeviceEventEmitter.emit(event, { type: PRESS, detail: { notification } }));
  },
};

const settings = async () => ({
  authorizationStatus: STATUS[tray.permission],
  android: { alarm: Number(tray.exactAlarms) },
  ios: {},
});

async function cancel(id: string, { andShowing }: { andShowing: boolean }) {
  tray.scheduled.delete(id);
  if (andShowing) tray.showing.delete(id);
}

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getNotificationSettings: settings,
  requestPermission() {
    if (tray.permission === 'undetermined') tray.permission = tray.promptAnswer;
    return settings();
  },
  openAlarmPermissionSettings: async () => void tray.alarmSettingsOpened++,
  createChannel: async (channel: any) => void tray.channels.set(channel.id, channel),
  displayNotification: async (notification: any) => void tray.showing.set(notification.id, notification),
  async createTriggerNotification(notification: any, trigger: Scheduled['trigger']) {
    // As on Android, with no error.
    if (!tray.exactAlarms && (trigger.alarmManager?.type ?? 0) >= FIRST_EXACT_ALARM_TYPE) return;
    tray.scheduled.set(notification.id, { notification, trigger });
  },
  getTriggerNotificationIds: async () => [...tray.scheduled.keys()],
  getDisplayedNotifications: async () => [...tray.showing].map(([id, notification]) => ({ id, notification })),
  cancelNotification: (id: string) => cancel(id, { andShowing: true }),
  cancelTriggerNotification: (id: string) => cancel(id, { andShowing: false }),
  cancelAllNotificationsWithIds: (ids: string[], type: number) =>
    Promise.all(ids.map((id) => cancel(id, { andShowing: type === 0 }))),
  async getInitialNotification() {
    const id = tray.launchedBy;
    tray.launchedBy = null;
    return id ? { notification: { id }, pressAction: { id: 'default' } } : null;
  },
};

beforeEach(() => {
  Object.assign(tray, defaults());
});
