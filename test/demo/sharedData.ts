import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from './command.ts';

const FOLDER = join(PROJECT_ROOT, '..', 'shared', 'data');

/** Whether to skip a test whose outside need is absent. In CI nothing is skipped, so the test fails instead. */
export const skipsWithout = (isPresent: boolean): boolean => !isPresent && process.env.CI !== 'true';

export const skipSharedData = skipsWithout(existsSync(FOLDER));

/** A path among the public data sets that are kept beside the project. Call it inside a test, not while loading. */
export function sharedData(...parts: string[]): string {
  if (!existsSync(FOLDER)) throw new Error(`This test needs the public data sets in ${FOLDER}`);
  return join(FOLDER, ...parts);
}
