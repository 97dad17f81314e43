import { sameHoursEveryDay, type OpenHours } from '#domain/openHours';
import { createStore, expect, test } from '../support/index.ts';
import { review } from './review.ts';

test('a store’s monthly days off and single dates decide its day, and are listed', async ({ page, demo }) => {
  const openHours: OpenHours = {
    weekly: { ...sameHoursEveryDay([['10:00', '20:00']]), mon: [] },
    closed: ['2027-02-04'],
    holiday: [['09:00', '18:00']],
    keepDaysOff: true,
    monthlyDaysOff: { tue: [2, 3] },
    dates: { '2027-01-15': [['10:00', '15:00']], '2027-01-29': [['12:00', '17:00']] },
  };
  await demo.setClock('2027-01-12T12:00:00+09:00');
  const { id } = await createStore(demo, { name: '渋谷店', address: '渋谷区1-1', openHours });
  await page.goto(`/app/StoreDetail?storeId=${id}`);

  const days = page.getByRole('listitem').filter({ hasText: /day/ });
  await expect(days.first()).toHaveText('Tuesday (today)Monthly day offClosed');
  await expect(days.nth(3)).toHaveText('FridaySpecial hours10:00 – 15:00');
  await expect(page.getByText(/opens.*tomorrow/i).first()).toBeVisible();
  const notes = page.getByText('Closed each month: 2nd Tuesday, 3rd Tuesday');
  await expect(notes).toContainText('Closed on Monday, even on a public holiday.');
  await expect(notes).toContainText('Also closed: Thu 4 Feb Fri 29 Jan: 12:00 – 17:00');
  await notes.scrollIntoViewIfNeeded();
  await review(page, 'store-other-days');
});
