import { sql, type SQL } from 'drizzle-orm';
import { MIN_PEOPLE } from '#domain/satisfaction';
import { queryRows, type Database } from '../../db/database.ts';
import { answersThatCount, NO_PERSON, spanOf, type Span } from '../../db/schema/answers.ts';
import type { MonthScore } from '../../db/schema/satisfaction.ts';
import type { AnswerGroup } from './grades.ts';
import { asJson } from '../../db/json.ts';

// Each write is one statement, so a process that stops or dies in the middle of grading holds no lock.

export interface Graded {
  storeId: string;
  grades: string;
  lastMonth: MonthScore;
}

/** Rows of this layout and their store's zone, valid now, and with no answer left to count. */
export function standingGrades(db: Database, layout: string, now: Date): Promise<Graded[]> {
  return queryRows(
    db,
    sql`select store_id as "storeId", grades, last_month as "lastMonth"
      from satisfaction_grades join stores on id = store_id
      where basis = ${layout} || time_zone and valid_from <= ${now} and valid_until > ${now}
        and store_id not in (select distinct store_id from answers where not counted)`,
  );
}

export async function storesWithAnswers(db: Database, storeIds: string[]): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    sql`select given.id from unnest(${sql.param(storeIds)}::uuid[]) as given (id),
      lateral (select from answers where store_id = given.id limit 1) as first`,
  );
  return rows.map(({ id }) => id);
}

/** Voids the stores' grades as it marks their answers. One that a deletion holds is left for the next round. */
export async function claimStores(db: Database, storeIds: string[], claim: string, now: Date): Promise<void> {
  const ids = sql`${sql.param(storeIds)}::uuid[]`;
  await db.execute(sql`
    with marked as (
      update answers set counted = true
      where id in (select id from answers where store_id = any(${ids}) and not counted for no key update skip locked)
    )
    insert into satisfaction_grades (store_id, basis, grades, valid_from)
    select id, ${claim}, '', ${now} from unnest(${ids}) as id order by id
    on conflict (store_id) do update set basis = excluded.basis`);
}

/** Leaves out a store that another process has claimed since, having seen more answers. */
export async function saveGrades(
  db: Database,
  rows: (Graded & { basis: string; validFrom: Date; validUntil: Date })[],
  claim: string,
): Promise<void> {
  await db.execute(sql`
    update satisfaction_grades
    set basis = new.basis, grades = new.grades, last_month = "lastMonth", valid_from = "validFrom", valid_until = "validUntil"
    from json_to_recordset(${asJson(rows)}) as new (
      "storeId" uuid, basis text, grades text, "lastMonth" jsonb, "validFrom" timestamptz, "validUntil" timestamptz)
    where store_id = "storeId" and store_id in (
      select store_id from satisfaction_grades
      where store_id = any(${sql.param(rows.map(({ storeId }) => storeId))}::uuid[]) and basis = ${claim}
      for no key update skip locked)`);
}

interface StoreAnswers {
  groups: AnswerGroup[] | null;
  oldestMs: number | null;
  /** The first answer after the span, as there can be once the clock is set back. */
  nextMs: number | null;
}

/** One row for each span, in their order. */
export function groupAnswers(db: Database, spans: Span[]): Promise<StoreAnswers[]> {
  const firstFrom = (time: SQL): SQL => sql`(select (extract(epoch from min(created_at)) * 1000)::float8
    from answers where store_id = span."storeId" and created_at >= ${time})`;
  return queryRows(
    db,
    sql`select ${firstFrom(sql`since`)} as "oldestMs", ${firstFrom(sql`until`)} as "nextMs", (
        select json_agg(grouped) from (
          select gender, age_band as "ageBand", style, count(*) as answers, sum(total) as "scoreSum",
            (array_remove(array_agg(distinct person_key), ${NO_PERSON}))[1:${MIN_PEOPLE}] as people
          from ${answersThatCount} group by gender, age_band, style
        ) as grouped
      ) as groups from ${spanOf(spans)} order by place`,
  );
}
