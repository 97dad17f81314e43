import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { launchApp, press, restartApp } from '../../../test/app';
import { editChart, seedCharts } from '../../../test/app/charts';
import { setPhoneClock } from '../../../test/app/visit';
import type { Chart } from '../../utils/chart/chart';

const titles = () => screen.UNSAFE_getByType(FlashList).props.data.map(({ title }: Chart) => title);

async function show(title: string, dayInJune: number) {
  setPhoneClock(new Date(2031, 5, dayInJune, 12));
  await press(`Show ${title} to stylist`);
  await press('Close');
}

beforeEach(async () => {
  await seedCharts({ title: 'Newest' }, { title: 'Summer' }, { title: 'Usual' });
  await launchApp();
});

test('the chart last shown leads the list with its day, after a save and a restart too', async () => {
  expect(screen.queryByText(/^Last shown/)).toBeNull();
  await show('Usual', 10);
  await editChart('Summer');
  await press('Save');
  await screen.findByText('My charts');
  await restartApp();
  expect(titles()).toEqual(['Usual', 'Summer', 'Newest']);
  expect(screen.getByText('Last shown 10 Jun 2031')).toBeOnTheScreen();
});

test('a chart that was shown and then deleted, or never saved, gives way to the one before', async () => {
  await show('Usual', 10);
  await show('Summer', 12);
  await editChart('Summer');
  await press('Delete');
  await press('Delete chart');
  await press('New');
  await press('Show to stylist');
  await press('Close');
  await press('Back');
  expect(await screen.findByText('Last shown 10 Jun 2031')).toBeOnTheScreen();
  expect(titles()).toEqual(['Usual', 'Newest']);
});
