import type { CutModel, ModelList } from '#domain/api/models';
import type { Gender, HairLength } from '#domain/vocabulary';
import { modelImageUrl } from '../../utils/services/modelImages';
import { api } from '../api/api';

/** An empty value means all. */
export interface ModelFilter {
  gender: Gender | '';
  length: HairLength | '';
}

export const { useModelsQuery, useModelImageUrlQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    models: build.query<CutModel[], ModelFilter>({
      query: (filter) => ({ url: '/models', params: { ...filter } }),
      transformResponse: ({ models }: ModelList) => models,
    }),
    /** Each `attempt` is a query of its own, since one that hangs cannot be started again. */
    modelImageUrl: build.query<string, { imageKey: string; attempt: number }>({
      queryFn: ({ imageKey }) =>
        modelImageUrl(imageKey).then(
          (data) => ({ data }),
          () => ({ error: { kind: 'broken' } }),
        ),
    }),
  }),
});
