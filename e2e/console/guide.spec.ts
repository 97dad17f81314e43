import { createStore, expect, test } from '../support/index.ts';
import { tap } from '../support/touch.ts';
import { setDeviceLanguage } from '../support/wording.ts';
import { heading, makeStaff, signIn, SIZES } from './console.ts';
import { review } from './review.ts';

test.use({ viewport: SIZES.tablet, hasTouch: true });

test('staff open the manual’s page for them, in their language', async ({ page, demo }) => {
  await signIn(page, demo, '', await makeStaff(demo, 'reader@example.com', [await createStore(demo)]));
  await tap(page, page.getByRole('link', { name: 'Staff guide' }));
  await expect(heading(page, 'Stopping entry')).toBeVisible();
  await expect(page.getByRole('row', { name: /clock is wrong/ })).toBeVisible();
  await review(page, 'guide');

  await setDeviceLanguage(page, 'ja-JP');
  await expect(heading(page, '受付を止める')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('**');
});
