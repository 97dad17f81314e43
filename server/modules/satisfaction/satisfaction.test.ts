import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '#domain/time';
import { answers } from '../../db/schema/answers.ts';
import { satisfactionGrades } from '../../db/schema/satisfaction.ts';
import { stores, type StoreRow } from '../../db/schema/stores.ts';
import { describeApi } from '../../testing/describeApi.ts';
import { START_TIME, storeInput } from '../../testing/fixtures.ts';
import { insertAnswers, scoresAddingUpTo } from '../../testing/answers.ts';

describeApi('satisfaction', (api) => {
  const served = async (query = '', from = api) => (await from.anonymous.get(`/satisfaction${query}`)).body.stores;
  const faceOf = async (query = '', from = api) => (await served(query, from))[0].face;
  const answer = (store: StoreRow, totals: number[], fields: Partial<typeof answers.$inferInsert> = {}) =>
    insertAnswers(
      api.db,
      totals.map((total) => ({
        storeId: store.id,
        scores: scoresAddingUpTo(total),
        createdAt: new Date(api.clock.now()),
        ...fields,
      })),
    );
  const FIVE_HAPPY = [25, 25, 25, 25, 25];

  it('has exact thresholds, and publishes no mean or count', async () => {
    const cases = [
      [21, 21, 'bigSmile', true],
      [21, 20, 'smile', true],
      [20, 20, 'smile', true],
      [20, 19, 'smile', false],
      [17, 17, 'smile', false],
      [17, 16, 'neutral', false],
      [13, 13, 'neutral', false],
      [13, 12, 'frown', false],
    ] as const;
    const expected = [];
    for (const [usual, last, face, goodForYou] of cases) {
      const store = await api.addStore();
      await answer(store, [usual, usual, usual, usual, last]);
      expected.push({ storeId: store.id, face, goodForYou });
    }
    await api.addStore({ active: false });
    expect(await served()).toEqual(expected);
  });

  it('is grey when a filter leaves three answers, and treats an empty filter as all', async () => {
    const store = await api.addStore();
    await answer(store, [25, 25, 25], { ageBand: '70+' });
    await answer(store, [25, 25], { ageBand: null });
    expect(await served('?ageBand=70%2B')).toEqual([{ storeId: store.id, face: 'notEnough', goodForYou: false }]);
    expect(await faceOf('?ageBand=70+')).toBe('notEnough');
    expect(await faceOf('?gender=&ageBand=&style=')).toBe('bigSmile');
    expect((await api.anonymous.get('/satisfaction?style=mullet')).status).toBe(422);
  });

  it('counts people, not answers, also when one of them answers for a child', async () => {
    const store = await api.addStore();
    const personKey = randomUUID();
    await answer(store, FIVE_HAPPY, { personKey });
    await answer(store, [25], { personKey, ageBand: 'child' });
    await answer(store, [25, 25, 25]);
    expect(await faceOf()).toBe('notEnough');
  });

  it("weighs a person's latest twelve answers, whichever filter they match", async () => {
    const store = await api.addStore();
    const personKey = randomUUID();
    await answer(store, Array(40).fill(5), { personKey, style: 'buzz' });
    await answer(store, [25, 25, 25, 25], { style: 'buzz' });
    api.clock.advance(1);
    await answer(store, Array(11).fill(25), { personKey });
    // Eleven of 25 points and one of 5, beside the other four.
    expect([await faceOf(), await faceOf('?style=buzz')]).toEqual(['bigSmile', 'bigSmile']);
    await answer(store, [25], { personKey });
    api.clock.advance(MINUTE_MS);
    expect(await faceOf('?style=buzz')).toBe('notEnough');
  });

  it('rebuilds grades that were stored under another vocabulary, and only those', async () => {
    await answer(await api.addStore(), FIVE_HAPPY);
    await faceOf();
    await api.db.update(satisfactionGrades).set({ grades: '5'.repeat(270) });
    expect(await faceOf('', await api.secondProcess())).toBe('frown');

    vi.resetModules();
    vi.doMock(import('#domain/vocabulary'), async (original) => {
      const vocabulary = await original();
      return { ...vocabulary, STYLES: ['perm', ...vocabulary.STYLES] as never };
    });
    const { LAYOUT: otherLayout } = await import('./grades.ts');
    vi.doUnmock('#domain/vocabulary');
    await api.db.update(satisfactionGrades).set({ basis: `${otherLayout}Asia/Tokyo` });
    expect(await faceOf('', await api.secondProcess())).toBe('bigSmile');
  });

  it('shows a new answer within a minute in every process', async () => {
    const store = await api.addStore();
    const other = await api.secondProcess();
    await answer(store, [25, 25, 25, 25]);
    expect([await faceOf(), await faceOf('', other)]).toEqual(['notEnough', 'notEnough']);
    await answer(store, [25]);
    api.clock.advance(MINUTE_MS);
    expect(await Promise.all([faceOf(), faceOf('', other)])).toEqual(['bigSmile', 'bigSmile']);
  });

  it('drops an answer at 180 days, and follows the clock back', async () => {
    await answer(await api.addStore(), FIVE_HAPPY);
    const faceAfter = (ms: number) => (api.clock.set(Date.parse(START_TIME) + ms), faceOf());
    expect(await faceAfter(180 * DAY_MS - 1)).toBe('bigSmile');
    expect(await faceAfter(180 * DAY_MS)).toBe('notEnough');
    expect(await faceAfter(DAY_MS)).toBe('bigSmile');
    expect(await faceAfter(-1)).toBe('notEnough');
    expect(await faceAfter(0)).toBe('bigSmile');
  });

  it('lists a new store at once', async () => {
    expect(await served()).toEqual([]);
    await api.addStore();
    expect(await faceOf()).toBe('notEnough');
  });

  it('grades more stores than one transaction takes, and again after the grades are lost', async () => {
    const rows = Array.from({ length: 205 }, (_, n) => ({ ...storeInput({ code: `S${n}` }), updatedAt: new Date() }));
    const added = await api.context.changes.commit(['stores'], (tx) => tx.insert(stores).values(rows).returning());
    const createdAt = new Date(START_TIME);
    await insertAnswers(
      api.db,
      added.flatMap(({ id }) =>
        FIVE_HAPPY.map((total) => ({ storeId: id, scores: scoresAddingUpTo(total), createdAt })),
      ),
    );
    const allSmiling = Array(205).fill(expect.objectContaining({ face: 'bigSmile' }));
    expect(await served()).toEqual(allSmiling);
    await api.db.delete(satisfactionGrades);
    expect(await served('', await api.secondProcess())).toEqual(allSmiling);
  });
});
