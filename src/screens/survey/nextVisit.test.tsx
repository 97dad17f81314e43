import { act, screen } from '@testing-library/react-native';
import { SURVEY_OPENS_AFTER_MS } from '#domain/ticketState';
import { choose, openTab, press, restartApp, withDemo } from '../../../test/app';
import { seedCharts, storedCharts } from '../../../test/app/charts';
import { comeBackToApp, launchSignedIn, openSurvey, scan, setPhoneClock, tapFaces } from '../../../test/app/visit';
import { createStore, newBarcode } from '../../../test/demo';
import { tray } from '../../../test/device/notifee';
import { camera } from '../../../test/device/visionCamera';
import { cornersPicture } from '../../../test/pictures';
import { navigationRef } from '../../navigators/stack';

const demo = withDemo();
const OFFER = 'For your next visit';
const REMINDER = 'Remind me to get a cut';
let shop: Awaited<ReturnType<typeof createStore>>;

beforeAll(async () => void (shop = await createStore(demo(), { code: 'SB01', name: 'Shibuya' })));
beforeEach(async () => {
  const noon = new Date(2031, 5, 10, 12);
  await demo().setClock(noon.toISOString());
  setPhoneClock(noon);
});

async function answer() {
  await tapFaces([5, 5, 5, 5, 5]);
  await press('Submit and get my stamp');
  await screen.findByText('Stamp earned. Thank you!');
}

test("today's cut is kept as a new photo on a copy of the chart last shown, and the reminder is offered", async () => {
  await seedCharts({ title: 'Newest' }, { title: 'Usual', photoUri: 'old.jpg', top: 80, requests: ['cowlick'] });
  const [, usual] = storedCharts();
  await launchSignedIn();
  await openTab('Chart');
  await press('Show Usual to stylist');
  await press('Close');
  await openTab('Survey');
  await openSurvey(shop);
  await answer();

  await press(REMINDER, 'switch');
  await screen.findByText('Next reminder: Thu 10 Jul at 10:00');
  expect(tray.scheduled.has('cut-reminder')).toBe(true);

  camera.scene = await cornersPicture();
  await press('Keep today’s cut');
  await press('Take photo');
  await screen.findByLabelText('Chart photo');
  await press('Save');
  await screen.findByText('Kept in your charts as “Cut of 10 Jun 2031”.');
  expect(storedCharts()).toMatchObject([
    { title: 'Cut of 10 Jun 2031', top: 80, requests: ['cowlick'], photoSource: 'camera' },
    { title: 'Newest' },
    usual!,
  ]);
  expect(storedCharts()[0]!.photoUri).not.toBe('old.jpg');

  await press('Back');
  await scan(await newBarcode(demo(), shop));
  await press('Show to stylist');
  expect(navigationRef.getCurrentRoute()!.params).toEqual({ chartId: storedCharts()[0]!.id });
});

test("a parent picks the chart to show and to copy, since the one last shown may be a child's", async () => {
  await seedCharts({ title: 'Mine', top: 80 }, { title: 'Haruto', top: 10 });
  const { api } = await launchSignedIn();
  await api('POST', '/tickets', { barcode: await newBarcode(demo(), shop), forChild: true, childAgeBand: 'child' });
  await comeBackToApp();
  await press('Show to stylist');
  await press('Show Haruto to stylist');
  await press('Close');
  await openTab('Survey');
  await scan(await newBarcode(demo(), shop));
  await demo().advanceClock(SURVEY_OPENS_AFTER_MS + 3000);
  await comeBackToApp();
  await press(/^Start survey, Your/);
  await answer();

  await choose('Your own chart', 'Mine');
  await press('Keep today’s cut');
  await screen.findByRole('button', { name: 'Take photo' });
  await press('Back');
  await press('Save');
  await screen.findByText(/^Kept in your charts/);
  expect(storedCharts()[0]).toMatchObject({ title: 'Cut of 10 Jun 2031', top: 80 });
});

test('the offer is made once, leaves out a reminder that is on, and stores nothing until it is saved', async () => {
  const { store } = await launchSignedIn();
  await openTab('Me');
  await press(REMINDER, 'switch');
  await openTab('Survey');
  await openSurvey(shop);
  await answer();
  expect(screen.queryByRole('switch')).toBeNull();
  const { params } = navigationRef.getCurrentRoute()!;

  await press('Keep today’s cut');
  await screen.findByRole('button', { name: 'Take photo' });
  await press('Back');
  await screen.findByText('New chart');
  await press('Back');
  await screen.findByText(OFFER);
  expect(store.getState().charts.items).toEqual([]);

  // As a browser does when the page is loaded again.
  await restartApp();
  await act(async () => navigationRef.navigate('Stamps', params as { earned: string }));
  await screen.findByText('Stamp earned. Thank you!');
  expect(screen.queryByText(OFFER)).toBeNull();
});

test("a child's survey brings no offer", async () => {
  const { api } = await launchSignedIn();
  await api('POST', '/tickets', { barcode: await newBarcode(demo(), shop), forChild: true, childAgeBand: 'child' });
  await demo().advanceClock(SURVEY_OPENS_AFTER_MS + 3000);
  await comeBackToApp();
  await press(/^Start survey/);
  await answer();
  expect(screen.queryByText(OFFER)).toBeNull();
});
