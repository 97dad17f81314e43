import type { Operator, OperatorList, RoleInput } from '#domain/api/operators';
import { api } from './api';

const roleUrl = (email: string): string => `operator/roles/${encodeURIComponent(email)}`;

export const { useOperatorsQuery, useGrantRoleMutation, useRevokeRoleMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    operators: build.query<Operator[], void>({
      query: () => 'operator/roles',
      transformResponse: ({ operators }: OperatorList) => operators,
      providesTags: ['Roles'],
    }),
    grantRole: build.mutation<Operator, RoleInput & { email: string }>({
      query: ({ email, ...body }) => ({ url: roleUrl(email), method: 'PUT', body }),
      invalidatesTags: ['Roles'],
    }),
    revokeRole: build.mutation<void, string>({
      query: (email) => ({ url: roleUrl(email), method: 'DELETE' }),
      invalidatesTags: ['Roles'],
    }),
  }),
});
