import { ADMIN_EMAIL, createStore, expect, expectAccessible, test } from '../support/index.ts';
import { askForLink, button, field, heading, makeStaff, signIn, tab } from './console.ts';

const UNAUTHORIZED = { status: 401, json: { error: { code: 'unauthorized', message: 'Sign in again' } } };

test('the emailed link leads to the page that was asked for, and the sign-in outlives a reload', async ({
  page,
  demo,
}) => {
  await page.goto('/console/people?from=bookmark');
  await button(page, 'Email me a link').click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expectAccessible(page);

  await page.goto(await askForLink(page, demo, 'Admin@Example.com'));
  await expect(heading(page, 'People')).toBeVisible();
  await expect(page).toHaveURL('/console/people?from=bookmark');
  await page.reload();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a link opened on another device asks for the address, and works only once', async ({ page, demo, browser }) => {
  await page.goto('/console/');
  const link = await askForLink(page, demo, ADMIN_EMAIL);

  const tablet = await browser.newPage();
  await tablet.goto(link);
  await expect(heading(tablet, 'Confirm your address')).toBeVisible();
  const landing = tablet.url();
  await expectAccessible(tablet);
  await field(tablet, 'Email address').fill('someone.else@example.com');
  await button(tablet, 'Sign in').click();
  await expect(tablet.getByRole('alert')).toHaveText('The link was sent to a different address.');
  await field(tablet, 'Email address').fill(ADMIN_EMAIL);
  await button(tablet, 'Sign in').click();
  await expect(heading(tablet, 'Stores')).toBeVisible();
  await tablet.close();

  await page.goto(landing);
  await expect(page.getByRole('alert')).toContainText('expired or was already used');
  await button(page, 'Ask for a new link').click();
  await expect(button(page, 'Email me a link')).toBeVisible();
});

test('someone gets in when a role is granted, and is out when it is revoked', async ({ page, demo }) => {
  const email = 'newcomer@example.com';
  await page.goto('/console/');
  await page.goto(await askForLink(page, demo, email));
  await expect(heading(page, 'No access yet')).toBeVisible();
  await expectAccessible(page);

  await makeStaff(demo, email, [await createStore(demo)]);
  await button(page, 'Check again').click();
  await expect(field(page, 'People waiting')).toBeVisible();

  await demo.asAdmin('DELETE', `/operator/roles/${email}`);
  await button(page, 'One more').click();
  await expect(heading(page, 'No access yet')).toBeVisible();
});

test('requests refused together share one token refresh, and go through', async ({ page, demo }) => {
  await signIn(page, demo, 'vouchers');
  let refreshes = 0;
  let refused = 0;
  await page.route('**/securetoken.googleapis.com/**', async (route) => {
    refreshes++;
    await expect.poll(() => refused).toBe(2);
    await page.waitForTimeout(300);
    await route.continue();
  });
  for (const path of ['**/operator/roles', '**/operator/stores']) {
    await page.route(path, (route) => route.fulfill(UNAUTHORIZED).then(() => refused++), { times: 1 });
  }
  await tab(page, 'People').click();
  await expect(page.getByRole('cell', { name: ADMIN_EMAIL }).first()).toBeVisible();
  expect(refreshes).toBe(1);
});

test('a second 401 leads to sign-in, and the unsaved edit is there afterwards', async ({ page, demo }) => {
  const store = await createStore(demo);
  await signIn(page, demo, `stores/${store.id}`);
  await field(page, 'Name in English').fill('Typed before the sign-in ended');
  await page.route('**/operator/stores/*', (route) => route.fulfill(UNAUTHORIZED), { times: 2 });
  await button(page, 'Save store').click();
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();

  await page.goto(await askForLink(page, demo, ADMIN_EMAIL));
  await expect(field(page, 'Name in English')).toHaveValue('Typed before the sign-in ended');
});

test('a refresh that cannot reach Firebase signs nobody out', async ({ page, demo }) => {
  await signIn(page, demo, 'vouchers');
  await page.route('**/operator/audit*', (route) => route.fulfill(UNAUTHORIZED), { times: 1 });
  await page.route('**/securetoken.googleapis.com/**', (route) => route.abort());
  await tab(page, 'Activity').click();
  await expect(heading(page, 'No connection')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(page.getByRole('table', { name: 'Activity' }).or(heading(page, 'No activity yet'))).toBeVisible();
});

test('an edit left in one tab is not handed to the next operator who signs in from another', async ({
  page,
  context,
  demo,
}) => {
  const store = await createStore(demo);
  await demo.asAdmin('PUT', '/operator/roles/second@example.com', { body: { role: 'admin' } });
  await signIn(page, demo, `stores/${store.id}`);
  await field(page, 'Name in English').fill('Typed by the first admin');

  const otherTab = await context.newPage();
  await otherTab.goto('/console/vouchers');
  await button(otherTab, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await otherTab.goto(await askForLink(otherTab, demo, 'second@example.com'));
  await expect(field(page, 'Name in English')).toHaveValue(store.name);
  await expect(page.getByText('second@example.com')).toBeVisible();
});

test.describe('in a Japanese browser', () => {
  test.use({ locale: 'ja-JP' });

  test('the email is asked for in Japanese, and a choice of language applies at once and is kept', async ({ page }) => {
    await page.goto('/console/');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
    await field(page, 'メールアドレス').fill(ADMIN_EMAIL);
    const asked = page.waitForRequest((request) => request.method() === 'POST' && /sendOobCode/.test(request.url()));
    await button(page, 'ログイン用リンクを送信').click();
    expect(await (await asked).headerValue('x-firebase-locale')).toBe('ja');

    await button(page, 'リンクを再発行する').click();
    await field(page, 'メールアドレス').fill('half typed');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText('メールアドレスを正しく入力してください');
    await field(page, '表示言語').selectOption('English');
    await expect(page.getByRole('alert')).toContainText('Enter an email address');
    await expect(field(page, 'Email address')).toHaveValue('half typed');
    await page.reload();
    await expect(heading(page, 'Sign in')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  });
});
