import { ADMIN_EMAIL, createStore, expect, test } from '../support/index.ts';
import { button, field, signIn } from './console.ts';

test.use({ builds: { console: true } });

test('Activity pages back through older changes', async ({ page, demo }) => {
  for (let number = 0; number < 55; number++) await createStore(demo, { code: `LOG${number}` });
  await signIn(page, demo, 'activity');
  const created = page.getByRole('row', { name: 'Created store LOG' });
  await expect(created).toHaveCount(50);

  await page.route('**/operator/audit?*', (route) => route.abort(), { times: 1 });
  await button(page, 'Show older').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await button(page, 'Show older').click();
  await expect(created).toHaveCount(55);
  await expect(button(page, 'Show older')).toBeHidden();
});

test('an entry stored without a code is shown by its summary', async ({ page, demo }) => {
  const entry = {
    id: 1,
    at: '2026-12-01T00:00:00Z',
    by: ADMIN_EMAIL,
    subject: 'rules',
    summary: 'Changed the draw rules',
    event: null,
    changes: [],
    changeCount: 0,
    imageUrl: null,
  };
  await page.route('**/operator/audit*', (route) => route.fulfill({ json: { entries: [entry], next: null } }));
  await signIn(page, demo, 'activity');
  await field(page, 'Language').selectOption('日本語');
  await expect(page.getByRole('row').last()).toHaveText(/2026\/12\/01.*応募規約.*Changed the draw rules/);
});
