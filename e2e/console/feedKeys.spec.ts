import { MINUTE_MS } from '#domain/time';
import { createStore, expect, newBarcode, send, test } from '../support/index.ts';
import { button, choose, field, heading, loseNextReply, signIn, SIZES, tab, typeAndConvert } from './console.ts';
import { review } from './review.ts';

test.use({ viewport: SIZES.tablet, permissions: ['clipboard-read', 'clipboard-write'] });

test('a key is shown once and connects its store, which is then disconnected, and the key revoked', async ({
  page,
  demo,
}) => {
  const store = await createStore(demo);
  const dialog = page.getByRole('dialog');
  await page.clock.install();
  await signIn(page, demo, 'feed-keys');
  await expect(heading(page, 'No keys yet')).toBeVisible();

  await button(page, 'New key').click();
  await typeAndConvert(page, '券売機');
  await expect(field(dialog, 'Name')).toHaveValue('券売機');
  await expect(dialog.getByRole('alert')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(dialog.getByRole('alert')).toHaveText('Choose a store');
  await review(page, 'feed-key-new');
  await choose(page, 'Store', store.name);
  await button(dialog, 'Create key').dblclick();
  await button(page, 'Copy key').click();
  await expect(page.getByText('Key copied')).toBeVisible();
  const key = await page.evaluate<string>('navigator.clipboard.readText()');
  await expect(field(page, 'Key')).toHaveValue(key);
  await button(page, 'Close').click();
  await review(page, 'feed-key-shown');
  await button(page, 'I have saved it').click();
  await expect(field(page, 'Key')).toBeHidden();
  await expect(page.getByRole('row', { name: '券売機' })).toHaveText([new RegExp(`${store.code}.*Not used yet`)]);

  const issueTicket = async () => {
    const events = [{ barcode: await newBarcode(demo, store), type: 'issued', at: new Date(await demo.now()) }];
    return (await send(`${demo.url}/feed/events`, 'POST', { token: key, body: { events } })).status;
  };
  expect([await issueTicket(), await issueTicket()]).toEqual([200, 200]);
  await tab(page, 'Desk').click();
  const machine = page.getByRole('region', { name: 'Ticket machine' });
  await expect(page.getByText('Customers see 2 waiting')).toBeVisible();
  await expect(machine).toContainText('Connected. Last heard just now.');
  await review(page, 'desk-connected');
  await button(page, 'Set to 5').click();
  await expect(machine).toContainText('The typed count stands');
  await demo.advanceClock(5 * MINUTE_MS);
  await page.clock.fastForward(11_000);
  await expect(machine).toContainText(/Last heard 5 minutes ago.*Check the machine/);
  await button(machine, 'Disconnect').click();
  await button(dialog, 'Disconnect').click();
  await expect(machine).toBeHidden();

  await tab(page, 'Feed keys').click();
  await button(page, 'Revoke 券売機').click();
  await button(dialog, 'Revoke').click();
  await expect(heading(page, 'No keys yet')).toBeVisible();
  expect(await issueTicket()).toBe(401);

  await button(page, 'New key').click();
  await field(dialog, 'Name').fill('Head office');
  await dialog.getByRole('radio', { name: /^All stores/ }).check();
  await loseNextReply(page, '/operator/feed-keys');
  await button(dialog, 'Create key').click();
  const shown = await field(page, 'Key').inputValue();
  await expect(page.getByRole('row', { name: 'Head office' })).toHaveText([/All stores/]);
  expect((await send(`${demo.url}/feed/events`, 'POST', { token: shown, body: { events: [] } })).status).toBe(200);

  await tab(page, 'People').click();
  await expect(dialog).toContainText('it cannot be shown again');
  await review(page, 'feed-key-leaving');
  await button(dialog, 'Back to the key').click();
  await expect(field(page, 'Key')).toHaveValue(shown);
  await button(page, 'I have saved it').click();
  await tab(page, 'People').click();
  await expect(heading(page, 'People')).toBeVisible();
});
