// Installs the last commit outside the checkout, from `npm pack` and from a git URL, and runs its demo.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { formatBarcode } from '#domain/barcode';
import { HOUR_MS } from '#domain/time';
import { PRODUCT } from '../server/hosting/product.ts';
import { send, type RequestOptions } from '../test/demo/http.ts';
import { ROOT } from './project.ts';

const scratch = mkdtempSync(join(tmpdir(), 'salon-package-'));

function run(cwd: string, program: string, ...args: string[]): void {
  console.log(`$ ${program} ${args.join(' ')}`);
  execFileSync(program, args, { cwd, stdio: 'inherit' });
}

async function visit(url: string): Promise<void> {
  const call = async (method: string, path: string, options?: RequestOptions): ReturnType<typeof send<never>> => {
    const reply = await send<never>(url + path, method, options);
    assert(reply.status < 300, `${method} ${path} answered ${reply.status}`);
    return reply;
  };
  const read = async <Body>(...request: Parameters<typeof call>): Promise<Body> => (await call(...request)).body;

  for (const page of ['/app/', '/console/', '/demo/']) {
    const files = [...(await read<string>('GET', page)).matchAll(/(?:src|href)="(\/\w+\/assets\/[^"]+)"/g)];
    assert(files.length > 0, `${page} names no script`);
    for (const [, path] of files) await call('GET', path!);
  }
  const { models } = await read<{ models: { imageKey: string }[] }>('GET', '/models');
  await call('GET', `/v0/b/demo/o/${encodeURIComponent(models[0]!.imageKey)}?alt=media`);

  const noon = Date.parse('2030-06-15T03:00:00Z');
  await call('PUT', '/demo/clock', { body: { now: new Date(noon) } });
  const [store] = (await read<{ stores: { id: string; code: string }[] }>('GET', '/stores')).stores;
  const { slots } = await read<{ slots: unknown[] }>('GET', `/stores/${store!.id}/forecast?weekday=1`);
  assert(slots.length > 0, 'The forecast is empty');

  const body = { email: 'admin@example.com' };
  const { idToken: token } = await read<{ idToken: string }>('POST', '/demo/sign-in', { body });
  const barcode = formatBarcode({ storeCode: store!.code, date: '2030-06-15', number: 1 });
  const { id } = await read<{ id: string }>('POST', '/tickets', { token, body: { barcode, forChild: false } });
  await call('PUT', '/demo/clock', { body: { now: new Date(noon + 2 * HOUR_MS) } });
  await call('POST', `/tickets/${id}/answers`, { token, body: { scores: [5, 5, 5, 5, 5] } });
  const file = { name: 'waits.csv', content: `code,time,waiting\n${store!.code},2030-06-14 12:10,3` };
  await call('POST', '/operator/imports/waits', { token, file });
}

async function installAndRun(name: string, source: string): Promise<void> {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', '--no-audit', '--no-fund', source);
  for (const tool of ['react-native', 'firebase-tools']) {
    assert(!existsSync(join(folder, 'node_modules', tool)), `${tool} was installed, but is for development only`);
  }

  const demo = spawn(join(folder, 'node_modules/.bin', PRODUCT.name), ['demo', '--port', '0'], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(demo, 'exit');
  try {
    let url: string | undefined;
    for await (const line of createInterface(demo.stdout)) {
      url = /(http:\S+)\/demo\//.exec(line)?.[1];
      if (url) break;
    }
    assert(url, 'The demo did not start');
    await visit(url);
  } finally {
    demo.kill();
  }
  assert.deepEqual(await ended, [0, null], 'The demo did not stop cleanly');
  console.log(`\nInstalled from ${name}, the demo runs.\n`);
}

try {
  const clone = join(scratch, 'clone');
  run(scratch, 'git', 'clone', '--quiet', ROOT, clone);
  run(clone, 'npm', 'pack', '--loglevel=warn', '--pack-destination', scratch);
  await installAndRun(
    'pack',
    join(
      scratch,
      readdirSync(scratch).find((file) => file.endsWith('.tgz'))!,
    ),
  );
  await installAndRun('git', `git+${pathToFileURL(clone).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
