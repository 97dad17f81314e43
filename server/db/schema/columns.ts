import { timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** No column defaults to the database's `now()`: times come from the server's clock. */
export const instant = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, precision: 3 });
