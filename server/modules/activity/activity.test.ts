import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#domain/time';
import { recordAudit } from '../../audit.ts';
import { changesBetween } from '../../changesBetween.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { ADMIN_EMAIL, START_TIME } from '../../testing/fixtures.ts';
import { apiOn, readRelease, restoreToPglite } from '../../testing/restoredRelease.ts';
import type { TestApi } from '../../testing/testApi.ts';

const SAM = 'sam+desk@example.com';
const roleOf = (email: string) => `/operator/roles/${encodeURIComponent(email)}`;
const read = async (api: TestApi, query: Record<string, string> = {}) =>
  (await api.admin.get(`/operator/audit?${new URLSearchParams(query)}`)).body;
const summaries = async (api: TestApi, query: Record<string, string>): Promise<string[]> =>
  (await read(api, query)).entries.map(({ summary }: { summary: string }) => summary);

describeApi('the activity', (api) => {
  const actor = (by: string, daysLater = 0) => ({ by, at: new Date(Date.parse(START_TIME) + daysLater * DAY_MS) });

  it('comes in pages that neither skip nor repeat', async () => {
    const emails = Array.from({ length: 100 }, (_, index) => `admin${index}@example.com`);
    for (const email of emails) await api.admin.put(roleOf(email), { role: 'admin' });
    const first = await read(api);
    await api.admin.delete(roleOf(emails[0]!));
    const second = await read(api, { before: first.next });
    expect([...first.entries, ...second.entries].map(({ summary }) => summary)).toEqual(
      emails.map((email) => `Made ${email} an admin`).reverse(),
    );
    expect(second.next).toBeNull();
  });

  it('keeps to a person, a store and a time, alone or together', async () => {
    const [one, two] = [await api.addStore(), await api.addStore()];
    for (const [by, day, { id, code }] of [
      [ADMIN_EMAIL, 0, one],
      [SAM, 1, one],
      [SAM, 2, two],
    ] as const) {
      await recordAudit(api.db, actor(by, day), 'store_created', { code, name: `day ${day}` }, { storeIds: [id] });
    }
    const days = async (query: Record<string, string>) => (await summaries(api, query)).map((text) => text.at(-1));
    const [since, until] = [1, 2].map((day) => actor('', day).at.toISOString()) as [string, string];

    expect(await days({ by: SAM.toUpperCase() })).toEqual(['2', '1']);
    expect(await days({ storeId: one.id.toUpperCase() })).toEqual(['1', '0']);
    expect(await days({ since })).toEqual(['2', '1']);
    expect(await days({ until })).toEqual(['1', '0']);
    expect(await days({ by: SAM, storeId: one.id, since, until })).toEqual(['1']);
    expect((await api.admin.get('/operator/audit/people')).body).toEqual({ people: [ADMIN_EMAIL, SAM] });
  });

  it("shows the first of a long list of changes, or one store's own", async () => {
    const [one, two] = [await api.addStore(), await api.addStore()];
    const many = Object.fromEntries(Array.from({ length: 60 }, (_, index) => [`field${index}`, index]));
    const changes = [
      ...changesBetween({}, many, { item: one.code, storeId: one.id }),
      ...changesBetween({ seats: 3 }, { seats: 4 }, { item: two.code, storeId: two.id }),
    ];
    await recordAudit(api.db, actor(SAM), 'rules_changed', {}, { changes, storeIds: [one.id, two.id] });

    expect((await read(api)).entries).toMatchObject([{ changes: changes.slice(0, 50), changeCount: 61 }]);
    expect((await read(api, { storeId: two.id })).entries).toMatchObject([
      { changes: [{ item: '002', field: 'seats', from: 3, to: 4 }], changeCount: 1 },
    ]);
  });
});

describe('what earlier releases recorded', () => {
  it.each([
    ['1.0.0', '001', ['Made new@example.com staff of 001']],
    ['1.1.0', '003', ['Connected store 003 to the feed', 'Created the feed key Machine for 003']],
  ])('%s: is found by its store', async (version, code, expected) => {
    const api = await apiOn(await restoreToPglite(readRelease(`${version}.sql`)), START_TIME);
    const { stores } = (await api.admin.get('/operator/stores')).body;
    const storeId = stores.find((store: { code: string }) => store.code === code).id;
    expect(await summaries(api, { storeId })).toEqual(expected);
  });
});
