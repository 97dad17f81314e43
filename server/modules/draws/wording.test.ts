import { expect, it } from 'vitest';
import { describeApi } from '../../testing/describeApi.ts';
import { outcomeOf, runDraw, visit } from '../../testing/visits.ts';

const NAMES = { en: 'Free haircut', ja: 'カット無料券' };
const RULES = { sponsor: 'Us', selectionMethod: 'At random', entryDeadline: 'Month end', awardDate: 'The 5th' };

describeApi('a draw in each language', (api) => {
  const setPrizes = (prizes: object[], month = '2027-01') => api.admin.put(`/operator/draws/${month}`, { prizes });
  const current = async () => (await api.anonymous.get('/draws/current')).body;

  it('names its prize on the list, the result and the voucher, also for programs that read one name', async () => {
    const [store, ann] = [await api.addStore(), api.as('ann@example.com')];
    await api.admin.put('/operator/chain', { stylistLanguage: 'ja' });
    await setPrizes([{ names: NAMES, count: 2 }]);
    // A program that knows one name changes the count.
    await setPrizes([{ name: NAMES.ja, count: 1 }]);
    expect((await current()).prizes).toEqual([{ name: NAMES.ja, names: NAMES, count: 1 }]);

    await visit(api, store, [ann]);
    api.clock.set('2027-02-02T03:00:00Z');
    await runDraw(api, '2027-01');
    await visit(api, store, [ann]);
    const [result] = (await ann.get('/draws')).body.draws;
    const won = { prize: NAMES.ja, prizeNames: NAMES };
    expect(result).toMatchObject(won);
    expect((await api.admin.post('/operator/vouchers/redeem', { code: result.voucherCode })).body).toMatchObject(won);
  });

  it('refuses a prize or a rule with no text at all', async () => {
    for (const naming of [{}, { names: {} }, { names: { en: ' ' } }, { names: { fr: 'Coupe' } }]) {
      expect(outcomeOf(await setPrizes([{ ...naming, count: 1 }]))).toBe('422 invalid_input');
    }
    const { body } = await api.admin.put('/operator/draw-rules', { texts: { sponsor: { ja: '当社' } } });
    expect(body.error.values.problems).toEqual([{ field: 'selectionMethod', reason: 'required' }]);
  });

  it('changes only the rules that are sent, and records them by language', async () => {
    await api.admin.put('/operator/draw-rules', RULES);
    await api.admin.put('/operator/draw-rules', { texts: { sponsor: { en: 'Us', ja: '当社' } }, version: 1 });
    await api.admin.put('/operator/draw-rules', { ...RULES, sponsor: 'The chain' });
    expect((await current()).rules).toEqual({
      ...RULES,
      sponsor: 'The chain',
      texts: { sponsor: { en: 'The chain', ja: '当社' } },
    });
    const [last, second] = (await api.admin.get('/operator/audit')).body.entries;
    expect([second.changes, last.changes]).toEqual([
      [{ field: 'sponsor.ja', from: null, to: '当社' }],
      [{ field: 'sponsor.en', from: 'Us', to: 'The chain' }],
    ]);
  });

  it('is not run with other prizes than were confirmed', async () => {
    const { version } = (await setPrizes([{ names: NAMES, count: 2 }], '2026-12')).body;
    await setPrizes([{ names: NAMES, count: 20 }], '2026-12');
    const run = async (body: object) => outcomeOf(await api.admin.post('/operator/draws/2026-12/run', body));
    expect([await run({ version }), await run({ version: version + 1 })]).toEqual(['409 prizes_changed', '200']);
  });
});
