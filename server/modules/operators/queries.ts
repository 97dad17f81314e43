import { eq, inArray, sql } from 'drizzle-orm';
import type { Operator } from '#domain/api/operators';
import { batchedRows } from '../../db/batchedRows.ts';
import type { Database } from '../../db/database.ts';
import { operators } from '../../db/schema/operators.ts';
import { stores } from '../../db/schema/stores.ts';

export function operatorsByEmail(db: Database): (email: string) => Promise<Operator[]> {
  const query = db
    .select()
    .from(operators)
    .where(sql`${operators.email} = any(${sql.placeholder('keys')})`);
  return batchedRows('email', query.prepare('operators_by_email'));
}

export function allOperators(db: Database): Promise<Operator[]> {
  return db.select().from(operators).orderBy(operators.email);
}

export async function findOperator(db: Database, email: string): Promise<Operator | undefined> {
  return (await db.select().from(operators).where(eq(operators.email, email)))[0];
}

export async function hasAdmin(db: Database): Promise<boolean> {
  return (await db.$count(operators, eq(operators.role, 'admin'))) > 0;
}

export async function saveOperator(tx: Database, operator: Operator): Promise<void> {
  await tx.insert(operators).values(operator).onConflictDoUpdate({ target: operators.email, set: operator });
}

export async function deleteOperator(tx: Database, email: string): Promise<Operator | undefined> {
  return (await tx.delete(operators).where(eq(operators.email, email)).returning())[0];
}

export async function codesOfStores(db: Database, ids: string[]): Promise<string[]> {
  const found = await db.select({ code: stores.code }).from(stores).where(inArray(stores.id, ids)).orderBy(stores.code);
  return found.map(({ code }) => code);
}
