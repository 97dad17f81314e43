import { expect, loseNextReply, test } from '../support/index.ts';
import { button, field, signIn } from './console.ts';
import { doubleTap } from './doubleTap.ts';
import { review } from './review.ts';

test('an admin writes a notice, merges with a change made meanwhile, and removes it', async ({ page, demo }) => {
  await demo.setClock('2027-03-10T03:00Z');
  const saved = async () => (await demo.call('GET', '/app-status')).notice;
  await signIn(page, demo, 'settings');
  const card = page.getByRole('region', { name: 'Notice in the app' });
  const dialog = page.getByRole('dialog', { name: 'Notice in the app' });

  await doubleTap(button(card, 'Write a notice'));
  await button(dialog, 'Save').click();
  await expect(dialog.getByRole('alert')).toHaveText(['Required', 'Choose a date and a time']);
  await dialog.getByLabel(/Japanese/).fill('3月12日の深夜は点検のため停止します。');
  await field(dialog, 'Show until').fill('2027-03-09T05:00');
  await expect(dialog.getByRole('alert')).toHaveText([/after the start/]);
  await field(dialog, 'Show until').fill('2027-03-13T05:00');
  await review(page, 'notice-dialog');
  await loseNextReply(page, 'PUT', '**/operator/notice');
  await button(dialog, 'Save').click();
  await expect(card).toContainText('Showing');
  expect(await saved()).toMatchObject({ startsAt: '2027-03-10T03:00:00.000Z', endsAt: '2027-03-12T20:00:00.000Z' });

  await button(card, 'Edit the notice').click();
  await dialog.getByLabel(/English/).fill('Down for maintenance on the night of 12 March.');
  await demo.asAdmin('PUT', '/operator/notice', { body: { ...(await saved()), endsAt: '2027-03-14T00:00:00Z' } });
  await button(dialog, 'Save').click();
  await button(page, 'Merge and save').click();
  await expect(card).toContainText('14 Mar 2027, 09:00');
  await expect(card).toContainText('Down for maintenance');
  await review(page, 'notice-showing');

  await button(card, 'Remove the notice').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(card).toContainText('There is no notice.');
});

test('an admin sets a least version, is warned of one that may not be out, and removes it', async ({ page, demo }) => {
  await signIn(page, demo, 'settings');
  const [row, dialog] = [page.getByRole('row', { name: 'iPhone' }), page.getByRole('dialog')];
  await button(page, 'Set the least version for iPhone').click();
  await field(dialog, 'Least version').fill('99');
  await field(dialog, 'Where to update').fill('App Store');
  await button(dialog, 'Save').click();
  await expect(dialog.getByRole('alert')).toHaveText([/three numbers/, /https/]);

  await field(dialog, 'Least version').fill('９９．０．０');
  await field(dialog, 'Where to update').fill('https://apps.example.com/salon');
  await expect(dialog).toContainText('If no such app is out yet');
  await review(page, 'least-version');
  await button(dialog, 'Save').click();
  await expect(row).toContainText('99.0.0');

  await button(page, 'Remove the least version for iPhone').click();
  await button(dialog, 'Remove').click();
  await expect(row).toContainText('Any version');
});
