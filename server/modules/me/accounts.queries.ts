import { sql } from 'drizzle-orm';
import { batchedRows } from '../../db/batchedRows.ts';
import type { Database } from '../../db/database.ts';
import { users, type UserRow } from '../../db/schema/users.ts';

export function usersByAuthId(db: Database): (authId: string) => Promise<UserRow[]> {
  const query = db
    .select()
    .from(users)
    .where(sql`${users.authId} = any(${sql.placeholder('keys')})`);
  return batchedRows('authId', query.prepare('users_by_auth_id'));
}

export async function insertUser(db: Database, user: Pick<UserRow, 'authId' | 'entrantKey'>): Promise<void> {
  await db.insert(users).values(user).onConflictDoNothing();
}
