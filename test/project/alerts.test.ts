import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { skipsWithout } from '../demo/index.ts';
import { read } from './sources.ts';

const RULES = 'monitoring/alerts.yml';
const alerts = [...read(RULES).matchAll(/alert: (\w+)/g)].map(([, name]) => name);

/** A sample a minute, as `start+step`. */
const HEALTHY = {
  'up{job="salon"}': '1+0',
  salon_ready: '1+0',
  'salon_requests_total{route="GET /live",status="200"}': '0+1000',
  'salon_requests_total{route="GET /live",status="503"}': '0+10',
  'salon_request_seconds_bucket{route="GET /live",le="0.1"}': '0+1000',
  'salon_request_seconds_bucket{route="GET /live",le="5"}': '0+1000',
  'salon_request_seconds_bucket{route="GET /live",le="+Inf"}': '0+1000',
  'salon_request_seconds_bucket{route="POST /operator/imports/waits",le="0.1"}': '0+0',
  'salon_request_seconds_bucket{route="POST /operator/imports/waits",le="5"}': '0+100',
  'salon_request_seconds_bucket{route="POST /operator/imports/waits",le="+Inf"}': '0+100',
  salon_database_waiting: '0+0',
  'salon_feed_refused_total{limit="key"}': '7+0',
  'salon_machines{state="working"}': '500+0',
  'salon_machines{state="silent"}': '0+0',
  'salon_machines{state="clock"}': '0+0',
  salon_draws_overdue: '0+0',
};

const CASES: [what: string, series: Partial<typeof HEALTHY>, firing: string[], minutes?: number][] = [
  ['a healthy day', {}, []],
  ['a process that is down', { 'up{job="salon"}': '0+0' }, ['SalonNotReady']],
  ['a process that is not ready', { salon_ready: '0+0' }, ['SalonNotReady']],
  ['failures', { 'salon_requests_total{route="GET /live",status="503"}': '0+50' }, ['SalonErrors']],
  ['slow replies', { 'salon_request_seconds_bucket{route="GET /live",le="0.1"}': '0+900' }, ['SalonSlow']],
  ['a full pool', { salon_database_waiting: '3+0' }, ['SalonPoolFull']],
  ['refusals of the feed', { 'salon_feed_refused_total{limit="key"}': '0+5' }, ['SalonFeedOverloaded']],
  ['a wrong clock', { 'salon_machines{state="clock"}': '1+0' }, ['SalonMachinesWrong']],
  ['a few silent machines', { 'salon_machines{state="silent"}': '9+0' }, ['SalonMachinesWrong']],
  ['many', { 'salon_machines{state="silent"}': '200+0' }, ['SalonMachinesWrong', 'SalonManyMachinesSilent']],
  ['a draw on its first day', { salon_draws_overdue: '1+0' }, []],
  ['a draw on its fourth', { salon_draws_overdue: '1+0' }, ['SalonDrawOverdue'], 73 * 60],
];

function promtool(...args: string[]) {
  const { status, stdout, stderr } = spawnSync('promtool', args, { encoding: 'utf8' });
  return { status, output: stdout + stderr };
}

test('each alert has a case here, and its part of the on-call page', () => {
  expect([...new Set(CASES.flatMap(([, , firing]) => firing))].sort()).toEqual(alerts.toSorted());
  for (const alert of alerts) expect(read('docs/on-call.md')).toContain(alert);
});

describe.skipIf(skipsWithout(promtool('--version').status === 0))('with promtool', () => {
  test('the rules are well formed', () => {
    expect(promtool('check', 'rules', RULES)).toMatchObject({ status: 0 });
  });

  test.each(CASES)('the right alerts fire for %s', (_what, series, firing, minutes = 60) => {
    const folder = mkdtempSync(join(tmpdir(), 'salon-alerts-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const input = Object.entries({ ...HEALTHY, ...series });
    const check = {
      expr: 'group by (alertname) (ALERTS{alertstate="firing"})',
      eval_time: `${minutes}m`,
      exp_samples: firing.map((name) => ({ labels: `{alertname="${name}"}`, value: 1 })),
    };
    const scenario = {
      interval: '1m',
      input_series: input.map(([name, values]) => ({ series: name, values: `${values}x${minutes}` })),
      promql_expr_test: [check],
    };
    writeFileSync(join(folder, 'case.json'), JSON.stringify({ rule_files: [resolve(RULES)], tests: [scenario] }));
    const { status, output } = promtool('test', 'rules', join(folder, 'case.json'));
    expect(status, output).toBe(0);
  });
});
