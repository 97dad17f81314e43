import { screen } from '@testing-library/react-native';
import { launchApp, openTab, press, type, withDemo } from '../../../test/app';
import { network } from '../../../test/device/network';

withDemo();

test('a station search that found no connection is made again once there is one', async () => {
  await launchApp();
  await openTab('Me');
  await press(/^Nearest station/);
  await network.setOnline(false);
  await type('Station name', 'Shibuya');
  await press('Search');
  await screen.findByText(/^No connection/);
  await network.setOnline(true);
  expect(await screen.findByRole('button', { name: /^Shibuya/ })).toBeOnTheScreen();
});
