import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, openTab, press, restartApp, untilAnswered, withDemo } from '../../../test/app';
import { THIS_RELEASE } from '../../../test/app/deviceImage';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';

const demo = withDemo();
const STORE_URL = 'https://apps.example.com/salon';
const ASKING = 'Please update the app';

const setLeast = (least: string, platform = 'ios') =>
  demo().asAdmin('PUT', `/operator/app-versions/${platform}`, { body: { least, storeUrl: STORE_URL } });

async function comeBack() {
  await untilAnswered();
  await system.toBackground();
  await system.toForeground();
  await untilAnswered();
}

describe('the least version', () => {
  afterEach(() => demo().asAdmin('DELETE', '/operator/app-versions/ios'));

  test('asks nothing of this very version, nor for another platform, and Me names the version', async () => {
    await setLeast(THIS_RELEASE);
    await setLeast('99.0.0', 'android');
    await launchApp();
    await untilAnswered();
    await openTab('Me');
    expect(screen.getByText(`Version ${THIS_RELEASE}`)).toBeOnTheScreen();
    expect(screen.queryByText(ASKING)).toBeNull();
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
    await comeBack();
    expect(screen.queryByText(ASKING)).toBeNull();
  });

  test('is not held against an app that cannot fetch it', async () => {
    await setLeast('99.0.0');
    await launchApp();
    await screen.findByText(ASKING);
    network.online = false;
    await restartApp();
    await untilAnswered();
    expect(screen.queryByText(ASKING)).toBeNull();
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
    await untilAnswered();
    expect(screen.queryByText('点検します')).toBeNull();

    await demo().setClock('2031-06-11T00:00:00Z');
    await comeBack();
    await screen.findByText('点検します');
    network.online = false;
    await restartApp();
    await screen.findByText('点検します');

    network.online = true;
    await demo().setClock('2031-06-12T00:01:00Z');
    await comeBack();
    await waitFor(() => expect(screen.queryByText('点検します')).toBeNull());
  });

  test('stays dismissed until it is changed', async () => {
    await demo().setClock('2031-06-11T00:00:00Z');
    await setNotice('点検します');
    await launchApp();
    await press('Dismiss the notice');
    await restartApp();
    await untilAnswered();
    expect(screen.queryByText('点検します')).toBeNull();

    await setNotice('点検を延長します');
    await comeBack();
    await screen.findByText('点検を延長します');
  });
});
