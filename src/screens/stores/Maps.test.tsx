import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PALETTES } from '#domain/palette';
import { choose, launchApp, openTab, press, quitApp, restartApp, startPhone, type, withDemo } from '../../../test/app';
import {
  findMarker,
  layOutMap,
  listedStores,
  markerLabels,
  moveMapTo,
  openMap,
  tapMarker,
} from '../../../test/app/map';
import { signIn } from '../../../test/app/visit';
import * as places from '../../../test/demo/places';
import { storage } from '../../../test/device/asyncStorage';
import { gps } from '../../../test/device/geolocation';
import { phoneLanguages } from '../../../test/device/localize';
import { googleMap } from '../../../test/device/maps';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';
import type { Settings } from '../../store/settings/profile';
import { settingsChanged } from '../../store/settings/slice';

const demo = withDemo();
let town: places.Town;

beforeAll(async () => {
  town = await places.createTown(demo());
  await places.answerInTown(demo(), town);
});

beforeEach(async () => {
  await places.countTown(demo(), town);
  gps.answer = places.NEAR_SHIBUYA;
});

afterEach(() => jest.restoreAllMocks());

async function launchWith(settings: Partial<Settings> = {}) {
  const store = await launchApp();
  await act(async () => void store.dispatch(settingsChanged(settings)));
  await openMap();
  await findMarker(/^Ebisu, 4 waiting, may be out of date$/);
  return store;
}

describe('the Stores tab', () => {
  test('pins show each state on Google’s map, and the list is nearest first', async () => {
    await launchWith();
    expect(markerLabels().sort()).toEqual([
      'Ebisu, 4 waiting, may be out of date',
      'Harajuku, 9 waiting',
      'Ikejiri, Closed',
      'Shibuya, 2 waiting',
      'Uehara, No count',
      'Your location',
    ]);
    expect(googleMap.camera?.center).toEqual({ latitude: 35.6605, longitude: 139.6975 });
    expect(listedStores()).toEqual(['Shibuya', 'Harajuku', 'Uehara', 'Ikejiri', 'Ebisu']);
    await waitFor(() => expect(screen.getByLabelText('Shibuya, 2 waiting')).toHaveProp('tracksViewChanges', false));
  });

  test('search matches names and addresses, whatever their width or case', async () => {
    await launchWith();
    await type('Search stores', ' ＪＩＮＧＵ shibuya');
    expect(listedStores()).toEqual(['Harajuku']);
  });

  test('"good for you" goes by the customer’s own gender, age band and style', async () => {
    await launchWith({ gender: 'male', ageBand: '30s', preferredStyle: 'short' });
    const row = await screen.findByRole('button', { name: /good for you/ });
    expect(within(row).getByText('Shibuya')).toBeOnTheScreen();
    expect(network.requests).toContain('GET /satisfaction?ageBand=30s&gender=male&style=short');
  });

  test('what the customer has not chosen is no filter', async () => {
    await launchWith({ gender: 'male', ageBand: '30s' });
    expect(within(await screen.findByRole('button', { name: /good for you/ })).getByText('Shibuya')).toBeOnTheScreen();
    expect(network.requests).toContain('GET /satisfaction?ageBand=30s&gender=male');
  });

  test('clearing a search brings the map back', async () => {
    await launchWith();
    await type('Search stores', 'ebisu');
    expect(screen.queryByTestId('store-map')).toBeNull();
    await press('Clear the search');
    expect(screen.getByTestId('store-map')).toBeOnTheScreen();
  });

  test('a row’s size may be reported after a search has taken the row away', async () => {
    await launchWith();
    await type('Search stores', 'shibuya');
    let cell = screen.getAllByTestId('store-row')[3]!;
    while (!cell.props.onLayout) cell = cell.parent!;
    const { onLayout } = cell.props;
    await type('Search stores', 'shibuya dogenzaka');
    expect(listedStores()).toEqual(['Shibuya']);
    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 90 } } })).not.toThrow();
  });

  test('in Japanese, stores go by their Japanese names, and either language finds them', async () => {
    phoneLanguages.tags = ['ja-JP'];
    await startPhone();
    await openTab('マップ');
    await layOutMap();
    await findMarker('原宿店、9人待ち');
    for (const query of ['あとれ', '４ー２０', 'ebisu']) {
      await type('店舗を検索', query);
      expect(listedStores()).toEqual(['アトレ恵比寿店']);
    }
  });

  test('a starred store leads the lists and opens in Forecast, also after a restart', async () => {
    await launchWith();
    await openTab('Forecast');
    await choose('Store', /^Uehara/);
    await openTab('Map');
    await press(/^Ebisu/);
    await press('Star this store');
    await press('Back');
    expect(listedStores().slice(0, 2)).toEqual(['Ebisu', 'Shibuya']);
    await openTab('Forecast');
    await screen.findByRole('button', { name: 'Store, Ebisu' });

    await restartApp();
    await openTab('Forecast');
    await press('Store, Ebisu');
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(/^Ebisu, Starred/);
  });

  test('a search goes with the account', async () => {
    await launchWith();
    await type('Search stores', 'ebisu');
    await signIn();
    await openTab('Me');
    await press('Sign out');
    await press('Yes, sign out');
    await openTab('Map');
    await waitFor(() => expect(screen.getByLabelText('Search stores')).toHaveProp('value', ''));
  });

  test('three happy answers from people like the customer earn no badge', async () => {
    await launchWith({ gender: 'female', ageBand: '20s', preferredStyle: 'long' });
    await tapMarker('Shibuya, 2 waiting');
    await screen.findByText('Big smile');
    expect(screen.queryByText('good for you', { includeHiddenElements: true })).toBeNull();
  });

  test('offline after a restart, stores and counts show with their time', async () => {
    await launchWith();
    await waitFor(() => expect(storage.written).toContain('copy/live'));
    await quitApp();
    network.online = false;
    await launchWith();
    await screen.findByText(/^Offline\. Last updated just now/);
    await tapMarker('Ebisu, 4 waiting, may be out of date');
    await screen.findByText('Updated 11:49 · 20 min ago');
    await screen.findByText('Satisfaction is unavailable offline.');
  });

  test.each([
    ['cut short', '[{"id":'],
    ['of another shape', '[{"id":"1"}]'],
  ])('a stored copy that is %s is dropped, and replaced once online', async (_, page) => {
    storage.rows.set('copy/stores', JSON.stringify({ version: 1, pages: 1, loadedAt: 0 }));
    storage.rows.set('copy/stores/0', page);
    network.online = false;
    await launchApp();
    await openTab('Map');
    await screen.findByText('You are offline');
    await network.setOnline(true);
    await waitFor(() => expect(JSON.parse(storage.rows.get('copy/stores/0')!)).toHaveLength(5));
  });
});

describe('location', () => {
  const atEbisu = { latitude: 35.6467, longitude: 139.7101 };

  test.each([
    ['denied', 'Nearest to Ebisu first · Location is not allowed'],
    ['timedOut', 'Nearest to Ebisu first · Finding you took too long'],
    ['unavailable', 'Nearest to Ebisu first · Location is off or unavailable'],
    ['silent', 'Nearest to Ebisu first'],
  ] as const)('when it is %s, the map and list start from the saved station', async (answer, line) => {
    gps.answer = answer;
    await launchWith(places.EBISU_STATION);
    await screen.findByText(line);
    expect(googleMap.camera?.center).toEqual(atEbisu);
    expect(listedStores().slice(0, 2)).toEqual(['Ebisu', 'Shibuya']);
  });

  test('with no station either, stores are by name and the map is fitted to them', async () => {
    gps.answer = 'unavailable';
    await launchWith();
    expect(listedStores()).toEqual(['Ebisu', 'Harajuku', 'Ikejiri', 'Shibuya', 'Uehara']);
    expect(markerLabels()).toHaveLength(5);
    expect(googleMap.camera).toMatchObject({ center: { latitude: expect.closeTo(35.6576, 3) }, zoom: 13 });
  });

  test('far from every store, the map opens on the stores, and goes to the customer when asked', async () => {
    gps.answer = { lat: 51.5, lon: -0.12 };
    await launchWith();
    expect(markerLabels()).toHaveLength(6);
    await press('Go to my location');
    expect(googleMap.camera?.center).toEqual({ latitude: 51.5, longitude: -0.12 });
  });

  test('allowed in Settings, it takes over on the way back', async () => {
    gps.answer = 'denied';
    await launchWith(places.EBISU_STATION);
    await press('Go to my location');
    await press('Settings');
    expect(system.settingsOpened).toBe(1);
    await system.toBackground();
    gps.answer = places.NEAR_SHIBUYA;
    await system.toForeground();
    await screen.findByText('Nearest to you first');
    expect(googleMap.camera?.center).toEqual({ latitude: 35.6605, longitude: 139.6975 });
  });

  test('one slow fix does not discard the known position, as a refusal does', async () => {
    await launchWith(places.EBISU_STATION);
    gps.answer = 'timedOut';
    await system.toForeground();
    expect(gps.requests).toHaveLength(2);
    expect(screen.getByText('Nearest to you first')).toBeOnTheScreen();
    expect(markerLabels()).toContain('Your location');
    gps.answer = 'denied';
    await system.toForeground();
    await screen.findByText('Nearest to Ebisu first · Location is not allowed');
  });

  test('with location refused, a new station is where the maps and Forecast start from', async () => {
    gps.answer = 'denied';
    const store = await launchWith(places.EBISU_STATION);
    await openTab('Forecast');
    await choose('Store', /^Shibuya/);
    await press('Live count on the map');
    await moveMapTo({ ...town.ikejiri, zoom: 16 });
    const station = { stationName: 'Yoyogi-Uehara, Tokyo', stationLat: 35.669, stationLon: 139.68 };
    await act(async () => void store.dispatch(settingsChanged(station)));

    const atStation = { latitude: 35.669, longitude: 139.68 };
    expect(googleMap.camera?.center).toEqual(atStation);
    expect(screen.queryByTestId('chosen-store')).toBeNull();
    await openMap('Satisfaction');
    expect(googleMap.camera?.center).toEqual(atStation);

    await moveMapTo({ ...town.ikejiri, zoom: 16 });
    await press('Go to my location');
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
    await press('Go to my location');
    await screen.findByText(/^The map is at Yoyogi-Uehara\./);
    await press('Cancel');
    await openTab('Forecast');
    await screen.findByRole('button', { name: 'Store, Uehara' });
  });

  test('a late fix does not take the map away from where the customer has put it', async () => {
    gps.answer = 'timedOut';
    await launchWith(places.EBISU_STATION);
    await moveMapTo({ ...town.uehara, zoom: 16 });
    gps.answer = places.NEAR_SHIBUYA;
    await system.toForeground();
    await screen.findByText('Nearest to you first');
    expect(googleMap.camera?.center).toEqual(atEbisu);
    expect(markerLabels().sort()).toEqual(['Uehara, No count', 'Your location']);
  });
});

test('without a Maps key the map is never mounted, and the list serves', async () => {
  await launchApp({ hasMapsKey: false });
  await openTab('Map');
  await press(/^Harajuku/);
  await screen.findByText('Opening hours');
  expect(screen.queryByTestId('store-map', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Show only the list', includeHiddenElements: true })).toBeNull();
});

test('acceptance 10: a store with 3 matching answers has a grey marker', async () => {
  await launchWith();
  await openMap('Satisfaction');
  await findMarker('Shibuya, Big smile');
  expect(screen.getAllByTestId('google-map', { includeHiddenElements: true })).toHaveLength(1);

  await choose('Gender', 'Female');
  const marker = await findMarker('Shibuya, Not enough answers');
  const [face] = within(marker).getAllByText(/./u, { includeHiddenElements: true });
  expect(face).toHaveStyle({ color: PALETTES.light.inkSoft });
  await findMarker('Harajuku, Frown');
  await press('What the faces mean');
  expect(screen.getByText(/^Grey: not enough answers/)).toBeOnTheScreen();
  await press('Close');
});

test('faces that failed to load are not passed off as grey, or as another filter’s', async () => {
  await launchWith();
  await openMap('Satisfaction');
  await findMarker('Shibuya, Big smile');
  network.intercept = async () => new Response('', { status: 503 });
  await choose('Age', '30s');
  await screen.findByText('Satisfaction did not load.');
  await findMarker('Shibuya, Satisfaction not loaded');
  network.intercept = undefined;
  await press('Try again');
  await findMarker('Harajuku, Not enough answers');
});

test('faces that were loaded are still there offline, after the app has been away', async () => {
  await launchWith();
  await openMap('Satisfaction');
  await findMarker('Shibuya, Big smile');
  await system.toBackground();
  await network.setOnline(false);
  await system.toForeground();
  await screen.findByText(/^Offline\. Last updated/);
  expect(markerLabels()).toContain('Shibuya, Big smile');
});

describe('Store detail', () => {
  test('acceptance 12: a count from 20 minutes ago "may be out of date"', async () => {
    await launchWith();
    await tapMarker(/^Ebisu, 4 waiting, may be out of date$/);
    await screen.findByText('Updated 11:49 · 20 min ago');
    expect(screen.getByText('may be out of date')).toBeOnTheScreen();
  });

  test('shows the store, and leads to directions and its forecast', async () => {
    await launchWith();
    await tapMarker('Shibuya, 2 waiting');
    expect(googleMap.openBubble).toBeUndefined();
    await screen.findByText('Big smile');
    for (const text of [
      '1-2-3 Dogenzaka, Shibuya',
      '500 m from you · 4 seats',
      'until 20:00',
      'Updated 12:10 · just now',
      'Friday (today)',
      'Closed on Wed 13 Jan',
      'Also closed: Thu 11 Feb',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText('may be out of date')).toBeNull();

    await press('Directions');
    expect(system.openedUrls).toEqual(['https://www.google.com/maps/dir/?api=1&destination=35.6575,139.7016']);
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    await press('Directions');
    await screen.findByText('No app on this device could open the directions.');
    await press('Forecast for this store');
    await screen.findByRole('button', { name: 'Store, Shibuya' });
  });

  test('a closed store says so above its last count', async () => {
    await launchWith();
    await tapMarker('Ikejiri, Closed');
    await screen.findByText('opens 10:00 tomorrow');
    expect(screen.getAllByText(/^(Closed|Last count|Updated .*)$/).map(({ props }) => props.children)).toEqual([
      'Closed',
      'Last count',
      'Updated 11:49 · 20 min ago',
    ]);
  });
});
