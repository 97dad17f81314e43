import range from 'lodash/range.js';
import { beforeEach, expect, it } from 'vitest';
import type { StoreRow } from '../../db/schema/stores.ts';
import { insertAnswers } from '../../testing/answers.ts';
import type { TestClient } from '../../testing/client.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { customers, outcomeOf, SCORES, visit } from '../../testing/visits.ts';

const ABUSE = '田中さんは最悪';

describeApi('hiding a comment', (api) => {
  let store: StoreRow;
  const pathOf = (rest = '') => `/operator/stores/${store.id}/feedback${rest}`;
  const hide = async (month: string, comment: string, hidden = true) =>
    outcomeOf(await api.admin.put(pathOf(`/${month}/hidden`), { comment, hidden }));
  const latestFor = async (client: TestClient) => (await client.get(pathOf())).body.months[0];
  const write = (month: string, comments: string[]) =>
    insertAnswers(
      api.db,
      comments.map((comment) => ({ storeId: store.id, scores: SCORES, comment, createdAt: new Date(`${month}-10`) })),
    );
  beforeEach(async () => void (store = await api.addStore()));

  it('leaves staff no trace of it on any page, and restoring puts all back as it was', async () => {
    await write('2026-12', [ABUSE, ABUSE, ...range(60).map(String)]);
    const staff = await api.staffOf([store.id]);
    const before = await latestFor(staff);
    const everyComment = async () => [
      ...(await latestFor(staff)).comments,
      ...(await staff.get(pathOf('/2026-12/comments?page=2'))).body.comments,
    ];
    const others = (await everyComment()).filter((comment) => comment !== ABUSE);

    expect(await hide('2026-12', ABUSE)).toBe('204');
    expect(await everyComment()).toEqual(others);
    expect(await latestFor(staff)).toEqual({ ...before, commentCount: 60, comments: others.slice(0, 50) });
    expect((await latestFor(api.admin)).hiddenComments).toEqual([ABUSE]);

    await hide('2026-12', ABUSE, false);
    expect(await latestFor(staff)).toEqual(before);
  });

  it('answers alike for words that nobody wrote and for a month that is not shown', async () => {
    await write('2026-12', range(5).map(String));
    await write('2026-11', [ABUSE]);
    await write('2027-01', Array(5).fill(ABUSE));
    for (const month of ['2026-12', '2026-11', '2027-01']) expect(await hide(month, ABUSE)).toBe('404 not_found');
  });

  it('is on record once and without the words, which go with their account', async () => {
    const [writer, ...others] = customers(api, 6);
    await visit(api, store, others);
    await visit(api, store, [writer!], { comment: ABUSE });
    api.clock.set('2027-02-10T03:00:00Z');
    await hide('2027-01', ABUSE);
    await hide('2027-01', ABUSE);
    const { entries } = (await api.admin.get(`/operator/audit?storeId=${store.id}`)).body;
    expect(entries).toMatchObject([{ event: { code: 'comment_hidden', values: { month: '2027-01' } } }]);
    expect(JSON.stringify(entries)).not.toContain(ABUSE);

    await writer!.delete('/me');
    expect((await latestFor(api.admin)).hiddenComments).toEqual([]);
  });
});
