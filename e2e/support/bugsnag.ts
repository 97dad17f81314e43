import { text } from 'node:stream/consumers';
import { serveOnLoopback } from '../../server/testing/loopback.ts';
import { startDemo, type Demo } from '../../test/demo/index.ts';

/** Runs with a demo whose crash reports go to a loopback endpoint, and the bodies that have arrived there. */
export async function withCrashReports(run: (demo: Demo, received: string[]) => Promise<void>) {
  const received: string[] = [];
  const bugsnag = await serveOnLoopback(async (request, reply) => {
    if (request.method === 'POST') received.push(await text(request));
    reply.writeHead(200, { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' }).end();
  });
  const demo = await startDemo({ env: { BUGSNAG_API_KEY: 'a'.repeat(32), BUGSNAG_NOTIFY_URL: `${bugsnag.origin}/` } });
  try {
    await run(demo, received);
  } finally {
    await demo.stop();
    await bugsnag.close();
  }
}
