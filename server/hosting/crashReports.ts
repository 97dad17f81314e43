import type { FastifyRequest } from 'fastify';
import { createRequire } from 'node:module';
import { scrubReport } from '#domain/scrub';
import { routeOf } from '../http/logging.ts';
import type { OptionalServices } from './settings.ts';
import { PRODUCT } from './product.ts';

/** Resolves once the report has left or failed to. Without a request, the error is ending the process. */
export type ReportCrash = (error: Error, request?: FastifyRequest) => Promise<void>;

type BugsnagModule = typeof import('@bugsnag/js');

/** Sends the error and its route's pattern, and nothing else of the request. Does nothing without a key. */
export function crashReporter(settings: OptionalServices, releaseStage: string): ReportCrash {
  const { BUGSNAG_API_KEY: apiKey, BUGSNAG_NOTIFY_URL: notify } = settings;
  if (!apiKey) return async () => {};

  const { default: Bugsnag } = createRequire(import.meta.url)('@bugsnag/js') as { default: BugsnagModule['default'] };
  const client = Bugsnag.createClient({
    apiKey,
    releaseStage,
    appType: 'server',
    appVersion: PRODUCT.version,
    ...(notify && { endpoints: { notify, sessions: notify } }),
    // Bugsnag's own handlers would end the process without closing it, and its breadcrumbs copy the console.
    autoDetectErrors: false,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    sendCode: false,
    logger: null,
    onError: scrubReport,
  });
  return (error, request) =>
    new Promise((resolve) => {
      client.notify(
        error,
        (event) => {
          event.severity = 'error';
          event.unhandled = !request;
          event.context = request && routeOf(request);
        },
        () => resolve(),
      );
    });
}
