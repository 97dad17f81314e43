import { PassThrough } from 'node:stream';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import { DAY_MS } from '#domain/time';
import { recordAudit } from './audit.ts';
import type { Module } from './context.ts';
import { auditLog } from './db/schema/audit.ts';
import { describeApi, describeOnPostgres } from './testing/describeApi.ts';
import { outcomeOf } from './testing/visits.ts';

const SAM = 'sam@example.com';
const SAMS_ROLE = `/operator/roles/${SAM}`;

let runs = 0;
let midway: (() => Promise<unknown>) | undefined;

const probe: Module = (app, { writes, actorOf }) => {
  app.post('/write', { config: { access: 'admin' }, schema: { body: z.object({ n: z.int() }) } }, (request) => {
    const actor = actorOf(request);
    return writes.once(actor, [], request.body, async (tx) => {
      await recordAudit(tx, actor, 'rules_changed', {});
      await midway?.();
      return { run: ++runs };
    });
  });
};

describeApi(
  'a write with an Idempotency-Key',
  (api) => {
    it('happens once for each operator and key, whichever process hears it', async () => {
      const other = await api.secondProcess();
      const key = { 'idempotency-key': 'one' };
      const replies = await Promise.all([api, other, api].map(({ admin }) => admin.post('/write', { n: 1 }, key)));
      expect(replies.map(({ body }) => body)).toEqual(Array(3).fill({ run: runs }));
      expect(await api.db.$count(auditLog)).toBe(1);
      expect(outcomeOf(await api.admin.post('/write', { n: 2 }, key))).toBe('409 idempotency_key_reused');

      await api.admin.put(SAMS_ROLE, { role: 'admin' });
      const first = runs;
      expect((await api.as(SAM).post('/write', { n: 1 }, key)).body.run).toBe(first + 1);
      expect((await api.admin.post('/write', { n: 1 })).body.run).toBe(first + 2);

      api.clock.advance(DAY_MS + 1);
      await api.admin.post('/write', { n: 1 }, { 'idempotency-key': 'two' });
      expect((await api.admin.post('/write', { n: 2 }, key)).status).toBe(200);
    });
  },
  { modules: [probe] },
);

describeOnPostgres(
  'an operator who is revoked through another process',
  (api) => {
    it.each([
      ['PUT', SAMS_ROLE, { role: 'admin' }],
      ['POST', '/operator/vouchers/check', { code: 'AAAA-AAAA-AAAA' }],
    ])('after the headers of %s %s gets 403', async (method, url, body) => {
      await api.admin.put(SAMS_ROLE, { role: 'admin' });
      const held = new PassThrough();
      const reply = api.as(SAM).request(method, url, held, { 'content-type': 'application/json' });
      // The body is read only once the guard has let the request through.
      await vi.waitUntil(() => held.listenerCount('readable') + held.listenerCount('data') > 0);

      expect((await (await api.secondProcess()).admin.delete(SAMS_ROLE)).status).toBe(204);
      held.end(JSON.stringify(body));
      expect(outcomeOf(await reply)).toBe('403 forbidden');
      expect((await api.as(SAM).get('/operator/me')).status).toBe(403);
    });

    it('during a long write does not hold the revocation up, and writes nothing', async () => {
      await api.admin.put(SAMS_ROLE, { role: 'admin' });
      const other = await api.secondProcess();
      midway = () => other.admin.delete(SAMS_ROLE);
      const reply = await api.as(SAM).post('/write', { n: 1 });
      midway = undefined;

      expect(outcomeOf(reply)).toBe('403 forbidden');
      expect((await api.db.select().from(auditLog)).map(({ event }) => event?.code)).toEqual([
        'admin_granted',
        'role_revoked',
      ]);
    });
  },
  { modules: [probe] },
);
