import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expectAccessible, PROJECT_ROOT } from '../support/index.ts';

/** Holds the page to axe in light and dark. With SCREENSHOTS set it is also photographed. */
export async function review(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
    const path = join(PROJECT_ROOT, 'build/screenshots/console', `${name}-${colorScheme}.png`);
    if (process.env.SCREENSHOTS) await page.screenshot({ path, fullPage: true });
  }
}
