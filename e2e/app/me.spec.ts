import type { Page } from '@playwright/test';
import { expect, test } from '../support/index.ts';
import { button, choose, openTab } from './controls.ts';
import { seen, signIn } from './customer.ts';
import { review } from './review.ts';

const toggle = (page: Page) => page.getByRole('switch', { name: /^Remind me/ });

test.beforeEach(({ demo }) => demo.setClock('2031-06-10T08:00:00+09:00'));

test('acceptance 11: with an interval of 30 days and a cut 30 days ago, the reminder comes at 10:00', async ({
  page,
  context,
  demo,
}) => {
  await context.grantPermissions(['notifications']);
  await page.goto('/app/me');
  await review(page, 'me');
  await choose(page, 'Last cut month', 'May 2031');
  await choose(page, 'Last cut day', 'Sun 11');
  await expect(button(page, 'Cut interval, 30 days')).toBeVisible();
  await toggle(page).click();
  await button(page, 'Save').click();
  await expect(seen(page, 'Next reminder: Tue 10 Jun at 10:00')).toBeVisible();
  await review(page, 'me-reminder');
  await expect(seen(page, 'That is today')).toBeVisible();

  const banner = button(page, /^It’s time for a cut/);
  await demo.setClock('2031-06-10T09:59:53+09:00');
  await banner.waitFor();
  expect((await demo.now()).getTime()).toBeGreaterThan(Date.parse('2031-06-10T09:59:58+09:00'));
  await banner.click();
  await expect(page.getByRole('tab', { name: 'Forecast' })).toHaveAttribute('aria-selected', 'true');

  await demo.setClock('2031-06-12T11:00:00+09:00');
  await page.goto('/app/me');
  await expect(seen(page, /^Reminded on Tue 10 Jun/)).toBeVisible();
  await expect(banner).toHaveCount(0);
});

const LOCAL_STORAGE_FAULTS = {
  full: `Storage.prototype.setItem = () => { throw new DOMException('Full', 'QuotaExceededError'); }`,
  blocked: `Object.defineProperty(window, 'localStorage', { get() { throw new DOMException('No', 'SecurityError'); } })`,
};

for (const [fault, script] of Object.entries(LOCAL_STORAGE_FAULTS)) {
  test(`with localStorage ${fault}, the app starts, stays signed in and reminds`, async ({ page, context, demo }) => {
    await context.grantPermissions(['notifications']);
    await page.addInitScript(script);
    const email = `${fault}@example.com`;
    const body = { reminderOn: true, lastCutAt: '2031-05-11T03:00:00Z' };
    await demo.call('PUT', '/me', { token: await demo.signIn(email), body });
    await signIn(page, demo, email);
    await page.goto('/app/me');
    await expect(seen(page, email)).toBeVisible();
    await expect(seen(page, 'Next reminder: Tue 10 Jun at 10:00')).toBeVisible();
    await demo.setClock('2031-06-10T10:00:00+09:00');
    await expect(button(page, /^It’s time for a cut/)).toBeVisible();
  });
}

test('the form names its faults, asks before it is left, and says when permission is needed', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/app/me');
  await toggle(page).press('Space');
  await expect(seen(page, 'Notification permission is needed for the reminder.')).toBeVisible();
  await choose(page, 'Cut interval', 'Another number of days');
  await page.getByLabel('Cut interval in days').fill('7');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'from 14 to 120' })).toBeInViewport();
  await review(page, 'me-faults');

  await page.getByLabel('Cut interval in days').fill('21');
  await openTab(page, 'Survey');
  await expect(seen(page, 'Save your settings?')).toBeVisible();
  await review(page, 'me-leaving');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(seen(page, 'Saved')).toBeVisible();
  await page.goto('/app/me');
  await expect(button(page, 'Cut interval, 3 weeks')).toBeVisible();
});

test('a station is found and saved to the account, which is then deleted', async ({ page, demo }) => {
  await signIn(page, demo, 'kim@example.com');
  await openTab(page, 'Me');
  await page.getByLabel('Nickname').fill('Kim');
  await button(page, /^Nearest station/).click();
  await page.getByLabel('Station name').fill('Atlantis');
  await page.keyboard.press('Enter');
  await expect(seen(page, 'No station found')).toBeVisible();
  await review(page, 'me-station-none');
  await page.getByLabel('Station name').fill('Shi');
  await button(page, 'Search').click();
  await expect(button(page, /^Shibuya/)).toBeVisible();
  await review(page, 'me-station');
  await button(page, /^Shibuya/).click();
  await review(page, 'me-edited');
  await button(page, 'Save').click();
  const token = await demo.signIn('kim@example.com');
  await expect.poll(async () => (await demo.call('GET', '/me', { token })).stationName).toMatch(/^Shibuya, /);

  await button(page, 'Delete account').scrollIntoViewIfNeeded();
  await review(page, 'me-account');
  await button(page, 'Delete account').click();
  await expect(seen(page, 'Delete your account?')).toBeVisible();
  await review(page, 'me-delete');
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByLabel('Nickname')).toHaveValue('');
  expect((await demo.request('GET', '/me', { token })).status).toBe(401);
});
