import { IdempotencyHeaders } from '#domain/api/common';
import {
  CurrentDraw,
  DrawResultList,
  DrawRun,
  MonthParams,
  OperatorDraw,
  OperatorDrawList,
  OperatorRules,
  PrizesInput,
  RulesInput,
  RunInput,
  UndoInput,
  Voucher,
  VoucherInput,
} from '#domain/api/draws';
import { StampList } from '#domain/api/tickets';
import type { Module } from '../../context.ts';
import { sharedUntilChanged } from '../../http/sharedReplies.ts';
import { unversioned } from '../../versions.ts';
import { ResultService } from './results.service.ts';
import { DrawService } from './service.ts';
import { VoucherService } from './vouchers.service.ts';

export const drawRoutes: Module = (app, context) => {
  const { use, actorOf } = context;
  const draws = use(DrawService);
  const results = use(ResultService);
  const vouchers = use(VoucherService);

  app.get(
    '/stamps',
    {
      config: { access: 'customer', servesOldApps: true },
      schema: { summary: "The customer's stamps, oldest first", response: { 200: StampList } },
    },
    ({ user }) => results.stampsOf(user.id),
  );

  app.get(
    '/draws/current',
    {
      config: { access: 'public' },
      schema: { summary: "This month's prizes and rules", response: { 200: CurrentDraw } },
    },
    sharedUntilChanged(context, { topics: ['draws', 'stores'], followsCalendar: true, build: () => draws.current() }),
  );

  app.get(
    '/draws',
    {
      config: { access: 'customer', servesOldApps: true },
      schema: { summary: "The customer's draw results, newest first", response: { 200: DrawResultList } },
    },
    ({ user }) => results.resultsOf(user.id),
  );

  app.get(
    '/operator/draws',
    {
      config: { access: 'admin' },
      schema: { summary: "Each month's prizes, entrants and record", response: { 200: OperatorDrawList } },
    },
    () => draws.list(),
  );

  app.put(
    '/operator/draws/:month',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Set the prizes of a draw that has not run',
        params: MonthParams,
        body: PrizesInput,
        response: { 200: OperatorDraw },
      },
    },
    (request) => draws.savePrizes(actorOf(request), request.params.month, request.body),
  );

  app.post(
    '/operator/draws/:month/run',
    {
      config: { access: 'admin' },
      schema: {
        summary: "Run a past month's draw, once",
        params: MonthParams,
        body: RunInput,
        response: { 200: DrawRun },
      },
    },
    (request) => draws.run(actorOf(request), request.params.month, request.body?.version),
  );

  app.put(
    '/operator/draw-rules',
    {
      config: { access: 'admin' },
      schema: { summary: 'Set the rules that the app shows', body: RulesInput, response: { 200: OperatorRules } },
    },
    (request) => draws.saveRules(actorOf(request), request.body),
  );

  // A code goes in the body, which keeps it out of access logs.
  app.post(
    '/operator/vouchers/check',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Look up a voucher',
        ...unversioned('It only reads'),
        body: VoucherInput,
        response: { 200: Voucher },
      },
    },
    ({ body }) => vouchers.find(body.code),
  );

  app.post(
    '/operator/vouchers/redeem',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Mark a voucher as handed over, once',
        ...unversioned('A voucher that has been redeemed is refused'),
        headers: IdempotencyHeaders,
        body: VoucherInput,
        response: { 200: Voucher },
      },
    },
    (request) => vouchers.redeem(actorOf(request), request.body.code),
  );

  app.post(
    '/operator/vouchers/undo',
    {
      config: { access: 'admin' },
      schema: { summary: 'Undo a redemption that was made by mistake', body: UndoInput, response: { 200: Voucher } },
    },
    (request) => vouchers.undo(actorOf(request), request.body),
  );
};
