import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, openTab } from '../../../test/app';
import { bugsnag } from '../../../test/device/bugsnag';
import { crashReporter } from './crashReporter';

// Bugsnag takes a runtime without this mark for a remote debugger, and starts differently there.
jest.mock('@bugsnag/react-native', () => {
  globalThis.nativeCallSyncHook = () => undefined;
  return jest.requireActual('@bugsnag/react-native');
});

const EMAIL = 'mika@example.com';
const TOKEN = 'eyJhbGciOiJSUzI1NiJ9.eyJzdWIiOiJ1In0.c2ln';
const LINK = 'https://salon.firebaseapp.com/__/auth/action?mode=signIn&oobCode=PLANTED123';

// Bugsnag cannot be stopped, so the test without a key has to come first.
test('without a key Bugsnag is never started, and the app runs', async () => {
  await launchApp();
  crashReporter.report(new Error('unheard'));
  expect(screen.getByText('No charts yet')).toBeOnTheScreen();
  expect(bugsnag).toEqual({ started: false, events: [], breadcrumbs: [] });
});

test('with a key the native client gets the error and the way there, and nothing private', async () => {
  jest.spyOn(console, 'debug').mockImplementation();
  jest.spyOn(console, 'info').mockImplementation();
  await launchApp({ bugsnagKey: 'set natively' });
  await openTab('Me');
  const Bugsnag = require('@bugsnag/react-native');
  Bugsnag.leaveBreadcrumb('XMLHttpRequest failed', { url: LINK, method: 'GET', comment: 'Sore ear' }, 'request');
  console.info('Sore ear');
  crashReporter.report(new Error(`Refused ${EMAIL} ${encodeURIComponent(EMAIL)} ${TOKEN} ${encodeURIComponent(LINK)}`));

  await waitFor(() => expect(bugsnag.events).toHaveLength(1));
  expect(bugsnag.events[0]).toMatchObject({
    context: 'Me',
    errors: [{ errorMessage: expect.stringMatching(/^Refused /) }],
  });
  expect(bugsnag.breadcrumbs.map(({ message }) => message)).toEqual(
    expect.arrayContaining(['Chart', 'Me', 'XMLHttpRequest failed']),
  );
  expect(JSON.stringify(bugsnag)).not.toMatch(/mika|eyJ|PLANTED123|Sore ear/);
});
