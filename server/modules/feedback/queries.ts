import { and, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import { QUESTIONS } from '#domain/vocabulary';
import { queryRows, type Database } from '../../db/database.ts';
import { answers, answersThatCount, NO_PERSON, spanOf, type Span } from '../../db/schema/answers.ts';

/** The means are not rounded. */
export type Totals = { people: number; commentCount: number; means: number[]; overall: number };

/** One row for each span, in their order. */
export function totalsOf(db: Database, spans: Span[]): Promise<Totals[]> {
  const means = sql.raw(QUESTIONS.map((_, index) => `avg(scores[${index + 1}])`).join());
  return queryRows(
    db,
    sql`select totals.* from ${spanOf(spans)}, lateral (
        select count(distinct nullif(person_key, ${NO_PERSON}))::int as people, sum(commented::int)::int as "commentCount",
          array[${means}]::float8[] as means, (avg(total) / ${QUESTIONS.length})::float8 as overall
        from ${answersThatCount}
      ) as totals order by place`,
  );
}

/** In a shuffle that stays put from one page to the next. */
export async function commentsOf(db: Database, span: Span, offset: number, limit: number): Promise<string[]> {
  const rows = await queryRows<{ comment: string }>(
    db,
    sql`select (select comment from answers where answers.id = page.id) from (
        select id, md5(id::text) collate "C" as shuffled from ${spanOf([span])}, lateral ${answersThatCount}
        where commented order by shuffled offset ${offset} limit ${limit}
      ) as page order by shuffled`,
  );
  return rows.map(({ comment }) => comment);
}

const within = ({ storeId, since, until }: Span): SQL | undefined =>
  and(eq(answers.storeId, storeId), gte(answers.createdAt, since), lt(answers.createdAt, until));

/** Each text once, in an order that says nothing of when it was written. */
export async function hiddenCommentsOf(db: Database, span: Span): Promise<string[]> {
  const rows = await db
    .selectDistinct({ comment: answers.comment })
    .from(answers)
    .where(and(within(span), eq(answers.commentHidden, true), isNotNull(answers.comment)))
    .orderBy(answers.comment);
  return rows.map(({ comment }) => comment!);
}

/** Marks every comment with these words. Gives what each was marked before. */
export async function markComments(
  tx: Database,
  span: Span,
  comment: string,
  commentHidden: boolean,
): Promise<boolean[]> {
  const isMeant = and(within(span), eq(answers.comment, comment));
  const before = await tx.select({ wasHidden: answers.commentHidden }).from(answers).where(isMeant).for('update');
  await tx.update(answers).set({ commentHidden }).where(isMeant);
  return before.map(({ wasHidden }) => wasHidden);
}
