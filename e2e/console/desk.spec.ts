import type { Page, Route } from '@playwright/test';
import { sameHoursEveryDay } from '#domain/openHours';
import { MINUTE_MS } from '#domain/time';
import { createStore, expect, expectAccessible, setLiveCount, test, type Demo } from '../support/index.ts';
import { tap } from '../support/touch.ts';
import { review } from './review.ts';
import {
  askForLink,
  button,
  choose,
  field,
  loseNextReply,
  loseReplies,
  makeStaff,
  signIn,
  SIZES,
  tab,
  typeAndConvert,
} from './console.ts';

const LIVE = '**/operator/stores/*/live';

/** Takes the desk's entries, and lets its polls through. */
async function holdEntries(page: Page, most = Infinity): Promise<Route[]> {
  const held: Route[] = [];
  await page.route(LIVE, (route) =>
    route.request().method() === 'PUT' && held.length < most ? void held.push(route) : route.fallback(),
  );
  return held;
}

test.use({ viewport: SIZES.tablet, hasTouch: true });

async function openDesk(page: Page, demo: Demo, waiting?: number) {
  const store = await createStore(demo);
  if (waiting !== undefined) await setLiveCount(demo, store, waiting);
  await signIn(page, demo, '', await makeStaff(demo, `${store.code.toLowerCase()}@example.com`, [store]));
  return { store, served: async () => (await demo.call('GET', `/stores/${store.id}/live`)).waiting };
}

test('the buttons, the shortcuts and a typed number each reach customers', async ({ page, demo }) => {
  const { served } = await openDesk(page, demo);
  const count = field(page, 'People waiting');
  await expect(page.getByText('No count yet')).toBeVisible();
  await expect(button(page, 'Still correct')).toBeDisabled();

  await tap(page, button(page, 'Set to 7'));
  await tap(page, button(page, 'One fewer'));
  await expect.poll(served).toBe(6);

  for (const [typed, message] of [
    ['-1', 'Must be 0 or more'],
    ['2.5', 'Enter a whole number'],
    ['lots', 'Enter a number'],
  ] as const) {
    await count.fill(typed);
    await count.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  expect(await served()).toBe(6);

  await count.fill('２３');
  await count.press('Enter');
  await expect(page.getByText('Customers see 23 waiting')).toBeVisible();
  await count.fill('30');
  await tap(page, button(page, 'One more'));
  await expect.poll(served).toBe(31);
  await tap(page, button(page, 'Set to 0'));
  await expect(button(page, 'One fewer')).toBeDisabled();
});

test("the count ages by the server's clock, and Still correct renews it", async ({ page, demo }) => {
  await page.clock.install({ time: new Date('2020-01-01') });
  const { store } = await openDesk(page, demo, 3);
  await demo.advanceClock(20 * MINUTE_MS);
  await page.clock.fastForward(11_000);
  await expect(page.getByText(/Updated 20 minutes ago.*may be out of date/)).toBeVisible();
  const panelColour = () => page.locator('form').evaluate((panel) => getComputedStyle(panel).backgroundColor);
  expect(await panelColour()).toBe(
    await page
      .getByRole('status')
      .first()
      .evaluate((amber) => getComputedStyle(amber).backgroundColor),
  );
  const amber = await panelColour();
  await review(page, 'desk-stale');
  await tap(page, button(page, 'Remove a stylist'));
  await expect.poll(() => demo.call('GET', `/stores/${store.id}/live`)).toMatchObject({ cutting: 3 });
  await expect(page.getByText(/Updated 20 minutes ago/)).toBeVisible();

  await tap(page, button(page, 'Still correct'));
  await expect(page.getByText('Updated just now.')).toBeVisible();
  expect(await panelColour()).not.toBe(amber);
  await expect(field(page, 'People waiting')).toHaveValue('3');
});

test('quick taps on a slow line go out in order, and the last one stands', async ({ page, demo }) => {
  const { served } = await openDesk(page, demo, 0);
  const held = await holdEntries(page);
  await button(page, 'One more').click({ clickCount: 9 });
  await tap(page, button(page, 'One fewer'));
  await expect(field(page, 'People waiting')).toHaveValue('8');
  await expect.poll(() => held).toHaveLength(1);

  await held[0]!.continue();
  await expect(page.getByText('Customers see 1 waiting')).toBeVisible();
  await expect(field(page, 'People waiting')).toHaveValue('8');
  await expect.poll(() => held.map((route) => route.request().postDataJSON().waiting)).toEqual([1, 8]);
  await held[1]!.continue();
  await expect.poll(served).toBe(8);
});

test('an entry that was given up on, and arrives after a later one, changes nothing', async ({ page, demo }) => {
  const { served } = await openDesk(page, demo, 0);
  const stuck = await holdEntries(page, 2);
  await tap(page, button(page, 'Set to 2'));
  await expect(page.getByRole('alert')).toContainText('Your count of 2 did not arrive', { timeout: 40_000 });
  await tap(page, button(page, 'Set to 9'));
  await expect(page.getByText('Customers see 9 waiting')).toBeVisible();

  const late = await page.request.fetch(stuck[0]!.request());
  expect(await late.json()).toMatchObject({ waiting: 9 });
  expect(await served()).toBe(9);
});

test('a slow poll does not undo a newer entry', async ({ page, demo }) => {
  await page.clock.install();
  await openDesk(page, demo, 4);
  await expect(field(page, 'People waiting')).toHaveValue('4');
  const polled = new Promise<() => Promise<void>>((resolve) => {
    const hold = async (route: Route) => {
      const response = await route.fetch();
      resolve(() => route.fulfill({ response }));
    };
    void page.route(LIVE, hold, { times: 1 }).then(() => page.clock.fastForward(11_000));
  });
  const deliver = await polled;
  await tap(page, button(page, 'One more'));
  await expect(page.getByText('Customers see 5 waiting')).toBeVisible();
  // The next poll sets out only once this one has been taken in.
  let isPollingAgain = false;
  await page.route(LIVE, () => void (isPollingAgain = true));
  await deliver();
  await expect.poll(() => page.clock.fastForward(11_000).then(() => isPollingAgain)).toBe(true);
  expect(await field(page, 'People waiting').inputValue()).toBe('5');
});

test('an entry that did not arrive is said plainly, moves no button, and can be sent again', async ({
  page,
  context,
  demo,
}) => {
  const { served } = await openDesk(page, demo, 3);
  const controls = () => Promise.all(['One more', 'Set to 0'].map((name) => button(page, name).boundingBox()));
  await expect(page.getByText('Customers see 3 waiting')).toBeVisible();
  await page.evaluate('document.fonts.ready');
  const before = await controls();

  await context.setOffline(true);
  await tap(page, button(page, 'One more'));
  await expect(page.getByRole('alert')).toContainText('Your count of 4 did not arrive Customers see 3 waiting.');
  expect(await controls()).toEqual(before);
  await expectAccessible(page);

  await context.setOffline(false);
  await tap(page, tab(page, 'Vouchers'));
  await tap(page, tab(page, 'Desk'));
  expect(await served()).toBe(3);
  await tap(page, button(page, 'Send again'));
  await expect(page.getByText('Customers see 4 waiting')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an entry lost after leaving the desk is reported on the other page, until it is sent again', async ({
  page,
  demo,
}) => {
  const { store } = await openDesk(page, demo, 3);
  const held = await holdEntries(page);
  await tap(page, button(page, 'One more'));
  await tap(page, tab(page, 'Vouchers'));
  await expect(field(page, 'Voucher code')).toBeVisible();
  for (const attempt of [0, 1, 2]) {
    await expect.poll(() => held[attempt]).toBeDefined();
    await held[attempt]!.abort();
  }
  await expect(page.getByRole('alert')).toContainText(`No answer came to your last entry for ${store.name}`);

  await page.unroute(LIVE);
  await tap(page, tab(page, 'Desk'));
  await expect(page.getByText('Your count of 4 did not arrive')).toBeVisible();
  await tap(page, button(page, 'Send again'));
  await expect(page.getByText('Customers see 4 waiting')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('after lost replies the desk finds out, and never says that a count that arrived did not', async ({
  page,
  demo,
}) => {
  await page.clock.install();
  const { store } = await openDesk(page, demo, 3);
  await loseNextReply(page, '/live');
  await tap(page, button(page, 'Set to 6'));
  await expect(page.getByText('Customers see 6 waiting')).toBeVisible();

  await loseReplies(page, '/live');
  await page.route(LIVE, (route) => (route.request().method() === 'GET' ? route.abort() : route.fallback()));
  await tap(page, button(page, 'Set to 8'));
  await expect(page.getByText('We do not know yet whether your count of 8 arrived')).toBeVisible();
  await review(page, 'desk-unknown');
  await page.unroute(LIVE);
  await page.clock.fastForward(11_000);
  await expect(page.getByText('Customers see 8 waiting')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  // Another tablet counts before this one has found out.
  await page.route(LIVE, (route) => (route.request().method() === 'GET' ? route.abort() : route.fallback()));
  await tap(page, button(page, 'Set to 4'));
  await expect(page.getByText('We do not know yet whether your count of 4 arrived')).toBeVisible();
  await setLiveCount(demo, store, 5);
  await page.unroute(LIVE);
  await page.clock.fastForward(11_000);
  await expect(page.getByText('Customers see 5 waiting, from a later update.')).toBeVisible();
  await expect(page.getByText('did not arrive')).toBeHidden();
  await review(page, 'desk-overtaken');
});

test('a change of stylists does not take a lost count with it', async ({ page, context, demo }) => {
  const { store } = await openDesk(page, demo, 3);
  await expect(page.getByText('Customers see 3 waiting')).toBeVisible();
  await context.setOffline(true);
  await tap(page, button(page, 'Set to 9'));
  await expect(page.getByRole('alert')).toContainText('Your count of 9 did not arrive');
  await context.setOffline(false);
  await tap(page, button(page, 'Remove a stylist'));
  await expect.poll(() => demo.call('GET', `/stores/${store.id}/live`)).toMatchObject({ waiting: 3, cutting: 3 });
  await expect(page.getByRole('alert')).toContainText('Your count of 9 did not arrive');
});

test('the next person on a shared tablet gets their own store', async ({ page, demo }) => {
  await openDesk(page, demo, 3);
  await expect(field(page, 'People waiting')).toHaveValue('3');
  const theirs = await createStore(demo);
  await setLiveCount(demo, theirs, 7);
  await tap(page, button(page, 'Sign out'));
  await page.goto(await askForLink(page, demo, await makeStaff(demo, 'next@example.com', [theirs])));
  await expect(field(page, 'People waiting')).toHaveValue('7');
});

test('staff of several stores choose among their own, and the tablet remembers', async ({ page, demo }) => {
  const own = [await createStore(demo, { name: 'Ebisu' }), await createStore(demo, { name: 'Meguro' })];
  await createStore(demo, { name: 'Not theirs' });
  await setLiveCount(demo, own[1]!, 11);
  await signIn(page, demo, 'desk', await makeStaff(demo, 'both@example.com', own));
  await expect(page.getByText('Choose a store')).toBeVisible();
  await tap(page, page.getByRole('combobox', { name: 'Store' }));
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText([/Ebisu/, /Meguro/]);
  await expectAccessible(page);
  await choose(page, 'Store', 'meg');
  await expect(field(page, 'People waiting')).toHaveValue('11');

  await page.goto('/console/desk');
  await expect(field(page, 'People waiting')).toHaveValue('11');
});

test('a desk whose store is taken away says so and stops, and an added store appears', async ({ page, demo }) => {
  const [taken, kept, added] = [await createStore(demo), await createStore(demo), await createStore(demo)];
  await page.clock.install();
  await signIn(page, demo, `desk?store=${taken.id}`, await makeStaff(demo, 'moved@example.com', [taken, kept]));
  await expect(page.getByText('No count yet')).toBeVisible();

  await makeStaff(demo, 'moved@example.com', [kept]);
  await tap(page, button(page, 'Set to 5'));
  await expect(page.getByRole('alert')).toContainText('This store is no longer one of yours');
  await tap(page, tab(page, 'Desk'));
  await expect(page.getByRole('alert')).toContainText('This store is no longer one of yours');
  await expect(field(page, 'People waiting')).toBeHidden();
  await review(page, 'desk-taken-away');

  await makeStaff(demo, 'moved@example.com', [kept, added]);
  await page.clock.fastForward(11_000);
  await choose(page, 'Store', added.name);
  await expect(page.getByText('No count yet')).toBeVisible();
  expect((await demo.call('GET', `/stores/${kept.id}/live`)).waiting).toBeNull();
});

test('the desk says what customers see: minutes by the stylists at work, Closed, or nothing', async ({
  page,
  demo,
}) => {
  await page.clock.install();
  const { store } = await openDesk(page, demo, 9);
  const status = page.getByRole('status').first();
  const showsWhatIsServed = async (cutting: number | null) => {
    const served = () => demo.call('GET', `/stores/${store.id}/live`);
    await expect.poll(served).toMatchObject({ waiting: 9, cutting });
    const { minutes } = await served();
    await expect(status).toContainText(`Customers see 9 waiting About ${minutes.low}–${minutes.high} min`);
  };
  await showsWhatIsServed(null);
  await button(page, 'Remove a stylist').click({ clickCount: 2 });
  await showsWhatIsServed(2);
  await review(page, 'desk-minutes');

  for (const [change, seen] of [
    [{ openHours: { weekly: sameHoursEveryDay([]) } }, 'Customers see “Closed”'],
    [{ active: false }, 'Customers do not see this store'],
  ] as const) {
    await demo.asAdmin('PUT', `/operator/stores/${store.id}`, { body: { ...store, version: undefined, ...change } });
    await page.clock.fastForward(11_000);
    await expect(status).toContainText(seen);
    await expect(status).not.toContainText(/waiting|About/);
  }
});

test('the screen stays awake at the desk, and only there', async ({ page, demo }) => {
  await page.addInitScript(`window.locks = 0;
    navigator.wakeLock.request = async () => (locks++, { release: async () => void locks-- });`);
  await openDesk(page, demo, 1);
  await expect.poll(() => page.evaluate('locks')).toBe(1);
  await tap(page, tab(page, 'Vouchers'));
  await expect.poll(() => page.evaluate('locks')).toBe(0);
});

test('a store box lists codes in order, takes an exact one first, and waits for Japanese input', async ({
  page,
  demo,
}) => {
  const codes = ['114', '10', '14', '9', '2'];
  const own = [];
  for (const code of codes)
    own.push(await createStore(demo, { code, name: code === '2' ? '市ヶ谷' : 'Branch', address: '' }));
  await signIn(page, demo, 'desk', await makeStaff(demo, 'codes@example.com', own));
  const box = page.getByRole('combobox', { name: 'Store' });
  await tap(page, box);
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText([/ 2$/, / 9$/, / 10$/, / 14$/, / 114$/]);
  await box.fill('14');
  await box.press('Enter');
  await expect(page.getByText('Branch · 14')).toBeVisible();
  await box.fill('114');
  await box.press('Tab');
  await expect(page.getByText('Branch · 114')).toBeVisible();

  await box.fill('');
  await typeAndConvert(page, '市ケ谷');
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText([/市ヶ谷/]);
  await expect(page.getByText('Branch · 114')).toBeVisible();
  await box.press('Enter');
  await expect(page.getByText('市ヶ谷 · 2')).toBeVisible();
});
