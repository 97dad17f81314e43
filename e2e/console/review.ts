import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, PROJECT_ROOT } from '../support/index.ts';
import { setDeviceLanguage, wordingFaults } from '../support/wording.ts';
import { SIZES } from './console.ts';

/** Latin letters that a Japanese back office uses too: file formats, units, addresses, zones and codes. */
const ALSO_IN_JAPANESE =
  /Apple|Google|iPhone|Android|JPEG|PNG|WebP|AVIF|HEIC|CSV|XLSX|Excel|Unicode|\.xlsx|UTF-\d+|Shift[_ ]JIS|MB|URL|https?:\S+|\/feed\/events|[A-Z][a-z]+\/[\w /]+|UTC|XXXX|\S+\.(csv|xlsx|jpg)/g;

const USUAL_FONT_SIZE = 16;

async function photograph(page: Page, name: string, fullPage = true) {
  const path = join(PROJECT_ROOT, 'build/screenshots/console', `${name}.png`);
  if (process.env.SCREENSHOTS) await page.screenshot({ path, fullPage });
}

const overflow = (page: Page) => page.evaluate(() => document.documentElement.scrollWidth - innerWidth);

async function reviewInJapanese(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const browser = await page.context().newCDPSession(page);
  // The browser's own setting, which unlike a style also moves the layout's breakpoints.
  const scaleText = (scale: number) =>
    browser.send('Page.setFontSizes', { fontSizes: { standard: USUAL_FONT_SIZE * scale } });
  const check = async (look: string) => {
    const soft = expect.configure({ soft: true });
    await soft.poll(() => wordingFaults(page, ALSO_IN_JAPANESE), `${name}-${look}`).toEqual([]);
    await soft.poll(() => overflow(page), `${name}-${look}: sideways overflow`).toBe(0);
    // A picture of the full page would put the text back to its usual size.
    await photograph(page, `${name}-${look}`, look === 'ja');
  };

  await setDeviceLanguage(page, 'ja-JP');
  await check('ja');
  await page.setViewportSize({ ...SIZES.tablet, height: 2 * SIZES.tablet.height });
  await scaleText(2);
  await expect(page.locator('html')).toHaveCSS('font-size', `${2 * USUAL_FONT_SIZE}px`);
  await check('ja-200');
  await scaleText(1);
  await page.setViewportSize(viewport);
  await setDeviceLanguage(page, 'en-US');
}

/**
 * Holds the page to axe in light and dark. It then turns the browser to Japanese, and looks for English, raw keys and
 * clipped text, on a tablet with 200% text too. With SCREENSHOTS set each look is photographed.
 */
export async function review(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page, colorScheme === 'dark' ? 'color-contrast' : undefined);
    await photograph(page, `${name}-${colorScheme}`);
  }
  await reviewInJapanese(page, name);
}
