import { screen, waitFor } from '@testing-library/react-native';
import type { StoreList } from '#domain/api/stores';
import { launchApp, quitApp, withDemo } from '../../../test/app';
import { findMarker, markerLabels, moveMapTo, openMap, tapMarker } from '../../../test/app/map';
import { setLiveCount } from '../../../test/demo';
import { importChain } from '../../../test/demo/places';
import { storage } from '../../../test/device/asyncStorage';
import { gps } from '../../../test/device/geolocation';
import { googleMap } from '../../../test/device/maps';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';

const demo = withDemo();
const CENTRE = { lat: 35.68, lon: 139.7 };
const TABLET = { width: 640, height: 900 };
const ANDROID_ROW_BYTES = 2_000_000;

describe.each([600, 6000])('with %i stores', (count) => {
  let stores: StoreList['stores'];
  const storeNamed = (name: string) => stores.find((store) => store.name === name)!;

  beforeAll(async () => {
    await importChain(demo(), count);
    await waitFor(async () => {
      ({ stores } = await demo().call<StoreList>('GET', '/stores'));
      expect(stores).toHaveLength(count);
    });
  });

  beforeEach(async () => {
    await setLiveCount(demo(), storeNamed('Store 0'), 1);
    gps.answer = CENTRE;
    await launchApp();
  });

  test('at most 150 markers are mounted at any zoom, and together they hold every store', async () => {
    await openMap('Map', TABLET);
    for (let zoom = 15; zoom >= 7; zoom--) await moveMapTo({ ...CENTRE, zoom }, TABLET);
    expect(googleMap.mostMarkersAtOnce).toBeGreaterThan(60);
    expect(googleMap.mostMarkersAtOnce).toBeLessThanOrEqual(150);
    const held = markerLabels().map((label) => Number(/^Group of (\d+)/.exec(label)?.[1] ?? label.startsWith('Store')));
    expect(held.reduce((sum, each) => sum + each)).toBe(count);

    await tapMarker(markerLabels().find((label) => label.startsWith('Group')) as string);
    expect(googleMap.camera?.zoom).toBeGreaterThan(7);
  });

  test('a refresh renders only the marker that changed, and does not store the stores again', async () => {
    await openMap('Map', TABLET);
    await moveMapTo({ ...CENTRE, zoom: 14 }, TABLET);
    await findMarker('Store 0, 1 waiting');
    const isAtRest = () => screen.getAllByTestId('google-marker').every(({ props }) => !props.tracksViewChanges);
    await waitFor(() => expect(isAtRest()).toBe(true));
    expect(markerLabels().length).toBeGreaterThan(20);

    await setLiveCount(demo(), storeNamed('Store 0'), 8);
    googleMap.markerUpdates = [];
    storage.written = [];
    await system.toForeground();
    await findMarker('Store 0, 8 waiting');
    await waitFor(() => expect(storage.written).toEqual(expect.arrayContaining(['copy/stores', 'copy/live/0'])));
    await waitFor(() => expect(isAtRest()).toBe(true));

    // Once to draw the new count, and once to stop drawing.
    expect(googleMap.markerUpdates).toEqual([storeNamed('Store 0').id, storeNamed('Store 0').id]);
    expect(storage.written.filter((key) => key.startsWith('copy/stores/'))).toEqual([]);
  });

  test('the copy on the device has no row that Android could not read, and opens offline', async () => {
    await openMap();
    await findMarker('Store 0, 1 waiting');
    await waitFor(() => expect(storage.written).toEqual(expect.arrayContaining(['copy/stores', 'copy/live'])));
    expect(Math.max(...[...storage.rows.values()].map((row) => Buffer.byteLength(row)))).toBeLessThan(
      ANDROID_ROW_BYTES,
    );

    await quitApp();
    network.online = false;
    const store = await launchApp();
    await openMap();
    await findMarker('Store 0, 1 waiting');
    expect(store.getState().stores.list?.data).toEqual(stores);
  });
});
