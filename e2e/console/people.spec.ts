import { ADMIN_EMAIL, createStore, expect, test } from '../support/index.ts';
import { button, choose, field, heading, signIn, tab } from './console.ts';
import { review } from './review.ts';

test('an admin grants, changes and revokes a role, and Activity records each step', async ({ page, demo }) => {
  const email = 'mei+desk@example.com';
  const ueno = await createStore(demo, { code: 'K9', name: 'Ueno' });
  const kanda = await createStore(demo, { code: 'K10', name: 'Kanda' });
  const dialog = page.getByRole('dialog');
  const row = page.getByRole('row', { name: email });
  await signIn(page, demo, 'people');

  await button(page, 'Add person').click();
  await field(dialog, 'Email address').fill('Mei+Desk@example.com');
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText('Choose at least one store');
  await choose(page, 'Add a store', 'Ueno');
  await choose(page, 'Add a store', 'Kanda');
  await review(page, 'people-role');
  await button(dialog, 'Save').click();
  await expect(row).toContainText(/Staff.*Ueno, Kanda/);

  await button(page, 'Add person').click();
  await field(dialog, 'Email address').fill(email);
  await dialog.getByRole('radio', { name: /^Admin/ }).check();
  await button(dialog, 'Save').click();
  await expect(field(dialog, 'Email address')).toHaveAccessibleDescription(/already has a role/);
  await button(dialog, 'Cancel').click();

  await button(page, `Edit ${email}`).click();
  await button(dialog, `Remove Kanda · ${kanda.code}`).click();
  await button(dialog, 'Save').click();
  await expect(row).not.toContainText('Kanda');
  expect(await demo.call('GET', '/operator/me', { token: await demo.signIn(email) })).toMatchObject({
    storeIds: [ueno.id],
  });

  await field(page, 'Search people').fill('ueno');
  await expect(page.getByRole('row')).toHaveCount(2);
  await button(page, `Revoke ${email}`).click();
  await button(dialog, 'Revoke').click();
  await expect(heading(page, 'Nobody matches')).toBeVisible();

  await tab(page, 'Activity').click();
  await expect(page.getByRole('row', { name: email })).toHaveText([/Revoked.*admin@example.com/, /Made/, /Made/]);
  await expect(page.locator('main [lang]'), 'entries left in English').toHaveCount(0);
  await review(page, 'activity');
});

test('the last admin cannot leave, but can once there is another', async ({ page, demo }) => {
  const dialog = page.getByRole('dialog');
  await signIn(page, demo, 'people');
  await button(page, `Revoke ${ADMIN_EMAIL}`).click();
  await button(dialog, 'Revoke').click();
  await expect(dialog.getByRole('alert')).toContainText('This is the last admin');
  await button(dialog, 'Cancel').click();

  await button(page, 'Add person').click();
  await field(dialog, 'Email address').fill('heir@example.com');
  await dialog.getByRole('radio', { name: /^Admin/ }).check();
  await button(dialog, 'Save').click();
  await button(page, `Revoke ${ADMIN_EMAIL}`).click();
  await button(dialog, 'Revoke').click();
  await expect(heading(page, 'No access yet')).toBeVisible();

  const token = await demo.signIn('heir@example.com');
  await demo.call('PUT', `/operator/roles/${ADMIN_EMAIL}`, { token, body: { role: 'admin' } });
});
