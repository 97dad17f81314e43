import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** A file among the real inputs, which lie beside the project. Tests run from the project's root. */
export const sharedData = (path: string): string => resolve('../shared/data', path);

/** Tests that read those files are skipped without them, except in CI, where they run and fail. */
export const skipWithoutSharedData = !existsSync(sharedData('')) && process.env.CI !== 'true';
