import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type MapMarker,
  type Region,
} from 'react-native-maps';
import { cameraOf, ZOOM, type Bounds, type Camera } from '../../../utils/places/mapCamera';
import { appConfig } from '../../../utils/services/config';
import { useTheme } from '../../theme';
import { googleMapStyle } from './googleMapStyle';
import type { MapCanvasProps, MapKit, MapMarkerProps } from './mapKit.types';

const MOVE_MS = 300;
const MARKER_DRAW_MS = 300;

// Android reads pitch and heading without checking that they are there.
const toGoogleCamera = ({ lat, lon, zoom }: Camera): GoogleCamera => ({
  center: { latitude: lat, longitude: lon },
  zoom,
  pitch: 0,
  heading: 0,
});

function boundsOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  // Android's span is negative across the date line.
  const halfWidth = (longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta) / 2;
  return [longitude - halfWidth, latitude - latitudeDelta / 2, longitude + halfWidth, latitude + latitudeDelta / 2];
}

function GoogleCanvas({ camera, size, label, onGesture, children }: MapCanvasProps): ReactElement {
  const { colors, reducedMotion } = useTheme();
  const map = useRef<MapView>(null);
  const shown = useRef(camera);
  // iOS centres a tapped marker by itself, and does not call that a gesture.
  const wasTapped = useRef(false);
  const [isReady, setIsReady] = useState(false);
  // iOS jumps whenever this prop changes.
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const style = useMemo(() => googleMapStyle(colors), [colors]);

  useEffect(() => {
    // Android drops a move that comes before the map is ready.
    if (!isReady || shown.current === camera) return;
    shown.current = camera;
    wasTapped.current = false;
    if (reducedMotion) map.current?.setCamera(toGoogleCamera(camera));
    else map.current?.animateCamera(toGoogleCamera(camera), { duration: MOVE_MS });
  }, [camera, isReady, reducedMotion]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialCamera={initialCamera}
      customMapStyle={style}
      minZoomLevel={ZOOM.min}
      maxZoomLevel={ZOOM.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onMarkerPress={() => (wasTapped.current = true)}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (!isGesture && !wasTapped.current) return;
        shown.current = cameraOf(boundsOfRegion(region), size.width);
        onGesture(shown.current);
      }}
    >
      {children}
    </MapView>
  );
}

function GoogleMarker({ id, lat, lon, label, box, look, layer, onPress, children }: MapMarkerProps): ReactElement {
  const marker = useRef<MapMarker>(null);
  const [drawnLook, setDrawnLook] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnLook(look), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, [look]);

  const press = (): void => {
    if (!onPress) return;
    // Google opens a bubble with the title of any marker that is tapped.
    marker.current?.hideCallout();
    onPress();
  };

  return (
    <Marker
      ref={marker}
      identifier={id}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={{ x: 0.5, y: box.anchorY / box.height }}
      zIndex={layer}
      // Google's marker is not a view, and gets no `accessibilityLabel`. Screen readers are given its title.
      title={label}
      // While this is on, the marker is drawn again on every frame.
      tracksViewChanges={drawnLook !== look}
      onPress={press}
    >
      <View collapsable={false} style={{ width: box.width, height: box.height }}>
        {children}
      </View>
    </Marker>
  );
}

export const mapKit: MapKit = {
  // Google's map crashes the app when it is mounted without a key.
  isAvailable: () => appConfig().hasMapsKey,
  // Android's map loses its markers if it is hidden before it is ready, and any move that is made while it is hidden.
  Canvas: (props) => props.isInFront && <GoogleCanvas {...props} />,
  Marker: GoogleMarker,
};
