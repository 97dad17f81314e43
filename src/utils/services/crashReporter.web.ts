import Bugsnag from '@bugsnag/js';
import { scrubBreadcrumb, scrubReport } from '#domain/scrub';
import { bugsnagReporter } from './bugsnagReporter';

export const crashReporter = bugsnagReporter(({ apiKey, notifyUrl }) =>
  Bugsnag.start({
    apiKey,
    ...(notifyUrl && { endpoints: { notify: notifyUrl, sessions: notifyUrl } }),
    appType: 'app',
    autoTrackSessions: false,
    collectUserIp: false,
    generateAnonymousId: false,
    // Click breadcrumbs quote what is on the page, and console ones whatever a library logs.
    enabledBreadcrumbTypes: ['navigation', 'request', 'error'],
    logger: null,
    onError: scrubReport,
    onBreadcrumb: scrubBreadcrumb,
  }),
);
