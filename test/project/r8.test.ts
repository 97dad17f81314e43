// Holds R8's keep rules against the sources of the linked libraries. Only a release build on a phone can prove them.
import { expect, test } from 'vitest';
import { filesIn, linkedLibraries, textOf } from './libraries.ts';
import { read } from './sources.ts';

const libraries = linkedLibraries();
const captured = (text: string, pattern: RegExp) => [...new Set([...text.matchAll(pattern)].map(([, part]) => part))];

test('a release is shrunk, optimised and obfuscated, and keeps the resources that are looked up by name', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toMatch(
    /release \{[^}]*minifyEnabled true\s+proguardFiles \S+"proguard-android-optimize.txt"\), "proguard-rules.pro"/,
  );
  expect(gradle).not.toContain('shrinkResources');
});

test('the classes that are kept whole are those that the libraries name from C++', () => {
  const cpp = textOf(libraries.flatMap(({ root }) => filesIn(root, /\.(cpp|hpp|h)$/)));
  const named = captured(cpp, /"L?((?:com|io|app|org|androidx)\/[\w/]+)/g).map((name) => name.replaceAll('/', '.'));
  const kept = captured(read('android/app/proguard-rules.pro'), /^-keep(?:,\w+)? class (\S+) \{ \*; \}$/gm);
  const covers = (rule: string, name: string) =>
    rule.endsWith('**') ? name.startsWith(rule.slice(0, -2)) : rule === name;

  expect(named.filter((name) => !kept.some((rule) => covers(rule, name)))).toEqual([]);
  expect(kept.filter((rule) => !named.some((name) => covers(rule, name)))).toEqual([]);
});

test('each method that a library calls by reflection is kept', () => {
  const KEPT_BY_OTHERS = {
    // R8 renames nothing of Android's own, nor what overrides it.
    android: ['get', 'onAttachedToWindow'],
    notifee: [
      'addReactInstanceEventListener',
      'getBridgelessEnabled',
      'getCurrentReactContext',
      'removeReactInstanceEventListener',
      'start',
    ],
    gestureHandler: ['setHasChildPressedStateDelay'],
  };
  const jvm = textOf(libraries.flatMap(({ platforms }) => filesIn(platforms.android.sourceDir, /\.(java|kt)$/)));
  const called = captured(jvm, /\.get(?:Declared)?Method\(\s*"(\w+)"/g);
  const keptHere = captured(read('android/app/proguard-rules.pro'), /^-keepclassmembers .* (\w+)\(/gm);
  expect(called.sort()).toEqual([...keptHere, ...Object.values(KEPT_BY_OTHERS).flat()].sort());
});
