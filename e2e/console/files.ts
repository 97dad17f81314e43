import type { FileChooser, Page } from '@playwright/test';
import { button } from './console.ts';

export async function chooseFiles(page: Page, name: string, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(files);
}
