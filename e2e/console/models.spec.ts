import type { Page, Route } from '@playwright/test';
import sharp from 'sharp';
import { expect, test, uploadModel } from '../support/index.ts';
import { button, field, heading, loseNextReply, signIn, SIZES, tab } from './console.ts';
import { chooseFiles } from './files.ts';
import { review } from './review.ts';

test.use({ demoPerTest: true, builds: { app: true, console: true } });

/** Stored on its side, as a phone saves a portrait: it is 300 × 400 once upright. */
async function photo(name: string, background: string) {
  const sideways = sharp({ create: { width: 400, height: 300, channels: 3, background } });
  return { name, mimeType: 'image/jpeg', buffer: await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer() };
}

const gallery = (page: Page) => page.getByRole('region', { name: 'Models' }).getByRole('listitem');
const queued = (page: Page, name: string) => page.getByRole('listitem', { name });

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport });

    test('several pictures are tagged and uploaded, and a bad one holds up no other', async ({ page, demo }) => {
      await signIn(page, demo, 'models');
      await expect(heading(page, 'No models yet')).toBeVisible();
      await review(page, `models-empty-${size}`);

      const note = { name: 'note.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
      await chooseFiles(page, 'Choose pictures', [
        await photo('bob.jpg', 'tan'),
        note,
        await photo('crop.jpg', 'teal'),
      ]);
      await button(page, 'Upload 3 pictures').click();
      await expect(page.getByText('Choose a gender and a length')).toHaveCount(3);

      await field(page, 'Gender for all').selectOption('Female');
      await field(page, 'Length for all').selectOption('Medium');
      await field(queued(page, 'crop.jpg'), 'Length').selectOption('Short');
      await review(page, `models-queue-${size}`);
      await button(page, 'Upload 3 pictures').click();
      await expect(gallery(page)).toHaveCount(2);
      await expect(queued(page, 'note.jpg')).toContainText('not a JPEG');
      expect((await demo.call('GET', '/models')).models).toMatchObject([{ length: 'short' }, { length: 'medium' }]);

      await tab(page, 'Stores').click();
      await button(page, 'Keep editing').click();
      await button(page, 'Remove note.jpg').click();
      await button(gallery(page).first(), 'Deactivate').click();
      await field(gallery(page).last(), 'Gender').selectOption('Male');
      await expect.poll(async () => (await demo.call('GET', '/models')).models).toMatchObject([{ gender: 'male' }]);
      await review(page, `models-gallery-${size}`);

      await field(page, 'Filter by status').selectOption('Deactivated');
      await expect(gallery(page).getByRole('img', { name: 'Cut model' })).toHaveAccessibleName(
        'Cut model: Female, Short',
      );
    });
  });
}

test('a tag that was not saved goes back, and says so', async ({ page, demo, context }) => {
  await uploadModel(demo, (await photo('a.jpg', 'tan')).buffer, { gender: 'male', length: 'short' });
  await signIn(page, demo, 'models');
  await expect(gallery(page)).toHaveCount(1);
  await context.setOffline(true);
  await field(gallery(page), 'Length').selectOption('Long');

  await expect(gallery(page).getByRole('alert')).toContainText('Not saved');
  await expect(field(gallery(page), 'Length')).toHaveValue('short');
});

test('an uploaded model reaches the app’s picker, upright', async ({ page, demo }) => {
  await signIn(page, demo, 'models');
  await chooseFiles(page, 'Choose pictures', await photo('bob.jpg', 'tan'));
  await field(page, 'Gender').selectOption('Female');
  await field(page, 'Length').selectOption('Long');
  await button(page, 'Upload 1 picture').click();
  await expect(gallery(page)).toHaveCount(1);
  await expect(queued(page, 'bob.jpg')).toBeHidden();

  await page.goto('/app/');
  await button(page, 'New').click();
  await button(page, 'Models').click();
  const picture = button(page, 'Model 1: Long, Female').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 300);
  await expect(picture).toHaveJSProperty('naturalHeight', 400);
});

test('a double click retires one model, which keeps its place with an undo', async ({ page, demo, context }) => {
  for (const colour of ['tan', 'teal']) {
    await uploadModel(demo, (await photo('a.jpg', colour)).buffer, { gender: 'male', length: 'short' });
  }
  const inApp = async () => (await demo.call('GET', '/models')).models.length;
  await signIn(page, demo, 'models');
  await field(page, 'Filter by status').selectOption('In the app');
  await button(gallery(page).first(), 'Deactivate').dblclick();
  await expect(gallery(page).getByRole('button')).toHaveText(['Undo', 'Deactivate']);
  await expect.poll(inApp).toBe(1);
  await button(page, 'Undo').click();
  await expect.poll(inApp).toBe(2);

  await context.setOffline(true);
  await button(gallery(page).last(), 'Deactivate').click();
  await expect(gallery(page).last().getByRole('alert')).toContainText('Not saved');
  await expect(gallery(page).getByRole('button')).toHaveText(['Deactivate', 'Deactivate']);
});

test('a lost reply adds no second model, and discarding an upload stops the rest', async ({ page, demo }) => {
  const queue = async (...colours: string[]) => {
    const photos = await Promise.all(colours.map((colour) => photo(`${colour}.jpg`, colour)));
    await chooseFiles(page, 'Choose pictures', photos);
    await field(page, 'Gender for all').selectOption('Female');
    await field(page, 'Length for all').selectOption('Long');
  };
  const inApp = async () => (await demo.call('GET', '/models')).models.length;
  await signIn(page, demo, 'models');
  await queue('tan', 'teal');
  await loseNextReply(page, '/operator/models');
  await button(page, 'Upload 2 pictures').click();
  await expect(page.getByText('2 models added to the app')).toBeVisible();
  expect(await inApp()).toBe(2);
  await button(page, 'Close').click();

  await queue('red', 'blue', 'gold');
  const uploads: Route[] = [];
  await page.route('**/operator/models', (route) =>
    route.request().method() === 'POST' ? void uploads.push(route) : route.continue(),
  );
  await button(page, 'Upload 3 pictures').click();
  await expect.poll(() => uploads).toHaveLength(1);
  await tab(page, 'People').click();
  await button(page, 'Discard changes').click();
  await expect(heading(page, 'People')).toBeVisible();
  await uploads[0]!.continue();
  await expect(page.getByText('1 model added to the app')).toBeVisible();
  expect([uploads.length, await inApp()]).toEqual([1, 3]);
});
