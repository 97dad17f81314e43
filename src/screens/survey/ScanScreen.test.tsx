import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { OperatorStore } from '#domain/api/stores';
import { HOUR_MS } from '#domain/time';
import { choose, launchApp, openTab, press, quitApp, restartApp, startPhone, type, withDemo } from '../../../test/app';
import {
  comeBackToApp,
  launchSignedIn,
  loseNextReply,
  requestsTo,
  scan,
  setPhoneClock,
  showToCamera,
} from '../../../test/app/visit';
import { createStore, newBarcode } from '../../../test/demo';
import { network } from '../../../test/device/network';
import { tray } from '../../../test/device/notifee';
import { system } from '../../../test/device/system';
import { camera } from '../../../test/device/visionCamera';
import { selectClockOffset } from '../../store/clock/slice';

const demo = withDemo();
let store: OperatorStore;

beforeAll(async () => void (store = await createStore(demo(), { code: 'SB01', name: 'Shibuya' })));
// Months from the phone's clock, which must change nothing.
beforeEach(() => demo().setClock('2031-03-10T01:00:00Z'));

const newCode = () => newBarcode(demo(), store);

test('acceptance 6: a scan makes a waiting card, and after 60 minutes a notification leads to the survey', async () => {
  const { api, store: app } = await launchSignedIn();
  const barcode = await newCode();
  await scan(barcode);

  expect(await screen.findByRole('timer', { name: 'Survey opens in 60 minutes' })).toBeOnTheScreen();
  const [ticket] = (await api('GET', '/tickets')).tickets;
  const id = `survey-${ticket.id}`;
  await waitFor(() => expect([...tray.scheduled.keys()]).toEqual([id]));
  const { notification, trigger } = tray.scheduled.get(id)!;
  expect(trigger).toEqual({
    type: 0,
    timestamp: Date.parse(ticket.scannedAt) + HOUR_MS - selectClockOffset(app.getState()),
    repeatFrequency: -1,
    alarmManager: { type: 3 },
  });
  expect(Math.abs(trigger.timestamp - Date.now() - HOUR_MS)).toBeLessThan(30_000);
  expect(notification).toMatchObject({
    title: 'Your survey is open',
    body: `Your cut · Shibuya · No.\u00a0${barcode.split('-')[2]}. Five questions earn a stamp.`,
  });

  await system.toBackground();
  await demo().advanceClock(HOUR_MS);
  setPhoneClock(Date.now() + HOUR_MS);
  tray.fireUntil(trigger.timestamp);
  await tray.tap(id);
  await system.toForeground();
  expect(await screen.findByText('How is the cut?')).toBeOnTheScreen();
  expect([...tray.showing.keys(), ...tray.scheduled.keys()]).toEqual([]);
});

test('acceptance 7: scanning the same barcode again shows "Ticket already used"', async () => {
  await launchSignedIn();
  const barcode = await newCode();
  await scan(barcode);
  await screen.findByRole('timer');
  await scan(barcode);
  expect(await screen.findByText('Ticket already used')).toBeOnTheScreen();
});

test('ten scanner callbacks and a double tap send one request', async () => {
  await launchSignedIn();
  await press('Scan ticket');
  await showToCamera(...Array<string>(10).fill(await newCode()));
  const add = await screen.findByRole('button', { name: 'Add ticket' });
  await act(async () => [fireEvent.press(add), fireEvent.press(add)]);
  await screen.findByRole('timer');
  expect(requestsTo('POST /tickets')).toHaveLength(1);
  expect(camera.isRunning).toBe(false);
});

test("a second scan after going back works, and a child's card can be told from one's own", async () => {
  const { api } = await launchSignedIn();
  await press('Scan ticket');
  await showToCamera(await newCode());
  await press('Back');
  await press('Scan ticket');
  await showToCamera(await newCode());
  await press('For a child', 'radio');
  await press('Add ticket');
  expect(screen.getByText('Choose the child’s age band.')).toBeOnTheScreen();
  await choose('Child’s age band', 'Under 10');
  await press('Add ticket');
  await screen.findByText('Child’s cut (Under 10)');
  expect((await api('GET', '/me')).lastCutAt).toBeNull();

  await scan(await newCode());
  await screen.findByText('Your cut');
  expect(screen.getAllByRole('timer')).toHaveLength(2);
  await waitFor(() => expect(tray.scheduled.size).toBe(2));
});

test('a lost reply is retried without "Ticket already used", even after a restart', async () => {
  const { api } = await launchSignedIn();
  const barcode = await newCode();
  loseNextReply('POST', /tickets$/);
  await scan(barcode);
  await screen.findByText(/^We do not know yet whether the ticket was added/);
  loseNextReply('POST', /tickets$/);
  await press('Try again');
  await screen.findByText(/^We do not know yet whether the ticket was added/);

  await restartApp();
  await openTab('Survey');
  await scan(barcode);
  await screen.findByRole('timer');
  expect(requestsTo('POST /tickets')).toHaveLength(3);
  expect((await api('GET', '/tickets')).tickets).toHaveLength(1);
});

test('an offline scan is refused, and its code is kept for the retry', async () => {
  await launchSignedIn();
  const barcode = await newCode();
  await network.setOnline(false);
  await scan(barcode);
  await screen.findByText(/^The ticket was not added\. No connection/);
  await press('Back');
  await network.setOnline(true);
  await screen.findByText(`Ticket ${barcode} has not been sent yet.`);
  await press('Send');
  await press('Add ticket');
  await screen.findByRole('timer');
  expect(screen.queryByText(/has not been sent/)).toBeNull();
});

test('each refusal has its own message, and a code that is no ticket is not sent', async () => {
  await launchSignedIn();
  await press('Scan ticket');
  await showToCamera('https://example.com/menu');
  expect(screen.getByText('That code is not a visit ticket. It reads “https://example.com/menu”.')).toBeOnTheScreen();
  expect(requestsTo('POST /tickets')).toEqual([]);

  for (const [barcode, message] of [
    ['ZZ99-20310310-1', 'No store has the code on this ticket'],
    ['SB01-20310309-1', /^This ticket is not dated today/],
  ] as const) {
    await showToCamera(barcode);
    await press('Add ticket');
    await screen.findByText(message);
    await press('Scan another ticket');
  }
});

test('with the camera denied the code is typed, and typing is not lost without a question', async () => {
  camera.promptAnswer = 'deny';
  await launchSignedIn();
  await press('Scan ticket');
  await press('Settings');
  expect(system.settingsOpened).toBe(1);

  await type('Ticket code', 'SB01-42');
  await press('Continue');
  expect(screen.getByText(/^That is not a ticket code/)).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');

  await type('Ticket code', ' ｓｂ０１－２０３１０３１０－００４２ ');
  await press('Continue');
  await press('Add ticket');
  expect(await screen.findByText('No. 42')).toBeOnTheScreen();
});

test('a phone without a camera says so', async () => {
  camera.works = false;
  await launchSignedIn();
  await press('Scan ticket');
  expect(await screen.findByText(/^The camera is not available/)).toBeOnTheScreen();
});

test('with notifications refused the ticket still counts, and allowing them later sets the alert', async () => {
  tray.promptAnswer = 'denied';
  await launchSignedIn();
  await scan(await newCode());
  await screen.findByText('Allow notifications to hear when your survey opens.');
  await press('Allow');
  expect(system.settingsOpened).toBe(1);
  expect(tray.scheduled.size).toBe(0);

  tray.permission = 'granted';
  await comeBackToApp();
  await waitFor(() => expect(tray.scheduled.size).toBe(1));
  expect(screen.queryByText(/^Allow notifications/)).toBeNull();
});

test('the countdown shows after a restart with no signal, and a tap on a cold start opens its survey', async () => {
  await launchSignedIn();
  await scan(await newCode());
  await waitFor(() => expect(tray.scheduled.size).toBe(1));
  await quitApp();
  await network.setOnline(false);
  await launchApp();
  await openTab('Survey');
  await screen.findByRole('timer', { name: /^Survey opens in (59|60) minutes$/ });

  await quitApp();
  await network.setOnline(true);
  await demo().advanceClock(HOUR_MS);
  tray.fireUntil(Date.now() + HOUR_MS + 5000);
  tray.launchedBy = [...tray.showing.keys()][0]!;
  await startPhone();
  expect(await screen.findByText('How is the cut?')).toBeOnTheScreen();
});
