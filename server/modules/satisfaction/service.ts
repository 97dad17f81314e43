import chunk from 'lodash/chunk.js';
import mean from 'lodash/mean.js';
import partition from 'lodash/partition.js';
import round from 'lodash/round.js';
import { randomUUID } from 'node:crypto';
import type { Satisfaction, SatisfactionQuery } from '#domain/api/satisfaction';
import { SATISFACTION_WINDOW_MS } from '#domain/satisfaction';
import { SECOND_MS } from '#domain/time';
import { Fresh } from '../../cache/fresh.ts';
import type { Context } from '../../context.ts';
import { isDatabaseOutage } from '../../db/errors.ts';
import type { MonthScore } from '../../db/schema/satisfaction.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { shareTime } from '../../pacing.ts';
import { monthIn } from '../../zones.ts';
import { FeedbackService, monthAt } from '../feedback/service.ts';
import { StoreDirectory } from '../stores/directory.ts';
import { filterIndex, gradeEveryFilter, LAYOUT, verdictOf } from './grades.ts';
import { gradeAt, tableAfter, type GradeTable } from './gradeTable.ts';
import * as queries from './queries.ts';

/** A new answer is promised to show within a minute. */
const MAX_AGE_MS = 50 * SECOND_MS;
/** A store's answers are slow to take in. Without any, as after an import, the cost is in the number of statements. */
const STORES_AT_A_TIME = { usually: 10, withoutAnswers: 100 };

/** Storing grades only saves work, so a database that takes no writes still gives faces. */
const ifWritable = (write: Promise<void>): Promise<void> =>
  write.catch((error) => (isDatabaseOutage(error) ? undefined : Promise.reject(error)));

export class SatisfactionService {
  private readonly directory: StoreDirectory;
  private readonly feedback: FeedbackService;
  private readonly table: Fresh<GradeTable>;
  private lastLoaded?: GradeTable;

  constructor(private readonly context: Context) {
    this.directory = context.use(StoreDirectory);
    this.feedback = context.use(FeedbackService);
    this.table = new Fresh(context.clock, MAX_AGE_MS, () => this.load());
  }

  async faces(query: SatisfactionQuery): Promise<Satisfaction> {
    const [{ active }, { byStore }] = [await this.directory.get(), await this.table.get()];
    const filter = filterIndex(query);
    return { stores: active.map(({ id }) => ({ storeId: id, ...verdictOf(gradeAt(byStore.get(id), filter)) })) };
  }

  /** Differs whenever `faces` may. */
  async facesRevision(query: SatisfactionQuery): Promise<string> {
    const [known, { revisions }] = [await this.directory.get(), await this.table.get()];
    return `${known.revision} ${revisions[filterIndex(query)]}`;
  }

  /** Grades the stores that have new answers. */
  async catchUp(): Promise<void> {
    await this.table.get();
  }

  /** A store added in the last minute may be missing. The mean is of shown scores only, so it gives none away. */
  async lastMonthScores(): Promise<{ byStore: Map<string, MonthScore>; chainMean: number | null }> {
    const { active } = await this.directory.get();
    const graded = (await this.table.get()).byStore;
    const byStore = new Map([...graded].map(([id, { lastMonth }]) => [id, lastMonth]));
    const shown = active.flatMap(({ id }) => byStore.get(id)?.score ?? []);
    return { byStore, chainMean: shown.length > 0 ? round(mean(shown), 1) : null };
  }

  /** Works out again only the stores whose stored grades no longer stand. */
  private async load(): Promise<GradeTable> {
    const { db, clock } = this.context;
    const { all } = await this.directory.get();
    const standing = await queries.standingGrades(db, LAYOUT, new Date(clock.now()));
    const byStore = new Map(standing.map((row) => [row.storeId, row]));
    const due = all.filter(({ id }) => !byStore.has(id));
    const ids = due.map(({ id }) => id);
    const answered = new Set(ids.length > 0 ? await queries.storesWithAnswers(db, ids) : []);
    const [usual, empty] = partition(due, ({ id }) => answered.has(id));
    const batches = [...chunk(usual, STORES_AT_A_TIME.usually), ...chunk(empty, STORES_AT_A_TIME.withoutAnswers)];
    for (const stores of batches) for (const row of await this.grade(stores)) byStore.set(row.storeId, row);
    return (this.lastLoaded = tableAfter(this.lastLoaded, byStore));
  }

  private async grade(stores: StoreRow[]): Promise<queries.Graded[]> {
    const { db, clock } = this.context;
    const claim = randomUUID();
    const ids = stores.map(({ id }) => id);
    await ifWritable(queries.claimStores(db, ids, claim, new Date(clock.now())));

    const now = clock.now();
    const window = { since: new Date(now - SATISFACTION_WINDOW_MS + 1), until: new Date(now + 1) };
    const spans = ids.map((storeId) => ({ storeId, ...window }));
    const answers = await queries.groupAnswers(db, spans);
    const lastMonths = await this.feedback.lastMonthOf(stores, now);
    const rows = [];
    for (const [index, store] of stores.entries()) {
      const { groups, oldestMs, nextMs } = answers[index]!;
      const monthEnd = monthAt(store, monthIn(store.timeZone, now)).until.getTime();
      const nextChange = Math.min((oldestMs ?? Infinity) + SATISFACTION_WINDOW_MS, nextMs ?? Infinity, monthEnd);
      const validity = { basis: LAYOUT + store.timeZone, validFrom: new Date(now), validUntil: new Date(nextChange) };
      rows.push({
        ...validity,
        storeId: store.id,
        grades: gradeEveryFilter(groups ?? []),
        lastMonth: lastMonths[index]!,
      });
      await shareTime();
    }
    await ifWritable(queries.saveGrades(db, rows, claim));
    return rows;
  }
}
