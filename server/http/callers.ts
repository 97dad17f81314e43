import { eq, sql } from 'drizzle-orm';
import type { Operator } from '#domain/api/operators';
import { batched } from '../db/batched.ts';
import type { Database } from '../db/database.ts';
import { operators } from '../db/schema/operators.ts';
import { users, type UserRow } from '../db/schema/users.ts';
import { entrantKeyOf } from '../modules/me/pseudonyms.ts';

/** Asks the database on every request, so that a deletion or a revoked role holds at once in every process. */
export interface Callers {
  /** The account's row, created on first sight. */
  user(authId: string, email: string): Promise<UserRow>;
  isDeleted(authId: string): Promise<boolean>;
  operator(email: string): Promise<Operator | undefined>;
}

export function callersIn(db: Database): Callers {
  const usersByAuthId = db
    .select()
    .from(users)
    .where(sql`${users.authId} = any(${sql.placeholder('authIds')})`)
    .prepare('users_by_auth_id');
  const operatorByEmail = db
    .select()
    .from(operators)
    .where(eq(operators.email, sql.placeholder('email')))
    .prepare('operator_by_email');

  const findUser = batched(
    async (authIds) => new Map((await usersByAuthId.execute({ authIds })).map((user) => [user.authId, user])),
  );

  return {
    async user(authId, email) {
      const known = await findUser(authId);
      if (known) return known;
      await db
        .insert(users)
        .values({ authId, entrantKey: entrantKeyOf(email) })
        .onConflictDoNothing();
      return (await findUser(authId)) as UserRow;
    },
    isDeleted: async (authId) => Boolean((await findUser(authId))?.deletedAt),
    operator: async (email) => (await operatorByEmail.execute({ email }))[0],
  };
}

/** Makes these addresses admins while there is none. From then on admins grant and revoke roles themselves. */
export async function appointFirstAdmins(db: Database, emails: string[]): Promise<void> {
  if (emails.length === 0 || (await db.$count(operators, eq(operators.role, 'admin'))) > 0) return;
  const addresses = [...new Set(emails.map((email) => email.toLowerCase()))].sort();
  await db
    .insert(operators)
    .values(addresses.map((email) => ({ email, role: 'admin' as const })))
    .onConflictDoUpdate({ target: operators.email, set: { role: 'admin', storeIds: [] } });
}
