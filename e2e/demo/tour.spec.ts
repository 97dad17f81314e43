import type { FrameLocator, Page } from '@playwright/test';
import { expect, expectAccessible, test, type FakeCamera } from '../support/index.ts';

const button = (within: Page | FrameLocator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
const code = (page: Page) => page.getByRole('status', { name: 'Ticket code' });

async function visit(page: Page, app: FrameLocator, camera: FakeCamera, picture: string) {
  await camera.show(
    await page.locator('figure').screenshot({ mask: [page.getByRole('img', { name: picture })], maskColor: '#fff' }),
  );
  await button(app, 'Scan ticket').click();
  await expect(app.getByText('Whose cut is this?')).toBeVisible();
  await app.getByText('For me', { exact: true }).click();
  await button(app, 'Add ticket').click();
  await expect(app.getByText('Survey opens in')).toBeVisible();

  await button(page, '+1 hour').click();
  await button(app, /^Start survey/).click();
  for (let question = 1; question <= 5; question++) {
    await expect(app.getByText(`Question ${question} of 5`)).toBeVisible();
    await app.getByLabel(/, 5 of 5$/).click();
  }
  await button(app, 'Submit and get my stamp').click();
}

test.describe('with the sample chain', () => {
  test.use({ sampleChain: true, permissions: ['camera'] });

  test('the demo page takes a newcomer from ticket to prize', async ({ page, demo, camera }) => {
    test.slow();
    // The last day of a long month, from which one month on must not skip February.
    await demo.setClock('2031-01-31T03:00:00Z');
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await expect(code(page)).toHaveText(/^TK\d\d-20310131-\d+$/);

    await app.getByRole('tab', { name: 'Survey' }).click();
    await button(app, 'Sign in').click();
    await app.getByLabel('Email address').fill('newcomer@example.com');
    await button(app, 'Email me a link').click();
    const link = page.getByRole('link', { name: 'Sign in to the app as newcomer@example.com' });
    await expect(link).toBeVisible();
    await expectAccessible(page);
    await link.click();
    await expect(link).toBeHidden();

    // Each visit hides one of the two pictures, to show that the camera reads the other.
    await visit(page, app, camera, 'The ticket as a QR code');
    await expect(app.getByText('Stamp earned. Thank you!')).toBeVisible();

    await button(page, '+1 month').click();
    await expect(code(page)).toHaveText(/-20310228-/);
    await button(page, 'Run last month’s draw').click();
    await expect(page.getByText('January 2031: 1 entered, 1 won.')).toBeVisible();
    await button(page, 'Run last month’s draw').click();
    await expect(page.getByText('has already been run')).toBeVisible();

    await button(app, 'Back').click();
    await visit(page, app, camera, 'The ticket as a barcode');
    await expect(app.getByText('You won!')).toBeVisible();
    await expect(app.getByText('¥10,000 gift voucher').last()).toBeVisible();

    // A second tour, at a connected store, from a month whose draw has been held.
    await demo.setClock('2031-01-31T05:00:00Z');
    await page.getByLabel('Store').selectOption({ index: 19 });
    await expect(code(page)).toHaveText(/^TK20-20310131-\d{7,}$/);
    const queue = page.getByRole('status', { name: 'The queue' });
    await expect(queue).toHaveText(/^[1-9]\d* waiting/);
    await button(page, 'Start its cut').click();
    await button(page, 'Finish its cut').click();
    await expect(button(page, 'Finish its cut')).toBeDisabled();
    await expectAccessible(page);
    await button(app, 'Back').click();
    await visit(page, app, camera, 'The ticket as a barcode');
    await expect(app.getByText('Stamp earned. Thank you!')).toBeVisible();
    await button(page, '+1 month').click();
    await button(page, 'Run last month’s draw').click();
    await expect(page.getByText('February 2031: 1 entered, 1 won.')).toBeVisible();
    await expect(code(page)).toHaveText(/-20310302-/);
    await button(app, 'Back').click();
    await visit(page, app, camera, 'The ticket as a QR code');
    await expect(app.getByText('February 2031 draw')).toBeVisible();
    await expect(app.getByText('You won!')).toBeVisible();
  });

  test('it opens the console signed in', async ({ page, context }) => {
    await page.goto('/demo/');
    const [tab] = await Promise.all([context.waitForEvent('page'), button(page, 'Open the console as admin').click()]);
    await expect(button(tab, 'Sign out')).toBeVisible();
  });
});

test('with no store it says what to do, and its clock still moves', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await demo.setClock('2031-03-10T09:00:00Z');
  await page.goto('/demo/');
  await expect(page.getByText('There is no store yet')).toBeVisible();
  await button(page, '+1 day').dblclick();
  await expect(page.getByText(/^Wed 12 Mar 2031, 09:0/)).toBeVisible();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectAccessible(page);
});
