import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MINUTE_MS } from '#domain/time';
import type { Clock } from '../clock.ts';
import type { Changes, Topic } from './changes.ts';

const compress = promisify(gzip);

const MAX_BYTES = 64 * 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 600;
const MIN_BYTES_TO_COMPRESS = 512;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Days, months and offsets change on a quarter of an hour in every zone. */
export const CALENDAR_TICK_MS = 15 * MINUTE_MS;

interface Encoded {
  bytes: Buffer;
  headers: { etag: string } & Record<string, string>;
}

async function encode(body: unknown, mayCompress: boolean): Promise<Encoded> {
  const json = Buffer.from(JSON.stringify(body));
  const headers = {
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
    etag: `W/"${hash('sha1', json, 'base64url')}"`,
  };
  if (!mayCompress || json.length < MIN_BYTES_TO_COMPRESS) return { bytes: json, headers };
  // The copy lets go of zlib's 16 kB chunk, of which a small result is a slice.
  return { bytes: Buffer.from(await compress(json)), headers: { ...headers, 'content-encoding': 'gzip' } };
}

function send(reply: FastifyReply, { bytes, headers }: Encoded): void {
  reply.headers(headers);
  if (reply.request.headers['if-none-match']?.includes(headers.etag)) reply.code(304).send();
  else reply.send(bytes);
}

interface Entry {
  version: unknown;
  encoded: Encoded | Promise<Encoded>;
}

/** JSON replies kept as the bytes that go on the wire. Each is built once for each version, however many ask. */
export class ReplyCache {
  private readonly entries = new LRUCache<string, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ encoded }) => ENTRY_OVERHEAD_BYTES + ('bytes' in encoded ? encoded.bytes.length : 0),
  });

  /** Sends the reply kept under `key`, after building it if its `version` is another. Never throws. */
  send(reply: FastifyReply, key: string, version: unknown, build: () => unknown): void {
    const mayCompress = ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '');
    const slot = (mayCompress ? 'z' : 'p') + key;
    const kept = this.entries.get(slot);
    const { encoded } = kept && kept.version === version ? kept : this.rebuild(slot, version, mayCompress, build);
    sendWhenReady(reply, encoded, (ready) => send(reply, ready));
  }

  private rebuild(slot: string, version: unknown, mayCompress: boolean, build: () => unknown): Entry {
    const encoded = (async () => encode(await build(), mayCompress))();
    const entry = { version, encoded };
    this.entries.set(slot, entry);
    encoded.then(
      (ready) => this.entries.peek(slot) === entry && this.entries.set(slot, { version, encoded: ready }),
      () => this.entries.peek(slot) === entry && this.entries.delete(slot),
    );
    return entry;
  }
}

/** As `Promise.all`, but with no promise when both values are at hand. */
export function both<A, B>(a: A | Promise<A>, b: B | Promise<B>): [A, B] | Promise<[A, B]> {
  return a instanceof Promise || b instanceof Promise ? Promise.all([a, b]) : [a, b];
}

/** Calls `respond` without waiting a turn when the value is at hand, and sends the error if either fails. */
export function sendWhenReady<Value>(
  reply: FastifyReply,
  value: Value | Promise<Value>,
  respond: (value: Value) => void,
): void {
  if (value instanceof Promise) value.then(respond).catch((error) => reply.send(error));
  else respond(value);
}

interface Prebuilt<Query> {
  topics: Topic[];
  /** Set it when the body depends on the date. */
  followsCalendar?: boolean;
  /** The whole body. It is sent as it is, without passing through the route's response schema. */
  build(query: Query): Promise<unknown>;
}

/** A route handler that serves `build`'s result, for each query, until one of its topics changes. */
export function prebuilt<Query>(
  { changes, clock }: { changes: Changes; clock: Clock },
  { topics, followsCalendar, build }: Prebuilt<Query>,
): (request: { query: Query }, reply: FastifyReply) => void {
  const cache = new ReplyCache();
  return ({ query }, reply) =>
    sendWhenReady(reply, changes.revisions(), (revisions) => {
      const tick = followsCalendar ? Math.floor(clock.now() / CALENDAR_TICK_MS) : 0;
      const version = `${tick} ${topics.map((topic) => revisions[topic]).join()}`;
      // Without a schema for it, the query is whatever the caller sent, and must not multiply the entries.
      const key = reply.request.routeOptions.schema?.querystring ? JSON.stringify(query) : '';
      cache.send(reply, key, version, () => build(query));
    });
}
