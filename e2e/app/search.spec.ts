import { expect, test } from '../support/index.ts';
import { tap } from '../support/touch.ts';
import { button, openTab } from './controls.ts';
import { seen } from './customer.ts';
import { review } from './review.ts';

const NEAREST = 'No exact match. These come closest.';

test.use({ sampleChain: true, hasTouch: true });

test('the map and Forecast find a store as people write it, and mark a near miss', async ({ page }) => {
  await page.goto('/app/map');
  const row = (name: RegExp) => page.getByTestId('store-row').filter({ hasText: name, visible: true });
  const box = page.getByLabel('Search stores');
  for (const query of ['渋谷店', '渋谷駅', 'しぶや', 'shibuya station']) {
    await box.fill('kitasenju');
    await expect(row(/./)).toHaveText([/^Kita-Senju/]);
    await box.fill(query);
    await expect(row(/^Shibuya/)).toBeVisible();
    await expect(seen(page, NEAREST)).toBeHidden();
  }
  await box.fill('ikebukro');
  await expect(seen(page, NEAREST)).toBeVisible();
  await expect(row(/./)).toHaveText([/^Ikebukuro/]);
  await review(page, 'map-nearest-matches');

  await openTab(page, 'Forecast');
  await tap(page, button(page, /^Store, /));
  await page.getByLabel('Search', { exact: true }).fill('kichijouzu');
  await expect(page.getByRole('dialog').getByText(NEAREST)).toBeVisible();
  await review(page, 'forecast-nearest-matches');
  await tap(page, page.getByRole('radio', { name: /^Kichijoji/ }));
  await expect(button(page, /^Store, Kichijoji/)).toBeVisible();
});
