import type { Feedback } from '#domain/api/satisfaction';
import { api } from './api';

export const { useFeedbackQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    feedback: build.query<Feedback, string>({ query: (storeId) => `operator/stores/${storeId}/feedback` }),
  }),
});
