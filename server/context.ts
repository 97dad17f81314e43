import type { FastifyBaseLogger, FastifyInstance, FastifyRequest, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { IdentityProvider } from './adapters/identity.ts';
import type { ImageStore } from './adapters/imageStore.ts';
import type { Geocoder } from './adapters/nominatim.ts';
import { Changes } from './cache/changes.ts';
import type { Clock } from './clock.ts';
import type { Database } from './db/database.ts';
import { mayOperate } from './http/access.ts';
import type { CrashReporter } from './http/errors.ts';
import { Writes, type Actor } from './writes.ts';

/** Everything outside the process. Production, the demo and the tests each supply their own. */
export interface Dependencies {
  db: Database;
  clock: Clock;
  identity: IdentityProvider;
  images: ImageStore;
  geocoder: Geocoder;
  /** Made admins at start-up while the database has none. */
  adminEmails: string[];
}

export interface Context extends Dependencies {
  changes: Changes;
  writes: Writes;
  /** For what happens apart from any one request. */
  log: FastifyBaseLogger;
  /** For a reply that is already under way, and so cannot reach the error handler. */
  reportCrash?: CrashReporter;
  /** The app's one instance of a service, made on first use. Ask for it in a constructor, or as routes are declared. */
  use<Service>(service: new (context: Context) => Service): Service;
  actorOf(request: FastifyRequest): Actor;
}

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A feature's routes. */
export type Module = (app: Api, context: Context) => void | Promise<void>;

/**
 * Keeps a module's plugins and parsers from the others. Use it only for that: each scope has its own classes of request
 * and reply, and with more than a few in use all of Fastify runs slower.
 */
export const inOwnScope =
  (module: Module): Module =>
  async (app, context) =>
    void (await app.register(async (scope: Api) => module(scope, context)));

export function createContext(
  dependencies: Dependencies,
  log: FastifyBaseLogger,
  reportCrash?: CrashReporter,
): Context {
  const changes = new Changes(dependencies.db, dependencies.clock);
  const services = new Map<unknown, unknown>();
  const context: Context = {
    ...dependencies,
    changes,
    writes: new Writes(changes),
    log,
    reportCrash,
    use(Service) {
      if (!services.has(Service)) services.set(Service, new Service(context));
      return services.get(Service) as InstanceType<typeof Service>;
    },
    actorOf: (request) => ({
      by: request.operator.email,
      at: new Date(context.clock.now()),
      isAllowed: (operator) => mayOperate(operator, request),
      idempotencyKey: request.headers['idempotency-key'] as string | undefined,
      asked: request.routeOptions.schema?.consumes ? undefined : [request.method, request.url, request.body],
    }),
  };
  return context;
}
