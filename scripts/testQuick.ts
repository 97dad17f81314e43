// The types, and the tests nearest to what has changed since a commit: `npm run test:quick -- [COMMIT]`.
import { cruise, type ICruiseResult } from 'dependency-cruiser';
import groupBy from 'lodash/groupBy.js';
import { execFileSync } from 'node:child_process';
import { nearestTests } from './nearestTests.ts';
import { RUNNERS, runSteps, TYPE_CHECKS } from './testSteps.ts';

const FOLDERS = ['App.tsx', 'src', 'web', 'domain', 'server', 'console', 'scripts', 'bench', 'test', 'e2e'];

const gitFiles = (...args: string[]): string[] => execFileSync('git', args, { encoding: 'utf8' }).split('\0');

const runnerOf = (test: string): keyof typeof RUNNERS =>
  test.startsWith('e2e/') ? 'playwright' : test.startsWith('src/') ? 'jest' : 'vitest';

const [since = 'HEAD'] = process.argv.slice(2);
const changed = [
  ...gitFiles('diff', '-z', '--name-only', since, '--'),
  ...gitFiles('ls-files', '-z', '--others', '--exclude-standard'),
];
const { output } = await cruise(
  FOLDERS,
  { exclude: 'node_modules', tsPreCompilationDeps: true, outputType: 'json' },
  { conditionNames: ['import', 'default'], exportsFields: ['exports'] },
);
const { modules } = JSON.parse(output as string) as ICruiseResult;
const tests = nearestTests(changed, new Map(modules.map(({ source, dependents }) => [source, dependents])));
console.log(`Tests near the changes since ${since}: ${tests.map((test) => `\n  ${test}`).join('') || 'none'}`);

process.env.ONE_DATABASE = 'true';
const testsByRunner = groupBy(tests, runnerOf);
await runSteps(
  TYPE_CHECKS,
  Object.values(RUNNERS).flatMap((step) => {
    const files = testsByRunner[step.name];
    return files ? { ...step, args: [...step.args, ...files] } : [];
  }),
);
