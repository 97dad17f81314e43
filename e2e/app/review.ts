import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, PROJECT_ROOT } from '../support/index.ts';
import { setDeviceLanguage, wordingFaults } from '../support/wording.ts';

const GALLERY = join(PROJECT_ROOT, 'build/screenshots');
const GAP = 16;

interface Look {
  width: number;
  height: number;
  text: string;
}

const USUAL: Look = { width: 390, height: 844, text: '100%' };
const SMALL: Look = { width: 320, height: 568, text: '100%' };
const LOOKS = [USUAL, SMALL, { width: 360, height: 780, text: '200%' }];
const JAPANESE_LOOKS = [{ ...SMALL, text: '200%' }, USUAL, SMALL];

const drawn = (page: Page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

async function show(page: Page, { width, height, text }: Look) {
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), text);
  await page.setViewportSize({ width, height });
  // The app reads the text size when the window changes.
  await page.evaluate(() => visualViewport!.dispatchEvent(new Event('resize')));
  await drawn(page);
}

async function shoot(page: Page, file: string): Promise<Buffer> {
  await page.waitForTimeout(400);
  return page.screenshot({ path: join(GALLERY, 'single', `${file}.png`) });
}

async function joinPictures(name: string, pictures: Buffer[]) {
  const placed = [];
  let left = 0;
  for (const input of pictures) {
    placed.push({ input, left, top: 0 });
    left += (await sharp(input).metadata()).width + GAP;
  }
  await sharp({ create: { width: left - GAP, height: USUAL.height, channels: 3, background: '#888' } })
    .composite(placed)
    .toFile(join(GALLERY, `${name}.png`));
}

async function photograph(page: Page, name: string) {
  const pictures = [];
  for (const look of LOOKS) {
    await show(page, look);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      pictures.push(await shoot(page, `${name}-${look.width}-${colorScheme}`));
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await joinPictures(name, pictures);
}

async function reviewInJapanese(page: Page, name: string) {
  const pictures = [];
  const language = await page.evaluate(() => navigator.languages[0]!);
  await setDeviceLanguage(page, 'ja-JP');
  for (const look of JAPANESE_LOOKS) {
    await show(page, look);
    if (process.env.SCREENSHOTS) pictures.push(await shoot(page, `${name}-ja-${look.width}-${parseInt(look.text)}`));
    const message = `${name} in Japanese, ${look.width} px wide with ${look.text} text`;
    // Some layouts take a few frames to settle.
    await expect
      .configure({ soft: true })
      .poll(() => wordingFaults(page), { message })
      .toEqual([]);
  }
  await setDeviceLanguage(page, language);
  if (pictures.length > 0) await joinPictures(`${name}-ja`, pictures);
}

/**
 * Holds the screen as it now stands to axe, in light and dark. It then turns the device to Japanese, and looks for
 * English, raw keys and clipped text, down to 320 × 568 with 200% text. With SCREENSHOTS set it also joins the gallery,
 * in both languages; with SCREENSHOTS=ja, in Japanese alone.
 */
export async function review(page: Page, name: string) {
  const before = { ...page.viewportSize()!, text: await page.evaluate(() => document.documentElement.style.fontSize) };
  await page.emulateMedia({ colorScheme: 'dark' });
  await drawn(page);
  await expectAccessible(page, 'color-contrast');
  await page.emulateMedia({ colorScheme: 'light' });
  await drawn(page);
  await expectAccessible(page);
  if (process.env.SCREENSHOTS && process.env.SCREENSHOTS !== 'ja') await photograph(page, name);
  await reviewInJapanese(page, name);
  await show(page, before);
}
