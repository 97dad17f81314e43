import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import countBy from 'lodash/countBy.js';
import { resolve } from 'node:path';

export interface Outcome {
  file: string;
  title: string;
  status: 'passed' | 'failed' | 'skipped';
}

interface JestReport {
  testResults: { name: string; status: string; assertionResults: { fullName: string; status: string }[] }[];
}

const hasFailure = (outcomes: Outcome[]): boolean => outcomes.some(({ status }) => status === 'failed');

/** Vitest writes the same format. */
export function outcomesOfJest({ testResults }: JestReport): Outcome[] {
  return testResults.flatMap(({ name: file, status: fileStatus, assertionResults }) => {
    const outcomes = assertionResults.map(({ fullName: title, status }): Outcome => {
      return { file, title, status: status === 'passed' || status === 'failed' ? status : 'skipped' };
    });
    const brokeOutsideTests = fileStatus === 'failed' && !hasFailure(outcomes);
    return brokeOutsideTests ? [...outcomes, { file, title: 'failed outside its tests', status: 'failed' }] : outcomes;
  });
}

const PLAYWRIGHT_STATUSES = { expected: 'passed', skipped: 'skipped', unexpected: 'failed', flaky: 'failed' } as const;

export function outcomesOfPlaywright({ config, suites }: JSONReport): Outcome[] {
  const outcomesOf = ({ specs, suites: inner = [] }: JSONReportSuite): Outcome[] => [
    ...specs.flatMap(({ file, title, tests }) =>
      tests.map(({ status }) => ({ file: resolve(config.rootDir, file), title, status: PLAYWRIGHT_STATUSES[status] })),
    ),
    ...inner.flatMap(outcomesOf),
  ];
  return suites.flatMap(outcomesOf);
}

/** A step that ends badly always counts as a failure, even when none of its tests reported one. */
export function withExitStatus(step: string, exitStatus: number | null, tests?: Outcome[]): Outcome[] {
  if (exitStatus === 0) return tests ?? [{ file: step, title: 'passed', status: 'passed' }];
  if (tests && hasFailure(tests)) return tests;
  return [...(tests ?? []), { file: step, title: `ended with status ${exitStatus}`, status: 'failed' }];
}

export function summarise(outcomes: Outcome[]): string {
  const having = (wanted: Outcome['status']): Outcome[] => outcomes.filter(({ status }) => status === wanted);
  const section = (heading: string, lines: string[]): string[] =>
    lines.length === 0 ? [] : [heading, ...lines.map((line) => `  ${line}`), ''];
  const skipped = Object.entries(countBy(having('skipped'), 'file')).map(([file, count]) => `${file}: ${count}`);
  const failed = having('failed').map(({ file, title }) => `${file}: ${title}`);
  return [
    ...section('Skipped (some tests need Chromium, PostgreSQL or the data sets in ../shared/data):', skipped),
    ...section('Failed:', failed),
    `${having('passed').length} passed, ${failed.length} failed, ${having('skipped').length} skipped`,
  ].join('\n');
}
