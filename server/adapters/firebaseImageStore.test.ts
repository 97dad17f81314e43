import { cert, deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { generateKeyPairSync } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { serveOnLoopback, type Loopback } from '../testing/loopback.ts';
import { firebaseImageStore } from './firebaseImageStore.ts';

// The standard check input of CRC-32C, whose checksum the SDK compares with the one in the reply.
const BYTES = Buffer.from('123456789');
const CHECKSUM = Buffer.from('e3069283', 'hex').toString('base64');

let cloud: Loopback;
let app: App;
let status = 200;
const received: { url: URL; body: string }[] = [];

beforeAll(async () => {
  cloud = await serveOnLoopback(async (request, response) => {
    received.push({ url: new URL(request.url!, cloud.origin), body: (await buffer(request)).toString() });
    const reply = status === 200 ? { crc32c: CHECKSUM } : { error: { code: status, message: 'No access' } };
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  });
  vi.stubEnv('STORAGE_EMULATOR_HOST', cloud.origin);
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const credential = cert({
    projectId: 'demo-salon',
    clientEmail: 'server@example.com',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  app = initializeApp({ credential }, 'images');
});

afterAll(async () => {
  await Promise.all([deleteApp(app), cloud.close()]);
  vi.unstubAllEnvs();
});

it('uploads the picture with the download token that getDownloadURL needs', async () => {
  await firebaseImageStore(app, 'salon-pictures').put('models/a.jpg', BYTES);

  const { url, body } = received.at(-1)!;
  expect(url.pathname).toBe('/upload/storage/v1/b/salon-pictures/o');
  expect(url.searchParams.get('name')).toBe('models/a.jpg');
  expect(body).toContain(`\r\n\r\n${BYTES}\r\n`);
  expect(JSON.parse(/\{.*\}/.exec(body)![0])).toMatchObject({
    contentType: 'image/jpeg',
    metadata: { firebaseStorageDownloadTokens: expect.stringMatching(/^[\da-f-]{36}$/) },
  });
});

it('fails when the bucket refuses the upload', async () => {
  status = 403;
  await expect(firebaseImageStore(app, 'salon-pictures').put('models/b.jpg', BYTES)).rejects.toThrow('No access');
});

it('addresses a picture the way Cloud Storage for Firebase serves it', () => {
  expect(firebaseImageStore(app, 'salon-pictures').urlOf('models/a.jpg')).toBe(
    'https://firebasestorage.googleapis.com/v0/b/salon-pictures/o/models%2Fa.jpg?alt=media',
  );
});
