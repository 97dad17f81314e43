import { answerVisits, createStore, expect, holdRequests, test } from '../support/index.ts';
import { tap } from '../support/touch.ts';
import {
  button,
  field,
  heading,
  loseNextReply,
  loseReplies,
  makeStaff,
  signIn,
  SIZES,
  tab,
  typeAndConvert,
  voucherOf,
} from './console.ts';
import { doubleTap } from './doubleTap.ts';
import { review } from './review.ts';

test.use({ demoPerTest: true });

const WINNERS = ['ann@example.com', 'ben@example.com'];

test('an admin sets rules and prizes, and runs the draw once the month is over', async ({ page, demo }) => {
  await demo.setClock('2027-03-10T03:00Z');
  const store = await createStore(demo);
  await answerVisits(
    demo,
    WINNERS.map((email) => ({ store, email })),
  );
  await signIn(page, demo, 'draw');
  await expect(heading(page, 'March 2027')).toBeVisible();

  await page.getByRole('link', { name: 'Write the rules' }).click();
  await field(page, 'Sponsor in English').fill('The chain');
  await button(page, 'Save rules').click();
  await expect(field(page, 'How winners are chosen in English')).toHaveAccessibleDescription('Required');
  await field(page, 'How winners are chosen in English').fill('At random');
  await field(page, 'Entry deadline in English').fill('Month end');
  await field(page, 'When prizes are awarded in English').fill('With the next stamp');
  await button(page, 'Save rules').click();
  await expect(page.getByText('Rules saved')).toBeVisible();

  // Another admin saves while this one edits.
  await field(page, 'Entry deadline in English').fill('The last day');
  const theirs = { sponsor: 'The chain', selectionMethod: 'By lot', entryDeadline: 'The 30th' };
  await demo.asAdmin('PUT', '/operator/draw-rules', { body: { ...theirs, awardDate: 'With the next stamp' } });
  await button(page, 'Save rules').click();
  await expect(page.getByRole('dialog', { name: 'Someone else changed the rules' })).toContainText(
    /will be keptHow winners are chosen in English: By lot.*Theirs: The 30th/,
  );
  await review(page, 'rules-conflict');
  await field(page, 'Yours: The last day').check();
  await button(page, 'Merge and save').click();
  await expect(field(page, 'How winners are chosen in English')).toHaveValue('By lot');
  await expect(field(page, 'Entry deadline in English')).toHaveValue('The last day');
  await expect(page.getByText('Unsaved changes')).toBeHidden();

  await tab(page, 'Draw').click();
  await button(page, 'Add a prize').click();
  await field(page, 'Prize 1 in English').focus();
  await typeAndConvert(page, '券');
  await expect(page.getByText('Prizes saved')).toBeHidden();
  await field(page, 'Prize 1 in English').fill('Gift voucher');
  await field(page, 'Winners of prize 1').fill('0');
  await button(page, 'Save prizes').click();
  await expect(field(page, 'Winners of prize 1')).toHaveAccessibleDescription('Must be 1 or more');
  await field(page, 'Winners of prize 1').fill('3');
  await demo.asAdmin('PUT', '/operator/draws/2027-03', { body: { prizes: [{ name: 'Comb', count: 9 }] } });
  await button(page, 'Save prizes').click();
  await expect(page.getByRole('dialog', { name: 'Someone else changed the prizes' })).toContainText('9 × Comb');
  await review(page, 'draw-conflict');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Prize 1 in English')).toHaveValue('Gift voucher');
  await button(page, 'Save prizes').click();
  await field(page, 'Yours: 3 × Gift voucher').check();
  await button(page, 'Merge and save').click();
  await expect(page.getByText('Prizes saved')).toBeVisible();
  await expect(button(page, 'Run draw')).toBeDisabled();
  await expect(page.getByText('once the month has ended at every store')).toBeVisible();
  await expect
    .poll(() => demo.call('GET', '/draws/current'))
    .toMatchObject({ prizes: [{ name: 'Gift voucher', count: 3 }], rules: { sponsor: 'The chain' } });

  await demo.setClock('2027-04-02T03:00Z');
  await page.goto('/console/draw');
  await expect(page.getByRole('link', { name: 'March 2027' })).toContainText('Ready to run');
  await expect(page.getByText('2 entrants hold only unverified tickets.')).toBeVisible();
  await review(page, 'draw-ready');
  const dialog = page.getByRole('dialog', { name: 'Run the draw for March 2027?' });
  await button(page, 'Run draw').click();
  await expect(dialog).toContainText('2 winners will be picked at random from 2 entrants');
  await expect(dialog).toContainText('1 prize from the end of the list will be left over');
  await review(page, 'draw-confirm');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Run draw')).toBeFocused();

  await button(page, 'Run draw').click();
  await button(dialog, 'Run draw').click();
  await expect(page.getByText(/Run by admin@example.com on 2 Apr 2027, 12:0/)).toBeVisible();
  await expect(page.getByRole('definition')).toHaveText(['2', '2', '0']);
  await expect(button(page, 'Run draw')).toBeHidden();

  await page.getByRole('link', { name: 'April 2027' }).click();
  await button(page, 'Copy from March 2027').click();
  await expect(field(page, 'Prize 1 in English')).toHaveValue('Gift voucher');
  await page.getByRole('link', { name: 'May 2027' }).click();
  await button(page.getByRole('dialog'), 'Discard changes').click();
  await expect(page.getByText('No prizes are set for this month')).toBeVisible();
});

test('staff redeem a voucher once, however it is typed', async ({ page, demo }) => {
  await demo.setClock('2027-03-10T03:00Z');
  const store = await createStore(demo);
  const visits = WINNERS.map((email) => ({ store, email }));
  await answerVisits(demo, visits);
  await demo.asAdmin('PUT', '/operator/draws/2027-03', { body: { prizes: [{ name: 'Free cut', count: 2 }] } });
  await demo.setClock('2027-04-02T03:00Z');
  await demo.asAdmin('POST', '/operator/draws/2027-03/run');
  await answerVisits(demo, visits);
  const [first, second] = await Promise.all(WINNERS.map((email) => voucherOf(demo, email)));

  await signIn(page, demo, 'vouchers', await makeStaff(demo, 'desk@example.com', [store]));
  const voucher = page.getByRole('region', { name: 'Voucher' });
  const check = async (code: string) => {
    await field(page, 'Voucher code').fill(code);
    await expect(voucher).toBeHidden();
    await page.keyboard.press('Enter');
  };
  await check('AAAA-BBBB-CCCC');
  await expect(field(page, 'Voucher code')).toHaveAccessibleDescription(/No voucher has this code/);

  await check(first!.toLowerCase().replaceAll('-', ' '));
  await expect(voucher).toContainText('Free cut');
  await button(page, 'Redeem').click();
  const mendLine = await loseReplies(page, '/operator/vouchers/redeem');
  await button(page.getByRole('dialog'), 'Redeem').click();
  await expect(page.getByRole('dialog')).toContainText('It may have gone through');
  await review(page, 'voucher-unsure');
  await mendLine();
  await button(page.getByRole('dialog'), 'Redeem').dblclick();
  await expect(voucher).toContainText('Redeemed. Hand over the prize.');
  await expect(button(page, 'Check another')).toBeFocused();
  await page.keyboard.press('Enter');
  await check(first!);
  await expect(voucher).toContainText('Already redeemed By desk@example.com');
  await review(page, 'voucher-used');

  // Another store redeems it between the check and the confirmation.
  await check(second!);
  await doubleTap(button(page, 'Redeem'));
  await demo.asAdmin('POST', '/operator/vouchers/redeem', { body: { code: second } });
  const release = await holdRequests(page, '**/vouchers/redeem');
  await button(page.getByRole('dialog'), 'Redeem').click();
  await expect(button(page.getByRole('dialog'), 'Cancel')).toBeDisabled();
  await expect(voucher).not.toContainText('Hand over the prize');
  release();
  await expect(voucher).toContainText('Already redeemed By admin@example.com');
});

test.describe('by touch', () => {
  test.use({ viewport: SIZES.tablet, hasTouch: true });

  test('prizes are saved and the draw is run once, through double taps, a slow line and lost replies', async ({
    page,
    demo,
  }) => {
    await demo.setClock('2027-03-10T03:00Z');
    await answerVisits(demo, [{ store: await createStore(demo) }]);
    const prizes = ['Comb', 'Wax', 'Free cut'].map((name) => ({ name, count: 1 }));
    await demo.asAdmin('PUT', '/operator/draws/2027-03', { body: { prizes } });
    await demo.setClock('2027-04-02T03:00Z');
    // A busy tablet draws its frames late.
    await page.addInitScript(() => (window.requestAnimationFrame = (draw) => window.setTimeout(draw, 200)));
    await signIn(page, demo, 'draw');
    const dialog = page.getByRole('dialog');

    // The next prize's button moves under the finger.
    await doubleTap(button(page, 'Remove prize 1'));
    await expect(field(page, 'Prize 1 in English')).toHaveValue('Wax');
    await loseNextReply(page, '/operator/draws/2027-03');
    await tap(page, button(page, 'Save prizes'));
    await expect(page.getByText('Prizes saved')).toBeVisible();

    // So that the refresh which follows a save is not still on its way.
    await page.reload();
    await expect(field(page, 'Prize 1 in English')).toHaveValue('Wax');

    // The question waits for the prizes as they now stand, and is not asked without them.
    await page.route('**/operator/draws', (route) => route.abort());
    await tap(page, button(page, 'Run draw'));
    await expect(page.getByText('Could not refresh')).toBeVisible();
    await expect(button(page, 'Run draw')).toBeEnabled();
    await expect(dialog).toBeHidden();
    await page.unroute('**/operator/draws');
    await demo.asAdmin('PUT', '/operator/draws/2027-03', { body: { prizes: [{ name: 'Towel', count: 1 }] } });
    const release = await holdRequests(page, '**/operator/draws');
    await button(page, 'Run draw').click();
    await expect(button(page, 'Run draw')).toBeDisabled();
    release();
    await expect(dialog).toContainText('1 × Towel');

    await loseNextReply(page, '/run');
    await doubleTap(button(dialog, 'Run draw'));
    await expect(page.getByText('Run by admin@example.com')).toBeVisible();
    await expect(page.getByRole('definition')).toHaveText(['1', '1', '0']);
    await expect(dialog).toBeHidden();
  });
});
