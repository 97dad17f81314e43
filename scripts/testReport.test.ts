import { expect, it } from 'vitest';
import { outcomesOfJest, summarise, withExitStatus } from './testReport.ts';

const lastLine = (text: string) => text.split('\n').at(-1);
const file = (status: string, ...tests: string[]) => ({
  name: 'a.test.ts',
  status,
  assertionResults: tests.map((result) => ({ fullName: `a ${result} test`, status: result })),
});

it('counts tests, and names the files that skipped some', () => {
  const summary = summarise(
    outcomesOfJest({ testResults: [file('failed', 'passed', 'failed', 'pending', 'skipped')] }),
  );
  expect(lastLine(summary)).toBe('1 passed, 1 failed, 2 skipped');
  expect(summary).toContain('a.test.ts: 2');
  expect(summary).toContain('a.test.ts: a failed test');
});

it('repeats the start of each failure, without its colours', () => {
  const failureMessages = [`\u001b[31mexpected 1 to be 2\u001b[39m${'\n    at a frame'.repeat(50)}`];
  const assertionResults = [{ fullName: 'adds', status: 'failed', failureMessages }];
  const summary = summarise(outcomesOfJest({ testResults: [{ ...file('failed'), assertionResults }] }));
  expect(summary).toContain('  a.test.ts: adds\n    expected 1 to be 2\n');
  expect([summary.match(/a frame/g)!.length, lastLine(summary)]).toEqual([7, '0 passed, 1 failed, 0 skipped']);
});

it('counts a file that could not load as a failure', () => {
  expect(lastLine(summarise(outcomesOfJest({ testResults: [file('failed')] })))).toBe('0 passed, 1 failed, 0 skipped');
});

it('counts a runner that crashed after its tests passed as a failure', () => {
  const tests = outcomesOfJest({ testResults: [file('passed', 'passed')] });
  expect(lastLine(summarise(withExitStatus('jest', null, tests)))).toBe('1 passed, 1 failed, 0 skipped');
});
