import type { Page } from '@playwright/test';
import { PALETTES } from '#domain/palette';
import * as places from '../../test/demo/places.ts';
import { expect, skipSharedData, test } from '../support/index.ts';
import { button, choose, openTab, untilAt } from './controls.ts';
import { review } from './review.ts';
import { tap } from '../support/touch.ts';

const { NEAR_SHIBUYA, USUAL_DAY, slotTime } = places;

test.use({
  hasTouch: true,
  permissions: ['geolocation'],
  geolocation: { latitude: NEAR_SHIBUYA.lat, longitude: NEAR_SHIBUYA.lon },
});

const bar = (page: Page, time: string, waiting: number) =>
  page.getByRole('img', { name: new RegExp(`^${time}, about ${waiting} waiting, likely`) });

const rgb = (hex: string) => `rgb(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')})`;

test.describe('in a town of five stores', () => {
  test.beforeAll(async ({ demo }) => {
    const town = await places.createTown(demo);
    await places.importUsualWeeks(demo, town.shibuya.code, [1, 2, 5]);
    await places.keepHoliday(demo, town.shibuya);
    await places.countTown(demo, town);
  });

  test.beforeEach(async ({ demo, page }) => {
    await demo.setClock(places.FRIDAY_NOON);
    await page.goto('/app/forecast');
    await expect(button(page, 'Store, Shibuya')).toBeVisible();
  });

  test('acceptance 5: next Tuesday shows the slot medians, with the chosen slot highlighted', async ({ page }) => {
    await choose(page, 'Date', 'Tue 12 Jan');
    await choose(page, 'Time', '17:30');
    for (const [slot, median] of USUAL_DAY.entries()) await expect(bar(page, slotTime(slot), median)).toBeVisible();

    await expect(page.getByRole('img', { name: /, chosen$/ })).toHaveAccessibleName(/^17:30, about 9 waiting/);
    await expect(page.getByTestId('bar-17:30')).toHaveCSS('background-color', rgb(PALETTES.light.accent));
    await expect(page.getByTestId('bar-17:00')).toHaveCSS('background-color', rgb(PALETTES.light.ink));
    const heightAt = async (time: string) => (await page.getByTestId(`bar-${time}`).boundingBox())!.height;
    expect((await heightAt('17:30')) / (await heightAt('11:30'))).toBeCloseTo(9 / 3, 1);
    await review(page, 'forecast');
  });

  test('starts at the running slot, and a bar or a quiet time chooses another', async ({ page }) => {
    await expect(button(page, 'Time, Now')).toBeVisible();
    await expect(page.getByText('Quietest times left today')).toBeVisible();
    await review(page, 'forecast-today');
    await tap(page, bar(page, '11:00', 2));
    await expect(button(page, 'Time, Now')).toBeVisible();
    await tap(page, bar(page, '17:00', 7));
    await expect(button(page, 'Time, 17:00')).toBeVisible();
    await button(page, '14:30 1 waiting').press('Enter');
    await expect(page.getByTestId('queue-count')).toContainText(/14:30.*Quiet.*1.*person waiting/);

    await choose(page, 'Date', 'Mon 11 Jan, Public holiday');
    await expect(page.getByText(/is a public holiday/)).toBeVisible();
    await review(page, 'forecast-holiday');
    await page.setViewportSize({ width: 320, height: 568 });
    await expect(button(page, 'Live count on the map')).toBeInViewport({ ratio: 1 });
  });

  test('the store stays once it has been touched, though the position is then lost', async ({ page, context }) => {
    await tap(page, button(page, /^Date, /));
    await context.clearPermissions();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await tap(page, page.getByRole('radio', { name: /^Sat 9 Jan/ }));
    await tap(page, button(page, 'Store, Shibuya'));
    await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Ebisu/);
    await page.getByLabel('Search', { exact: true }).fill('shibuya dogenzaka');
    await expect(page.getByRole('radio')).toHaveText([/^Shibuya/]);
  });

  test('says when there is too little history, and when the store is closed', async ({ page, demo }) => {
    await button(page, 'Store, Shibuya').click();
    await review(page, 'forecast-store-select');
    await page.getByLabel('Search', { exact: true }).fill('setagaya');
    await page.getByRole('radio', { name: /^Ikejiri/ }).click();
    await expect(page.getByText('Not enough data for this store')).toBeVisible();
    await review(page, 'forecast-not-enough-data');
    await choose(page, 'Date', 'Fri 8 Jan, Today · Closed');
    await expect(page.getByText('Closed on Fri 8 Jan')).toBeVisible();
    await review(page, 'forecast-closed');
    await choose(page, 'Store', /^Shibuya/);
    await demo.setClock('2027-01-08T20:05:00+09:00');
    await expect(page.getByText('Closed for the rest of today')).toBeVisible();
    await review(page, 'forecast-day-over');
  });

  test('says when it is offline or has failed, and recovers', async ({ page, context }) => {
    await expect(bar(page, '12:00', 6)).toBeVisible();
    await context.setOffline(true);
    await choose(page, 'Date', 'Tue 12 Jan');
    await expect(page.getByText('Forecast unavailable offline')).toBeVisible();
    await review(page, 'forecast-offline');

    await page.route('**/forecast?*', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
    await context.setOffline(false);
    await expect(page.getByText('This did not load')).toBeVisible();
    await review(page, 'forecast-failed');
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(bar(page, '17:30', 9)).toBeVisible();
  });

  test('links to the live count on the map, and Store detail links back', async ({ page }) => {
    await choose(page, 'Store', /^Harajuku/);
    await button(page, 'Live count on the map').click();
    await expect(button(page, /^Harajuku, 9 waiting, About/)).toBeInViewport();
    await review(page, 'map-chosen-store');

    await openTab(page, 'Satisfaction');
    await openTab(page, 'Forecast');
    await openTab(page, 'Map');
    await expect(page.getByRole('tab', { name: 'Satisfaction' })).toHaveAttribute('aria-selected', 'true');

    await page.getByTestId('store-row').filter({ hasText: 'Uehara' }).last().click();
    await button(page, 'Forecast for this store').click();
    await expect(button(page, 'Store, Uehara')).toBeVisible();
    await untilAt(page, 'forecast');
    await page.reload();
    await expect(button(page, 'Store, Uehara')).toBeVisible();
  });
});

test('a real history goes in through the import route, and its forecast shows', async ({ demo, page }) => {
  test.skip(skipSharedData, 'The public data sets are absent');
  const medians = await places.importGyms(demo, 'G07', 2);
  expect(medians.size).toBeGreaterThan(20);

  await page.goto('/app/forecast');
  await choose(page, 'Store', /^Gym G07/);
  await choose(page, 'Date', 'Tue 3 Feb, Tomorrow');
  await choose(page, 'Time', '18:00');
  for (const [time, median] of medians) await expect(bar(page, time, median)).toBeVisible();
  await expect(page.getByRole('img', { name: /waiting, likely/ })).toHaveCount(medians.size);
  await review(page, 'forecast-real-history');
});
