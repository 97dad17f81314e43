import type { Page, Route } from '@playwright/test';
import { MINUTE_MS } from '#domain/time';
import { createStore, expect, expectAccessible, setLiveCount, test, type Demo } from '../support/index.ts';
import { button, choose, field, makeStaff, signIn, SIZES, tab } from './console.ts';

const ENTRIES = '**/operator/stores/*/live';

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

  await button(page, 'Set to 7').tap();
  await button(page, 'One fewer').tap();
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
  await button(page, 'One more').tap();
  await expect.poll(served).toBe(31);
  await button(page, 'Set to 0').tap();
  await expect(button(page, 'One fewer')).toBeDisabled();
});

test("the count ages by the server's clock, and Still correct renews it", async ({ page, demo }) => {
  await page.clock.install({ time: new Date('2020-01-01') });
  await openDesk(page, demo, 3);
  await demo.advanceClock(20 * MINUTE_MS);
  await page.clock.fastForward(11_000);
  await expect(page.getByText(/Updated 20 minutes ago.*may be out of date/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Still correct').tap();
  await expect(page.getByText('Updated just now.')).toBeVisible();
  await expect(field(page, 'People waiting')).toHaveValue('3');
});

test('quick taps on a slow line go out in order, and the last one stands', async ({ page, demo }) => {
  const { served } = await openDesk(page, demo, 0);
  const held: Route[] = [];
  await page.route(ENTRIES, (route) => void held.push(route));
  await button(page, 'One more').click({ clickCount: 9 });
  await button(page, 'One fewer').tap();
  await expect(field(page, 'People waiting')).toHaveValue('8');
  expect(held).toHaveLength(1);

  await held[0]!.continue();
  await expect(page.getByText('Customers see 1 waiting')).toBeVisible();
  await expect(field(page, 'People waiting')).toHaveValue('8');
  await expect.poll(() => held.map((route) => route.request().postDataJSON().waiting)).toEqual([1, 8]);
  await held[1]!.continue();
  await expect.poll(served).toBe(8);
});

test('an entry that was given up on, and arrives after a later one, changes nothing', async ({ page, demo }) => {
  const { served } = await openDesk(page, demo, 0);
  await page.route(ENTRIES, () => {}, { times: 1 });
  const stuck = page.waitForRequest(ENTRIES);
  await button(page, 'Set to 2').tap();
  await expect(page.getByRole('alert')).toContainText('Your count of 2 did not arrive');
  await button(page, 'Set to 9').tap();
  await expect(page.getByText('Customers see 9 waiting')).toBeVisible();

  const late = await page.request.fetch(await stuck);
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
    void page.route(/\d\/stores\/[^/]+\/live$/, hold, { times: 1 }).then(() => page.clock.fastForward(11_000));
  });
  const deliver = await polled;
  await button(page, 'One more').tap();
  await expect(page.getByText('Customers see 5 waiting')).toBeVisible();
  await deliver();
  await page.waitForTimeout(500);
  expect(await field(page, 'People waiting').inputValue()).toBe('5');
});

test('an entry that did not arrive is said plainly, moves no button, and can be sent again', async ({
  page,
  context,
  demo,
}) => {
  const { served } = await openDesk(page, demo, 3);
  const controls = () => Promise.all(['One more', 'Set to 0'].map((name) => button(page, name).boundingBox()));
  const before = await controls();

  await context.setOffline(true);
  await button(page, 'One more').tap();
  await expect(page.getByRole('alert')).toContainText('Your count of 4 did not arrive Customers see 3 waiting.');
  expect(await controls()).toEqual(before);
  await expectAccessible(page);

  await context.setOffline(false);
  await tab(page, 'Vouchers').tap();
  await tab(page, 'Desk').tap();
  expect(await served()).toBe(3);
  await button(page, 'Send again').tap();
  await expect(page.getByText('Customers see 4 waiting')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an entry lost after leaving the desk is reported on the other page', async ({ page, demo }) => {
  const { store } = await openDesk(page, demo, 3);
  const held: Route[] = [];
  await page.route(ENTRIES, (route) => void held.push(route));
  await button(page, 'One more').tap();
  await tab(page, 'Vouchers').tap();
  await expect(field(page, 'Voucher code')).toBeVisible();
  await held[0]!.abort();
  await expect(page.getByRole('alert')).toContainText(`Your count of 4 for ${store.name} did not arrive`);
});

test('staff of several stores choose among their own, and the tablet remembers', async ({ page, demo }) => {
  const own = [await createStore(demo, { name: 'Ebisu' }), await createStore(demo, { name: 'Meguro' })];
  await createStore(demo, { name: 'Not theirs' });
  await setLiveCount(demo, own[1]!, 11);
  await signIn(page, demo, '', await makeStaff(demo, 'both@example.com', own));
  await expect(page.getByText('Choose a store')).toBeVisible();
  await page.getByRole('combobox', { name: 'Store' }).tap();
  await expect(page.getByRole('option')).toHaveText([/Ebisu/, /Meguro/]);
  await expectAccessible(page);
  await choose(page, 'Store', 'meg');

  await page.goto('/console/');
  await expect(field(page, 'People waiting')).toHaveValue('11');
});
