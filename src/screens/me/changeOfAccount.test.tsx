import { act, screen, waitFor } from '@testing-library/react-native';
import { choose, launchApp, openTab, press, quitApp, type, withDemo } from '../../../test/app';
import {
  askForLink,
  comeBackToApp,
  launchSignedIn,
  linkFor,
  newEmail,
  refusal,
  seeSignedIn,
  setPhoneClock,
  signIn,
} from '../../../test/app/visit';
import { storage } from '../../../test/device/asyncStorage';
import { nativeAuth, setNativeSession } from '../../../test/device/firebaseAuth';
import { network } from '../../../test/device/network';
import { tray } from '../../../test/device/notifee';
import { system } from '../../../test/device/system';

const SIGNED_OUT = 'You have been signed out. Sign in again to continue.';

const demo = withDemo();

beforeEach(() => demo().setClock('2031-06-10T08:00:00Z'));

async function refuseToken() {
  network.intercept = async () => refusal(401, 'unauthenticated');
  await network.setOnline(true);
  await comeBackToApp();
  await screen.findByText(SIGNED_OUT);
  network.intercept = undefined;
  await press('Back');
}

async function signInOnMe(email?: string) {
  await signIn(email);
  await openTab('Me');
}

test('a first sign-in with nothing saved leaves the account to take another phone’s settings', async () => {
  const { email, api } = await launchSignedIn();
  await quitApp();
  storage.rows.clear();
  setNativeSession(null);

  await launchApp();
  await openTab('Me');
  await type('Nickname', 'Kim');
  await press('Save');
  await press(/^Remind me/, 'switch');
  await signInOnMe(email);
  await waitFor(async () => expect(await api('GET', '/me')).toMatchObject({ nickname: 'Kim', reminderOn: true }));
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Kim');
});

test('after a forced sign-out, unsent settings and unsaved edits wait for their own account', async () => {
  const { email, api } = await launchSignedIn();
  await openTab('Me');
  await network.setOnline(false);
  await type('Nickname', 'Underground');
  await press('Today, as the last cut');
  await press('Save');
  await press(/^Remind me/, 'switch');
  await choose('Age band', '30s');
  await press(/^Nearest station/);
  await type('Station name', 'My home town');
  await press('Close');
  await refuseToken();

  await signInOnMe();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Age band, Not set' })).toBeOnTheScreen();
  await press(/^Nearest station/);
  expect(screen.getByLabelText('Station name')).toHaveDisplayValue('');
  await press('Close');
  expect(tray.scheduled.size).toBe(0);
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  await signInOnMe(email);
  await waitFor(async () => expect(await api('GET', '/me')).toMatchObject({ nickname: 'Underground', ageBand: null }));
  await screen.findByText('Next reminder: Thu 10 Jul at 10:00');
  expect(screen.getByRole('button', { name: 'Age band, 30s' })).toBeOnTheScreen();
  expect(screen.getByText('Hello, Underground')).toBeOnTheScreen();
  expect(screen.getByText('In 30 days')).toBeOnTheScreen();
});

test('an overdue reminder that has fired does not come again after signing out and in', async () => {
  const june10 = (hour: number) => new Date(2031, 5, 10, hour).getTime();
  setPhoneClock(june10(8));
  tray.permission = 'granted';
  const { email, api } = await launchSignedIn();
  await api('PUT', '/me', { reminderOn: true, lastCutAt: '2031-04-01T12:00:00Z' });
  await comeBackToApp();
  await waitFor(() => expect(tray.scheduled.size).toBe(1));
  setPhoneClock(june10(11));
  await demo().setClock(june10(11));
  tray.fireUntil(june10(11));

  await openTab('Me');
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await signInOnMe(email);
  await screen.findByText(/^Reminded on Tue 10 Jun/);
  expect(tray.scheduled.size).toBe(0);
});

test('another person’s link says who is signed in, and switches only when asked', async () => {
  const other = newEmail();
  await launchApp();
  await askForLink(other);
  const link = await linkFor(other);
  await press('Use another address');
  await press('Back');
  const first = await signIn();

  await system.openLink(link);
  await screen.findByText(new RegExp(`^This device is signed in as ${first}`));
  await press('Stay signed in');
  await seeSignedIn();
  await system.openLink(link);
  await type('Email address', 'not.this.one@example.com');
  await press('Switch account');
  await screen.findByText(/^That address was not accepted/);
  expect(nativeAuth.session!.email).toBe(first);

  await type('Email address', other);
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Switch account');
  await seeSignedIn();
  await openTab('Me');
  expect(screen.getByText(other)).toBeOnTheScreen();
});

test('a question about deleting is void once another account has the device', async () => {
  await launchSignedIn();
  const other = { ...nativeAuth.session!, uid: 'someone-else' };
  await openTab('Me');
  await press('Delete account');
  await screen.findByText('Delete your account?');
  await act(async () => setNativeSession(other));
  await press('Delete for good');
  await waitFor(() => expect(screen.queryByText('Delete your account?')).toBeNull());
  expect(network.requests).not.toContain('DELETE /me');
});

test.each([
  ['the emulator itself, as Android reports it', undefined],
  ['the web SDK', 'invalid-refresh-token'],
  ['iOS', 'internal-error'],
  ['every SDK in production', 'user-token-expired'],
])('an account deleted on another device is signed out, by the refresh error of %s', async (_sdk, code) => {
  const { api } = await launchSignedIn();
  await api('DELETE', '/me');
  network.intercept = async (_request, send) => {
    const reply = await send();
    if (reply.status === 401) nativeAuth.trouble.getIdToken = code;
    return reply;
  };
  await comeBackToApp();
  await screen.findByText(SIGNED_OUT);
  await waitFor(() => expect(nativeAuth.session).toBeNull());
});
