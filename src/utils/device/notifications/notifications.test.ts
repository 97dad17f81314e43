import { AppRegistry, Platform } from 'react-native';
import { tray } from '../../../../test/device/notifee';
import type { Notifications } from './notifications.types';

// Notifee reads the platform once, as it loads, and only Android has channels and a headless task.
Object.defineProperty(Platform, 'OS', { value: 'android' });
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const notifications: Notifications = require('./notifications').notifications;
const [, headlessTask] = registerTask.mock.calls.find(([name]) => name === 'app.notifee.notification-event')!;

const reminder = { id: 'a', channel: 'reminders', title: 'Title', body: 'Body' } as const;

test('a notification gets its channel, its icon and a tap that opens the app', async () => {
  await notifications.nameChannels({ surveys: 'Surveys', reminders: 'Cut reminders' });
  await notifications.schedule({ ...reminder, at: Date.now() + 60_000 });
  expect(tray.channels.get('reminders')).toMatchObject({ name: 'Cut reminders', importance: 4 });
  expect(tray.scheduled.get('a')!.notification.android).toMatchObject({
    channelId: 'reminders',
    smallIcon: 'ic_notification',
    pressAction: { id: 'default', launchActivity: 'default' },
  });
  await notifications.nameChannels({ surveys: 'アンケート', reminders: 'お知らせ' });
  expect([...tray.channels.values()].map(({ name }) => name)).toEqual(['アンケート', 'お知らせ']);
  await notifications.cancel(['a']);
  expect(await notifications.ids()).toEqual({ scheduled: [], showing: [] });
});

test('with exact alarms denied it falls back to an inexact one', async () => {
  const at = Date.now() + 60_000;
  const trigger = (type: number) => ({ type: 0, timestamp: at, repeatFrequency: -1, alarmManager: { type } });
  await notifications.schedule({ ...reminder, at });
  expect(tray.scheduled.get('a')!.trigger).toEqual(trigger(3));
  tray.exactAlarms = false;
  await notifications.schedule({ ...reminder, at });
  expect(tray.scheduled.get('a')!.trigger).toEqual(trigger(1));
});

test('a past time shows at once, in place of the trigger', async () => {
  await notifications.schedule({ ...reminder, at: Date.now() + 60_000 });
  await notifications.schedule({ ...reminder, at: Date.now() - 1 });
  expect(await notifications.ids()).toEqual({ scheduled: [], showing: ['a'] });
});

test('a tap that comes both before the app is mounted and as its initial notification is reported once', async () => {
  await headlessTask()({ type: 1, detail: { notification: { id: 'a' } } });
  tray.launchedBy = 'a';
  const listener = jest.fn();
  const stop = notifications.onTap(listener);
  await notifications.ids();
  stop();
  expect(listener.mock.calls).toEqual([['a']]);
});
