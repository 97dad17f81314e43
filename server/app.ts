import Fastify, { type FastifyServerOptions } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { SERVER_TIME_HEADER } from '#domain/time';
import { ReplyCache } from './cache/replies.ts';
import type { Clock } from './clock.ts';
import { createContext, type Api, type Dependencies, type Module } from './context.ts';
import { enforceAccess } from './http/access.ts';
import { errorHandler, refuseMalformedRequest, type CrashReporter } from './http/errors.ts';
import { describeRoutes } from './http/openApi.ts';
import { MODULES } from './modules/index.ts';
import { AccountService } from './modules/me/accounts.service.ts';
import { OperatorService } from './modules/operators/service.ts';
import { Refusal } from './refusals.ts';

/** For JSON. Uploads have limits of their own. */
export const BODY_LIMIT_BYTES = 64 * 1024;
/** Room for an email address, percent-encoded. */
const MAX_PATH_PARAMETER_LENGTH = 1024;

export interface AppOptions {
  /** Logging, proxies and timeouts. */
  fastify?: FastifyServerOptions;
  /** Runs on the root scope before any route is added: the place for headers and rate limits. */
  beforeRoutes?: Module;
  /** Routes beside the API's, such as static files and the demo's. */
  modules?: Module[];
  /** Hears of each error that became a 500, already scrubbed of query values. */
  reportCrash?: CrashReporter;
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

/** The whole API, ready for `listen` or `inject`. Closing it leaves the dependencies open. */
export async function buildApp(dependencies: Dependencies, options: AppOptions = {}): Promise<Api> {
  const context = createContext(dependencies, options.reportCrash);
  const handleError = errorHandler(options.reportCrash);
  const serverTime = serverTimeBy(context.clock);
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

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => reply.send(new Refusal('not_found', { what: 'route' })));
  acceptEmptyJson(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, serverTime());
    done();
  });
  app.decorate('replies', new ReplyCache());
  const operators = context.use(OperatorService);
  enforceAccess(app, { identity: context.identity, accounts: context.use(AccountService), operators });
  await options.beforeRoutes?.(app, context);
  await describeRoutes(app);
  for (const module of [...MODULES, ...(options.modules ?? [])]) {
    await app.register(async (scope) => module(scope.withTypeProvider<ZodTypeProvider>(), context));
  }

  await operators.appointFirstAdmins();
  await app.ready();
  return app;
}
