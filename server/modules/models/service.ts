import isMatch from 'lodash/isMatch.js';
import { hash, randomUUID } from 'node:crypto';
import type {
  ModelList,
  ModelQuery,
  ModelTags,
  ModelUpdate,
  OperatorModel,
  OperatorModelList,
} from '#domain/api/models';
import { Outage } from '../../adapters/outage.ts';
import { recordAudit } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import type { Context } from '../../context.ts';
import type { CutModelRow } from '../../db/schema/models.ts';
import { oneAtATime } from '../../oneAtATime.ts';
import { Refusal } from '../../refusals.ts';
import { requireVersion, versionOf } from '../../versions.ts';
import { earlierResult, type Actor } from '../../writes.ts';
import { preparePicture } from './picture.ts';
import { findModels, insertModel, lockModel, updateModel } from './queries.ts';

export class ModelService {
  /** So that only one upload is in memory, however many arrive. */
  private readonly inTurn = oneAtATime();

  constructor(private readonly context: Context) {}

  async listActive({ gender, length }: ModelQuery): Promise<ModelList> {
    const rows = await findModels(this.context.db, { gender, length, active: true });
    return { models: rows.map(({ id, imageKey, gender, length }) => ({ id, imageKey, gender, length })) };
  }

  async listAll(): Promise<OperatorModelList> {
    return { models: (await findModels(this.context.db, {})).map((row) => this.forOperator(row)) };
  }

  /** The picture is stored before the row, so that no model is ever listed without one. */
  async add(actor: Actor, { gender, length }: ModelTags, readUpload: () => Promise<Buffer>): Promise<OperatorModel> {
    const { db, images, writes } = this.context;
    const jpeg = await this.inTurn(async () => preparePicture(await readUpload()));
    const asked = { gender, length, picture: hash('sha256', jpeg) };
    const earlier = await earlierResult<OperatorModel>(db, actor, asked);
    if (earlier) return earlier;

    const id = randomUUID();
    const imageKey = `models/${id}.jpg`;
    await images.put(imageKey, jpeg).catch((cause) => Promise.reject(new Outage('pictures', cause)));
    return writes.once(actor, ['models'], asked, async (tx) => {
      await recordAudit(tx, actor, 'model_added', { gender, length }, { imageKey });
      return this.forOperator(await insertModel(tx, { id, imageKey, gender, length, createdAt: actor.at }));
    });
  }

  /** Asking for what already holds changes nothing, and leaves no record. */
  update(actor: Actor, id: string, { version, ...update }: ModelUpdate): Promise<OperatorModel> {
    return this.context.writes.commit(actor, ['models'], async (tx) => {
      const current = await lockModel(tx, id);
      if (!current) throw new Refusal('not_found', { what: 'model' });
      const next = { ...current, ...update };
      if (!isMatch(current, update)) {
        requireVersion(version, this.forOperator(current).version);
        await updateModel(tx, id, update);
        const event = next.active === current.active ? 'retagged' : next.active ? 'reactivated' : 'deactivated';
        const details = { changes: changesBetween(current, next), imageKey: current.imageKey };
        await recordAudit(tx, actor, `model_${event}`, { gender: next.gender, length: next.length }, details);
      }
      return this.forOperator(next);
    });
  }

  private forOperator({ id, imageKey, gender, length, active }: CutModelRow): OperatorModel {
    const editable = { gender, length, active };
    return { id, imageKey, ...editable, imageUrl: this.context.images.urlOf(imageKey), version: versionOf(editable) };
  }
}
