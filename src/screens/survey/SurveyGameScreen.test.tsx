import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { OperatorStore } from '#domain/api/stores';
import { DAY_MS } from '#domain/time';
import { launchApp, openTab, press, restartApp, type, withDemo } from '../../../test/app';
import { comeBackToApp, launchSignedIn, loseNextReply, newEmail, openSurvey, tapFaces } from '../../../test/app/visit';
import { answerVisits, createStore } from '../../../test/demo';
import { storage } from '../../../test/device/asyncStorage';
import { network } from '../../../test/device/network';
import { tray } from '../../../test/device/notifee';

const SUBMIT = 'Submit and get my stamp';

const demo = withDemo();
let store: OperatorStore;

beforeAll(async () => void (store = await createStore(demo())));
beforeEach(() => demo().setClock('2031-06-10T01:00:00Z'));

function recordAnswers(): unknown[] {
  const bodies: unknown[] = [];
  network.intercept = async (request, send) => {
    if (request.url.endsWith('/answers')) bodies.push(await request.clone().json());
    return send();
  };
  return bodies;
}

test('acceptance 8: six taps answer the ticket, and a stamp appears for this month', async () => {
  const { api } = await launchSignedIn();
  await openSurvey(store);
  const sent = recordAnswers();
  await tapFaces([5, 4, 3, 2, 1]);
  await press(SUBMIT);

  expect(await screen.findByRole('img', { name: '1 stamp this month' })).toBeOnTheScreen();
  expect(screen.getByText('June 2031')).toBeOnTheScreen();
  expect(sent).toEqual([{ scores: [5, 4, 3, 2, 1], comment: null }]);
  expect((await api('GET', '/tickets')).tickets).toMatchObject([{ state: 'answered' }]);
  await press('Back');
  await screen.findByRole('button', { name: '1 stamp this month' });
  expect(screen.queryByRole('button', { name: /survey/ })).toBeNull();
  expect([...tray.showing.keys(), ...tray.scheduled.keys()]).toEqual([]);
});

test('a double tap answers one question, answers can be changed, and a restart loses nothing', async () => {
  await launchSignedIn();
  await openSurvey(store);
  await tapFaces([1]);
  await screen.findByText('Question 2 of 5');
  // Without a wait between them, in which a busy machine would let the next question come.
  for (let taps = 0; taps < 2; taps++) fireEvent.press(screen.getByRole('radio', { name: /, 2 of 5$/ }));
  await screen.findByText('Question 3 of 5');
  await press('Previous question');
  expect(screen.getByRole('radio', { name: 'Slow, 2 of 5' })).toBeChecked();
  await press('Cut: Awful');
  await tapFaces([5]);
  await tapFaces([3, 4, 5], 3);
  await type('Comment (optional)', ' Great fringe ');

  await restartApp();
  await openTab('Survey');
  await press(/^Continue survey/);
  const sent = recordAnswers();
  await press(SUBMIT);
  await screen.findByText('Stamp earned. Thank you!');
  expect(sent).toEqual([{ scores: [5, 2, 3, 4, 5], comment: 'Great fringe' }]);
  await waitFor(() => expect(storage.get('visitDrafts').surveys).toEqual({}));
});

test('a survey whose reply was lost is sent again, and earns one stamp', async () => {
  await launchSignedIn();
  await openSurvey(store);
  await tapFaces([5, 5, 5, 5, 5]);
  loseNextReply('POST', /answers$/);
  await press(SUBMIT);
  await screen.findByText(/^We do not know yet whether your answers arrived\. They are kept/);
  await press(SUBMIT);
  await screen.findByText('Stamp earned. Thank you!');
  expect(await screen.findByRole('img', { name: '1 stamp this month' })).toBeOnTheScreen();
});

test('a survey that expires closes, and its draft goes', async () => {
  await launchSignedIn();
  await openSurvey(store);
  await tapFaces([4]);
  await demo().advanceClock(7 * DAY_MS);
  await comeBackToApp();
  expect(await screen.findByText('This survey has closed')).toBeOnTheScreen();
  await waitFor(() => expect(storage.get('visitDrafts').surveys).toEqual({}));
});

test('acceptance 9: a drawn month is pending until a stamp of this month shows the win or the loss', async () => {
  const emails = [newEmail(), newEmail()];
  await demo().setClock('2031-04-10T01:00:00Z');
  await answerVisits(
    demo(),
    emails.map((email) => ({ store, email })),
  );
  await demo().asAdmin('PUT', '/operator/draws/2031-04', { body: { prizes: [{ name: 'Gift voucher', count: 1 }] } });
  await demo().setClock('2031-05-10T01:00:00Z');
  await demo().asAdmin('POST', '/operator/draws/2031-04/run');

  const outcomes = [];
  for (const email of emails) {
    const { api } = await launchSignedIn(email);
    await press(/Stamp sheet/);
    await screen.findByText('April 2031');
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    await press('Back');

    await openSurvey(store);
    await tapFaces([5, 5, 5, 5, 5]);
    await press(SUBMIT);
    await screen.findByText('Opening…');
    const [{ outcome, voucherCode }] = (await api('GET', '/draws')).draws;
    outcomes.push(outcome);
    await screen.findByText(outcome === 'won' ? 'You won!' : 'Not this time');
    expect(screen.queryAllByText('Gift voucher')).toHaveLength(outcome === 'won' ? 1 : 0);

    // The moment comes once. The result and its voucher stay, even with no signal.
    await network.setOnline(false);
    await restartApp();
    await openTab('Survey');
    await press('1 stamp this month');
    await screen.findByText(outcome === 'won' ? 'Won' : 'Lost');
    if (voucherCode) expect(screen.getByText(voucherCode)).toBeOnTheScreen();

    await press('Back');
    await openTab('Me');
    await press('Sign out');
    await press('Yes, sign out');
    await screen.findByRole('button', { name: 'Sign in' });
    screen.unmount();
    await network.setOnline(true);
  }
  expect(outcomes.sort()).toEqual(['lost', 'won']);
});

test('Survey home shows the prizes and the rules without an account', async () => {
  const rules = {
    sponsor: 'The chain',
    selectionMethod: 'At random',
    entryDeadline: 'Month end',
    awardDate: 'The 5th',
  };
  await demo().asAdmin('PUT', '/operator/draw-rules', { body: rules });
  await demo().asAdmin('PUT', '/operator/draws/2031-06', { body: { prizes: [{ name: 'Free cut', count: 12 }] } });
  await launchApp();
  await openTab('Survey');
  await press('Draw rules');
  for (const text of [
    'June 2031 draw',
    'Free cut',
    '12 winners',
    ...Object.values(rules),
    /^Apple and Google are not/,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
