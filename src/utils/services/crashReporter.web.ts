import { scrubBreadcrumb, scrubReport } from '#domain/scrub';
import { bugsnagReporter } from './bugsnagReporter';

// The library is fetched only where there is a key, and after the first screen's code. Calls wait for it.
export const crashReporter = bugsnagReporter(({ apiKey, notifyUrl }) => {
  const starting = import('@bugsnag/js').then(
    ({ default: Bugsnag }) =>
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
    () => undefined,
  );
  return {
    notify: (...report) => void starting.then((client) => client?.notify(...report)),
    leaveBreadcrumb: (...crumb) => void starting.then((client) => client?.leaveBreadcrumb(...crumb)),
    setContext: (context) => void starting.then((client) => client?.setContext(context)),
  };
});
