import { createStore, expect, test } from '../support/index.ts';
import { field, signIn, tab } from './console.ts';
import { review } from './review.ts';

const NEAREST = 'No exact match. These come closest.';

test('stores are found by other spellings, and a near miss is marked and never taken unasked', async ({
  page,
  demo,
}) => {
  for (const name of ['Kita-Senju', 'Ikebukuro', '四ツ谷髙島屋店']) await createStore(demo, { name });
  await signIn(page, demo, 'stores');
  await field(page, 'Search stores').fill('四谷 高島屋');
  await expect(page.getByRole('row')).toHaveText([/./, /四ツ谷髙島屋店/]);
  await field(page, 'Search stores').fill('ikebukro');
  await expect(page.getByText(NEAREST)).toBeVisible();
  await expect(page.getByRole('row')).toHaveText([/./, /Ikebukuro/]);
  await review(page, 'stores-nearest-matches');

  await tab(page, 'Feedback').click();
  const box = page.getByRole('combobox', { name: 'Store' });
  await box.fill('きたせんじゅ');
  await box.press('Enter');
  await expect(box).toHaveValue('Kita-Senju');
  for (const key of ['Enter', 'Tab']) {
    await box.fill('ikebukro');
    await expect(page.getByText(NEAREST)).toBeVisible();
    await expect(page.getByRole('option', { name: /^Ikebukuro/ })).toBeVisible();
    await box.press(key);
    await expect(box).toHaveValue('Kita-Senju');
  }
});
