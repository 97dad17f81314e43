import type { ModelTags, ModelUpdate, OperatorModel, OperatorModelList } from '#domain/api/models';
import { MINUTE_MS } from '#domain/time';
import { api, type Versioned } from './api';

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
        return { url: 'operator/models', method: 'POST', body, key, version: null, timeout: UPLOAD_TIMEOUT_MS };
      },
      invalidatesTags: ['Models'],
    }),
    updateModel: build.mutation<OperatorModel, Versioned<ModelUpdate & { id: string }>>({
      query: ({ id, version, ...body }) => ({ url: `operator/models/${id}`, method: 'PATCH', body, version }),
      invalidatesTags: (_model, failure) => (failure ? ['Models'] : []),
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const { data } = await queryFulfilled.catch(() => ({ data: undefined }));
        dispatch(
          listApi.util.updateQueryData('models', undefined, (models) => {
            Object.assign(models.find((model) => model.id === id) ?? {}, data);
          }),
        );
      },
    }),
  }),
});

export const { useModelsQuery, useUploadModelMutation, useUpdateModelMutation } = modelsApi;
