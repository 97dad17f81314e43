import type { Page } from '@playwright/test';
import { expect, type Demo } from '../support/index.ts';
import { button, untilAt } from './controls.ts';

/** Text that can be seen, since the screens under the top one stay in the page. */
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function askForLink(page: Page, demo: Demo, email: string) {
  await page.goto(`${demo.url}/app/survey`);
  await button(page, 'Sign in').click();
  await page.getByLabel('Email address').fill(email);
  await button(page, 'Email me a link').click();
  return sentLink(page, demo, email);
}

/** Waits until the app has stored the address too, or the link would ask for it. */
export async function sentLink(page: Page, demo: Demo, email: string) {
  await expect(seen(page, 'Check your email')).toBeVisible();
  await expect(button(page, 'Send it again')).not.toHaveAttribute('aria-busy', 'true');
  return demo.signInLinkFor(email);
}

/** Signs in through the screens, and ends on Survey home. */
export async function signIn(page: Page, demo: Demo, email: string) {
  await page.goto(await askForLink(page, demo, email));
  await expect(button(page, /Stamp sheet\s*\d/)).toBeVisible();
  await untilAt(page, 'survey');
}
