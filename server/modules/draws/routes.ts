import {
  CurrentDraw,
  DrawResultList,
  DrawRules,
  DrawRun,
  MonthParams,
  OperatorDraw,
  OperatorDrawList,
  PrizesInput,
  Voucher,
  VoucherInput,
} from '#domain/api/draws';
import { prebuilt } from '../../cache/replies.ts';
import type { Module } from '../../context.ts';
import { describeDraw, listDraws } from './overview.ts';
import { customerResults } from './results.ts';
import { runDraw } from './run.ts';
import { currentDraw, savePrizes, saveRules } from './settings.ts';
import { findVoucher, redeemVoucher } from './vouchers.ts';

export const drawRoutes: Module = (app, context) => {
  const { db, writes, actorOf } = context;
  const resultsOf = customerResults(context);

  app.get(
    '/draws/current',
    {
      config: { access: 'public' },
      schema: { summary: "This month's prizes and rules", response: { 200: CurrentDraw } },
    },
    prebuilt(context, { topics: ['draws', 'stores'], followsCalendar: true, build: () => currentDraw(context) }),
  );

  app.get(
    '/draws',
    {
      config: { access: 'customer' },
      schema: { summary: "The customer's draw results, newest first", response: { 200: DrawResultList } },
    },
    ({ user }) => resultsOf(user.id),
  );

  app.get(
    '/operator/draws',
    {
      config: { access: 'admin' },
      schema: { summary: "Each month's prizes, entrants and record", response: { 200: OperatorDrawList } },
    },
    () => listDraws(context),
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
    async (request) => {
      const { month } = request.params;
      const draw = await writes.commit(actorOf(request), ['draws'], (tx) =>
        savePrizes(tx, actorOf(request), month, request.body.prizes),
      );
      return describeDraw(context, month, draw);
    },
  );

  app.post(
    '/operator/draws/:month/run',
    {
      config: { access: 'admin' },
      schema: { summary: "Run a past month's draw, once", params: MonthParams, response: { 200: DrawRun } },
    },
    (request) => runDraw(context, actorOf(request), request.params.month),
  );

  app.put(
    '/operator/draw-rules',
    {
      config: { access: 'admin' },
      schema: { summary: 'Set the rules that the app shows', body: DrawRules, response: { 200: DrawRules } },
    },
    (request) => writes.commit(actorOf(request), ['draws'], (tx) => saveRules(tx, actorOf(request), request.body)),
  );

  // A code goes in the body, which keeps it out of access logs.
  app.post(
    '/operator/vouchers/check',
    {
      config: { access: 'operator' },
      schema: { summary: 'Look up a voucher', body: VoucherInput, response: { 200: Voucher } },
    },
    ({ body }) => findVoucher(db, body.code),
  );

  app.post(
    '/operator/vouchers/redeem',
    {
      config: { access: 'operator' },
      schema: { summary: 'Mark a voucher as handed over, once', body: VoucherInput, response: { 200: Voucher } },
    },
    (request) => writes.commit(actorOf(request), [], (tx) => redeemVoucher(tx, actorOf(request), request.body.code)),
  );
};
