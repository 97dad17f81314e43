import type { Page } from '@playwright/test';
import * as places from '../../test/demo/places.ts';
import { setLiveCount } from '../../test/demo/index.ts';
import { createStore, expect, test } from '../support/index.ts';
import { button, choose, openTab } from './controls.ts';
import { review } from './review.ts';
import { storedRow } from './storage.ts';
import { centreOf, doubleTap, swipe, tap } from '../support/touch.ts';

const HERE = { latitude: places.NEAR_SHIBUYA.lat, longitude: places.NEAR_SHIBUYA.lon };

const markers = (page: Page) => page.locator('[data-marker]');
const rows = (page: Page) => page.getByTestId('store-row').filter({ visible: true });
const row = (page: Page, name: string) => rows(page).filter({ hasText: new RegExp(`^${name}`) });

/** Beside the update time on Store detail. The rows under that screen have the same words. */
const staleBadge = (page: Page) =>
  page
    .getByText(/^Updated \d+:\d+/)
    .locator('..')
    .getByText('may be out of date', { exact: true });

async function pan(page: Page, right: number) {
  const { x, y, width } = (await page.getByTestId('store-map').boundingBox())!;
  await swipe(page, { x: x + width / 2, y: y + 12 }, { x: right });
}

async function untilCentredOnOrigin(page: Page) {
  const middleOf = async (selector: string) => {
    const { x, width } = (await page.locator(selector).boundingBox())!;
    return x + width / 2;
  };
  await expect
    .poll(async () => Math.abs((await middleOf('[data-marker=origin]')) - (await middleOf('.store-map'))))
    .toBeLessThan(2);
}

/** The pairs that overlap among the map's names and buttons, and of names with pins. */
const overlaps = (page: Page) =>
  page.getByTestId('store-map').evaluate((map) => {
    const view = map.querySelector('.store-map')!.getBoundingClientRect();
    const names = [...map.querySelectorAll('[data-testid=pin-name]')].filter((name) => name.textContent);
    const heads = [...map.querySelectorAll('[data-testid=pin-name]')].map(
      (name) => name.parentElement!.firstElementChild!,
    );
    const cross = (a: DOMRect, b: DOMRect) =>
      a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1;
    return [
      ...names.flatMap((name) =>
        [...names, ...heads]
          .filter((other) => other !== name && cross(name.getBoundingClientRect(), other.getBoundingClientRect()))
          .map((other) => `${name.textContent} and ${other.textContent}`),
      ),
      ...[...map.querySelectorAll('button')]
        .filter((control) => cross(control.getBoundingClientRect(), view))
        .map((control) => `${control.ariaLabel} and the map`),
    ];
  });

test.use({ hasTouch: true });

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
    await places.importUsualWeeks(demo, town.shibuya.code, places.EVERY_DAY);
    await places.keepHoliday(demo, town.shibuya);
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

  test('by touch: the soonest cut, its next two hours and a star', async ({ page, demo }) => {
    await demo.setClock('2027-01-08T12:40:00+09:00');
    await setLiveCount(demo, town.shibuya, 7, 3);
    await setLiveCount(demo, town.harajuku, 0);
    await page.reload();
    await doubleTap(page, page.getByRole('checkbox', { name: 'Soonest cut first' }));
    await expect(page.getByText('Soonest cut first, walking from here')).toBeVisible();
    await expect(row(page, 'Shibuya')).toContainText(/8 min walk.*Cut in about \d+ min.*About \d+–\d+ min7 waiting/);
    await review(page, 'map-soonest');

    await doubleTap(page, button(page, 'Shibuya, 7 waiting'));
    await expect(page.getByText(/^Better at 1[34]:[03]0/)).toBeVisible();
    await doubleTap(page, button(page, 'Star this store'));
    await review(page, 'store-outlook');
    await doubleTap(page, button(page, 'Back'));
    await expect(button(page, /^Shibuya, 7 waiting, About/)).toBeVisible();
    await expect(rows(page).first()).toContainText(/^Shibuya.*Starred/);

    await demo.setClock('2027-01-08T19:45:00+09:00');
    await page.reload();
    await expect(button(page, 'Shibuya, Entry closed')).toBeVisible();
    await tap(page, page.getByRole('checkbox', { name: 'Soonest cut first' }));
    await expect(button(page, 'Show all stores')).toBeVisible();
    await review(page, 'map-soonest-none');
    await setLiveCount(demo, town.shibuya, 0, null);
  });

  test('the next two hours say when they did not load, and give each kind of advice', async ({ page, demo }) => {
    const live = await demo.call('GET', `/stores/${town.harajuku.id}/live`);
    let reply: object = { status: 502 };
    await page.route('**/outlook', (route) => route.fulfill(reply));
    await button(page, 'Harajuku, 9 waiting').click();
    await expect(page.getByText('The next two hours did not load.')).toBeVisible();
    await review(page, 'store-outlook-failed');

    for (const [name, waiting, advice] of [
      ['better', 3, 'Better at 12:30: about 3 waiting, against 9 now.'],
      ['empty', 0, 'Better at 12:30: probably no queue, against 9 waiting now.'],
      ['busier', 14, 'Best to go now: about 14 waiting by 12:30.'],
      ['no-better', 9, 'No later time looks clearly better.'],
    ] as const) {
      const slot = { waiting, low: Math.max(0, waiting - 1), high: waiting + 1 };
      reply = { json: { live, slots: ['12:30', '13:00', '13:30', '14:00'].map((time) => ({ time, ...slot })) } };
      await page.reload();
      await expect(page.getByText(advice)).toBeVisible();
      await review(page, `store-outlook-${name}`);
    }
  });

  test('acceptance 12: a count from 20 minutes ago "may be out of date" on Store detail', async ({ page, demo }) => {
    await button(page, 'Ebisu, 4 waiting, may be out of date').click();
    await expect(page.getByText('Updated 11:49 · 20 min ago')).toBeVisible();
    await expect(staleBadge(page)).toBeVisible();
    await review(page, 'store-stale');

    await button(page, 'Back').click();
    await button(page, 'Shibuya, 2 waiting').press('Enter');
    await expect(page.getByText('Big smile')).toBeVisible();
    await expect(staleBadge(page)).toHaveCount(0);
    await review(page, 'store');

    await page.goto(`/app/StoreDetail?storeId=${town.ikejiri.id}`);
    await expect(page.getByText('Last count')).toBeVisible();
    await review(page, 'store-closed');
    await demo.setClock('2027-01-09T10:05:00+09:00');
    await page.reload();
    await expect(page.getByText('No count since opening')).toBeVisible();
    await review(page, 'store-before-opening');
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
    await tap(page, button(page, 'What the faces mean'));
    await expect(page.getByText(/^Grey: not enough answers/)).toBeVisible();
    await review(page, 'satisfaction-legend');
    await tap(page, button(page, 'Close'));
    await choose(page, 'Age', 'Under 10');
    await choose(page, 'Style', 'Medium');
    await review(page, 'map-satisfaction-filtered');
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(button(page, 'Age, Under 10').getByText('Under 10')).toHaveCSS('height', '22px');
  });

  test('pans and zooms, keeps its view across the tabs, and comes back to the customer', async ({ page }) => {
    const shibuya = page.locator(`[data-marker="${town.shibuya.id}"]`);
    const left = async () => Math.round((await shibuya.boundingBox())!.x);
    await expect(page.getByRole('img', { name: 'Your location' })).toBeVisible();
    await untilCentredOnOrigin(page);
    await centreOf(shibuya);
    const home = await left();

    await pan(page, -80);
    // The browser keeps the first pixels of a swipe, to tell it from a tap.
    const panned = await left();
    expect(home - panned).toBeGreaterThan(55);
    expect(home - panned).toBeLessThanOrEqual(80);
    await openTab(page, 'Satisfaction');
    await expect(shibuya).toHaveAccessibleName('Shibuya, Big smile');
    await expect.poll(async () => Math.abs((await left()) - panned)).toBeLessThanOrEqual(1);

    // The first view is fitted to the map, which is shorter on this tab.
    await openTab(page, 'Stores');
    for (let step = 0; step < 4; step++) await button(page, 'Zoom out').click();
    await button(page, 'Group of 5 stores').click();
    await expect(button(page, 'Group of 5 stores')).toHaveCount(0);
    await button(page, 'Go to my location').click();
    await expect.poll(async () => Math.abs((await left()) - home)).toBeLessThanOrEqual(1);
  });

  test('stores and counts show with their time after a restart with no server', async ({ page }) => {
    await expect(button(page, 'Shibuya, 2 waiting')).toBeVisible();
    for (const key of ['copy/stores', 'copy/live', 'clock.1'])
      await expect.poll(() => storedRow(page, key)).toBeTruthy();
    await page.route(/\/(stores|live|satisfaction)$/, (route) => route.abort());
    await page.reload();
    await expect(page.getByText(/^Offline\. Last updated/)).toBeVisible();
    await expect(button(page, 'Shibuya, 2 waiting')).toBeVisible();
    await review(page, 'map-offline');
    await row(page, 'Shibuya').click();
    await expect(page.getByText(/^Updated 12:10/)).toBeVisible();
    await review(page, 'store-offline');
  });

  test('without location or a station the stores are by name and all in view, until a station is saved', async ({
    page,
    context,
  }) => {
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

    // A station that is saved after the map was moved is where it and Forecast then start from.
    await tap(page, button(page, 'Cancel'));
    await pan(page, -120);
    await openTab(page, 'Forecast');
    await choose(page, 'Store', /^Ikejiri/);
    await openTab(page, 'Me');
    await tap(page, button(page, /^Nearest station/));
    await page.getByLabel('Station name').fill('Shibuya');
    await tap(page, button(page, 'Search'));
    await tap(page, button(page, /^Shibuya.*Japan/));
    await tap(page, button(page, 'Save'));
    await openTab(page, 'Forecast');
    await expect(button(page, 'Store, Shibuya')).toBeVisible();
    await openTab(page, 'Map');
    await untilCentredOnOrigin(page);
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

test.describe('in a crowded chain', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 35.68, longitude: 139.7 } });
  test.beforeAll(({ demo }) => places.importChain(demo, 600));

  test('no name covers another or a pin, and no button covers the map', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.goto('/app/map');
    for (let step = 0; step < 3; step++) {
      await expect(page.getByTestId('pin-name').filter({ hasText: 'Store' }).first()).toBeAttached();
      await expect.poll(() => overlaps(page)).toEqual([]);
      await button(page, 'Zoom out').click();
    }
  });

  test('a search can be left at once without a fault, and clearing it brings the map back', async ({ page }) => {
    await page.goto('/app/map');
    await expect(page.getByText('Nearest to you first')).toBeVisible();
    // On a slow phone, rows leave the list before their size has been reported.
    await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
    for (const query of ['S', 'Store 599']) await page.getByLabel('Search stores').fill(query);
    await rows(page).first().dispatchEvent('click', { clientX: 200, clientY: 400 });
    await tap(page, button(page, 'Back'));
    await tap(page, button(page, 'Clear the search'));
    await expect(markers(page).first()).toBeVisible();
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
