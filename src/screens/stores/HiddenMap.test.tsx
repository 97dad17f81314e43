import { screen } from '@testing-library/react-native';
import { launchApp, openTab, press, withDemo } from '../../../test/app';
import { findMarker, moveMapTo, openMap, tapMarker } from '../../../test/app/map';
import * as places from '../../../test/demo/places';
import { gps } from '../../../test/device/geolocation';
import { googleMap } from '../../../test/device/maps';

const demo = withDemo();
const nativeMap = () => screen.queryByTestId('google-map', { includeHiddenElements: true });

test('Google’s map is mounted only while it is in front, and comes back with its pins where it was left', async () => {
  const { harajuku } = await places.createTown(demo());
  const center = { latitude: expect.closeTo(harajuku.lat, 4), longitude: expect.closeTo(harajuku.lon, 4) };
  gps.answer = places.NEAR_SHIBUYA;
  await launchApp();
  await openMap();
  await findMarker(/^Harajuku/);
  await moveMapTo({ lat: harajuku.lat, lon: harajuku.lon, zoom: 16 });

  await openTab('Me');
  expect(nativeMap()).toBeNull();
  await openTab('Map');
  await tapMarker(/^Harajuku/);
  expect(googleMap.camera).toMatchObject({ center, zoom: expect.closeTo(16, 1) });

  await screen.findByText('Opening hours');
  expect(nativeMap()).toBeNull();
  await press('Back');
  await findMarker(/^Harajuku/);
});
