import { beforeEach, expect, it } from 'vitest';
import { MINUTE_MS } from '#domain/time';
import { describeApi } from '../../testing/describeApi.ts';
import { ADMIN_EMAIL } from '../../testing/fixtures.ts';
import { outcomeOf, winVoucher } from '../../testing/visits.ts';

describeApi('undoing a redemption', (api) => {
  const reason = 'Pressed for the wrong customer';
  let code: string;
  const redeem = () => api.admin.post('/operator/vouchers/redeem', { code });
  const undo = (fields = {}) => api.admin.post('/operator/vouchers/undo', { code, reason, ...fields });
  const redeemedTotal = async () =>
    (await api.admin.get('/operator/draws')).body.draws.find(({ run }: { run: unknown }) => run).run.redeemed;
  beforeEach(async () => void (code = await winVoucher(api, await api.addStore(), api.as('kim@example.com'))));

  it('gives the winner the voucher back, once, and records why', async () => {
    const { at } = (await redeem()).body.redeemed;
    const outcomes = (await Promise.all([undo(), undo(), undo()])).map(outcomeOf);
    expect(outcomes.sort()).toEqual(['200', '409 voucher_not_redeemed', '409 voucher_not_redeemed']);
    expect(await redeemedTotal()).toBe(0);
    expect((await api.as('kim@example.com').get('/draws')).body.draws).toMatchObject([{ redeemedAt: null }]);
    expect((await api.admin.get('/operator/audit')).body.entries[0]).toMatchObject({
      event: { code: 'redemption_undone', values: { code, reason } },
      changes: [
        { field: 'redeemedBy', from: ADMIN_EMAIL, to: null },
        { field: 'redeemedAt', from: at, to: null },
      ],
    });
    expect(outcomeOf(await redeem())).toBe('200');
    expect(await redeemedTotal()).toBe(1);
  });

  it('needs a reason, and leaves a later redemption than the one that was seen', async () => {
    const { version } = (await redeem()).body;
    expect(outcomeOf(await undo({ reason: ' ' }))).toBe('422 invalid_input');
    await undo({ version });
    api.clock.advance(MINUTE_MS);
    await redeem();
    expect(outcomeOf(await undo({ version }))).toBe('409 record_changed');
    expect(await redeemedTotal()).toBe(1);
  });
});
