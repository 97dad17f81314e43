import { expect, it } from 'vitest';
import { holidays } from '../../db/schema/chain.ts';
import { describeApi, describeOnPostgres } from '../../testing/describeApi.ts';
import { upload } from '../../testing/uploads.ts';
import { outcomeOf } from '../../testing/visits.ts';

const DATE = '2027-01-11';
const URL = `/operator/holidays/${DATE}`;
const NAMES = { en: 'Coming of Age Day', ja: '成人の日' };

describeApi('a holiday', (api) => {
  const calendar = async () => (await api.anonymous.get('/stores')).body.holidays;
  const importing = (csv: string) => api.admin.post('/operator/imports/holidays', upload(csv));

  it('keeps its name when its date is added again', async () => {
    await api.admin.put(URL, { name: NAMES.ja, version: 0 });
    expect(outcomeOf(await api.admin.put(URL, { names: {}, version: 0 }))).toBe('409 record_changed');
    await api.admin.post('/operator/holidays', { holidays: [{ date: DATE, name: '' }] });
    expect(await calendar()).toEqual([{ date: DATE, name: NAMES.ja }]);
  });

  it('is imported once in each language', async () => {
    for (const name of [NAMES.ja, NAMES.en]) await importing(`date,name\n${DATE},${name}`);
    expect((await importing(`date,name\n${DATE},${NAMES.ja}`)).body).toMatchObject({ updated: 0, unchanged: 1 });
    expect(await calendar()).toEqual([{ date: DATE, name: NAMES.ja, names: NAMES }]);
  });

  it('is removed from the version that a save or the list gave', async () => {
    const { version } = (await api.admin.put(URL, { names: { ja: NAMES.ja, en: NAMES.en } })).body;
    expect((await api.admin.get('/operator/holidays')).body.holidays).toMatchObject([{ version }]);
    expect(outcomeOf(await api.admin.delete(`${URL}?version=${version}`))).toBe('204');
    expect(await calendar()).toEqual([]);
  });

  it('is not in the year 0027, though one that an earlier release stored can be removed', async () => {
    const date = '0027-01-11';
    const replies = [
      await api.admin.put(`/operator/holidays/${date}`, {}),
      await api.admin.post('/operator/holidays', { holidays: [{ date, name: '' }] }),
    ];
    for (const { body } of replies) expect(body.error.values.problems).toMatchObject([{ reason: 'unlikely_year' }]);
    expect((await importing(`date\n${date}`)).body.error.rows).toMatchObject([{ row: 2, column: 'date' }]);

    await api.db.insert(holidays).values({ date, name: '' });
    expect((await api.admin.get('/operator/holidays')).body.holidays).toMatchObject([{ date }]);
    await api.admin.delete(`/operator/holidays/${date}`);
    expect(await api.db.$count(holidays)).toBe(0);
  });
});

describeOnPostgres('two edits of one version of a holiday', (api) => {
  it('have one winner', async () => {
    const { version } = (await api.admin.put(URL, {})).body;
    const processes = [api, await api.secondProcess()];
    const replies = await Promise.all(processes.map(({ admin }, at) => admin.put(URL, { name: `Day ${at}`, version })));
    expect(replies.map(outcomeOf).sort()).toEqual(['200', '409 record_changed']);
  });
});
