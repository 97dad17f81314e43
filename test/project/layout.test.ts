import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { read } from './sources.ts';

const locked: [string, string][] = Object.entries<{ version: string }>(
  JSON.parse(read('package-lock.json')).packages,
).map(([path, { version }]) => [path.split('node_modules/').pop()!, version]);

test('src holds its five folders and nothing else', () => {
  expect(readdirSync('src').sort()).toEqual(['components', 'navigators', 'screens', 'store', 'utils']);
});

test('React Native Firebase is at exactly 26.4.0', () => {
  expect(locked.filter(([name]) => name.startsWith('@react-native-firebase/'))).toEqual(
    ['app', 'auth', 'messaging', 'storage'].map((name) => [`@react-native-firebase/${name}`, '26.4.0']),
  );
});

test('Bugsnag is at version 8', () => {
  // Bugsnag 8 depends on these two, which have version lines of their own.
  const bugsnag = locked.filter(([name]) => /^@bugsnag\/(?!cuid$|safe-json-stringify$)/.test(name));
  expect(bugsnag.map(([name]) => name)).toEqual(expect.arrayContaining(['@bugsnag/js', '@bugsnag/react-native']));
  expect(bugsnag.filter(([, version]) => !version.startsWith('8.'))).toEqual([]);
});
