import { IdempotencyHeaders, IdParams } from '#domain/api/common';
import { AnswerInput, AnswerReply, ScanInput, Ticket, TicketList, TurnList } from '#domain/api/tickets';
import type { Module } from '../../context.ts';
import { TicketService } from './service.ts';

export const ticketRoutes: Module = (app, { use }) => {
  const visits = use(TicketService);

  app.post(
    '/tickets',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'Scan a visit ticket',
        headers: IdempotencyHeaders,
        body: ScanInput,
        response: { 201: Ticket },
      },
    },
    async ({ user, body, headers }, reply) =>
      reply.code(201).send(await visits.scan(user, body, headers['idempotency-key'] || null)),
  );

  app.get(
    '/tickets',
    {
      config: { access: 'customer' },
      schema: { summary: "The customer's tickets, newest first", response: { 200: TicketList } },
    },
    ({ user }) => visits.list(user),
  );

  app.get(
    '/turns',
    {
      config: { access: 'customer' },
      schema: { summary: "The turn of each of the customer's tickets that has one", response: { 200: TurnList } },
    },
    ({ user }) => visits.listTurns(user),
  );

  app.post(
    '/tickets/:id/answers',
    {
      config: { access: 'customer' },
      schema: {
        summary: "Answer an open ticket's survey, and earn a stamp",
        params: IdParams,
        body: AnswerInput,
        response: { 201: AnswerReply },
      },
    },
    async ({ user, params, body }, reply) => reply.code(201).send(await visits.answer(user, params.id, body)),
  );
};
