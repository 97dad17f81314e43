import { join } from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import { expectAccessible, PROJECT_ROOT } from '../support/index.ts';
import { button } from './console.ts';

export async function chooseFiles(page: Page, name: string, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}

/** Holds the page to axe in light and dark. With SCREENSHOTS set it is also photographed. */
export async function review(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
    const path = join(PROJECT_ROOT, 'build/screenshots/console', `${name}-${colorScheme}.png`);
    if (process.env.SCREENSHOTS) await page.screenshot({ path, fullPage: true });
  }
}
