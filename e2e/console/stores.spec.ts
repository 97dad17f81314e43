import { readFileSync } from 'node:fs';
import type { OperatorStore } from '#domain/api/stores';
import { sameHoursEveryDay } from '#domain/openHours';
import { storeName } from '#domain/storeNames';
import { createStore, expect, expectAccessible, test, type Demo } from '../support/index.ts';
import { setDeviceLanguage } from '../support/wording.ts';
import { button, choose, field, heading, loseNextReply, signIn, tab } from './console.ts';
import { review } from './review.ts';

const load = (demo: Demo, id: string) => demo.asAdmin<OperatorStore>('GET', `/operator/stores/${id}`);
const change = async (demo: Demo, id: string, fields: Partial<OperatorStore>) =>
  demo.asAdmin('PUT', `/operator/stores/${id}`, { body: { ...(await load(demo, id)), ...fields } });

test('a new store is checked field by field, and saved as it was meant', async ({ page, context, demo }) => {
  await createStore(demo, { code: 'TAKEN', name: 'Shibuya' });
  await signIn(page, demo, 'stores/new');
  await field(page, 'Code').fill('no spaces');
  await field(page, 'Latitude').fill('139.7');
  await field(page, 'Friday closes').fill('1');
  await button(page, 'Create store').click();
  await expect(field(page, 'Name in English')).toBeFocused();
  await expect(field(page, 'Name in English')).toHaveAccessibleDescription(/Give the name in at least one language/);
  await expect(field(page, 'Code')).toHaveAccessibleDescription('Use letters and digits only');
  await expect(field(page, 'Latitude')).toHaveAccessibleDescription('Must be 90 or less');
  await expect(field(page, 'Longitude')).toHaveAccessibleDescription('Enter a number');
  await expect(page.getByRole('group', { name: 'Friday' })).toContainText('write 01:00 the next day as 25:00');
  await expectAccessible(page);

  await field(page, 'Name in English').fill('渋谷 <b>East</b>');
  await field(page, 'Code').fill('taken');
  await field(page, 'Seats').fill('５');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate('navigator.clipboard.writeText("35.667, 139.7016")');
  await field(page, 'Latitude').press('ControlOrMeta+v');
  await expect(page.getByText('Nearest other store: Shibuya, 1 km away.')).toBeVisible();
  await choose(page, 'Time zone', 'Zurich');
  await field(page, 'Monday opens').fill('930');
  await button(page, 'Copy Monday to all').click();
  await field(page, 'Friday closes').fill('25');
  await button(page, 'Remove hours on Sunday').click();
  await field(page, 'Saturday closes').fill('12:00');
  await button(page, 'Add hours on Saturday').click();
  await field(page, 'Saturday opens (period 2)').fill('13');
  await field(page, 'Saturday closes (period 2)').fill('1800');
  await field(page, 'Date').fill('2027-12-31');
  await field(page, 'Until (optional)').fill('2028-01-02');
  await button(page, 'Create store').click();
  await expect(page.getByText('Press Add to include these dates')).toBeVisible();
  await button(page, 'Add').click();
  await button(page, 'Remove 1 Jan 2028').click();
  await field(page, 'Saturday opens (period 2)').fill('1130');
  await button(page, 'Create store').click();
  await expect(page.getByRole('group', { name: 'Saturday' })).toContainText('starts before another has ended');
  await expect(field(page, 'Longitude')).toHaveAccessibleDescription(/far from the time zone/);
  await field(page, 'Saturday opens (period 2)').fill('13');
  await page.getByRole('combobox', { name: 'Time zone' }).fill('Asia/Seoul');
  await page.keyboard.press('Tab');
  await field(page, 'Name in Japanese').fill('渋谷東店');
  await page.getByRole('checkbox', { name: 'Other hours on public holidays' }).check();
  await button(page, 'Add hours on Holidays').click();
  await field(page, 'Holidays opens').fill('9');
  await field(page, 'Holidays closes').fill('18');
  await field(page, 'Last entry (minutes before closing)').fill('３０');
  await button(page, 'Create store').click();
  await expect(field(page, 'Code')).toHaveAccessibleDescription(/Another store already has the code/);

  await field(page, 'Code').fill('007');
  await button(page, 'Create store').click();
  await expect(heading(page, '渋谷 <b>East</b>')).toBeVisible();
  expect(await load(demo, page.url().split('/').at(-1)!)).toMatchObject({
    code: '007',
    seats: 5,
    lat: 35.667,
    lon: 139.7016,
    timeZone: 'Asia/Seoul',
    translations: { ja: { name: '渋谷東店' } },
    openHours: {
      weekly: {
        thu: [['09:30', '20:00']],
        fri: [['09:30', '25:00']],
        sat: [
          ['09:30', '12:00'],
          ['13:00', '18:00'],
        ],
        sun: [],
      },
      closed: ['2027-12-31', '2028-01-02'],
      holiday: [['09:00', '18:00']],
      lastEntryMinutes: 30,
    },
  });
});

test('days off and single dates are checked, and a changed name reaches its customers', async ({ page, demo }) => {
  const openHours = { weekly: { ...sameHoursEveryDay([['10:00', '20:00']]), mon: [] }, closed: ['2028-01-01'] };
  const translations = { en: { name: 'Shibuya' }, ja: { name: '渋谷店' } };
  const { id } = await createStore(demo, { name: 'Hidden', address: '渋谷区1-1', translations, openHours });
  await signIn(page, demo, `stores/${id}`);
  await expect(field(page, 'Name in Japanese')).toHaveValue('渋谷店');
  await expect(field(page, 'Address in Japanese')).toHaveValue('渋谷区1-1');
  await field(page, 'Name in English').fill('Shibuya East');

  await page.getByRole('checkbox', { name: 'Other hours on public holidays' }).check();
  await expect(page.getByText('The store will open on its day off (Monday) when that is a holiday.')).toBeVisible();
  await button(page, 'Add a monthly day off').click();
  await field(page, 'Week of monthly day off 1').selectOption('2nd');
  await field(page, 'Weekday of monthly day off 1').selectOption('Tuesday');
  await button(page, 'Add a monthly day off').click();
  await button(page, 'Add a date with hours').click();
  await field(page, 'Date with hours 1').fill('2028-01-01');
  await field(page, '1 Jan 2028 opens').fill('10');
  await field(page, '1 Jan 2028 closes').fill('1030');
  await field(page, 'Last entry (minutes before closing)').fill('30');
  await button(page, 'Save store').click();
  await expect(field(page, 'Date with hours 1')).toHaveAccessibleDescription('This is also a closed date');
  await expect(page.getByText('The last entry must come after opening')).toBeVisible();
  await review(page, 'store-other-days');

  await page.getByRole('checkbox', { name: 'Keep weekly days off closed on holidays' }).check();
  await field(page, 'Date with hours 1').fill('2027-12-31');
  await field(page, '31 Dec 2027 closes').fill('15');
  await loseNextReply(page, `/operator/stores/${id}`);
  await button(page, 'Save store').dblclick();
  await expect(page.getByText('Shibuya East saved')).toBeVisible();
  await expect(page.getByText('Unsaved changes')).toBeHidden();
  const store = await load(demo, id);
  expect([storeName(store, 'en'), storeName(store, 'ja'), store.name]).toEqual([
    'Shibuya East',
    '渋谷店',
    'Shibuya East',
  ]);
  expect(store.openHours).toMatchObject({
    keepDaysOff: true,
    monthlyDaysOff: { tue: [2, 3] },
    dates: { '2027-12-31': [['10:00', '15:00']] },
  });

  await button(page, 'Remove hours on 31 Dec 2027').click();
  await button(page, 'Remove 2nd Tuesday').click();
  await page.getByRole('checkbox', { name: 'Other hours on public holidays' }).uncheck();
  await field(page, 'Last entry (minutes before closing)').fill('');
  await button(page, 'Save store').click();
  await expect
    .poll(async () => (await load(demo, id)).openHours)
    .toEqual({ ...openHours, keepDaysOff: true, monthlyDaysOff: { tue: [3] } });
});

test('a zone is named and found in the console’s language', async ({ page, demo }) => {
  await createStore(demo, { timeZone: 'Asia/Tokyo' });
  await signIn(page, demo, 'stores/new');
  await setDeviceLanguage(page, 'ja-JP');
  const zone = page.getByRole('combobox', { name: 'タイムゾーン' });
  await expect(zone).toHaveValue('東京（日本）');
  for (const [typed, named] of Object.entries({
    韓国: 'ソウル（韓国）',
    日本: '東京（日本）',
    パリ: 'パリ（フランス）',
    JST: '東京（日本）',
  })) {
    await zone.fill(typed);
    await zone.press('Enter');
    await expect(zone).toHaveValue(named);
  }
});

test('a zone can be typed by its IANA name, and a new store whose reply is lost is made once', async ({
  page,
  demo,
}) => {
  await signIn(page, demo, 'stores/new');
  const zone = page.getByRole('combobox', { name: 'Time zone' });
  await zone.fill('America/New_York');
  await zone.press('Enter');
  await expect(zone).toHaveValue('New York, United States');
  await zone.fill('Asia/Kolkata');
  await zone.press('Tab');
  for (const [label, value] of Object.entries({
    'Name in English': 'Bandra',
    Code: 'IN1',
    Seats: '4',
    Latitude: '19.06',
    Longitude: '72.83',
  })) {
    await field(page, label).fill(value);
  }
  await loseNextReply(page, '/operator/stores');
  await button(page, 'Create store').dblclick();
  await expect(heading(page, 'Bandra')).toBeVisible();
  expect(await load(demo, page.url().split('/').at(-1)!)).toMatchObject({ timeZone: 'Asia/Kolkata', version: 1 });
});

test("two people edit one store, and nobody's typing is lost", async ({ page, browser, demo }) => {
  const { id } = await createStore(demo);
  await demo.asAdmin('PUT', '/operator/roles/aki@example.com', { body: { role: 'admin' } });
  const colleague = await browser.newPage();
  await signIn(colleague, demo, `stores/${id}`, 'aki@example.com');
  await signIn(page, demo, `stores/${id}`);

  for (const [editor, edits] of [
    [page, { 'Name in English': 'My name', 'Address in English': 'My address', 'Monday opens': '08:00' }],
    [colleague, { 'Name in English': 'Their name', 'Address in English': 'Their address', Seats: '9' }],
  ] as const) {
    for (const [label, value] of Object.entries(edits)) await field(editor, label).fill(value);
  }
  await button(colleague, 'Save store').click();
  await expect(heading(colleague, 'Their name')).toBeVisible();
  await colleague.close();

  const dialog = page.getByRole('dialog', { name: 'Someone else changed this store' });
  await button(page, 'Save store').click();
  await expect(dialog).toContainText('aki@example.com saved this');
  await button(dialog, 'Keep editing').click();
  await expect(field(page, 'Name in English')).toHaveValue('My name');

  await button(page, 'Save store').click();
  await expect(dialog).toContainText('Seats: 9');
  await field(dialog, 'Yours: My name').check();
  await button(dialog, 'Merge and save').click();
  await expect(dialog.getByRole('alert')).toHaveText('Choose one');
  await expectAccessible(page);
  expect(await load(demo, id)).toMatchObject({ name: 'Their name' });

  await field(dialog, 'Theirs: Their address').check();
  await button(dialog, 'Merge and save').click();
  await expect(page.getByText('My name saved')).toBeVisible();
  expect(await load(demo, id)).toMatchObject({
    name: 'My name',
    address: 'Their address',
    seats: 9,
    openHours: { weekly: { mon: [['08:00', '24:00']] } },
  });
  await expect(page.getByText('Unsaved changes')).toBeHidden();
});

test('a save whose reply is lost is found to have been made', async ({ page, demo }) => {
  const { id } = await createStore(demo);
  await signIn(page, demo, `stores/${id}`);
  await field(page, 'Name in English').fill('Saved twice');
  await loseNextReply(page, `/operator/stores/${id}`);
  await button(page, 'Save store').click();
  await expect(page.getByText('Saved twice saved')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('unsaved edits outlive a reload, and leaving asks first', async ({ page, demo }) => {
  const { id, name } = await createStore(demo);
  await signIn(page, demo, `stores/${id}`);
  await field(page, 'Name in English').fill('Half typed');
  page.once('dialog', (question) => question.accept());
  await page.reload();
  await expect(field(page, 'Name in English')).toHaveValue('Half typed');

  await tab(page, 'People').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name in English')).toHaveValue('Half typed');
  await tab(page, 'People').click();
  await button(page.getByRole('dialog'), 'Discard changes').click();
  await expect(heading(page, 'People')).toBeVisible();
  await page.goBack();
  await expect(field(page, 'Name in English')).toHaveValue(name);
});

test("deactivation hides a store, and neither saves nor overwrites anyone's edits", async ({ page, demo }) => {
  const { id, name } = await createStore(demo);
  const isPublic = async () => JSON.stringify(await demo.call('GET', '/stores')).includes(id);
  await signIn(page, demo, `stores/${id}`);
  await field(page, 'Name in English').fill('Not saved yet');
  await change(demo, id, { seats: 12 });

  await button(page, 'Deactivate').click();
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(page.getByText('This store is inactive')).toBeVisible();
  await expect.poll(isPublic).toBe(false);
  expect(await load(demo, id)).toMatchObject({ name, seats: 12 });

  await button(page, 'Save store').click();
  await button(page, 'Merge and save').click();
  await expect(heading(page, 'Not saved yet')).toBeVisible();
  expect(await load(demo, id)).toMatchObject({ seats: 12, active: false });

  await button(page, 'Reactivate').click();
  await button(page.getByRole('dialog'), 'Reactivate').click();
  await expect.poll(isPublic).toBe(true);
});

test('the map preview loads tiles once an address for them is set, and its pin can be dragged', async ({
  page,
  demo,
}) => {
  const { id, lat, lon } = await createStore(demo);
  const mapTiles = { url: `${demo.url}/tiles/{z}/{x}/{y}.png`, attribution: 'Tiles by a test' };
  const config = await demo.call('GET', '/client-config');
  await page.route('**/client-config', (route) => route.fulfill({ json: { ...config, mapTiles } }));
  const tile = page.waitForRequest('**/tiles/16/58199/25811.png');
  await signIn(page, demo, `stores/${id}`);
  await tile;
  await expect(page.getByText('Tiles by a test')).toBeVisible();

  await page.locator('.leaflet-container').evaluate((map) => map.scrollIntoView({ block: 'center' }));
  await page
    .locator('.leaflet-marker-icon')
    .dragTo(page.locator('.leaflet-container'), { targetPosition: { x: 350, y: 60 } });
  await expect.poll(async () => Number(await field(page, 'Latitude').inputValue())).toBeGreaterThan(lat);
  expect(Number(await field(page, 'Longitude').inputValue())).toBeGreaterThan(lon);
});

test.describe('with 6,000 stores', () => {
  test.use({ demoPerTest: true });

  test('the table draws a page at a time, searches, sorts, keeps its place and exports', async ({ page, demo }) => {
    const rows = Array.from(
      { length: 6000 },
      (_, n) =>
        `${String(n).padStart(4, '0')},Branch ${n},Ward ${n % 23},35.6,139.7,Asia/Tokyo,${(n % 9) + 1},10:00-20:00`,
    );
    const content = ['code,name,address,lat,lon,timeZone,seats,hours', ...rows].join('\n');
    await demo.asAdmin('POST', '/operator/imports/stores', { file: { name: 'stores.csv', content } });
    await signIn(page, demo, 'stores');
    const names = page.getByRole('table').getByRole('link');
    await expect(page.getByText('6,000 active stores')).toBeVisible();
    await expect(names).toHaveCount(50);

    await button(page, 'Name').click();
    await button(page, 'Name').click();
    await button(page, 'Next page').click();
    await expect(names.first()).toHaveText('Branch 5949');

    await field(page, 'Search stores').fill('ＢＲＡＮＣＨ 4321');
    await expect(names).toHaveText(['Branch 4321']);
    await page.getByRole('cell', { name: '4321', exact: true }).click();
    await field(page, 'Name in English').fill('Branch 4321 West');
    await button(page, 'Save store').click();
    await expect(page.getByText('Branch 4321 West saved')).toBeVisible();
    await page.goBack();
    await expect(names).toHaveText(['Branch 4321 West']);

    await field(page, 'Status').selectOption('Inactive');
    await button(page, 'Show all stores').click();
    await expect(names).toHaveCount(50);

    await button(page, 'Export').click();
    await page.getByRole('radio', { name: 'CSV' }).check();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').click()]);
    expect(download.suggestedFilename()).toBe('stores.csv');
    expect(
      readFileSync(await download.path(), 'utf8')
        .trim()
        .split('\n'),
    ).toHaveLength(6001);
  });
});
