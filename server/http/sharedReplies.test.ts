import { gunzipSync } from 'node:zlib';
import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { SECOND_MS } from '#domain/time';
import type { Module } from '../context.ts';
import { Refusal } from '../refusals.ts';
import { describeApi } from '../testing/describeApi.ts';
import { encode } from './encoded.ts';
import { SharedReplies, sharedUntilChanged } from './sharedReplies.ts';

let builds: number;
let content: string | Error;

const List = z.object({ kind: z.string().optional(), content: z.string(), padding: z.string() });

const listRoute: Module = (app, context) => {
  const build = async ({ kind }: { kind?: string }) => {
    builds += 1;
    if (content instanceof Error) throw content;
    return { kind, content, padding: ' '.repeat(2000), unlisted: true };
  };
  const schema = { querystring: z.object({ kind: z.string().optional() }), response: { 200: List } };
  app.get(
    '/list',
    { config: { access: 'public' }, schema },
    sharedUntilChanged(context, { topics: ['models'], keyOf: ({ kind = '' }) => kind, build }),
  );
};

describeApi(
  'shared replies',
  (api) => {
    beforeEach(() => void ([builds, content] = [0, 'first']));
    const change = (next: typeof content) => api.context.changes.commit(['models'], async () => (content = next));

    it('builds once for each query, however many ask and whatever else they append', async () => {
      const urls = ['/list', '/list?junk=1', '/list?kind=a', '/list?junk=2&kind=a'];
      const replies = await Promise.all(urls.map((url) => api.anonymous.get(url)));
      expect(replies.map(({ body }) => body.kind)).toEqual([undefined, undefined, 'a', 'a']);
      await api.context.changes.commit(['draws'], async () => {});
      api.clock.advance(5 * SECOND_MS);
      await api.anonymous.get('/list');
      expect(builds).toBe(2);
    });

    it('sends only what the schema names', async () => {
      expect(Object.keys((await api.anonymous.get('/list')).body)).toEqual(['content', 'padding']);
    });

    it('compresses only for those who accept it', async () => {
      const ask = (accepted: string) => api.anonymous.get('/list', { 'accept-encoding': accepted });
      const [packed, plain] = [await ask('br, gzip;q=0.8'), await ask('gzip;q=0, identity')];
      expect([packed.headers['content-encoding'], plain.headers['content-encoding']]).toEqual(['gzip', undefined]);
      expect(gunzipSync(packed.bytes)).toEqual(plain.bytes);
    });

    it('answers 304 until the content changes, in any process', async () => {
      const known = { 'if-none-match': String((await api.anonymous.get('/list')).headers.etag) };
      const other = await api.secondProcess();
      expect(await other.anonymous.get('/list', known)).toMatchObject({ status: 304, body: '' });
      await change('second');
      expect((await api.anonymous.get('/list', known)).body.content).toBe('second');
      api.clock.advance(SECOND_MS);
      expect((await other.anonymous.get('/list', known)).body.content).toBe('second');
    });

    it('keeps no failure, and serves nothing out of date in its place', async () => {
      await api.anonymous.get('/list');
      await change(new Refusal('unavailable', { service: 'database' }));
      expect((await api.anonymous.get('/list')).status).toBe(503);
      content = 'mended';
      expect((await api.anonymous.get('/list')).body.content).toBe('mended');
    });
  },
  { modules: [listRoute] },
);

it('builds once more for all the changes that came during a build, and gives nobody an older body', async () => {
  const replies = new SharedReplies();
  let [revision, made] = [1, 0];
  const asked: Promise<string>[] = [];
  const ask = () => asked.push(replies.get('list', String(revision), build).then(({ body }) => String(body)));
  function build() {
    const json = String(revision);
    if (++made === 1) for (revision of [2, 3, 4]) ask();
    return encode(json, false);
  }
  ask();
  await asked[0];
  expect([await Promise.all(asked), made]).toEqual([['1', '4', '4', '4'], 2]);
});
