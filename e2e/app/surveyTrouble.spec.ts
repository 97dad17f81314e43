import type { Page } from '@playwright/test';
import type { OperatorStore } from '#domain/api/stores';
import { DAY_MS, HOUR_MS } from '#domain/time';
import { createStore, expect, holdRequests, loseNextReply, test } from '../support/index.ts';
import { button, choose } from './controls.ts';
import { askForLink, seen, signIn } from './customer.ts';
import { review } from './review.ts';
import { storedRow } from './storage.ts';
import { doubleTap, tap } from '../support/touch.ts';

let store: OperatorStore;

test.use({ hasTouch: true });

test.beforeAll(async ({ demo }) => {
  store = await createStore(demo, { code: 'SB01', name: 'Shibuya', translations: { ja: { name: '渋谷店' } } });
  const { version, ...chain } = await demo.asAdmin('GET', '/operator/chain');
  await demo.asAdmin('PUT', '/operator/chain', { body: { ...chain, supportContact: 'help@example.com' } });
});
test.beforeEach(({ demo }) => demo.setClock('2031-06-10T01:00:00Z'));

async function enterCode(page: Page, number: string, storeCode = store.code) {
  await tap(page, button(page, 'Scan ticket'));
  await page.getByLabel('Ticket code').fill(`${storeCode}-20310610-${number}`);
  await page.keyboard.press('Enter');
}

/** The app asks by itself ten seconds after a lost reply. With no answer to that, only trying again settles it. */
async function whileInDoubt(page: Page, steps: () => Promise<void>) {
  let settle = () => {};
  const settled = new Promise<void>((resolve) => (settle = resolve));
  await page.route('**/tickets', async (route) => {
    if (route.request().method() === 'GET') await settled;
    await route.fallback();
  });
  await steps();
  settle();
}

test('by touch, over a line that loses replies, the app says only what happened', async ({ page, demo }) => {
  const writes: string[] = [];
  page.on(
    'request',
    (request) =>
      /\/(tickets|answers)$/.test(request.url()) && request.method() === 'POST' && writes.push(request.url()),
  );
  await signIn(page, demo, 'patchy@example.com');
  await enterCode(page, '12483920');
  await loseNextReply(page, 'POST', '**/tickets');
  await whileInDoubt(page, async () => {
    await doubleTap(page, button(page, 'Add ticket'));
    await expect(seen(page, /^We do not know yet whether the ticket was added/)).toBeVisible();
    expect(writes).toHaveLength(1);
    await review(page, 'scan-unconfirmed');
    await tap(page, page.getByRole('radio', { name: 'For a child' }));
    await choose(page, 'Child’s age band', 'Under 10');
    await tap(page, button(page, 'Try again'));
    await expect(seen(page, /^This ticket had already been added as your own cut/)).toBeVisible();
  });
  await review(page, 'scan-already-added');
  await doubleTap(page, button(page, 'OK'));

  await enterCode(page, '1', 'ZZ99');
  const release = await holdRequests(page, '**/tickets');
  await tap(page, button(page, 'Add ticket'));
  await tap(page, button(page, 'Back'));
  await expect(seen(page, /^Adding ticket ZZ99/)).toBeVisible();
  release();
  await expect(seen(page, /No store has the code on this ticket$/)).toBeVisible();
  await review(page, 'survey-refused-scan');
  await tap(page, button(page, 'OK'));

  const token = await demo.signIn('patchy@example.com');
  const child = { barcode: 'SB01-20310610-13902771', forChild: true, childAgeBand: 'child' };
  await demo.call('POST', '/tickets', { token, body: child });
  await demo.advanceClock(HOUR_MS);
  // The child's card comes a moment later, and may move the other.
  await expect(button(page, /^Start survey/)).toHaveCount(2);
  await tap(page, button(page, /^Start survey, Your cut/));
  for (const [index, score] of [2, 4, 4, 5, 3].entries()) {
    await expect(seen(page, `Question ${index + 1} of 5`)).toBeVisible();
    await doubleTap(page, page.getByRole('radio', { name: `, ${score} of 5` }));
  }
  await loseNextReply(page, 'POST', '**/answers');
  await expect(button(page, 'Contact help@example.com')).toBeVisible();
  await review(page, 'game-low-score');
  await whileInDoubt(page, async () => {
    await tap(page, button(page, 'Submit and get my stamp'));
    await expect(seen(page, /^We do not know yet whether your answers arrived\. They/)).toBeVisible();
    await page.getByLabel('Comment (optional)').fill('An afterthought');
    await doubleTap(page, button(page, 'Submit and get my stamp'));
    await expect(seen(page, /^Your first answers had already arrived/)).toBeVisible();
  });
  await expect(button(page, /^Answer the next survey, Child’s cut/)).toBeVisible();
  await review(page, 'stamps-late-edits');

  await tap(page, button(page, 'Back'));
  await demo.advanceClock(7 * DAY_MS);
  await expect(seen(page, /^The survey for your visit of Tue 10 Jun closed unanswered/)).toBeVisible();
  await review(page, 'survey-expired');
});

test('a second person’s link offers to switch, and an account deleted elsewhere is signed out', async ({
  page,
  demo,
}) => {
  const link = await askForLink(page, demo, 'second@example.com');
  await tap(page, button(page, 'Use another address'));
  await expect.poll(() => storedRow(page, 'session.1')).not.toContain('second@example.com');
  await signIn(page, demo, 'first@example.com');
  await page.goto(link);
  await expect(seen(page, /^This device is signed in as first@example.com/)).toBeVisible();
  await review(page, 'sign-in-switch');
  await page.getByLabel('Email address').fill('second@example.com');
  await doubleTap(page, button(page, 'Switch account'));
  await expect(button(page, /Stamp sheet\s*\d/)).toBeVisible();
  await tap(page, page.getByRole('tab', { name: 'Me' }));
  await expect(seen(page, 'second@example.com')).toBeVisible();

  await demo.call('DELETE', '/me', { token: await demo.signIn('second@example.com') });
  await demo.advanceClock(HOUR_MS);
  await expect(seen(page, 'You have been signed out. Sign in again to continue.')).toBeVisible();
  await review(page, 'sign-in-expired');
});
