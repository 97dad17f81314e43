import { cornersPicture } from '../../test/pictures.ts';
import { ADMIN_EMAIL, createStore, expect, test, uploadModel } from '../support/index.ts';
import { setDeviceLanguage } from '../support/wording.ts';
import { button, choose, field, heading, makeStaff, signIn } from './console.ts';
import { review } from './review.ts';

test('Activity says what changed, from what to what, and keeps to a person, store or day', async ({ page, demo }) => {
  const write = (method: string, path: string, body?: object) => demo.asAdmin(method, `/operator/${path}`, { body });
  await demo.setClock('2031-03-09T23:50+09:00');
  const [store, other] = [
    await createStore(demo, { code: '14', name: '中野店' }),
    await createStore(demo, { code: '15', name: '目黒店' }),
  ];
  await demo.setClock('2031-03-10T00:10+09:00');
  const openHours = {
    weekly: { ...store.openHours.weekly, tue: [] },
    closed: ['2031-05-01'],
    holiday: [['10:00', '18:00']],
    keepDaysOff: true,
    dates: { '2031-12-31': [['10:00', '15:00']] },
    monthlyDaysOff: { wed: [2, -1] },
    lastEntryMinutes: 15,
  };
  await write('PUT', `stores/${store.id}`, { seats: 6, openHours, active: false });
  const file = { name: 'stores.csv', content: 'code,seats\n14,7\n15,2' };
  await demo.asAdmin('POST', '/operator/imports/stores', { file });
  const model = await uploadModel(demo, await cornersPicture(), { gender: 'female', length: 'short' });
  await write('PATCH', `models/${model.id}`, { length: 'long', active: false });
  const policies = { privacy: { ja: '個人情報の扱い。'.repeat(30) }, terms: { ja: '規約' } };
  await write('PUT', 'chain', {
    name: '理髪',
    supportContact: '03-1234-5678',
    stylistLanguage: 'ja',
    minutesPerCut: 10,
    policies,
  });
  await write('POST', 'holidays', { holidays: [{ date: '2031-03-21', name: '春分の日' }] });
  await write('DELETE', 'holidays/2031-03-21');
  await write('PUT', 'draws/2031-03', { prizes: [{ name: '商品券', count: 2 }] });
  await write('PUT', 'draws/2031-03', { prizes: [{ name: '商品券', count: 20 }] });
  await write('PUT', 'draw-rules', {
    sponsor: '本部',
    selectionMethod: '抽選',
    entryDeadline: '月末',
    awardDate: '翌月',
  });
  await write('PUT', 'app-versions/ios', { least: '1.0.0', storeUrl: 'https://apps.example.com/salon' });
  await write('PUT', 'notice', {
    text: { ja: '点検' },
    startsAt: '2031-03-10T00:00:00Z',
    endsAt: '2031-03-11T00:00:00Z',
  });
  await makeStaff(demo, 'meguro@example.com', [store]);
  const token = await demo.signIn(await makeStaff(demo, 'meguro@example.com', [store, other]));
  await demo.call('PUT', `/operator/stores/${other.id}/entry`, { token, body: { state: 'paused', minutes: 30 } });

  await signIn(page, demo, 'activity');
  const rows = page.getByRole('row').filter({ has: page.getByRole('cell') });
  const row = (text: string) => rows.filter({ hasText: text });
  await expect(row('20 × 商品券').getByRole('definition')).toHaveText(/^2 × 商品券.*20 × 商品券$/);
  await expect(row('Deactivated a cut model').getByRole('definition')).toHaveText([/Short.*Long/, /Active.*Inactive/]);
  await expect(row('Deactivated a cut model').getByAltText('The model’s picture')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await review(page, 'activity-changes');
  while (await button(page, 'Show all').count()) await button(page, 'Show all').first().dispatchEvent('click');
  await expect(row('Deactivated store 14')).toContainText(/Hours \(Tuesday\)00:00–24:00.*Closed/);
  await setDeviceLanguage(page, 'ja-JP');
  await expect(heading(page, '操作履歴')).toBeVisible();
  await expect(page.getByRole('term').filter({ hasText: /[a-z]/ }), 'fields with no wording').toHaveText([]);
  await setDeviceLanguage(page, 'en-US');

  await choose(page, 'Store', '目黒店');
  await expect(rows).toHaveText([/Paused entry/, /staff of 14, 15/, /Imported stores/, /Created store 15/]);
  await expect(row('Imported stores').getByRole('term')).toHaveText(['15: Seats']);
  await field(page, 'Until').fill('2031-03-09');
  await expect(rows).toHaveText([/Created store 15/]);
  await choose(page, 'Person', 'meguro@example.com');
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await field(page, 'Until').fill('');
  await field(page, 'From').fill('2031-03-10');
  await page.reload();
  await expect(rows).toHaveText([/Paused entry/]);
  await review(page, 'activity-filtered');
  await button(page, 'Clear filters').click();
  await expect(row('Created store 14')).toBeVisible();
});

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
