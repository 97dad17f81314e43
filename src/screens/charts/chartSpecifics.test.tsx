import { act, screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { choose, launchApp, openTab, press, restartApp, untilAnswered, withDemo } from '../../../test/app';
import { amountOf, editChart, seedCharts, storedCharts } from '../../../test/app/charts';
import { phoneLanguages } from '../../../test/device/localize';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';
import { AmountBar } from '../../components/chart/AmountBar';
import { HeadZone } from '../../components/chart/HeadDiagram';
import { selectChain } from '../../store/chain/slice';
import { languageChosen } from '../../store/language/slice';
import { RequestPage } from './show/RequestPage';

const demo = withDemo();

const barsShown = () =>
  screen
    .UNSAFE_getByType(RequestPage)
    .findAllByType(AmountBar)
    .map((bar) => within(bar).queryByTestId('bar', { includeHiddenElements: true }))
    .map((fill) => fill && StyleSheet.flatten(fill.props.style).width);

test('what is chosen is stored as codes and drawn, and its bar follows it rather than the slider', async () => {
  await seedCharts({ title: 'Usual', fringe: 5, sides: 5, top: 100 });
  await launchApp();
  await editChart('Usual');
  expect(screen.queryByRole('button', { name: /^Ears, / })).toBeNull();
  await press(/^Exact lengths and finish/);
  await choose('Fringe', 'Leave as it is');
  await choose('Sides', 'Clipper 1 mm');
  await choose('Top', '0.5 cm off');
  await choose('Back', 'Stylist’s choice');
  await choose('Parting', 'On my left');

  const looks = screen.UNSAFE_getAllByType(HeadZone).map(({ props }) => props.look);
  expect(looks.slice(-4)).toEqual(['kept', 'clipped', 0, 'open']);
  await press('Save');
  await press('Show Usual to stylist');
  expect(storedCharts()).toMatchObject([
    { fringe: 5, fringeCut: 'keep', sidesCut: 'clipper:1', topCut: 'off:0.5', backCut: 'stylist', parting: 'left' },
  ]);
  expect(await screen.findByLabelText('Fringe: Leave as it is')).not.toHaveTextContent(/Trim|5/);
  expect(barsShown()).toEqual(['0%', '100%', '10%', null]);
});

test('an exact cut takes the place of its slider, which comes back where it was', async () => {
  await seedCharts({ title: 'Usual', sides: 70, sidesCut: 'off:2' });
  await launchApp();
  await editChart('Usual');
  expect(screen.queryByRole('adjustable', { name: 'Sides' })).toBeNull();
  await press('Sides: 2 cm off. Use the slider instead');
  expect(amountOf('Sides')).toBe(70);
  expect(screen.getByRole('button', { name: 'Sides, As the slider says' })).toBeOnTheScreen();
});

test('requests reach the stylist in their language, with the cautions before everything else', async () => {
  await demo().asAdmin('PUT', '/operator/chain', { body: { stylistLanguage: 'ja' } });
  await seedCharts({ title: 'Usual' });
  await launchApp();
  await untilAnswered();
  await editChart('Usual');
  for (const name of ['Mind a cowlick', 'Two-block (undercut)', 'No clippers']) await press(name, 'checkbox');
  await press('Save');
  await press('Show Usual to stylist');

  expect(storedCharts()).toMatchObject([{ requests: ['twoBlock', 'noClippers', 'cowlick'] }]);
  expect(await screen.findByLabelText('Two-block (undercut)')).toHaveTextContent(/^ツーブロック/);
  const [first] = screen.getAllByRole('img');
  expect(first).toHaveAccessibleName('Cautions: No clippers, Mind a cowlick');
  expect(first).toHaveTextContent(/バリカン不可No clippers生えぐせに注意Mind a cowlick/);
});

test('"No clippers" and a clipper length cannot both be chosen, and a tick taken back is no edit', async () => {
  await seedCharts({ title: 'Clipped', backCut: 'clipper:3' }, { title: 'Scissors', requests: ['noClippers'] });
  await launchApp();
  await editChart('Clipped');
  expect(screen.getByRole('checkbox', { name: 'No clippers' })).toBeDisabled();
  await press('Add layers', 'checkbox');
  await press('Add layers', 'checkbox');
  await press('Back');

  await editChart('Scissors');
  await press(/^Exact lengths and finish/);
  await press(/^Sides, /);
  expect(screen.getByRole('radio', { name: '2 cm off' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /^Clipper/ })).toBeNull();
});

describe("the stylist's language", () => {
  const back = () => screen.findByLabelText('Back: Clipper 3 mm');
  beforeEach(() => seedCharts({ title: 'Usual', backCut: 'clipper:3' }));

  test("is both until the server answers anything, and then the chain's, which holds with no signal", async () => {
    await demo().asAdmin('PUT', '/operator/chain', { body: { stylistLanguage: 'ja' } });
    // A signal too weak to carry a request, which the phone never reports as lost or as back.
    network.intercept = () => Promise.reject(new TypeError('Network request failed'));
    const store = await launchApp();
    await untilAnswered();
    await press('Show Usual to stylist');
    expect(await back()).toHaveTextContent('BackClipper 3 mm後ろ刈り上げ3mm');

    network.intercept = undefined;
    await press('Close');
    await openTab('Map');
    await waitFor(() => expect(selectChain(store.getState())?.stylistLanguage).toBe('ja'));
    await network.setOnline(false);
    await restartApp();
    await press('Show Usual to stylist');
    expect(await back()).toHaveTextContent('後ろ刈り上げ3mmBack: Clipper 3 mm');
  });

  test("is the customer's own alone where the chain says so", async () => {
    await demo().asAdmin('PUT', '/operator/chain', { body: { stylistLanguage: null } });
    await launchApp();
    await untilAnswered();
    await press('Show Usual to stylist');
    expect(await back()).toHaveTextContent('BackClipper 3 mm');
  });
});

test("the app follows the phone's language, unless one is chosen, and a copy is titled in it", async () => {
  await seedCharts({ title: 'いつもの' });
  const store = await launchApp();
  await system.toBackground();
  phoneLanguages.tags = ['fr-FR', 'ja-JP'];
  await system.toForeground();
  await press('「いつもの」を編集、少し変える、2027年1月5日');
  await press('複製');
  await screen.findByDisplayValue('いつもののコピー');

  await act(async () => void store.dispatch(languageChosen('en')));
  expect(screen.getByText('Edit chart')).toBeVisible();
  await restartApp();
  expect(screen.getByText('My charts')).toBeVisible();
});
