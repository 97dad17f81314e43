import { z } from 'zod';
import { VersionQuery } from '#domain/api/common';
import { EmailParams, Operator, OperatorList, RoleHolder, RoleInput } from '#domain/api/operators';
import type { Module } from '../../context.ts';
import { OperatorService } from './service.ts';

export const operatorRoutes: Module = (app, { use, actorOf }) => {
  const operators = use(OperatorService);

  app.get(
    '/operator/me',
    { config: { access: 'operator' }, schema: { summary: "The caller's role", response: { 200: Operator } } },
    async ({ operator }) => operator,
  );

  app.get(
    '/operator/roles',
    { config: { access: 'admin' }, schema: { summary: 'Everyone with a role', response: { 200: OperatorList } } },
    () => operators.list(),
  );

  app.put(
    '/operator/roles/:email',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Grant or change a role',
        params: EmailParams,
        body: RoleInput,
        response: { 200: RoleHolder },
      },
    },
    (request) => operators.grant(actorOf(request), request.params.email, request.body),
  );

  app.delete(
    '/operator/roles/:email',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Revoke a role',
        params: EmailParams,
        querystring: VersionQuery,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await operators.revoke(actorOf(request), request.params.email, request.query.version);
      return reply.code(204).send();
    },
  );
};
