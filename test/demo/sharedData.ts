import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from './command.ts';

const FOLDER = join(PROJECT_ROOT, '..', 'shared', 'data');

/** Whether to skip a test whose program is not installed. CI installs them, so there the test fails instead. */
export const skipsWithout = (isPresent: boolean): boolean => !isPresent && process.env.CI !== 'true';

/** The data sets are no part of the project, so a lone clone skips their tests, in CI too. */
export const skipSharedData = !existsSync(FOLDER);

/** A path among the public data sets that are kept beside the project. Call it inside a test, not while loading. */
export function sharedData(...parts: string[]): string {
  if (!existsSync(FOLDER)) throw new Error(`This test needs the public data sets in ${FOLDER}`);
  return join(FOLDER, ...parts);
}
