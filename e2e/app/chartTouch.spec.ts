import type { Page } from '@playwright/test';
import { expect, test } from '../support/index.ts';
import { chartPhoto, newChart, saveAs, slider } from './chartControls.ts';
import { button } from './controls.ts';
import { centreOf, doubleTap, drag, swipe, tap, type Spot } from '../support/touch.ts';

test.use({ hasTouch: true, sampleChain: true });

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const amounts = (page: Page) =>
  page.getByRole('slider').evaluateAll((all) => all.map((one) => parseInt(one.ariaValueText!)));

const onDial = ({ x, y }: Spot, degrees: number, radius = 59): Spot => ({
  x: x + radius * Math.sin((degrees * Math.PI) / 180),
  y: y - radius * Math.cos((degrees * Math.PI) / 180),
});

async function trackOf(page: Page, zone: string) {
  await slider(page, zone).evaluate((input) => input.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = (await slider(page, zone).boundingBox())!;
  return (amount: number): Spot => ({ x: x + 15 + ((width - 30) * amount) / 100, y: y + height / 2 });
}

test('a swipe up from the dial or from a slider scrolls the page, and changes nothing', async ({ page }) => {
  await newChart(page);
  const dial = slider(page, 'Overall');
  const top = async () => (await dial.boundingBox())!.y;
  const expectScroll = async (from: Spot, across = 0) => {
    const before = await top();
    await swipe(page, from, { x: across, y: -140 });
    expect(before - (await top())).toBeGreaterThan(80);
  };
  // The hub, the handle while it is at the top, the knob's side and the scale.
  for (const [degrees, radius, across] of [
    [0, 0, 0],
    [0, 59, 0],
    [90, 45, -30],
    [-100, 90, 20],
  ] as const) {
    await dial.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expectScroll(onDial(await centreOf(dial), degrees, radius), across);
  }
  for (const amount of [10, 50]) await expectScroll((await trackOf(page, 'Fringe'))(amount), 25);
  expect(await amounts(page)).toEqual([50, 50, 50, 50, 50]);
  await tap(page, button(page, 'Back'));
  await expect(page.getByText('No charts yet')).toBeVisible();
});

test('a finger turns the dial by its handle in any direction, and drags or taps a slider', async ({ page }) => {
  await newChart(page);
  const dial = slider(page, 'Overall');
  const centre = await centreOf(dial);
  const turnThrough = (...way: number[]) =>
    drag(
      page,
      way.map((degrees) => onDial(centre, degrees)),
    );

  await turnThrough(0, 10, 20, 40, 60, 81);
  await expect(dial).toHaveAttribute('aria-valuenow', '80');
  await turnThrough(81, 90, 100, 108);
  await expect(dial).toHaveAttribute('aria-valuenow', '90');
  await swipe(page, onDial(centre, 108), { y: -200 });
  await expect(dial).toHaveAttribute('aria-valuenow', '90');
  await tap(page, onDial(centre, -54, 90));
  await expect(dial).toHaveAttribute('aria-valuenow', '30');
  expect(await centreOf(dial)).toEqual(centre);
  await doubleTap(page, button(page, 'More change'), 80);
  await expect(dial).toHaveAttribute('aria-valuenow', '40');

  const sides = await trackOf(page, 'Sides');
  await drag(page, [53, 60, 70, 83].map(sides));
  await expect(slider(page, 'Sides')).toHaveValue('80');
  await tap(page, sides(15));
  await expect(slider(page, 'Sides')).toHaveValue('15');
});

for (const gapMs of [80, 280]) {
  test(`two taps ${gapMs} ms apart are one action, wherever the second lands`, async ({ page, context }) => {
    const twice = async (target: Parameters<typeof doubleTap>[1]) => doubleTap(page, target, gapMs);
    await context.grantPermissions(['camera']);
    // With no transition, the next screen is under the finger at once.
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await newChart(page);
    await tap(page, button(page, 'Camera'));
    await twice(button(page, 'Take photo'));
    await expect(chartPhoto(page)).toBeVisible();
    await expect(heading(page, 'New chart')).toBeVisible();

    await tap(page, button(page, 'Models'));
    await twice(button(page, 'Back'));
    await expect(heading(page, 'New chart')).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    const { x, y } = await centreOf(slider(page, 'Overall'));
    await tap(page, button(page, 'Models'));
    for (const tile of [1, 2, 3, 4]) await expect(button(page, new RegExp(`^Model ${tile}: `))).toBeEnabled();
    await twice({ x: x + 90, y });
    await expect(heading(page, 'New chart')).toBeVisible();
    expect(await amounts(page)).toEqual([50, 50, 50, 50, 50]);

    await page.getByLabel('Title', { exact: true }).fill('Usual');
    await twice(button(page, 'Save'));
    await expect(page.getByRole('tab', { name: 'Chart' })).toHaveAttribute('aria-selected', 'true');
    await twice(button(page, 'Show Usual to stylist'));
    await expect(page.getByText('Tap anywhere to close')).toBeVisible();
    await twice({ x: 120, y: 120 });
    await expect(heading(page, 'My charts')).toBeVisible();

    await tap(page, button(page, /^Edit Usual/));
    await twice(button(page, 'Duplicate'));
    await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Usual (copy)');
    await tap(page, button(page, 'Back'));
    const secondRow = button(page, /^Edit Usual \(copy\), /);
    await centreOf(secondRow);
    const row = (await secondRow.boundingBox())!;
    await tap(page, secondRow);
    const remove = await centreOf(button(page, 'Remove photo'));
    expect(remove.y, 'Remove photo lies where the second row was').toBeLessThan(row.y + row.height);
    await tap(page, button(page, 'Back'));
    await twice(remove);
    await expect(button(page, 'Remove photo')).toBeVisible();

    await twice(button(page, 'Delete'));
    await expect(page.getByText('Delete this chart?')).toBeVisible();
    await twice(button(page, 'Delete chart'));
    await expect(heading(page, 'My charts')).toBeVisible();
    await expect(button(page, /^Edit Usual/)).toHaveCount(1);
  });
}

test('Enter that ends Japanese input submits nothing', async ({ page, context }) => {
  await newChart(page);
  const title = page.getByLabel('Title', { exact: true });
  await title.focus();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Input.imeSetComposition', { text: 'いつも', selectionStart: 3, selectionEnd: 3 });
  await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await devtools.send('Input.insertText', { text: 'いつも' });
  // Submitting lets go of the field from a timer, which would run before this one.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await expect(title).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(title).not.toBeFocused();
  await saveAs(page, await title.inputValue());
  await expect(page.getByText('いつも')).toBeVisible();
});
