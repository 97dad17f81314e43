import { createElement, useEffect, useRef } from 'react';
import { NativeModules, UIManager, View } from 'react-native';
import type { Camera } from 'react-native-maps';

/** Google's map, under react-native-maps. The view has the test id `google-map`, and its markers `google-marker`. */
export const googleMap = {
  camera: undefined as Camera | undefined,
  /** The identifier of a marker, each time that it is handed new props. */
  markerUpdates: [] as string[],
  mostMarkersAtOnce: 0,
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

function MockMarker({ ref: _ref, ...props }: any) {
  useEffect(() => void googleMap.markerUpdates.push(props.identifier));
  useEffect(() => {
    googleMap.mostMarkersAtOnce = Math.max(googleMap.mostMarkersAtOnce, ++mountedMarkers);
    return () => void mountedMarkers--;
  }, []);
  return createElement(View, { ...props, testID: 'google-marker' });
}

function mockMapSpec() {
  const move = (_view: unknown, json: string) => void (googleMap.camera = JSON.parse(json));
  return { __esModule: true, default: MockMap, Commands: { animateCamera: move, setCamera: move } };
}

const mockMarkerSpec = () => ({ __esModule: true, default: MockMarker, Commands: {} });

jest.mock('react-native-maps/src/specs/NativeComponentMapView', () => mockMapSpec());
jest.mock('react-native-maps/src/specs/NativeComponentGoogleMapView', () => mockMapSpec());
jest.mock('react-native-maps/src/specs/NativeComponentMarker', () => mockMarkerSpec());
jest.mock('react-native-maps/src/specs/NativeComponentGoogleMarker', () => mockMarkerSpec());

NativeModules.RNMapsAirModule = {};

const hasOtherView = jest.mocked(UIManager.hasViewManagerConfig).getMockImplementation();
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap' || Boolean(hasOtherView?.(name));

beforeEach(() => {
  Object.assign(googleMap, { camera: undefined, markerUpdates: [], mostMarkersAtOnce: 0 });
});
