import type { Page } from '@playwright/test';
import type { OperatorStore } from '#domain/api/stores';
import { HOUR_MS } from '#domain/time';
import { answerVisits, createStore, expect, newBarcode, test, type Demo, type FakeCamera } from '../support/index.ts';
import { setDeviceLanguage } from '../support/wording.ts';
import { button, choose } from './controls.ts';
import { askForLink, seen, signIn } from './customer.ts';
import { review } from './review.ts';

const SUBMIT = 'Submit and get my stamp';
const PRIZES = [
  { names: { en: '¥5,000 gift voucher', ja: 'ギフト券 5,000円分' }, count: 1 },
  { names: { en: 'A free haircut', ja: 'カット無料券' }, count: 20 },
];

let store: OperatorStore;

test.use({ permissions: ['camera', 'notifications'] });

test.beforeAll(async ({ demo }) => {
  store = await createStore(demo, { code: 'SB01', name: 'Shibuya Dogenzaka' });
  const rules = {
    sponsor: 'Haircut Salon',
    selectionMethod: 'At random, with the same chance for everyone who has a stamp',
    entryDeadline: 'The last day of the month',
    awardDate: 'Within five days of the month’s end',
  };
  await demo.asAdmin('PUT', '/operator/draw-rules', { body: rules });
  await demo.asAdmin('PUT', '/operator/draws/2031-06', { body: { prizes: PRIZES } });
});
test.beforeEach(({ demo }) => demo.setClock('2031-06-10T01:00:00Z'));

async function scan(page: Page, camera: FakeCamera, barcode: string, format?: 'qrcode') {
  await camera.showBarcode(barcode, format);
  await button(page, 'Scan ticket').click();
  await expect(seen(page, barcode)).toBeVisible();
}

const banner = (page: Page) => button(page, /^Your survey is open/);

/** Scans a ticket, lets an hour pass and opens the survey from its notification. */
async function openSurvey(page: Page, demo: Demo, camera: FakeCamera) {
  await scan(page, camera, await newBarcode(demo, store), 'qrcode');
  await button(page, 'Add ticket').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await demo.advanceClock(HOUR_MS);
  await banner(page).click();
}

async function tapFaces(page: Page, scores: number[], first = 1) {
  for (const [index, score] of scores.entries()) {
    await expect(seen(page, `Question ${first + index} of 5`)).toBeVisible();
    await page.getByRole('radio', { name: `, ${score} of 5` }).click();
  }
}

test('a link opened in another tab signs both in, and the session lasts across a reload', async ({ page, demo }) => {
  await page.goto('/app/survey');
  await expect(seen(page, 'June 2031 draw')).toBeVisible();
  await review(page, 'survey-signed-out');
  await button(page, 'Draw rules').click();
  await seen(page, /^Apple and Google/).scrollIntoViewIfNeeded();
  await review(page, 'survey-rules');
  await button(page, 'Sign in').click();
  await review(page, 'sign-in');
  const link = await askForLink(page, demo, 'tabs@example.com');
  await review(page, 'sign-in-sent');

  const other = await page.context().newPage();
  await other.goto(link);
  await expect(button(other, /Stamp sheet\s*\d/)).toBeVisible();
  expect(other.url()).not.toContain('oobCode');
  await other.close();
  await expect(button(page, /Stamp sheet\s*\d/)).toBeVisible();
  await page.reload();
  await expect(button(page, /Stamp sheet\s*\d/)).toBeVisible();
  await review(page, 'survey-no-tickets');
});

test('a link from another device asks for the address, and a used one says so', async ({ page, demo, browser }) => {
  const elsewhere = await browser.newPage();
  const link = await askForLink(elsewhere, demo, 'moved@example.com');
  await elsewhere.goto(link);
  await expect(button(elsewhere, /Stamp sheet\s*\d/)).toBeVisible();
  await elsewhere.close();

  await page.goto(link);
  await expect(seen(page, 'Confirm your address')).toBeVisible();
  await review(page, 'sign-in-confirm');
  await page.getByLabel('Email address').fill('moved@example.com');
  await button(page, 'Finish signing in').click();
  await expect(seen(page, /^This link has expired or has been used/)).toBeVisible();
  await review(page, 'sign-in-refused');
  await page.goto('/app/Stamps');
  await expect(button(page, 'Sign in')).toBeVisible();
  await review(page, 'stamps-locked');
});

test('acceptance 6: a scanned ticket waits, and after 60 minutes the survey opens and a notification arrives', async ({
  page,
  demo,
  camera,
}) => {
  await signIn(page, demo, 'six@example.com');
  await scan(page, camera, await newBarcode(demo, store));
  await button(page, 'Add ticket').click();
  await expect(page.getByRole('timer', { name: 'Survey opens in 60 minutes' })).toBeVisible();

  await demo.advanceClock(HOUR_MS / 2);
  await expect(page.getByRole('timer', { name: /^Survey opens in (29|30) minutes$/ })).toBeVisible();
  await scan(page, camera, await newBarcode(demo, store), 'qrcode');
  await page.getByRole('radio', { name: 'For a child' }).click();
  await choose(page, 'Child’s age band', 'Under 10');
  await page.getByLabel('Child’s nickname (optional)').fill('はなちゃん');
  await review(page, 'scan-whose');
  await button(page, 'Add ticket').click();
  await expect(page.getByRole('timer')).toHaveCount(2);
  await expect(banner(page)).toHaveCount(0);

  await demo.advanceClock(HOUR_MS / 2);
  await expect(banner(page)).toContainText('Your cut · Shibuya Dogenzaka');
  await expect(button(page, /^Start survey, Your cut/)).toBeVisible();
  await button(page, 'Dismiss notification').click();
  await review(page, 'survey-tickets');

  // One that has been delivered keeps its words, as on a phone. The child's is still to come.
  await setDeviceLanguage(page, 'ja-JP');
  await expect(seen(page, 'アンケート開始まで')).toBeVisible();
  await demo.advanceClock(HOUR_MS / 2);
  await expect(button(page, /^アンケートの受付が始まりました/)).toContainText('はなちゃんのカット');
  await review(page, 'survey-notification');
  await page.goto('/app/Scan');
  await camera.showBarcode(await newBarcode(demo, store));
  await page.getByRole('radio', { name: 'はなちゃん' }).click();
  await expect(button(page, 'Child’s age band, Under 10')).toBeVisible();
  await review(page, 'scan-known-child');
});

test('acceptance 7: scanning the same barcode again shows "Ticket already used"', async ({ page, demo, camera }) => {
  await signIn(page, demo, 'seven@example.com');
  const barcode = await newBarcode(demo, store);
  await scan(page, camera, barcode);
  await button(page, 'Add ticket').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await scan(page, camera, barcode);
  await button(page, 'Add ticket').click();
  await expect(seen(page, 'Ticket already used')).toBeVisible();
  await review(page, 'scan-used');
});

test('acceptance 8: five faces and submit earn a stamp for this month', async ({ page, demo, camera }) => {
  await signIn(page, demo, 'eight@example.com');
  await openSurvey(page, demo, camera);
  await expect(seen(page, 'How is the cut?')).toBeVisible();
  await review(page, 'game-first');
  await page.setViewportSize({ width: 320, height: 568 });
  const tops = await page
    .getByRole('radio')
    .evaluateAll((faces) => faces.map((face) => face.getBoundingClientRect().top));
  expect(tops).toEqual(Array(5).fill(tops[0]));
  await page.setViewportSize({ width: 390, height: 844 });
  await tapFaces(page, [5, 2, 4]);
  await expect(seen(page, 'Question 4 of 5')).toBeVisible();
  await page.getByRole('radio', { name: ', 3 of 5' }).press('Space');
  await expect(seen(page, 'Question 5 of 5')).toBeVisible();
  await review(page, 'game-last');
  await page.getByRole('radio', { name: ', 5 of 5' }).press('Enter');
  await expect(seen(page, 'Anything to add?')).toBeVisible();
  await review(page, 'game-comment');
  const gameUrl = page.url();
  await button(page, SUBMIT).click();

  await expect(page.getByRole('img', { name: '1 stamp this month' })).toBeVisible();
  await expect(seen(page, 'June 2031')).toBeVisible();
  await review(page, 'stamps-earned');
  await page.goto(gameUrl);
  await expect(seen(page, 'Already answered')).toBeVisible();
  await review(page, 'game-answered');
});

test('acceptance 9: last month is pending until a stamp of this month reveals it', async ({ page, demo, camera }) => {
  const email = 'nine@example.com';
  await demo.setClock('2031-04-10T01:00:00Z');
  await answerVisits(demo, [{ store, email }]);
  await demo.asAdmin('PUT', '/operator/draws/2031-04', { body: { prizes: PRIZES } });
  await demo.setClock('2031-05-10T01:00:00Z');
  await demo.asAdmin('POST', '/operator/draws/2031-04/run');

  await signIn(page, demo, email);
  await button(page, /Stamp sheet/).click();
  await expect(seen(page, 'Pending')).toBeVisible();
  await review(page, 'stamps-pending');
  await button(page, 'Back').click();

  await openSurvey(page, demo, camera);
  await tapFaces(page, [5, 5, 5, 5, 5]);
  await button(page, SUBMIT).click();
  await expect(seen(page, 'You won!')).toBeInViewport();
  const { draws } = await demo.call('GET', '/draws', { token: await demo.signIn(email) });
  await expect(seen(page, '¥5,000 gift voucher')).toBeVisible();
  await expect(seen(page, draws[0].voucherCode)).toBeVisible();
  await review(page, 'stamps-reveal');

  await demo.asAdmin('POST', '/operator/vouchers/redeem', { body: { code: draws[0].voucherCode } });
  await expect(seen(page, /^Redeemed on /)).toBeVisible();
  await review(page, 'stamps-redeemed');
});

test('a result revealed while the app was closed is announced, and a loss has no voucher', async ({ page, demo }) => {
  const visits = ['one@example.com', 'other@example.com'].map((email) => ({ store, email }));
  await demo.setClock('2031-01-10T01:00:00Z');
  await answerVisits(demo, visits);
  await demo.asAdmin('PUT', '/operator/draws/2031-01', { body: { prizes: PRIZES.slice(0, 1) } });
  await demo.setClock('2031-02-10T01:00:00Z');
  await answerVisits(demo, visits);
  await demo.asAdmin('POST', '/operator/draws/2031-01/run');
  const { draws } = await demo.call('GET', '/draws', { token: await demo.signIn(visits[0]!.email) });

  await page.goto(await askForLink(page, demo, visits[draws[0].outcome === 'lost' ? 0 : 1]!.email));
  await button(page, /Your draw result is in/).click();
  await expect(seen(page, 'Not this time')).toBeVisible();
  await expect(seen(page, 'Voucher code')).toHaveCount(0);
  await review(page, 'stamps-lost');
});

test('a code that is no ticket gets a clear message, and an offline scan can be retried', async ({
  page,
  demo,
  camera,
}) => {
  await signIn(page, demo, 'stray@example.com');
  await button(page, 'Scan ticket').click();
  await expect(seen(page, /^Hold the ticket/)).toBeVisible();
  await review(page, 'scan');
  await camera.showBarcode('4901234567894');
  await expect(seen(page, 'That code is not a visit ticket. It reads “4901234567894”.')).toBeVisible();
  await review(page, 'scan-not-a-ticket');

  await camera.showBarcode(await newBarcode(demo, store));
  await page.context().setOffline(true);
  await button(page, 'Add ticket').click();
  await expect(seen(page, /^The ticket was not added/)).toBeVisible();
  await review(page, 'scan-offline');
  await button(page, 'Back').click();
  await expect(seen(page, /has not been sent yet/)).toBeVisible();
  await review(page, 'survey-offline');
  await page.context().setOffline(false);
  await button(page, 'Send').click();
  await button(page, 'Add ticket').click();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('a first scan with no signal gets its camera once there is one', async ({ page, demo, camera }) => {
  await signIn(page, demo, 'basement@example.com');
  await page.context().setOffline(true);
  await button(page, 'Scan ticket').click();
  await expect(seen(page, /^The camera is not available/)).toBeVisible();
  await camera.showBarcode(await newBarcode(demo, store));
  await page.context().setOffline(false);
  await expect(seen(page, 'Whose cut is this?')).toBeVisible();
});

test.describe('with nothing allowed', () => {
  test.use({ permissions: [] });

  test('the code is typed', async ({ page, demo }) => {
    await signIn(page, demo, 'typed@example.com');
    await button(page, 'Scan ticket').click();
    await expect(button(page, 'Settings')).toBeVisible();
    await page.getByLabel('Ticket code').fill('SB01-7');
    await button(page, 'Continue').click();
    await review(page, 'scan-denied');
    await page.getByLabel('Ticket code').fill('sb01-20310610-007');
    await page.keyboard.press('Enter');
    await button(page, 'Add ticket').click();
    await expect(seen(page, 'No. 7')).toBeVisible();
    await expect(seen(page, /^Allow notifications/)).toBeVisible();
    await review(page, 'survey-alerts-off');
  });
});
