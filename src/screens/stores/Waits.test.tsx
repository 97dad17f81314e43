import { screen, waitFor, within } from '@testing-library/react-native';
import type { LiveCount, Outlook } from '#domain/api/waits';
import { choose, launchApp, openTab, press, quitApp, type, withDemo } from '../../../test/app';
import { restoreDeviceImage } from '../../../test/app/deviceImage';
import { findMarker, listedStores, openMap, tapMarker } from '../../../test/app/map';
import { setLiveCount } from '../../../test/demo';
import * as places from '../../../test/demo/places';
import { storage } from '../../../test/device/asyncStorage';
import { gps } from '../../../test/device/geolocation';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';

const demo = withDemo();
let town: places.Town;

beforeAll(async () => {
  town = await places.createTown(demo());
  await places.importUsualWeeks(demo(), town.shibuya.code, places.EVERY_DAY);
  await places.keepHoliday(demo(), town.shibuya);
});

beforeEach(async () => {
  await places.countTown(demo(), town);
  gps.answer = places.NEAR_SHIBUYA;
});

afterEach(() => jest.restoreAllMocks());

const row = (name: string) => screen.getAllByTestId('store-row').find((each) => within(each).queryByText(name))!;
const at = (dayAndTime: string) => demo().setClock(`2027-01-${dayAndTime.replace(' ', 'T')}:00+09:00`);

async function minutesAt(store: { id: string }) {
  const { minutes } = await demo().call<LiveCount>('GET', `/stores/${store.id}/live`);
  return `About ${minutes!.low}–${minutes!.high} min`;
}

async function launchOnMap(marker: string | RegExp) {
  await launchApp();
  await openMap();
  await findMarker(marker);
}

describe('minutes', () => {
  test('stand beside the count on the row, Store detail and the chosen pin, and follow the stylists at work', async () => {
    await setLiveCount(demo(), town.shibuya, 2, 1);
    const minutes = await minutesAt(town.shibuya);
    await launchOnMap('Shibuya, 2 waiting');
    // Four seats would make it Quiet.
    expect(row('Shibuya')).toHaveTextContent(new RegExp(`${minutes}2 waitingBusy$`));
    expect(row('Ebisu')).toHaveTextContent(/[^n]4 waiting20 min agomay be out of date$/);

    await tapMarker('Shibuya, 2 waiting');
    expect(await screen.findByTestId('queue-count')).toHaveTextContent(
      `If you take a ticket nowBusy${minutes}2 people waiting1 stylist cutting`,
    );
    await press('Back');
    expect(await findMarker(`Shibuya, 2 waiting, ${minutes}`)).toHaveTextContent(/2\d+–\d+ minShibuya$/);
    await setLiveCount(demo(), town.shibuya, 2, null);
  });

  test('go, while the count stays, when the phone is offline or they were kept from earlier', async () => {
    await launchOnMap('Harajuku, 9 waiting');
    expect(row('Harajuku')).toHaveTextContent(/About/);
    await network.setOnline(false);
    expect(screen.queryByText(/^About/)).toBeNull();
    expect(row('Harajuku')).toHaveTextContent(/9 waitingBusy · just now$/);
    await network.setOnline(true);
    await waitFor(() => expect(row('Harajuku')).toHaveTextContent(/About/));

    await quitApp();
    const kept = JSON.parse(storage.rows.get('copy/live')!);
    storage.rows.set('copy/live', JSON.stringify({ ...kept, loadedAt: kept.loadedAt - 5 * 60_000 }));
    let answer = () => {};
    const slowLine = new Promise<void>((resolve) => (answer = resolve));
    network.intercept = (request, send) => (request.url.endsWith('/live') ? slowLine.then(send) : send());
    await launchOnMap('Harajuku, 9 waiting');
    expect(screen.queryByText(/^About/)).toBeNull();
    answer();
    await waitFor(() => expect(row('Harajuku')).toHaveTextContent(/About/));
  });

  test('a count that 1.0.0 kept opens offline, without them', async () => {
    restoreDeviceImage('1.0.0');
    network.online = false;
    await launchOnMap('Shibuya, 7 waiting');
    await tapMarker('Shibuya, 7 waiting');
    expect(await screen.findByTestId('queue-count')).toHaveTextContent('Waiting nowBusy7 people waiting');
  });
});

test('Soonest goes by the walk plus the wait, and leaves out what would be shut on arrival', async () => {
  await setLiveCount(demo(), town.shibuya, 20);
  await setLiveCount(demo(), town.harajuku, 0);
  await launchOnMap('Shibuya, 20 waiting');
  await press('Soonest cut first', 'checkbox');
  expect(listedStores().slice(0, 2)).toEqual(['Harajuku', 'Shibuya']);
  expect(row('Harajuku')).toHaveTextContent(/25 min walk.*Cut in about \d+ min/);
  expect(listedStores()).not.toContain('Ikejiri');
  await type('Search stores', 'ikejiri');
  expect(listedStores()).toEqual(['Ikejiri']);
  await press('Clear the search');

  // Eight minutes' walk from Shibuya, which is open now and takes its last customer at 19:40.
  await at('08 19:37');
  await system.toForeground();
  await screen.findByText('No store that you could walk to would be open on arrival.');
  await press('Show all stores');
  expect(row('Shibuya')).toHaveTextContent(/Open, last entry 19:40/);
});

test('Store detail shows the next two hours, and says when a later time is clearly better', async () => {
  await at('08 12:40');
  await setLiveCount(demo(), town.shibuya, 7);
  const { slots } = await demo().call<Outlook>('GET', `/stores/${town.shibuya.id}/outlook`);
  expect(slots.map(({ time }) => time)).toEqual(['13:00', '13:30', '14:00', '14:30']);
  await launchOnMap('Shibuya, 7 waiting');
  await tapMarker('Shibuya, 7 waiting');
  await screen.findByText(/^Better at (13:30|14:00|14:30): .*, against 7 (waiting )?now\.$/);
  for (const { time, waiting } of slots) {
    expect(screen.getByRole('img', { name: new RegExp(`^${time}, about ${waiting} waiting`) })).toBeOnTheScreen();
  }
  await network.setOnline(false);
  expect(screen.queryByText('Next two hours')).toBeNull();
});

test('yesterday’s count is on no pin or row, and Store detail says what it is', async () => {
  await at('09 10:05');
  await launchOnMap('Harajuku, No count');
  await waitFor(() => expect(storage.written).toContain('copy/live'));
  expect(row('Harajuku')).toHaveTextContent(/No count$/);
  await tapMarker('Harajuku, No count');
  expect(await screen.findByTestId('queue-count')).toHaveTextContent(
    'Last count9 people waitingNo count since opening',
  );
});

test('a holiday’s hours and the last entry decide what is open, offline too, and Forecast names the day', async () => {
  await at('11 16:45');
  await launchOnMap('Shibuya, Entry closed');
  await waitFor(() => expect(storage.written).toContain('copy/holidays'));
  await quitApp();
  network.online = false;
  await launchOnMap('Shibuya, Entry closed');
  await tapMarker('Shibuya, Entry closed');
  await screen.findByText('12:00 – 17:00');
  expect(
    screen.getByText(/^Last entry is 20 minutes before closing\.\sPublic holidays: 12:00 – 17:00/),
  ).toBeOnTheScreen();

  await quitApp();
  await network.setOnline(true);
  await demo().setClock(places.FRIDAY_NOON);
  await launchApp();
  await openTab('Forecast');
  await screen.findByTestId('queue-count');
  expect(screen.queryByText(/public holiday/)).toBeNull();
  await choose('Date', 'Mon 11 Jan, Public holiday');
  await screen.findByText(/^Mon 11 Jan is a public holiday \(成人の日\)\. The bars show an ordinary Monday/);
  await waitFor(() => expect(screen.getAllByRole('img', { name: /waiting, likely/ })).toHaveLength(10));
});
