import { PermissionsAndroid, Platform } from 'react-native';
import { gps } from '../../../test/device/geolocation';
import { location } from './location';

const HERE = { lat: 35.658, lon: 139.7016 };

afterEach(() => jest.restoreAllMocks());

test('asks for a recent fix, and gives up after ten seconds', async () => {
  gps.answer = HERE;
  expect(await location.locate({ mayAsk: true })).toEqual({ point: HERE });
  expect(gps.requests).toEqual([{ timeout: 10_000, maximumAge: 120_000, enableHighAccuracy: false }]);
});

test.each(['denied', 'unavailable', 'timedOut'] as const)('reports %s', async (failure) => {
  gps.answer = failure;
  expect(await location.locate({ mayAsk: true })).toEqual({ failure });
});

test('on Android, someone who refused sees the dialog again only when it may be shown', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const isGranted = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  gps.answer = HERE;
  expect(await location.locate({ mayAsk: false })).toEqual({ failure: 'denied' });
  expect(gps.requests).toEqual([]);

  expect(await location.locate({ mayAsk: true })).toEqual({ point: HERE });
  isGranted.mockResolvedValue(true);
  expect(await location.locate({ mayAsk: false })).toEqual({ point: HERE });
});
