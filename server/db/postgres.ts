import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { DRIZZLE_OPTIONS, MIGRATIONS, type Connection } from './database.ts';
import { isDatabaseOutage } from './errors.ts';

const CONNECT_TIMEOUT_MS = 5000;
/** A host that vanishes closes no connection, and TCP would take a quarter of an hour to give up on the pool. */
const QUERY_TIMEOUT_MS = 60_000;

// A broken connection also fails its query, which is where it is handled. An unheard event would end the process.
const ignore = (): void => {};

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

function drizzleOver(pool: pg.Pool): NodePgDatabase {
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

/** Connects and migrates. Any number of processes may do so at once. */
export async function openPostgres(
  url: string,
  { poolSize = 10, queryTimeoutMs = QUERY_TIMEOUT_MS } = {},
): Promise<Connection> {
  const config = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateAlone(config);
  const pool = new pg.Pool({ ...config, max: poolSize, query_timeout: queryTimeoutMs });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return { db: drizzleOver(pool), close: () => pool.end() };
}
