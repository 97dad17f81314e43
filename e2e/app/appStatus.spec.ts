import { createStore, expect, test } from '../support/index.ts';
import { doubleTap } from '../support/touch.ts';
import { newChart, saveAs } from './chartControls.ts';
import { button, openTab } from './controls.ts';
import { review } from './review.ts';

test.use({ hasTouch: true });

test('the notice lies on the tab bar until it is dismissed', async ({ page, demo }) => {
  const text = {
    en: 'Waits and surveys will be unavailable on 12 June from 1:00 to 5:00, while we carry out maintenance.',
    ja: '6月12日の1時から5時まで、メンテナンスのため待ち時間の表示とアンケートを停止します。ご不便をおかけします。',
  };
  await demo.asAdmin('PUT', '/operator/notice', {
    body: { text, startsAt: '2020-01-01T00:00:00Z', endsAt: '2099-01-01T00:00:00Z' },
  });
  await page.goto('/app/');
  await expect(page.getByText(text.en)).toBeVisible();
  await review(page, 'notice');

  await doubleTap(page, button(page, 'Dismiss the notice'));
  await expect(page.getByText(text.en)).toBeHidden();
  await expect(page.getByText('No charts yet')).toBeVisible();
  await demo.asAdmin('DELETE', '/operator/notice');
});

test('an app that is too old asks to be updated, and its charts still work', async ({ page, demo }) => {
  const store = await createStore(demo);
  await demo.asAdmin('PUT', '/operator/app-versions/web', { body: { least: '99.0.0', storeUrl: `${demo.url}/app/` } });
  await newChart(page);
  await saveAs(page, 'My usual');
  const toast = (await page.getByRole('status').filter({ hasText: 'Chart saved' }).elementHandle())!;
  await expect(async () => {
    const [above, band] = await Promise.all([toast.boundingBox(), button(page, 'Update').boundingBox()]);
    expect(above!.y + above!.height).toBeLessThanOrEqual(band!.y);
  }).toPass({ timeout: 5000 });
  await review(page, 'update-charts');

  await openTab(page, 'Me');
  await page.getByText(/^Version \d/).scrollIntoViewIfNeeded();
  await review(page, 'update-me');
  await openTab(page, 'Map');
  await expect(page.getByRole('heading', { name: 'Please update the app' })).toBeVisible();
  await review(page, 'update-needed');

  await page.goto(`/app/StoreDetail?storeId=${store.id}`);
  await expect(page.getByRole('heading', { name: 'Please update the app' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Show My usual to stylist').click();
  await expect(page).toHaveURL(/ShowChart/);
});
