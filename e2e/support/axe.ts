import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

// Text that is still fading in would be measured at the wrong contrast, so animations that end are awaited.
const FIND_VIOLATIONS = `(async () => {
  const ending = document.getAnimations().filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
  await Promise.allSettled(ending.map(({ finished }) => finished));
  return (await axe.run({ preload: false })).violations;
})()`;

/** Fails on any serious or critical fault that axe finds in the page as it now stands. */
export async function expectAccessible(page: Page): Promise<void> {
  // Evaluating the source, unlike adding a script tag, works under the page's Content-Security-Policy.
  await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(FIND_VIOLATIONS);
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`));
  expect(faults, 'accessibility faults').toEqual([]);
}
