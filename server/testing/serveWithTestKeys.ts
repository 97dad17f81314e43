// `serve` as a program, with Google's signing keys fetched from the key server on the port given.
import { firebaseIdentity } from '../adapters/identity.ts';
import { serve } from '../hosting/serve.ts';
import { readSettings } from '../hosting/settings.ts';
import { authOnLoopback } from './keyServer.ts';

// Lets a test cause an error that nothing catches.
process.on('SIGWINCH', () => {
  if (process.env.CRASH_MESSAGE) throw new Error(process.env.CRASH_MESSAGE);
});

await serve(readSettings(process.env), firebaseIdentity(authOnLoopback(Number(process.argv[2])).auth));
