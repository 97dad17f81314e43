// `serve` as a program, with Google's signing keys fetched from the key server on the port given, and pictures on disk.
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { diskImageStore } from '../adapters/diskImageStore.ts';
import { firebaseIdentity } from '../adapters/identity.ts';
import { serve } from '../hosting/serve.ts';
import { readSettings } from '../hosting/settings.ts';
import { authOnLoopback } from './keyServer.ts';

// Lets a test cause an error that nothing catches.
process.on('SIGWINCH', () => {
  if (process.env.CRASH_MESSAGE) throw new Error(process.env.CRASH_MESSAGE);
});

await serve(readSettings(process.env), {
  identity: firebaseIdentity(authOnLoopback(Number(process.argv[2])).auth),
  images: diskImageStore(join(tmpdir(), 'salon-test-images')),
});
