import { SECOND_MS } from '#domain/time';
import { signIn as signInToApp } from '../app/customer.ts';
import { ADMIN_EMAIL, createStore, expect, setLiveCount, test } from '../support/index.ts';
import { button, heading, makeStaff, signIn } from './console.ts';

test.use({ builds: { app: true, console: true } });

test("a count entered at the desk reaches the app's open map", async ({ page, context, demo }) => {
  const store = await createStore(demo, { name: 'Shibuya' });
  await setLiveCount(demo, store, 2);
  await context.clock.install();
  const app = await context.newPage();
  await app.goto('/app/map');
  await expect(button(app, 'Shibuya, 2 waiting')).toBeVisible();

  await signIn(page, demo, '', await makeStaff(demo, 'desk@example.com', [store]));
  await button(page, 'Set to 6').click();
  await button(page, 'One more').click();
  await expect(page.getByText('Customers see 7 waiting')).toBeVisible();

  // The map asks every half minute.
  await app.bringToFront();
  await context.clock.fastForward(31 * SECOND_MS);
  await expect(button(app, 'Shibuya, 7 waiting')).toBeVisible();
});

test('the console and the app keep separate sign-ins in one browser', async ({ page, context, demo }) => {
  const customer = 'customer@example.com';
  await signIn(page, demo, 'vouchers');

  const app = await context.newPage();
  await signInToApp(app, demo, customer);

  await page.reload();
  await expect(page.getByText(ADMIN_EMAIL)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();

  await app.goto('/app/me');
  await expect(app.getByText(customer)).toBeVisible();
});
