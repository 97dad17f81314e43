import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { tray } from '../../../test/device/notifee';
import { system } from '../../../test/device/system';
import { ThemeProvider } from '../../components/theme';

// Notifee reads the platform once, as it loads.
Object.defineProperty(Platform, 'OS', { value: 'android' });
const { LateAlertsNotice } = require('./LateAlertsNotice');

test('without exact alarms it says how late an alert can be, opens the setting, and goes once that is on', async () => {
  tray.exactAlarms = false;
  render(<LateAlertsNotice />, { wrapper: ThemeProvider });
  await screen.findByText(/^Alerts can come about an hour late/);
  fireEvent.press(screen.getByRole('button'));
  expect(tray.alarmSettingsOpened).toBe(1);

  tray.exactAlarms = true;
  await system.toForeground();
  await waitFor(() => expect(screen.queryByText(/^Alerts can come/)).toBeNull());
});
