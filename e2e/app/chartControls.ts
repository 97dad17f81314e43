import type { Page } from '@playwright/test';
import { expect } from '../support/index.ts';
import { button, untilAt } from './controls.ts';

export const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });

export const chartPhoto = (page: Page) => page.getByRole('img', { name: 'Chart photo' }).last();

export async function newChart(page: Page) {
  await page.goto('/app/');
  await button(page, 'New').click();
  await expect(page.getByRole('heading', { name: 'New chart' })).toBeVisible();
  await untilAt(page, 'ChartEditor');
}

export async function setZones(page: Page, amounts: Record<string, number>) {
  for (const [zone, amount] of Object.entries(amounts)) await slider(page, zone).fill(String(amount));
}

export async function saveAs(page: Page, title: string) {
  await page.getByLabel('Title', { exact: true }).fill(title);
  await button(page, 'Save').click();
  await expect(button(page, `Show ${title || 'Untitled chart'} to stylist`)).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await untilAt(page, '');
}

export async function pickFromLibrary(page: Page, file: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Library').click()]);
  await chooser.setFiles(typeof file === 'string' ? file : { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: file });
}

/** The file behind the photo on screen. */
export async function shownPhoto(page: Page): Promise<Buffer> {
  const address = await chartPhoto(page).evaluate((shown) => (shown.querySelector('img') ?? shown).getAttribute('src'));
  const base64 = await page.evaluate(async (url) => {
    const bytes = new Uint8Array(await (await fetch(url!)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }, address);
  return Buffer.from(base64, 'base64');
}

/** Counts, or clears, the photo files that the browser holds. */
export function photoFolder(page: Page, method: 'count' | 'clear') {
  return page.evaluate(
    (name) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('chart-photos');
        opening.onsuccess = () => {
          const request = opening.result.transaction('files', 'readwrite').objectStore('files')[name]();
          request.onsuccess = () => resolve(request.result);
        };
      }),
    method,
  );
}
