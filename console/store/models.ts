import type { ModelTags, ModelUpdate, OperatorModel, OperatorModelList } from '#domain/api/models';
import { MINUTE_MS } from '#domain/time';
import { api } from './api';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

const listApi = api.injectEndpoints({
  endpoints: (build) => ({
    models: build.query<OperatorModel[], void>({
      query: () => 'operator/models',
      transformResponse: ({ models }: OperatorModelList) => models,
      providesTags: ['Models'],
    }),
  }),
});

const modelsApi = listApi.injectEndpoints({
  endpoints: (build) => ({
    uploadModel: build.mutation<OperatorModel, ModelTags & { key: string; file: File }>({
      query: ({ key, ...fields }) => {
        const body = new FormData();
        for (const [name, value] of Object.entries(fields)) body.set(name, value);
        return { url: 'operator/models', method: 'POST', body, once: key, timeout: UPLOAD_TIMEOUT_MS };
      },
      invalidatesTags: ['Models'],
    }),
    updateModel: build.mutation<OperatorModel, ModelUpdate & { id: string }>({
      query: ({ id, ...body }) => ({ url: `operator/models/${id}`, method: 'PATCH', body }),
      // A select box must show its new value at once.
      onQueryStarted(update, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          listApi.util.updateQueryData('models', undefined, (models) => {
            Object.assign(models.find(({ id }) => id === update.id) ?? {}, update);
          }),
        );
        queryFulfilled.catch(undo);
      },
    }),
  }),
});

export const { useModelsQuery, useUploadModelMutation, useUpdateModelMutation } = modelsApi;
