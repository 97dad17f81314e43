import { sql, type SQL } from 'drizzle-orm';
import { boolean, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { ANSWERS_PER_PERSON } from '#domain/satisfaction';
import { QUESTIONS, type AgeBand, type Gender, type Style } from '#domain/vocabulary';
import { instant } from './columns.ts';
import { stores } from './stores.ts';
import { asJson } from '../json.ts';

/** The person key of answers that must not add a person. Together they weigh as much as one. */
export const NO_PERSON = '00000000-0000-0000-0000-000000000000';

export const answers = pgTable(
  'answers',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. */
    ticketId: uuid().unique(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** The same on all of one mailbox's answers for one store, and random once deleted. It is what counts people. */
    personKey: uuid().notNull(),
    scores: smallint().array().notNull(),
    comment: text(),
    /** From the store's staff, by an admin. */
    commentHidden: boolean().notNull().default(false),
    gender: text().$type<Gender>().notNull(),
    ageBand: text().$type<AgeBand>(),
    style: text().$type<Style>().notNull(),
    createdAt: instant().notNull(),
    /** Whether the store's satisfaction grades include this row. Whoever changes the row sets it to false. */
    counted: boolean().notNull().default(false),
  },
  (table) => [
    index('answers_by_store').on(table.storeId, table.createdAt),
    index('answers_uncounted')
      .on(table.storeId)
      .where(sql`not ${table.counted}`),
  ],
);

/** A store's time from `since` up to, but not including, `until`. */
export type Span = { storeId: string; since: Date; until: Date };

/** The table `span`, whose rows are numbered by `place`. */
export const spanOf = (spans: Span[]): SQL => sql`
  rows from (json_to_recordset(${asJson(spans)}) as ("storeId" uuid, since timestamptz, until timestamptz))
  with ordinality as span ("storeId", since, until, place)`;

const SCORE_TOTAL = sql.raw(QUESTIONS.map((_, index) => `scores[${index + 1}]`).join(' + '));

/** Each person's latest answers in a row of `span`. Comments stay out, so that sorting need not carry them. */
export const answersThatCount: SQL = sql`(
  select * from (
    select id, person_key, gender, age_band, style, scores, comment is not null and not comment_hidden as commented,
      ${SCORE_TOTAL} as total,
      row_number() over (partition by person_key order by created_at desc, id) as nth
    from answers where store_id = span."storeId" and created_at >= span.since and created_at < span.until
  ) as ranked where nth <= ${ANSWERS_PER_PERSON}) as counting`;
