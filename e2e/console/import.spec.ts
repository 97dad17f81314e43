import type { Page } from '@playwright/test';
import { createStore, expect, sharedData, skipSharedData, test } from '../support/index.ts';
import { button, choose, field, heading, signIn, SIZES, tab } from './console.ts';
import { chooseFiles } from './files.ts';
import { review } from './review.ts';

test.use({ demoPerTest: true });

const csv = (text: string | Buffer) => ({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
const problems = (page: Page) => page.getByRole('table', { name: 'Problems' }).locator('tbody tr');

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport });

    test('the nursery list imports after matching, defaults and skipping two rows', async ({ page, demo }) => {
      test.skip(skipSharedData);
      await signIn(page, demo, 'import');
      await review(page, `import-start-${size}`);
      await chooseFiles(page, 'Choose a file', sharedData('shops/takamatsu_nurseries.csv'));
      await expect(problems(page)).toHaveText([/No column holds the store code/]);
      await expect(field(page, 'Both coordinates')).toHaveValue('location');

      await field(page, 'Store code').selectOption('#property');
      await choose(page, 'Default time zone', 'Asia/Tokyo');
      await field(page, 'Default seats').fill('none');
      await expect(field(page, 'Default seats')).toHaveAccessibleDescription('"none" is not a whole number');
      await field(page, 'Default seats').fill('3');
      await expect(button(page, 'Skip these 2 rows')).toBeVisible();
      await expect(problems(page).locator('td:first-child')).toHaveText(['77', '77', '77', '83', '83', '83']);
      await expect(button(page, 'Import')).toBeDisabled();
      await review(page, `import-problems-${size}`);

      await button(page, 'Skip these 2 rows').click();
      await expect(page.getByRole('table', { name: 'Changes' })).toContainText('高松市立瀬戸内保育所');
      await review(page, `import-preview-${size}`);
      expect((await demo.call('GET', '/stores')).stores).toEqual([]);

      await button(page, 'Import 115 stores').click();
      await expect(heading(page, 'takamatsu_nurseries.csv imported')).toBeVisible();
      await review(page, `import-done-${size}`);
      await page.getByRole('link', { name: 'See the stores' }).click();
      await expect(page.getByRole('link', { name: '高松市立瀬戸内保育所' })).toBeVisible();
    });

    test('history with ambiguous dates and no store column reaches the forecast', async ({ page, demo }) => {
      const store = await createStore(demo, { name: 'Ebisu' });
      await demo.setClock('2026-12-20T03:00Z');
      await signIn(page, demo, 'import');
      await page.getByRole('radio', { name: 'Wait history' }).check();
      const rows = ['03/11/2026;10:30;2', '10/11/2026;10:30;4', '01/12/2026;10:30;9', '08/12/2026;10:30;'];
      await chooseFiles(page, 'Choose a file', csv(['Date;Time;Queue', ...rows].join('\r\n')));

      await choose(page, 'Store for the whole file', 'Ebisu');
      await expect(problems(page).first()).toContainText('"03/11/2026 10:30" is ambiguous');
      await field(page, 'Dates such as 01/02/2027').selectOption('Day first');
      await expect(page.getByText('1 row with a blank count')).toBeVisible();
      await review(page, `import-waits-${size}`);
      await button(page, 'Import 3 samples').click();

      await expect(heading(page, 'list.csv imported')).toBeVisible();
      const { slots } = await demo.call('GET', `/stores/${store.id}/forecast?weekday=2`);
      expect(slots).toMatchObject([{ time: '10:30', waiting: 4 }]);
    });
  });
}

test('an exported workbook imports back with nothing to change', async ({ page, demo }) => {
  await createStore(demo, { code: '007', name: '=Cut' });
  await signIn(page, demo, 'stores');
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await page.getByRole('dialog').locator('[type=submit]').click();
  const path = await (await download).path();

  await tab(page, 'Import').click();
  await chooseFiles(page, 'Choose a file', path);
  await expect(page.getByText('Everything in this file is already stored.')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});

test('Shift_JIS is named, read once chosen, and survives a lost connection', async ({ page, demo, context }) => {
  await createStore(demo, { code: '1', name: 'Old name' });
  await signIn(page, demo, 'import');
  await chooseFiles(page, 'Choose a file', csv(Buffer.from('636f64652c6e616d650a312c8f61924a', 'hex')));
  await expect(page.getByText('The file is not UTF-8 text')).toBeVisible();
  await review(page, 'import-unreadable');
  await field(page, 'Text encoding').selectOption('shift_jis');
  await expect(page.getByText('name: Old name → 渋谷')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Import 1 store').click();
  await expect(page.getByText('Importing again is safe')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await button(page, 'Import 1 store').click();
  await expect(heading(page, 'list.csv imported')).toBeVisible();
  expect((await demo.call('GET', '/stores')).stores).toMatchObject([{ name: '渋谷' }]);
});

test('a long import shows its progress', async ({ page, demo }) => {
  const { code } = await createStore(demo);
  const rows = Array.from({ length: 100_000 }, (_, at) => `${code},${1_600_000_000 + at * 1800},1`);
  await signIn(page, demo, 'import');
  await page.getByRole('radio', { name: 'Wait history' }).check();
  await chooseFiles(page, 'Choose a file', csv(['code,time,waiting', ...rows].join('\n')));
  await button(page, 'Import 100,000 samples').click();

  await page.waitForFunction(
    () => document.querySelector<HTMLProgressElement>('progress[aria-label="Saving…"]')?.value,
  );
  await expect(heading(page, 'list.csv imported')).toBeVisible({ timeout: 60_000 });
});
