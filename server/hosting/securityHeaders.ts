import type { ClientConfig } from '#domain/api/clientConfig';
import type { Api } from '../context.ts';

// Each of these is sent with every reply, so the list is only what matters to JSON.
export const EVERY_REPLY = {
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
};

const FIREBASE_AUTH = ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'];
const FIREBASE_STORAGE = 'https://firebasestorage.googleapis.com';
const BUGSNAG = ['https://notify.bugsnag.com', 'https://notify.bugsnag.smartbear.com'];

/** A route that may be cached replaces `cache-control` with its own. */
export function addSecurityHeaders(app: Api): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(EVERY_REPLY);
    done();
  });
}

/** Leaflet puts one of several subdomains in place of `{s}`. */
const originOf = (url: string): string => url.replace('{s}', '*').split('/', 3).join('/');

/** For the app and the console: they may reach this server and the services that are set, and nothing else. */
export function pageHeaders({ emulators, bugsnag, mapTiles }: ClientConfig): Record<string, string> {
  // The demo stands in for Firebase on its own origin.
  const auth = emulators ? [] : FIREBASE_AUTH;
  const storage = emulators ? [] : [FIREBASE_STORAGE];
  const reports = !bugsnag ? [] : bugsnag.notifyUrl ? [new URL(bugsnag.notifyUrl).origin] : BUGSNAG;
  const policy = {
    'default-src': ["'self'"],
    // The barcode reader is WebAssembly.
    'script-src': ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'blob:', 'data:', ...storage, ...(mapTiles ? [originOf(mapTiles.url)] : [])],
    'font-src': ["'self'", 'data:'],
    'media-src': ["'self'", 'blob:'],
    'connect-src': ["'self'", 'blob:', 'data:', ...auth, ...storage, ...reports],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    // The demo page shows the app in a frame.
    'frame-ancestors': [emulators ? "'self'" : "'none'"],
  };
  return {
    'content-security-policy': Object.entries(policy)
      .map(([directive, sources]) => `${directive} ${sources.join(' ')}`)
      .join('; '),
    'permissions-policy': 'camera=(self), geolocation=(self), screen-wake-lock=(self), microphone=(), payment=()',
    // A sign-in link's code is in the address. Tile servers and key restrictions need the origin.
    'referrer-policy': 'strict-origin',
    'cross-origin-opener-policy': 'same-origin',
  };
}
