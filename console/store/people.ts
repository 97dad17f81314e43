import type { OperatorList, RoleHolder, RoleInput } from '#domain/api/operators';
import { api, type Versioned } from './api';

const roleUrl = (email: string): string => `operator/roles/${encodeURIComponent(email)}`;

export const { useOperatorsQuery, useGrantRoleMutation, useRevokeRoleMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    operators: build.query<RoleHolder[], void>({
      query: () => 'operator/roles',
      transformResponse: ({ operators }: OperatorList) => operators,
      providesTags: ['Roles'],
    }),
    grantRole: build.mutation<RoleHolder, Versioned<RoleInput & { email: string }>>({
      query: ({ email, version, ...body }) => ({ url: roleUrl(email), method: 'PUT', body, version }),
      invalidatesTags: ['Roles'],
    }),
    revokeRole: build.mutation<void, Versioned<{ email: string }>>({
      query: ({ email, version }) => ({ url: roleUrl(email), method: 'DELETE', version }),
      invalidatesTags: ['Roles'],
    }),
  }),
});
