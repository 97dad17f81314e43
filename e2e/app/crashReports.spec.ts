import { withCrashReports } from '../support/bugsnag.ts';
import { expect, test } from '../support/index.ts';
import { button } from './controls.ts';

const EMAIL = 'mika@example.com';

test('errors reach Bugsnag without the address, the token or the sign-in code', ({ page, pageFaults }) =>
  withCrashReports(async (demo, received) => {
    const token = await demo.signIn(EMAIL);
    const link = `${demo.url}/app/?mode=signIn&oobCode=PLANTED123`;
    await page.route('**/models*', (route) => route.fulfill({ json: { models: [null] } }));
    await page.goto(`${demo.url}/app/?oobCode=PLANTED123`);
    await page.evaluate((url) => fetch(url), link);
    await button(page, 'New').first().click();
    await button(page, 'Models').click();
    await expect(page.getByText('Something went wrong')).toBeVisible();

    const planted = [EMAIL, token, link].flatMap((secret) => [secret, encodeURIComponent(secret)]).join(' ');
    await page.evaluate((message) => void Promise.reject(new Error(message)), `Never caught ${planted}`);

    await expect.poll(() => received.length).toBe(2);
    const reports = received.join();
    for (const kept of ['TypeError', 'Never caught', 'ModelPicker']) expect(reports).toContain(kept);
    for (const secret of ['mika', token.split('.')[1]!, 'PLANTED123']) expect(reports).not.toContain(secret);
    // The report can arrive before the browser has told the test of the error.
    await expect.poll(() => pageFaults).not.toEqual([]);
    expect(pageFaults.splice(0)).toEqual([expect.stringContaining('Never caught')]);
  }));
