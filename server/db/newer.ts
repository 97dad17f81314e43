import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import once from 'lodash/once.js';
import { UsageError } from '../cli/usageError.ts';
import { MIGRATIONS, queryRows, type Connection, type Database } from './database.ts';

const latestKnown = once(() => readMigrationFiles(MIGRATIONS).at(-1)!.folderMillis);

/** Whether a later release has migrated the database. This one's queries could then fail, or store what is wrong. */
export async function isNewerThanProgram(db: Database): Promise<boolean> {
  const later = sql`select from drizzle.__drizzle_migrations where created_at > ${latestKnown()}`;
  return (await queryRows(db, later)).length > 0;
}

export async function unlessNewer(connection: Connection): Promise<Connection> {
  if (!(await isNewerThanProgram(connection.db))) return connection;
  await connection.close();
  throw new UsageError(
    'A newer release has upgraded this database. Run that release, or restore a backup from before the upgrade.',
  );
}
