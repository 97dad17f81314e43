import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { MIN_PEOPLE } from '#domain/satisfaction';
import { HOUR_MS } from '#domain/time';
import type { StoreRow } from '../db/schema/stores.ts';
import type { Access } from '../http/access.ts';
import { insertAnswers } from './answers.ts';
import type { TestClient, TestReply } from './client.ts';
import { newFeedKey } from './feed.ts';
import { storeInput } from './fixtures.ts';
import type { TestApi } from './testApi.ts';
import { upload } from './uploads.ts';
import { newBarcode, scan, SCORES, setPrizes, winVoucher } from './visits.ts';

export interface ExampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  body?: unknown;
  /** Makes the body a multipart one: this file, and `body` as its fields. */
  file?: Buffer;
}

export interface Scene {
  api: TestApi;
  store: StoreRow;
  customer: TestClient;
}

type Example = (scene: Scene) => ExampleRequest | Promise<ExampleRequest>;

const bare: Example = () => ({});
const atStore: Example = ({ store }) => ({ params: { id: store.id } });
const samplesOfStore: Example = ({ store }) => ({
  params: { id: store.id },
  query: { from: '2026-12-01', to: '2026-12-31' },
});
const voucher: Example = async ({ api, store, customer }) => ({
  body: { code: await winVoucher(api, store, customer) },
});

export const PROFILE = {
  nickname: 'キム',
  gender: 'female',
  ageBand: '70+',
  preferredStyle: 'long',
  stationName: 'Shibuya',
  stationLat: 35.658,
  stationLon: 139.7016,
  cutIntervalDays: 45,
  reminderOn: true,
  lastCutAt: '2026-12-01T01:00:00.000Z',
  pushToken: 'push-token',
};

const PRIZES = [{ name: 'Free cut', count: 1 }];
const LEAST_VERSION = { least: '1.2.0', storeUrl: 'https://apps.example.com/salon' };
const NOTICE = { text: { en: 'Maintenance' }, startsAt: '2027-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' };
const MODEL_TAGS = { gender: 'female', length: 'short' };
const HOURS = { weekly: storeInput().openHours.weekly, closed: ['2027-01-01'] };

async function modelUpload(): Promise<ExampleRequest> {
  const picture = sharp({ create: { width: 400, height: 400, channels: 3, background: 'tan' } });
  return { body: MODEL_TAGS, file: await picture.png().toBuffer() };
}

const importOf =
  (csv: string, options: object): Example =>
  () => ({ query: { dryRun: 'false' }, body: { options }, file: Buffer.from(csv) });

/**
 * Every route of the API: who is meant to reach it, stated apart from the route's own declaration, and a request
 * that succeeds. A new route fails the access test until it is listed here.
 */
export const ROUTES: Record<string, [Access, Example]> = {
  'GET /healthz': ['public', bare],
  'GET /openapi.json': ['public', bare],
  'GET /stores': ['public', bare],
  'GET /chain': ['public', bare],
  'GET /app-status': ['public', bare],
  'GET /privacy': ['public', bare],
  'GET /terms': ['public', bare],
  'GET /support': ['public', bare],
  'GET /delete-account': ['public', bare],
  'GET /sign-in-help': ['public', bare],
  'GET /live': ['public', bare],
  'GET /stores/{id}/live': ['public', atStore],
  'GET /stores/{id}/forecast': ['public', ({ store }) => ({ params: { id: store.id }, query: { weekday: '2' } })],
  'GET /stores/{id}/outlook': ['public', atStore],
  'GET /satisfaction': ['public', () => ({ query: { gender: 'male', ageBand: '70+', style: 'buzz' } })],
  'GET /models': ['public', () => ({ query: MODEL_TAGS })],
  'GET /stations': ['public', () => ({ query: { q: 'Shibuya' } })],
  'GET /draws/current': ['public', bare],
  'GET /deleted-accounts': ['public', () => ({ query: { uid: 'unknown' } })],

  'GET /me': ['customer', bare],
  'PUT /me': ['customer', () => ({ body: PROFILE })],
  'DELETE /me': ['customer', bare],
  'POST /tickets': [
    'customer',
    ({ api, store }) => ({
      headers: { 'idempotency-key': 'key' },
      body: { barcode: newBarcode(api, store), forChild: true, childAgeBand: 'child' },
    }),
  ],
  'GET /tickets': ['customer', bare],
  'GET /turns': ['customer', bare],
  'POST /tickets/{id}/answers': [
    'customer',
    async ({ api, store, customer }) => {
      const { body: ticket } = await scan(customer, newBarcode(api, store));
      api.clock.advance(HOUR_MS);
      return { params: { id: ticket.id }, body: { scores: SCORES, comment: 'Good' } };
    },
  ],
  'GET /stamps': ['customer', bare],
  'GET /draws': ['customer', bare],

  'GET /operator/me': ['operator', bare],
  'GET /operator/stores': ['operator', bare],
  'POST /operator/vouchers/check': ['operator', voucher],
  'POST /operator/vouchers/redeem': ['operator', voucher],

  // A bad event is listed in a 200, so the feed's own tests try those.
  'POST /feed/events': ['feed', () => ({ body: { events: [] } })],
  'GET /operator/feed-keys': ['admin', bare],
  'POST /operator/feed-keys': ['admin', ({ store }) => ({ body: { name: 'Machine', storeId: store.id } })],
  'DELETE /operator/feed-keys/{id}': ['admin', async ({ api }) => ({ params: { id: (await newFeedKey(api)).id } })],
  'DELETE /operator/stores/{id}/feed': ['admin', atStore],

  'GET /operator/stores/{id}/live': ['storeStaff', atStore],
  'PUT /operator/stores/{id}/live': [
    'storeStaff',
    ({ store }) => ({
      params: { id: store.id },
      body: { waiting: 3, cutting: 2, entry: { desk: randomUUID(), sequence: 1 } },
    }),
  ],
  'PUT /operator/stores/{id}/entry': [
    'storeStaff',
    ({ store }) => ({ params: { id: store.id }, body: { state: 'paused', minutes: 30, reason: 'queue' } }),
  ],
  'GET /operator/entry': ['admin', bare],
  'PUT /operator/entry': [
    'admin',
    ({ store }) => ({ body: { state: 'ended', reason: 'weather', storeIds: [store.id] } }),
  ],
  'GET /operator/stores/{id}/feedback': ['storeStaff', atStore],
  'GET /operator/stores/{id}/feedback/{month}/comments': [
    'storeStaff',
    ({ store }) => ({ params: { id: store.id, month: '2026-12' }, query: { page: '2' } }),
  ],

  'GET /operator/overview': ['operator', bare],
  'GET /operator/exports/overview': ['operator', () => ({ query: { format: 'csv' } })],
  'GET /operator/chain': ['admin', bare],
  'PUT /operator/chain': [
    'admin',
    () => ({ body: { name: 'Cuts', supportContact: 'help@example.com', minutesPerCut: 12 } }),
  ],
  'GET /operator/app-status': ['admin', bare],
  'PUT /operator/app-versions/{platform}': ['admin', () => ({ params: { platform: 'ios' }, body: LEAST_VERSION })],
  'DELETE /operator/app-versions/{platform}': [
    'admin',
    async ({ api }) => {
      await api.admin.put('/operator/app-versions/android', LEAST_VERSION);
      return { params: { platform: 'android' } };
    },
  ],
  'PUT /operator/notice': ['admin', () => ({ body: NOTICE })],
  'DELETE /operator/notice': [
    'admin',
    async ({ api }) => {
      await api.admin.put('/operator/notice', NOTICE);
      return {};
    },
  ],
  'PUT /operator/stores/{id}/feedback/{month}/hidden': [
    'admin',
    async ({ api, store }) => {
      const answer = { storeId: store.id, scores: SCORES, comment: 'Rude', createdAt: new Date('2026-12-10') };
      await insertAnswers(api.db, Array(MIN_PEOPLE).fill(answer));
      return { params: { id: store.id, month: '2026-12' }, body: { comment: 'Rude', hidden: true } };
    },
  ],
  'POST /operator/vouchers/undo': [
    'admin',
    async ({ api, store, customer }) => {
      const code = await winVoucher(api, store, customer);
      await api.admin.post('/operator/vouchers/redeem', { code });
      return { body: { code, reason: 'Pressed by mistake' } };
    },
  ],
  'GET /operator/holidays': ['operator', bare],
  'POST /operator/holidays': ['admin', () => ({ body: { holidays: [{ date: '2027-01-11', name: '成人の日' }] } })],
  'PUT /operator/holidays/{date}': [
    'admin',
    () => ({ params: { date: '2027-01-11' }, body: { names: { en: 'Coming of Age Day', ja: '成人の日' } } }),
  ],
  'DELETE /operator/holidays/{date}': [
    'admin',
    async ({ api }) => {
      await api.admin.put('/operator/holidays/2027-01-11', {});
      return { params: { date: '2027-01-11' } };
    },
  ],
  'GET /operator/stores/{id}': ['admin', atStore],
  'POST /operator/stores': ['admin', () => ({ body: storeInput({ code: 'NEW', openHours: HOURS, active: true }) })],
  'PUT /operator/stores/{id}': [
    'admin',
    ({ store }) => ({ params: { id: store.id }, body: { ...storeInput({ openHours: HOURS }), version: 1 } }),
  ],
  'POST /operator/imports/stores': [
    'admin',
    importOf('code,shop,address,lat,lon,hours\nNEW,Ebisu,1-1 Ebisu,35.64,139.71,10:00-20:00', {
      columns: { name: 'shop' },
      defaults: { timeZone: 'Asia/Tokyo', seats: 3 },
      skipRows: [9],
      headerRow: 1,
    }),
  ],
  'POST /operator/imports/waits': [
    'admin',
    importOf('code,time,queue\n001,2027-01-05 10:30,4', { columns: { waiting: 'queue' } }),
  ],
  'GET /operator/imports/waits': ['admin', bare],
  'DELETE /operator/imports/waits/{id}': [
    'admin',
    async ({ api }) => {
      const history = upload('code,time,waiting\n001,2027-01-05 10:30,4');
      return { params: { id: (await api.admin.post('/operator/imports/waits', history)).body.importId } };
    },
  ],
  'POST /operator/imports/holidays': [
    'admin',
    importOf('day,name\n2027-02-11,Foundation Day', { columns: { date: 'day' } }),
  ],
  'GET /operator/stores/{id}/samples': ['admin', samplesOfStore],
  'DELETE /operator/stores/{id}/samples': ['admin', samplesOfStore],
  'GET /operator/exports/stores': ['admin', () => ({ query: { format: 'xlsx' } })],
  'GET /operator/models': ['admin', bare],
  'POST /operator/models': ['admin', modelUpload],
  'PATCH /operator/models/{id}': [
    'admin',
    async ({ api }) => {
      const { body: model } = await send(api.admin, 'POST /operator/models', await modelUpload());
      return { params: { id: model.id }, body: { ...MODEL_TAGS, active: false } };
    },
  ],
  'GET /operator/draws': ['admin', bare],
  'PUT /operator/draws/{month}': ['admin', () => ({ params: { month: '2027-01' }, body: { prizes: PRIZES } })],
  'POST /operator/draws/{month}/run': [
    'admin',
    async ({ api }) => {
      await setPrizes(api, '2026-12', PRIZES);
      return { params: { month: '2026-12' } };
    },
  ],
  'PUT /operator/draw-rules': [
    'admin',
    () => ({ body: { sponsor: 'Us', selectionMethod: 'At random', entryDeadline: 'Month end', awardDate: 'The 5th' } }),
  ],
  'GET /operator/roles': ['admin', bare],
  'PUT /operator/roles/{email}': [
    'admin',
    ({ store }) => ({ params: { email: 'new@example.com' }, body: { role: 'staff', storeIds: [store.id] } }),
  ],
  'DELETE /operator/roles/{email}': [
    'admin',
    async ({ api, store }) => {
      await api.staffOf([store.id], 'leaver@example.com');
      return { params: { email: 'leaver@example.com' } };
    },
  ],
  'GET /operator/audit': [
    'admin',
    ({ store }) => ({
      query: {
        before: '100',
        by: 'feed',
        storeId: store.id,
        since: '2027-01-01T00:00:00Z',
        until: '2027-02-01T00:00:00Z',
      },
    }),
  ],
  'GET /operator/audit/people': ['admin', bare],
};

export async function newScene(api: TestApi): Promise<Scene> {
  return { api, store: await api.addStore(), customer: api.as('customer@example.com') };
}

const asText = (value: unknown): string => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

/** Unlike encodeURIComponent, it lets a lone surrogate through, as the bytes that a careless client would send. */
const encode = (value: unknown): string =>
  asText(value).replace(/\p{Surrogate}|[^\p{Surrogate}]+/gu, (part) =>
    /\p{Surrogate}/u.test(part) ? '%ED%A0%80' : encodeURIComponent(part),
  );

export function send(caller: TestClient, route: string, request: ExampleRequest): Promise<TestReply> {
  const { params = {}, query = {}, headers = {}, file } = request;
  const [method, template] = route.split(' ') as [string, string];
  const path = template.replace(/\{(\w+)\}/g, (_, name) => encode(params[name]));
  const url = `${path}?${Object.entries(query)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&')}`;
  const sent = Object.fromEntries(Object.entries(headers).map(([name, value]) => [name, asText(value)]));

  if (file) return caller.request(method, url, upload(file, request.body as Record<string, unknown>), sent);
  if (request.body === undefined) return caller.request(method, url, undefined, sent);
  const json = Buffer.isBuffer(request.body) ? request.body : JSON.stringify(request.body);
  return caller.request(method, url, json, { 'content-type': 'application/json', ...sent });
}
