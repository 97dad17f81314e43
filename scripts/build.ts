import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ensureBuilt, TARGET_NAMES } from './builds.ts';
import { ROOT } from './project.ts';

const { values, positionals } = parseArgs({ options: { clean: { type: 'boolean' } }, allowPositionals: true });
const names = TARGET_NAMES.filter((name) => positionals.length === 0 || positionals.includes(name));
if (names.length < positionals.length) {
  console.error(`Usage: npm run build -- [--clean] [${TARGET_NAMES.join('] [')}]`);
  process.exit(2);
}

if (values.clean) for (const name of names) rmSync(join(ROOT, 'dist', name), { recursive: true, force: true });

for (const result of await Promise.allSettled(names.map(ensureBuilt))) {
  if (result.status === 'fulfilled') continue;
  console.error(result.reason.message);
  process.exitCode = 1;
}
