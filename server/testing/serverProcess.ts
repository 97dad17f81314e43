import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import {
  BUILT_SERVER,
  runCommand,
  send,
  type Command,
  type Reply,
  type RequestOptions,
} from '../../test/demo/index.ts';
import type { KeyServer } from './keyServer.ts';
import { serveOnLoopback } from './loopback.ts';
import { productionEnvironment } from './production.ts';

export const SERVE_WITH_TEST_KEYS = 'build/testing/serveWithTestKeys.js';

export interface ServerProcess extends Command {
  url: string;
  request(method: string, path: string, options?: RequestOptions): Promise<Reply>;
}

/** Starts `serve` for the length of one test. Without a key server it is the very command, and accepts no token. */
export async function startServer(
  settings: Record<string, string>,
  keys?: KeyServer,
  packageRoot = '.',
): Promise<ServerProcess> {
  const env = productionEnvironment(settings);
  const command = keys
    ? runCommand([String(keys.port)], { env, script: join(packageRoot, SERVE_WITH_TEST_KEYS) })
    : runCommand(['serve'], { env, script: join(packageRoot, BUILT_SERVER) });
  onTestFinished(async () => void (await command.stop('SIGKILL')));
  const url = (await command.waitFor(/listening at (http:[^"]+)/))[1]!;
  return { ...command, url, request: (method, path, options) => send(url + path, method, options) };
}

/** Stands in for Bugsnag for the length of one test, and keeps the bodies that it is sent. */
export async function startReportCollector() {
  const reports: string[] = [];
  const { origin, close } = await serveOnLoopback(async (request, response) => {
    reports.push(await text(request));
    response.writeHead(202).end();
  });
  onTestFinished(close);
  const settings = { BUGSNAG_API_KEY: '0123456789abcdef0123456789abcdef', BUGSNAG_NOTIFY_URL: origin };
  return { reports, settings };
}
