import type { Page } from '@playwright/test';
import { expect, test } from '../support/index.ts';
import { setDeviceLanguage, wordingFaults } from '../support/wording.ts';
import { button, choose, openTab, untilAt } from './controls.ts';
import { review } from './review.ts';

async function saveChart(page: Page, title: string) {
  await button(page, 'New').first().click();
  await page.getByLabel('Title').fill(title);
  await button(page, 'Save').click();
  await expect(page.getByText('Chart saved')).toBeVisible();
  await untilAt(page, '');
}

test('a screen that throws offers a way back, and the unsaved edit is still there', async ({ page }) => {
  await page.route('**/models*', (route) => route.fulfill({ json: { models: [null] } }));
  await page.goto('/app/');
  await button(page, 'New').first().click();
  await page.getByLabel('Title').fill('Half done');
  await button(page, 'Models').click();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await review(page, 'frame-crash');
  await button(page, 'Go to my charts').click();
  await button(page, 'Continue').click();
  await expect(page.getByLabel('Title')).toHaveValue('Half done');
});

test('two tabs do not write over each other’s charts', async ({ page, context }) => {
  const other = await context.newPage();
  await Promise.all([page.goto('/app/'), other.goto('/app/')]);
  await saveChart(page, 'From the first tab');
  await expect(other.getByText('From the first tab')).toBeVisible();
  await saveChart(other, 'From the second tab');

  await page.goto('/app/');
  await expect(button(page, /^Edit From the (first|second) tab/)).toHaveCount(2);
});

test('unreadable charts stop the app until they are set aside', async ({ page }) => {
  await page.goto('/app/');
  await saveChart(page, 'Soon unreadable');
  await page.goto('/healthz');
  await page.evaluate(async () => {
    const database = await new Promise<IDBDatabase>((opened) => {
      const request = indexedDB.open('haircut-salon');
      request.onsuccess = () => opened(request.result);
    });
    const name = database.objectStoreNames[0]!;
    const write = database.transaction(name, 'readwrite');
    write.objectStore(name).put('{"version":1,"da', 'charts.1');
    await new Promise((done) => (write.oncomplete = done));
  });

  await page.goto('/app/');
  await expect(page.getByText('Your saved data did not open')).toBeVisible();
  await review(page, 'frame-storage-failed');
  await button(page, 'Start fresh').click();
  await review(page, 'frame-question');
  await button(page, 'Set aside').click();
  await expect(page.getByText('No charts yet')).toBeVisible();
});

test('tabs have addresses, and the browser’s back button leaves a pushed screen', async ({ page }) => {
  await page.goto('/app/');
  await openTab(page, 'Me');
  await untilAt(page, 'me');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Me' })).toHaveAttribute('aria-selected', 'true');

  await openTab(page, 'Chart');
  await button(page, 'New').first().click();
  await expect(page.getByLabel('Title')).toBeVisible();
  await untilAt(page, 'ChartEditor');
  await page.goBack();
  await expect(page.getByText('No charts yet')).toBeVisible();

  await page.goto('/app/no-such-screen');
  await expect(page.getByText('No charts yet')).toBeVisible();
});

test('a select box works by keyboard, and gives the focus back', async ({ page }) => {
  await page.goto('/app/me');
  await choose(page, 'Gender', 'Male');
  await button(page, 'Gender, Male').focus();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: 'Male', exact: true })).toBeChecked();
  await review(page, 'frame-select');
  await button(page, 'Close').focus();
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('radio', { name: 'Female' })).toBeFocused({ timeout: 200 });
  }).toPass();
  await page.keyboard.press('Space');
  await expect(button(page, 'Gender, Female')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a title keeps its descenders, and a toast is a band and no button', async ({ page }) => {
  await page.goto('/app/');
  await saveChart(page, 'Shaggy pixie');
  await expect(page.getByRole('status').filter({ hasText: 'Chart saved' })).toHaveCSS('width', '390px');
  for (const title of ['My charts', 'Shaggy pixie']) {
    const hidden = await page.getByText(title).evaluate((text) => text.scrollHeight - text.clientHeight);
    expect({ title, hidden }).toEqual({ title, hidden: 0 });
  }
  await review(page, 'frame-toast');
});

test('the review in Japanese does find English, a raw key and clipped text', async ({ page }) => {
  await page.goto('/app/');
  await expect(page.getByText('No charts yet')).toBeVisible();
  await setDeviceLanguage(page, 'ja-JP');
  await page.getByText('カルテはまだありません').evaluate((title) => {
    title.style.cssText = 'width: 40px; overflow: hidden; white-space: nowrap';
    title.after('charts.list.empty');
    title.ariaLabel = 'Nothing here';
  });
  expect(await wordingFaults(page)).toEqual([
    'English: charts.list.empty',
    'English: Nothing here',
    'Clipped: カルテはまだありません',
  ]);
});
