import type { Page } from '@playwright/test';
import { withCrashReports } from '../support/bugsnag.ts';
import { ADMIN_EMAIL, createStore, expect, expectAccessible, test } from '../support/index.ts';
import { askForLink, button, field, heading, signIn, tab } from './console.ts';

/** Makes the next use of a built-in throw, as a fault in a page's code would. */
const breakRendering = (page: Page, message: string) =>
  page.evaluate((thrown) => {
    String.prototype.normalize = () => {
      throw new Error(thrown);
    };
  }, message);

test('a crash reaches Bugsnag without the address, the token or the sign-in code', async ({ page, pageFaults }) => {
  await withCrashReports(async (demo, received) => {
    await createStore(demo);
    await page.goto(`${demo.url}/console/people`);
    const link = await askForLink(page, demo, ADMIN_EMAIL);
    const oobCode = new URL(link).searchParams.get('oobCode')!;
    const authorized = page.waitForRequest('**/operator/me');
    await page.goto(link);
    const token = (await authorized).headers().authorization!.replace('Bearer ', '');
    // Leaves a request with an address in its path among the breadcrumbs.
    await button(page, `Revoke ${ADMIN_EMAIL}`).click();
    await button(page.getByRole('dialog'), 'Revoke').click();
    await expect(page.getByText('This is the last admin')).toBeVisible();
    await button(page, 'Cancel').click();
    expect(received, 'no session is tracked').toEqual([]);

    const planted = `${ADMIN_EMAIL} ${token} ${link} ${encodeURIComponent(link)}`;
    await breakRendering(page, `While drawing ${planted}`);
    await tab(page, 'Stores').click();
    await expect(heading(page, 'Something went wrong')).toBeVisible();
    await page.evaluate((message) => void Promise.reject(new Error(message)), `Never caught ${planted}`);

    await expect.poll(() => received.length).toBe(2);
    const reports = received.join();
    for (const kept of ['While drawing', 'Never caught', 'operator/stores']) expect(reports).toContain(kept);
    for (const secret of [ADMIN_EMAIL, encodeURIComponent(ADMIN_EMAIL), token.split('.')[1]!, oobCode]) {
      expect(reports).not.toContain(secret);
    }
    // The report can arrive before the browser has told the test of the error.
    await expect.poll(() => pageFaults).not.toEqual([]);
    expect(pageFaults.splice(0)).toEqual([expect.stringContaining('Never caught')]);
  });
});

test('without a key nothing is sent, and the way back keeps unsaved edits', async ({ page, demo }) => {
  const { id } = await createStore(demo);
  await signIn(page, demo, `stores/${id}`);
  await field(page, 'Name in English').fill('Typed before the crash');
  const posts: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));

  await breakRendering(page, 'While drawing');
  await field(page, 'Latitude').fill('35');
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await expectAccessible(page);
  await expect(tab(page, 'Desk')).toBeVisible();
  expect(posts).toEqual([]);

  await button(page, 'Try again').click();
  await expect(field(page, 'Name in English')).toHaveValue('Typed before the crash');
});
