import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, launchApp, openTab, press, restartApp, type, withDemo } from '../../../test/app';
import { comeBackToApp, launchSignedIn, newEmail, refusal, signIn } from '../../../test/app/visit';
import { storage } from '../../../test/device/asyncStorage';
import { messaging } from '../../../test/device/firebaseMessaging';
import { network } from '../../../test/device/network';
import * as stationSearch from './StationSearch';

const demo = withDemo();

const searches = () => network.requests.filter((request) => request.startsWith('GET /stations'));

test('the whole form is saved without an account, and a new account takes it', async () => {
  await demo().setClock('2031-06-10T12:00:00Z');
  await launchApp();
  await openTab('Me');
  await type('Nickname', ' Kim ');
  await choose('Gender', 'Female');
  await choose('Age band', '30s');
  await choose('Preferred style', 'Short');
  await press(/^Nearest station/);
  await type('Station name', 'Shibuya');
  await press('Search');
  await press(/^Shibuya/);
  await choose('Last cut month', 'May 2031');
  await choose('Last cut day', 'Sat 31');
  await choose('Cut interval', 'Another number of days');
  await type('Cut interval in days', '４５');
  await press('Save');
  await screen.findByText('Saved');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await restartApp();
  const token = await demo().signIn(await signIn());
  await waitFor(async () =>
    expect(await demo().call('GET', '/me', { token })).toMatchObject({
      isNew: false,
      nickname: 'Kim',
      gender: 'female',
      ageBand: '30s',
      preferredStyle: 'short',
      stationName: expect.stringMatching(/^Shibuya, /),
      stationLat: expect.closeTo(35.66, 1),
      cutIntervalDays: 45,
      lastCutAt: new Date(2031, 4, 31, 12).toISOString(),
    }),
  );
});

test('what was never chosen reads "Not set", and a choice can be taken back', async () => {
  await launchApp();
  await openTab('Me');
  for (const label of ['Gender', 'Age band', 'Preferred style']) {
    expect(screen.getByRole('button', { name: `${label}, Not set` })).toBeOnTheScreen();
  }
  await choose('Preferred style', 'Short');
  await press('Save');
  await choose('Preferred style', 'Not set, Or any other style');
  await press('Save');
  await waitFor(() => expect(storage.get('settings').profile.preferredStyle).toBe('other'));
});

test('an existing profile wins over the device', async () => {
  const email = newEmail();
  const token = await demo().signIn(email);
  await demo().call('PUT', '/me', { token, body: { nickname: 'From the account' } });
  await launchApp();
  await openTab('Me');
  await type('Nickname', 'From the device');
  await press('Save');
  await signIn(email);
  await openTab('Me');
  await waitFor(() => expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('From the account'));
});

test('the interval is chosen in weeks, and one that is no whole number of them is listed in days', async () => {
  await launchApp();
  await openTab('Me');
  expect(screen.getByRole('button', { name: 'Cut interval, 30 days' })).toBeOnTheScreen();
  await choose('Cut interval', '6 weeks');
  await press('Save');
  await screen.findByText('Saved');
  expect(storage.get('settings').profile.cutIntervalDays).toBe(42);
});

test("Me bears the chain's name", async () => {
  await demo().asAdmin('PUT', '/operator/chain', { body: { name: 'Ten Minute Cuts' } });
  await launchApp();
  await openTab('Me');
  expect(await screen.findByText('Ten Minute Cuts')).toBeOnTheScreen();
});

test('a bad interval or half a date is named, and nothing is saved', async () => {
  await launchApp();
  await openTab('Me');
  await choose('Cut interval', 'Another number of days');
  for (const text of ['13', '121', '30.5', '']) {
    await type('Cut interval in days', text);
    await press('Save');
    expect(await screen.findByRole('alert', { name: 'Use a whole number from 14 to 120.' })).toBeOnTheScreen();
  }
  await press('Discard');
  expect(screen.getByLabelText('Cut interval in days')).toHaveDisplayValue('30');
  await press(/^Last cut month/);
  await act(async () => fireEvent.press(screen.getAllByRole('radio')[2]!));
  await press('Save');
  expect(await screen.findByText('Choose the day.')).toBeOnTheScreen();
  expect(storage.get('settings')?.profile.lastCutAt ?? null).toBeNull();
});

test("typing survives the server's profile, and leaving asks first", async () => {
  const { api } = await launchSignedIn();
  await openTab('Me');
  await type('Nickname', 'Half typed');
  await press(/^Nearest station/);
  await type('Station name', 'Shibuya');
  await press('Search');
  await press(/^Shibuya/);
  await api('PUT', '/me', { nickname: 'Elsewhere', gender: 'male' });
  await comeBackToApp();
  await screen.findByRole('button', { name: 'Gender, Male' });
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Half typed');

  await openTab('Chart');
  await press('Not now');
  await openTab('Me');
  await openTab('Chart');
  await screen.findByText('Save your settings?');
  await press('Save');
  const saved = { nickname: 'Half typed', gender: 'male', stationName: expect.stringMatching(/^Shibuya/) };
  await waitFor(async () => expect(await api('GET', '/me')).toMatchObject(saved));
});

test('unsaved edits outlive a crash, until they are discarded', async () => {
  async function crashAndReturn() {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const drawing = jest.spyOn(stationSearch, 'StationSearch').mockImplementation(() => {
      throw new Error('Drawing failed');
    });
    await press(/^Nearest station/);
    await screen.findByText('Something went wrong');
    drawing.mockRestore();
    logged.mockRestore();
    await press('Back to where I was');
  }
  await launchApp();
  await openTab('Me');
  await type('Nickname', 'Half typed');
  await choose('Age band', '30s');
  await crashAndReturn();
  await crashAndReturn();
  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Half typed');
  expect(screen.getByRole('button', { name: 'Age band, 30s' })).toBeOnTheScreen();

  await press('Discard');
  await crashAndReturn();
  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('a save with no signal says so, lasts across a restart, and reaches the account later', async () => {
  const { api } = await launchSignedIn();
  await openTab('Me');
  await network.setOnline(false);
  await type('Nickname', 'Underground');
  await press('Save');
  await screen.findByText(/^Saved on this device/);
  await restartApp();
  await network.setOnline(true);
  await waitFor(async () => expect((await api('GET', '/me')).nickname).toBe('Underground'));
});

test('a save that the device cannot store is shown, and can be tried again', async () => {
  await launchApp();
  await openTab('Me');
  await type('Nickname', 'Kim');
  storage.writes = 'fails';
  await press('Save');
  await screen.findByText(/^Your settings could not be saved/);
  storage.writes = 'works';
  await press('Try again');
  await screen.findByText('Saved');
  expect(storage.get('settings').profile.nickname).toBe('Kim');
});

test('the push token is registered and refreshed, and a failure leaves it null', async () => {
  messaging.token = null;
  const { api } = await launchSignedIn();
  const pushToken = async () => (await api('GET', '/me')).pushToken;
  expect(await pushToken()).toBeNull();

  messaging.token = 'first';
  await comeBackToApp();
  await waitFor(async () => expect(await pushToken()).toBe('first'));
  await messaging.refreshToken('second');
  await waitFor(async () => expect(await pushToken()).toBe('second'));
});

describe('station search', () => {
  beforeEach(async () => {
    await launchApp();
    await openTab('Me');
    await press(/^Nearest station/);
  });

  test('typing a name sends nothing until submit, and results carry their attribution', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    for (const text of ['S', 'Shi', 'Shinjuku']) await type('Station name', text);
    await act(() => jest.runOnlyPendingTimersAsync());
    jest.useRealTimers();
    expect(searches()).toEqual([]);

    const field = screen.getByLabelText('Station name');
    await act(async () => [fireEvent(field, 'submitEditing'), fireEvent(field, 'submitEditing')]);
    await screen.findByRole('button', { name: /^Shinjuku/ });
    const { attribution } = await demo().call('GET', '/stations?q=Shinjuku');
    expect(screen.getByText(attribution)).toBeOnTheScreen();
    expect(searches()).toEqual(['GET /stations?q=Shinjuku']);
  });

  test('no results show "No station found"', async () => {
    await type('Station name', 'Atlantis');
    await press('Search');
    expect(await screen.findByText('No station found')).toBeOnTheScreen();
  });

  test.each([
    ['a failed search', () => refusal(503, 'unavailable')],
    ['an HTML error page', () => new Response('<html>Bad gateway</html>', { status: 502 })],
  ])('%s shows "No station found", and the same search can be tried again', async (_name, reply) => {
    network.intercept = async () => reply();
    await type('Station name', 'Shibuya');
    await press('Search');
    await screen.findByText('No station found');
    network.intercept = undefined;
    await press('Search');
    expect(await screen.findByRole('button', { name: /^Shibuya/ })).toBeOnTheScreen();
  });
});
