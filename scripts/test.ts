import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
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

/** These only compute, so they take whatever time the tests leave. */
const CHECKS: Step[] = [
  { name: 'lint', args: [binOf('eslint'), '--max-warnings=0', '.'] },
  ...TYPESCRIPT_PROJECTS.map((path) => ({ name: `types ${path}`, args: [binOf('typescript', 'tsc'), '-p', path] })),
  { name: 'imports', args: [npm, 'run', '--silent', 'lint:imports'] },
  { name: 'bundle', args: [npm, 'run', '--silent', 'bundle'] },
];

const TESTS: Step[] = [
  { name: 'build', args: [npm, 'run', '--silent', 'build'] },
  {
    name: 'vitest',
    args: [binOf('vitest'), 'run', '--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`],
    read: outcomesOfJest,
  },
  { name: 'jest', args: [binOf('jest'), '--json', `--outputFile=${REPORT}`], read: outcomesOfJest },
  {
    name: 'playwright',
    args: [binOf('@playwright/test', 'playwright'), 'test', '--reporter=list,json'],
    read: outcomesOfPlaywright,
  },
];

/** A check runs at the lowest priority, and its output is held until it ends. */
async function run(step: Step): Promise<Outcome[]> {
  const { name, args, read } = step;
  const isCheck = CHECKS.includes(step);
  if (!isCheck) console.log(`\n=== ${name} ===`);
  const startedAt = Date.now();
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT };
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: isCheck ? 'pipe' : 'inherit',
    env,
    timeout: STEP_TIMEOUT_MS,
  });
  if (isCheck) setPriority(child.pid!, constants.priority.PRIORITY_LOW);
  let held = '';
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', (text) => (held += text));
  const [status] = (await once(child, 'close')) as [number | null];
  console.log(
    `${held}=== ${name}: ${status === 0 ? 'ok' : 'FAILED'} in ${Math.round((Date.now() - startedAt) / 1000)} s ===`,
  );
  if (!read) return withExitStatus(name, status);

  const reported = existsSync(REPORT) ? read(JSON.parse(readFileSync(REPORT, 'utf8')) as never) : [];
  rmSync(REPORT, { force: true });
  const outcomes = reported.map((outcome) => ({ ...outcome, file: relative(ROOT, outcome.file) }));
  return withExitStatus(name, status, outcomes);
}

const kindOf = ({ name }: Step): string => name.split(' ')[0]!;
const kinds = [...new Set([...CHECKS, ...TESTS].map(kindOf))];
const wanted = process.argv.slice(2);
if (wanted.some((kind) => !kinds.includes(kind))) {
  console.error(`Usage: npm test -- [${kinds.join('] [')}]`);
  process.exit(2);
}

async function inTurn(steps: Step[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const step of steps)
    if (wanted.length === 0 || wanted.includes(kindOf(step))) outcomes.push(...(await run(step)));
  return outcomes;
}

mkdirSync(join(ROOT, 'build'), { recursive: true });
const outcomes = (await Promise.all([CHECKS, TESTS].map(inTurn))).flat();
console.log(`\n${summarise(outcomes)}`);
process.exitCode = outcomes.some(({ status }) => status === 'failed') ? 1 : 0;
