import { and, desc, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { CutModel, ModelQuery, ModelTags, ModelUpdate, OperatorModel } from '#domain/api/models';
import type { ImageStore } from '../../adapters/imageStore.ts';
import { Outage } from '../../adapters/outage.ts';
import { recordAudit } from '../../audit.ts';
import type { Context } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { cutModels, type CutModelRow } from '../../db/schema/models.ts';
import { Refusal } from '../../refusals.ts';
import type { Actor } from '../../writes.ts';
import { preparePicture } from './picture.ts';

type Services = Pick<Context, 'writes' | 'images'>;

function forOperator(images: ImageStore, { id, imageKey, gender, length, active }: CutModelRow): OperatorModel {
  return { id, imageKey, gender, length, active, imageUrl: images.urlOf(imageKey) };
}

/** Newest first. */
export function listActiveModels(db: Database, { gender, length }: ModelQuery): Promise<CutModel[]> {
  return db
    .select({ id: cutModels.id, imageKey: cutModels.imageKey, gender: cutModels.gender, length: cutModels.length })
    .from(cutModels)
    .where(
      and(
        eq(cutModels.active, true),
        gender ? eq(cutModels.gender, gender) : undefined,
        length ? eq(cutModels.length, length) : undefined,
      ),
    )
    .orderBy(desc(cutModels.number));
}

export async function listAllModels(db: Database, images: ImageStore): Promise<OperatorModel[]> {
  const rows = await db.select().from(cutModels).orderBy(desc(cutModels.number));
  return rows.map((row) => forOperator(images, row));
}

/** The picture is stored before the row, so that no model is ever listed without one. */
export async function addModel(
  { writes, images }: Services,
  picture: Buffer,
  { gender, length }: ModelTags,
  actor: Actor,
): Promise<OperatorModel> {
  const jpeg = await preparePicture(picture);
  const id = randomUUID();
  const imageKey = `models/${id}.jpg`;
  await images.put(imageKey, jpeg).catch((cause) => {
    throw new Outage('pictures', cause);
  });
  await writes.commit(actor, ['models'], async (tx) => {
    await tx.insert(cutModels).values({ id, imageKey, gender, length, createdAt: actor.at });
    await recordAudit(tx, actor, 'model_added', { gender, length });
  });
  return { id, imageKey, gender, length, active: true, imageUrl: images.urlOf(imageKey) };
}

export function updateModel(
  { writes, images }: Services,
  id: string,
  update: ModelUpdate,
  actor: Actor,
): Promise<OperatorModel> {
  return writes.commit(actor, ['models'], async (tx) => {
    const [row] = await tx
      .update(cutModels)
      .set({ id, ...update })
      .where(eq(cutModels.id, id))
      .returning();
    if (!row) throw new Refusal('not_found', { what: 'model' });
    const event =
      update.active === undefined ? 'model_retagged' : update.active ? 'model_reactivated' : 'model_deactivated';
    await recordAudit(tx, actor, event, { gender: row.gender, length: row.length });
    return forOperator(images, row);
  });
}
