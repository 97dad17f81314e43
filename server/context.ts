import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { IdentityProvider } from './adapters/identity.ts';
import type { ImageStore } from './adapters/imageStore.ts';
import type { Geocoder } from './adapters/nominatim.ts';
import type { Actor } from './audit.ts';
import type { Changes } from './cache/changes.ts';
import type { Clock } from './clock.ts';
import type { Database } from './db/database.ts';
import type { CrashReporter } from './http/errors.ts';
import type { StoreDirectory } from './modules/stores/directory.ts';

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
  directory: StoreDirectory;
  /** For a reply that is already under way, and so cannot reach the error handler. */
  reportCrash?: CrashReporter;
  /** The operator behind a request, and the time, for the audit log. */
  actorOf(request: { operator: { email: string } }): Actor;
}

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A feature's routes. Each module has a Fastify scope of its own, so its plugins and hooks stay with it. */
export type Module = (app: Api, context: Context) => void | Promise<void>;
