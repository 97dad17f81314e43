import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import { PALETTES } from '#domain/palette';
import { SECOND_MS } from '#domain/time';
import type { NotificationPermission, Notifications } from './notifications.types';

// On a cold start Notifee reports one tap both as the initial notification and, a second later, as an event.
const ECHO_MS = 3 * SECOND_MS;

let tapListener: ((id: string) => void) | null = null;
let lastTap: { id: string; at: number; heard: boolean } | null = null;

function reportTap(id: string | undefined): void {
  if (!id || (lastTap?.id === id && Math.abs(Date.now() - lastTap.at) < ECHO_MS)) return;
  lastTap = { id, at: Date.now(), heard: tapListener !== null };
  tapListener?.(id);
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification?.id);
}

// Android runs the background handler without mounting the app, so index.js loads this file at once.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

function permissionOf({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function arePunctual(): Promise<boolean> {
  return (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const notifications: Notifications = {
  alignClock: () => 0,
  arePunctual,
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  permission: () => notifee.getNotificationSettings().then(permissionOf),
  requestPermission: () => notifee.requestPermission({ badge: false, carPlay: false }).then(permissionOf),

  async nameChannels(names) {
    for (const [id, name] of Object.entries(names)) {
      await notifee.createChannel({ id, name, importance: AndroidImportance.HIGH, sound: 'default' });
    }
  },

  async schedule({ id, channel, title, body, at }) {
    // Without Android's permission an exact alarm is dropped, and no error says so.
    const exact = await arePunctual();
    const notification = {
      id,
      title,
      body,
      android: {
        channelId: channel,
        smallIcon: 'ic_notification',
        color: PALETTES.light.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    };

    // Notifee throws on a past time, and iOS drops the fraction of a second, which could make a near one past.
    if (at < Date.now() + SECOND_MS) {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(notification);
      return;
    }
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: { type: exact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  async ids() {
    const [scheduled, showing] = await Promise.all([
      notifee.getTriggerNotificationIds(),
      notifee.getDisplayedNotifications(),
    ]);
    return { scheduled, showing: showing.flatMap(({ notification }) => notification.id ?? []) };
  },

  async cancel(ids) {
    await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
  },

  onTap(listener) {
    tapListener = listener;
    if (lastTap && !lastTap.heard) {
      lastTap = { id: lastTap.id, at: Date.now(), heard: true };
      listener(lastTap.id);
    }
    void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification.id));
    return () => {
      tapListener = null;
      lastTap = null;
    };
  },
};
