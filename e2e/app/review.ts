import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible, PROJECT_ROOT } from '../support/index.ts';

const GALLERY = join(PROJECT_ROOT, 'build/screenshots');
const GAP = 16;

interface Look {
  width: number;
  height: number;
  text: string;
}

const USUAL: Look = { width: 390, height: 844, text: '100%' };
const LOOKS = [USUAL, { width: 320, height: 568, text: '100%' }, { width: 360, height: 780, text: '200%' }];

async function show(page: Page, { width, height, text }: Look, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), text);
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(400);
}

async function photograph(page: Page, name: string) {
  const pictures = [];
  let left = 0;
  for (const look of LOOKS) {
    for (const scheme of ['light', 'dark'] as const) {
      await show(page, look, scheme);
      const input = await page.screenshot({ path: join(GALLERY, 'single', `${name}-${look.width}-${scheme}.png`) });
      pictures.push({ input, left, top: 0 });
      left += look.width + GAP;
    }
  }
  await sharp({ create: { width: left - GAP, height: USUAL.height, channels: 3, background: '#888' } })
    .composite(pictures)
    .toFile(join(GALLERY, `${name}.png`));
  await show(page, USUAL, 'light');
}

/**
 * Holds the screen as it now stands to axe, in light and dark. With SCREENSHOTS set it also joins the gallery: light
 * and dark at 390 × 844, at 320 × 568, and with 200% text.
 */
export async function review(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await photograph(page, name);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    await expectAccessible(page);
  }
}
