import type { Page } from '@playwright/test';
import { expect, expectAccessible, test, type Demo } from '../support/index.ts';
import { doubleTap, tap } from '../support/touch.ts';
import { button, choose, openTab } from './controls.ts';
import { seen, sentLink } from './customer.ts';
import { review } from './review.ts';

test.use({ hasTouch: true });

async function askToDelete(page: Page, demo: Demo, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.keyboard.press('Enter');
  await page.goto(await sentLink(page, demo, email));
}

test('an account is deleted from the public page, in the page’s language, with no app installed', async ({
  page,
  demo,
}) => {
  const email = 'leaving@example.com';
  const token = await demo.signIn(email);
  await page.goto('/delete-account?lang=ja');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'このブラウザでログインして削除する' }).click();
  await tap(page, button(page, 'メールアドレスを入力する'));
  await expect(page).toHaveURL(/SignIn/);
  await page.reload();
  await page.getByRole('textbox', { name: 'メールアドレス' }).fill(email);
  await page.keyboard.press('Enter');

  // As from a mail app.
  const other = await page.context().newPage();
  await expect(seen(page, 'メールをご確認ください')).toBeVisible();
  await expect(button(page, 'もう一度送信する')).not.toHaveAttribute('aria-busy', 'true');
  await other.goto(await demo.signInLinkFor(email));
  await expect(seen(other, email)).toBeVisible();
  await other.reload();
  await doubleTap(other, button(other, 'アカウントを削除'));
  await tap(other, button(other, '完全に削除する'));
  await expect(seen(other, 'アカウントを削除しました')).toBeVisible();
  expect((await demo.request('GET', '/me', { token })).status).toBe(401);
});

test('an address that has no account is told so, and is left with none', async ({ page, demo }) => {
  await demo.signIn('member@example.com');
  await page.goto('/app/DeleteAccount');
  await expect(button(page, 'Enter my address')).toBeVisible();
  await review(page, 'delete-start');
  await tap(page, button(page, 'Enter my address'));
  await review(page, 'delete-address');

  // The second time would find the account of the first, had one been left.
  for (let time = 0; time < 2; time++) {
    await askToDelete(page, demo, 'stranger@example.com');
    await expect(seen(page, 'That address has no account')).toBeVisible();
    await expect(seen(page, 'Account deleted')).toHaveCount(0);
    await tap(page, button(page, 'Use another address'));
  }
  await askToDelete(page, demo, 'member@example.com');
  await expect(button(page, 'Delete account')).toBeVisible();
});

test('settings that were chosen while signed out stay when there was nothing to delete', async ({ page, demo }) => {
  await page.goto('/app/me');
  await choose(page, 'Cut interval', '3 weeks');
  await tap(page, button(page, 'Save'));
  await expect(seen(page, 'Saved')).toBeVisible();
  await page.goto('/app/DeleteAccount');
  await tap(page, button(page, 'Enter my address'));
  await askToDelete(page, demo, 'visitor@example.com');
  await expect(seen(page, 'That address has no account')).toBeVisible();
  await tap(page, button(page, 'Back'));
  await openTab(page, 'Me');
  await expect(button(page, 'Cut interval, 3 weeks')).toBeVisible();
});

test('a link that is asked for again still leads to deletion', async ({ page, demo }) => {
  const email = 'elsewhere@example.com';
  await page.goto('/app/DeleteAccount');
  await tap(page, button(page, 'Enter my address'));
  await page.getByLabel('Email address').fill(email);
  await page.keyboard.press('Enter');
  const spent = new URL(await sentLink(page, demo, email));
  spent.searchParams.set('oobCode', 'spent');
  await page.goto(spent.href);
  await askToDelete(page, demo, email);
  await expect(seen(page, 'That address has no account')).toBeVisible();
});
