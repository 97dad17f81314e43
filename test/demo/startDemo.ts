import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ROOT, runCommand } from './command.ts';
import { send, type Reply, type RequestOptions } from './http.ts';

export const ADMIN_EMAIL = 'admin@example.com';

export interface Demo {
  /** The origin, without a trailing slash. The Auth emulator and the model images are on it too. */
  url: string;
  /** Gives the reply whatever its status. */
  request<Body = any>(method: string, path: string, options?: RequestOptions): Promise<Reply<Body>>;
  /** Gives the body, and throws unless the status is 2xx. */
  call<Body = any>(method: string, path: string, options?: RequestOptions): Promise<Body>;
  /** As `call`, signed in as the admin. */
  asAdmin<Body = any>(method: string, path: string, options?: RequestOptions): Promise<Body>;
  /** An ID token, by the real email-link flow. */
  signIn(email: string): Promise<string>;
  /** The newest unused link that the app or console asked for. Waits for it to be sent. */
  signInLinkFor(email: string): Promise<string>;
  now(): Promise<Date>;
  setClock(now: string | number | Date): Promise<void>;
  advanceClock(ms: number): Promise<void>;
  /** What the server has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface DemoOptions {
  /** Leaves out the sample chain. True unless set, since it starts faster. */
  empty?: boolean;
  /** A folder that outlives the demo. Without it the data is temporary. */
  data?: string;
  env?: Record<string, string>;
  /** The program to run, if not the sources. */
  script?: string;
}

/** A blank PGlite cluster, made once, since copying one takes a tenth of the time that making one does. */
function blankCluster(): string {
  const modules = join(PROJECT_ROOT, 'node_modules');
  const { version } = JSON.parse(readFileSync(join(modules, '@electric-sql/pglite/package.json'), 'utf8'));
  const cluster = join(modules, '.cache', `pglite-${version}`);
  if (existsSync(cluster)) return cluster;
  mkdirSync(join(modules, '.cache'), { recursive: true });
  const draft = mkdtempSync(`${cluster}-`);
  const script = `require('@electric-sql/pglite').PGlite.create(process.argv[1]).then((database) => database.close())`;
  execFileSync(process.execPath, ['-e', script, draft], { cwd: PROJECT_ROOT });
  try {
    renameSync(draft, cluster);
  } catch {
    // Another test process got there first.
    rmSync(draft, { recursive: true });
  }
  return cluster;
}

/** Starts `haircut-salon-booking demo` in a process of its own, on a free port. */
export async function startDemo({ empty = true, data, env, script }: DemoOptions = {}): Promise<Demo> {
  const folder = data ?? mkdtempSync(join(tmpdir(), 'salon-demo-'));
  if (!existsSync(join(folder, 'database'))) cpSync(blankCluster(), join(folder, 'database'), { recursive: true });
  const command = runCommand(['demo', '--port', '0', '--data', folder, ...(empty ? ['--empty'] : [])], { env, script });
  const url = (await command.waitFor(/(http:\S+)\/demo\//))[1]!;

  const request: Demo['request'] = (method, path, options) => send(url + path, method, options);
  const call: Demo['call'] = async (method, path, options) => {
    const { status, body } = await request(method, path, options);
    if (status >= 300) {
      const log = status >= 500 ? `\n${command.output().slice(-2000)}` : '';
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}${log}`);
    }
    return body;
  };
  const signIn = async (email: string) => (await call('POST', '/demo/sign-in', { body: { email } })).idToken as string;
  const now = async () => new Date((await call('GET', '/demo/clock')).now);
  const setClock: Demo['setClock'] = async (to) => {
    await call('PUT', '/demo/clock', { body: { now: new Date(to).toISOString() } });
  };
  let adminToken: Promise<string> | undefined;

  return {
    url,
    request,
    call,
    signIn,
    now,
    setClock,
    output: command.output,
    advanceClock: async (ms) => setClock((await now()).getTime() + ms),
    asAdmin: async (method, path, options) =>
      call(method, path, { token: await (adminToken ??= signIn(ADMIN_EMAIL)), ...options }),
    async signInLinkFor(email) {
      for (let attempt = 0; attempt < 150; attempt++) {
        const { links } = await call<{ links: { email: string; link: string }[] }>('GET', '/demo/links');
        const sent = links.find((link) => link.email === email.toLowerCase());
        if (sent) return sent.link;
        await sleep(100);
      }
      throw new Error(`No sign-in link was sent to ${email}`);
    },
    async stop(signal = data ? 'SIGTERM' : 'SIGKILL') {
      await command.stop(signal);
      if (!data) rmSync(folder, { recursive: true, force: true });
    },
  };
}
