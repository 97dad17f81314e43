import { act, screen, waitFor, within } from '@testing-library/react-native';
import { choose, launchApp, press, restartApp, withDemo } from '../../../test/app';
import { editChart, seedCharts, slide, storedCharts } from '../../../test/app/charts';
import { phoneLanguages } from '../../../test/device/localize';
import { network } from '../../../test/device/network';
import { system } from '../../../test/device/system';
import { HeadZone } from '../../components/chart/HeadDiagram';
import { ZoneSlider } from '../../components/chart/ZoneSlider';
import { selectStylistLanguage } from '../../store/chain/slice';
import { languageChosen } from '../../store/language/slice';

const demo = withDemo();

test('what is chosen is stored as codes and drawn, and a zone to be left alone does not read "Trim"', async () => {
  await seedCharts({ title: 'Usual', fringe: 5 });
  await launchApp();
  await editChart('Usual');
  expect(screen.queryByRole('button', { name: /^Ears, / })).toBeNull();
  await press(/^Exact lengths and finish/);
  await choose('Fringe', 'Leave as it is');
  await choose('Sides', 'Clipper 6 mm');
  await choose('Ears', 'Uncovered');

  const looks = screen.UNSAFE_getAllByType(HeadZone).map(({ props }) => props.look);
  expect(looks.slice(-4)).toEqual(['kept', 'clipped', 2, 2]);
  const fringe = within(screen.UNSAFE_getAllByType(ZoneSlider)[0]!);
  expect(fringe.queryByText('Trim', { includeHiddenElements: true })).toBeNull();
  expect(fringe.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Leave as it is' });
  await press('Save');
  await press('Show Usual to stylist');
  expect(storedCharts()).toMatchObject([{ fringe: 5, fringeCut: 'keep', sidesCut: 'clipper:6', ears: 'out' }]);
  expect(await screen.findByLabelText('Fringe: Leave as it is')).not.toHaveTextContent(/Trim|5/);
});

test('moving a slider takes back "Leave as it is", and no exact length', async () => {
  await seedCharts({ title: 'Usual', fringeCut: 'keep', sidesCut: 'off:2', topCut: 'keep' });
  await launchApp();
  await editChart('Usual');
  slide('Fringe', [70]);
  slide('Sides', [70]);
  slide('Top', [70], 'cancel');
  await press('Save');
  await screen.findByText('My charts');
  expect(storedCharts()).toMatchObject([{ fringeCut: null, sidesCut: 'off:2', top: 50, topCut: 'keep' }]);
});

test("the stylist's language is the app's until the chain's is known, which then holds with no signal", async () => {
  await seedCharts({ title: 'Usual', backCut: 'clipper:3' });
  const store = await launchApp();
  await press('Show Usual to stylist');
  await screen.findByText('Clipper 3 mm');
  expect(screen.queryByText('Back: Clipper 3 mm')).toBeNull();

  await demo().asAdmin('PUT', '/operator/chain', { body: { stylistLanguage: 'ja' } });
  await system.toBackground();
  await system.toForeground();
  await waitFor(() => expect(selectStylistLanguage(store.getState())).toBe('ja'));
  await network.setOnline(false);
  await restartApp();
  await press('Show Usual to stylist');
  expect(await screen.findByLabelText('Back: 50, Clipper 3 mm')).toHaveTextContent(
    '後ろ刈り上げ3mm Back: Clipper 3 mm',
  );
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
