import type { Page } from '@playwright/test';
import { addDays, toClockTime } from '#domain/time';
import * as places from '../../test/demo/places.ts';
import { createStore, expect, importWaits, setEntry, setLiveCount, test } from '../support/index.ts';
import { doubleTap, tap } from '../support/touch.ts';
import { button, choose, openTab } from './controls.ts';
import { review } from './review.ts';

const { lat: latitude, lon: longitude } = places.NEAR_SHIBUYA;
test.use({ hasTouch: true, permissions: ['geolocation'], geolocation: { latitude, longitude } });

let town: places.Town;
test.beforeAll(async ({ demo }) => {
  town = await places.createTown(demo);
  await places.importUsualWeeks(demo, town.shibuya.code);
});

/** The bars that the chart's numbers run into. */
const coveredBars = (page: Page) =>
  page.evaluate(() => {
    const boxes = (selector: string) =>
      [...document.querySelectorAll(selector)].map((each) => each.getBoundingClientRect());
    const numbers = boxes('[data-testid=bar-count]');
    const isUnder = (bar: DOMRect, { left, right, bottom }: DOMRect) =>
      bar.left < right - 4 && left + 4 < bar.right && bar.top < bottom;
    return boxes('[data-testid^=bar-][data-testid*=":"]').filter((bar) =>
      numbers.some((number) => isUnder(bar, number)),
    ).length;
  });

test('a stormy evening: paused, ended, nobody cutting, and a queue past closing', async ({ page, demo }) => {
  await demo.setClock('2027-01-08T19:10:00+09:00');
  await setLiveCount(demo, town.shibuya, 6);
  await setLiveCount(demo, town.harajuku, 14, 2);
  await setLiveCount(demo, town.uehara, 0, 0);
  await setEntry(demo, [town.shibuya], { state: 'paused', minutes: 30, reason: 'equipment' });
  await setEntry(demo, [town.ebisu], { state: 'ended', reason: 'weather' });
  await page.goto('/app/map');
  await expect(button(page, 'Ebisu, Entry ended for today, Bad weather')).toBeInViewport();
  await doubleTap(page, button(page, 'Shibuya, Entry paused, Equipment trouble'));
  await expect(page.getByText('Last count')).toBeVisible();
  await review(page, 'store-paused');
  await tap(page, button(page, 'Back'));
  await review(page, 'map-bad-day');
  await tap(page, button(page, 'Show only the list'));
  await review(page, 'map-list-bad-day');
  await tap(page, page.getByTestId('store-row').filter({ hasText: /^Harajuku.*Entry may end early/ }));
  await expect(page.getByText(/^Entry may end early: /)).toBeVisible();
  await review(page, 'store-near-closing');

  await page.goto('/app/forecast');
  await expect(page.getByText(/^Entry paused, reopens 19:4\d\. Equipment trouble\.$/)).toBeVisible();
  await review(page, 'forecast-paused');
  await choose(page, 'Store', /^Ebisu/);
  await expect(page.getByText('Entry ended for today')).toBeVisible();
  await review(page, 'forecast-ended');
});

test('Satisfaction leaves a whole row in view, on a small phone too', async ({ page, demo }) => {
  await demo.setClock('2027-01-09T12:00:00+09:00');
  await page.goto('/app/map');
  await openTab(page, 'Satisfaction');
  for (const size of [page.viewportSize()!, { width: 375, height: 667 }, { width: 320, height: 568 }]) {
    await page.setViewportSize(size);
    await expect(page.getByTestId('store-row').first()).toBeInViewport({ ratio: 0.99 });
  }
  await review(page, 'satisfaction-small');
});

test('at an all-night store, a number clears the bars beside it, and quiet times include the day', async ({
  page,
  demo,
}) => {
  await demo.setClock(places.FRIDAY_NOON);
  const store = await createStore(demo, { name: 'All night', lat: 35.69 });
  const usual = [
    ...Array(14).fill(0),
    3,
    4,
    5,
    4,
    4,
    3,
    ...places.USUAL_DAY.map((count) => count + 1),
    4,
    4,
    3,
    3,
    3,
    3,
    1,
    0,
  ];
  const rows = [1, 2, 3].flatMap((weeks) =>
    usual.map((waiting, slot) => ({
      code: store.code,
      time: `${addDays('2027-01-09', -7 * weeks)} ${toClockTime(slot * 30)}`,
      waiting,
    })),
  );
  await importWaits(demo, rows);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`/app/forecast?storeId=${store.id}`);
  await choose(page, 'Date', /^Sat 9 Jan/);
  await expect(button(page, '10:30 1 waiting')).toBeVisible();
  await choose(page, 'Time', '11:30');
  await expect(page.getByTestId('bar-count')).toHaveText(['4', '10']);
  expect(await coveredBars(page)).toBe(0);
  await review(page, 'forecast-all-night');
});
