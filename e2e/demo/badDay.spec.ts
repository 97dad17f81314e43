import type { FrameLocator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../support/index.ts';

const button = (within: Page | FrameLocator, name: string) => within.getByRole('button', { name, exact: true });
const status = (page: Page, name: string) => page.getByRole('status', { name, exact: true });

test.use({ sampleChain: true, permissions: ['camera'] });

test('the demo page shows a turn moving, a wrong machine and a storm', async ({ page, demo, camera }, testInfo) => {
  test.slow();
  const app = page.frameLocator('iframe');
  const photograph = (name: string) => page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  const aheadOfYou = (count: number) => app.getByText(`${count} ahead of you`);
  await demo.setClock('2031-03-12T04:00:00+09:00');
  await page.goto('/demo/');
  await app.getByRole('tab', { name: 'Survey' }).click();
  await button(app, 'Sign in').click();
  await app.getByLabel('Email address').fill('patient@example.com');
  await button(app, 'Email me a link').click();
  await page.getByRole('link', { name: 'Sign in to the app as patient@example.com' }).click();

  await button(page, 'Choose a connected store').click();
  await button(page, 'Join a long line').click();
  await expect(status(page, 'The ticket’s turn')).toHaveText(/^4 ahead of TK23-/);
  await camera.show(await page.locator('figure').screenshot());
  await button(app, 'Scan ticket').click();
  await app.getByText('For me', { exact: true }).click();
  await button(app, 'Add ticket').click();
  await expect(aheadOfYou(4)).toBeVisible();
  await button(page, 'Call the next customer').click();
  await expect(aheadOfYou(3)).toBeVisible();

  await button(page, 'Start a newcomer first').click();
  await button(page, 'Call the next customer').click();
  await expect(aheadOfYou(2)).toBeVisible();
  await expectAccessible(page);
  await photograph('turn');

  await button(page, 'End today’s entry').click();
  await expect(status(page, 'Today’s entry')).toHaveText('Entry is stopped at 30 stores.');
  await expect(status(page, 'The queue')).toContainText('entry ended');
  await app.getByRole('tab', { name: 'Map' }).click();
  await expect(app.getByText(/Entry (has )?ended/i).first()).toBeVisible();
  await photograph('storm');
  await button(page, 'Reopen').click();
  await expect(status(page, 'The queue')).toContainText(/about \d+–\d+ min/);
  await app.getByRole('tab', { name: 'Survey' }).click();

  await button(page, 'Wrong clock').click();
  await expect(status(page, 'The machine')).toContainText('its clock is wrong');
  await expect(app.getByText(/ahead of you/)).toBeHidden();
  await photograph('wrong-machine');
  await button(page, 'Mend the machine').click();
  await expect(app.getByText(/ahead of you|You are next/)).toBeVisible();

  for (const [fault, noticed] of [
    ['Garbled reports', 'being refused'],
    ['Reused numbers', 'numbers again'],
    ['No starts', 'no starts'],
  ] as const) {
    await button(page, fault).dblclick();
    await expect(status(page, 'The machine')).toContainText(noticed);
    await button(page, 'Mend the machine').click();
    await expect(status(page, 'The machine')).toHaveText('The machine is working.');
  }

  await page.getByLabel('Store').selectOption({ index: 19 });
  await button(page, 'Wrong clock').click();
  await expect(page.getByRole('alert')).toContainText('This store is closed');
  await page.setViewportSize({ width: 320, height: 568 });
  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await expectAccessible(page);
  await page.locator('#bad-day').screenshot({ path: testInfo.outputPath('narrow.png') });
});
