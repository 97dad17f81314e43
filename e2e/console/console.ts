import { expect, type Locator, type Page } from '@playwright/test';
import { ADMIN_EMAIL, type Demo } from '../../test/demo/index.ts';

export const SIZES = { laptop: { width: 1280, height: 800 }, tablet: { width: 820, height: 1180 } };

export const button = (within: Page | Locator, name: string): Locator =>
  within.getByRole('button', { name, exact: true });

export const field = (within: Page | Locator, label: string): Locator => within.getByLabel(label, { exact: true });

export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });

export const tab = (page: Page, name: string): Locator =>
  page.getByRole('navigation', { name: 'Pages' }).getByRole('link', { name });

export async function askForLink(page: Page, demo: Demo, email: string): Promise<string> {
  await field(page, 'Email address').fill(email);
  await button(page, 'Email me a link').click();
  await expect(heading(page, 'Check your email')).toBeVisible();
  return demo.signInLinkFor(email);
}

/** Signs in by the emailed link, and lands on `path` inside the console. */
export async function signIn(page: Page, demo: Demo, path = '', email = ADMIN_EMAIL): Promise<void> {
  await page.goto(`${demo.url}/console/${path}`);
  await page.goto(await askForLink(page, demo, email));
  await expect(button(page, 'Sign out')).toBeVisible();
}

export async function makeStaff(demo: Demo, email: string, stores: { id: string }[]): Promise<string> {
  const body = { role: 'staff', storeIds: stores.map(({ id }) => id) };
  await demo.asAdmin('PUT', `/operator/roles/${encodeURIComponent(email)}`, { body });
  return email;
}

export async function choose(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('combobox', { name: label }).fill(option);
  await page.getByRole('option', { name: option }).click();
}

/** The code that a winner sees once a later stamp has revealed the result. */
export async function voucherOf(demo: Demo, email: string): Promise<string> {
  const { draws } = await demo.call('GET', '/draws', { token: await demo.signIn(email) });
  return draws[0].voucherCode;
}

/**
 * Writes to a path reach the server, and their replies are lost: so many of them, or all until the function that it
 * gives is called. Done in the page, which has any file's bytes.
 */
export async function loseReplies(page: Page, path: string, times = Infinity): Promise<() => Promise<void>> {
  const line = await page.evaluateHandle(
    (loss) => {
      const send = globalThis.fetch;
      globalThis.fetch = async (...args: Parameters<typeof send>) => {
        const [request] = args;
        const reply = await send(...args);
        const isWrite = request instanceof Request && request.method !== 'GET';
        if (!isWrite || !new URL(request.url).pathname.endsWith(loss.path) || loss.times-- <= 0) return reply;
        throw new TypeError('Failed to fetch');
      };
      return loss;
    },
    { path, times },
  );
  return () => line.evaluate((loss) => void (loss.times = 0));
}

export const loseNextReply = (page: Page, path: string): Promise<unknown> => loseReplies(page, path, 1);

/** Types by a Japanese input method, and confirms the conversion with Enter, as both Chrome and Safari report it. */
export async function typeAndConvert(page: Page, text: string): Promise<void> {
  const input = await page.context().newCDPSession(page);
  const enter = { type: 'keyDown', key: 'Enter', code: 'Enter', text: '\r', windowsVirtualKeyCode: 229 } as const;
  await input.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
  await input.send('Input.dispatchKeyEvent', enter);
  await input.send('Input.insertText', { text });
  await input.send('Input.dispatchKeyEvent', enter);
}
