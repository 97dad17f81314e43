import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { ChainSettings, Holiday } from '#domain/api/chain';
import type { Database } from '../../db/database.ts';
import { chain, holidays } from '../../db/schema/chain.ts';

export type StoredSettings = ChainSettings & { updatedBy: string | null };

export async function readSettings(db: Database): Promise<StoredSettings | undefined> {
  const { onlyRow, ...columns } = getTableColumns(chain);
  return (await db.select(columns).from(chain))[0];
}

export async function saveSettings(tx: Database, settings: StoredSettings): Promise<void> {
  await tx.insert(chain).values(settings).onConflictDoUpdate({ target: chain.onlyRow, set: settings });
}

export async function allHolidays(db: Database): Promise<Holiday[]> {
  const rows = await db.select().from(holidays).orderBy(holidays.date);
  return rows.map(({ names, ...day }) => (names ? { ...day, names } : day));
}

export async function saveHolidays(tx: Database, days: Holiday[]): Promise<void> {
  await tx
    .insert(holidays)
    .values(days)
    .onConflictDoUpdate({ target: holidays.date, set: { name: sql`excluded.name`, names: sql`excluded.names` } });
}

export async function deleteHoliday(tx: Database, date: string): Promise<void> {
  await tx.delete(holidays).where(eq(holidays.date, date));
}
