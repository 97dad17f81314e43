import { screen, waitFor } from '@testing-library/react-native';
import type { OperatorStore } from '#domain/api/stores';
import { launchApp, openTab, press, quitApp, type, untilAnswered, withDemo } from '../../../test/app';
import {
  comeBackToApp,
  launchSignedIn,
  loseNextReply,
  loseNextRequest,
  newEmail,
  openSurvey,
  refusal,
  scan,
  tapFaces,
} from '../../../test/app/visit';
import { answerVisits, createStore, newBarcode } from '../../../test/demo';
import { storage } from '../../../test/device/asyncStorage';
import { nativeAuth, setNativeSession } from '../../../test/device/firebaseAuth';
import { messaging } from '../../../test/device/firebaseMessaging';
import { network } from '../../../test/device/network';
import { tray } from '../../../test/device/notifee';

const demo = withDemo();
let store: OperatorStore;

beforeAll(async () => void (store = await createStore(demo(), { code: 'SB01', name: 'Shibuya' })));
beforeEach(() => demo().setClock('2031-06-10T01:00:00Z'));

/** A profile, a reminder, a half-answered survey and a waiting ticket. */
async function launchWithEverything() {
  const customer = await launchSignedIn();
  await openSurvey(store);
  await tapFaces([4]);
  await press('Back');
  await scan(await newBarcode(demo(), store));
  await openTab('Me');
  await type('Nickname', 'Kimberley');
  await press('Save');
  await press(/^Remind me/, 'switch');
  await waitFor(() => expect(tray.scheduled.size).toBe(2));
  await waitFor(async () => expect(await customer.api('GET', '/me')).toMatchObject({ reminderOn: true }));
  return customer;
}

async function expectCleanDevice() {
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('');
  await waitFor(() => expect([...tray.scheduled.keys(), ...tray.showing.keys()]).toEqual([]));
  await waitFor(() => expect(nativeAuth.session).toBeNull());
  expect(messaging.revoked).toEqual(['push-token-1']);
  await quitApp();
  const { visits, visitDrafts, settings, session } = Object.fromEntries(
    ['visits', 'visitDrafts', 'settings', 'session'].map((slice) => [slice, storage.get(slice)]),
  );
  expect(JSON.stringify([visits, visitDrafts, settings, session])).not.toMatch(
    /Kimberley|SB01|scores|example\.com|2031/,
  );
  expect(session.ownerUid).toBeNull();
}

test("signing out clears the account's data, alerts and push token, and leaves the charts", async () => {
  const { api } = await launchWithEverything();
  await openTab('Chart');
  await press('New');
  await type('Title', 'Summer');
  await press('Save');
  await openTab('Me');
  await press('Sign out');
  expect(screen.getByText(/answers that have not been sent will be lost/)).toBeOnTheScreen();
  await press('Yes, sign out');
  await expectCleanDevice();
  expect(storage.get('charts').items).toMatchObject([{ title: 'Summer' }]);
  expect(await api('GET', '/me')).toMatchObject({ nickname: 'Kimberley', pushToken: null });
});

test('a reply that comes after signing out puts nothing back', async () => {
  const { store: app } = await launchWithEverything();
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  network.intercept = async (_request, send) => (await Promise.all([send(), held]))[0];
  await comeBackToApp();
  await press('Sign out');
  await press('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  release();
  await untilAnswered();
  expect(app.getState().visits.tickets).toBeNull();
  await expectCleanDevice();
});

test('an account signed in yesterday is deleted whole', async () => {
  const { email } = await launchWithEverything();
  const { uid, idToken: token } = nativeAuth.session!;
  nativeAuth.trouble.deleteUser = 'requires-recent-login';
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText('Account deleted');
  await expectCleanDevice();

  expect(nativeAuth.callsTo('deleteUser')).toHaveLength(1);
  expect((await demo().request('GET', '/me', { token })).status).toBe(401);
  await launchSignedIn(email);
  expect(nativeAuth.session!.uid).not.toBe(uid);
});

test('deleting warns about an unredeemed prize and a pending result', async () => {
  const email = newEmail();
  await demo().setClock('2031-03-10T01:00:00Z');
  await answerVisits(demo(), [{ store, email }]);
  await demo().asAdmin('PUT', '/operator/draws/2031-03', { body: { prizes: [{ name: 'Free cut', count: 1 }] } });
  await demo().setClock('2031-04-10T01:00:00Z');
  await demo().asAdmin('POST', '/operator/draws/2031-03/run');
  await answerVisits(demo(), [{ store, email }]);
  await demo().setClock('2031-05-10T01:00:00Z');

  await launchSignedIn(email);
  await openTab('Me');
  await press('Delete account');
  await screen.findByText(/not redeemed your prize: Free cut.*You have a pending draw result/s);
  await press('Cancel');
  expect(network.requests).not.toContain('DELETE /me');
});

test('with no signal nothing is deleted, and the failure shows', async () => {
  await launchSignedIn();
  await openTab('Me');
  await network.setOnline(false);
  await press('Delete account');
  await screen.findByText(/^Your account was not deleted\. No connection/);
  expect(nativeAuth.session).not.toBeNull();
  await network.setOnline(true);
  await screen.findByText('Your account was not deleted.');
});

test('a deletion that never arrived is said not to have happened once the app has checked', async () => {
  await launchSignedIn();
  await openTab('Me');
  const findOut = loseNextRequest('DELETE', /me$/);
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText(/^We do not know yet whether your account was deleted/);
  await findOut();
  await screen.findByText('Your account was not deleted.');
});

test.each([
  ['while the app runs', comeBackToApp],
  ['between two launches', () => quitApp().then(() => launchApp(void setNativeSession(null)))],
])('an account deleted elsewhere %s leaves no unsent comment on the phone', async (_when, findOut) => {
  const { api } = await launchSignedIn();
  await openSurvey(store);
  await tapFaces([5, 5, 5, 5, 5]);
  await type('Comment (optional)', 'Sore ear');
  const stored = () => [...storage.rows.values()].join();
  await waitFor(() => expect(stored()).toContain('Sore ear'));
  await api('DELETE', '/me');
  await findOut();
  await waitFor(() => expect(stored()).not.toContain('Sore ear'));
});

test('a deletion whose reply was lost is finished on the next contact', async () => {
  await launchWithEverything();
  loseNextReply('DELETE', /me$/);
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText(/^We do not know yet whether your account was deleted/);
  await comeBackToApp();
  await expectCleanDevice();
});

test('trying again after a lost reply asks nothing about an account that is gone', async () => {
  await launchSignedIn();
  await openTab('Me');
  loseNextReply('DELETE', /me$/);
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText(/^We do not know yet whether your account was deleted/);
  await press('Delete account');
  await screen.findByRole('button', { name: 'Sign in', includeHiddenElements: true });
  await untilAnswered();
  expect(screen.queryByText('Delete your account?')).toBeNull();
});

/** Confirms a deletion that the server answers with 503, as it does when it cannot reach Firebase. */
async function failToDelete() {
  await launchSignedIn();
  await openTab('Me');
  network.intercept = async (request, send) => (request.method === 'DELETE' ? refusal(503, 'unavailable') : send());
  await press('Delete account');
  await press('Delete for good');
  await screen.findByText(/^We do not know yet whether your account was deleted/);
  network.requests = [];
}

const refuseAllButDeletion = () =>
  (network.intercept = async (request, send) =>
    request.method === 'DELETE' ? send() : refusal(401, 'unauthenticated'));

test('a half-deleted account is deleted to the end instead of being signed out', async () => {
  await failToDelete();
  const token = nativeAuth.session!.idToken;
  refuseAllButDeletion();
  await comeBackToApp();
  await screen.findByRole('button', { name: 'Sign in' });
  expect((await demo().request('GET', '/me', { token })).status).toBe(401);
});

test('a deletion that never took effect is not carried out later', async () => {
  await failToDelete();
  await comeBackToApp();
  await waitFor(() => expect(storage.get('session').deleting).toBe(false));
  refuseAllButDeletion();
  await comeBackToApp();
  await screen.findByText('You have been signed out. Sign in again to continue.');
  expect(network.requests).not.toContain('DELETE /me');
});

test('an account that Firebase dropped between two launches is cleared from the device', async () => {
  await launchWithEverything();
  await quitApp();
  setNativeSession(null);
  const app = await launchApp();
  await waitFor(() => expect(tray.scheduled.size).toBe(0));
  expect(app.getState()).toMatchObject({ visits: { tickets: null }, settings: { profile: { nickname: '' } } });
});
