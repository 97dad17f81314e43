import once from 'lodash/once.js';
import { join } from 'node:path';
import { Tinypool } from 'tinypool';
import { PACKAGE_ROOT } from '../../packageRoot.ts';
import type * as jobs from './jobs.ts';

type Jobs = typeof jobs;

/** The built file, also when the rest runs from source: on Node 20 a thread cannot load TypeScript. */
const filename = join(PACKAGE_ROOT, 'dist/server/jobs.js');

/** One thread, started on first use. Its jobs share time, so a long one does not hold up the feed. */
const pool = once(
  () =>
    new Tinypool({
      minThreads: 1,
      maxThreads: 1,
      concurrentTasksPerWorker: 100,
      resourceLimits: { maxYoungGenerationSizeMb: 12 },
    }),
);

/** Does a computation off the thread that answers requests. Its argument and result are copied, so keep them small. */
export function inWorker<Name extends keyof Jobs>(
  name: Name,
  given: Parameters<Jobs[Name]>[0],
): ReturnType<Jobs[Name]> {
  // Named for each job, since a pool that fails to load its own file leaves later jobs waiting for good.
  return pool().run(given, { filename, name }) as ReturnType<Jobs[Name]>;
}
