import { expect, expectAccessible, test } from '../support/index.ts';
import { button, openTab } from './controls.ts';
import { sentLink } from './customer.ts';

const EMAIL = 'leaving@example.com';

test('an account is deleted from the public page, with no app installed', async ({ page, demo }) => {
  const token = await demo.signIn(EMAIL);
  await demo.call('PUT', '/me', { token, body: { nickname: 'Leaving' } });
  await page.goto('/delete-account');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Sign in and delete in this browser' }).click();
  await button(page, 'Sign in').click();
  await page.getByLabel('Email address').fill(EMAIL);
  await page.keyboard.press('Enter');
  await page.goto(await sentLink(page, demo, EMAIL));
  await expect(button(page, /Stamp sheet\s*\d/)).toBeVisible();
  await openTab(page, 'Me');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect.poll(async () => (await demo.request('GET', '/me', { token })).status).toBe(401);
});
