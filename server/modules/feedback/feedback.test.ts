import range from 'lodash/range.js';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import type { StoreRow } from '../../db/schema/stores.ts';
import { insertAnswers } from '../../testing/answers.ts';
import { describeApi } from '../../testing/describeApi.ts';
import type { TestApi } from '../../testing/testApi.ts';
import { customers, outcomeOf, visit } from '../../testing/visits.ts';
import { SatisfactionService } from '../satisfaction/service.ts';

describeApi("a store's feedback", (api) => {
  let store: StoreRow;
  const feedback = async () => (await api.admin.get(`/operator/stores/${store.id}/feedback`)).body;
  const months = async () => (await feedback()).months;
  /** A second apart, and each from a new person unless it says otherwise. */
  const answer = (month: string, count: number, fieldsOf: (index: number) => object) =>
    insertAnswers(
      api.db,
      range(count).map((index) => ({
        storeId: store.id,
        scores: [3, 3, 3, 3, 3],
        createdAt: new Date(Date.parse(`${month}-10`) + index * 1000),
        ...fieldsOf(index),
      })),
    );
  beforeEach(async () => void (store = await api.addStore()));

  it('shows a month once it is over at the store, with nothing but means and comments', async () => {
    const people = customers(api, 6);
    await visit(api, store, people.slice(1));
    await visit(api, store, people.slice(0, 1), { scores: [1, 1, 1, 1, 1], comment: '=1+1' });
    await visit(api, await api.addStore(), people, { comment: 'Elsewhere' });
    api.clock.set('2027-01-31T14:59:59.999Z');
    expect(await months()).toEqual([]);
    api.clock.advance(1);
    expect(await months()).toEqual([
      {
        month: '2027-01',
        means: [4.3, 3.5, 2.7, 1.8, 1],
        changes: null,
        commentCount: 1,
        comments: ['=1+1'],
        hiddenComments: [],
      },
    ]);
  });

  it('hides a month with under five people, however many answers they gave', async () => {
    const people = customers(api, 5);
    for (const [time, count] of [
      ['2027-01-10', 5],
      ['2027-02-10', 4],
      ['2027-03-10', 5],
    ] as const) {
      api.clock.set(time);
      await visit(api, store, [...people.slice(0, count), ...people.slice(0, count)]);
    }
    api.clock.set('2027-04-10');
    expect(await months()).toMatchObject([{ month: '2027-03' }, { month: '2027-01' }]);
    api.clock.set('2027-05-10');
    expect((await feedback()).hiddenMonths).toEqual(['2027-04', '2027-02']);
  });

  it('calls a change of under a tenth none, even where rounding differs', async () => {
    const ones = { '2026-09': 25, '2026-10': 24, '2026-11': 34, '2026-12': 4 };
    for (const [month, count] of Object.entries(ones)) {
      await answer(month, 100, (index) => ({ scores: [index < count ? 5 : 4, 3, 3, 3, 3] }));
    }
    expect((await months()).map(({ means, changes }: any) => [means[0], changes?.[0]])).toEqual([
      [4, -0.3],
      [4.3, 0.1],
      [4.2, 0],
      [4.3, undefined],
    ]);
  });

  it('gives comments in pages that hold each once, and none of a month that is hidden or not over', async () => {
    await answer('2026-12', 120, (index) => ({ comment: index < 110 ? `Comment ${index}` : null }));
    await answer('2026-11', 4, () => ({ comment: 'Too few' }));
    await answer('2027-01', 9, () => ({ comment: 'Too early' }));
    const page = async (month: string, number: number) =>
      (await api.admin.get(`/operator/stores/${store.id}/feedback/${month}/comments?page=${number}`)).body;
    const pages = await Promise.all([1, 2, 3].map((number) => page('2026-12', number)));
    expect(pages.map(({ comments, nextPage }) => [comments.length, nextPage])).toEqual([
      [50, 2],
      [50, 3],
      [10, null],
    ]);
    expect(new Set(pages.flatMap(({ comments }) => comments)).size).toBe(110);
    expect(await months()).toMatchObject([{ commentCount: 110, comments: pages[0].comments }]);
    for (const month of ['2026-11', '2027-01', '9999-12']) {
      expect(await page(month, 1)).toEqual({ comments: [], nextPage: null });
    }
  });

  it("counts only a person's latest twelve answers of the month", async () => {
    const personKey = randomUUID();
    await answer('2026-12', 4, () => ({}));
    await answer('2026-12', 30, (index) => ({
      personKey,
      comment: `${index}`,
      scores: [index < 18 ? 5 : 1, 3, 3, 3, 3],
    }));
    const [{ means, comments }] = await months();
    expect(means[0]).toBe((4 * 3 + 12 * 1) / 16);
    expect(comments.map(Number).sort()).toEqual(range(18, 30));
  });

  it('gives the overview the scores that it shows, and follows the month', async () => {
    const [hidden, other] = [await api.addStore(), await api.addStore()];
    await answer('2026-11', 5, () => ({}));
    await answer('2026-12', 5, () => ({ scores: [5, 5, 5, 4, 3] }));
    await answer('2026-12', 4, () => ({ storeId: hidden.id, scores: [1, 1, 1, 1, 1] }));
    await answer('2026-12', 5, () => ({ storeId: other.id }));
    const expected = {
      chainMean: 3.7,
      byStore: new Map([
        [store.id, { month: '2026-12', score: 4.4, change: 1.4 }],
        [hidden.id, { month: '2026-12', score: null, change: null }],
        [other.id, { month: '2026-12', score: 3, change: null }],
      ]),
    };
    const scoresIn = ({ context }: TestApi) => context.use(SatisfactionService).lastMonthScores();
    expect(await scoresIn(api)).toEqual(expected);
    expect(await scoresIn(await api.secondProcess())).toEqual(expected);

    api.clock.set('2027-01-31T15:00:00Z');
    const { byStore, chainMean } = await scoresIn(api);
    expect([byStore.get(store.id), chainMean]).toEqual([{ month: '2027-01', score: null, change: null }, null]);
  });

  it('shuffles comments, and drops those of a deleted account but not its scores', async () => {
    const people = customers(api, 14);
    const written = people.map((_, index) => String.fromCharCode(97 + index));
    api.clock.set('2027-01-31T00:00:00Z');
    for (const [index, person] of people.entries()) {
      await visit(api, store, [person], { comment: written[index], scores: [index ? 5 : 1, 3, 3, 3, 3] });
    }
    api.clock.set('2027-02-10');
    const [{ comments, means }] = await months();
    expect(comments.toSorted()).toEqual(written);
    expect([written, written.toReversed()]).not.toContainEqual(comments);

    await people[0]!.delete('/me');
    expect(await months()).toMatchObject([{ means, comments: comments.filter((text: string) => text !== 'a') }]);
  });

  it('is not found for an unknown store', async () => {
    expect(outcomeOf(await api.admin.get(`/operator/stores/${randomUUID()}/feedback`))).toBe('404 not_found');
  });
});
