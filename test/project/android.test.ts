import { existsSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { LANGUAGES } from '#domain/languages';
import { PALETTES } from '#domain/palette';
import {
  APP_ID,
  importedNativeLibraries,
  inPhoneCode,
  LIBRARY_NEEDS,
  NATIVE_SETTINGS,
  neededOn,
  read,
} from './sources.ts';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
const parse = (path: string) => parser.parse(read(`${MAIN}/${path}`), true);

const { manifest } = parse('AndroidManifest.xml');
const gradle = read('android/app/build.gradle');
const activity = read(`${MAIN}/java/${APP_ID.replaceAll('.', '/')}/MainActivity.kt`);
const metaData = Object.fromEntries(manifest.application['meta-data'].map(({ name, value }) => [name, value]));

test('each native library that the app imports has its needs stated', () => {
  expect(importedNativeLibraries.filter((name) => !LIBRARY_NEEDS[name])).toEqual([]);
});

test('the manifest asks for the permissions that the code uses, and no others', () => {
  const asked = manifest['uses-permission'].filter(({ node }) => node !== 'remove');
  expect(asked.map(({ name }) => name.replace('android.permission.', '')).sort()).toEqual(neededOn('android'));
});

test('nothing leaves the phone in a backup or a transfer to another', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
  const everything = {
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  };
  expect(parse('res/xml/data_extraction_rules.xml')['data-extraction-rules']).toEqual({
    'cloud-backup': everything,
    'device-transfer': everything,
  });
});

test('the system offers each of the app’s languages', () => {
  expect(manifest.application.localeConfig).toBe('@xml/locales_config');
  expect(parse('res/xml/locales_config.xml')['locale-config'].locale.map(({ name }) => name)).toEqual(LANGUAGES);
});

test('a sign-in link opens the running app', () => {
  const { launchMode, 'intent-filter': filters } = manifest.application.activity;
  expect(launchMode).toBe('singleTask');
  expect(filters).toContainEqual({
    autoVerify: 'true',
    action: { name: 'android.intent.action.VIEW' },
    category: [{ name: 'android.intent.category.DEFAULT' }, { name: 'android.intent.category.BROWSABLE' }],
    data: { scheme: 'https', host: '${signInHost}', pathPrefix: '/__/auth/links' },
  });
  expect(gradle).toMatch(/signInHost\s*: ".*firebaseProjectId}\.firebaseapp\.com"/);
  expect(gradle).toContain(`applicationId "${APP_ID}"`);
});

test('each key that the build reads is in the example file, empty, and reaches the manifest', () => {
  const example = read('android/keys.example.properties');
  const keys = [...gradle.matchAll(/key\("(\w+)"\)/g)].map(([, name]) => name);
  expect(keys).toContain('API_HOST');
  for (const key of keys) expect(example).toMatch(new RegExp(`^${key}=$`, 'm'));
  expect(metaData).toMatchObject({
    'com.google.android.geo.API_KEY': '${mapsApiKey}',
    'com.bugsnag.android.API_KEY': '${bugsnagApiKey}',
  });
  expect(gradle).toMatch(/mapsApiKey\s*: key\("MAPS_API_KEY"\)/);
  expect(gradle).toMatch(/bugsnagApiKey\s*: key\("BUGSNAG_API_KEY"\)/);
});

test('only a debug build is given the demo and plain HTTP', () => {
  const debugBlock = /debug \{[^}]*\}/;
  expect(debugBlock.exec(gradle)?.[0]).toContain('key("DEMO_HOST")');
  expect(gradle.replace(debugBlock, '')).not.toContain('key("DEMO_HOST")');
  // React Native's Gradle plugin fills this in, with false for a release.
  expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
});

test('the activity starts the registered component with the props that it expects', () => {
  expect(activity).toContain(`= "${JSON.parse(read('app.json')).name}"`);
  expect([...activity.matchAll(/put\w+\("(\w+)"/g)].map(([, name]) => name)).toEqual(NATIVE_SETTINGS);
});

test('the icon and fonts that the code names are packaged', () => {
  expect(parse(`res/drawable/${inPhoneCode(/smallIcon: '(\w+)'/)}.xml`)).toHaveProperty('vector');
  expect(existsSync(`assets/fonts/${inPhoneCode(/DISPLAY_FONT = '([^']+)'/)}.ttf`)).toBe(true);
  expect(gradle).toContain('assets.srcDirs += rootProject.file("../assets")');
  expect(gradle).toContain(`"${inPhoneCode(/from 'react-native-vector-icons\/([A-Z]\w+)'/)}.ttf"`);
});

test.each([
  ['values', PALETTES.light],
  ['values-night', PALETTES.dark],
])('the colours in %s are the theme’s', (folder, { paper, accent }) => {
  const colors = parse(`res/${folder}/colors.xml`).resources.color.map((color) => [color.name, color['#text']]);
  expect(Object.fromEntries(colors)).toMatchObject({ paper, accent });
});

test('the handler for notifications is set in a start that mounts nothing', () => {
  // Metro defers every import that binds a name, so only a bare one runs at once.
  const loadedAtOnce = [...read('index.js').matchAll(/^import '\.\/(.+)';$/gm)].map(([, path]) => read(`${path}.ts`));
  expect(loadedAtOnce.join('\n')).toMatch(/^notifee\.onBackgroundEvent\(/m);
});
