import { IdempotencyHeaders, IdParams } from '#domain/api/common';
import { ModelList, ModelQuery, ModelTags, ModelUpdate, OperatorModel, OperatorModelList } from '#domain/api/models';
import { MODEL_PICTURE_LIMITS } from '#domain/importFields';
import type { Module } from '../../context.ts';
import { sharedUntilChanged } from '../../http/sharedReplies.ts';
import { receiveUpload, UploadedFile, withUploads } from '../../http/uploads.ts';
import { unversioned } from '../../versions.ts';
import { ModelService } from './service.ts';

export const modelRoutes: Module = (app, context) => {
  const { actorOf } = context;
  const models = context.use(ModelService);

  app.get(
    '/models',
    {
      config: { access: 'public', servesOldApps: true },
      schema: { summary: 'Active cut models, newest first', querystring: ModelQuery, response: { 200: ModelList } },
    },
    sharedUntilChanged(context, {
      topics: ['models'],
      keyOf: ({ gender = '', length = '' }) => `${gender} ${length}`,
      build: (query: ModelQuery) => models.listActive(query),
    }),
  );

  app.get(
    '/operator/models',
    { config: { access: 'admin' }, schema: { summary: 'All cut models', response: { 200: OperatorModelList } } },
    () => models.listAll(),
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
    (request) => models.update(actorOf(request), request.params.id, request.body),
  );
};

export const modelUploadRoutes: Module = withUploads((app, { use, actorOf }) => {
  const models = use(ModelService);

  app.post(
    '/operator/models',
    {
      config: { access: 'admin' },
      preValidation: receiveUpload(MODEL_PICTURE_LIMITS.fileBytes),
      schema: {
        summary: 'Upload a cut model',
        ...unversioned('It replaces nothing'),
        description: 'Sent again with the same `Idempotency-Key`, it gives the first result.',
        headers: IdempotencyHeaders,
        consumes: ['multipart/form-data'],
        body: ModelTags.extend({ file: UploadedFile }),
        response: { 201: OperatorModel },
      },
    },
    async (request, reply) => {
      const model = await models.add(actorOf(request), request.body, () => request.body.file.handle.readFile());
      return reply.code(201).send(model);
    },
  );
});
