import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { beforeEach, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { SECOND_MS } from '#domain/time';
import { AdjustableClock } from '../clock.ts';
import type { Module } from '../context.ts';
import { Refusal } from '../refusals.ts';
import { describeApi } from '../testing/describeApi.ts';
import { encode } from './encoded.ts';
import { prebuilt, ReplyCache } from './replies.ts';

let builds: number;
let content: string | Error;

const listRoute: Module = (app, context) => {
  const build = async ({ kind }: { kind?: string }) => {
    builds += 1;
    if (content instanceof Error) throw content;
    return { kind, content, padding: ' '.repeat(2000) };
  };
  const schema = { querystring: z.object({ kind: z.string().optional() }) };
  app.get(
    '/list',
    { config: { access: 'public' }, schema },
    prebuilt(context, { topics: ['models'], keyOf: ({ kind = '' }) => kind, build }),
  );
};

describeApi(
  'prebuilt replies',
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

it('keeps a short reply as it is, whatever its script', async () => {
  const json = JSON.stringify({ name: '渋谷店 💈'.repeat(50) });
  expect(await encode(Buffer.from(json))).toMatchObject({ body: json, isCompressed: false });
});

it('looks closer only when the quick version has changed, and builds only when the data has', async () => {
  const cache = new ReplyCache(new AdjustableClock());
  const steps: string[] = [];
  for (const [quick, exact] of ['1a', '1a', '2a', '2a', '3b', '3b']) {
    const exactly = () => (steps.push(`look ${quick}`), [exact]);
    const make = () => (steps.push(`build ${exact}`), encode(Buffer.from(exact!)));
    expect((await cache.get('key', { version: [quick], exactly }, make)).body).toBe(exact);
  }
  expect(steps).toEqual(['look 1', 'build a', 'look 2', 'look 3', 'build b']);
});

describe('a reply that may lag', () => {
  /** One has been built and sent. Each later build stays open until the test finishes it. */
  async function afterFirst() {
    const clock = new AdjustableClock(() => 0);
    const cache = new ReplyCache(clock);
    const builds: (() => void)[] = [];
    async function ask(version: number, lagging: string) {
      const make = () => new Promise<void>((finish) => builds.push(finish)).then(() => encode(Buffer.from(lagging)));
      return String((await cache.get('list', { version: [version], lagging }, make)).body);
    }
    const finishing = (asked: Promise<string>) => (builds.forEach((finish) => finish()), asked);
    await finishing(ask(1, 'old'));
    await ask(1, 'old');
    return { clock, builds, ask, finishing };
  }

  it('is sent on while the next is built, once', async () => {
    const { builds, ask, finishing } = await afterFirst();
    expect([await ask(1, 'new'), await ask(1, 'new'), builds.length]).toEqual(['old', 'old', 2]);
    await finishing(setImmediate(''));
    expect(await ask(1, 'new')).toBe('new');
  });

  it('is not sent more than 200 ms after it was last right, however many builds follow', async () => {
    const { clock, ask, finishing } = await afterFirst();
    clock.advance(199);
    expect(await ask(1, 'new')).toBe('old');
    clock.advance(1);
    expect(await finishing(ask(1, 'newer'))).toBe('newer');
  });

  it('never stands in for another version', async () => {
    const { ask, finishing } = await afterFirst();
    const [first, second] = [ask(2, 'new'), ask(2, 'newer')];
    expect([await finishing(first), await second]).toEqual(['new', 'newer']);
  });
});
