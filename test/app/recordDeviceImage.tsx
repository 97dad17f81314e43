// `npm run fixture:device`: uses the app through its screens, and keeps what it stored for later releases to open.
import { screen, waitFor } from '@testing-library/react-native';
import { choose, openTab, press, quitApp, type, withDemo } from '.';
import { createStore, newBarcode, setLiveCount } from '../demo';
import { storage } from '../device/asyncStorage';
import { camera } from '../device/visionCamera';
import { cornersPicture } from '../pictures';
import { slide } from './charts';
import { saveDeviceImage } from './deviceImage';
import { launchSignedIn, openSurvey, showToCamera, tapFaces } from './visit';

const demo = withDemo();

test('record the device image', async () => {
  await demo().setClock('2031-06-10T01:00:00Z');
  const store = await createStore(demo(), { code: 'SB01', name: 'Shibuya' });
  const notice = { text: { en: 'Closed on 1 July' }, startsAt: '2031-06-01T00:00:00Z', endsAt: '2031-07-02T00:00:00Z' };
  await demo().asAdmin('PUT', '/operator/notice', { body: notice });
  await launchSignedIn('kim@example.com');

  await openSurvey(store);
  await tapFaces([5, 5, 5, 5, 5]);
  await press('Submit and get my stamp');
  await screen.findByText('Stamp earned. Thank you!');
  await press('Back');
  await openSurvey(store);
  await tapFaces([4, 2]);
  await screen.findByText('Question 3 of 5');
  await press('Back');

  await press('Scan ticket');
  await showToCamera(await newBarcode(demo(), store));
  await press('For a child', 'radio');
  await choose('Child’s age band', '10s');
  await type('Child’s nickname (optional)', 'Hanako');
  await press('Add ticket');
  await screen.findByText(/Hanako/);

  await openTab('Me');
  await type('Nickname', 'Kim');
  await choose('Preferred style', 'Buzz');
  await choose('Cut interval', 'Another number of days');
  await type('Cut interval in days', '45');
  await press('Save');
  await press(/^Remind me/, 'switch');
  await waitFor(() => expect(storage.get('settings')).toMatchObject({ profile: { reminderOn: true }, unsent: {} }));

  await setLiveCount(demo(), store, 7);
  await openTab('Map');
  await waitFor(() => expect([...storage.rows.keys()]).toEqual(expect.arrayContaining(['copy/stores', 'copy/live'])));

  camera.scene = await cornersPicture();
  await openTab('Chart');
  await press('New');
  await press('Camera');
  await press('Take photo');
  await screen.findByLabelText('Chart photo');
  for (const [zone, amount] of Object.entries({ Fringe: 20, Sides: 40, Top: 60, Back: 80 })) slide(zone, [amount]);
  await press('Mind a cowlick', 'checkbox');
  await type('Title', 'My usual');
  await type('Note for the stylist', '耳は出して ✂️');
  await press('Save');
  await press('Show My usual to stylist');
  await press('Close');
  await press('New');
  await type('Title', 'Half done');

  await quitApp();
  saveDeviceImage();
});
