import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import type { StoreRow } from '../../db/schema/stores.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { customers, outcomeOf, visit } from '../../testing/visits.ts';

describeApi("a store's feedback", (api) => {
  let store: StoreRow;
  const months = async () => (await api.admin.get(`/operator/stores/${store.id}/feedback`)).body.months;
  beforeEach(async () => void (store = await api.addStore()));

  it('shows a month once it is over at the store, with nothing but means and comments', async () => {
    const people = customers(api, 6);
    await visit(api, store, people.slice(1));
    await visit(api, store, people.slice(0, 1), { scores: [1, 1, 1, 1, 1], comment: '=1+1' });
    await visit(api, await api.addStore(), people, { comment: 'Elsewhere' });
    api.clock.set('2027-01-31T14:59:59.999Z');
    expect(await months()).toEqual([]);
    api.clock.advance(1);
    expect(await months()).toEqual([{ month: '2027-01', means: [4.33, 3.5, 2.67, 1.83, 1], comments: ['=1+1'] }]);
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
