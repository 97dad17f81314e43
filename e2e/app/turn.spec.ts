import { MINUTE_MS } from '#domain/time';
import { createStore, expect, test, ticketMachine } from '../support/index.ts';
import { doubleTap, tap } from '../support/touch.ts';
import { button, openTab } from './controls.ts';
import { seen, signIn } from './customer.ts';
import { review } from './review.ts';

test.use({ hasTouch: true, permissions: ['notifications'] });

test('a ticket’s card follows the line, and says when it cannot', async ({ page, demo }) => {
  await demo.setClock('2031-06-10T01:00:00Z');
  const store = await createStore(demo, { code: 'SB01', name: 'Shibuya', translations: { ja: { name: '渋谷店' } } });
  const report = await ticketMachine(demo, store);
  const tickets = Array.from({ length: 10 }, (_, index) => `SB01-20310610-${153 + index}48392${index}`);
  await report('issued', ...tickets);
  await report('started', tickets[0]!);
  let inChair = 0;
  async function serve(...places: number[]) {
    for (const place of places) {
      await demo.advanceClock(6 * MINUTE_MS);
      await report('finished', tickets[inChair]!);
      await report('started', tickets[(inChair = place)]!);
    }
  }

  await signIn(page, demo, 'queueing@example.com');
  await openTab(page, 'Chart');
  await tap(page, button(page, 'New').first());
  await tap(page, button(page, 'Save'));
  await openTab(page, 'Survey');
  await tap(page, button(page, 'Scan ticket'));
  await page.getByLabel('Ticket code').fill(tickets[4]!);
  await page.keyboard.press('Enter');
  await doubleTap(page, button(page, 'Add ticket'));
  await expect(seen(page, '3 ahead of you')).toBeInViewport();
  await review(page, 'turn-waiting');

  // With the clock left alone, nothing but the card's own polling can bring this.
  await report('started', tickets[1]!);
  await expect(seen(page, '2 ahead of you')).toBeVisible();
  await report('finished', tickets[1]!);

  await page.context().setOffline(true);
  await expect(seen(page, 'Your turn is not up to date')).toBeVisible();
  await review(page, 'turn-outdated');
  await page.context().setOffline(false);

  await serve(2, 3, 5, 6, 7, 8, 9);
  await expect(seen(page, /please ask the staff/)).toBeVisible();
  await review(page, 'turn-passed');
  await serve(4);
  await expect(seen(page, 'It is your turn')).toBeVisible();
  await review(page, 'turn-cutting');
  await doubleTap(page, button(page, 'Show to stylist'));
  await expect(page).toHaveURL(/ShowChart/);
});
