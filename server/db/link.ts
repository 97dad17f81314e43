import memoize from 'lodash/memoize.js';
import type { Database, Link } from './database.ts';
import { poolFor } from './postgres.ts';
import { relayedOver } from './relay.ts';

/** A pool closes its connections when they have been idle for ten seconds, so it needs no closing itself. */
const keptPoolFor = memoize(poolFor, (settings) => JSON.stringify(settings));

/** A transaction on a database that another thread has lent. */
export function transactionOver<Result>(link: Link, work: (tx: Database) => Promise<Result>): Promise<Result> {
  return 'port' in link ? work(relayedOver(link.port)) : keptPoolFor(link.postgres).transaction(work);
}
