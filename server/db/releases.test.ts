import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { describe, expect, inject, it } from 'vitest';
import { PRODUCT } from '../hosting/product.ts';
import { countRows, RELEASES_FOLDER, repliesTo, type ReleaseRecord } from '../testing/releaseFixture.ts';
import { apiOn, readRelease, restoreToPglite, restoreToPostgres } from '../testing/restoredRelease.ts';
import { answer, outcomeOf, scan } from '../testing/visits.ts';
import type { Connection } from './database.ts';

const postgresUrl = inject('postgresUrl');
const versions = readdirSync(RELEASES_FOLDER)
  .filter((name) => name.endsWith('.sql'))
  .map((name) => basename(name, '.sql'));

it('has a dump of this release; `npm run fixture:database` makes it', () => {
  expect(versions).toContain(PRODUCT.version);
});

describe.each(versions)("release %s's database", (version) => {
  async function opensWhole(restore: (dump: string) => Promise<Connection>): Promise<void> {
    const { now, rowCounts, replies }: ReleaseRecord = JSON.parse(readRelease(`${version}.json`));
    const api = await apiOn(await restore(readRelease(`${version}.sql`)), now);

    // Later releases may add tables and fields.
    expect(await countRows(api.db)).toMatchObject(rowCounts);
    expect(await repliesTo(api, replies)).toMatchObject(replies);

    const ann = api.as('ann@example.com');
    const open = (await ann.get('/tickets')).body.tickets.find(({ state }: any) => state === 'open');
    expect(outcomeOf(await scan(ann, open.barcode))).toBe('409 ticket_used');
    expect(outcomeOf(await answer(ann, open.id))).toBe('201');
    expect((await ann.get('/draws')).body.draws).toMatchObject([{ outcome: expect.stringMatching(/won|lost/) }]);
    expect(outcomeOf(await api.admin.put('/operator/roles/next@example.com', { role: 'admin' }))).toBe('200');
  }

  it('opens whole on PGlite, and carries on', () => opensWhole(restoreToPglite));
  it.skipIf(!postgresUrl)('opens whole on PostgreSQL, and carries on', () => opensWhole(restoreToPostgres));
});
