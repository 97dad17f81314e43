import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RAIL_WIDTH } from '../../src/components/device/map/StoreMap';
import { boundsOf, type Camera } from '../../src/utils/places/mapCamera';
import { openTab } from '.';

export const MAP_SIZE = { width: 390, height: 340 };

/** Gives the map the size that a phone's layout would. Each map that is mounted needs it. */
export async function layOutMap(size = MAP_SIZE) {
  fireEvent(await screen.findByTestId('store-map'), 'layout', {
    nativeEvent: { layout: { ...size, width: size.width + RAIL_WIDTH } },
  });
  await screen.findByTestId('google-map');
}

export async function openMap(tab: 'Map' | 'Stores' | 'Satisfaction' = 'Map', size = MAP_SIZE) {
  await openTab(tab);
  await layOutMap(size);
}

export const findMarker = (label: string | RegExp) => screen.findByLabelText(label);

export const markerLabels = (): string[] =>
  screen.queryAllByTestId('google-marker').map((marker) => marker.props.accessibilityLabel);

export async function tapMarker(label: string | RegExp) {
  const marker = await findMarker(label);
  await act(async () => marker.props.onPress({ nativeEvent: { action: 'marker-press' } }));
}

/** The end of a pan or pinch, reported as Google's map does: by the middle and span of its edges. */
export async function moveMapTo(camera: Camera, size = MAP_SIZE) {
  const [west, south, east, north] = boundsOf(camera, size);
  const region = {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
  const { onRegionChangeComplete } = screen.getByTestId('google-map').props;
  await act(async () => onRegionChangeComplete({ nativeEvent: { region, isGesture: true } }));
}

export const listedStores = (): string[] =>
  screen.queryAllByTestId('store-row').map((row) => within(row).getAllByText(/./)[0]!.props.children);
