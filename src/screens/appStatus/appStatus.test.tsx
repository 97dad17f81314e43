import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, openTab, press, restartApp, untilAnswered, withDemo } from '../../../test/app';
import { THIS_RELEASE } from '../../../test/app/deviceImage';
import { comeBackToApp, launchSignedIn } from '../../../test/app/visit';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';

const demo = withDemo();
const STORE_URL = 'https://apps.example.com/salon';
const ASKING = 'Please update the app';

const setLeast = (least: string, platform = 'ios') =>
  demo().asAdmin('PUT', `/operator/app-versions/${platform}`, { body: { least, storeUrl: STORE_URL } });

/** Once every reply is in, and the app has drawn another tab since. */
async function expectNo(text: string) {
  await untilAnswered();
  await openTab('Me');
  expect(screen.queryByText(text)).toBeNull();
}

describe('the least version', () => {
  afterEach(() => demo().asAdmin('DELETE', '/operator/app-versions/ios'));

  test('asks nothing of this very version, nor for another platform, and Me names the version', async () => {
    await setLeast(THIS_RELEASE);
    await setLeast('99.0.0', 'android');
    await launchApp();
    await expectNo(ASKING);
    expect(screen.getByText(`Version ${THIS_RELEASE}`)).toBeOnTheScreen();
  });

  test('raised while the app is open, is found out from the next request, and leads to the store', async () => {
    await launchApp();
    await untilAnswered();
    await setLeast('99.0.0');
    await openTab('Forecast');
    await screen.findByRole('heading', { name: ASKING });
    await press('Update');
    expect(system.openedUrls).toEqual([STORE_URL]);

    await demo().asAdmin('DELETE', '/operator/app-versions/ios');
    await comeBackToApp();
    await waitFor(() => expect(screen.queryByText(ASKING)).toBeNull());
  });

  test('leaves the account free to be deleted', async () => {
    await launchSignedIn();
    await setLeast('99.0.0');
    await comeBackToApp();
    await openTab('Me');
    await screen.findByText(ASKING);
    await press('Delete account');
    await press('Delete for good');
    await screen.findByText('Account deleted');
  });

  test('is not held against an app that cannot fetch it', async () => {
    await setLeast('99.0.0');
    await launchApp();
    await screen.findByText(ASKING);
    network.online = false;
    await restartApp();
    await expectNo(ASKING);
  });
});

describe('the notice', () => {
  const setNotice = (text: string) =>
    demo().asAdmin('PUT', '/operator/notice', {
      body: { text: { ja: text }, startsAt: '2031-06-10T00:00:00Z', endsAt: '2031-06-12T00:00:00Z' },
    });

  test("shows between its dates by the server's clock, and with no signal", async () => {
    await demo().setClock('2031-06-09T00:00:00Z');
    await setNotice('点検します');
    await launchApp();
    await expectNo('点検します');

    await demo().setClock('2031-06-11T00:00:00Z');
    await comeBackToApp();
    await screen.findByText('点検します');
    network.online = false;
    await restartApp();
    await screen.findByText('点検します');

    network.online = true;
    await demo().setClock('2031-06-12T00:01:00Z');
    await comeBackToApp();
    await waitFor(() => expect(screen.queryByText('点検します')).toBeNull());
  });

  test('stays dismissed until it is changed', async () => {
    await demo().setClock('2031-06-11T00:00:00Z');
    await setNotice('点検します');
    await launchApp();
    await press('Dismiss the notice');
    await restartApp();
    await expectNo('点検します');

    await setNotice('点検を延長します');
    await comeBackToApp();
    await screen.findByText('点検を延長します');
  });
});
