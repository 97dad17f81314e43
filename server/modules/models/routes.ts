import { readFile } from 'node:fs/promises';
import { IdParams } from '#domain/api/common';
import { ModelList, ModelQuery, ModelTags, ModelUpdate, OperatorModel, OperatorModelList } from '#domain/api/models';
import { MODEL_PICTURE_LIMITS } from '#domain/importFields';
import { prebuilt } from '../../cache/replies.ts';
import type { Module } from '../../context.ts';
import { acceptUploads, receiveUpload, UploadedFile } from '../../http/uploads.ts';
import { addModel, listActiveModels, listAllModels, updateModel } from './service.ts';

export const modelRoutes: Module = async (app, context) => {
  const { db, images, actorOf } = context;
  await acceptUploads(app);

  app.get(
    '/models',
    {
      config: { access: 'public' },
      schema: { summary: 'Active cut models, newest first', querystring: ModelQuery, response: { 200: ModelList } },
    },
    prebuilt(context, {
      topics: ['models'],
      keyOf: ({ gender = '', length = '' }) => `${gender} ${length}`,
      build: async (query: ModelQuery) => ({ models: await listActiveModels(db, query) }),
    }),
  );

  app.get(
    '/operator/models',
    { config: { access: 'admin' }, schema: { summary: 'All cut models', response: { 200: OperatorModelList } } },
    async () => ({ models: await listAllModels(db, images) }),
  );

  app.post(
    '/operator/models',
    {
      config: { access: 'admin' },
      preValidation: receiveUpload(MODEL_PICTURE_LIMITS.fileBytes),
      schema: {
        summary: 'Upload a cut model',
        consumes: ['multipart/form-data'],
        body: ModelTags.extend({ file: UploadedFile }),
        response: { 201: OperatorModel },
      },
    },
    async (request, reply) => {
      const model = await addModel(context, await readFile(request.body.file), request.body, actorOf(request));
      return reply.code(201).send(model);
    },
  );

  app.patch(
    '/operator/models/:id',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Retag, deactivate or reactivate a cut model',
        params: IdParams,
        body: ModelUpdate,
        response: { 200: OperatorModel },
      },
    },
    (request) => updateModel(context, request.params.id, request.body, actorOf(request)),
  );
};
