import type { AppStatus } from '#domain/api/appStatus';
import { api } from '../api/api';

export const appStatusApi = api.injectEndpoints({
  endpoints: (build) => ({ appStatus: build.query<AppStatus, void>({ query: () => ({ url: '/app-status' }) }) }),
});
