import { sql } from 'drizzle-orm';
import { connect, type AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { ErrorReply } from '#domain/api/common';
import type { Module } from '../context.ts';
import { describeApi } from '../testing/describeApi.ts';
import { START_TIME } from '../testing/fixtures.ts';

const SECRET = 'kim@example.com';
const JSON_TYPE = { 'content-type': 'application/json' };
const reported: Error[] = [];

const probes: Module = (app, { db }) => {
  const config = { access: 'public' } as const;
  app.post(
    '/echo',
    { config, schema: { body: z.object({ pets: z.array(z.int()).max(2) }) } },
    async ({ body }) => body,
  );
  const response = { 200: z.object({ count: z.int() }) };
  app.get('/extra-field', { config, schema: { response } }, async () => ({ count: 1, email: SECRET }));
  app.get('/wrong-field', { config, schema: { response } }, async () => ({ count: SECRET as never }));
  app.post('/bodiless', { config }, async () => ({}));
  app.get('/full-database', { config }, () => db.execute(sql`do $$ begin raise disk_full; end $$`));
  app.get('/full-disk', { config }, () => Promise.reject(Object.assign(new Error('No space'), { code: 'ENOSPC' })));
  app.get('/bad-value', { config }, () => db.execute(sql`select ${SECRET}::uuid`));
  app.get('/duplicate', { config }, () =>
    db.execute(sql`insert into operators (email, role) values (${SECRET}, 'staff'), (${SECRET}, 'staff')`),
  );
};

describeApi(
  'errors',
  (api) => {
    it('names the field that is wrong', async () => {
      const { status, body } = await api.anonymous.post('/echo', { pets: [1, 'two'] });
      expect([status, body.error.code]).toEqual([422, 'invalid_input']);
      expect(body.error.message).toMatch(/^pets\.1: /);
      expect(body.error.values).toEqual({ problems: [{ field: 'pets.1', reason: 'required' }] });
      expect((await api.anonymous.post('/echo', { pets: [1, 2, 3] })).body.error.values).toEqual({
        problems: [{ field: 'pets', reason: 'too_many', limit: 2 }],
      });
    });

    it('sends only what the response schema names, and nothing that breaks it', async () => {
      expect((await api.anonymous.get('/extra-field')).body).toEqual({ count: 1 });
      expect(await api.anonymous.get('/wrong-field')).toMatchObject({
        status: 500,
        body: { error: { code: 'internal' } },
      });
      expect(reported.pop()?.message).toMatch(/count/);
    });

    it.each(['database', 'disk'])('answers 503 when the %s is full', async (service) => {
      expect(await api.anonymous.get(`/full-${service}`)).toMatchObject({
        status: 503,
        body: { error: { code: 'unavailable', values: { service } } },
      });
    });

    it("gives the framework's refusals the standard shape and the server's time", async () => {
      const replies = [
        await api.anonymous.post('/echo', '{', JSON_TYPE),
        await api.anonymous.post('/echo', '', JSON_TYPE),
        await api.anonymous.post('/echo', '{"__proto__": {}}', JSON_TYPE),
        await api.anonymous.post('/echo', ' '.repeat(100_000), JSON_TYPE),
        await api.anonymous.post('/echo', '<pets/>', { 'content-type': 'text/xml' }),
        await api.anonymous.get('/stores/%E0%A4%A/live'),
        await api.anonymous.get('/nowhere'),
      ];
      expect(replies.map(({ status }) => status)).toEqual([422, 422, 422, 413, 415, 422, 404]);
      for (const { body, headers } of replies) {
        expect(ErrorReply.safeParse(body).success).toBe(true);
        expect(headers['x-server-time']).toBe(START_TIME);
      }
    });

    it('answers in the standard shape even what is not HTTP', async () => {
      await api.app.listen({ host: '127.0.0.1', port: 0 });
      const socket = connect((api.app.server.address() as AddressInfo).port, '127.0.0.1');
      socket.write('hello\r\n\r\n');
      expect(await text(socket)).toMatch(/^HTTP\/1.1 400 [^]*\{"error":\{"code":"bad_request"/);
    });

    it('accepts an empty body that is labelled as JSON', async () => {
      expect((await api.anonymous.post('/bodiless', '', JSON_TYPE)).status).toBe(200);
    });

    it.each(['/bad-value', '/duplicate'])(
      "keeps a query's values out of the reply and the report of %s",
      async (url) => {
        const { status, body } = await api.anonymous.get(url);
        const error = reported.pop()!;
        expect([status, body.error.code]).toEqual([500, 'internal']);
        expect(error.message).toMatch(/^Query failed \(2[23]\w{3}, /);
        expect(JSON.stringify([body, error.message, error.stack, error.cause, { ...error }])).not.toContain(SECRET);
      },
    );
  },
  { modules: [probes], reportCrash: (error) => void reported.push(error) },
);
