import { dirname } from 'node:path/posix';

/** Each source file and test, with the files that import it. */
export type Importers = Map<string, string[]>;

const isTest = (file: string): boolean => /\.(test\.tsx?|spec\.ts)$/.test(file);

/** The console's screens are tested in a browser, by the spec that is named after their folder. */
function isBeside(file: string, test: string): boolean {
  const feature = /^console\/screens\/([^/]+)\//.exec(file)?.[1];
  return dirname(test) === dirname(file) || test === `e2e/console/${feature}.spec.ts`;
}

/**
 * For each changed file, the tests beside it or that import it; with none, those of the files that import it, and so
 * on. Tests run the whole app or server, so following every import would choose them all.
 */
export function nearestTests(changed: string[], importers: Importers): string[] {
  const tests = [...importers.keys()].filter(isTest);
  const importersOf = (file: string): string[] => importers.get(file) ?? [];

  function around(files: string[], seen: Set<string>): string[] {
    const found = tests.filter((test) =>
      files.some((file) => isBeside(file, test) || importersOf(file).includes(test)),
    );
    const next = files.flatMap(importersOf).filter((file) => !seen.has(file) && seen.add(file));
    return found.length > 0 || next.length === 0 ? found : around(next, seen);
  }

  const known = changed.filter((file) => importers.has(file));
  return [...new Set(known.flatMap((file) => (isTest(file) ? file : around([file], new Set([file])))))].sort();
}
