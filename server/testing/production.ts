import { ADMIN_EMAIL } from './fixtures.ts';

/** Settings that `serve` accepts, with every address on loopback. */
export function productionEnvironment(overrides: Record<string, string | undefined> = {}) {
  return {
    DATABASE_URL: 'postgres://postgres@127.0.0.1:1/salon',
    FIREBASE_PROJECT_ID: 'salon-test',
    FIREBASE_API_KEY: 'test-api-key',
    FIREBASE_APP_ID: '1:0:web:test',
    FIREBASE_STORAGE_BUCKET: 'salon-test.firebasestorage.app',
    ADMIN_EMAILS: ADMIN_EMAIL,
    NOMINATIM_CONTACT: 'ops@example.com',
    NOMINATIM_URL: 'http://127.0.0.1:1',
    HOST: '127.0.0.1',
    PORT: '0',
    METADATA_SERVER_DETECTION: 'none',
    ...overrides,
  };
}
