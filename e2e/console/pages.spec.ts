import type { Page } from '@playwright/test';
import type { OperatorStoreList } from '#domain/api/stores';
import { expect, test, type Demo } from '../support/index.ts';
import { heading, makeStaff, signIn, SIZES, tab } from './console.ts';
import { review } from './review.ts';

const STAFF_PAGES = ['Desk', 'Vouchers', 'Feedback'];
const ADMIN_PAGES = [
  'Desk',
  'Stores',
  'Import',
  'Feed keys',
  'Models',
  'Draw',
  'Vouchers',
  'Feedback',
  'People',
  'Activity',
];

test.use({ sampleChain: true });

async function reviewPage(page: Page, title: string, picture: string) {
  await expect(heading(page, title)).toBeVisible();
  await expect(page.getByText('Loading…')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), 'sideways overflow').toBe(0);
  await review(page, picture.toLowerCase());
}

async function firstStore(demo: Demo) {
  const { stores } = await demo.asAdmin<OperatorStoreList>('GET', '/operator/stores');
  return stores.find(({ active }) => active)!;
}

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport });

    test('an admin goes through every page', async ({ page, demo }) => {
      test.slow();
      const store = await firstStore(demo);
      await page.goto('/console/');
      await reviewPage(page, 'Sign in', `${size}-sign-in`);
      await signIn(page, demo, `desk?store=${store.id}`);
      await expect(page.getByText(`${store.name} · ${store.code}`)).toBeVisible();
      await expect(page.getByRole('navigation', { name: 'Pages' }).getByRole('link')).toHaveText(ADMIN_PAGES);
      for (const name of ADMIN_PAGES) {
        await tab(page, name).click();
        await reviewPage(page, name, `${size}-${name}`);
      }

      await tab(page, 'Stores').click();
      await page.getByRole('link', { name: store.name, exact: true }).click();
      await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
      await reviewPage(page, store.name, `${size}-store`);
      await tab(page, 'Draw').click();
      await page.getByRole('link', { name: 'Draw rules' }).click();
      await reviewPage(page, 'Draw rules', `${size}-rules`);
    });

    test("staff get their store's three pages, and no others by address", async ({ page, demo }) => {
      const store = await firstStore(demo);
      await signIn(page, demo, '', await makeStaff(demo, `${size}@example.com`, [store]));
      await expect(page.getByText(`${store.name} · ${store.code}`)).toBeVisible();
      await expect(page.getByRole('navigation', { name: 'Pages' }).getByRole('link')).toHaveText(STAFF_PAGES);
      for (const name of STAFF_PAGES) {
        await tab(page, name).click();
        await reviewPage(page, name, `${size}-staff-${name}`);
      }

      const closedToStaff = ADMIN_PAGES.filter((name) => !STAFF_PAGES.includes(name));
      for (const path of [
        ...closedToStaff.map((name) => name.toLowerCase().replace(' ', '-')),
        `stores/${store.id}`,
        'draw/rules',
      ]) {
        await page.goto(`/console/${path}`);
        await expect(heading(page, 'Page not found')).toBeVisible();
      }
    });
  });
}
