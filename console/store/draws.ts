import type {
  DrawRun,
  OperatorDraw,
  OperatorDrawList,
  OperatorRules,
  PrizesInput,
  RulesInput,
  UndoInput,
  Voucher,
} from '#domain/api/draws';
import { api, type Versioned } from './api';

export const {
  useDrawsQuery,
  useSavePrizesMutation,
  useSaveRulesMutation,
  useRunDrawMutation,
  useCheckVoucherMutation,
  useRedeemVoucherMutation,
  useUndoRedemptionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    draws: build.query<OperatorDrawList, void>({
      query: () => 'operator/draws',
      providesTags: ['Draws'],
      keepUnusedDataFor: 1,
    }),
    savePrizes: build.mutation<OperatorDraw, Versioned<PrizesInput & { month: string }>>({
      query: ({ month, version, ...body }) => ({ url: `operator/draws/${month}`, method: 'PUT', body, version }),
      invalidatesTags: ['Draws'],
    }),
    saveRules: build.mutation<OperatorRules, Versioned<RulesInput>>({
      query: ({ version, ...body }) => ({ url: 'operator/draw-rules', method: 'PUT', body, version }),
      invalidatesTags: ['Draws'],
    }),
    runDraw: build.mutation<DrawRun, Versioned<{ month: string }>>({
      query: ({ month, version }) => ({ url: `operator/draws/${month}/run`, method: 'POST', version }),
      invalidatesTags: ['Draws'],
    }),
    checkVoucher: build.mutation<Voucher, string>({
      query: (code) => ({ url: 'operator/vouchers/check', method: 'POST', body: { code }, readOnly: true }),
    }),
    redeemVoucher: build.mutation<Voucher, string>({
      query: (code) => ({ url: 'operator/vouchers/redeem', method: 'POST', body: { code }, version: null }),
    }),
    undoRedemption: build.mutation<Voucher, Versioned<UndoInput>>({
      query: ({ version, ...body }) => ({ url: 'operator/vouchers/undo', method: 'POST', body, version }),
    }),
  }),
});
