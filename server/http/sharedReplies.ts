import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '#domain/time';
import type { Changes, Topic } from '../cache/changes.ts';
import type { Clock } from '../clock.ts';
import { oneAtATime } from '../oneAtATime.ts';
import { encode, type Encoded } from './encoded.ts';
import { JSON_TYPE } from './errors.ts';
import { revalidate } from './etags.ts';

/** Room for every filter's faces at 6,000 stores. */
const MAX_BYTES = 48 * 2 ** 20;
const ENTRY_OVERHEAD_BYTES = 400;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** A list that changes hundreds of times a second would take all of a process, so it rests between builds. */
const REST = { timesTheBuild: 4, atMostMs: 1000 };

/** Days, months and offsets change on a quarter of an hour in every zone. */
const CALENDAR_TICK_MS = 15 * MINUTE_MS;

interface Entry {
  revision: string;
  hasBegun: boolean;
  /** With the time from which it may be built again. */
  built: Promise<{ encoded: Encoded; restedMs: number }>;
}

/** Replies as they are sent, by route, encoding and query. One is stale when its revision differs. */
export class SharedReplies {
  private readonly entries = new LRUCache<string, Entry>({ maxSize: MAX_BYTES });

  /** A build that has not begun will read whatever has changed by then, so it serves later revisions too. */
  async get(key: string, revision: string, build: () => Promise<Encoded>): Promise<Encoded> {
    let entry = this.entries.get(key);
    if (entry && !entry.hasBegun) entry.revision = revision;
    if (entry?.revision !== revision) entry = this.buildAfter(entry, key, revision, build);
    return (await entry.built).encoded;
  }

  private buildAfter(last: Entry | undefined, key: string, revision: string, build: () => Promise<Encoded>): Entry {
    const isCurrent = (): boolean => this.entries.peek(key) === entry;
    const rested = restAfter(last);
    const built = rested.then(async () => {
      entry.hasBegun = true;
      const startMs = performance.now();
      const encoded = await build();
      const endMs = performance.now();
      return { encoded, restedMs: endMs + Math.min(REST.atMostMs, REST.timesTheBuild * (endMs - startMs)) };
    });
    const entry: Entry = { revision, hasBegun: false, built };
    this.entries.set(key, entry, { size: ENTRY_OVERHEAD_BYTES });
    built.then(
      // A copy, since the cache takes a new size only with a new value.
      ({ encoded }) =>
        isCurrent() && this.entries.set(key, { ...entry }, { size: ENTRY_OVERHEAD_BYTES + encoded.body.length }),
      () => isCurrent() && this.entries.delete(key),
    );
    return entry;
  }
}

async function restAfter(last: Entry | undefined): Promise<void> {
  const { restedMs = 0 } = (await last?.built.catch(() => undefined)) ?? {};
  if (restedMs > performance.now()) await sleep(restedMs - performance.now());
}

declare module 'fastify' {
  interface FastifyInstance {
    sharedReplies: SharedReplies;
  }
}

type Handler<Query> = (
  request: { query: Query } & Pick<FastifyRequest, 'headers'>,
  reply: FastifyReply,
) => Promise<never>;

interface Shared<Query> {
  /** Tells apart the queries that get different replies. */
  keyOf?(query: Query): string;
  /** Differs whenever the body may. Every request asks for it, so it must be quick. */
  revisionOf(query: Query): Promise<string>;
  build(query: Query): Promise<object>;
}

let routes = 0;

/**
 * The handler of a public GET that gives everyone the same long body. That passes its schema and is compressed once for
 * each change, which for a list of the whole chain costs as much as a hundred requests.
 */
export function sharedReply<Query>({ keyOf, revisionOf, build }: Shared<Query>): Handler<Query> {
  const route = ++routes;
  // A change to a store outdates hundreds of lists, and each takes megabytes while it is built.
  const inTurn = oneAtATime();
  return async ({ query, headers }, reply) => {
    const acceptsGzip = ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
    const key = `${route} ${acceptsGzip} ${keyOf?.(query) ?? ''}`;
    const { body, etag, isCompressed } = await reply.server.sharedReplies.get(key, await revisionOf(query), () =>
      inTurn(async () => encode(reply.serialize(await build(query)) as string, acceptsGzip)),
    );
    if (revalidate(reply.header('vary', 'accept-encoding'), etag)) return reply.send() as never;
    if (isCompressed) reply.header('content-encoding', 'gzip');
    reply.header('content-type', JSON_TYPE);
    return body as never;
  };
}

interface OfTopics<Query> extends Omit<Shared<Query>, 'revisionOf'> {
  topics: Topic[];
  /** Set it when the body depends on the date. */
  followsCalendar?: boolean;
}

/** `sharedReply`, for a body that stands until one of its topics changes. */
export function sharedUntilChanged<Query>(
  { changes, clock }: { changes: Changes; clock: Clock },
  { topics, followsCalendar, ...shared }: OfTopics<Query>,
): Handler<Query> {
  async function revisionOf(): Promise<string> {
    const revisions = await changes.revisions();
    const tick = followsCalendar ? Math.floor(clock.now() / CALENDAR_TICK_MS) : 0;
    return `${tick} ${topics.map((topic) => revisions[topic])}`;
  }
  return sharedReply({ ...shared, revisionOf });
}
