import { readFileSync } from 'node:fs';
import { formatBarcode } from '#domain/barcode';
import { answerVisits, createStore, expect, setLiveCount, test } from '../support/index.ts';
import { button, field, heading, signIn, SIZES } from './console.ts';
import { review } from './review.ts';

test('Overview keeps to the stores that need attention, also after Back', async ({ page, demo }) => {
  await demo.setClock('2031-02-10T12:00+09:00');
  const names = ['Fine', 'Wrong', 'Silent', 'Stopped', 'Stale', 'Low'];
  const [fine, wrong, silent, stopped, stale, low] = await Promise.all(
    names.map((name, index) => createStore(demo, { name, code: `A${index}` })),
  );
  await answerVisits(demo, Array(5).fill({ store: low, scores: [3, 3, 3, 2, 2] }));
  await demo.setClock('2031-03-10T12:00+09:00');
  const { key: token } = await demo.asAdmin('POST', '/operator/feed-keys', { body: { name: 'Machines' } });
  const issue = (storeCode: string, numbers: number[], time: string) => {
    const barcodes = numbers.map((number) => formatBarcode({ storeCode, date: '2031-03-10', number }));
    const events = barcodes.map((barcode) => ({ barcode, type: 'issued', at: `2031-03-10T${time}:00+09:00` }));
    return demo.call('POST', '/feed/events', { token, body: { events } });
  };
  for (const store of [wrong!, silent!]) await issue(store.code, [1], '12:00');
  await setLiveCount(demo, stale!, 9);
  await demo.setClock('2031-03-10T12:20+09:00');
  await issue(wrong!.code, [2, 3, 4], '13:20');
  for (const store of [fine!, low!]) await setLiveCount(demo, store, 2);
  await demo.asAdmin('PUT', `/operator/stores/${stopped!.id}/entry`, { body: { state: 'ended', reason: 'weather' } });

  await signIn(page, demo, 'overview');
  const shown = page.getByRole('table').getByRole('link', { name: /[a-z]/ });
  const filter = field(page, 'Stores to show');
  await filter.selectOption('Needs attention (5)');
  await button(page, 'Store').click();
  const byName = ['Low', 'Silent', 'Stale', 'Stopped', 'Wrong'];
  await expect(shown).toHaveText(byName);
  await expect(page.getByRole('row', { name: 'A1' })).toContainText('The machine’s clock is wrong');
  await review(page, 'overview-attention');
  await page.setViewportSize(SIZES.tablet);
  await review(page, 'overview-attention-tablet');

  await shown.last().click();
  await expect(heading(page, 'Desk')).toBeVisible();
  await page.goBack();
  await expect(shown).toHaveText(byName);
  await page.reload();
  await expect(shown).toHaveText(byName);

  await filter.selectOption('Low score (1)');
  await expect(shown).toHaveText(['Low']);
  await field(page, 'Search stores').pressSequentially('Fine');
  await expect(heading(page, 'No such store just now')).toBeVisible();

  await field(page, 'Language').selectOption('日本語');
  await button(page, '書き出し').click();
  await page.getByRole('radio', { name: 'CSV' }).check();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'ダウンロード').click()]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/A4,Stale,はい,9,,2031-03-10 12:00,.*人数が未更新/);
});
