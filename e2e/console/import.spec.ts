import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createStore, expect, sharedData, skipSharedData, test } from '../support/index.ts';
import { button, choose, field, heading, signIn, SIZES, tab } from './console.ts';
import { chooseFiles } from './files.ts';
import { review } from './review.ts';

test.use({ demoPerTest: true });

const csv = (text: string | Buffer) => ({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
const problems = (page: Page) => page.getByRole('table', { name: 'Problems' }).locator('tbody tr');
const changes = (page: Page) => page.getByRole('table', { name: 'Changes' }).locator('tbody tr');

/** Reaches the control by Tab alone, and presses Enter. */
async function pressByKeyboard(page: Page, control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < 80 && !(await control.evaluate((it) => it === document.activeElement)); tabs += 1) {
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await page.keyboard.press('Enter');
}

test('the nursery list imports after matching, defaults and skipping two rows', async ({ page, demo }) => {
  test.skip(skipSharedData);
  const file = sharedData('shops/takamatsu_nurseries.csv');
  await signIn(page, demo, 'import');
  await review(page, 'import-start');
  // Its English headers and long addresses are the operator's own text.
  const ownText = readFileSync(file, 'utf8').split('\n').slice(6, 12).join().split(',');
  await page.evaluate(`Promise.all(${JSON.stringify(ownText)}.map((text) => noteTyped(text)))`);
  await chooseFiles(page, 'Choose a file', file);
  await expect(problems(page)).toHaveText([/No column holds the store code/]);
  await expect(field(page, 'Both coordinates')).toHaveValue('location');

  await field(page, 'Store code').selectOption('#property');
  await choose(page, 'Default time zone', 'Asia/Tokyo');
  await field(page, 'Default seats').fill('none');
  await expect(field(page, 'Default seats')).toHaveAccessibleDescription('"none" is not a whole number');
  await expect(page.locator('body')).not.toContainText('options.defaults');
  await field(page, 'Default seats').fill('3');
  await expect(button(page, 'Skip these 2 rows')).toBeVisible();
  await expect(problems(page).locator('td:first-child')).toHaveText(['77', '77', '77', '83', '83', '83']);
  await expect(button(page, 'Import')).toBeDisabled();
  await review(page, 'import-problems');

  await button(page, 'Skip these 2 rows').click();
  await expect(changes(page).first()).toContainText('高松市立瀬戸内保育所');
  await expect(changes(page).first()).toContainText('Seats3 DefaultMonday to Saturday07:30-19:00 SundayClosed');
  await review(page, 'import-preview');
  expect((await demo.call('GET', '/stores')).stores).toEqual([]);

  await button(page, 'Import 115 stores').dblclick();
  await expect(heading(page, 'takamatsu_nurseries.csv imported')).toBeVisible();
  await review(page, 'import-done');
  await page.getByRole('link', { name: 'See the stores' }).click();
  await expect(page.getByRole('link', { name: '高松市立瀬戸内保育所' })).toBeVisible();
});

test.describe('on a tablet, by keyboard', () => {
  test.use({ viewport: SIZES.tablet });

  test('history reaches the forecast, is undone, and old samples are removed', async ({ page, demo }) => {
    const store = await createStore(demo, { code: '7', name: 'Ebisu' });
    const slots = async () => (await demo.call('GET', `/stores/${store.id}/forecast?weekday=2`)).slots;
    const press = (name: string, within: Page | Locator = page) => pressByKeyboard(page, button(within, name));
    await demo.setClock('2026-12-20T03:00Z');
    await signIn(page, demo, 'import');
    await page.getByRole('radio', { checked: true }).press('ArrowRight');
    await expect(page.getByText('No history has been imported yet.')).toBeVisible();
    const rows = ['03/11/2026;10:30;2', '10/11/2026;10:30;4', '01/12/2026;10:30;9', '08/12/2026;10:30;'];
    const history = csv(['日付;時刻;待ち人数', ...rows].join('\r\n'));
    await chooseFiles(page, 'Choose a file', history);

    await choose(page, 'Store for the whole file', 'Ebisu');
    await expect(problems(page).first()).toContainText('"03/11/2026 10:30" is ambiguous');
    await chooseFiles(page, 'Choose another file', history);
    await expect(problems(page)).toHaveText([/choose the store for the whole file/]);
    await choose(page, 'Store for the whole file', 'Ebisu');
    await field(page, 'Dates such as 01/02/2027').selectOption('Day first');
    await expect(page.getByText('1 row with a blank count')).toBeVisible();
    await expect(changes(page)).toContainText([/3 Nov 2026, 10:30: 2 waiting.*From 2 to 9 waiting/]);
    await review(page, 'import-waits');
    await press('Import 3 samples');
    await expect(heading(page, 'list.csv imported')).toBeVisible();
    expect(await slots()).toMatchObject([{ time: '10:30', waiting: 4 }]);

    await press('Import another file');
    const strangers = Array.from({ length: 900 }, (_, at) => `X${at % 3},2026-12-02 10:00,1`);
    await chooseFiles(page, 'Choose a file', csv(['code,time,waiting', ...strangers].join('\n')));
    await press('Skip all unknown stores');
    await expect(page.getByText('900 rows skipped')).toBeVisible();
    await expect(page.getByText('This file has nothing to import.')).toBeVisible();
    await press('Cancel');

    // The list of imports moves the form down as it arrives.
    await expect(page.getByText('3 new, 0 replaced')).toBeVisible();
    await choose(page, 'Store', 'Ebisu');
    await field(page, 'First day').fill('2026-11-01');
    await field(page, 'Last day').fill('2026-11-05');
    await expect(page.getByText('1 sample, from 3 Nov 2026')).toBeVisible();
    await review(page, 'import-history');
    await press('Remove 1 sample');
    await press('Remove 1 sample', page.getByRole('dialog'));
    await expect(page.getByText('The store has no samples on these days.')).toBeVisible();
    expect(await slots()).toEqual([]);

    await field(page, 'Last day').fill('2026-12-31');
    await expect(button(page, 'Remove 2 samples')).toBeVisible();
    await press('Undo list.csv');
    await review(page, 'import-undo');
    await press('Undo the import');
    await expect(page.getByRole('table', { name: 'Earlier imports' })).toContainText('Undone');
    await expect(page.getByText('The store has no samples on these days.')).toBeVisible();
  });
});

test('a colleague’s edit after the preview brings a new preview, and holidays import', async ({ page, demo }) => {
  const store = await createStore(demo, { code: '1', name: '渋谷', seats: 2 });
  await demo.setClock('2027-01-05T03:00Z');
  await signIn(page, demo, 'import');
  await chooseFiles(page, 'Choose a file', csv('code,name,seats\n1,渋谷,5'));
  await expect(changes(page)).toHaveText([/Seats2 → 5/]);
  await demo.asAdmin('PUT', `/operator/stores/${store.id}`, { body: { ...store, name: '渋谷本店' } });
  await button(page, 'Import 1 store').click();
  await expect(page.getByText('someone changed what is stored after your preview')).toBeVisible();
  await expect(changes(page)).toHaveText([/Name渋谷本店 → 渋谷/]);
  expect((await demo.call('GET', '/stores')).stores).toMatchObject([{ name: '渋谷本店', seats: 2 }]);

  await button(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Holidays' }).check();
  await chooseFiles(
    page,
    'Choose a file',
    csv('国民の祝日・休日月日,国民の祝日・休日名称\n1955/1/1,元日\n2027/2/11,建国記念の日'),
  );
  await expect(changes(page)).toHaveText([/11 Feb 2027.*建国記念の日/]);
  await review(page, 'import-holidays');
  await button(page, 'Import 1 holiday').click();
  await page.getByRole('link', { name: 'See the holidays' }).click();
  await expect(page.getByText('建国記念の日')).toBeVisible();
});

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
  await expect(page.getByText('Old name → 渋谷')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Import 1 store').click();
  await expect(page.getByText('Importing again is safe')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await button(page, 'Import 1 store').click();
  await expect(heading(page, 'list.csv imported')).toBeVisible();
  expect((await demo.call('GET', '/stores')).stores).toMatchObject([{ name: '渋谷' }]);

  await button(page, 'Import another file').click();
  await chooseFiles(page, 'Choose a file', csv(Buffer.from('636f64652c6e616d650a312c90568f68', 'hex')));
  await expect(page.getByText('渋谷 → 新宿')).toBeVisible();
  await chooseFiles(page, 'Choose another file', csv('code,name\n1,池袋'));
  await expect(page.getByText('渋谷 → 池袋')).toBeVisible();
});

test('a barber’s list stops at an unread column, and keeps its day off on holidays', async ({ page, demo }) => {
  await createStore(demo, { timeZone: 'Asia/Tokyo', name: '本店' });
  await signIn(page, demo, 'import');
  const list = (daysOff: string) =>
    csv(
      `店番,店名,緯度,経度,席数,平日,土日祝,定休日,備考\n7,渋谷店,35.6,139.7,3,10時～20時,9時～19時,${daysOff},年末は15時まで`,
    );
  await chooseFiles(page, 'Choose a file', list('第3月・火曜'));
  await expect(page.getByRole('combobox', { name: 'Default time zone' })).toHaveValue('Tokyo, Japan');
  await expect(problems(page)).toHaveText([/備考.*holds times/, /which days are weekly/]);
  await review(page, 'import-unread');
  await button(page, 'Leave it unread').dblclick();
  await expect(problems(page)).toHaveCount(1);

  await chooseFiles(page, 'Choose another file', list('毎週月曜・第2第3火曜'));
  await expect(changes(page)).toContainText('Monthly days off2nd Tuesday, 3rd Tuesday');
  await review(page, 'import-day-off');
  await button(page, 'Keep days off closed').click();
  await expect(changes(page)).toContainText('Days off stay closed on holidaysYes');
  await button(page, 'Import 1 store').click();
  await expect(heading(page, 'list.csv imported')).toBeVisible();
  expect((await demo.call('GET', '/stores')).stores).toContainEqual(
    expect.objectContaining({ code: '7', openHours: expect.objectContaining({ keepDaysOff: true }) }),
  );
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

test('a store that is picked from the list holds, however soon the next change comes', async ({ page, demo }) => {
  await createStore(demo, { name: 'Ebisu' });
  await signIn(page, demo, 'import?kind=waits');
  const store = page.getByRole('combobox', { name: 'Store', exact: true });
  await store.fill('ebi');
  const option = await page.getByRole('option', { name: 'Ebisu' }).elementHandle();
  await field(page, 'First day').evaluate(async (day, item) => {
    (item as HTMLElement).click();
    // The soonest that a browser can send another event: after the microtasks, and before any waiting task.
    for (let turn = 0; turn < 100; turn++) await Promise.resolve();
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')!.set!.call(day, '2026-11-01');
    day.dispatchEvent(new Event('input', { bubbles: true }));
  }, option);
  await field(page, 'Last day').fill('2026-11-05');
  await expect(page.getByText('The store has no samples on these days.')).toBeVisible();
  await expect(store).toHaveValue('Ebisu');
});
