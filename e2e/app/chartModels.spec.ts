import { expect, holdRequests, test } from '../support/index.ts';
import { chartPhoto, newChart, photoFolder, saveAs, setZones, slider } from './chartControls.ts';
import { button, choose } from './controls.ts';
import { review } from './review.ts';

test.use({ sampleChain: true });

test('acceptance 4: offline, the model picker says "Models unavailable offline"', async ({ page, context }) => {
  await newChart(page);
  await context.setOffline(true);
  await button(page, 'Models').click();
  await expect(page.getByText('Models unavailable offline')).toBeVisible();
  await review(page, 'charts-models-offline');
  await context.setOffline(false);
  await expect(button(page, /^Model 1: /)).toBeEnabled();
});

test('a picked model stays on its chart, and on a duplicate, with no connection', async ({ page, context }) => {
  await newChart(page);
  await setZones(page, { Fringe: 10, Sides: 15, Top: 10, Back: 25 });
  await saveAs(page, 'Just the ends, and a title that is long enough to wrap');
  await expect(page.getByText('Chart saved')).toBeHidden();
  await button(page, 'New').click();
  await button(page, 'Models').click();
  await expect(button(page, /^Model 4: /)).toBeEnabled();
  await review(page, 'charts-models');
  await choose(page, 'Gender', 'Male');
  await choose(page, 'Length', 'Short');
  await button(page, 'Model 1: Short, Male').click();
  await expect(chartPhoto(page)).toBeVisible();

  await context.setOffline(true);
  await slider(page, 'Overall').press('PageUp');
  await setZones(page, { Fringe: 35, Sides: 85, Top: 45, Back: 70 });
  await page.getByLabel('Note for the stylist').fill('Parting on my left. Please keep the sideburns.');
  await saveAs(page, 'My usual');
  await expect(page.getByText('Chart saved')).toBeHidden();
  await button(page, /^Edit My usual/).click();
  await expect(chartPhoto(page)).toBeVisible();
  await review(page, 'charts-editor');
  await button(page, 'Duplicate').click();
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('My usual (copy)');
  await review(page, 'charts-editor-details');
  await button(page, 'Back').click();
  await review(page, 'charts-list');

  await button(page, /^Edit My usual, /).click();
  await button(page, 'Delete').click();
  await review(page, 'charts-editor-delete');
  await button(page, 'Delete chart').click();
  await expect.poll(() => photoFolder(page, 'count')).toBe(1);
  await button(page, 'Show My usual (copy) to stylist').click();
  await expect(chartPhoto(page)).toBeVisible();
  await expect(page.getByText('Chart deleted')).toBeHidden();
  await review(page, 'charts-show');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByText(/keep the sideburns/)).toBeInViewport({ ratio: 0.99 });
});

test('a model whose picture fails gets a placeholder tile, which tries again', async ({ page }) => {
  await page.route('**/v0/b/**', (route) => route.fulfill({ status: 404 }));
  await newChart(page);
  await button(page, 'Models').click();
  const tile = button(page, /^Model 1: .*No picture/);
  await expect(tile).toBeVisible();
  await review(page, 'charts-models-no-pictures');
  await page.unrouteAll();
  await tile.click();
  await expect(button(page, /^Model 1: [^.]*$/).locator('img')).toBeAttached();
});

test('a tile says so when storage gives 503 or its picture hangs, and a tap tries again', async ({ page }) => {
  await page.clock.install();
  // Storage's SDK goes on trying by itself, so the first attempt must get no picture either.
  const release = await holdRequests(page, /alt=media(?!.*attempt=2)/);
  await page.route('**/v0/b/**', (route) => route.fulfill({ status: 503 }));
  await newChart(page);
  await button(page, 'Models').click();
  const tile = button(page, /^Model 1: /);
  await expect(tile.getByRole('progressbar', { includeHidden: true })).toBeVisible();
  await page.clock.fastForward(8000);
  await expect(tile).toContainText('No picture');

  await page.unroute('**/v0/b/**');
  await Promise.all([page.waitForRequest(/alt=media.*attempt=1/), tile.click()]);
  await expect(tile).not.toContainText('No picture');
  await page.clock.fastForward(8000);
  await expect(tile).toContainText('No picture');
  await tile.click();
  await expect(tile.locator('img')).toHaveJSProperty('complete', true);
  await expect(tile.locator('img')).toHaveAttribute('src', /attempt=2/);
  release();
  await tile.click();
  await expect(chartPhoto(page)).toBeVisible();
});
