import { sql } from 'drizzle-orm';
import { gradeEveryFilter, MIN_PEOPLE, SATISFACTION_WINDOW_MS, type AnswerGroup } from '#domain/satisfaction';
import type { Clock } from '../../clock.ts';
import { lockUntilCommit, queryRows, type Database } from '../../db/database.ts';
import { satisfactionGrades } from '../../db/schema/satisfaction.ts';

const STORES_PER_TRANSACTION = 100;

/** Stores with no grades yet, with an answer not yet counted, or whose window has moved past an answer. */
async function storesDue(tx: Database, now: Date, after: string | undefined): Promise<string[]> {
  const due = await queryRows<{ id: string }>(
    tx,
    sql`select id from stores left join satisfaction_grades on store_id = id
      where ${after ? sql`id > ${after}` : sql`true`}
        and (grades is null or valid_from > ${now} or valid_until <= ${now}
          or exists (select from answers where answers.store_id = stores.id and not counted))
      order by id limit ${STORES_PER_TRANSACTION}`,
  );
  return due.map(({ id }) => id);
}

/** A row that another transaction holds is left for the next round, so that the two cannot deadlock. */
async function markCounted(tx: Database, storeIds: string[]): Promise<void> {
  await tx.execute(sql`update answers set counted = true where id in (
    select id from answers where store_id = any(${sql.param(storeIds)}::uuid[]) and not counted
    for no key update skip locked)`);
}

interface StoreAnswers {
  storeId: string;
  groups: AnswerGroup[] | null;
  oldestMs: number | null;
  /** The first answer dated after now, as there can be once the clock is set back. */
  nextMs: number | null;
}

function answersInWindow(tx: Database, storeIds: string[], now: Date): Promise<StoreAnswers[]> {
  const windowStart = new Date(now.getTime() - SATISFACTION_WINDOW_MS);
  const firstAfter = (time: Date): unknown => sql`(
    select (extract(epoch from min(created_at)) * 1000)::float8
    from answers where store_id = due.id and created_at > ${time})`;
  return queryRows<StoreAnswers>(
    tx,
    sql`select due.id as "storeId", ${firstAfter(windowStart)} as "oldestMs", ${firstAfter(now)} as "nextMs", (
        select json_agg(grouped) from (
          select gender, age_band as "ageBand", style, count(*) as answers,
            sum(scores[1] + scores[2] + scores[3] + scores[4] + scores[5]) as "scoreSum",
            (array_agg(distinct person_key))[1:${sql.raw(String(MIN_PEOPLE))}] as people
          from answers where store_id = due.id and created_at > ${windowStart} and created_at <= ${now}
          group by gender, age_band, style
        ) as grouped
      ) as groups
      from unnest(${sql.param(storeIds)}::uuid[]) as due (id)`,
  );
}

async function regrade(tx: Database, storeIds: string[], now: Date): Promise<void> {
  await markCounted(tx, storeIds);
  const rows = (await answersInWindow(tx, storeIds, now)).map(({ storeId, groups, oldestMs, nextMs }) => ({
    storeId,
    grades: gradeEveryFilter(groups ?? []),
    validFrom: now,
    validUntil: oldestMs === null ? null : new Date(Math.min(oldestMs + SATISFACTION_WINDOW_MS, nextMs ?? Infinity)),
  }));
  await tx
    .insert(satisfactionGrades)
    .values(rows)
    .onConflictDoUpdate({
      target: satisfactionGrades.storeId,
      set: { grades: sql`excluded.grades`, validFrom: sql`excluded.valid_from`, validUntil: sql`excluded.valid_until` },
    });
}

/**
 * Brings the stored grades up to date and gives them by store. Only stores whose answers changed are worked out
 * again, and by one process for all.
 */
export async function currentGrades(db: Database, clock: Clock): Promise<Map<string, string>> {
  let done: string[] = [];
  do {
    const after = done.at(-1);
    done = await db.transaction(async (tx) => {
      await lockUntilCommit(tx, 'satisfaction');
      const now = new Date(clock.now());
      const due = await storesDue(tx, now, after);
      if (due.length > 0) await regrade(tx, due, now);
      return due;
    });
  } while (done.length === STORES_PER_TRANSACTION);

  const { storeId, grades } = satisfactionGrades;
  const rows = await db.select({ storeId, grades }).from(satisfactionGrades);
  return new Map(rows.map((row) => [row.storeId, row.grades]));
}
