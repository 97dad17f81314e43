import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import lockfile from 'proper-lockfile';
import { HOUR_MS, SECOND_MS } from '#domain/time';
import { bundleServer } from './bundleServer.ts';
import { binOf, ROOT } from './project.ts';

interface Target {
  sources: string[];
  /** The file that names the others. */
  entry: string;
  build(outDir: string): Promise<void>;
}

/** The server sends a file's twin to browsers that take it. Brotli is slow to make, so only code has one. */
const TWINS = [
  { of: /\.(js|css|wasm|ttf|svg)$/, extension: 'gz', pack: promisify(gzip) },
  { of: /\.js$/, extension: 'br', pack: promisify(brotliCompress) },
];

async function vite(config: string, outDir: string): Promise<void> {
  const args = ['build', '-c', config, '--outDir', outDir, '--emptyOutDir', '--logLevel', 'error'];
  // A test runner's NODE_ENV would give a development build.
  const env = { ...process.env, NODE_ENV: 'production' };
  const child = spawn(process.execPath, [binOf('vite'), ...args], { cwd: ROOT, stdio: 'inherit', env });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`Vite could not build ${config}`);
  await Promise.all(
    filesIn(join(outDir, 'assets')).flatMap((file) =>
      TWINS.filter(({ of }) => of.test(file)).map(async ({ extension, pack }) =>
        writeFileSync(`${file}.${extension}`, await pack(readFileSync(file))),
      ),
    ),
  );
}

const SHARED_SOURCES = ['domain', 'package-lock.json'];
const TARGETS = {
  server: { sources: ['server', 'scripts/bundleServer.ts'], entry: 'cli.js', build: bundleServer },
  app: {
    sources: ['App.tsx', 'src', 'web', 'assets'],
    entry: 'index.html',
    build: (outDir) => vite('web/vite.config.ts', outDir),
  },
  console: {
    sources: ['console', 'assets', 'docs/staff.md', 'docs/staff.ja.md'],
    entry: 'index.html',
    build: (outDir) => vite('console/vite.config.ts', outDir),
  },
  demo: {
    sources: ['server/demo/page', 'assets'],
    entry: 'index.html',
    build: (outDir) => vite('server/demo/page/vite.config.ts', outDir),
  },
} satisfies Record<string, Target>;

export type TargetName = keyof typeof TARGETS;
export const TARGET_NAMES = Object.keys(TARGETS) as TargetName[];

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path).flatMap((name) => (name === 'node_modules' ? [] : filesIn(join(path, name))));
}

function fingerprintOf({ sources }: Target): string {
  const hash = createHash('sha1');
  for (const file of [...sources, ...SHARED_SOURCES].flatMap((source) => filesIn(join(ROOT, source)))) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Moves the entry in last and leaves recent files of earlier builds, so whatever is running keeps working. */
function publish(staging: string, outDir: string, entry: string): void {
  const built = filesIn(staging).map((file) => relative(staging, file));
  for (const file of [...built.filter((name) => name !== entry), entry]) {
    mkdirSync(dirname(join(outDir, file)), { recursive: true });
    renameSync(join(staging, file), join(outDir, file));
  }
  for (const file of filesIn(outDir)) if (Date.now() - statSync(file).mtimeMs > HOUR_MS) rmSync(file);
}

/** Builds a part into `dist/` if it is missing or its sources have changed. Several processes may ask at once. */
export async function ensureBuilt(name: TargetName): Promise<void> {
  const target: Target = TARGETS[name];
  const outDir = join(ROOT, 'dist', name);
  const staging = join(ROOT, 'build', 'staging', name);
  const stamp = `${staging}.fingerprint`;
  const fingerprint = fingerprintOf(target);
  const isCurrent = (wanted: string): boolean =>
    existsSync(join(outDir, target.entry)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted;
  if (isCurrent(fingerprint)) return;

  mkdirSync(dirname(staging), { recursive: true });
  const retries = { retries: 2400, factor: 1, minTimeout: 250 };
  const release = await lockfile.lock(staging, { realpath: false, stale: 30 * SECOND_MS, retries });
  try {
    const latest = fingerprintOf(target);
    if (isCurrent(fingerprint) || isCurrent(latest)) return;
    console.error(`Building the ${name}…`);
    rmSync(staging, { recursive: true, force: true });
    await target.build(staging);
    publish(staging, outDir, target.entry);
    writeFileSync(stamp, latest);
  } finally {
    await release();
  }
}
