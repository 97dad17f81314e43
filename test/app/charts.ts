import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { BLANK_CHART, type Chart } from '../../src/utils/chart/chart';
import { DIAL_SIZE } from '../../src/components/chart/Dial';
import { THUMB_SIZE } from '../../src/components/device/Slider.types';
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

type Spot = { x: number; y: number };

/** Drags a slider's thumb through these values. The track is laid out so that a point's x is its value. */
export function slide(name: string, values: number[], lift: 'end' | 'cancel' = 'end') {
  const layout = { width: 100 + THUMB_SIZE };
  fireEvent(screen.getByRole('adjustable', { name }), 'layout', { nativeEvent: { layout } });
  const way = [amountOf(name), ...values].map((value) => ({ x: value + THUMB_SIZE / 2, y: 20 }));
  dragGesture(`slider-${name.toLowerCase()}`, way, lift);
}

/** A point on the dial's knob, in degrees clockwise from the top. */
export function onDial(degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return { x: DIAL_SIZE / 2 + 50 * Math.sin(radians), y: DIAL_SIZE / 2 - 50 * Math.cos(radians) };
}

export const dialGesture = (way: Spot[]) => dragGesture('dial', way);

export function dragGesture(part: string, [first, ...rest]: Spot[], lift: 'end' | 'cancel' = 'end') {
  const finger = createGestureController(part);
  act(() => finger.begin(first));
  act(() => finger.activate(first));
  for (const point of rest) act(() => finger.update(point));
  act(() => finger[lift](rest.at(-1)));
}
