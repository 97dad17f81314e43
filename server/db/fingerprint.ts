import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * A row's revision, as a hash of all that it holds. Unlike a counter or a time it needs no writer to set it, and is
 * right whatever the order of commits, and after a restore.
 */
export const fingerprintOf = (table: PgTable): SQL<string> => sql`hashtextextended(${table}::text, 0)::text`;
