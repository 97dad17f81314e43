import type { Page } from '@playwright/test';
import { cornersPicture } from '../../test/pictures.ts';
import { expect, test } from '../support/index.ts';
import { chartPhoto, newChart, pickFromLibrary, saveAs } from './chartControls.ts';
import { button, choose } from './controls.ts';
import { review } from './review.ts';

const CHOICES = [
  ['Fringe', 'Leave as it is', '切らない'],
  ['Sides', 'Clipper 6 mm', '刈り上げ6mm'],
  ['Top', '1.5 cm off', '1.5cm切る'],
  ['Back', 'Clipper 12 mm', '刈り上げ12mm'],
  ['Ears', 'Half covered', '半分かける'],
  ['Sideburns', 'Cut straight', 'まっすぐ'],
  ['Neckline', 'Tapered', '刈り上げる'],
  ['Thinning', 'Medium', 'ほどよくすく'],
] as const;
const LONGEST_TITLE = '夏のあいだの短めでさっぱりした髪型'.repeat(4).slice(0, 60);
const LONGEST_NOTE = 'つむじの右側がはねやすいので、短くしすぎないでください。'.repeat(8).slice(0, 200);

const seen = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

test.beforeEach(({ demo }) => demo.asAdmin('PUT', '/operator/chain', { body: { stylistLanguage: 'ja' } }));

async function chooseEverything(page: Page) {
  await expect(button(page, /^Ears, /)).toHaveCount(0);
  await button(page, /^Exact lengths and finish/).click();
  for (const [label, option] of CHOICES) await choose(page, label, option);
}

test('with an English phone and no signal, a chart of select boxes reads wholly in Japanese', async ({
  page,
  context,
}) => {
  await newChart(page);
  await pickFromLibrary(page, await cornersPicture());
  await chooseEverything(page);
  for (const name of ['Two-block (undercut)', 'Mind a cowlick']) await page.getByRole('checkbox', { name }).click();
  await review(page, 'charts-editor-specifics');
  await saveAs(page, '');
  await page.route('**/chain', (route) => route.abort());
  await page.reload();
  await expect(button(page, /^Show /)).toBeVisible();
  await context.setOffline(true);
  await button(page, /^Show /).click();

  for (const [label, english, japanese] of CHOICES) {
    await expect(seen(page, japanese)).toBeInViewport({ ratio: 0.99 });
    await expect(seen(page, `${label}: ${english}`)).toHaveCSS('font-size', '13px');
  }
  for (const request of ['ツーブロック', '生えぐせに注意'])
    await expect(seen(page, request)).toBeInViewport({ ratio: 0.99 });
  // The list stays beneath until the view has faded in.
  await expect(seen(page, 'My charts')).toBeHidden();
  const largerThanCaptions = await page
    .locator('#root :not(:has(*))')
    .filter({ visible: true })
    .evaluateAll((all) =>
      all.filter((text) => parseFloat(getComputedStyle(text).fontSize) > 13).map((text) => text.textContent),
    );
  expect(largerThanCaptions).toContain('この髪型でお願いします');
  expect(largerThanCaptions.join(' ').replace(/[\d.]+[cm]m/g, '')).not.toMatch(/[a-z\d]/i);
  await review(page, 'charts-show-two-languages');

  await page.setViewportSize({ width: 844, height: 390 });
  for (const words of [...CHOICES.map(([, , japanese]) => japanese), 'ツーブロック', '生えぐせに注意'])
    await expect(seen(page, words)).toBeInViewport({ ratio: 0.99 });
  await expect(chartPhoto(page).filter({ visible: true })).toBeInViewport({ ratio: 0.99 });
});

test('a plain chart fits every screen and text size, and no instruction is under 22 px', async ({ page }) => {
  await newChart(page);
  await pickFromLibrary(page, await cornersPicture());
  await expect(chartPhoto(page)).toBeVisible();
  await button(page, 'Show to stylist').click();
  const sizeOf = (text: string) =>
    seen(page, text)
      .last()
      .evaluate((shown) => parseFloat(getComputedStyle(shown).fontSize));

  for (const text of ['100%', '130%', '200%']) {
    await page.evaluate((size) => (document.documentElement.style.fontSize = size), text);
    for (const [width, height] of [
      [320, 568],
      [390, 844],
    ] as const) {
      await page.setViewportSize({ width, height });
      await expect(seen(page, 'Back: Medium')).toBeInViewport({ ratio: 0.99 });
      await expect(chartPhoto(page)).toBeInViewport({ ratio: 0.99 });
      await expect(button(page, /More below/)).toBeHidden();
      for (const instruction of ['少し変える', 'ほどよく切る'])
        expect(await sizeOf(instruction)).toBeGreaterThanOrEqual(22);
      expect(await sizeOf('全体')).toBeGreaterThanOrEqual(18);
    }
  }
});

test('the longest title and note fit 390 × 844, a smaller screen says that there is more, and a wide photo is wide', async ({
  page,
}) => {
  await newChart(page);
  await pickFromLibrary(page, await cornersPicture(1200, 800));
  await expect(chartPhoto(page)).toBeVisible();
  await button(page, 'Show to stylist').click();
  await expect.poll(async () => (await chartPhoto(page).boundingBox())?.width).toBe(358);
  expect((await chartPhoto(page).boundingBox())!.height).toBeGreaterThan(230);
  await review(page, 'charts-show-wide-photo');
  await button(page, 'Close').click();

  await chooseEverything(page);
  await page.getByLabel('Note for the stylist').fill(LONGEST_NOTE);
  await saveAs(page, LONGEST_TITLE);
  await button(page, /^Show /).click();
  // What is left of 844 between an iPhone's status bar and home bar.
  for (const height of [763, 844]) {
    await page.setViewportSize({ width: 390, height });
    await expect(page.getByRole('heading', { name: LONGEST_TITLE })).toBeInViewport({ ratio: 0.99 });
    await expect(seen(page, LONGEST_NOTE)).toBeInViewport({ ratio: 0.99 });
    await expect(button(page, /More below/)).toBeHidden();
  }
  await review(page, 'charts-show-longest');

  await page.setViewportSize({ width: 320, height: 568 });
  const more = button(page, /下に続きます\s*More below/);
  await expect(more).toBeVisible();
  await expect(async () => {
    if (await more.isVisible()) await more.click({ timeout: 5000 });
    await expect(seen(page, LONGEST_NOTE)).toBeInViewport({ ratio: 0.99, timeout: 1000 });
  }).toPass();
  await expect(button(page, /More below/)).toBeHidden();
});
