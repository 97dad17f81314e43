import helmet from '@fastify/helmet';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS, SERVER_TIME_HEADER } from '#domain/time';
import type { Clock } from '../clock.ts';
import type { Api } from '../context.ts';
import { Refusal } from '../refusals.ts';
import { errorHandler, refuseMalformedRequest, type CrashReporter } from './errors.ts';
import { logRequests } from './logging.ts';
import { SharedReplies } from './sharedReplies.ts';

/** For JSON. Uploads have limits of their own. */
export const BODY_LIMIT_BYTES = 64 * 1024;
/** Room for an email address, percent-encoded. */
const MAX_PATH_PARAMETER_LENGTH = 1024;
const CALLERS_REMEMBERED = 50_000;

/** Station searches share one turn a second across the whole chain, so one address must not take them all. */
export const DEFAULT_RATES = { account: Infinity, address: Infinity, stationSearches: 30 };

export interface ServerOptions {
  /** Logging, proxies and timeouts. */
  fastify?: FastifyServerOptions;
  /** Requests a minute. Each process counts for itself. */
  rates?: Partial<typeof DEFAULT_RATES>;
  /** Hears of each error that became a 500, already scrubbed of query values. */
  reportCrash?: CrashReporter;
}

declare module 'fastify' {
  interface FastifyInstance {
    rates: typeof DEFAULT_RATES;
  }
}

/** Only what matters to JSON. A page adds its own with `reply.helmet`. */
const SECURITY_HEADERS = {
  strictTransportSecurity: { includeSubDomains: false },
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

/**
 * Signed-in requests count against their account, so customers on one shop's Wi-Fi never use up each other's share.
 * The plugin's hook comes after the route's guard, which has found the account by then.
 */
async function limitRates(app: Api): Promise<void> {
  const { account, address } = app.rates;
  const noHeaders = { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false };
  await app.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: CALLERS_REMEMBERED,
    keyGenerator: (request) => request.user?.authId ?? request.operator?.email ?? normalizeIP(request.ip ?? ''),
    max: ({ user, operator }) => (user || operator ? account : address),
    addHeadersOnExceeding: noHeaders,
    errorResponseBuilder: (_request, { ttl }) => new Refusal('rate_limited', { seconds: Math.ceil(ttl / SECOND_MS) }),
  });
}

/** Formats the time once for each millisecond rather than for each reply. */
function serverTimeBy(clock: Clock): () => string {
  let last = { ms: NaN, text: '' };
  return () => {
    const ms = clock.now();
    if (ms !== last.ms) last = { ms, text: new Date(ms).toISOString() };
    return last.text;
  };
}

/** Many clients label every request as JSON, also one that has no body. */
function acceptEmptyJson(app: Api): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parse(request, body, done),
  );
}

/**
 * Has the requests of one turn of the event loop take each step together. The processor then finds the step's code
 * in its cache, which it does not when each request goes the whole way alone. Without this and `tuneHeap`, a busy
 * process answers a third as many reads.
 */
function takeInStep(app: Api): void {
  let turnEnd: Promise<void> | undefined;
  app.addHook('onRequest', () => (turnEnd ??= nextTurn().then(() => void (turnEnd = undefined))));
}

/** A reply is parsed too, so that it holds only what its schema names. zod compiles parsing, but not encoding. */
function compileSchemas(app: Api): void {
  app.setValidatorCompiler<z.ZodType>((route) => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiled = z.compile(schema);
    return (body) => JSON.stringify(compiled.parse(body));
  });
}

/** Fastify with the plugins and hooks that every request passes, in production, the demo and the tests. */
export async function createServer(clock: Clock, options: ServerOptions): Promise<Api> {
  const handleError = errorHandler(options.reportCrash);
  const serverTime = serverTimeBy(clock);
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    // These come before routing, so no hook runs for them.
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.header(SERVER_TIME_HEADER, serverTime())),
    clientErrorHandler: refuseMalformedRequest,
    return503OnClosing: false,
    ...options.fastify,
  }).withTypeProvider<ZodTypeProvider>();

  compileSchemas(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => reply.send(new Refusal('not_found', { what: 'route' })));
  acceptEmptyJson(app);
  app.decorate('sharedReplies', new SharedReplies()).decorate('rates', { ...DEFAULT_RATES, ...options.rates });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, serverTime());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done();
  });
  logRequests(app);
  takeInStep(app);
  await app.register(helmet, SECURITY_HEADERS);
  await limitRates(app);
  return app;
}
