import { fileURLToPath } from 'node:url';
import { act, screen } from '@testing-library/react-native';
import { launchApp, meanwhile, openTab, press } from '../../../test/app';
import { amountOf, editChart } from '../../../test/app/charts';
import { imagedReleases, restoreDeviceImage, THIS_RELEASE } from '../../../test/app/deviceImage';
import { setPhoneClock } from '../../../test/app/visit';
import { storage } from '../../../test/device/asyncStorage';
import { tray } from '../../../test/device/notifee';
import { cornersPicture, pictureDifference, SAME_PICTURE } from '../../../test/pictures';
import { setReminder } from '../alerts/setReminder';
import { saveSettings } from '../settings/thunks';

test('there is an image of this release; `npm run fixture:device` makes it', () => {
  expect(imagedReleases()).toContain(THIS_RELEASE);
});

// There is no server here, so all that shows comes from the device.
describe.each(imagedReleases())('a phone that was used with release %s', (release) => {
  beforeEach(async () => {
    restoreDeviceImage(release);
    await launchApp();
  });

  test('has its chart, photo and unsaved edit', async () => {
    await press('Continue');
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half done');
    await press('Back');
    await press('Discard');

    await editChart('My usual');
    expect(['Fringe', 'Sides', 'Top', 'Back'].map(amountOf)).toEqual([20, 40, 60, 80]);
    expect(screen.getByLabelText('Note for the stylist')).toHaveDisplayValue('耳は出して ✂️');
    const photo = fileURLToPath((await screen.findByLabelText('Chart photo')).props.source.uri);
    expect(await meanwhile(cornersPicture().then((picture) => pictureDifference(photo, picture)))).toBeLessThan(
      SAME_PICTURE,
    );
  });

  test('has its settings', async () => {
    await openTab('Me');
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Kim');
    expect(screen.getByRole('button', { name: 'Cut interval, 45 days' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preferred style, Buzz' })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Remind me/ })).toBeChecked();
  });

  test('has its stamp and half-finished survey', async () => {
    await openTab('Survey');
    await screen.findByText('1 stamp this month');
    await press(/^Continue survey/);
    await screen.findByText('Question 3 of 5');
    await press('Previous question');
    expect(screen.getByRole('radio', { name: /, 2 of 5$/ })).toBeChecked();
  });

  test('has its stores and counts', async () => {
    await openTab('Map');
    expect(await screen.findByRole('button', { name: /Dogenzaka/ })).toHaveTextContent(/7\s*waiting/);
  });
});

test('a reminder that release 1.1.0 gave is not given again for another interval', async () => {
  restoreDeviceImage('1.1.0');
  const settings = storage.get('settings');
  storage.put('settings', { ...settings, reminded: { [storage.get('session').ownerUid]: settings.reminder } }, 2);
  setPhoneClock(settings.reminder.firesAt + 1000);
  tray.permission = 'granted';
  const store = await launchApp();
  await act(() => store.dispatch(saveSettings({ cutIntervalDays: 60 })));
  await act(() => store.dispatch(setReminder()));
  await openTab('Me');
  expect(screen.getByText(/^Reminded on /)).toBeOnTheScreen();
  expect(tray.scheduled.has('cut-reminder')).toBe(false);
});

test('a reminder and an unsent scan of release 1.0.0 keep their time and key', async () => {
  restoreDeviceImage('1.0.0');
  const { reminder } = storage.get('settings');
  const scan = { scan: { barcode: 'SB01-20310610-9003', forChild: false }, key: 'first-try', at: Date.now() };
  storage.put('visitDrafts', { surveys: {}, scans: { [scan.scan.barcode]: scan } });
  tray.permission = 'granted';
  const { settings, visitDrafts } = (await launchApp()).getState();
  expect(settings.reminder).toEqual({ cutAt: Date.parse(reminder.lastCutAt), firesAt: reminder.firesAt });
  expect(visitDrafts.scans[scan.scan.barcode]).toMatchObject({ ...scan, setback: { fate: 'unconfirmed' } });
});

test('release 1.2.0’s notice, last showing, caution and child’s nickname are kept', async () => {
  restoreDeviceImage('1.2.0');
  await launchApp();
  await screen.findByText('Closed on 1 July');
  await screen.findByText(/^Last shown/);
  await press('Show My usual to stylist');
  await screen.findByText('Mind a cowlick');
  await press('Close');
  await openTab('Survey');
  await screen.findByText(/Hanako/);
});
