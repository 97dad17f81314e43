import { screen, waitFor, within } from '@testing-library/react-native';
import { choose, launchApp, openTab, press, quitApp, untilAnswered, withDemo } from '../../../test/app';
import { findMarker, listedStores, openMap, tapMarker } from '../../../test/app/map';
import { comeBackToApp } from '../../../test/app/visit';
import { setEntry, setLiveCount } from '../../../test/demo';
import * as places from '../../../test/demo/places';
import { storage } from '../../../test/device/asyncStorage';
import { gps } from '../../../test/device/geolocation';
import { network } from '../../../test/device/network';

const demo = withDemo();
let town: places.Town;

beforeAll(async () => {
  town = await places.createTown(demo());
  await places.importUsualWeeks(demo(), town.shibuya.code);
});

beforeEach(async () => {
  await places.countTown(demo(), town);
  await setLiveCount(demo(), town.shibuya, 2, null);
  await setEntry(demo(), [town.shibuya], { state: 'open' });
  gps.answer = places.NEAR_SHIBUYA;
});

const row = (name: string) => screen.getAllByTestId('store-row').find((each) => within(each).queryByText(name))!;

async function launchOnMap(marker: string | RegExp) {
  await launchApp();
  await openMap();
  await findMarker(marker);
}

test('a pause replaces Open on the pin, row, Store detail and Forecast, offline too, and Soonest leaves it out', async () => {
  await setEntry(demo(), [town.shibuya], { state: 'paused', minutes: 30, reason: 'equipment' });
  const pin = 'Shibuya, Entry paused, Equipment trouble';
  await launchOnMap(pin);
  expect(row('Shibuya')).toHaveTextContent(/Entry paused, reopens 12:4\d.*Equipment trouble$/);
  await press('Soonest cut first', 'checkbox');
  expect(listedStores()).toEqual(['Harajuku', 'Uehara', 'Ebisu']);

  await tapMarker(pin);
  expect(await screen.findByTestId('queue-count')).toHaveTextContent('Last count2 people waiting');
  expect(screen.getByText('Equipment trouble')).toBeOnTheScreen();
  await press('Forecast for this store');
  await screen.findByText(/^Entry paused, reopens 12:4\d\. Equipment trouble\.$/);
  await screen.findByRole('button', { name: /^Time, 12:4\d$/ });
  await screen.findByText(/^Expected at 12:4/);
  expect(screen.queryByText(/^Quietest/)).toBeNull();

  await waitFor(() => expect(storage.written).toContain('copy/stopped'));
  await quitApp();
  network.online = false;
  await launchOnMap(pin);
});

test('once entry has ended, Forecast offers no time today, and tomorrow is as usual', async () => {
  await setEntry(demo(), [town.shibuya], { state: 'ended', reason: 'weather' });
  await launchApp();
  await openTab('Forecast');
  await screen.findByText('Entry ended for today');
  expect(screen.getByText(/^Bad weather\./)).toBeOnTheScreen();
  await press('Show Sat 9 Jan');
  expect(screen.queryByText(/Entry ended|Bad weather/)).toBeNull();
});

test('with no stylists a store is never Quiet, nor best now', async () => {
  await setLiveCount(demo(), town.shibuya, 0, 0);
  await launchOnMap('Shibuya, 0 waiting, Nobody cutting');
  expect(row('Shibuya')).toHaveTextContent(/Nobody cutting0 waiting$/);
  await tapMarker(/^Shibuya/);
  expect(await screen.findByTestId('queue-count')).toHaveTextContent('Waiting now0 people waiting');
  expect(screen.getByText('Nobody is cutting at the moment')).toBeOnTheScreen();
  await press('Forecast for this store');
  await choose('Time', '14:30');
  await screen.findByText('Expected at 14:30');
  expect(screen.queryByText(/Quiet|Best to go/)).toBeNull();
});

test('a queue that would outlast the closing says that entry may end early', async () => {
  await demo().setClock('2027-01-08T19:40:00+09:00');
  await setLiveCount(demo(), town.shibuya, 11);
  await setLiveCount(demo(), town.harajuku, 1);
  await launchOnMap('Shibuya, 11 waiting, Entry may end early');
  expect(row('Shibuya')).toHaveTextContent(/11 waitingEntry may end early$/);
  expect(row('Harajuku')).toHaveTextContent(/1 waitingQuiet$/);
  await tapMarker(/^Shibuya/);
  await screen.findByText(/^Entry may end early: /);
});

test('Store detail takes the count from the reply that has the outlook', async () => {
  await launchOnMap('Shibuya, 2 waiting');
  await setLiveCount(demo(), town.shibuya, 9);
  network.intercept = (request, send) => (request.url.endsWith('/live') ? new Promise(() => {}) : send());
  await tapMarker('Shibuya, 2 waiting');
  await screen.findByRole('img', { name: 'Now, 9 waiting' });
  expect(screen.getByTestId('queue-count')).toHaveTextContent(/9 people waiting/);
});

test("Store detail does not pass on the map's trouble while its own reading holds", async () => {
  const trouble = 'Live counts did not load.';
  network.intercept = (request, send) => (request.url.endsWith('/live') ? Promise.reject(new TypeError()) : send());
  await launchOnMap(/^Shibuya/);
  await screen.findByText(trouble);
  await tapMarker(/^Shibuya/);
  await screen.findByRole('img', { name: 'Now, 2 waiting' });
  await untilAnswered();
  expect(screen.queryByText(trouble)).toBeNull();
});

test('a holiday closing names the holiday, in the customer’s language', async () => {
  const holiday = { date: '2027-01-13', name: '創業記念日', names: { ja: '創業記念日', en: 'Founding Day' } };
  await demo().asAdmin('POST', '/operator/holidays', { body: { holidays: [holiday] } });
  await demo().setClock('2027-01-13T12:00:00+09:00');
  await launchOnMap('Shibuya, Closed');
  await tapMarker('Shibuya, Closed');
  await screen.findByText('for Founding Day');
  await press('Forecast for this store');
  await choose('Date', /^Wed 13 Jan/);
  await screen.findByText('Closed on Wed 13 Jan (Founding Day)');
});

test("a time that was chosen yesterday does not hide today's stop", async () => {
  await launchApp();
  await openTab('Forecast');
  await choose('Time', '14:30');
  await demo().setClock('2027-01-09T12:00:00+09:00');
  await setEntry(demo(), [town.shibuya], { state: 'ended', reason: 'weather' });
  await comeBackToApp();
  await screen.findByText('Entry ended for today');
});
