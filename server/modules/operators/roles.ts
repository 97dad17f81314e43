import { eq, inArray } from 'drizzle-orm';
import type { Operator, RoleInput } from '#domain/api/operators';
import { recordAudit, type Actor } from '../../audit.ts';
import { lockUntilCommit, type Database } from '../../db/database.ts';
import { operators } from '../../db/schema/operators.ts';
import { stores } from '../../db/schema/stores.ts';
import { ApiError, invalidField, notFound } from '../../http/errors.ts';

/** Role changes take turns, or two admins could revoke each other at the same instant. */
function keepingAnAdmin<Result>(db: Database, change: (tx: Database) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockUntilCommit(tx, 'roles');
    const result = await change(tx);
    if ((await tx.$count(operators, eq(operators.role, 'admin'))) === 0) {
      throw new ApiError(409, 'last_admin', 'This is the last admin. Make someone else an admin first.');
    }
    return result;
  });
}

async function codesOfStores(tx: Database, storeIds: string[]): Promise<string[]> {
  const found = await tx
    .select({ code: stores.code })
    .from(stores)
    .where(inArray(stores.id, storeIds))
    .orderBy(stores.code);
  if (found.length < storeIds.length) throw invalidField('storeIds', 'One of these stores does not exist');
  return found.map(({ code }) => code);
}

export function grantRole(db: Database, actor: Actor, email: string, input: RoleInput): Promise<Operator> {
  const { role } = input;
  const storeIds = role === 'staff' ? [...new Set(input.storeIds.map((id) => id.toLowerCase()))] : [];
  return keepingAnAdmin(db, async (tx) => {
    const described = role === 'staff' ? `staff of ${(await codesOfStores(tx, storeIds)).join(', ')}` : 'an admin';
    await tx
      .insert(operators)
      .values({ email, role, storeIds })
      .onConflictDoUpdate({ target: operators.email, set: { role, storeIds } });
    await recordAudit(tx, actor, 'role', `Made ${email} ${described}`);
    return { email, role, storeIds };
  });
}

export function revokeRole(db: Database, actor: Actor, email: string): Promise<void> {
  return keepingAnAdmin(db, async (tx) => {
    const [revoked] = await tx.delete(operators).where(eq(operators.email, email)).returning();
    if (!revoked) throw notFound('Operator');
    await recordAudit(tx, actor, 'role', `Revoked the ${revoked.role} role of ${email}`);
  });
}
