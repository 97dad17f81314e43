import once from 'lodash/once.js';
import { join } from 'node:path';
import type { MessagePort } from 'node:worker_threads';
import { Tinypool } from 'tinypool';
import { Outage } from '../../adapters/outage.ts';
import type { OpenDatabase } from '../../db/database.ts';
import { PACKAGE_ROOT } from '../../packageRoot.ts';
import type * as jobs from './jobs.ts';
import type { Transactions } from './transactions.ts';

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
      // They would stop the idle thread's event loop, which must hear of a connection that has closed.
      useAtomics: false,
      resourceLimits: { maxYoungGenerationSizeMb: 12 },
    }),
);

/** Does a computation off the thread that answers requests. Its argument and result are copied, so keep them small. */
export function inWorker<Name extends keyof Jobs>(
  name: Name,
  given: Parameters<Jobs[Name]>[0],
  transferList?: MessagePort[],
): ReturnType<Jobs[Name]> {
  // Named for each job, since a pool that fails to load its own file leaves later jobs waiting for good.
  return pool().run(given, { filename, name, transferList }) as ReturnType<Jobs[Name]>;
}

/** `inWorker`, for a whole transaction. It resolves once that has committed. */
export function transactionInWorker<Name extends keyof Transactions>(
  db: OpenDatabase,
  name: Name,
  given: Parameters<Transactions[Name]>[1],
): ReturnType<Transactions[Name]> {
  return db.lend(async (link) => {
    const ended = await inWorker('transact', { link, name, given }, 'port' in link ? [link.port] : []);
    if ('result' in ended) return ended.result;
    throw ended.isOutage ? new Outage('database', ended.failure) : ended.failure;
  }) as ReturnType<Transactions[Name]>;
}
