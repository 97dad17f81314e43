import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { check, date, index, pgSchema, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { TICKETS_PER_DAY } from '#domain/ticketState';
import { NO_PERSON } from './answers.ts';
import { instant } from './columns.ts';

// These rows outlive an account, so they name its mailbox only by a mark: a hash under this database's own key.

export const secrets = pgSchema('secrets');
/** One row, made by a migration. */
export const markKey = secrets.table('mark_key', { key: uuid().primaryKey().defaultRandom() });

/** Counted in the statement that stores a ticket, so the check also stops scans that race. */
export const dailyScans = pgTable(
  'daily_scans',
  { day: date().notNull(), mark: text().notNull(), scans: smallint().notNull() },
  (table) => [
    primaryKey({ columns: [table.day, table.mark] }),
    check('daily_limit', sql`${table.scans} <= ${sql.raw(String(TICKETS_PER_DAY))}`),
  ],
);

/** Mailboxes that still count as a person somewhere, through the answers of a deleted account. */
export const departures = pgTable('departures', { mark: text().primaryKey(), until: instant().notNull() }, (table) => [
  index('departures_by_end').on(table.until),
]);

export const markOf = (mailbox: SQLWrapper | string): SQL<string> =>
  sql`encode(sha256(((select key from ${markKey})::text || ${mailbox})::bytea), 'base64')`;

/** For a mailbox's answers at a store. A departed one may be counted there already, and nothing can tell. */
export const personKeyOf = (mailbox: SQLWrapper | string, storeId: SQLWrapper, at: SQLWrapper | Date): SQL<string> =>
  sql`case when exists (select from departures where mark = ${markOf(mailbox)} and until > ${at})
    then ${NO_PERSON}::uuid else md5(${mailbox} || ${storeId}::text)::uuid end`;
