import type { Locator } from '@playwright/test';

/**
 * Two quick taps on one spot, the second on whatever is there by then. Each counts as a first click, as in browsers
 * that do not count taps, and both are timed at the start, so that a busy machine cannot part them.
 */
export async function doubleTap(control: Locator): Promise<void> {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const spot = { clientX: x + width / 2, clientY: y + height / 2 };
    const taps = [1, 2].map(
      () => new PointerEvent('click', { ...spot, pointerType: 'touch', detail: 1, bubbles: true, cancelable: true }),
    );
    for (const tap of taps) {
      document.elementFromPoint(spot.clientX, spot.clientY)?.dispatchEvent(tap);
      await new Promise(requestAnimationFrame);
    }
  });
}
