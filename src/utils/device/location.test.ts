import { PermissionsAndroid, Platform } from 'react-native';
import { gps } from '../../../test/device/geolocation';
import { location } from './location';

const HERE = { lat: 35.658, lon: 139.7016 };

afterEach(() => jest.restoreAllMocks());

// First, since iOS asks once in a process.
test('on iOS, the time for a fix starts once the question has been answered', async () => {
  let answer!: () => void;
  gps.question = new Promise((resolve) => (answer = resolve));
  gps.answer = HERE;
  const located = location.locate({ mayAsk: true });
  await new Promise(setImmediate);
  expect(gps.requests).toEqual([]);
  answer();
  expect(await located).toEqual({ point: HERE });
});

test('asks for a recent fix, and gives up after ten seconds', async () => {
  gps.answer = HERE;
  expect(await location.locate({ mayAsk: true })).toEqual({ point: HERE });
  expect(gps.requests).toEqual([{ timeout: 10_000, maximumAge: 120_000, enableHighAccuracy: false }]);
});

test.each(['denied', 'unavailable', 'timedOut'] as const)('reports %s', async (failure) => {
  gps.answer = failure;
  expect(await location.locate({ mayAsk: true })).toEqual({ failure });
});

describe('on Android', () => {
  const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';

  /** The customer answers every dialog by granting these. */
  function customerGrants(choice: string[]) {
    let granted: string[] = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => granted.includes(name));
    gps.answer = HERE;
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
      granted = choice;
      return Object.fromEntries(names.map((name) => [name, choice.includes(name) ? 'granted' : 'denied'])) as any;
    });
  }

  test('someone who chose Approximate is found, and never asked again', async () => {
    const dialog = customerGrants([APPROXIMATE]);
    for (const mayAsk of [true, true, false]) expect(await location.locate({ mayAsk })).toEqual({ point: HERE });
    expect(dialog).toHaveBeenCalledTimes(1);
    expect(gps.asksByItself).toBe(false);
  });

  test('someone who refused sees the dialog again only when it may be shown', async () => {
    const dialog = customerGrants([]);
    for (const mayAsk of [true, false, true]) expect(await location.locate({ mayAsk })).toEqual({ failure: 'denied' });
    expect(dialog).toHaveBeenCalledTimes(2);
    expect(gps.requests).toEqual([]);
  });
});
