import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BLANK_CHART } from '../../utils/chart/chart';
import { launchApp, press, quitApp, restartApp, startPhone } from '../../../test/app';
import { storage } from '../../../test/device/asyncStorage';
import { chartPut, storedCharts } from '../charts/slice';
import { decode, encode } from './storedSlice';
import { storeNow } from './thunks';

const savedAt = '2027-01-01T00:00:00.000Z';
const chartTitled = (title: string) => ({ ...BLANK_CHART, id: title, title, createdAt: savedAt, updatedAt: savedAt });
const GOOD = encode(storedCharts, { items: [chartTitled('My usual')] });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['cut short', GOOD.slice(0, 60)],
  ['empty', ''],
  ['in another shape', JSON.stringify({ version: 1, data: { items: [{ title: 7 }] } })],
  ['from a later release', GOOD.replace(/"version":\d+/, '"version":99')],
])('charts that are %s are left as they are, and the app says so', async (_fault, row) => {
  storage.rows.set('charts.1', row);
  await startPhone();
  expect(await screen.findByText(/The charts on this device could not be read/)).toBeOnTheScreen();
  await quitApp();
  expect(storage.rows.get('charts.1')).toBe(row);
});

test('after a failed read nothing is written, and a retry opens the charts', async () => {
  storage.rows.set('charts.1', GOOD);
  storage.reads = 'fails';
  await startPhone();
  await screen.findByText('Your saved data did not open');
  expect(storage.written).not.toContain('charts.1');

  storage.reads = 'works';
  await press('Try again');
  expect(await screen.findByText('My usual')).toBeOnTheScreen();
  expect(storage.rows.get('charts.1')).toBe(GOOD);
});

test('a slow read is waited for, past the five seconds after which redux-persist would write', async () => {
  storage.rows.set('charts.1', GOOD);
  let finishRead!: (value?: unknown) => void;
  storage.reads = new Promise((resolve) => (finishRead = resolve));
  await startPhone();
  await screen.findByText('Still opening your saved data');
  expect(storage.written).not.toContain('charts.1');

  await act(async () => finishRead());
  expect(await screen.findByText('My usual')).toBeOnTheScreen();
});

test('starting fresh asks first, keeps the unreadable data, and lasts through a restart', async () => {
  storage.rows.set('charts.1', 'not json');
  const store = await startPhone();
  await press('Start fresh');
  await press('Set aside');
  await screen.findByText('No charts yet');
  await act(async () => store.dispatch(chartPut({ chart: chartTitled('Fresh'), index: 0 })));

  await restartApp();
  expect(await screen.findByText('Fresh')).toBeOnTheScreen();
  expect(storage.rows.get('charts.1')).toBe('not json');
});

test('an unreadable copy of server data does not stop the app', async () => {
  storage.rows.set('clock.1', 'not json');
  await launchApp();
  expect(screen.getByText('No charts yet')).toBeOnTheScreen();
});

test('a failed write is reported, and goes through when tried again', async () => {
  const store = await launchApp();
  storage.writes = 'fails';
  await act(async () => store.dispatch(chartPut({ chart: chartTitled('Kept'), index: 0 })));
  await expect(store.dispatch(storeNow('charts'))).rejects.toThrow();

  storage.writes = 'works';
  await store.dispatch(storeNow('charts'));
  expect(storage.get('charts').items).toEqual([chartTitled('Kept')]);
});

test('Android refuses a row that it could not read back', async () => {
  storage.rows.set('charts.1', GOOD);
  const store = await launchApp();
  jest.replaceProperty(Platform, 'OS', 'android');
  await act(async () =>
    store.dispatch(chartPut({ chart: { ...chartTitled('Big'), note: '髪'.repeat(700_000) }, index: 0 })),
  );
  await expect(store.dispatch(storeNow('charts'))).rejects.toThrow('2 MB');
  expect(storage.rows.get('charts.1')).toBe(GOOD);
});

test('migrations run in order from the stored version', () => {
  const step = (name: string) => (data) => ({ steps: [...data.steps, name] });
  const format = {
    fields: ['steps'],
    migrations: [step('to 2'), step('to 3')],
    isValid: () => true,
    disposable: false,
  };
  const open = (version: number) => decode(format, JSON.stringify({ version, data: { steps: [] } })).steps;
  expect([open(1), open(2), open(3)]).toEqual([['to 2', 'to 3'], ['to 3'], []]);
});
