import type { Client } from '@bugsnag/js';
import type { AppConfig } from './config';
import type { CrashReporter } from './crashReporter.types';

type BugsnagClient = Pick<Client, 'notify' | 'leaveBreadcrumb' | 'setContext'>;

/** The half of the reporter that is the same on a phone and in a browser. */
export function bugsnagReporter(
  startClient: (settings: NonNullable<AppConfig['bugsnag']>) => BugsnagClient,
): CrashReporter {
  let client: BugsnagClient | null = null;
  return {
    start(settings) {
      if (settings) client ??= startClient(settings);
    },
    report(error) {
      client?.notify(error instanceof Error ? error : new Error(String(error)));
    },
    noteScreen(name) {
      client?.setContext(name);
      client?.leaveBreadcrumb(name, {}, 'navigation');
    },
  };
}
