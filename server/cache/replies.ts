import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { Clock } from '../clock.ts';
import { writtenReply } from '../http/longReplies.ts';
import type { Turns } from '../oneAtATime.ts';
import { toJsonSharingTime } from '../pacing.ts';
import { FRESHNESS_MS, type Changes, type Topic } from './changes.ts';
import { encode, unpack, type Encoded } from './encoded.ts';
import { isSame, type Version } from './versions.ts';

const MAX_BYTES = 80 * 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 400;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Days, months and offsets change on a quarter of an hour in every zone. */
const CALENDAR_TICK_MS = 15 * MINUTE_MS;

/** Data that is worked out only when the version last seen under its key is no longer the same. */
export interface Versioned<Body> {
  key: string;
  version: Version;
  /** For a `version` that is quick to find but changes more often than the data. It is asked only when that has. */
  exactly?(): Version;
  /** Like a part of the version, for changes that have a second to show. Nobody waits while they are built in. */
  lagging?: string;
  /** Gives an object, or a buffer of its JSON. */
  build(): Body | Promise<Body>;
}

/** What `FRESHNESS_MS` leaves of that second. */
const MAX_LAG_MS = SECOND_MS - FRESHNESS_MS;

type Wanted = Omit<Versioned<never>, 'key' | 'build'>;

interface Entry extends Pick<Wanted, 'version' | 'lagging'> {
  exact: Version;
  /** A promise until it is built. */
  encoded: Encoded | Promise<Encoded>;
  /** For a reply that may lag: what was last sent of this version, and when that was still up to date. */
  sent?: { encoded: Encoded; atMs: number };
}

/** Builds each version of a reply once, however many ask for it. An app has one, for all its routes. */
export class ReplyCache {
  private readonly entries = new LRUCache<string, Entry>({ maxSize: MAX_BYTES });

  constructor(private readonly clock: Clock) {}

  get(key: string, { version, exactly, lagging }: Wanted, make: () => Promise<Encoded>): Entry['encoded'] {
    let entry = this.entries.get(key);
    const exact = entry && isSame(entry.version, version) ? entry.exact : (exactly?.() ?? version);
    if (entry && !isSame(entry.exact, exact)) entry = undefined;
    if (!entry || entry.lagging !== lagging)
      entry = this.keep(key, { version, exact, lagging, sent: entry?.sent, encoded: make() });
    else if (exactly) entry.version = version;

    const { encoded, sent } = entry;
    if (lagging === undefined) return encoded;
    if (!(encoded instanceof Promise)) return (entry.sent = { encoded, atMs: this.clock.now() }).encoded;
    return sent && Math.abs(this.clock.now() - sent.atMs) < MAX_LAG_MS ? sent.encoded : encoded;
  }

  private keep(key: string, entry: Entry & { encoded: Promise<Encoded> }): Entry {
    const isCurrent = (): boolean => this.entries.peek(key) === entry;
    this.entries.set(key, entry, { size: ENTRY_OVERHEAD_BYTES });
    entry.encoded.then(
      (encoded) => {
        const size = ENTRY_OVERHEAD_BYTES + encoded.body.length;
        const { version, exact, lagging } = entry;
        if (isCurrent()) this.entries.set(key, { version, exact, lagging, sent: undefined, encoded }, { size });
      },
      () => isCurrent() && this.entries.delete(key),
    );
    return entry;
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    replies: ReplyCache;
  }
}

type Asked<Params, Query> = { params: Params; query: Query };
type Handler<Params, Query> = (
  request: Asked<Params, Query> & Pick<FastifyRequest, 'headers'>,
  reply: FastifyReply,
) => Promise<never>;

const jsonOf = (body: object): Buffer | Promise<Buffer> => (Buffer.isBuffer(body) ? body : toJsonSharingTime(body));

const callerHas = ({ request }: FastifyReply, { etag }: Encoded): boolean =>
  request.headers['if-none-match']?.includes(etag) ?? false;

/** `writtenReply` with an ETag, or 304. */
export function taggedReply<Body>(reply: FastifyReply, encoded: Encoded): Body {
  reply.header('cache-control', 'no-cache').header('etag', encoded.etag);
  return callerHas(reply, encoded) ? (reply.code(304).send() as Body) : writtenReply(reply, encoded.body);
}

let routes = 0;

/**
 * The handler of a public GET whose replies are kept as they are sent. `locate` runs for every request, so it must be quick.
 * The body is sent as it is built, without passing through the route's response schema. Builds wait for `inTurn`.
 */
export function cached<Params, Query>(
  locate: (asked: Asked<Params, Query>) => Promise<Versioned<object>>,
  inTurn: Turns = (task) => task(),
): Handler<Params, Query> {
  const route = ++routes;
  return async (request, reply) => {
    const { replies } = reply.server;
    const found = await locate(request);
    const { key, build } = found;
    let encoded = await replies.get(`${route} ${key}`, found, () =>
      inTurn(async () => encode(await jsonOf(await build()))),
    );
    if (encoded.isCompressed) reply.header('vary', 'accept-encoding');
    if (encoded.isCompressed && !callerHas(reply, encoded)) {
      const packed = encoded;
      if (ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) reply.header('content-encoding', 'gzip');
      else encoded = await replies.get(`${route}/plain ${key}`, { version: [packed.etag] }, () => unpack(packed));
    }
    return taggedReply<never>(reply, encoded);
  };
}

interface Prebuilt<Query> {
  topics: Topic[];
  /** Set it when the body depends on the date. */
  followsCalendar?: boolean;
  /** Tells apart the queries that get different replies. */
  keyOf?(query: Query): string;
  build(query: Query): Promise<object>;
}

/** `cached`, for a reply that stands until one of its topics changes. */
export function prebuilt<Query>(
  { changes, clock }: { changes: Changes; clock: Clock },
  { topics, followsCalendar, keyOf, build }: Prebuilt<Query>,
): Handler<unknown, Query> {
  return cached(async ({ query }) => {
    const revisions = await changes.revisions();
    const tick = followsCalendar && Math.floor(clock.now() / CALENDAR_TICK_MS);
    const version = [tick, ...topics.map((topic) => revisions[topic])];
    return { key: keyOf?.(query) ?? '', version, build: () => build(query) };
  });
}
