import Bugsnag from '@bugsnag/js';
import type { ClientConfig } from '#domain/api/clientConfig';
import { scrubBreadcrumb, scrubReport } from '#domain/scrub';

export function startCrashReporting(settings: ClientConfig['bugsnag']): void {
  if (!settings) return;
  const { apiKey, notifyUrl } = settings;
  Bugsnag.start({
    apiKey,
    appType: 'console',
    // Bugsnag insists on both addresses, though no session is ever sent.
    ...(notifyUrl && { endpoints: { notify: notifyUrl, sessions: notifyUrl } }),
    autoTrackSessions: false,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
    // Clicks and log lines are left out, since they quote the page, and the page shows customers' comments.
    enabledBreadcrumbTypes: ['navigation', 'request', 'error'],
    logger: null,
    onBreadcrumb: scrubBreadcrumb,
    onError: scrubReport,
  });
}

export function reportError(error: unknown): void {
  console.error(error);
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : String(error));
}
