import { expect, test } from '../support/index.ts';
import { setDeviceLanguage } from '../support/wording.ts';
import { button, choose, openTab } from './controls.ts';
import { review } from './review.ts';

test.use({ sampleChain: true });

test('the sample chain’s stores, holidays, prizes and rules are in the customer’s language', async ({ page, demo }) => {
  await demo.setClock('2027-01-08T03:00Z');
  await page.goto('/app/forecast');
  await choose(page, 'Date', /^Mon 11 Jan/);
  await expect(page.getByText(/Coming of Age Day/).first()).toBeVisible();
  await review(page, 'sample-forecast');

  await openTab(page, 'Survey');
  await expect(page.getByText('Free haircut')).toBeVisible();
  await button(page, /rules/i).click();
  await expect(page.getByText(/a made-up chain/)).toBeVisible();
  await review(page, 'sample-draw');
  await setDeviceLanguage(page, 'ja-JP');
  await expect(page.getByText('カット無料券')).toBeVisible();
});
