import type { Page } from '@playwright/test';
import * as places from '../../test/demo/places.ts';
import { createStore, expect, test } from '../support/index.ts';
import { button, choose, openTab } from './controls.ts';
import { review } from './review.ts';

const HERE = { latitude: places.NEAR_SHIBUYA.lat, longitude: places.NEAR_SHIBUYA.lon };

const markers = (page: Page) => page.locator('[data-marker]');
const rows = (page: Page) => page.getByTestId('store-row').filter({ visible: true });
const row = (page: Page, name: string) => rows(page).filter({ hasText: new RegExp(`^${name}`) });

async function drag(page: Page, right: number) {
  const { x, y, width } = (await page.getByTestId('store-map').boundingBox())!;
  await page.mouse.move(x + width / 2, y + 12);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + 12, { steps: 5 });
  // A drag that is still moving when it is let go carries on.
  await page.waitForTimeout(150);
  await page.mouse.move(x + width / 2 + right, y + 13);
  await page.mouse.up();
}

test('says so when there are no stores, or none could be loaded', async ({ page }) => {
  await page.route('**/stores', (route) => route.abort());
  await page.goto('/app/map');
  await expect(page.getByText('You are offline')).toBeVisible();
  await review(page, 'map-offline-first-time');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('No stores yet')).toBeVisible();
  await review(page, 'map-empty');
});

test.describe('in a town of five stores', () => {
  let town: places.Town;

  test.use({ permissions: ['geolocation'], geolocation: HERE });
  test.beforeAll(async ({ demo }) => {
    town = await places.createTown(demo);
    await places.answerInTown(demo, town);
  });
  test.beforeEach(async ({ demo, page }) => {
    await places.countTown(demo, town);
    await page.goto('/app/map');
  });

  test('pins show the live counts, and the list is nearest first and searchable', async ({ page }) => {
    for (const name of [
      'Shibuya, 2 waiting',
      'Harajuku, 9 waiting',
      'Ebisu, 4 waiting, may be out of date',
      'Ikejiri, Closed',
      'Uehara, No count',
    ]) {
      await expect(button(page, name)).toBeInViewport();
    }
    await expect(page.getByText('Nearest to you first')).toBeVisible();
    await expect(rows(page).first()).toContainText(/^Shibuya500 m/);
    await review(page, 'map-stores');

    await button(page, 'Show only the list').click();
    await expect(markers(page)).toHaveCount(0);
    await review(page, 'map-list');
    await page.getByLabel('Search stores').fill('ＳＥＴＡ ike');
    await expect(rows(page)).toHaveText([/^Ikejiri/]);
    await page.getByLabel('Search stores').fill('Osaka');
    await expect(page.getByText(/^No store matches/)).toBeVisible();
    await review(page, 'map-no-match');
  });

  test('acceptance 12: a count from 20 minutes ago "may be out of date" on Store detail', async ({ page }) => {
    await button(page, 'Ebisu, 4 waiting, may be out of date').click();
    await expect(page.getByText('Updated 11:49 · 20 min ago')).toBeVisible();
    await expect(page.getByText('may be out of date', { exact: true })).toBeVisible();
    await review(page, 'store-stale');

    await button(page, 'Back').click();
    await button(page, 'Shibuya, 2 waiting').press('Enter');
    await expect(page.getByText('Big smile')).toBeVisible();
    await expect(page.getByText('may be out of date', { exact: true })).toHaveCount(0);
    await review(page, 'store');

    await page.goto(`/app/StoreDetail?storeId=${town.ikejiri.id}`);
    await expect(page.getByText('Last count')).toBeVisible();
    await review(page, 'store-closed');
    await page.goto('/app/StoreDetail');
    await expect(page.getByText('This store is no longer listed')).toBeVisible();
    await review(page, 'store-gone');
  });

  test('acceptance 10: a store with 3 matching answers has a grey marker', async ({ page }) => {
    await openTab(page, 'Satisfaction');
    await expect(button(page, 'Shibuya, Big smile')).toBeInViewport();
    await review(page, 'map-satisfaction');

    await choose(page, 'Gender', 'Female');
    const marker = button(page, 'Shibuya, Not enough answers');
    await expect(marker.locator('[aria-hidden]')).toHaveCSS('color', 'rgb(86, 94, 110)');
    await expect(button(page, 'Harajuku, Frown')).toBeVisible();
    await expect(page.getByText(/^Grey: not enough answers/)).toBeVisible();
    await review(page, 'map-satisfaction-filtered');
  });

  test('pans and zooms, keeps its view across the tabs, and comes back to the customer', async ({ page }) => {
    const shibuya = page.locator(`[data-marker="${town.shibuya.id}"]`);
    const left = async () => Math.round((await shibuya.boundingBox())!.x);
    await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();
    await page.waitForTimeout(500);
    const home = await left();

    await drag(page, -80);
    await expect.poll(left).toBe(home - 80);
    await openTab(page, 'Satisfaction');
    await expect(shibuya).toHaveAccessibleName('Shibuya, Big smile');
    expect(Math.abs((await left()) - (home - 80))).toBeLessThanOrEqual(1);

    for (let step = 0; step < 4; step++) await button(page, 'Zoom out').click();
    await button(page, 'Group of 5 stores').click();
    await expect(button(page, 'Group of 5 stores')).toHaveCount(0);
    await button(page, 'Go to my location').click();
    await expect.poll(async () => Math.abs((await left()) - home)).toBeLessThanOrEqual(1);
  });

  test('stores and counts show with their time after a restart with no server', async ({ page }) => {
    await expect(button(page, 'Shibuya, 2 waiting')).toBeVisible();
    await page.waitForTimeout(500);
    await page.route(/\/(stores|live|satisfaction)$/, (route) => route.abort());
    await page.reload();
    await expect(page.getByText(/^Offline\. Last updated/)).toBeVisible();
    await expect(button(page, 'Shibuya, 2 waiting')).toBeVisible();
    await review(page, 'map-offline');
    await row(page, 'Shibuya').click();
    await expect(page.getByText(/^Updated 12:10/)).toBeVisible();
    await review(page, 'store-offline');
  });

  test('without location or a station the stores are by name, and all in view', async ({ page, context }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await page.reload();
    await expect(page.getByText('Sorted by name · Location is not allowed')).toBeVisible();
    await expect(rows(page).first()).toContainText(/^Ebisu/);
    await expect(markers(page)).toHaveCount(5);
    for (const marker of await markers(page).all()) await expect(marker).toBeInViewport({ ratio: 1 });
    await review(page, 'map-no-location');
    await button(page, 'Go to my location').click();
    await expect(button(page, 'Settings')).toBeVisible();
    await review(page, 'map-location-denied');
  });

  test('draws tiles only when the server names an address for them', async ({ page, demo }) => {
    await expect(button(page, 'Shibuya, 2 waiting')).toBeVisible();
    await expect(page.locator('img.leaflet-tile')).toHaveCount(0);
    const mapTiles = { url: `${demo.url}/tiles/{z}/{x}/{y}.png`, attribution: 'Test tiles' };
    await page.route('**/client-config', async (route) =>
      route.fulfill({ json: { ...(await demo.call('GET', '/client-config')), mapTiles } }),
    );
    const tile = page.waitForRequest(/\/tiles\/1\d\/\d+\/\d+\.png$/);
    await page.reload();
    await tile;
    await expect(page.getByText('Test tiles')).toBeVisible();
    // Nothing serves these tiles, and the markers do not depend on them.
    await expect(button(page, 'Shibuya, 2 waiting')).toBeVisible();
  });

  test('stores in one building open as a list', async ({ page, demo }) => {
    const { lat, lon } = town.shibuya;
    await createStore(demo, { name: 'Shibuya Upstairs, by the East Exit of the Station Building', lat, lon });
    await page.reload();
    await button(page, 'Group of 2 stores').click();
    await expect(page.getByRole('dialog').getByTestId('store-row')).toHaveCount(2);
    await review(page, 'map-same-building');
    await page
      .getByRole('dialog')
      .getByText(/^Shibuya Upstairs/)
      .click();
    await expect(page.getByText('No count yet')).toBeVisible();
    await review(page, 'store-no-count');
  });
});

for (const count of [600, 6000]) {
  test(`at most 150 markers are mounted with ${count} stores, at every zoom`, async ({ demo, page }) => {
    await places.importChain(demo, count);
    await page.setViewportSize({ width: 1280, height: 1400 });
    await page.goto('/app/map');
    const mounted = [];
    for (let step = 0; step < 7; step++) {
      await expect(markers(page).first()).toBeAttached();
      mounted.push(await markers(page).count());
      await button(page, 'Zoom in').click();
    }
    expect(Math.max(...mounted)).toBeGreaterThan(50);
    expect(Math.max(...mounted)).toBeLessThanOrEqual(150);
  });
}
