import type { Page } from '@playwright/test';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Picks an option in the select box with this label. */
export async function choose(page: Page, label: string, option: string | RegExp) {
  await button(page, new RegExp(`^${label}, `)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
