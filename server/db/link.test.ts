import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { describeApi } from '../testing/describeApi.ts';
import { queryRows, type Database } from './database.ts';
import { transactionOver } from './link.ts';
import { stores } from './schema/stores.ts';

describeApi('a lent database', (api) => {
  it('gives the rows that its lender gives, also for statements that are sent together', async () => {
    await api.addStore();
    const read = (db: Database) =>
      Promise.all([
        db.select().from(stores),
        queryRows(
          db,
          sql`select updated_at, updated_at::date as day, open_hours, ${sql.param([1, 2])}::int[] from stores`,
        ),
      ]);
    const [built, raw] = await api.db.lend((link) => transactionOver(link, read));
    expect(built).toMatchObject([{ code: '001', updatedAt: expect.any(Date) }]);
    expect([built, raw]).toEqual(await read(api.db));
  });
});
