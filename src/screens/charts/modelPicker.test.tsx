import { act, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import type { CutModel } from '#domain/api/models';
import { choose, launchApp, meanwhile, press, withDemo } from '../../../test/app';
import { storedCharts } from '../../../test/app/charts';
import { uploadModel } from '../../../test/demo';
import { appFolder } from '../../../test/device/appFolder';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';
import { cornersPicture, pictureDifference, SAME_PICTURE } from '../../../test/pictures';
import { settingsChanged } from '../../store/settings/slice';

const demo = withDemo();
let longModel: CutModel;

beforeAll(async () => {
  await uploadModel(demo(), await cornersPicture(300, 300), { gender: 'male', length: 'short' });
  longModel = await uploadModel(demo(), await cornersPicture(), { gender: 'female', length: 'long' });
});

let store: Awaited<ReturnType<typeof launchApp>>;

beforeEach(async () => {
  store = await launchApp({ emulatorUrl: demo().url });
  await press('New');
});

const tiles = () => screen.findAllByRole('button', { name: /^Model \d/ });
const isPicture = (request: Request) => request.url.includes('alt=media');

test('acceptance 4: offline, the model picker says "Models unavailable offline"', async () => {
  await network.setOnline(false);
  await press('Models');
  expect(await screen.findByText('Models unavailable offline')).toBeVisible();

  await network.setOnline(true);
  expect(await tiles()).toHaveLength(2);
  await network.setOnline(false);
  expect(await screen.findByText('Models unavailable offline')).toBeVisible();
});

test('the filters narrow the grid, and the picked picture is copied to the phone', async () => {
  await press('Models');
  await choose('Gender', 'Female');
  await choose('Length', 'Short');
  await press('Show all models');
  expect(await tiles()).toHaveLength(2);
  await choose('Length', 'Long');
  await press('Model 1: Long, Female');
  await screen.findByLabelText('Chart photo');
  await press('Save');
  await screen.findByText('My charts');

  expect(storedCharts()).toMatchObject([{ photoSource: 'model', modelId: longModel.id }]);
  expect(await meanwhile(pictureDifference(appFolder.photos()[0]!, await meanwhile(cornersPicture())))).toBeLessThan(
    SAME_PICTURE,
  );
});

test.each(['short', 'buzz'] as const)(
  "the grid opens on the customer's gender and style (%s)",
  async (preferredStyle) => {
    act(() => void store.dispatch(settingsChanged({ gender: 'male', preferredStyle })));
    await press('Models');
    expect((await tiles()).map(({ props }) => props.accessibilityLabel)).toEqual(['Model 1: Short, Male']);
  },
);

test('a failed list is not mistaken for an empty one', async () => {
  network.intercept = async () => new Response('<h1>Bad gateway</h1>', { status: 502 });
  await press('Models');
  await screen.findByText('This did not load');
  network.intercept = undefined;
  await press('Try again');
  expect(await tiles()).toHaveLength(2);
});

test('a picture with no address gets a placeholder tile, which tries again', async () => {
  network.intercept = async (request, send) =>
    request.url.includes('/v0/b/') ? new Response('', { status: 404 }) : send();
  await press('Models');
  const unavailable = /No picture.*Long, Female/;
  await screen.findByRole('button', { name: unavailable });
  network.intercept = undefined;
  await press(unavailable);
  await press(/: Long, Female$/);
  await screen.findByLabelText('Chart photo');
});

test('a failed download is shown until the filter changes, and leaves no file', async () => {
  network.intercept = async (request, send) => (isPicture(request) ? new Response('Denied', { status: 403 }) : send());
  await press('Models');
  await press(/Long, Female$/);
  await screen.findByText(/could not be downloaded/);
  expect(appFolder.photos()).toEqual([]);
  await choose('Length', 'Short');
  expect(screen.queryByText(/could not be downloaded/)).toBeNull();
});

test('a download that ends after the picker was left changes nothing', async () => {
  let finish = () => {};
  const held = new Promise<void>((resolve) => (finish = resolve));
  network.intercept = async (request, send) => (isPicture(request) ? held.then(send) : send());
  const unlink = jest.spyOn(NativeModules.ReactNativeBlobUtil, 'unlink');
  await press('Models');
  await press(/Long, Female$/);
  await system.pressBack();
  finish();

  await waitFor(() => expect(unlink).toHaveBeenCalledWith(expect.stringContaining('chart-photos'), expect.anything()));
  await waitFor(() => expect(appFolder.photos()).toEqual([]));
  expect(screen.getByText('Add a photo of the cut you want')).toBeVisible();
});
