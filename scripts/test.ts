import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { MINUTE_MS } from '#domain/time';
import { binOf, ROOT } from './project.ts';
import { outcomesOfJest, outcomesOfPlaywright, summarise, withExitStatus, type Outcome } from './testReport.ts';

interface Step {
  name: string;
  /** Arguments to Node. */
  args: string[];
  /** For a test runner: reads the report that it leaves in `REPORT`. A check without one counts as one test. */
  read?: (report: never) => Outcome[];
}

const REPORT = join(ROOT, 'build', `test-report-${process.pid}.json`);
const STEP_TIMEOUT_MS = 45 * MINUTE_MS;
const TYPESCRIPT_PROJECTS = ['.', 'server', 'console', 'server/demo/page'];

const npm = process.env.npm_execpath;
if (!npm) throw new Error('Run this with: npm test');

const STEPS: Step[] = [
  { name: 'lint', args: [binOf('eslint'), '--max-warnings=0', '.'] },
  ...TYPESCRIPT_PROJECTS.map((path) => ({ name: `types ${path}`, args: [binOf('typescript', 'tsc'), '-p', path] })),
  { name: 'imports', args: [npm, 'run', '--silent', 'lint:imports'] },
  { name: 'bundle', args: [npm, 'run', '--silent', 'bundle'] },
  { name: 'build', args: [npm, 'run', '--silent', 'build'] },
  {
    name: 'vitest',
    args: [binOf('vitest'), 'run', '--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`],
    read: outcomesOfJest,
  },
  // Jest ends its workers by force, but without them it would wait for the app's timers for ever.
  { name: 'jest', args: [binOf('jest'), '--forceExit', '--json', `--outputFile=${REPORT}`], read: outcomesOfJest },
  {
    name: 'playwright',
    args: [binOf('@playwright/test', 'playwright'), 'test', '--reporter=list,json'],
    read: outcomesOfPlaywright,
  },
];

function run({ name, args, read }: Step): Outcome[] {
  console.log(`\n=== ${name} ===`);
  const startedAt = Date.now();
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  const { status } = spawnSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit', env, timeout: STEP_TIMEOUT_MS });
  const reported = read && existsSync(REPORT) ? read(JSON.parse(readFileSync(REPORT, 'utf8')) as never) : [];
  rmSync(REPORT, { force: true });
  console.log(`=== ${name}: ${status === 0 ? 'ok' : 'FAILED'} in ${Math.round((Date.now() - startedAt) / 1000)} s ===`);
  const outcomes = reported.map((outcome) => ({ ...outcome, file: relative(ROOT, outcome.file) }));
  return withExitStatus(name, status, read ? outcomes : undefined);
}

const kindOf = ({ name }: Step): string => name.split(' ')[0]!;
const kinds = [...new Set(STEPS.map(kindOf))];
const wanted = process.argv.slice(2);
if (wanted.some((kind) => !kinds.includes(kind))) {
  console.error(`Usage: npm test -- [${kinds.join('] [')}]`);
  process.exit(2);
}

mkdirSync(join(ROOT, 'build'), { recursive: true });
const outcomes = STEPS.filter((step) => wanted.length === 0 || wanted.includes(kindOf(step))).flatMap(run);
console.log(`\n${summarise(outcomes)}`);
process.exitCode = outcomes.some(({ status }) => status === 'failed') ? 1 : 0;
