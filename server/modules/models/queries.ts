import { and, desc, eq } from 'drizzle-orm';
import type { ModelQuery, ModelUpdate } from '#domain/api/models';
import type { Database } from '../../db/database.ts';
import { cutModels, type CutModelRow } from '../../db/schema/models.ts';

/** Newest first. */
export function findModels(
  db: Database,
  { gender, length, active }: ModelQuery & { active?: true },
): Promise<CutModelRow[]> {
  return db
    .select()
    .from(cutModels)
    .where(
      and(
        active && eq(cutModels.active, active),
        gender ? eq(cutModels.gender, gender) : undefined,
        length ? eq(cutModels.length, length) : undefined,
      ),
    )
    .orderBy(desc(cutModels.number));
}

export async function insertModel(tx: Database, model: typeof cutModels.$inferInsert): Promise<CutModelRow> {
  return (await tx.insert(cutModels).values(model).returning())[0]!;
}

export async function lockModel(tx: Database, id: string): Promise<CutModelRow | undefined> {
  return (await tx.select().from(cutModels).where(eq(cutModels.id, id)).for('update'))[0];
}

export async function updateModel(tx: Database, id: string, update: Omit<ModelUpdate, 'version'>): Promise<void> {
  await tx.update(cutModels).set(update).where(eq(cutModels.id, id));
}
