import countBy from 'lodash/countBy.js';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { RejectionCode } from '#domain/api/feed';
import { SECOND_MS } from '#domain/time';
import { Fresh } from '../../cache/fresh.ts';
import type { Context } from '../../context.ts';
import { poolOf } from '../../db/database.ts';
import { FeedReceiver } from '../feed/receive.service.ts';
import { HealthService } from '../health/service.ts';
import { ChainStateService, MACHINE_STATES } from './chain.service.ts';

const BUCKET_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 5];

type Values = Record<string, number>;

/** Labels hold only route patterns and codes from closed lists, so nothing personal can reach them. */
export class MetricsService {
  private readonly registry = new Registry();
  readonly contentType = this.registry.contentType;

  private readonly requests = new Counter({
    name: 'salon_requests_total',
    help: 'Requests answered. A status from 500 is an error.',
    labelNames: ['route', 'status'],
    registers: [this.registry],
  });

  private readonly seconds = new Histogram({
    name: 'salon_request_seconds',
    help: 'From the start of a request to the end of its reply',
    labelNames: ['route'],
    buckets: BUCKET_SECONDS,
    registers: [this.registry],
  });

  constructor({ db, clock, use }: Context) {
    const [health, feed, states, pool] = [use(HealthService), use(FeedReceiver), use(ChainStateService), poolOf(db)];
    // One reading serves a scrape's metrics.
    const chain = new Fresh(clock, SECOND_MS, () => states.read());
    collectDefaultMetrics({ register: this.registry });

    this.gauge('salon_ready', '1 while /healthz answers 200', () =>
      health.requireReady().then(
        () => 1,
        () => 0,
      ),
    );
    if (pool) {
      this.labelled(Gauge, 'salon_database_connections', 'Open connections of the pool', 'state', () => ({
        busy: pool.totalCount - pool.idleCount,
        idle: pool.idleCount,
      }));
      this.gauge('salon_database_waiting', 'Queries that wait for a connection', () => pool.waitingCount);
    }
    this.gauge('salon_feed_queued', 'Entries of the feed that wait to be stored', () => feed.load().queued);
    this.labelled(
      Counter,
      'salon_feed_refused_total',
      'Requests refused with feed_busy',
      'limit',
      () => feed.load().refusedRequests,
    );
    this.labelled(Counter, 'salon_feed_rejected_total', 'Events listed under "rejected"', 'code', () =>
      withZeros(RejectionCode.options, feed.load().rejectedEvents),
    );
    this.labelled(
      Gauge,
      'salon_machines',
      'Connected stores that are open, by the state of their machine',
      'state',
      async () => withZeros(MACHINE_STATES, countBy((await chain.get()).machines)),
    );
    this.gauge(
      'salon_draws_overdue',
      'Months that are over, and whose entrants wait for the draw',
      async () => (await chain.get()).overdueDraws,
    );
  }

  countRequest(route: string, status: number, seconds: number): void {
    this.requests.inc({ route, status });
    this.seconds.observe({ route }, seconds);
  }

  scrape(): Promise<string> {
    return this.registry.metrics();
  }

  // In both, what cannot be read while the database is down is left unknown, and the rest is still given.

  private gauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      ...{ name, help, registers: [this.registry] },
      async collect() {
        this.set(await Promise.resolve(read()).catch(() => NaN));
      },
    });
  }

  private labelled(
    Kind: typeof Gauge | typeof Counter,
    name: string,
    help: string,
    label: string,
    read: () => Values | Promise<Values>,
  ): void {
    const metric = new Kind({
      ...{ name, help, labelNames: [label], registers: [this.registry] },
      async collect() {
        const values = await Promise.resolve(read()).catch(() => ({}));
        metric.reset();
        for (const [key, value] of Object.entries(values)) metric.inc({ [label]: key }, value);
      },
    });
  }
}

/** A series that appears only with its first event would hide that event from `rate`. */
const withZeros = (keys: readonly string[], values: Partial<Values>): Values =>
  Object.fromEntries(keys.map((key) => [key, values[key] ?? 0]));
