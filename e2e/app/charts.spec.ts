import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { cornersPicture, EXIF_ORIENTATIONS, pictureDifference, SAME_PICTURE } from '../../test/pictures.ts';
import { expect, sharedData, skipSharedData, test } from '../support/index.ts';
import {
  chartPhoto,
  newChart,
  photoFolder,
  pickFromLibrary,
  saveAs,
  setZones,
  shownPhoto,
  slider,
} from './chartControls.ts';
import { button } from './controls.ts';
import { review } from './review.ts';

const ZONES = { Fringe: 20, Sides: 40, Top: 60, Back: 80 };

const scrollTo = (page: Page, heading: string) =>
  page.getByRole('heading', { name: heading }).evaluate((element) => element.parentElement!.scrollIntoView());

test('acceptance 1: a chart with a camera photo and sliders at 20/40/60/80 reopens the same', async ({
  page,
  context,
  camera,
}) => {
  const scene = await cornersPicture(1280, 720);
  await camera.show(scene);
  await context.grantPermissions(['camera']);
  await page.goto('/app/');
  await expect(page.getByText('No charts yet')).toBeVisible();
  await review(page, 'charts-list-empty');

  await button(page, 'New').click();
  await review(page, 'charts-editor-new');
  await button(page, 'Camera').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await review(page, 'charts-camera');
  await button(page, 'Take photo').click();
  await expect(chartPhoto(page)).toBeVisible();
  await setZones(page, ZONES);
  await saveAs(page, 'My usual');

  await page.reload();
  await button(page, /^Edit My usual/).click();
  for (const [zone, amount] of Object.entries(ZONES)) await expect(slider(page, zone)).toHaveValue(String(amount));
  // The viewfinder is a mirror, and the saved photo is not.
  expect(await pictureDifference(await shownPhoto(page), scene)).toBeLessThan(SAME_PICTURE * 3);
  await scrollTo(page, 'How much off?');
  await review(page, 'charts-editor-zones');
});

test('acceptance 2: with the camera denied, its button is disabled and a Settings link is shown', async ({ page }) => {
  await newChart(page);
  await button(page, 'Camera').click({ force: true });
  await expect(button(page, 'Camera')).toBeDisabled();
  await expect(button(page, 'Library')).toBeEnabled();
  await review(page, 'charts-editor-camera-denied');
  await button(page, 'Settings').click();
  await expect(page.getByText(/allow the permission there/)).toBeVisible();
  await review(page, 'frame-settings-by-hand');
});

test('acceptance 3: Show to stylist fills the screen, and keeps it awake for two minutes', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['screen-wake-lock']);
  await page.addInitScript(() => {
    const locks: WakeLockSentinel[] = [];
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    navigator.wakeLock.request = async (type) => locks[locks.push(await request(type)) - 1]!;
    Object.assign(window, { isAwake: () => locks.some((lock) => !lock.released) });
  });
  const isAwake = () => page.evaluate('isAwake()');
  await newChart(page);
  await pickFromLibrary(page, await cornersPicture());
  await expect(chartPhoto(page)).toBeVisible();
  await setZones(page, ZONES);
  await saveAs(page, 'My usual');

  await page.clock.install();
  await page.reload();
  await button(page, 'Show My usual to stylist').click();
  await page.setViewportSize({ width: 320, height: 568 });
  const readings = [
    'Overall: 50, Some change',
    'Fringe: 20, A little off',
    'Sides: 40, Medium',
    'Top: 60, A lot off',
    'Back: 80, Short',
  ];
  for (const name of readings) await expect(page.getByRole('img', { name })).toBeInViewport({ ratio: 0.99 });
  await expect(chartPhoto(page)).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('tab', { name: 'Chart' })).toBeHidden();
  await page.clock.fastForward('02:00');
  await expect.poll(isAwake).toBe(true);

  await page.mouse.click(160, 420);
  await expect(page.getByRole('heading', { name: 'My charts' })).toBeVisible();
  await expect.poll(isAwake).toBe(false);
});

test('a picture in each Exif orientation comes out upright, small and bare', async ({ page }) => {
  test.skip(skipSharedData);
  await newChart(page);
  for (const orientation of EXIF_ORIENTATIONS) {
    await pickFromLibrary(page, sharedData('photos', `Portrait_${orientation}.jpg`));
    const stored = await shownPhoto(page);
    const { width, height, exif } = await sharp(stored).metadata();
    expect({ orientation, width, height, exif }).toEqual({ orientation, width: 1067, height: 1600, exif: undefined });
    expect(await pictureDifference(stored, sharedData('photos', 'Portrait_1.jpg'))).toBeLessThan(SAME_PICTURE);
    await button(page, 'Remove photo').click();
  }
  await expect.poll(() => photoFolder(page, 'count')).toBe(0);
});

test('the dial turns under a pointer and stops at its ends, and it and the sliders take keys', async ({ page }) => {
  await newChart(page);
  const dial = slider(page, 'Overall');
  await dial.hover();
  const { x, y, width } = (await dial.boundingBox())!;
  const moveTo = (degrees: number) => {
    const radians = (degrees * Math.PI) / 180;
    return page.mouse.move(x + width / 2 + 55 * Math.sin(radians), y + width / 2 - 55 * Math.cos(radians));
  };

  await moveTo(-90);
  await page.mouse.down();
  for (const degrees of [-72, -54, -36]) await moveTo(degrees);
  await expect(dial).toHaveAttribute('aria-valuetext', '70, New shape');
  for (let degrees = 0; degrees <= 270; degrees += 30) await moveTo(degrees);
  await page.mouse.up();
  await expect(dial).toHaveAttribute('aria-valuenow', '100');

  for (const control of [dial, slider(page, 'Sides')]) {
    for (const key of ['Home', 'PageUp', 'PageUp', 'ArrowRight', 'ArrowUp', 'ArrowLeft']) await control.press(key);
    await expect(control).toHaveAttribute('aria-valuetext', /^21, /);
  }
  await button(page, 'Show to stylist').click();
  await expect(page.getByRole('img', { name: 'Overall: 21, Freshen up' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sides: 21, A little off' })).toBeVisible();
  await review(page, 'charts-show-no-photo');
});

test('unsaved edits are asked about, and outlive a reload', async ({ page }) => {
  await newChart(page);
  await setZones(page, { Top: 90 });
  await page.goBack();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await review(page, 'charts-editor-discard');
  await button(page, 'Keep editing').click();

  await page.goto('/app/');
  await expect(page.getByText(/unsaved changes to/)).toBeVisible();
  await review(page, 'charts-list-unsaved');
  await button(page, 'Continue').click();
  await expect(slider(page, 'Top')).toHaveValue('90');
});

test('a file that is no picture, a lost photo and a full device are each explained', async ({ page }) => {
  await newChart(page);
  await pickFromLibrary(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('That photo could not be added');
  await review(page, 'charts-editor-bad-photo');
  await button(page, 'Models').click();
  await expect(page.getByText('No models here')).toBeVisible();
  await review(page, 'charts-models-empty');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'New chart' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pickFromLibrary(page, await cornersPicture());
  await expect(chartPhoto(page)).toBeVisible();
  await saveAs(page, 'Summer');

  await photoFolder(page, 'clear');
  await page.reload();
  await button(page, /^Edit Summer/).click();
  await expect(page.getByText('Photo no longer on this device')).toBeVisible();
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await page.getByLabel('Title', { exact: true }).fill('Winter');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('The chart could not be saved');
  await expect(page.getByLabel('Title', { exact: true })).toHaveValue('Winter');
  await button(page, 'Camera').scrollIntoViewIfNeeded();
  await review(page, 'charts-editor-failed');
});

test('a camera that does not start offers another try', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await newChart(page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await button(page, 'Camera').click();
  await expect(page.getByText('The camera did not start')).toBeVisible();
  await review(page, 'charts-camera-unavailable');
  await page.evaluate(() => Reflect.deleteProperty(navigator.mediaDevices, 'getUserMedia'));
  await button(page, 'Try again').click();
  await expect(button(page, 'Take photo')).toBeEnabled();
});

test('a double tap on Show leaves the chart in front of the stylist', async ({ page }) => {
  await newChart(page);
  await saveAs(page, 'Usual');
  await button(page, 'Show Usual to stylist').dblclick();
  // This waits until it holds still, which it would not while closing.
  await page.getByText('Tap anywhere to close').click({ trial: true });
  await page.mouse.click(160, 420);
  await expect(page.getByText('Tap anywhere to close')).toBeHidden();
});
