import { z } from 'zod';
import { Deletion, DeletionQuery, Profile, ProfileUpdate } from '#domain/api/me';
import type { Module } from '../../context.ts';
import { AccountService, profileOf } from './service.ts';

export const meRoutes: Module = (app, { use }) => {
  const accounts = use(AccountService);

  app.get(
    '/me',
    {
      config: { access: 'customer', servesOldApps: true },
      schema: { summary: "The customer's profile", response: { 200: Profile } },
    },
    async ({ user }) => profileOf(user),
  );

  app.get(
    '/deleted-accounts',
    {
      config: { access: 'public', servesOldApps: true },
      schema: {
        summary: 'Whether the account with this Firebase user ID has been deleted',
        querystring: DeletionQuery,
        response: { 200: Deletion },
      },
    },
    async ({ query }) => ({ deleted: await accounts.isDeleted(query.uid) }),
  );

  app.put(
    '/me',
    {
      config: { access: 'customer' },
      schema: { summary: 'Change some fields of the profile', body: ProfileUpdate, response: { 200: Profile } },
    },
    ({ user, body }) => accounts.update(user, body),
  );

  app.delete(
    '/me',
    {
      config: { access: 'customer', allowDeleted: true, servesOldApps: true },
      schema: { summary: 'Delete the account; safe to repeat', response: { 204: z.undefined() } },
    },
    async ({ user }, reply) => {
      await accounts.delete(user);
      return reply.code(204).send();
    },
  );
};
