import type { Page } from '@playwright/test';
import { sameHoursEveryDay } from '#domain/openHours';
import { MINUTE_MS } from '#domain/time';
import { createStore, expect, newBarcode, setEntry, setLiveCount, test, type Demo } from '../support/index.ts';
import { holdRequests } from '../support/line.ts';
import { centreOf, doubleTap, tap } from '../support/touch.ts';
import { button, field, loseNextReply, loseReplies, makeStaff, signIn, SIZES } from './console.ts';
import { review } from './review.ts';

test.use({ viewport: SIZES.tablet, hasTouch: true });

const openHours = { weekly: sameHoursEveryDay([['10:00', '20:00']]), closed: [] };
const stopAt = async (demo: Demo, store: { id: string }) =>
  (await demo.call('GET', `/stores/${store.id}/live`)).stopped;
const dialog = (page: Page) => page.getByRole('dialog');

async function openDesk(page: Page, demo: Demo, time = '14:00') {
  await demo.setClock(`2027-01-08T${time}:00+09:00`);
  const store = await createStore(demo, { openHours });
  await setLiveCount(demo, store, 11);
  await signIn(page, demo, '', await makeStaff(demo, `${store.code.toLowerCase()}@example.com`, [store]));
  await expect(page.getByText('Customers see 11 waiting')).toBeVisible();
  return store;
}

test('staff pause, end and reopen entry, through a double tap and a lost reply', async ({ page, demo }) => {
  const store = await openDesk(page, demo);
  await doubleTap(page, button(page, 'Pause'));
  await field(page, 'For how long').selectOption('60 minutes');
  await field(page, 'Reason shown to customers').selectOption('Long queue');
  await review(page, 'desk-pause');
  await loseNextReply(page, '/entry');
  await doubleTap(page, button(dialog(page), 'Pause'));
  await expect(page.getByRole('status').first()).toHaveText(/^Customers see “Entry paused” Last counted/);
  await expect(page.getByText(/^Paused until 15:0\d: Long queue$/)).toBeVisible();
  await review(page, 'desk-paused');

  await tap(page, button(page, 'End for today'));
  await tap(page, button(dialog(page), 'End for today'));
  await expect(page.getByText('Customers see “Entry ended for today”')).toBeVisible();
  expect(await stopAt(demo, store)).toEqual({ state: 'ended', reason: null, until: '2027-01-08T11:00:00.000Z' });

  await doubleTap(page, button(page, 'Reopen'));
  await expect(page.getByText('Customers see 11 waiting')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
});

test('a pause from an old screen does not undo what head office has ended', async ({ page, demo }) => {
  await page.clock.install();
  const store = await openDesk(page, demo);
  await tap(page, button(page, 'Pause'));
  await setEntry(demo, [store], { state: 'ended', reason: 'weather' });
  await tap(page, button(dialog(page), 'Pause'));
  await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  await expect(page.getByText('Ended for today: Bad weather')).toBeVisible();
  expect(await stopAt(demo, store)).toMatchObject({ state: 'ended' });
  await page.clock.fastForward('01:00');
  await expect(page.getByText('Someone else changed this')).toBeHidden();
});

test('near closing, the desk says that entry may end early', async ({ page, demo }) => {
  await openDesk(page, demo, '19:40');
  await expect(page.getByText(/the app says that entry may end early/)).toBeVisible();
});

test('an admin ends entry at the stores that a search finds, and reopens those that are stopped', async ({
  page,
  demo,
}) => {
  await demo.setClock('2027-02-08T09:00:00+09:00');
  const inKobe = (name: string) => createStore(demo, { name, address: `${name}, Kobe`, openHours });
  const stores = [await inKobe('Sannomiya'), await inKobe('Motomachi'), await createStore(demo, { openHours })];
  const states = () => Promise.all(stores.map(async (store) => (await stopAt(demo, store))?.state));
  await signIn(page, demo, 'overview');

  await tap(page, button(page, 'Stop or reopen entry'));
  await tap(page, button(dialog(page), 'End for today'));
  await expect(page.getByRole('alert')).toHaveText('Choose at least one store');
  await dialog(page).getByRole('searchbox').fill('kobe');
  await tap(page, button(page, 'Choose all 2'));
  await field(page, 'Reason shown to customers').selectOption('Bad weather');
  await review(page, 'chain-entry');
  const motomachi = await centreOf(page.getByRole('checkbox', { name: /^Motomachi/ }));
  const release = await holdRequests(page, '**/operator/entry');
  await doubleTap(page, button(dialog(page), 'End for today'));
  await expect(button(dialog(page), 'Cancel')).toBeDisabled();
  await tap(page, motomachi);
  await expect(page.getByRole('checkbox', { checked: true }), 'what is on its way').toHaveCount(2);
  release();
  await expect(page.getByText('Entry ended for today at 2 stores')).toBeVisible();
  expect(await states()).toEqual(['ended', 'ended', undefined]);

  await tap(page, button(page, 'Stop or reopen entry'));
  await field(dialog(page), 'Change').selectOption('Reopen');
  await tap(page, button(page, 'Choose the 2 stopped'));
  await tap(page, page.getByRole('checkbox', { name: /^Motomachi.*Ended for today: Bad weather$/ }));
  // Trying again after lost replies does not undo what a colleague has done since.
  const mendLine = await loseReplies(page, '/operator/entry');
  const releaseList = await holdRequests(page, /\/operator\/entry$/, 'GET');
  await tap(page, button(dialog(page), 'Reopen'));
  await expect(dialog(page)).toContainText('it will not happen twice');
  expect(await states()).toEqual([undefined, 'ended', undefined]);
  await demo.asAdmin('PUT', `/operator/stores/${stores[0]!.id}/entry`, { body: { state: 'ended' } });
  releaseList();
  await expect(page.getByRole('checkbox', { name: /^Sannomiya.*Ended for today$/ })).toBeVisible();
  await mendLine();
  await tap(page, button(dialog(page), 'Reopen'));
  await expect(dialog(page)).toBeHidden();
  expect(await states()).toEqual(['ended', 'ended', undefined]);
});

test('a wrong machine is named with what to do, in view with the stylists on a small upright tablet', async ({
  page,
  demo,
}) => {
  await page.clock.install();
  await page.setViewportSize({ width: 768, height: 1024 });
  const store = await openDesk(page, demo);
  const { key: token } = await demo.asAdmin('POST', '/operator/feed-keys', {
    body: { name: 'Machine', storeId: store.id },
  });
  const issue = async (aheadMs: number) => {
    const events = [
      { barcode: await newBarcode(demo, store), type: 'issued', at: new Date(+(await demo.now()) + aheadMs) },
    ];
    await demo.call('POST', '/feed/events', { token, body: { events, alive: [store.code] } });
  };
  await issue(0);
  await page.clock.fastForward(11_000);
  await expect(page.getByText('Customers see 1 waiting')).toBeVisible();
  await issue(0);
  await tap(page, button(page, 'Still correct'));
  await expect(page.getByText('Customers see 2 waiting')).toBeVisible();
  expect((await demo.asAdmin('GET', `/operator/stores/${store.id}/live`)).feed.isOverridden).toBe(false);

  for (const minutes of [60, 61, 62]) await issue(minutes * MINUTE_MS);
  await page.clock.fastForward(11_000);
  await expect(page.getByRole('alert')).toContainText('The machine’s clock is wrong Set its date and time.');
  await expect(page.getByText(/^It is the machine’s last count/)).toBeVisible();
  await review(page, 'desk-wrong-machine');
  for (const name of ['Stylists cutting now', 'Ticket machine'])
    await expect(page.getByRole('region', { name })).toBeInViewport({ ratio: 1 });
  await tap(page, button(page, 'Set to 4'));
  await expect(page.getByRole('status').first()).toContainText(/Customers see 4 waiting About \d+/);
});
