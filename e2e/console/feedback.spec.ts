import { answerVisits, createStore, expect, holdRequests, loseNextReply, test } from '../support/index.ts';
import { button, choose, field, heading, makeStaff, signIn, SIZES } from './console.ts';
import { doubleTap } from './doubleTap.ts';
import { review } from './review.ts';

test('staff see finished months of five people or more, with comments as plain text', async ({ page, demo }) => {
  const store = await createStore(demo, { name: 'Nakano' });
  const quiet = await createStore(demo, { name: 'Koenji' });
  for (const [month, people, result, comment] of [
    ['01', 5, 2, 'From January'],
    ['02', 4, 1, 'From too few'],
    ['03', 5, 3, 'From March'],
    ['04', 5, 5, '<img src=x onerror=alert(1)> 最高'],
  ] as const) {
    await demo.setClock(`2027-${month}-10T03:00Z`);
    const visit = (index: number) => ({ store, scores: [result, 4, 4, 4, 4], comment: index ? undefined : comment });
    await answerVisits(
      demo,
      Array.from({ length: people }, (_, index) => visit(index)),
    );
  }
  await demo.setClock('2027-05-10T03:00Z');
  await signIn(page, demo, 'feedback', await makeStaff(demo, 'reader@example.com', [store, quiet]));

  await choose(page, 'Store', 'Koenji');
  await expect(heading(page, 'No feedback to show yet')).toBeVisible();

  await choose(page, 'Store', 'Nakano');
  await expect(page.getByRole('row', { name: 'Cut result' })).toHaveAccessibleName(
    'Cut result ▲ Up 2.0 2.0 Hidden 3.0 5.0',
  );
  await expect(page.getByRole('rowheader', { name: 'Speed' })).toHaveText('Speed About the same');
  await review(page, 'feedback-months');
  await page.setViewportSize({ width: 360, height: 800 });
  const latest = page.getByRole('columnheader').last();
  const rightEdge = () => latest.evaluate((month) => month.getBoundingClientRect().right);
  await expect.poll(rightEdge, 'the latest month stays in view').toBeLessThan(360);
  await page.setViewportSize(SIZES.laptop);
  await expect(page.getByRole('rowheader')).toHaveCount(5);
  await expect(page.getByRole('listitem')).toHaveText(['<img src=x onerror=alert(1)> 最高']);
  await expect(button(page, 'Hide from staff')).toHaveCount(0);

  await expect(field(page, 'Month').getByRole('option')).toHaveText([/April/, /March/, /January/]);
  await field(page, 'Month').selectOption('2027-01');
  await expect(page.getByRole('listitem')).toHaveText(['From January']);

  await demo.setClock('2027-06-10T03:00Z');
  await page.reload();
  await expect(page.getByText('May 2027 is hidden.')).toBeVisible();
  await expect(page.getByRole('rowheader', { name: 'Cut result' })).toHaveText('Cut result');
  await review(page, 'feedback-hidden');
  await choose(page, 'Store', 'Koenji');
  await expect(page.getByText('May 2027 is hidden, and so are the months before it.')).toBeVisible();
});

test('more comments come a page at a time, and a failed page can be asked for again', async ({ page, demo }) => {
  const store = await createStore(demo);
  await demo.setClock('2027-07-10T03:00Z');
  // Three visits each, to spare sign-ins.
  const visits = Array.from({ length: 51 }, (_, n) => ({
    store,
    email: `p${n % 17}@example.com`,
    comment: `No. ${n}`,
  }));
  await answerVisits(demo, visits);
  await demo.setClock('2027-08-10T03:00Z');
  await signIn(page, demo, `feedback?store=${store.id}`);
  await expect(page.getByRole('listitem')).toHaveCount(50);

  await page.route('**/comments?*', (route) => route.abort(), { times: 1 });
  await button(page, 'Show more').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  const release = await holdRequests(page, '**/comments?*');
  await doubleTap(button(page, 'Show more'));
  await expect(button(page, 'Show more')).toBeDisabled();
  release();
  await expect(page.getByRole('listitem')).toHaveCount(51);
  await expect(button(page, 'Show more')).toBeHidden();
});

test('an admin hides a comment from staff, and restores it', async ({ page, demo }) => {
  const store = await createStore(demo);
  await demo.setClock('2027-09-10T03:00Z');
  const comments = ['Tanaka is useless', 'Quick', 'Kind', 'Clean', 'Cheap'];
  await answerVisits(
    demo,
    comments.map((comment) => ({ store, comment })),
  );
  await demo.setClock('2027-10-10T03:00Z');
  const token = await demo.signIn(await makeStaff(demo, 'tanaka@example.com', [store]));
  const seenByStaff = async () =>
    (await demo.call('GET', `/operator/stores/${store.id}/feedback`, { token })).months[0].comments;
  await signIn(page, demo, `feedback?store=${store.id}`);
  const abuse = page.getByRole('listitem').filter({ hasText: 'useless' });
  const dialog = page.getByRole('dialog');

  await doubleTap(button(abuse, 'Hide from staff'));
  await expect(dialog).toContainText('Tanaka is useless');
  await review(page, 'feedback-hide');
  await loseNextReply(page, 'PUT', '**/hidden');
  await button(dialog, 'Hide from staff').click();
  await expect(abuse).toBeHidden();
  expect(await seenByStaff()).toHaveLength(4);

  await page.getByText('1 comment is hidden from staff').click();
  await review(page, 'feedback-with-hidden');
  await button(abuse, 'Restore').click();
  await button(dialog, 'Restore').click();
  await expect(button(abuse, 'Hide from staff')).toBeVisible();
  expect(await seenByStaff()).toContain('Tanaka is useless');
});
