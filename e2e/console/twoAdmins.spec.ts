import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { answerVisits, createStore, expect, holdRequests, test, uploadModel, type Demo } from '../support/index.ts';
import { tap } from '../support/touch.ts';
import { button, choose, field, heading, loseNextReply, loseReplies, makeStaff, signIn, SIZES } from './console.ts';
import { doubleTap } from './doubleTap.ts';
import { chooseFiles } from './files.ts';
import { review } from './review.ts';

test.use({ viewport: SIZES.tablet, hasTouch: true });

const NOT_KNOWN = 'we do not know yet whether this went through';

const dialogOf = (page: Page) => page.getByRole('dialog').last();

async function roleOf(demo: Demo, email: string) {
  const { operators } = await demo.asAdmin('GET', '/operator/roles');
  return operators.find((operator: { email: string }) => operator.email === email);
}

test('People neither brings back nor demotes someone whom another admin changed', async ({ page, demo }) => {
  const [ueno, kanda, ginza] = await Promise.all(['Ueno', 'Kanda', 'Ginza'].map((name) => createStore(demo, { name })));
  const mei = await makeStaff(demo, 'mei@example.com', [ueno!]);
  const dialog = dialogOf(page);
  await signIn(page, demo, 'people');

  await tap(page, button(page, `Edit ${mei}`));
  await choose(page, 'Add a store', 'Kanda');
  await makeStaff(demo, mei, [ginza!]);
  await tap(page, button(dialog, 'Save'));
  await expect(dialog).toContainText('Someone else changed this role');
  await review(page, 'people-conflict');
  await doubleTap(button(dialog, 'Merge and save'));
  await expect(dialog).toBeHidden();
  expect((await roleOf(demo, mei)).storeIds.sort()).toEqual([kanda!.id, ginza!.id].sort());

  await expect(page.getByRole('row', { name: mei })).toContainText('Kanda');
  await tap(page, button(page, `Edit ${mei}`));
  await choose(page, 'Add a store', 'Ueno');
  await demo.asAdmin('DELETE', `/operator/roles/${mei}`);
  await tap(page, button(dialog, 'Save'));
  await expect(dialog.getByRole('alert')).toContainText('Someone else revoked');
  await tap(page, button(dialog, 'Cancel'));
  expect(await roleOf(demo, mei)).toBeUndefined();

  await tap(page, button(page, 'Add person'));
  await field(dialog, 'Email address').fill(mei);
  await choose(page, 'Add a store', 'Ueno');
  await demo.asAdmin('PUT', `/operator/roles/${mei}`, { body: { role: 'admin' } });
  await tap(page, button(dialog, 'Save'));
  await expect(dialog.getByRole('alert')).toHaveText([/already has a role/]);
  expect(await roleOf(demo, mei)).toMatchObject({ role: 'admin' });
  await field(dialog, 'Email address').fill('ren@example.com');
  await expect(dialog.getByRole('alert')).toHaveCount(0);
});

test('People finds out what became of a write whose reply was lost', async ({ page, demo }) => {
  const ken = 'ken@example.com';
  const dialog = dialogOf(page);
  await signIn(page, demo, 'people');
  await tap(page, button(page, 'Add person'));
  await field(dialog, 'Email address').fill(ken);
  await dialog.getByRole('radio', { name: /^Admin/ }).check();
  const mendLine = await loseReplies(page, encodeURIComponent(ken));
  await tap(page, button(dialog, 'Save'));
  await expect(dialog).toContainText(NOT_KNOWN);
  await expect(dialog.getByRole('alert')).toBeHidden();
  await review(page, 'people-not-known');
  await mendLine();
  await tap(page, button(dialog, 'Save'));
  await expect(page.getByText(`Role saved for ${ken}`)).toBeVisible();

  await tap(page, button(page, `Revoke ${ken}`));
  await loseNextReply(page, encodeURIComponent(ken));
  await doubleTap(button(dialog, 'Revoke'));
  await expect(page.getByText(`Access revoked for ${ken}`)).toBeVisible();
});

test('a model’s changes follow each other, outlast a lost reply, and undo nobody’s', async ({ page, demo }) => {
  const picture = sharp({ create: { width: 400, height: 400, channels: 3, background: 'tan' } });
  await uploadModel(demo, await picture.png().toBuffer(), { gender: 'male', length: 'short' });
  const stored = async () => (await demo.asAdmin('GET', '/operator/models')).models[0];
  const path = `/operator/models/${(await stored()).id}`;
  const tile = page.getByRole('main').getByRole('listitem');
  await signIn(page, demo, 'models');

  const release = await holdRequests(page, `**${path}`);
  await field(tile, 'Gender').selectOption('Female');
  await field(tile, 'Length').selectOption('Long');
  release();
  await expect.poll(stored).toMatchObject({ gender: 'female', length: 'long' });

  await demo.asAdmin('PATCH', path, { body: { length: 'medium' } });
  await field(tile, 'Length').selectOption('Short');
  await expect(tile.getByRole('alert')).toContainText('Someone else changed this');
  await expect(field(tile, 'Length')).toHaveValue('medium');

  // No try is answered, so it is the list that tells.
  await loseReplies(page, path);
  const listed = page.waitForResponse('**/operator/models');
  await tap(page, button(tile, 'Deactivate'));
  await listed;
  await expect(button(tile, 'Undo')).toBeVisible();
  await expect(tile.getByRole('alert')).toBeHidden();
  expect(await stored()).toMatchObject({ active: false });
});

test('both texts of a policy that two admins wrote are shown, and the chosen one stays', async ({ page, demo }) => {
  const policy = field(page, 'Your privacy policy in English');
  const theirs = '# Their policy\n\nWe keep little, and not for long.';
  await signIn(page, demo, 'settings');
  await policy.fill('# My policy\n\nWe keep nothing.');
  await field(page, 'Minutes per cut').fill('14');
  await demo.asAdmin('PUT', '/operator/chain', { body: { policies: { privacy: { en: theirs }, terms: {} } } });
  await tap(page, button(page, 'Save settings'));
  const dialog = dialogOf(page);
  await expect(dialog).toContainText(/Yours:.*We keep nothing.*Theirs:.*We keep little/s);
  await review(page, 'settings-conflict');
  await field(dialog, 'Theirs:').check();
  const sent = page.waitForRequest((request) => request.method() === 'PUT');
  await tap(page, button(dialog, 'Merge and save'));
  expect((await sent).postDataJSON()).toEqual({ minutesPerCut: 14, version: 1 });
  await expect(page.getByText('Settings saved')).toBeVisible();
  await expect(policy).toHaveValue(theirs);
});

test('an import whose reply is lost is found to have gone in', async ({ page, demo }) => {
  await signIn(page, demo, 'import?kind=holidays');
  const file = { name: 'days.csv', mimeType: 'text/csv', buffer: Buffer.from('date,name\n2098-01-01,元日') };
  await chooseFiles(page, 'Choose a file', file);
  // The browser hides an upload's bytes from the test, so the reply is lost in the page.
  await page.evaluate(() => {
    const status = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'status')!;
    Object.defineProperty(XMLHttpRequest.prototype, 'status', {
      get(this: XMLHttpRequest) {
        return this.responseURL.includes('dryRun=false') ? 0 : status.get!.call(this);
      },
    });
  });
  await tap(page, button(page, 'Import 1 holiday'));
  await expect(heading(page, 'days.csv imported')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a holiday’s date added again keeps its name', async ({ page, demo }) => {
  await signIn(page, demo, 'holidays');
  await field(page, 'Date').fill('2099-02-11');
  await demo.asAdmin('PUT', '/operator/holidays/2099-02-11', { body: { name: '建国記念の日' } });
  await tap(page, button(page, 'Add'));
  await expect(field(page, 'Date')).toHaveAccessibleDescription(/a holiday already/);
  await expect(page.getByRole('cell', { name: '建国記念の日' })).toBeVisible();
});

test('a draw runs only with the prizes that were shown, and an edit that it overtook is named', async ({
  page,
  demo,
}) => {
  await demo.setClock('2031-03-10T03:00Z');
  await answerVisits(demo, [{ store: await createStore(demo) }]);
  const setPrizes = (month: string, count: number) =>
    demo.asAdmin('PUT', `/operator/draws/${month}`, { body: { prizes: [{ name: 'Comb', count }] } });
  await Promise.all([setPrizes('2031-02', 1), setPrizes('2031-03', 2)]);
  await demo.setClock('2031-04-02T03:00Z');
  const dialog = dialogOf(page);
  await signIn(page, demo, 'draw/2031-03');

  await tap(page, button(page, 'Run draw'));
  await expect(dialog).toContainText('2 × Comb');
  await setPrizes('2031-03', 20);
  await doubleTap(button(dialog, 'Run draw'));
  await expect(dialog).toContainText(/20 × Comb.*Someone else changed the prizes/);
  await review(page, 'draw-prizes-changed');
  await tap(page, button(dialog, 'Run draw'));
  await expect(page.getByText('Draw complete: 1 winner')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await page.getByRole('link', { name: 'February 2031' }).click();
  await field(page, 'Prize 1 in Japanese').fill('櫛');
  await review(page, 'draw-prizes');
  await demo.asAdmin('POST', '/operator/draws/2031-02/run');
  await tap(page, button(page, 'Save prizes'));
  await expect(page.getByRole('alert')).toContainText(/Not saved The draw was run.*1 × Comb \/ 櫛/);
  await review(page, 'draw-overtaken');
});
