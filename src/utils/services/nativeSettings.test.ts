import { configFromNative } from './nativeSettings';

const settings = {
  apiUrl: 'https://api.example.com/',
  emulatorUrl: 'http://localhost:3000',
  bugsnagKey: '',
  hasMapsKey: false,
};

test('a debug build may use the emulator, and a release build ignores it', () => {
  expect(configFromNative(settings, true).emulators?.authUrl).toBe('http://localhost:3000');
  expect(configFromNative(settings, false)).toMatchObject({ apiUrl: 'https://api.example.com', emulators: null });
});

test('a release build refuses plain HTTP', () => {
  expect(() => configFromNative({ ...settings, apiUrl: 'http://api.example.com' }, false)).toThrow('https://');
});
