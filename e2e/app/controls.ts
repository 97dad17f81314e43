import { expect, type Page } from '@playwright/test';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** The address follows the screen a moment later, and a reload or a visit that does not wait for it is cut short. */
export const untilAt = (page: Page, path: string) => expect(page).toHaveURL((url) => url.pathname === `/app/${path}`);

/** Picks an option in the select box with this label. */
export async function choose(page: Page, label: string, option: string | RegExp) {
  await button(page, new RegExp(`^${label}, `)).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
