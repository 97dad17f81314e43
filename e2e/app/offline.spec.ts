import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/index.ts';
import { saveAs } from './chartControls.ts';
import { button, openTab } from './controls.ts';

test.use({ serviceWorkers: 'allow' });

const untilKept = (page: Page) =>
  expect.poll(() => page.evaluate('Boolean(navigator.serviceWorker.controller)')).toBe(true);

/** Passes requests on to the demo, with a mark of the release in the page and in the worker's list of files. */
async function startFront(origin: string) {
  const front = { url: '', release: 'first', stop: () => void server.close().closeAllConnections() };
  const server = createServer(async (request, response) => {
    const reply = await fetch(origin + request.url);
    const body = Buffer.from(await reply.arrayBuffer());
    const marked = /\/app\/(sw\.js|index\.html.*)?$/.test(request.url!)
      ? String(body)
          .replace('<body>', `<body data-release="${front.release}">`)
          .replace(/"index\.html",revision:"/, `$&${front.release}`)
      : body;
    const kept = ['content-type', 'content-security-policy'].map((name) => [name, reply.headers.get(name) ?? '']);
    response.writeHead(reply.status, Object.fromEntries(kept)).end(marked);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  front.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return front;
}

test('once loaded, the app takes a new release by itself, and opens a chart with no signal', async ({
  page,
  context,
  demo,
}) => {
  const front = await startFront(demo.url);
  try {
    await page.goto(`${front.url}/app/`);
    await untilKept(page);
    await button(page, 'New').click();
    await page.getByLabel('Title').fill('Half typed');

    front.release = 'second';
    await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
    await expect
      .poll(() => page.evaluate('navigator.serviceWorker.ready.then(({ waiting }) => waiting?.state)'))
      .toBe('installed');
    await saveAs(page, 'My usual');
    await expect(page.locator('body')).toHaveAttribute('data-release', 'first');

    await page.goto(`${front.url}/app/`);
    await expect(page.locator('body')).toHaveAttribute('data-release', 'second');
  } finally {
    front.stop();
  }

  await context.setOffline(true);
  await page.goto(`${front.url}/app/me`);
  await expect(page.getByLabel('Nickname')).toBeVisible();
  await openTab(page, 'Chart');
  await button(page, 'Show My usual to stylist').click();
  await expect(page.getByText('Fringe').first()).toBeVisible();
});

test('a screen whose code could not be fetched says so, and a retry brings it', async ({ page }) => {
  await page.route('**/laterScreens-*.js', (route) => route.abort());
  await page.goto('/app/me');
  await expect(page.getByText('No connection')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByLabel('Nickname')).toBeVisible();
});

test('such a screen also comes by itself when the signal returns', async ({ page }) => {
  await page.route('**/laterScreens-*.js', (route) => route.abort());
  await page.goto('/app/me');
  await expect(page.getByText(/^No connection/).filter({ visible: true })).toBeVisible();
  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByLabel('Nickname')).toBeVisible();
});
