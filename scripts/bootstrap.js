// Installs the packages if they are missing. Plain JavaScript, since on a fresh clone nothing can read TypeScript yet.
import { spawn } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { setInterval } from 'node:timers';

// npm prepares a git dependency with a second `npm install`, which inherits --global and overwrites the first.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error('npm cannot build this package for a global install from git. Install it without --global,');
  console.error('or run `npm pack GIT_URL` and install the file that it makes.');
  process.exit(1);
}

const read = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { dependencies, devDependencies } = read('package.json');
const isInstalled = ([name, version]) =>
  existsSync(`node_modules/${name}/package.json`) && read(`node_modules/${name}/package.json`).version === version;
// npm writes this file last, so it is absent after an install that was interrupted.
const finished = existsSync('node_modules/.package-lock.json');

if (!finished || !Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)) {
  console.error('Installing packages. The first time takes a few minutes.');
  const command = existsSync('node_modules') ? 'install --no-save' : 'ci';
  // The last two undo what an outer `npm install --global` or `npm pack --dry-run` passes down.
  const flags = '--include=dev --ignore-scripts --loglevel=warn --global=false --dry-run=false';
  spawn(`npm ${command} ${flags}`, { stdio: 'inherit', shell: true }).on('exit', (status) => process.exit(status ?? 1));
  setInterval(() => console.error(`Still installing, after ${Math.round(process.uptime())} s…`), 15_000);
}
