// Installs the packages if they are missing. Plain JavaScript, since on a fresh clone nothing can read TypeScript yet.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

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
  const flags = '--include=dev --ignore-scripts --progress --global=false --dry-run=false';
  process.exit(spawnSync(`npm ${command} ${flags}`, { stdio: 'inherit', shell: true }).status ?? 1);
}
