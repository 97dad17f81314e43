import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { SERVER_TIME_HEADER } from '#domain/time';
import { acceptsGzip, ENCODED_HEADERS, isAlreadyHeld, type Encoded } from './encoded.ts';
import type { Eventually } from './eventually.ts';

/** Room for every forecast and live count of 6,000 stores. */
const MAX_URLS = 60_000;
const MAX_URL_LENGTH = 120;

type Find = (mayCompress: boolean) => Eventually<Encoded>;

/** What the hooks of a public route would have done. */
export interface ShortcutRules {
  headers: Record<string, string>;
  /** Counts the request against its rate limit. One that is not admitted goes to Fastify, to be refused there. */
  admits(request: IncomingMessage): boolean;
}

declare module 'fastify' {
  interface FastifyInstance {
    shortcuts: Shortcuts;
  }
}

/**
 * Answers a repeated public read before Fastify sees it. Routing, validation and hooks cost more than sending a cached
 * reply does, and give the same result for the same URL. Whether the reply is current is still checked each time.
 */
export class Shortcuts {
  private readonly known = new LRUCache<string, Find>({ max: MAX_URLS });
  private isOpen = false;

  constructor(
    private readonly app: FastifyInstance,
    private readonly serverTime: () => string,
  ) {}

  /** Until this is called, every request takes the ordinary way. */
  open({ headers, admits }: ShortcutRules): void {
    const { app } = this;
    const fixed = Object.entries({ ...headers, ...ENCODED_HEADERS }).flat();
    this.isOpen = true;
    app.server.removeAllListeners('request').on('request', (request, response) => {
      const encoded = this.recall(request);
      if (encoded && admits(request)) this.send(request, response, encoded, fixed);
      else app.routing(request, response);
    });
    // Fastify tells clients to close their connections once it is shutting down.
    app.addHook('preClose', async () => void (this.isOpen = false));
  }

  remember({ url, routeOptions }: FastifyRequest, find: Find): void {
    if (this.isOpen && routeOptions.config.access === 'public' && url.length <= MAX_URL_LENGTH)
      this.known.set(url, find);
  }

  /** Nothing when the reply is not at hand. Waiting for it, and any refusal, are left to the route. */
  private recall({ method, url = '', headers }: IncomingMessage): Encoded | undefined {
    if (method !== 'GET' || !this.isOpen) return undefined;
    try {
      // Keeping tens of thousands of URLs in order of use costs more than relearning one that drops out.
      const encoded = this.known.peek(url)?.(acceptsGzip(headers));
      if (!(encoded instanceof Promise)) return encoded;
      encoded.catch(() => {});
    } catch {
      this.known.delete(url);
    }
    return undefined;
  }

  private send(request: IncomingMessage, response: ServerResponse, encoded: Encoded, fixed: string[]): void {
    const headers = [...fixed, SERVER_TIME_HEADER, this.serverTime(), 'etag', encoded.etag];
    if (encoded.isCompressed) headers.push('content-encoding', 'gzip');
    if (isAlreadyHeld(request.headers, encoded)) return void response.writeHead(304, headers).end();
    headers.push('content-length', String(encoded.bytes.length));
    response.writeHead(200, headers).end(encoded.bytes);
  }
}
