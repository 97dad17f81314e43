import Bugsnag from '@bugsnag/react-native';
import { scrubBreadcrumb, scrubReport } from '#domain/scrub';
import { bugsnagReporter } from './bugsnagReporter';

// The key and endpoints are read natively. Breadcrumbs are scrubbed as they are left, because they are copied to the
// native client at once, and a native crash is reported without passing through `onError`.
export const crashReporter = bugsnagReporter(() =>
  Bugsnag.start({
    onError: scrubReport,
    onBreadcrumb(breadcrumb) {
      scrubBreadcrumb(breadcrumb);
      // A console line can quote anything.
      return breadcrumb.type !== 'log';
    },
  }),
);
