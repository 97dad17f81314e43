import type { Page } from '@playwright/test';
import type { OperatorStoreList } from '#domain/api/stores';
import { expect, expectAccessible, test, type Demo } from '../support/index.ts';
import { heading, makeStaff, signIn, SIZES, tab } from './console.ts';
import { review } from './review.ts';

const STAFF_PAGES = ['Desk', 'Vouchers', 'Feedback'];
const ADMIN_PAGES = [
  'Overview',
  'Desk',
  'Stores',
  'Holidays',
  'Import',
  'Feed keys',
  'Models',
  'Draw',
  'Vouchers',
  'Feedback',
  'People',
  'Settings',
  'Activity',
];

test.use({ sampleChain: true });

const tabs = (page: Page) => page.getByRole('navigation', { name: 'Pages' }).getByRole('link');

async function settled(page: Page, title: string) {
  await expect(page.getByRole('heading', { level: 1, name: title })).toBeVisible();
  await expect(page.getByText('Loading…')).toHaveCount(0);
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), 'sideways overflow').toBe(0);
}

/** Presses Tab through a page, and gives the controls that never took the focus, or took it without showing it. */
async function missedByKeyboard(page: Page): Promise<string[]> {
  const missed = await page.evaluateHandle(() => {
    const main = document.querySelector('main')!;
    const all = main.querySelectorAll('a[href], button, input, select, textarea, summary');
    // A group of radio buttons is one stop, and a select box's arrow repeats its arrow keys.
    const stops = [...all].filter(
      (control) =>
        control.checkVisibility() && !control.matches(':disabled, [tabindex="-1"], [type=radio]:not(:checked)'),
    );
    const unseen = new Set(stops);
    const isRinged = (box: Element | null) => box && getComputedStyle(box).outlineStyle !== 'none';
    main.addEventListener('focusin', ({ target }) => {
      if (isRinged(target as Element) || isRinged((target as Element).parentElement)) unseen.delete(target as Element);
    });
    main.focus();
    return unseen;
  });
  // A date field is several stops.
  for (let round = 0; round < 4; round++) {
    for (let left = await missed.evaluate(({ size }) => size); left > 0; left--) await page.keyboard.press('Tab');
  }
  for (let spare = 0; spare < 20 && (await missed.evaluate(({ size }) => size)); spare++)
    await page.keyboard.press('Tab');
  return missed.evaluate((controls) => [...controls].map(({ outerHTML }) => outerHTML.slice(0, 160)));
}

async function activeStores(demo: Demo) {
  const { stores } = await demo.asAdmin<OperatorStoreList>('GET', '/operator/stores');
  return stores.filter(({ active }) => active);
}

test('an admin goes through every page by keyboard, on a laptop and a tablet, in both languages', async ({
  page,
  demo,
}) => {
  test.slow();
  const store = (await activeStores(demo))[0]!;
  const reviewPage = async (title: string, picture = title) => {
    await page.setViewportSize(SIZES.laptop);
    await settled(page, title);
    await expectAccessible(page);
    await page.setViewportSize(SIZES.tablet);
    await settled(page, title);
    await review(page, `page-${picture.toLowerCase().replace(' ', '-')}`);
    expect.soft(await missedByKeyboard(page), `${title}, by keyboard`).toEqual([]);
  };
  await page.setViewportSize(SIZES.tablet);
  await page.goto('/console/');
  await settled(page, 'Sign in');
  await review(page, 'page-sign-in');
  await signIn(page, demo, `desk?store=${store.id}`);
  await expect(page.getByText(` · ${store.code}`)).toBeVisible();
  await expect(tabs(page)).toHaveText(ADMIN_PAGES);
  for (const name of ADMIN_PAGES) {
    await tab(page, name).press('Enter');
    await reviewPage(name);
  }

  await tab(page, 'Stores').press('Enter');
  await page.locator(`main a[href$="/${store.id}"]`).press('Enter');
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await reviewPage(store.name, 'store');
  await tab(page, 'Draw').press('Enter');
  await page.getByRole('link', { name: 'Draw rules' }).press('Enter');
  await reviewPage('Draw rules', 'rules');
});

test("staff get their store's three pages, and no others by address", async ({ page, demo }) => {
  const store = (await activeStores(demo))[0]!;
  await page.setViewportSize(SIZES.tablet);
  await signIn(page, demo, '', await makeStaff(demo, 'one-store@example.com', [store]));
  await expect(page.getByText(`${store.name} · ${store.code}`)).toBeVisible();
  await expect(tabs(page)).toHaveText(STAFF_PAGES);
  for (const name of STAFF_PAGES) {
    await tab(page, name).click();
    await settled(page, name);
  }

  const paths = ['stores', 'holidays', 'import', 'feed-keys', 'models', 'draw', 'people', 'settings', 'activity'];
  for (const path of [...paths, `stores/${store.id}`, 'draw/rules']) {
    await page.goto(`/console/${path}`);
    await expect(heading(page, 'Page not found')).toBeVisible();
  }
  await review(page, 'not-found');
});

test('anyone with several stores starts at the overview', async ({ page, demo }) => {
  await signIn(page, demo, '', await makeStaff(demo, 'area@example.com', (await activeStores(demo)).slice(0, 2)));
  await settled(page, 'Overview');
  await expect(tabs(page)).toHaveText(['Overview', ...STAFF_PAGES]);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await settled(page, 'Sign in');
  await signIn(page, demo);
  await settled(page, 'Overview');
});

test('an address that names no store, and a server out of reach, are explained in words', async ({ page, demo }) => {
  await signIn(page, demo, 'stores/not-an-id');
  await expect(page.getByRole('alert')).toContainText('There is nothing at this address.');
  await review(page, 'bad-address');
  await page.route('**/operator/audit*', (route) => route.abort());
  await tab(page, 'Activity').click();
  await expect(heading(page, 'No connection')).toBeVisible();
  await review(page, 'offline');
});
