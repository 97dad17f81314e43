import { screen, waitFor } from '@testing-library/react-native';
import type { OperatorStore } from '#domain/api/stores';
import { scrubValue } from '#domain/scrub';
import { HOUR_MS } from '#domain/time';
import { choose, openTab, press, quitApp, restartApp, type, withDemo } from '../../../test/app';
import { comeBackToApp, launchSignedIn, showToCamera } from '../../../test/app/visit';
import { createStore, newBarcode } from '../../../test/demo';
import { storage } from '../../../test/device/asyncStorage';
import { network } from '../../../test/device/network';
import { tray } from '../../../test/device/notifee';

const demo = withDemo();
let store: OperatorStore;

beforeAll(async () => void (store = await createStore(demo(), { code: 'SB01', name: 'Shibuya' })));
beforeEach(() => demo().setClock('2031-06-10T01:00:00Z'));

async function startScan(barcode?: string) {
  await press('Scan ticket');
  await showToCamera(barcode ?? (await newBarcode(demo(), store)));
}

async function addForChild(nickname: string, barcode?: string) {
  await startScan(barcode);
  await press('For a child', 'radio');
  await choose('Child’s age band', '10s');
  await type('Child’s nickname (optional)', nickname);
  await press('Add ticket');
}

test('a nickname labels the ticket, alert and survey, recalls the age band, and never leaves the device', async () => {
  const sent: string[] = [];
  network.intercept = async (request, send) => {
    sent.push(JSON.stringify([request.url, [...request.headers], await request.clone().text()]));
    return send();
  };
  const { api } = await launchSignedIn();
  await addForChild(' Hanako ');
  await screen.findByText('Hanako’s cut');
  await waitFor(() => expect([...tray.scheduled.values()][0]?.notification.body).toMatch(/^Hanako’s cut · Shibuya/));

  const app = await restartApp();
  await openTab('Survey');
  await demo().advanceClock(HOUR_MS);
  await comeBackToApp();
  await press(/^Start survey, Hanako’s cut/);
  await screen.findByText(/^Hanako’s cut/);
  await press('Back');
  await startScan();
  await press('Hanako', 'radio');
  await press('Add ticket');
  await screen.findByRole('timer');
  expect((await api('GET', '/tickets')).tickets).toMatchObject([{ childAgeBand: '10s' }, { childAgeBand: '10s' }]);
  expect(sent.filter((request) => request.includes('childAgeBand'))).toHaveLength(2);
  expect(sent.join() + JSON.stringify(scrubValue(app.getState()))).not.toContain('Hanako');

  await openTab('Me');
  await press('Sign out');
  await screen.findByText(/nicknames are only on this device/);
  await press('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await quitApp();
  expect([...storage.rows.values()].join()).not.toContain('Hanako');
});

test('scanning a ticket twice keeps its nickname, and forgetting the nickname takes it off', async () => {
  await launchSignedIn();
  const barcode = await newBarcode(demo(), store);
  await addForChild('Ken', barcode);
  await screen.findByText('Ken’s cut');
  await startScan(barcode);
  await press('Add ticket');
  await screen.findByText('Ticket already used');
  await press('Back');
  await screen.findByText('Ken’s cut');

  await startScan();
  await press('Ken', 'radio');
  await press('Forget this nickname');
  expect(screen.queryByRole('radio', { name: 'Ken' })).toBeNull();
  await press('Back');
  await screen.findByText('Child’s cut (10s)');
});

test('a ticket’s random digits show only where two would look alike', async () => {
  await launchSignedIn();
  await addForChild('', 'SB01-20310610-12483920');
  await screen.findByText('No. 12');
  expect(screen.queryByText('483 920')).toBeNull();
  await addForChild('', 'SB01-20310610-12777001');
  await screen.findByText('777 001');
  expect(screen.getByText('483 920')).toBeOnTheScreen();
});
