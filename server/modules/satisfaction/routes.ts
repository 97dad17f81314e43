import { Satisfaction, SatisfactionQuery } from '#domain/api/satisfaction';
import { filterIndex, NOT_ENOUGH, verdictOf } from '#domain/satisfaction';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import { repeatWhileOpen } from '../../background.ts';
import { Fresh } from '../../cache/fresh.ts';
import { cached } from '../../cache/replies.ts';
import type { Module } from '../../context.ts';
import { StoreDirectory, type KnownStores } from '../stores/directory.ts';
import { currentGrades } from './grades.ts';

/** A new answer is promised to show within a minute. */
const MAX_AGE_MS = 50 * SECOND_MS;
/** Grading otherwise waits for a request, and the first one after a quiet night would wait for the whole backlog. */
const CATCH_UP_MS = 10 * MINUTE_MS;

/** The stored grades, turned to give all stores under one filter. */
class GradeTable {
  private readonly versions = new Map<number, { revision: string; version: string }>();

  constructor(private readonly gradesByStore: Map<string, string>) {}

  gradeOf(storeId: string, filter: number): string {
    return this.gradesByStore.get(storeId)?.[filter] ?? NOT_ENOUGH;
  }

  /** Spells out the filter's grades, so that a reply is rebuilt only when one of its faces has changed. */
  versionOf({ revision, active }: KnownStores, filter: number): string {
    const known = this.versions.get(filter);
    if (known?.revision === revision) return known.version;
    const version = [revision, ' ', ...active.map(({ id }) => this.gradeOf(id, filter))].join('');
    this.versions.set(filter, { revision, version });
    return version;
  }
}

export const satisfactionRoutes: Module = (app, { db, clock, use }) => {
  const directory = use(StoreDirectory);
  const table = new Fresh(clock, MAX_AGE_MS, async () => new GradeTable(await currentGrades(db, clock)));
  repeatWhileOpen(app, CATCH_UP_MS, () => table.get());

  app.get(
    '/satisfaction',
    {
      config: { access: 'public' },
      schema: {
        summary: "Each active store's face, from the last 180 days of matching answers",
        querystring: SatisfactionQuery,
        response: { 200: Satisfaction },
      },
      preValidation({ query }: { query: { ageBand?: string } }, _reply, done) {
        // A plus sign that was not percent-encoded arrives as a space.
        if (query.ageBand === '70 ') query.ageBand = '70+';
        done();
      },
    },
    cached<unknown, SatisfactionQuery>(async ({ query }) => {
      const [stores, grades] = await Promise.all([directory.get(), table.get()]);
      const filter = filterIndex(query);
      return {
        key: String(filter),
        version: grades.versionOf(stores, filter),
        build: (): Satisfaction => ({
          stores: stores.active.map(({ id }) => ({ storeId: id, ...verdictOf(grades.gradeOf(id, filter)) })),
        }),
      };
    }),
  );
};
