import { screen, waitFor } from '@testing-library/react-native';
import type { OperatorStore } from '#domain/api/stores';
import { DAY_MS } from '#domain/time';
import { choose, openTab, press, restartApp, withDemo } from '../../../test/app';
import { comeBackToApp, launchSignedIn, newEmail, scan, tapFaces } from '../../../test/app/visit';
import { answerVisits, createStore, newBarcode } from '../../../test/demo';
import { tray } from '../../../test/device/notifee';
import { system } from '../../../test/device/system';

const demo = withDemo();
let store: OperatorStore;

beforeAll(async () => {
  store = await createStore(demo(), { code: 'SB01', name: 'Shibuya', translations: { ja: { name: '渋谷店' } } });
});
beforeEach(() => demo().setClock('2031-06-10T01:00:00Z'));

test('the month turns at the stores’ midnight with the screen open, and last month’s result is waiting', async () => {
  const email = newEmail();
  await answerVisits(demo(), [{ store, email }]);
  await demo().setClock('2031-06-30T23:50:00+09:00');
  await launchSignedIn(email);
  await screen.findByText('1 stamp this month');
  await demo().setClock('2031-06-30T23:59:59+09:00');
  await comeBackToApp();

  await screen.findByText('July 2031 draw');
  await screen.findByText('Your June 2031 result is waiting. Earn a stamp to see it.');
  expect(screen.getByText('0 stamps this month')).toBeOnTheScreen();
});

test('a scan in the month’s last hour is said to count for the next', async () => {
  await demo().setClock('2031-06-30T23:20:00+09:00');
  await launchSignedIn();
  await screen.findByText(/^One stamp this month enters you/);
  await scan('SB01-20310630-1');
  await screen.findByText('This survey opens after midnight, so its stamp counts for July 2031.');
  const note = 'Your ticket’s stamp will count for the July 2031 draw, not for this one.';
  expect(screen.getByText(note)).toBeOnTheScreen();
  expect(screen.queryByText(/^One stamp this month enters you/)).toBeNull();
  await press('Stamp sheet');
  await screen.findByText('0 stamps');
  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('the rules are folded away, and "How it works" goes after a first stamp', async () => {
  const { email } = await launchSignedIn();
  await screen.findByText('How it works');
  expect(screen.queryByText(/^Apple and Google/)).toBeNull();
  await press('Draw rules');
  expect(screen.getByText(/^Apple and Google are not sponsors/)).toBeOnTheScreen();
  await answerVisits(demo(), [{ store, email }]);
  await comeBackToApp();
  await screen.findByText('1 stamp this month');
  expect(screen.queryByText('How it works')).toBeNull();
});

test('an expired ticket is told of until that is acknowledged', async () => {
  await launchSignedIn();
  await scan('SB01-20310610-7');
  await screen.findByRole('timer');
  await demo().advanceClock(7 * DAY_MS);
  await comeBackToApp();
  await screen.findByText('The survey for your visit of Tue 10 Jun closed unanswered: Your cut · Shibuya · No. 7.');
  await press('OK');
  await restartApp();
  await openTab('Survey');
  await screen.findByText('How it works');
  expect(screen.queryByText(/closed unanswered/)).toBeNull();
});

test('a low score offers the support contact, and the stamp leads on to the next open survey', async () => {
  const { version, ...chain } = await demo().asAdmin('GET', '/operator/chain');
  await demo().asAdmin('PUT', '/operator/chain', { body: { ...chain, supportContact: 'help@example.com' } });
  const { api } = await launchSignedIn();
  await scan(await newBarcode(demo(), store));
  await screen.findByRole('timer');
  await api('POST', '/tickets', { barcode: await newBarcode(demo(), store), forChild: true, childAgeBand: '10s' });
  await demo().advanceClock(DAY_MS);
  await comeBackToApp();
  await press(/^Start survey, Your cut/);
  await tapFaces([5, 5, 2, 5, 5]);
  await press('Contact help@example.com');
  expect(system.openedUrls).toEqual(['mailto:help@example.com']);

  await press('Submit and get my stamp');
  await screen.findByText('Stamp earned. Thank you!');
  expect(screen.getByText('Sorry that we fell short')).toBeOnTheScreen();
  await press(/^Answer the next survey, Child’s cut/);
  expect(await screen.findByText('Question 1 of 5')).toBeOnTheScreen();
});

test('a win comes first on the stamp sheet, and its voucher follows what staff do', async () => {
  const email = newEmail();
  await demo().setClock('2031-01-10T01:00:00Z');
  await answerVisits(demo(), [{ store, email }]);
  await demo().asAdmin('PUT', '/operator/draws/2031-01', { body: { prizes: [{ name: 'Free cut', count: 1 }] } });
  await demo().setClock('2031-02-10T01:00:00Z');
  await demo().asAdmin('POST', '/operator/draws/2031-01/run');
  await answerVisits(demo(), [{ store, email }]);
  system.reduceMotion = true;
  const { api } = await launchSignedIn(email);
  await screen.findByText('Your draw result is in');
  expect(screen.queryByText(/Free cut/)).toBeNull();

  await press(/Stamp sheet/);
  await screen.findByText('You won!');
  await press('Back');
  await press('You have a voucher to use: Free cut');
  await screen.findByText('Won');
  const months = screen.getAllByText(/^(January|February) 2031$/);
  expect(months.map(({ props }) => props.children)).toEqual(['January 2031', 'February 2031']);

  const { draws } = await api('GET', '/draws');
  const body = { code: draws[0].voucherCode };
  await demo().asAdmin('POST', '/operator/vouchers/redeem', { body });
  await screen.findByText(/^Redeemed on /);
  expect(screen.queryByText(/^Show this code/)).toBeNull();
  await press('Back');
  await screen.findByText('1 stamp this month');
  expect(screen.queryByText(/voucher to use/)).toBeNull();
  await demo().asAdmin('POST', '/operator/vouchers/undo', { body: { ...body, reason: 'The wrong code' } });
  await screen.findByText('You have a voucher to use: Free cut');
});

test('a change of language rewords the planned notifications, the store’s name and the links at once', async () => {
  await launchSignedIn();
  await scan('SB01-20310610-8');
  await screen.findByRole('timer');
  await openTab('Me');
  await press(/^Remind me/, 'switch');
  await waitFor(() => expect(tray.scheduled.size).toBe(2));

  await choose('Language', '日本語');
  const planned = () => [...tray.scheduled.values()].map(({ notification }) => notification);
  await waitFor(() =>
    expect(
      planned()
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['そろそろカットの時期です', 'アンケートの受付が始まりました']),
  );
  expect(planned().map(({ body }) => body)).toContain(
    'ご本人のカット · 渋谷店 · 8\u2060番。5つの質問に答えるとスタンプがもらえます。',
  );
  await press('プライバシーポリシー', 'link');
  expect(system.openedUrls).toEqual([`${demo().url}/privacy?lang=ja`]);
});
