import { expect, test } from 'vitest';
import { hermesGaps } from './hermesGaps.ts';

const undeclared = (name: string) => `b.js:2:3: warning: the variable "${name}" was not declared in function "f"\n`;

test('names the methods, Intl parts and globals that Hermes lacks', () => {
  const bundle = 'a.toSorted(); Array.fromAsync(a); new Intl.Segmenter();\n  indexedDB.open()';
  expect(hermesGaps(bundle, undeclared('indexedDB'))).toEqual([
    { api: '.toSorted', line: 0, column: 1 },
    { api: '.fromAsync', line: 0, column: 19 },
    { api: 'Intl.Segmenter', line: 0, column: 38 },
    { api: 'indexedDB', line: 1, column: 2 },
  ]);
});

test('lets through what Hermes has, and what React Native installs', () => {
  const bundle =
    "a.at(-1).splice(1).join(); JSON.parse(a); new Intl.NumberFormat(); polyfillGlobal('Blob', load); new Blob()";
  expect(hermesGaps(bundle, undeclared('Blob'))).toEqual([]);
});
