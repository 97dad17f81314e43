import { screen, within } from '@testing-library/react-native';
import { PALETTES } from '#domain/palette';
import { choose, launchApp, openTab, press, quitApp, withDemo } from '../../../test/app';
import { findMarker, layOutMap } from '../../../test/app/map';
import { createStore, importWaits, skipSharedData } from '../../../test/demo';
import * as places from '../../../test/demo/places';
import { storage } from '../../../test/device/asyncStorage';
import { gps } from '../../../test/device/geolocation';
import { googleMap } from '../../../test/device/maps';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';

const demo = withDemo();
let town: places.Town;

beforeAll(async () => {
  town = await places.createTown(demo());
  await places.importUsualWeeks(demo(), town.shibuya.code);
  await places.countTown(demo(), town);
});

beforeEach(() => demo().setClock(places.FRIDAY_NOON));

const findSelect = (name: string) => screen.findByRole('button', { name });
const optionLabels = () => screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);

async function openForecast() {
  gps.answer = places.NEAR_SHIBUYA;
  await launchApp();
  await openTab('Forecast');
  await findSelect('Store, Shibuya');
}

function bars(): [time: string, waiting: number][] {
  return screen.getAllByRole('img', { name: /waiting, likely/ }).map((bar) => {
    const [, time, waiting] = /^(\S+), about (\d+)/.exec(bar.props.accessibilityLabel)!;
    return [time!, Number(waiting)];
  });
}

test('acceptance 5: next Tuesday shows the slot medians, with the chosen slot highlighted', async () => {
  await openForecast();
  await choose('Date', 'Tue 12 Jan');
  await choose('Time', '17:30');

  await screen.findByRole('img', { name: /^17:30, about 9 waiting, likely \d+ to \d+, chosen$/ });
  expect(network.requests).toContain(`GET /stores/${town.shibuya.id}/forecast?weekday=2`);
  expect(bars()).toEqual(places.USUAL_DAY.map((median, slot) => [places.slotTime(slot), median]));
  expect(screen.getByTestId('bar-17:30')).toHaveStyle({ backgroundColor: PALETTES.light.accent });
  expect(screen.getByTestId('bar-17:00')).toHaveStyle({ backgroundColor: PALETTES.light.ink });
  expect(screen.getByTestId('queue-count')).toHaveTextContent(/^Expected at 17:30.*9 people waitingLikely \d+ to \d+/);
  const counts = () => screen.getAllByTestId('bar-count').map(({ props }) => props.children);
  expect(counts()).toEqual([9]);
  await choose('Time', '11:30');
  expect(counts()).toEqual([3, 9]);
});

test('offers the stores nearest first, and 14 days by the store’s calendar and the server’s clock', async () => {
  // Still the 8th in UTC.
  await demo().setClock('2027-01-09T00:30:00+09:00');
  await openForecast();
  await press('Store, Shibuya');
  expect(optionLabels().map((label) => label.split(',')[0])).toEqual([
    'Shibuya',
    'Harajuku',
    'Uehara',
    'Ikejiri',
    'Ebisu',
  ]);
  await press('Close');
  await press(/^Date, /);
  const dates = optionLabels();
  expect([dates.length, dates[0], dates[4], dates[13]]).toEqual([
    14,
    'Sat 9 Jan, Today',
    'Wed 13 Jan, Closed',
    'Fri 22 Jan',
  ]);
});

test('a store that was acted on stays when a fix arrives late, and when it is lost', async () => {
  gps.answer = 'timedOut';
  await launchApp();
  await openTab('Forecast');
  await findSelect('Store, Ebisu');
  await choose('Date', 'Tue 12 Jan');
  for (const answer of [places.NEAR_SHIBUYA, 'unavailable'] as const) {
    gps.answer = answer;
    await system.toForeground();
    await press('Store, Ebisu');
    expect(optionLabels()[0]).toMatch(answer === 'unavailable' ? /^Ebisu/ : /^Shibuya/);
    await press('Close');
  }
});

test('offers only times that are still ahead, and after closing, another day', async () => {
  await openForecast();
  await press('Time, Now');
  expect(optionLabels().slice(0, 2)).toEqual(['Now', '12:30']);
  await press('Close');
  await screen.findByText('Quietest times left today');
  expect(screen.queryByRole('button', { name: /^10:30/ })).toBeNull();
  await press(/^14:30/);
  await findSelect('Time, 14:30');
  await choose('Date', 'Tue 12 Jan');
  await screen.findByRole('button', { name: /^10:30/ });

  await demo().setClock('2027-01-08T20:05:00+09:00');
  await choose('Date', /^Fri 8 Jan/);
  await system.toForeground();
  await screen.findByText('Closed for the rest of today');
  await press('Show Sat 9 Jan');
});

test('Now stays Now as time passes', async () => {
  await openForecast();
  await choose('Time', '14:30');
  await choose('Time', 'Now');
  await demo().setClock('2027-01-08T17:40:00+09:00');
  await system.toForeground();
  await screen.findByRole('img', { name: /^17:30, .*chosen$/ });
  await findSelect('Time, Now');
});

test.each(['chosen', 'starred'])(
  'a %s store that is deactivated is said to be gone, and no other takes its place',
  async (how) => {
    const kiosk = await createStore(demo(), { name: 'Kiosk', lat: 35.7 });
    if (how === 'starred') storage.rows.set('star.1', JSON.stringify({ version: 1, data: { storeId: kiosk.id } }));
    gps.answer = places.NEAR_SHIBUYA;
    await launchApp();
    await openTab('Forecast');
    await findSelect(how === 'starred' ? 'Store, Kiosk' : 'Store, Shibuya');
    if (how === 'chosen') await choose('Store', /^Kiosk/);
    await demo().asAdmin('PUT', `/operator/stores/${kiosk.id}`, { body: { active: false } });
    await system.toForeground();
    await screen.findByText('Your store is no longer listed');
    await choose('Store', /^Harajuku/);
    await screen.findByText('Not enough data for this store');

    await quitApp();
    await openForecast();
  },
);

test('tells apart no history, a gap in it, and a closed day', async () => {
  const dates = ['2026-12-18', '2026-12-25', '2027-01-01'];
  await importWaits(
    demo(),
    dates.map((date) => ({ code: town.uehara.code, time: `${date} 15:00`, waiting: 4 })),
  );
  await openForecast();
  await choose('Store', /^Harajuku/);
  await screen.findByText('Not enough data for this store');

  await choose('Store', /^Uehara/);
  await screen.findByText('No estimate for this time');
  expect(bars()).toEqual([['15:00', 4]]);
  expect(screen.getByText('Estimated from 3 recent Fridays')).toBeOnTheScreen();

  await choose('Store', /^Shibuya/);
  await choose('Date', 'Wed 13 Jan, Closed');
  await screen.findByText('Closed on Wed 13 Jan');
  await press('Show Thu 14 Jan');
  await findSelect('Date, Thu 14 Jan');
});

test('offline it keeps a loaded day, explains another, and loads that on reconnecting', async () => {
  await openForecast();
  await screen.findByTestId('queue-count');
  await network.setOnline(false);
  await screen.findByText(/^Offline\. Last updated/);
  expect(bars()).toHaveLength(20);

  await choose('Date', 'Tue 12 Jan');
  await screen.findByText('Forecast unavailable offline');
  // Coming back to the app empties the request cache, as ten minutes do.
  await system.toBackground();
  await system.toForeground();
  await choose('Date', /^Fri 8 Jan/);
  expect(bars()).toHaveLength(20);
  await choose('Date', 'Tue 12 Jan');
  await network.setOnline(true);
  await screen.findByText('Estimated from the last 8 Tuesdays');
});

test('a failure is not shown as missing history, and can be retried', async () => {
  network.intercept = async (request, send) =>
    request.url.includes('/forecast') ? new Response('Bad gateway', { status: 502 }) : send();
  await openForecast();
  await screen.findByText('This did not load');
  network.intercept = undefined;
  await press('Try again');
  await screen.findByTestId('queue-count');
});

test('its link opens the map on that store, with the live count', async () => {
  await openForecast();
  await choose('Store', /^Harajuku/);
  await press('Live count on the map');
  await layOutMap();
  await findMarker(/^Harajuku, 9 waiting, About \d+–\d+ min$/);
  expect(googleMap.camera?.center).toEqual({ latitude: town.harajuku.lat, longitude: town.harajuku.lon });
  expect(within(screen.getByTestId('chosen-store')).getByText('Harajuku')).toBeOnTheScreen();
});

(skipSharedData ? test.skip : test)('a real history goes in through the import route, and shows', async () => {
  const medians = await places.importGyms(demo(), 'G12', 1);
  expect(medians.size).toBeGreaterThan(20);
  await openForecast();
  await choose('Store', /^Gym G12/);
  await findSelect('Date, Mon 2 Feb');
  await choose('Time', '18:00');
  await screen.findByText('Expected at 18:00');
  expect(new Map(bars())).toEqual(medians);
});
