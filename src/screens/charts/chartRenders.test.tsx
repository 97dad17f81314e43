import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import type { ReactTestInstance } from 'react-test-renderer';
import { launchApp, press } from '../../../test/app';
import { amountOf, dialGesture, onDial, seedCharts, slide } from '../../../test/app/charts';
import { Dial } from '../../components/chart/Dial';
import { HeadZone } from '../../components/chart/HeadDiagram';
import { ZoneSlider } from '../../components/chart/ZoneSlider';
import { ChartEditorScreen } from './ChartEditorScreen';

/** A component that renders gives each of its children new props, so unchanged props mean that nothing above ran. */
function redrawnBy(drag: () => void): ReactTestInstance[] {
  const everything = () => screen.UNSAFE_getByType(ChartEditorScreen).findAll(() => true);
  const before = new Map(everything().map((element) => [element, element.props]));
  drag();
  return everything().filter((element) => before.get(element) !== element.props);
}

function outside(redrawn: ReactTestInstance[], allowed: ReactTestInstance[]): string[] {
  const inside = new Set(allowed.flatMap((element) => element.findAll(() => true)));
  return redrawn
    .filter((element) => !inside.has(element))
    .map(({ type }) => (type as { name?: string }).name ?? String(type));
}

describe('in the editor', () => {
  beforeEach(async () => {
    await launchApp();
    await press('New');
  });

  test('turning the dial redraws the dial alone', () => {
    const redrawn = redrawnBy(() => dialGesture(range(0, 136, 3).map(onDial)));
    expect(amountOf('Overall')).toBe(100);
    expect(redrawn.includes(screen.UNSAFE_getByType(Dial))).toBe(true);
    expect(outside(redrawn, [screen.UNSAFE_getByType(Dial)])).toEqual([]);
  });

  test('dragging a slider redraws only that slider and its zone of the head', () => {
    const redrawn = redrawnBy(() => slide('Sides', range(51, 101)));
    const own = [ZoneSlider, HeadZone].map(
      (type) => screen.UNSAFE_getByType(ChartEditorScreen).findAllByType(type)[1]!,
    );
    expect(amountOf('Sides')).toBe(100);
    expect(own.map((element) => redrawn.includes(element))).toEqual([true, true]);
    expect(outside(redrawn, own)).toEqual([]);
  });
});

test('a list of 1,000 charts mounts only the rows near the screen', async () => {
  await seedCharts(...range(1000).map((index) => ({ title: `Chart ${index}` })));
  await launchApp();
  await screen.findByText('Chart 0');
  expect(screen.getAllByText(/^Chart \d+$/).length).toBeLessThan(30);
});
