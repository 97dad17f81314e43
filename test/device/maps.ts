import { createElement, useEffect, useRef } from 'react';
import { NativeModules, UIManager, View } from 'react-native';
import type { Camera } from 'react-native-maps';

/** Google's map, under react-native-maps. The view has the test id `google-map`, and its markers `google-marker`. */
export const googleMap = {
  camera: undefined as Camera | undefined,
  /** The identifier of a marker, each time that it is handed new props. */
  markerUpdates: [] as string[],
  mostMarkersAtOnce: 0,
  openBubble: undefined as string | undefined,
};

let mountedMarkers = 0;

function MockMap({ ref, ...props }: any) {
  const first = useRef(props);
  useEffect(() => {
    googleMap.camera = first.current.initialCamera;
    first.current.onMapReady();
  }, []);
  return createElement(View, { ...props, ref, testID: 'google-map' });
}

/** As on a phone, a screen reader is given the title and never the `accessibilityLabel`, and a tap opens its bubble. */
function MockMarker({ ref, title, ...props }: any) {
  useEffect(() => void googleMap.markerUpdates.push(props.identifier));
  useEffect(() => {
    googleMap.mostMarkersAtOnce = Math.max(googleMap.mostMarkersAtOnce, ++mountedMarkers);
    return () => void mountedMarkers--;
  }, []);
  const onPress = (event: unknown) => {
    googleMap.openBubble = title;
    props.onPress(event);
  };
  return createElement(View, { ...props, ref, onPress, accessibilityLabel: title, testID: 'google-marker' });
}

function mockMapSpec() {
  const move = (_view: unknown, json: string) => void (googleMap.camera = JSON.parse(json));
  return { __esModule: true, default: MockMap, Commands: { animateCamera: move, setCamera: move } };
}

const mockMarkerSpec = () => ({
  __esModule: true,
  default: MockMarker,
  Commands: { hideCallout: () => void (googleMap.openBubble = undefined) },
});

jest.mock('react-native-maps/src/specs/NativeComponentMapView', () => mockMapSpec());
jest.mock('react-native-maps/src/specs/NativeComponentGoogleMapView', () => mockMapSpec());
jest.mock('react-native-maps/src/specs/NativeComponentMarker', () => mockMarkerSpec());
jest.mock('react-native-maps/src/specs/NativeComponentGoogleMarker', () => mockMarkerSpec());

NativeModules.RNMapsAirModule = {};

const hasOtherView = jest.mocked(UIManager.hasViewManagerConfig).getMockImplementation();
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap' || Boolean(hasOtherView?.(name));

beforeEach(() => {
  Object.assign(googleMap, { camera: undefined, markerUpdates: [], mostMarkersAtOnce: 0, openBubble: undefined });
});
