import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { DAY_MS } from '#domain/time';
import { sharedData, skipSharedData } from '../../../test/demo/sharedData.ts';
import { nominatim } from '../../adapters/nominatim.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { serveOnLoopback, type Loopback } from '../../testing/loopback.ts';

const USER_AGENT = 'SalonCompanion/1.0 (it@example.com)';
const SHIBUYA = { display_name: 'Shibuya, Tokyo, Japan', lat: '35.658', lon: '139.7016' };

let service: Loopback;
let answer: { status: number; body: string };
let received: { url: URL; userAgent?: string; at: number }[];

beforeAll(async () => {
  service = await serveOnLoopback(({ url, headers }, response) => {
    received.push({ url: new URL(url!, service.origin), userAgent: headers['user-agent'], at: performance.now() });
    response.writeHead(answer.status).end(answer.body);
  });
});
beforeEach(() => {
  answer = { status: 200, body: JSON.stringify([SHIBUYA]) };
  received = [];
});
afterAll(() => service.close());

describeApi(
  'station search',
  (api) => {
    const search = (words: string, through = api) => through.anonymous.get(`/stations?q=${encodeURIComponent(words)}`);
    const recorded = async (name: string) => {
      answer.body = readFileSync(sharedData(`nominatim/${name}.json`), 'utf8');
      return (await search(name)).body.stations;
    };

    it('asks Nominatim as its policy says, and credits OpenStreetMap', async () => {
      expect((await search('渋谷 & more')).body).toEqual({
        stations: [{ name: 'Shibuya, Tokyo, Japan', lat: 35.658, lon: 139.7016 }],
        attribution: '© OpenStreetMap contributors',
      });
      const [{ url, userAgent }] = received as [(typeof received)[0]];
      expect([url.pathname, userAgent]).toEqual(['/geo/search', USER_AGENT]);
      expect(Object.fromEntries(url.searchParams)).toEqual({
        q: '渋谷 & more',
        format: 'jsonv2',
        limit: '5',
        countrycodes: 'jp,ch',
      });
    });

    it.skipIf(skipSharedData)('puts the railway station before the monument, once', async () => {
      expect(await recorded('with-stations')).toEqual([
        { name: expect.stringMatching(/^Brandenburger Tor/), lat: 52.5166047, lon: 13.3809897 },
        { name: expect.stringMatching(/^Porte de Brandebourg/), lat: 52.5162699, lon: 13.3777034 },
      ]);
    });

    it.skipIf(skipSharedData)('keeps the order of a reply with no station', async () => {
      expect((await recorded('without-stations'))[0]).toMatchObject({ lat: 50.8419916 });
    });

    it.skipIf(skipSharedData)('finds nothing in an empty reply', async () => {
      expect(await recorded('empty')).toEqual([]);
    });

    it('drops characters that the database cannot store', async () => {
      answer.body = JSON.stringify([{ ...SHIBUYA, display_name: 'Shi\0bu\ud800ya 🚉' }]);
      expect((await search('Shibuya')).body.stations).toMatchObject([{ name: 'Shibuya 🚉' }]);
    });

    it('asks once for the same words, in any process, until a month has passed', async () => {
      await Promise.all([search('Shibuya'), search(' SHIBUYA ')]);
      expect((await search('Ｓｈｉｂｕｙａ', await api.secondProcess())).body.stations).toHaveLength(1);
      expect(received).toHaveLength(1);

      api.clock.advance(30 * DAY_MS);
      await search('shibuya', await api.secondProcess());
      expect(received).toHaveLength(2);
    });

    it.each([200, 503])('answers 503 to an HTML page sent with %i, and does not keep it', async (status) => {
      const good = answer;
      answer = { status, body: '<html><body>Bandwidth limit exceeded</body></html>' };
      expect(await search('Shibuya')).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });

      answer = good;
      expect((await search('Shibuya')).body.stations).toHaveLength(1);
    });

    it('keeps to one request a second across processes, and turns away a queue too long to serve', async () => {
      const other = await api.secondProcess();
      const started = performance.now();
      const replies = await Promise.all([...'abcdefghijkl'].map((words, at) => search(words, at % 2 ? api : other)));

      expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
      expect(received.length).toBeGreaterThan(1);
      received.forEach(({ at }, turn) => expect(at - started).toBeGreaterThanOrEqual(turn * 1000));
    });

    it('refuses an empty or undecodable search without asking', async () => {
      expect((await search('  ')).status).toBe(422);
      expect((await api.anonymous.get('/stations?q=%8F%61')).status).toBe(422);
      expect(received).toEqual([]);
    });
  },
  {
    dependencies: () => ({
      geocoder: nominatim({ url: `${service.origin}/geo`, userAgent: USER_AGENT, countryCodes: ['JP', 'CH'] }),
    }),
  },
);
