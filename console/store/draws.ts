import type {
  DrawRun,
  OperatorDraw,
  OperatorDrawList,
  OperatorRules,
  PrizesInput,
  RulesInput,
  Voucher,
} from '#domain/api/draws';
import { api } from './api';

export const {
  useDrawsQuery,
  useSavePrizesMutation,
  useSaveRulesMutation,
  useRunDrawMutation,
  useCheckVoucherMutation,
  useRedeemVoucherMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    draws: build.query<OperatorDrawList, void>({
      query: () => 'operator/draws',
      providesTags: ['Draws'],
      keepUnusedDataFor: 1,
    }),
    savePrizes: build.mutation<OperatorDraw, PrizesInput & { month: string }>({
      query: ({ month, ...body }) => ({ url: `operator/draws/${month}`, method: 'PUT', body }),
      invalidatesTags: ['Draws'],
    }),
    saveRules: build.mutation<OperatorRules, RulesInput>({
      query: (body) => ({ url: 'operator/draw-rules', method: 'PUT', body }),
      invalidatesTags: ['Draws'],
    }),
    runDraw: build.mutation<DrawRun, string>({
      query: (month) => ({ url: `operator/draws/${month}/run`, method: 'POST' }),
      invalidatesTags: ['Draws'],
    }),
    checkVoucher: build.mutation<Voucher, string>({
      query: (code) => ({ url: 'operator/vouchers/check', method: 'POST', body: { code } }),
    }),
    redeemVoucher: build.mutation<Voucher, string>({
      query: (code) => ({ url: 'operator/vouchers/redeem', method: 'POST', body: { code }, once: true }),
    }),
  }),
});
