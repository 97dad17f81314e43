import { sql } from 'drizzle-orm';
import { join } from 'node:path';
import { queryRows, type Database } from '../db/database.ts';
import { PACKAGE_ROOT } from '../packageRoot.ts';
import type { TestApi } from './testApi.ts';

/** For each release, `<version>.sql` is a dump of its database and `<version>.json` is a `ReleaseRecord`. */
export const RELEASES_FOLDER = join(PACKAGE_ROOT, 'test/fixtures/database');

export interface Read {
  /** An email address. */
  as: string;
  path: string;
}

/** What a release held and served when its database was dumped. */
export interface ReleaseRecord {
  now: string;
  rowCounts: Record<string, number>;
  replies: (Read & { status: number; body: unknown })[];
}

export async function countRows(db: Database): Promise<Record<string, number>> {
  const tables = await queryRows<{ name: string }>(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const counts: Record<string, number> = {};
  for (const { name } of tables) counts[name] = await db.$count(sql`${sql.identifier(name)}`);
  return counts;
}

export async function repliesTo(api: TestApi, reads: Read[]): Promise<ReleaseRecord['replies']> {
  const replies = [];
  for (const { as, path } of reads) {
    const { status, body } = await api.as(as).get(path);
    replies.push({ as, path, status, body });
  }
  return replies;
}
