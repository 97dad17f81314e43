import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { BLANK_CHART, type Chart } from '#domain/chart';
import { DIAL_SIZE } from '../../src/components/chart/Dial';
import { appFolder } from '../device/appFolder';
import { storage } from '../device/asyncStorage';
import { cornersPicture } from '../pictures';
import { press } from '.';

/** Leaves charts, and their photo files, on the phone as an earlier launch would have. */
export async function seedCharts(...charts: Partial<Chart>[]) {
  const at = '2027-01-05T03:00:00.000Z';
  const items = charts.map((chart, index) => ({
    ...BLANK_CHART,
    id: `chart-${index}`,
    createdAt: at,
    updatedAt: at,
    ...chart,
  }));
  storage.put('charts', { items });
  const folder = join(appFolder.documents, 'chart-photos');
  mkdirSync(folder, { recursive: true });
  for (const { photoUri } of items) if (photoUri) writeFileSync(join(folder, photoUri), await cornersPicture());
}

export const storedCharts = (): Chart[] => storage.get('charts').items;

export async function editChart(title: string) {
  await press(new RegExp(`^Edit ${title}, `));
  await screen.findByText('Edit chart');
}

export const amountOf = (name: string): number => screen.getByRole('adjustable', { name }).props.accessibilityValue.now;

/** Sends the native slider's events for a drag through these values. */
export function slide(name: string, values: number[]) {
  const native = screen.getByRole('adjustable', { name }).find(({ type }) => String(type) === 'RNCSlider');
  const send = (event: string, value?: number) => act(() => native.props[event]({ nativeEvent: { value } }));
  send('onRNCSliderSlidingStart', amountOf(name));
  for (const value of values) send('onRNCSliderValueChange', value);
  send('onRNCSliderSlidingComplete', values.at(-1));
}

/** A point on the dial's knob, in degrees clockwise from the top. */
export function onDial(degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: DIAL_SIZE / 2 + 50 * Math.sin(radians), y: DIAL_SIZE / 2 - 50 * Math.cos(radians) };
}

export function dialGesture([first, ...rest]: { x: number; y: number }[]) {
  const finger = createGestureController('dial');
  act(() => finger.begin(first));
  act(() => finger.activate(first));
  for (const point of rest) act(() => finger.update(point));
  act(() => finger.end(rest.at(-1)));
}
