import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

// Text that is still fading in would be measured at the wrong contrast, so animations that end are awaited.
const findViolations = (onlyRule?: string) => `(async () => {
  const ending = document.getAnimations().filter(({ effect }) => effect?.getComputedTiming().endTime !== Infinity);
  await Promise.allSettled(ending.map(({ finished }) => finished));
  return (await axe.run(${JSON.stringify({ preload: false, runOnly: onlyRule && [onlyRule] })})).violations;
})()`;

// React Native's animations move styles from script, frame by frame, where `getAnimations` cannot see them.
const UNTIL_STYLES_REST = `(async () => {
  let restingFrames = 0;
  const watcher = new MutationObserver(() => (restingFrames = 0));
  watcher.observe(document.body, { subtree: true, attributeFilter: ['style', 'aria-hidden'] });
  for (let frame = 0; frame < 180 && restingFrames++ < 8; frame++) await new Promise(requestAnimationFrame);
  watcher.disconnect();
})()`;

/** Fails on any serious or critical fault that axe finds in the page as it now stands. */
export async function expectAccessible(page: Page, onlyRule?: string): Promise<void> {
  // Evaluating the source, unlike adding a script tag, works under the page's Content-Security-Policy.
  if (!(await page.evaluate('Boolean(window.axe)'))) await page.evaluate(axe.source);
  await page.evaluate(UNTIL_STYLES_REST);
  const violations = await page.evaluate<axe.Result[]>(findViolations(onlyRule));
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`));
  expect(faults, 'accessibility faults').toEqual([]);
}
