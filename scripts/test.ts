import { binOf } from './project.ts';
import { RUNNERS, runSteps, TYPE_CHECKS, type Step } from './testSteps.ts';

const npm = process.env.npm_execpath;
if (!npm) throw new Error('Run this with: npm test');

const CHECKS: Step[] = [
  { name: 'format', args: [binOf('prettier'), '--check', '--log-level=warn', '.'] },
  { name: 'lint', args: [binOf('eslint'), '--max-warnings=0', '.'] },
  ...TYPE_CHECKS,
  { name: 'imports', args: [npm, 'run', '--silent', 'lint:imports'] },
  { name: 'bundle', args: [npm, 'run', '--silent', 'bundle'] },
];

const TESTS: Step[] = [{ name: 'build', args: [npm, 'run', '--silent', 'build'] }, ...Object.values(RUNNERS)];

const kindOf = ({ name }: Step): string => name.split(' ')[0]!;
const kinds = [...new Set([...CHECKS, ...TESTS].map(kindOf))];
const wanted = process.argv.slice(2);
if (wanted.some((kind) => !kinds.includes(kind))) {
  console.error(`Usage: npm test -- [${kinds.join('] [')}]`);
  process.exit(2);
}

const isWanted = (step: Step): boolean => wanted.length === 0 || wanted.includes(kindOf(step));
await runSteps(CHECKS.filter(isWanted), TESTS.filter(isWanted));
