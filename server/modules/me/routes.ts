import { z } from 'zod';
import { Profile, ProfileUpdate } from '#domain/api/me';
import type { Module } from '../../context.ts';
import { deleteAccount } from './deletion.ts';
import { profileOf, updateProfile } from './profile.ts';

export const meRoutes: Module = (app, context) => {
  app.get(
    '/me',
    { config: { access: 'customer' }, schema: { summary: "The customer's profile", response: { 200: Profile } } },
    async ({ user }) => profileOf(user),
  );

  app.put(
    '/me',
    {
      config: { access: 'customer' },
      schema: { summary: 'Change some fields of the profile', body: ProfileUpdate, response: { 200: Profile } },
    },
    ({ user, body }) => updateProfile(context.db, user, body),
  );

  app.delete(
    '/me',
    {
      config: { access: 'customer', allowDeleted: true },
      schema: { summary: 'Delete the account; safe to repeat', response: { 204: z.undefined() } },
    },
    async ({ user }, reply) => {
      await deleteAccount(context, user);
      return reply.code(204).send();
    },
  );
};
