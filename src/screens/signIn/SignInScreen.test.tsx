import { act, screen, waitFor } from '@testing-library/react-native';
import { launchApp, openTab, press, quitApp, restartApp, startPhone, type, withDemo } from '../../../test/app';
import {
  askForLink,
  comeBackToApp,
  launchSignedIn,
  newEmail,
  refusal,
  requestsTo,
  seeSignedIn,
} from '../../../test/app/visit';
import { nativeAuth } from '../../../test/device/firebaseAuth';
import { phoneLanguages } from '../../../test/device/localize';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';
import { AUTH_TIMEOUT_MS } from '../../utils/services/auth';

const demo = withDemo();

const refreshes = () => nativeAuth.callsTo('getIdToken').filter(([force]) => force).length;

async function expectLocked() {
  await press('Back');
  expect(await screen.findByText('Sign in to earn stamps')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Stamp sheet/ })).toBeNull();
}

test('a link delivered twice is used once, and the session lasts across a restart', async () => {
  const email = newEmail();
  await launchApp();
  await openTab('Survey');
  await press('Sign in');
  for (const slip of ['not an address', 'a@b..com', 'a@.com', 'a@b,co.jp']) {
    await type('Email address', slip);
    await press('Email me a link');
    expect(screen.getByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  }
  await press('Back');

  const link = await askForLink(email);
  await system.openLink(link);
  await system.openLink(link);
  await seeSignedIn();
  system.initialUrl = link;
  await restartApp();
  await openTab('Survey');
  await seeSignedIn();

  expect(nativeAuth.callsTo('signInWithEmailLink')).toEqual([[email, link]]);
  expect(nativeAuth.callsTo('sendSignInLinkToEmail')).toEqual([
    [
      email,
      {
        url: `${demo().url}/sign-in-help?lang=en`,
        handleCodeInApp: true,
        android: { packageName: 'com.haircutsalon.app' },
        iOS: { bundleId: 'com.haircutsalon.app' },
      },
    ],
  ]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a link that starts the app signs in and leads to Survey home', async () => {
  await launchApp();
  system.initialUrl = await askForLink(newEmail());
  await quitApp();
  await startPhone();
  expect(await seeSignedIn()).toBeOnTheScreen();
});

test('a link also leads there if it has signed in before its first screen is drawn', async () => {
  await launchApp();
  system.initialUrl = await askForLink(newEmail());
  await quitApp();
  let draw!: () => void;
  const store = await startPhone({}, new Promise((resolve) => (draw = resolve)));
  await waitFor(() => expect(store.getState().session.account).toBeTruthy());
  await act(async () => draw());
  expect(await seeSignedIn()).toBeOnTheScreen();
});

test('Survey home has one way to sign in, and Sign in names the chain', async () => {
  await demo().asAdmin('PUT', '/operator/chain', { body: { name: 'Quick Cuts' } });
  await launchApp();
  await openTab('Survey');
  await screen.findByText('Sign in to earn stamps');
  expect(screen.queryByRole('button', { name: 'Scan ticket' })).toBeNull();
  await press('Sign in');
  expect(await screen.findByText('Quick Cuts')).toBeOnTheScreen();
});

test('on another device the address is asked for, and never taken from the link', async () => {
  const email = newEmail();
  await launchApp();
  const link = await askForLink(email);
  await press('Use another address');
  await restartApp();

  await system.openLink(`${link}&email=${email}`);
  await screen.findByText('Confirm your address');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
  expect(nativeAuth.callsTo('signInWithEmailLink')).toEqual([]);

  await type('Email address', 'someone.else@example.com');
  await press('Finish signing in');
  await screen.findByText('That address was not accepted. Check it and try again.');
  await type('Email address', ` ${email.toUpperCase()} `);
  await press('Finish signing in');
  expect(await seeSignedIn()).toBeOnTheScreen();
});

test('an expired link shows an error, and surveys stay locked', async () => {
  await launchApp();
  const link = await askForLink(newEmail());
  nativeAuth.trouble.signInWithEmailLink = 'expired-action-code';
  await system.openLink(link);
  await screen.findByText('This link has expired or has been used. Ask for a new one.');
  expect(screen.getByRole('button', { name: 'Email me a link' })).toBeOnTheScreen();
  await expectLocked();
});

test('a spent link leaves the address known, so that the newer link needs no typing', async () => {
  const email = newEmail();
  await launchApp();
  const link = await askForLink(email);
  await restartApp();
  await system.openLink(link.replace('oobCode%3D', 'oobCode%3Dspent'));
  await screen.findByText(/^This link has expired or has been used/);
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(email);
  await press('Back');
  await openTab('Survey');
  await press('Sign in');
  await screen.findByText('Check your email');
  expect(screen.queryByRole('alert')).toBeNull();
  await system.openLink(link);
  expect(await seeSignedIn()).toBeOnTheScreen();
});

test('the email, and the pages that Sign in links to, are in the app’s language', async () => {
  phoneLanguages.tags = ['ja-JP'];
  await startPhone();
  await openTab('アンケート');
  await press('ログイン');
  for (const name of ['プライバシーポリシー', '利用規約', 'お問い合わせ', 'アカウントの削除について'])
    await press(name, 'link');
  const pages = ['privacy', 'terms', 'support', 'delete-account'];
  expect(system.openedUrls).toEqual(pages.map((page) => `${demo().url}/${page}?lang=ja`));
  await type('メールアドレス', newEmail());
  await press('リンクを送信する');
  await screen.findByText('メールをご確認ください');
  expect(nativeAuth.calls.slice(-2)).toMatchObject([
    ['setLanguageCode', 'ja'],
    ['sendSignInLinkToEmail', expect.any(String), { url: `${demo().url}/sign-in-help?lang=ja` }],
  ]);
});

test('a slow sign-in shows an error, and surveys stay locked', async () => {
  await launchApp();
  const link = await askForLink(newEmail());
  nativeAuth.trouble.signInWithEmailLink = new Promise(() => undefined);
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await system.openLink(link);
  const [giveUp] = timers.mock.calls.findLast(([, delay]) => delay === AUTH_TIMEOUT_MS)!;
  timers.mockRestore();
  await act(async () => giveUp());
  await screen.findByText('Signing in is taking too long. Try again.');
  await expectLocked();
});

test('a link opened with no signal is kept for another try', async () => {
  await launchApp();
  const link = await askForLink(newEmail());
  await network.setOnline(false);
  await system.openLink(link);
  await screen.findByText('No connection. Check your signal and try again.');
  await network.setOnline(true);
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  await press('Finish signing in');
  expect(await seeSignedIn()).toBeOnTheScreen();
});

describe('a 401', () => {
  test('makes parallel requests share one token refresh', async () => {
    await launchSignedIn();
    const stale = 'stale.token.here';
    nativeAuth.session!.idToken = stale;
    const accepted: string[] = [];
    const refused: string[] = [];
    network.intercept = async (request, send) => {
      const reply = await send();
      (reply.status === 401 ? refused : accepted).push(new URL(request.url).pathname);
      return reply;
    };
    await comeBackToApp();
    await waitFor(() => expect(accepted).toEqual(expect.arrayContaining(['/me', '/tickets', '/stamps', '/draws'])));
    expect(refused.length).toBeGreaterThanOrEqual(3);
    expect(refreshes()).toBe(1);
    await seeSignedIn();
  });

  test('after the refresh leads to sign-in', async () => {
    await launchSignedIn();
    network.requests = [];
    network.intercept = async (request, send) =>
      request.url.endsWith('/tickets') ? refusal(401, 'unauthenticated') : send();
    await comeBackToApp();
    await screen.findByText('You have been signed out. Sign in again to continue.');
    expect(requestsTo('GET /tickets')).toHaveLength(2);
    expect(nativeAuth.session).toBeNull();
    await expectLocked();
  });

  test('whose refresh finds no network keeps the session', async () => {
    await launchSignedIn();
    network.intercept = async () => {
      nativeAuth.trouble.getIdToken = 'network-request-failed';
      return refusal(401, 'unauthenticated');
    };
    await comeBackToApp();
    await screen.findByText(/^Offline\. Last updated/);
    expect(refreshes()).toBe(1);
    expect(nativeAuth.session).not.toBeNull();
    await seeSignedIn();
  });
});

test('public routes get the token when there is one, and work when it cannot be had', async () => {
  await launchSignedIn();
  const sent: [string | null, number][] = [];
  network.intercept = async (request, send) => {
    const reply = await send();
    if (request.url.endsWith('/draws/current')) sent.push([request.headers.get('authorization'), reply.status]);
    return reply;
  };
  await comeBackToApp();
  await waitFor(() => expect(sent).toEqual([[`Bearer ${nativeAuth.session!.idToken}`, 200]]));
  await screen.findByText('Draw rules');
  nativeAuth.trouble.getIdToken = 'network-request-failed';
  await waitFor(async () => {
    await comeBackToApp();
    expect(sent).toContainEqual([null, 200]);
  });
});
