import { act, screen, waitFor } from '@testing-library/react-native';
import { choose, launchApp, openTab, press, quitApp, restartApp, type } from '../../../test/app';
import { comeBackToApp, setPhoneClock } from '../../../test/app/visit';
import { tray } from '../../../test/device/notifee';
import { setReminder } from '../../store/alerts/setReminder';

const ID = 'cut-reminder';
const TOGGLE = 'Remind me to get a cut';

const june = (day: number, hour: number) => new Date(2031, 5, day, hour).getTime();
const firesAt = () => tray.scheduled.get(ID)?.trigger.timestamp;

/** With no account and no network, at 08:00 on 10 June. */
async function turnOnReminder(dayInMay: string) {
  setPhoneClock(june(10, 8));
  await launchApp();
  await openTab('Me');
  await choose('Last cut month', 'May 2031');
  await choose('Last cut day', dayInMay);
  await press(TOGGLE, 'switch');
  await press('Save');
}

test('acceptance 11: with an interval of 30 days and a cut 30 days ago, the reminder comes at 10:00', async () => {
  await turnOnReminder('Sun 11');
  await screen.findByText('Next reminder: Tue 10 Jun at 10:00');
  const { notification, trigger } = tray.scheduled.get(ID)!;
  expect(trigger).toEqual({ type: 0, timestamp: june(10, 10), repeatFrequency: -1, alarmManager: { type: 3 } });
  expect(notification.title).toBe('It’s time for a cut');

  setPhoneClock(june(10, 10));
  tray.fireUntil(june(10, 10));
  await tray.tap(ID);
  expect(screen.getByRole('tab', { name: 'Forecast' })).toBeSelected();
});

test('a reminder already due fires once, at the next 10:00', async () => {
  await turnOnReminder('Thu 1');
  await waitFor(() => expect(firesAt()).toBe(june(10, 10)));
  await screen.findByText(/^Next reminder/);

  setPhoneClock(june(10, 11));
  tray.fireUntil(june(10, 11));
  await restartApp();
  await openTab('Me');
  await screen.findByText(/^Reminded on Tue 10 Jun/);
  expect(tray.scheduled.size).toBe(0);
});

test('after a reminder, the next follows the next cut, whatever becomes of the interval or the old date', async () => {
  await turnOnReminder('Thu 1');
  await waitFor(() => expect(firesAt()).toBe(june(10, 10)));
  setPhoneClock(june(10, 11));
  tray.fireUntil(june(10, 11));
  const store = await restartApp();
  await openTab('Me');
  const reminded = 'Reminded on Tue 10 Jun. The next follows your next cut.';

  for (const [label, choice] of [
    ['Cut interval', '3 weeks'],
    ['Cut interval', '8 weeks'],
    ['Cut interval', '4 weeks'],
    ['Last cut day', 'Fri 2'],
  ] as const) {
    await choose(label, choice);
    await press('Save');
    await act(() => store.dispatch(setReminder()));
    expect(screen.getByText(reminded)).toBeOnTheScreen();
    expect(tray.scheduled.size).toBe(0);
  }

  await press('Today, as the last cut');
  await press('Save');
  await screen.findByText('Next reminder: Tue 8 Jul at 10:00');
});

test('turning the toggle off cancels the reminder, without Save', async () => {
  await turnOnReminder('Sat 31');
  await waitFor(() => expect(firesAt()).toBe(june(30, 10)));
  await press(TOGGLE, 'switch');
  await waitFor(() => expect(tray.scheduled.size).toBe(0));
});

test('with permission denied the toggle says so, and the reminder starts once it is given', async () => {
  tray.promptAnswer = 'denied';
  await turnOnReminder('Sat 31');
  await screen.findByText('Notification permission is needed for the reminder.');
  expect(tray.scheduled.size).toBe(0);

  tray.permission = 'granted';
  await comeBackToApp();
  await waitFor(() => expect(firesAt()).toBe(june(30, 10)));
  expect(screen.queryByText(/permission is needed/)).toBeNull();
});

test('a reminder whose day passed with permission withdrawn is still owed', async () => {
  await turnOnReminder('Sun 11');
  await waitFor(() => expect(firesAt()).toBe(june(10, 10)));
  await quitApp();
  tray.permission = 'denied';
  setPhoneClock(june(12, 8));
  tray.scheduled.clear();
  await launchApp();
  await openTab('Me');
  await screen.findByText('Notification permission is needed for the reminder.');
  expect(screen.queryByText(/^Reminded on/)).toBeNull();
  expect(screen.getByText('It was due 2 days ago')).toBeOnTheScreen();

  tray.permission = 'granted';
  await comeBackToApp();
  await waitFor(() => expect(firesAt()).toBe(june(12, 10)));
});

test("the reminder's tap does not lose typed text", async () => {
  await turnOnReminder('Sun 11');
  await screen.findByText(/^Next reminder/);
  await type('Nickname', 'Half typed');
  tray.fireUntil(june(10, 10));
  await tray.tap(ID);
  await press('Not now');
  await openTab('Me');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Half typed');
});
