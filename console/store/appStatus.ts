import type { AppStatus, LeastVersionInput, NoticeInput } from '#domain/api/appStatus';
import type { Platform } from '#domain/appVersion';
import { api, type Versioned } from './api';

export const {
  useAppStatusQuery,
  useSetLeastVersionMutation,
  useRemoveLeastVersionMutation,
  useSetNoticeMutation,
  useRemoveNoticeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    appStatus: build.query<AppStatus, void>({
      query: () => 'operator/app-status',
      providesTags: ['AppStatus'],
      keepUnusedDataFor: 0,
    }),
    setLeastVersion: build.mutation<AppStatus, Versioned<LeastVersionInput & { platform: Platform }>>({
      query: ({ platform, version, ...body }) => ({
        url: `operator/app-versions/${platform}`,
        method: 'PUT',
        body,
        version,
      }),
      invalidatesTags: ['AppStatus'],
    }),
    removeLeastVersion: build.mutation<AppStatus, Versioned<{ platform: Platform }>>({
      query: ({ platform, version }) => ({ url: `operator/app-versions/${platform}`, method: 'DELETE', version }),
      invalidatesTags: ['AppStatus'],
    }),
    setNotice: build.mutation<AppStatus, Versioned<NoticeInput>>({
      query: ({ version, ...body }) => ({ url: 'operator/notice', method: 'PUT', body, version }),
      invalidatesTags: ['AppStatus'],
    }),
    removeNotice: build.mutation<AppStatus, Versioned>({
      query: ({ version }) => ({ url: 'operator/notice', method: 'DELETE', version }),
      invalidatesTags: ['AppStatus'],
    }),
  }),
});
