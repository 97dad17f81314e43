import { and, eq, gte, lt, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import meanBy from 'lodash/meanBy.js';
import round from 'lodash/round.js';
import moment from 'moment-timezone';
import type { Feedback } from '#domain/api/satisfaction';
import { MIN_PEOPLE } from '#domain/satisfaction';
import { QUESTIONS } from '#domain/vocabulary';
import type { Database } from '../../db/database.ts';
import { answers } from '../../db/schema/answers.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { monthIn } from '../draws/months.ts';

const MONTHS_SHOWN = 24;

export async function feedbackFor(db: Database, { id, timeZone }: StoreRow, nowMs: number): Promise<Feedback> {
  const thisMonth = moment.tz(nowMs, timeZone).startOf('month');
  const firstMonth = thisMonth.clone().subtract(MONTHS_SHOWN, 'months');
  const { personKey, scores, comment, createdAt } = answers;
  const rows = await db
    .select({ personKey, scores, comment, createdAt })
    .from(answers)
    .where(and(eq(answers.storeId, id), gte(createdAt, firstMonth.toDate()), lt(createdAt, thisMonth.toDate())))
    // A shuffle that stays put from one visit to the next.
    .orderBy(sql`md5(${answers.id}::text)`);

  const months = Object.entries(groupBy(rows, (row) => monthIn(timeZone, row.createdAt.getTime())))
    .filter(([, given]) => new Set(given.map((row) => row.personKey)).size >= MIN_PEOPLE)
    .map(([month, given]) => ({
      month,
      means: QUESTIONS.map((_, question) =>
        round(
          meanBy(given, (row) => row.scores[question]),
          2,
        ),
      ),
      comments: given.flatMap((row) => row.comment ?? []),
    }));
  return { months: months.sort((a, b) => (a.month < b.month ? 1 : -1)) };
}
