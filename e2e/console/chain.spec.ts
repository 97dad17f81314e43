import { readFileSync } from 'node:fs';
import { sameHoursEveryDay } from '#domain/openHours';
import { createStore, expect, expectAccessible, setLiveCount, test } from '../support/index.ts';
import { holdRequests } from '../support/line.ts';
import { button, field, heading, loseNextReply, signIn, tab } from './console.ts';
import { review } from './review.ts';

test('settings reach the public pages, through a lost reply and a colleague’s save', async ({ page, demo }) => {
  await signIn(page, demo, 'settings');
  await field(page, 'Name').fill('Ten Minute Cuts');
  await field(page, 'Support contact').fill('ask at the desk');
  await button(page, 'Save settings').click();
  await expect(field(page, 'Support contact')).toHaveAccessibleDescription(/Enter an email address/);
  await field(page, 'Support contact').fill('０３-１２３４-５６７８');
  await loseNextReply(page, '/operator/chain');
  await button(page, 'Save settings').click();
  await expect(page.getByText('Settings saved')).toBeVisible();

  // The edit comes first, since a form without one follows the colleague's save.
  await field(page, 'Your terms of use in English').fill('# Our terms\nBe kind.');
  await demo.asAdmin('PUT', '/operator/chain', { body: { minutesPerCut: 15 } });
  await button(page, 'Save settings').click();
  await expect(page.getByRole('dialog')).toContainText('Minutes per cut: 15');
  await button(page, 'Merge and save').click();
  await expect(field(page, 'Minutes per cut')).toHaveValue('15');
  await expect(page.getByText('Unsaved changes')).toBeHidden();
  expect(await demo.call('GET', '/chain')).toMatchObject({ name: 'Ten Minute Cuts', minutesPerCut: 15 });

  await page.goto(`${demo.url}/terms`);
  await expect(heading(page, 'Our terms')).toBeVisible();
  await expect(page.getByRole('link', { name: '03-1234-5678' })).toHaveAttribute('href', 'tel:0312345678');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  await page.getByRole('link', { name: '日本語' }).click();
  await expect(heading(page, 'プライバシーポリシー')).toBeVisible();
  await expectAccessible(page);
});

test('a holiday is added and removed, and the overview sorts and exports', async ({ page, demo }) => {
  const stores = [
    await createStore(demo, { code: '10', name: 'Ten' }),
    await createStore(demo, { code: '2', name: 'Two' }),
  ];
  for (const [index, { id }] of stores.entries())
    await demo.asAdmin('PUT', `/operator/stores/${id}/live`, { body: { waiting: 8 - index } });
  await signIn(page, demo, 'holidays');
  await field(page, 'Date').fill('0027-01-12');
  await field(page, 'Name in Japanese').fill('成人の日');
  await button(page, 'Add').click();
  await expect(field(page, 'Date')).toHaveAccessibleDescription(/Check the year/);
  await field(page, 'Date').fill('2099-01-12');
  const release = await holdRequests(page, '**/holidays/2099-01-12');
  await button(page, 'Add').dblclick();
  await field(page, 'Date').fill('2099-02-11');
  release();
  await expect(page.getByRole('cell', { name: '成人の日' })).toBeVisible();
  await expect(field(page, 'Name in Japanese')).toHaveValue('');
  await expect(field(page, 'Date'), 'typed while the last one travelled').toHaveValue('2099-02-11');
  await button(page, 'Rename 12 Jan 2099').click();
  await field(page.getByRole('dialog'), 'Name in English').fill('Coming of Age Day');
  await button(page, 'Save').click();
  await expect(page.getByRole('cell', { name: 'Coming of Age Day' })).toBeVisible();
  await review(page, 'holidays');
  await button(page, 'Remove 12 Jan 2099').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(heading(page, 'No holidays ahead')).toBeVisible();

  await tab(page, 'Overview').click();
  const names = page.getByRole('table').getByRole('link');
  await expect(names).toHaveText(['Two', 'Ten']);
  await button(page, 'Waiting now').click();
  await expect(names).toHaveText(['Ten', 'Two']);
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'CSV' }).check();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
  expect(download.suggestedFilename()).toBe('overview.csv');
  expect(readFileSync(await download.path(), 'utf8')).toContain('10,Ten,Yes,8,');
});

test('the store table and the overview both leave out a count from before opening', async ({ page, demo }) => {
  const openHours = { weekly: sameHoursEveryDay([['10:00', '20:00']]), closed: [] };
  const [early, open] = [await createStore(demo, { openHours }), await createStore(demo, { openHours })];
  await demo.setClock('2031-03-10T09:55+09:00');
  await setLiveCount(demo, early, 77);
  await demo.setClock('2031-03-10T10:05+09:00');
  await setLiveCount(demo, open, 66);
  await signIn(page, demo);
  for (const name of ['Stores', 'Overview']) {
    await tab(page, name).click();
    await expect(heading(page, name)).toBeVisible();
    await expect(page.getByRole('row', { name: open.name })).toContainText('66');
    await expect(page.getByRole('row', { name: early.name })).toContainText('No count');
    await button(page, 'Waiting now').click();
    await expect(page.getByRole('table').getByRole('link').first()).toHaveText(open.name);
  }
});
