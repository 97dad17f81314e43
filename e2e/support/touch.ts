import type { CDPSession, Locator, Page } from '@playwright/test';

// Real touch events, through the browser's own scrolling and tap detection. A spec needs `test.use({ hasTouch: true })`.

export interface Spot {
  x: number;
  y: number;
}

const HOLD_MS = 40;
const FRAME_MS = 16;
/** Longer than a double tap, so that what follows is a touch of its own. */
const REST_MS = 400;

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** A tap that closely follows any click at the same place is ignored, so each waits until it is one of its own. */
async function restAfterLastClick(page: Page) {
  const sinceMs = await page.evaluate(() => {
    const noted = window as { lastClickAt?: number };
    if (noted.lastClickAt === undefined) {
      noted.lastClickAt = performance.now();
      addEventListener('click', ({ timeStamp }) => (noted.lastClickAt = timeStamp), true);
    }
    return performance.now() - noted.lastClickAt;
  });
  await wait(REST_MS - sinceMs);
}

export async function centreOf(target: Locator | Spot): Promise<Spot> {
  if ('x' in target) return target;
  // This waits until the target holds still and nothing covers it.
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

type Step = [afterMs: number, type: 'touchStart' | 'touchMove' | 'touchEnd', spot?: Spot];

// Kept open, since closing one also ends the page's emulation of being offline.
const sessions = new WeakMap<Page, CDPSession>();

/** Each event carries the time at which it was due, as a touch screen's do, however busy the machine is. */
async function perform(page: Page, steps: Step[]) {
  const devtools = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, devtools);
  const sent = [];
  let due = Date.now();
  for (const [afterMs, type, spot] of steps) {
    due += afterMs;
    await wait(due - Date.now());
    const touchPoints = spot ? [spot] : [];
    sent.push(devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: due / 1000 }));
    // A tap that waited for a busy page would be a long press. A drag does wait, or its stop would become a fling.
    if (type !== 'touchMove') continue;
    await Promise.all(sent);
    due = Math.max(due, Date.now());
  }
  await Promise.all(sent);
  await wait(due + REST_MS - Date.now());
}

const tapSteps = (spot: Spot, afterMs: number): Step[] => [
  [afterMs, 'touchStart', spot],
  [HOLD_MS, 'touchEnd'],
];

export async function tap(page: Page, target: Locator | Spot) {
  await restAfterLastClick(page);
  await perform(page, tapSteps(await centreOf(target), 0));
}

/** Two taps at one place, whatever is there by the second. */
export async function doubleTap(page: Page, target: Locator | Spot, gapMs = 180) {
  await restAfterLastClick(page);
  const spot = await centreOf(target);
  await perform(page, [...tapSteps(spot, 0), ...tapSteps(spot, gapMs)]);
}

/** A finger that comes down on the first spot, passes through the rest, and stops before it lifts. */
export const drag = (page: Page, [first, ...rest]: Spot[]) =>
  perform(page, [
    [0, 'touchStart', first],
    ...rest.map((spot): Step => [FRAME_MS, 'touchMove', spot]),
    [120, 'touchEnd'],
  ]);

export async function swipe(page: Page, from: Locator | Spot, by: Partial<Spot>) {
  const { x, y } = await centreOf(from);
  const along = (share: number) => ({ x: x + (by.x ?? 0) * share, y: y + (by.y ?? 0) * share });
  await drag(
    page,
    Array.from({ length: 13 }, (_, step) => along(step / 12)),
  );
}
