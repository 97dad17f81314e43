import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import { join, relative } from 'node:path';
import { MINUTE_MS } from '#domain/time';
import { binOf, ROOT } from './project.ts';
import { outcomesOfJest, outcomesOfPlaywright, summarise, withExitStatus, type Outcome } from './testReport.ts';

export interface Step {
  name: string;
  /** Arguments to Node. */
  args: string[];
  /** For a test runner: reads the report that it leaves in `REPORT`. A check without one counts as one test. */
  read?: (report: never) => Outcome[];
}

const REPORT = join(ROOT, 'build', `test-report-${process.pid}.json`);
const STEP_TIMEOUT_MS = 45 * MINUTE_MS;

export const TYPE_CHECKS: Step[] = ['.', 'server', 'console', 'server/demo/page'].map((path) => ({
  name: `types ${path}`,
  args: [binOf('typescript', 'tsc'), '-p', path],
}));

/** Each runs all of its tests, or those of the files that are added to its arguments. */
export const RUNNERS = {
  vitest: {
    name: 'vitest',
    args: [binOf('vitest'), 'run', '--reporter=default', '--reporter=json', `--outputFile.json=${REPORT}`],
    read: outcomesOfJest,
  },
  jest: { name: 'jest', args: [binOf('jest'), '--json', `--outputFile=${REPORT}`], read: outcomesOfJest },
  playwright: {
    name: 'playwright',
    args: [binOf('@playwright/test', 'playwright'), 'test', '--reporter=list,json'],
    read: outcomesOfPlaywright,
  },
} satisfies Record<string, Step>;

/** A check runs at the lowest priority, and its output is held until it ends. */
async function run({ name, args, read }: Step, isCheck: boolean): Promise<Outcome[]> {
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

async function inTurn(steps: Step[], areChecks: boolean): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const step of steps) outcomes.push(...(await run(step, areChecks)));
  return outcomes;
}

/** Checks only compute, so they take whatever time the tests leave. Prints the summary, and sets the exit status. */
export async function runSteps(checks: Step[], tests: Step[]): Promise<void> {
  mkdirSync(join(ROOT, 'build'), { recursive: true });
  const outcomes = (await Promise.all([inTurn(checks, true), inTurn(tests, false)])).flat();
  console.log(`\n${summarise(outcomes)}`);
  process.exitCode = outcomes.some(({ status }) => status === 'failed') ? 1 : 0;
}
