import { screen, waitFor } from '@testing-library/react-native';
import type { OperatorStore } from '#domain/api/stores';
import { DAY_MS } from '#domain/time';
import { choose, openTab, press, restartApp, type, untilAnswered, withDemo } from '../../../test/app';
import {
  comeBackToApp,
  launchSignedIn,
  loseNextReply,
  loseNextRequest,
  openSurvey,
  requestsTo,
  scan,
  tapFaces,
} from '../../../test/app/visit';
import { createStore, newBarcode, ticketMachine } from '../../../test/demo';
import { network } from '../../../test/device/network';
import { tray } from '../../../test/device/notifee';

const SUBMIT = 'Submit and get my stamp';
const SCAN_IN_DOUBT = /^We do not know yet whether the ticket was added/;
const NOT_REPORTED = /^The store’s ticket machine has not reported this ticket/;

const demo = withDemo();
let store: OperatorStore;

beforeAll(async () => void (store = await createStore(demo(), { code: 'SB01', name: 'Shibuya' })));
beforeEach(() => demo().setClock('2031-06-10T01:00:00Z'));

test('a scan that is changed after its reply was lost is found to be the parent’s', async () => {
  const { api } = await launchSignedIn();
  loseNextReply('POST', /tickets$/);
  await scan(await newBarcode(demo(), store));
  await screen.findByText(SCAN_IN_DOUBT);
  await press('For a child', 'radio');
  await choose('Child’s age band', 'Under 10');
  await press('Try again');
  await screen.findByText('This ticket had already been added as your own cut, and stays that way.');
  await press('OK');
  await screen.findByText('Your cut');
  expect(screen.queryByText(/already been added/)).toBeNull();
  expect((await api('GET', '/tickets')).tickets).toMatchObject([{ forChild: false }]);
});

test('a scan whose reply was lost gets its card and alert with no retry', async () => {
  await launchSignedIn();
  tray.permission = 'granted';
  const findOut = loseNextReply('POST', /tickets$/);
  await scan(await newBarcode(demo(), store));
  await screen.findByText(SCAN_IN_DOUBT);
  await press('Back');
  await screen.findByText(/^We do not know yet whether ticket SB01/);
  await findOut();
  await screen.findByRole('timer');
  expect(screen.queryByText(/^We do not know yet/)).toBeNull();
  await waitFor(() => expect(tray.scheduled.size).toBe(1));
});

test('the scan screen stops doubting once the app has found out', async () => {
  await launchSignedIn();
  const findOut = loseNextReply('POST', /tickets$/);
  await scan(await newBarcode(demo(), store));
  await screen.findByText(SCAN_IN_DOUBT);
  await findOut();
  await screen.findByText('This ticket had already been added as your own cut, and stays that way.');
  expect(screen.queryByText(SCAN_IN_DOUBT)).toBeNull();
  await press('OK');
  await screen.findByRole('timer');
});

test.each([
  ['submitted again', () => press(SUBMIT)],
  ['found to have arrived', comeBackToApp],
])('a survey edited after its reply was lost, and %s, says that the first answers stand', async (_how, goOn) => {
  await launchSignedIn();
  await openSurvey(store);
  await tapFaces([5, 5, 5, 5, 5]);
  loseNextReply('POST', /answers$/);
  await press(SUBMIT);
  await screen.findByText(/^We do not know yet whether your answers arrived\. They are kept/);
  await type('Comment (optional)', 'An afterthought');
  await goOn();
  await screen.findByText(/^Your first answers had already arrived/);
  expect(await screen.findByRole('img', { name: '1 stamp this month' })).toBeOnTheScreen();
  expect(screen.queryByText('Stamp earned. Thank you!')).toBeNull();
});

test('a slow scan that is refused after going back gives its reason on Survey home', async () => {
  await launchSignedIn();
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  network.intercept = (_request, send) => held.then(send);
  await scan('ZZ99-20310610-1');
  await press('Back');
  await screen.findByText('Adding ticket ZZ99-20310610-1…');
  release();
  await screen.findByText('Ticket ZZ99-20310610-1: No store has the code on this ticket');
  await press('OK');
  expect(screen.queryByText(/ZZ99/)).toBeNull();
});

test('a wrong code added offline can be removed, and one left past midnight is said never to have been added', async () => {
  await launchSignedIn();
  await network.setOnline(false);
  for (const barcode of ['ZZ99-20310610-1', 'ZZ99-20310610-2']) {
    await scan(barcode);
    await screen.findByText(/^The ticket was not added\. No connection/);
    await press('Back');
    await screen.findByText(`Ticket ${barcode} has not been sent yet.`);
    if (barcode.endsWith('1')) await press('Remove');
  }
  expect(screen.queryByText(/20310610-1/)).toBeNull();

  await demo().advanceClock(DAY_MS);
  await network.setOnline(true);
  await screen.findByText(/^Ticket ZZ99-20310610-2 was never added/);
  await openTab('Me');
  await press('Sign out');
  await screen.findByText('Sign out?');
  expect(screen.queryByText(/will be lost/)).toBeNull();
  await press('Cancel');
  await openTab('Survey');
  await press('OK');
  expect(screen.queryByText(/ZZ99/)).toBeNull();
  expect(requestsTo('POST /tickets')).toEqual([]);
});

test('a scan that never arrived is said not to be added once the app has checked, also at a second try', async () => {
  await launchSignedIn();
  const findOut = loseNextRequest('POST', /tickets$/);
  await scan(await newBarcode(demo(), store));
  await screen.findByText(SCAN_IN_DOUBT);
  network.intercept = () => Promise.reject(new TypeError('Network request failed'));
  await findOut();
  await untilAnswered();
  expect(screen.getByText(SCAN_IN_DOUBT)).toBeOnTheScreen();

  network.intercept = undefined;
  await findOut();
  await screen.findByText('The ticket was not added.');
  await press('Try again');
  await screen.findByRole('timer');
});

test('answers that never arrived are said not to be sent, and "No connection" goes with its cause', async () => {
  await launchSignedIn();
  await openSurvey(store);
  await tapFaces([5, 5, 5, 5, 5]);
  await network.setOnline(false);
  await press(SUBMIT);
  await screen.findByText(/^Not sent, but your answers are kept\. No connection/);
  await network.setOnline(true);
  await screen.findByText('Not sent, but your answers are kept.');

  await untilAnswered();
  const findOut = loseNextRequest('POST', /answers$/);
  await press(SUBMIT);
  await screen.findByText(/^We do not know yet whether your answers arrived\. They/);
  await findOut();
  await screen.findByText('Not sent, but your answers are kept.');
});

test('a scan made offline stops saying "No connection" once there is one', async () => {
  await launchSignedIn();
  await network.setOnline(false);
  await scan(await newBarcode(demo(), store));
  await screen.findByText(/^The ticket was not added\. No connection/);
  await network.setOnline(true);
  await screen.findByText('The ticket was not added.');
});

test('a ticket that its store has not reported yet is kept for a retry', async () => {
  const report = await ticketMachine(demo(), await createStore(demo(), { code: 'FD01' }));
  await report('issued', 'FD01-20310610-11000001');
  await launchSignedIn();
  await scan('FD01-20310610-12483920');
  await screen.findByText(NOT_REPORTED);

  await restartApp();
  await openTab('Survey');
  await screen.findByText(/^Ticket FD01-20310610-12483920: The store’s ticket machine/);
  await report('issued', 'FD01-20310610-12483920');
  await press('Send');
  await press('Add ticket');
  await screen.findByText('No. 12');
  expect(screen.getByText('Tue 10 Jun')).toBeOnTheScreen();
});

test('the warning about a mistyped ticket goes when the right one is added', async () => {
  const report = await ticketMachine(demo(), await createStore(demo(), { code: 'FD02' }));
  await report('issued', 'FD02-20310610-12483920');
  await launchSignedIn();
  await scan('FD02-20310610-12488920');
  await screen.findByText(NOT_REPORTED);
  await press('Back');
  await screen.findByText(/^Ticket FD02-20310610-12488920: /);
  await scan('FD02-20310610-12483920');
  await screen.findByRole('timer');
  expect(screen.queryByText(/12488920/)).toBeNull();
});
