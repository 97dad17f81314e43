import { expect, it } from 'vitest';
import { LIMITS } from '#domain/limits';
import { addDays, SECOND_MS } from '#domain/time';
import { describeApi } from '../../testing/describeApi.ts';
import { ADMIN_EMAIL } from '../../testing/fixtures.ts';

describeApi('the chain', (api) => {
  const save = (body: object) => api.admin.put('/operator/chain', body);
  const add = (holidays: object[]) => api.admin.post('/operator/holidays', { holidays });

  it('shows its settings to everyone, through another process within a second', async () => {
    const other = await api.secondProcess();
    expect((await other.anonymous.get('/chain')).body).toMatchObject({ name: '', stylistLanguage: null });
    await save({ name: 'Cuts', supportContact: '03-1234-5678' });
    await save({ stylistLanguage: 'ja' });
    api.clock.advance(SECOND_MS);
    expect((await other.anonymous.get('/chain')).body).toEqual({
      name: 'Cuts',
      supportContact: '03-1234-5678',
      stylistLanguage: 'ja',
      minutesPerCut: 12,
    });
  });

  it('refuses a save over a colleague’s, but not the same save again', async () => {
    const first = await save({ name: 'A', version: 0 });
    expect(await save({ name: 'A', version: 0 })).toMatchObject({ status: 200, body: first.body });
    expect((await save({ name: 'B', version: 0 })).body.error).toMatchObject({
      code: 'chain_changed',
      values: { by: ADMIN_EMAIL },
    });
  });

  it('takes only a contact that a link can open', async () => {
    for (const supportContact of ['javascript:alert(1)', 'ask at the desk', 'http://example.com']) {
      expect((await save({ supportContact })).status).toBe(422);
    }
  });

  it('sends the calendar with the stores, as dates are added, renamed and removed', async () => {
    await add([
      { date: '2027-02-11', name: 'Foundation' },
      { date: '2027-01-11', name: '成人の日' },
      { date: '2027-03-01', name: '' },
    ]);
    await add([{ date: '2027-02-11', name: '建国記念の日' }]);
    for (let twice = 0; twice < 2; twice++)
      expect((await api.admin.delete('/operator/holidays/2027-03-01')).status).toBe(204);
    expect((await api.anonymous.get('/stores')).body.holidays).toEqual([
      { date: '2027-01-11', name: '成人の日' },
      { date: '2027-02-11', name: '建国記念の日' },
    ]);
  });

  it('refuses a calendar past its limit, and keeps what it had', async () => {
    await add(Array.from({ length: LIMITS.holidays }, (_, day) => ({ date: addDays('2027-01-01', day), name: '' })));
    expect((await add([{ date: '2026-01-01', name: '' }])).status).toBe(422);
    expect((await api.admin.get('/operator/holidays')).body.holidays).toHaveLength(LIMITS.holidays);
  });
});
