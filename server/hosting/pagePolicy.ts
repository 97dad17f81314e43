import type { FastifyReply } from 'fastify';
import type { ClientConfig } from '#domain/api/clientConfig';

const FIREBASE_AUTH = ['https://identitytoolkit.googleapis.com', 'https://securetoken.googleapis.com'];
const FIREBASE_STORAGE = 'https://firebasestorage.googleapis.com';
const BUGSNAG = ['https://notify.bugsnag.com', 'https://notify.bugsnag.smartbear.com'];

/** Leaflet puts one of several subdomains in place of `{s}`. */
const originOf = (url: string): string => url.replace('{s}', '*').split('/', 3).join('/');

/** For the app and the console: they may reach this server and the services that are set, and nothing else. */
export function securePage(reply: FastifyReply, { emulators, bugsnag, mapTiles }: ClientConfig): FastifyReply {
  // The demo stands in for Firebase on its own origin.
  const auth = emulators ? [] : FIREBASE_AUTH;
  const storage = emulators ? [] : [FIREBASE_STORAGE];
  const reports = !bugsnag ? [] : bugsnag.notifyUrl ? [new URL(bugsnag.notifyUrl).origin] : BUGSNAG;
  const directives = {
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
  reply.helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    // A sign-in link's code is in the address. Tile servers and key restrictions need the origin.
    referrerPolicy: { policy: 'strict-origin' },
    crossOriginOpenerPolicy: true,
  });
  return reply.header(
    'permissions-policy',
    'camera=(self), geolocation=(self), screen-wake-lock=(self), microphone=(), payment=()',
  );
}
