import { IdParams } from '#domain/api/common';
import { AnswerInput, AnswerReply, ScanHeaders, ScanInput, StampList, Ticket, TicketList } from '#domain/api/tickets';
import type { Module } from '../../context.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { answerSurvey } from './answer.ts';
import { ticketQueries } from './queries.ts';
import { scanTicket } from './scan.ts';
import { stampSheets } from './stamps.ts';
import { ticketAt } from './ticket.ts';

export const ticketRoutes: Module = (app, context) => {
  const { db, clock, use } = context;
  const queries = ticketQueries(db);
  const stampSheetOf = stampSheets(context);

  app.post(
    '/tickets',
    {
      config: { access: 'customer' },
      schema: { summary: 'Scan a visit ticket', headers: ScanHeaders, body: ScanInput, response: { 201: Ticket } },
    },
    async ({ user, body, headers }, reply) => {
      const now = clock.now();
      const scan = { ...body, user, idempotencyKey: headers['idempotency-key'] || null, at: new Date(now) };
      const ticket = await scanTicket(queries, await use(StoreDirectory).get(), scan);
      reply.code(201);
      return ticketAt(ticket, now);
    },
  );

  app.get(
    '/tickets',
    {
      config: { access: 'customer' },
      schema: { summary: "The customer's tickets, newest first", response: { 200: TicketList } },
    },
    async ({ user }) => {
      const records = await queries.ofUser(user.id);
      const now = clock.now();
      return { tickets: records.map((record) => ticketAt(record, now)) };
    },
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
    async ({ user, params, body }, reply) => {
      const earned = await answerSurvey(queries, { ...body, user, ticketId: params.id, at: new Date(clock.now()) });
      reply.code(201);
      return earned;
    },
  );

  app.get(
    '/stamps',
    {
      config: { access: 'customer' },
      schema: { summary: "The customer's stamps, oldest first", response: { 200: StampList } },
    },
    ({ user }) => stampSheetOf(user.id),
  );
};
