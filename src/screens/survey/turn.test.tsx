import { screen, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '#domain/time';
import { launchApp, openTab, press, quitApp, type, untilAnswered, withDemo } from '../../../test/app';
import { comeBackToApp, launchSignedIn, scan, setPhoneClock } from '../../../test/app/visit';
import { createStore, newBarcode, ticketMachine } from '../../../test/demo';
import { storage } from '../../../test/device/asyncStorage';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';
import type { AppStore } from '../../store/createAppStore';
import { TURN_HOLDS_MS } from '../../store/visits/useTurns';

const OF_THE_TURN = /ahead of you|You are next|to your turn|step out|stay close/;

const demo = withDemo();

beforeEach(() => demo().setClock('2031-06-10T01:00:00Z'));

/** One stylist is cutting, and three wait before the customer. */
async function joinLine() {
  const store = await createStore(demo(), { seats: 1 });
  const report = await ticketMachine(demo(), store);
  const tickets = Array.from({ length: 10 }, (_, index) => `${store.code}-20310610-${index + 1}48392${index}`);
  await report('issued', ...tickets);
  await report('started', tickets[0]!);
  const customer = await launchSignedIn();
  await scan(tickets[4]!);
  await screen.findByText('3 ahead of you');
  let inChair = 0;
  /** The chair passes on to each of these places in turn. */
  async function serve(...places: number[]) {
    for (const place of places) {
      await demo().advanceClock(10 * MINUTE_MS);
      await report('finished', tickets[inChair]!);
      await report('started', tickets[(inChair = place)]!);
    }
  }
  return { ...customer, serve };
}

const isPolling = (app: AppStore['store']) =>
  Object.values(app.getState().api.subscriptions)
    .flatMap((subscribers) => Object.values(subscribers ?? {}))
    .some(({ pollingInterval }) => pollingInterval);

test('the card leads with the turn and follows the line by itself, only while it is in front', async () => {
  const { store: app, api, serve } = await joinLine();
  const { low, high } = (await api('GET', '/tickets')).tickets[0].turn.minutes;
  expect(screen.getByText(`About ${low}–${high} min to your turn`)).toBeOnTheScreen();
  expect(screen.getByText(`If you step out, be back within ${low} min.`)).toBeOnTheScreen();
  expect(screen.getByText('No. 5')).toBeOnTheScreen();

  await serve(1, 2, 3);
  await screen.findByText('You are next');
  expect(screen.getByText('Please stay close by.')).toBeOnTheScreen();
  for (const [leave, comeBack] of [
    [() => openTab('Chart'), () => openTab('Survey')],
    [system.toBackground, system.toForeground],
  ]) {
    await leave!();
    await waitFor(() => expect(isPolling(app)).toBe(false));
    await comeBack!();
    await waitFor(() => expect(isPolling(app)).toBe(true));
  }

  await serve(4);
  await screen.findByText('It is your turn');
  await serve(5);
  await screen.findByText('This cut is finished');
  await waitFor(() => expect(isPolling(app)).toBe(false));
});

test('a passed ticket says to ask the staff, and the card offers the chart', async () => {
  const { serve } = await joinLine();
  await openTab('Chart');
  await press('New');
  await type('Title', 'My usual');
  await press('Save');
  await openTab('Survey');
  await serve(1, 2, 3, 5, 6, 7, 8, 9);
  await screen.findByText('If you still want your cut, please ask the staff.');
  await press('Show to stylist');
  await screen.findByText('My usual');
});

test('a turn that cannot be vouched for is not shown as current', async () => {
  const { store: app } = await joinLine();
  async function expectOutdated(headline = 'Your turn is not up to date') {
    await screen.findByText(headline);
    expect(screen.getByText(/^Last heard .*, with 3 ahead/)).toBeOnTheScreen();
    expect(screen.queryByText(OF_THE_TURN)).toBeNull();
  }
  await network.setOnline(false);
  await expectOutdated();
  await network.setOnline(true);
  await screen.findByText('3 ahead of you');

  // The line hangs, and the last reply grows old.
  await untilAnswered();
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  network.intercept = (_request, send) => held.then(send);
  setPhoneClock(Date.now() + TURN_HOLDS_MS);
  await expectOutdated('Checking your turn…');
  release();
  await screen.findByText('3 ahead of you');

  // The machine falls silent.
  await demo().advanceClock(20 * MINUTE_MS);
  await comeBackToApp();
  await expectOutdated();
  await waitFor(() => expect(isPolling(app)).toBe(true));
});

test('a restart with no signal brings back the ticket without a turn', async () => {
  await joinLine();
  await quitApp();
  expect(JSON.stringify(storage.get('visits'))).not.toContain('ahead');
  await network.setOnline(false);
  await launchApp();
  await openTab('Survey');
  await screen.findByText('No. 5');
  expect(screen.queryByText(OF_THE_TURN)).toBeNull();
});

test('at an unconnected store the countdown says that it is not the wait', async () => {
  await launchSignedIn();
  await scan(await newBarcode(demo(), await createStore(demo())));
  await screen.findByText('This is not the wait for your cut.');
  await untilAnswered();
  expect(screen.queryByText(OF_THE_TURN)).toBeNull();
});
