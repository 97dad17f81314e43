import { answerVisits, createStore, expect, loseNextReply, test } from '../support/index.ts';
import { button, field, signIn, tab, voucherOf } from './console.ts';
import { doubleTap } from './doubleTap.ts';
import { review } from './review.ts';

test('an admin undoes a redemption with a reason, but not a later one than they saw', async ({ page, demo }) => {
  await demo.setClock('2027-03-10T03:00Z');
  const visits = [{ store: await createStore(demo), email: 'winner@example.com' }];
  await answerVisits(demo, visits);
  await demo.asAdmin('PUT', '/operator/draws/2027-03', { body: { prizes: [{ name: 'カット無料券', count: 1 }] } });
  await demo.setClock('2027-04-02T03:00Z');
  await demo.asAdmin('POST', '/operator/draws/2027-03/run');
  await answerVisits(demo, visits);
  const code = await voucherOf(demo, 'winner@example.com');
  const elsewhere = (action: string) =>
    demo.asAdmin('POST', `/operator/vouchers/${action}`, { body: { code, reason: 'Elsewhere' } });
  await elsewhere('redeem');

  await signIn(page, demo, 'vouchers');
  await field(page, 'Voucher code').fill(code);
  await button(page, 'Check').click();
  const [voucher, dialog] = [page.getByRole('region', { name: 'Voucher' }), page.getByRole('dialog')];
  await expect(voucher).toContainText('Already redeemed');
  await review(page, 'voucher-undoable');
  await doubleTap(button(page, 'Undo redemption'));
  await button(dialog, 'Undo redemption').click();
  await expect(field(page, 'Reason')).toHaveAccessibleDescription('Required');
  await review(page, 'voucher-undo');

  await elsewhere('undo');
  await elsewhere('redeem');
  await field(page, 'Reason').fill('Wrong customer');
  await button(dialog, 'Undo redemption').click();
  await expect(page.getByRole('alert')).toContainText('nothing was undone');
  await expect(voucher).toContainText('Already redeemed');

  await button(page, 'Undo redemption').click();
  await field(page, 'Reason').fill('Wrong customer');
  await loseNextReply(page, 'POST', '**/vouchers/undo');
  await button(dialog, 'Undo redemption').click();
  await expect(voucher).toContainText('Valid, and not used yet');

  await tab(page, 'Activity').click();
  await expect(page.getByRole('row', { name: 'Reason: Wrong customer' })).toHaveCount(1);
});
