import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import countBy from 'lodash/countBy.js';
import { resolve } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

/** A log of a whole run is often cut to its end, so the summary repeats the start of each failure. */
const CAUSE = { lines: 8, width: 200 };

export interface Outcome {
  file: string;
  title: string;
  status: 'passed' | 'failed' | 'skipped';
  cause?: string;
}

interface JestReport {
  testResults: {
    name: string;
    status: string;
    message?: string;
    assertionResults: { fullName: string; status: string; failureMessages?: string[] }[];
  }[];
}

const hasFailure = (outcomes: Outcome[]): boolean => outcomes.some(({ status }) => status === 'failed');

/** Vitest writes the same format. */
export function outcomesOfJest({ testResults }: JestReport): Outcome[] {
  return testResults.flatMap(({ name: file, status: fileStatus, message, assertionResults }) => {
    const outcomes = assertionResults.map(({ fullName: title, status, failureMessages }): Outcome => {
      const cause = failureMessages?.[0];
      return { file, title, status: status === 'passed' || status === 'failed' ? status : 'skipped', cause };
    });
    if (fileStatus !== 'failed' || hasFailure(outcomes)) return outcomes;
    return [...outcomes, { file, title: 'failed outside its tests', status: 'failed', cause: message }];
  });
}

const PLAYWRIGHT_STATUSES = { expected: 'passed', skipped: 'skipped', unexpected: 'failed', flaky: 'failed' } as const;

export function outcomesOfPlaywright({ config, suites }: JSONReport): Outcome[] {
  const outcomesOf = ({ specs, suites: inner = [] }: JSONReportSuite): Outcome[] => [
    ...specs.flatMap(({ file, title, tests }) =>
      tests.map(({ status, results }) => ({
        file: resolve(config.rootDir, file),
        title,
        status: PLAYWRIGHT_STATUSES[status],
        cause: results[0]?.error?.stack,
      })),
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

const causeLines = (cause = ''): string[] =>
  stripVTControlCharacters(cause)
    .split('\n')
    .filter((line) => line.trim())
    .slice(0, CAUSE.lines)
    .map((line) => `  ${line.slice(0, CAUSE.width)}`);

export function summarise(outcomes: Outcome[]): string {
  const having = (wanted: Outcome['status']): Outcome[] => outcomes.filter(({ status }) => status === wanted);
  const section = (heading: string, lines: string[]): string[] =>
    lines.length === 0 ? [] : [heading, ...lines.map((line) => `  ${line}`), ''];
  const skipped = Object.entries(countBy(having('skipped'), 'file')).map(([file, count]) => `${file}: ${count}`);
  const failed = having('failed').flatMap(({ file, title, cause }) => [`${file}: ${title}`, ...causeLines(cause)]);
  return [
    ...section('Skipped (some tests need Chromium, PostgreSQL or the data sets in ../shared/data):', skipped),
    ...section('Failed:', failed),
    `${having('passed').length} passed, ${having('failed').length} failed, ${having('skipped').length} skipped`,
  ].join('\n');
}
