import type { BrowserContext, Page } from '@playwright/test';

const collected = new WeakMap<BrowserContext, Set<string>>();

/** Such as "female" or "bigSmile", which a screen must put into words. */
const CODE = /^[a-z][a-zA-Z_]*$/;

/** What has one language by nature: the names of the chain and of its key, and codes. */
const SAMPLE_NAMES = /^(Sample Cuts|Simulated machines|[A-Z\d-]+)$/;
const JAPANESE = /[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}]/u;

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return CODE.test(value) ? [] : [value];
  if (typeof value !== 'object' || value === null) return [];
  // A text that is also given in Japanese has no cause to show in another language.
  const { names, prizeNames, ...rest } = value as Record<string, { ja?: string } | undefined>;
  const name = (names ?? prizeNames)?.ja;
  if (name) return textsIn({ ...rest, name, prize: null });
  // Nor has a store that has a Japanese name or address.
  const japanese = (value as { translations?: { ja?: object } }).translations?.ja;
  return Object.values({ ...value, ...(japanese && { ...japanese, translations: null }) }).flatMap(textsIn);
}

/**
 * Notes what is typed and what the server gives as data, which is in whatever language its author chose. The sample
 * chain's author is the product, so its English is not excused, except in its customers' comments.
 */
export async function collectGivenText(context: BrowserContext, isSample: boolean): Promise<void> {
  const texts = new Set<string>();
  collected.set(context, texts);
  await context.exposeFunction('noteTyped', (text: string) => void texts.add(text));
  await context.addInitScript(`addEventListener('input', ({ target }) => noteTyped(target.value), true)`);
  context.on('response', async (response) => {
    if (!response.ok() || !response.headers()['content-type']?.includes('json')) return;
    const isExcused = !isSample || response.url().includes('/feedback');
    for (const text of textsIn(await response.json().catch(() => null))) {
      if (isExcused || JAPANESE.test(text) || SAMPLE_NAMES.test(text)) texts.add(text);
    }
  });
}

/** What stands in a text field is the person's own too, though the app may have put it there. */
export async function givenText(page: Page): Promise<string[]> {
  const texts = collected.get(page.context()) ?? new Set();
  const inFields = await page
    .locator('input, textarea')
    .evaluateAll((all) => all.map((field) => (field as unknown as { value: string }).value));
  for (const text of inFields) texts.add(text);
  // "on" is what a checkbox or radio button holds, and nobody's text.
  return [...texts].filter((text) => text !== 'on');
}
