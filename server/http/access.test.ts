import { eq } from 'drizzle-orm';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import type { Module } from '../context.ts';
import { operators } from '../db/schema/operators.ts';
import { users } from '../db/schema/users.ts';
import { describeApi } from '../testing/describeApi.ts';
import { KeyServer } from '../testing/keyServer.ts';

const probes: Module = (app) => {
  for (const access of ['public', 'customer', 'operator', 'storeStaff', 'admin'] as const) {
    app.get(`/probe/${access}/stores/:id`, { config: { access } }, async (request) => ({ userId: request.user?.id }));
  }
  app.post('/guarded', { config: { access: 'admin' }, schema: { body: z.object({}) } }, async () => ({}));
};
const STORE = randomUUID();
const AS_CUSTOMER = `/probe/customer/stores/${STORE}`;
const EMAIL = 'kim@example.com';

describeApi(
  'access',
  (api) => {
    afterEach(() => void vi.useRealTimers());

    it('lets each kind of caller reach only its own routes', async () => {
      const callers = [
        api.anonymous,
        api.as(EMAIL),
        await api.staffOf([randomUUID()], 'elsewhere@example.com'),
        await api.staffOf([STORE]),
        api.as('ADMIN@example.com'),
      ];
      const statuses = (access: string) =>
        Promise.all(callers.map(async (caller) => (await caller.get(`/probe/${access}/stores/${STORE}`)).status));
      expect(await statuses('public')).toEqual([200, 200, 200, 200, 200]);
      expect(await statuses('customer')).toEqual([401, 200, 200, 200, 200]);
      expect(await statuses('operator')).toEqual([401, 403, 200, 200, 200]);
      expect(await statuses('storeStaff')).toEqual([401, 403, 403, 200, 200]);
      expect(await statuses('admin')).toEqual([401, 403, 403, 403, 200]);
      expect((await api.anonymous.request('HEAD', AS_CUSTOMER)).status).toBe(401);
    });

    it('refuses before it reads the body', async () => {
      const post = (caller: typeof api.admin) => caller.post('/guarded', '{', { 'content-type': 'application/json' });
      expect((await post(api.anonymous)).status).toBe(401);
      expect((await post(api.as(EMAIL))).status).toBe(403);
      expect((await post(api.admin)).status).toBe(422);
    });

    it('refuses expired, misaddressed, unsigned, forged and malformed tokens', async () => {
      const good = await api.keys.tokenFor(EMAIL);
      const [header, , signature] = good.split('.');
      const forger = await KeyServer.start();
      const tokens = {
        expired: await api.keys.tokenFor(EMAIL, { exp: Math.floor(Date.now() / 1000) - 1 }),
        audience: await api.keys.tokenFor(EMAIL, { aud: 'another-project' }),
        issuer: await api.keys.tokenFor(EMAIL, { iss: 'Error fetching public keys' }),
        unsigned: new UnsecuredJWT(decodeJwt(good)).encode(),
        signatureRemoved: good.replace(signature!, ''),
        forged: await forger.tokenFor(EMAIL),
        notJson: `${header}.e25v.${signature}`,
        nullClaims: `${header}.bnVsbA.${signature}`,
        typedNotJson: `${Buffer.from('{"alg":"RS256","typ":"JWT"}').toString('base64url')}.e25v.${signature}`,
        garbage: 'garbage',
      };
      await forger.close();
      for (const [name, token] of Object.entries(tokens)) {
        const { status, body } = await api.withToken(token).get(AS_CUSTOMER);
        expect([name, status, body.error.code]).toEqual([name, 401, 'unauthenticated']);
      }
      expect(await api.db.$count(users)).toBe(0);
    });

    it('gives no role to an address that is not verified', async () => {
      const impostor = api.as('admin@example.com', { sub: 'impostor', email_verified: false });
      expect((await impostor.get(`/probe/admin/stores/${STORE}`)).status).toBe(403);
    });

    it('stops trusting a cached token when it expires', async () => {
      const kim = api.as(EMAIL);
      expect((await kim.get(AS_CUSTOMER)).status).toBe(200);
      vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 3601_000 });
      expect((await kim.get(AS_CUSTOMER)).status).toBe(401);
    });

    it("answers 503 while Google's keys cannot be fetched, and recovers", async () => {
      api.keys.down = true;
      expect((await api.as(EMAIL).get(AS_CUSTOMER)).status).toBe(503);
      api.keys.down = false;
      expect((await api.as(EMAIL).get(AS_CUSTOMER)).status).toBe(200);
    });

    it('makes one user from simultaneous first requests, and tells users apart', async () => {
      const emails = [EMAIL, 'lee@example.com', EMAIL, 'lee@example.com', EMAIL];
      const replies = await Promise.all(emails.map((email) => api.as(email).get(AS_CUSTOMER)));
      const rows = await api.db.select().from(users);
      expect(rows).toHaveLength(2);
      expect(replies.map(({ body }) => rows.find(({ id }) => id === body.userId)?.authId)).toEqual(
        emails.map((email) => `uid-${email}`),
      );
    });

    it('honours a revoked role and a deleted account at once', async () => {
      const staff = await api.staffOf([STORE], EMAIL);
      expect((await staff.get(`/probe/operator/stores/${STORE}`)).status).toBe(200);
      await api.db.delete(operators).where(eq(operators.email, EMAIL));
      expect((await staff.get(`/probe/operator/stores/${STORE}`)).status).toBe(403);

      expect((await api.admin.get(AS_CUSTOMER)).status).toBe(200);
      await api.db.update(users).set({ deletedAt: new Date() });
      expect((await api.admin.get(AS_CUSTOMER)).status).toBe(401);
      expect((await api.admin.get(`/probe/admin/stores/${STORE}`)).status).toBe(401);
    });

    it('appoints the admins of the setting only while there is no admin', async () => {
      await api.db.update(operators).set({ email: 'successor@example.com' });
      await api.secondProcess();
      expect((await api.admin.get(`/probe/admin/stores/${STORE}`)).status).toBe(403);
    });

    it('does not start with a route that declares no access', async () => {
      const silent: Module = (app) => void app.post('/forgotten', async () => ({}));
      await expect(api.secondProcess({ modules: [silent] })).rejects.toThrow('POST /forgotten');
    });

    it('states access in the OpenAPI document', async () => {
      const { paths } = (await api.anonymous.get('/openapi.json')).body;
      expect(paths['/guarded'].post).toMatchObject({ 'x-access': 'admin', security: [{ idToken: [] }] });
      expect(paths['/healthz'].get).toMatchObject({ 'x-access': 'public', security: [] });
    });
  },
  { modules: [probes] },
);
