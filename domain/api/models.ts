import { z } from 'zod';
import { GENDERS, HAIR_LENGTHS } from '../vocabulary.ts';
import { EditedVersion, filterOf, Id } from './common.ts';

export const ModelQuery = z.object({ gender: filterOf(GENDERS), length: filterOf(HAIR_LENGTHS) });
export type ModelQuery = z.infer<typeof ModelQuery>;

/** The fields beside `file` in `POST /operator/models`. */
export const ModelTags = z.object({ gender: z.enum(GENDERS), length: z.enum(HAIR_LENGTHS) });
export type ModelTags = z.infer<typeof ModelTags>;

export const CutModel = ModelTags.extend({ id: Id, imageKey: z.string() });
export type CutModel = z.infer<typeof CutModel>;

/** `GET /models` */
export const ModelList = z.object({ models: z.array(CutModel) });
export type ModelList = z.infer<typeof ModelList>;

export const OperatorModel = CutModel.extend({ active: z.boolean(), imageUrl: z.string(), version: z.int() });
export type OperatorModel = z.infer<typeof OperatorModel>;

/** `GET /operator/models` */
export const OperatorModelList = z.object({ models: z.array(OperatorModel) });
export type OperatorModelList = z.infer<typeof OperatorModelList>;

/** Body of `PATCH /operator/models/{id}`. */
export const ModelUpdate = ModelTags.extend({ active: z.boolean(), version: EditedVersion }).partial();
export type ModelUpdate = z.infer<typeof ModelUpdate>;
