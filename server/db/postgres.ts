import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Connection } from './database.ts';
import { isDatabaseOutage } from './errors.ts';
import { unlessNewer } from './newer.ts';

const CONNECT_TIMEOUT_MS = 5000;

/** The database enforces the first three, so they also hold for a process that has frozen. */
const TIMEOUTS_MS = {
  lock: 5000,
  idleTransaction: 15_000,
  statement: 60_000,
  /** A host that vanishes closes no connection, and TCP would take a quarter of an hour to give up on the pool. */
  reply: 65_000,
};

// A broken connection also fails its query, which is where it is handled. An unheard event would end the process.
const ignore = (): void => {};

const configFor = (url: string): pg.ClientConfig => ({
  connectionString: url,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
});

async function migrateAlone(url: string): Promise<void> {
  const client = new pg.Client(configFor(url)).on('error', ignore);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

type Pooled = NodePgDatabase & { $client: pg.Pool };

function drizzleOver(pool: pg.Pool): Pooled {
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle 0.45 never returns a client whose BEGIN fails, so each restart of PostgreSQL would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    let isBroken = false;
    try {
      const session = sessions.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      sessions.set(client, session);
      return await session.transaction(work, config);
    } catch (error) {
      // Its ROLLBACK may not have been sent, and the next user would be writing inside this transaction.
      isBroken = isDatabaseOutage(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
  return db;
}

interface PoolSettings {
  poolSize?: number;
  timeoutsMs?: Partial<typeof TIMEOUTS_MS>;
}

/** Connects and migrates. Any number of processes may do so at once. */
export async function openPostgres(url: string, { poolSize = 10, timeoutsMs }: PoolSettings = {}): Promise<Connection> {
  await migrateAlone(url);
  const { lock, idleTransaction, statement, reply } = { ...TIMEOUTS_MS, ...timeoutsMs };
  const pool = new pg.Pool({
    ...configFor(url),
    max: poolSize,
    query_timeout: reply,
    // Not start-up parameters, which a pooler would refuse.
    onConnect: (client) =>
      client.on('error', ignore).query(`set lock_timeout = ${lock}; set statement_timeout = ${statement};
        set idle_in_transaction_session_timeout = ${idleTransaction}`),
  });
  return unlessNewer({ db: drizzleOver(pool.on('error', ignore)), close: () => pool.end() });
}
