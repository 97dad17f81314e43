import type { ClientConfig } from '#domain/api/clientConfig';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { AppOptions } from '../app.ts';
import type { Module } from '../context.ts';
import { logOptions } from '../http/logging.ts';
import { crashReporter, type ReportCrash } from './crashReports.ts';
import type { Settings } from './settings.ts';
import { optionalClientConfig, PAGE_ROUTE, webApps } from './webApps.ts';

/** Long enough to receive the largest import on a slow line. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;
/** Longer than load balancers keep an idle connection, so that they are never handed one that has just closed. */
const KEEP_ALIVE_MS = 620 * SECOND_MS;

const home: Module = (app) => void app.get('/', PAGE_ROUTE, (_request, reply) => reply.redirect('/app/'));

/** What `serve` sets: logs, proxies, rates, crash reports and the web apps. */
export function productionOptions(settings: Settings, dist?: string): AppOptions & { reportCrash: ReportCrash } {
  const clientConfig: ClientConfig = {
    firebase: {
      apiKey: settings.FIREBASE_API_KEY,
      appId: settings.FIREBASE_APP_ID,
      projectId: settings.FIREBASE_PROJECT_ID,
      authDomain: `${settings.FIREBASE_PROJECT_ID}.firebaseapp.com`,
      storageBucket: settings.FIREBASE_STORAGE_BUCKET,
    },
    emulators: null,
    ...optionalClientConfig(settings),
  };
  const proxies = settings.TRUST_PROXY.includes('none') ? [] : settings.TRUST_PROXY;
  return {
    fastify: {
      ...logOptions(settings.LOG_LEVEL),
      trustProxy: proxies.length > 0 && proxies,
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_MS,
    },
    rates: { account: settings.RATE_LIMIT_PER_ACCOUNT, address: settings.RATE_LIMIT_PER_ADDRESS },
    modules: [home, ...webApps(() => clientConfig, dist)],
    metricsToken: settings.METRICS_TOKEN,
    reportCrash: crashReporter(settings, 'production'),
  };
}
