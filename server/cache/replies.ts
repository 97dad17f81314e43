import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '#domain/time';
import type { Clock } from '../clock.ts';
import type { Changes, Topic } from './changes.ts';
import { acceptsGzip, encode, ENCODED_HEADERS, isAlreadyHeld, unpack, type Encoded } from './encoded.ts';
import { whenReady, type Eventually } from './eventually.ts';

/** For each route, and again for its clients that refuse gzip. */
const MAX_BYTES = 64 * 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 400;

/** Days, months and offsets change on a quarter of an hour in every zone. */
const CALENDAR_TICK_MS = 15 * MINUTE_MS;

/** Which reply a request should get now. */
export interface Wanted {
  key: string;
  /** The reply kept under the key is rebuilt when this is no longer the same value. */
  version: unknown;
  /** The whole body. It is sent as it is, without passing through the route's response schema. */
  build(): unknown;
}

interface Entry {
  version: unknown;
  encoded: Eventually<Encoded>;
}

/** Builds each version of a reply once, however many ask for it. */
class ReplyCache {
  private readonly entries = new LRUCache<string, Entry>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ encoded }) => ENTRY_OVERHEAD_BYTES + ('bytes' in encoded ? encoded.bytes.length : 0),
  });

  get(key: string, version: unknown, make: () => Promise<Encoded>): Eventually<Encoded> {
    const kept = this.entries.get(key);
    if (kept && kept.version === version) return kept.encoded;

    const encoded = make();
    const entry = { version, encoded };
    this.entries.set(key, entry);
    encoded.then(
      (ready) => this.entries.peek(key) === entry && this.entries.set(key, { version, encoded: ready }),
      () => this.entries.peek(key) === entry && this.entries.delete(key),
    );
    return encoded;
  }
}

function send(reply: FastifyReply, encoded: Encoded): void {
  reply.headers(ENCODED_HEADERS).header('etag', encoded.etag);
  if (encoded.isCompressed) reply.header('content-encoding', 'gzip');
  if (isAlreadyHeld(reply.request.headers, encoded)) reply.code(304).send();
  else reply.send(encoded.bytes);
}

interface Asked<Params, Query> {
  params: Params;
  query: Query;
}
type Handler<Params, Query> = (request: Asked<Params, Query>, reply: FastifyReply) => void;

/**
 * The handler of a public GET whose replies are kept as bytes. `locate` runs for every request, so it must be quick,
 * and may depend on nothing in the request but its path and query.
 */
export function cached<Params, Query>(
  locate: (asked: Asked<Params, Query>) => Eventually<Wanted>,
): Handler<Params, Query> {
  const built = new ReplyCache();
  // Uncompressed replies may not all fit. Unpacking one again, on another thread, costs far less than building it.
  const unpacked = new ReplyCache();
  const replyFor = ({ key, version, build }: Wanted, mayCompress: boolean): Eventually<Encoded> =>
    whenReady(
      built.get(key, version, async () => encode(await build())),
      (encoded) =>
        mayCompress || !encoded.isCompressed ? encoded : unpacked.get(key, encoded.etag, () => unpack(encoded)),
    );
  const finder =
    (asked: Asked<Params, Query>) =>
    (mayCompress: boolean): Eventually<Encoded> =>
      whenReady(locate(asked), (wanted) => replyFor(wanted, mayCompress));

  return ({ params, query }, reply) => {
    // Without a schema the query is whatever the caller appended, which must not multiply the entries.
    const find = finder({ params, query: (reply.routeOptions.schema?.querystring ? query : null) as Query });
    const sent = whenReady(find(acceptsGzip(reply.request.headers)), (encoded) => {
      reply.server.shortcuts.remember(reply.request, find);
      send(reply, encoded);
    });
    if (sent instanceof Promise) sent.catch((error) => reply.send(error));
  };
}

interface Prebuilt<Query> {
  topics: Topic[];
  /** Set it when the body depends on the date. */
  followsCalendar?: boolean;
  build(query: Query): Promise<unknown>;
}

/** `cached`, for a reply that stands until one of its topics changes. */
export function prebuilt<Query>(
  { changes, clock }: { changes: Changes; clock: Clock },
  { topics, followsCalendar, build }: Prebuilt<Query>,
): Handler<unknown, Query> {
  return cached(({ query }) =>
    whenReady(changes.revisions(), (revisions) => {
      let version = followsCalendar ? `${Math.floor(clock.now() / CALENDAR_TICK_MS)}` : '';
      for (const topic of topics) version += ` ${revisions[topic]}`;
      return { key: JSON.stringify(query), version, build: () => build(query) };
    }),
  );
}
