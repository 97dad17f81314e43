import { NativeModules } from 'react-native';

/** What Bugsnag's native client, which does the sending, has been handed. */
export const bugsnag = { started: false, events: [] as any[], breadcrumbs: [] as any[] };

const ignore = () => undefined;

NativeModules.BugsnagReactNative = {
  configure() {
    bugsnag.started = true;
    return { apiKey: '0123456789abcdef0123456789abcdef', autoTrackSessions: false };
  },
  getPayloadInfoAsync: async () => ({
    app: {},
    device: {},
    threads: [],
    breadcrumbs: bugsnag.breadcrumbs.map((b) => ({ ...b })),
  }),
  dispatchAsync: async (event: object) => bugsnag.events.push(event),
  leaveBreadcrumb: (breadcrumb: object) => bugsnag.breadcrumbs.push(breadcrumb),
  updateContext: ignore,
  addMetadata: ignore,
};
NativeModules.BugsnagReactNativeEmitter = { addListener: ignore, removeListeners: ignore };
