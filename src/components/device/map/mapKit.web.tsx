import { divIcon } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useMemo, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { AttributionControl, MapContainer, Marker, ScaleControl, TileLayer, useMap, useMapEvent } from 'react-leaflet';
import { noteAction } from '../../../utils/doubleTap';
import { ZOOM } from '../../../utils/places/mapCamera';
import { appConfig } from '../../../utils/services/config';
import { useTheme } from '../../theme';
import { ChartPaper } from './ChartPaper.web';
import './mapKit.web.css';
import type { MapCanvasProps, MapKit, MapMarkerProps } from './mapKit.types';

const GESTURES = ['pointerdown', 'wheel', 'keydown'] as const;
/** Leaflet stacks markers by their height on the screen, so a layer has to outweigh that. */
const LAYER_STEP = 10_000;

function CameraControl({ camera, size, onGesture }: Pick<MapCanvasProps, 'camera' | 'size' | 'onGesture'>): null {
  const map = useMap();
  const { reducedMotion } = useTheme();
  const shown = useRef(camera);
  // Leaflet does not say who moved the map.
  const isHandled = useRef(false);

  useEffect(() => {
    const container = map.getContainer();
    const noteGesture = (): void => {
      isHandled.current = true;
    };
    GESTURES.forEach((type) => container.addEventListener(type, noteGesture, { capture: true, passive: true }));
    return () => GESTURES.forEach((type) => container.removeEventListener(type, noteGesture, { capture: true }));
  }, [map]);

  useEffect(() => {
    isHandled.current = false;
    map.invalidateSize();
  }, [map, size]);

  useEffect(() => {
    if (shown.current === camera) return;
    shown.current = camera;
    isHandled.current = false;
    // Unlike setView's animation, a flight can be redirected, and stops when the map is removed.
    map.flyTo([camera.lat, camera.lon], camera.zoom, { animate: !reducedMotion, duration: 0.3 });
  }, [map, camera, reducedMotion]);

  useMapEvent('moveend', () => {
    if (!isHandled.current) return;
    const { lat, lng } = map.getCenter();
    shown.current = { lat, lon: lng, zoom: map.getZoom() };
    onGesture(shown.current);
  });

  return null;
}

function LeafletCanvas({ camera, size, origin, label, onGesture, children }: MapCanvasProps): ReactElement {
  const { colors, dark } = useTheme();
  const { mapTiles } = appConfig();
  const paletteVariables: CSSProperties = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  );

  return (
    <section className="store-map" aria-label={label} data-dark={dark} style={paletteVariables}>
      <MapContainer
        center={[camera.lat, camera.lon]}
        zoom={camera.zoom}
        minZoom={ZOOM.min}
        maxZoom={ZOOM.max}
        zoomSnap={ZOOM.step}
        zoomControl={false}
        attributionControl={false}
        worldCopyJump
        // Leaflet would measure a hidden tab as having no size, and cannot fly from there.
        trackResize={false}
      >
        {mapTiles ? (
          <>
            <TileLayer url={mapTiles.url} attribution={mapTiles.attribution} />
            <AttributionControl prefix={false} />
          </>
        ) : (
          <ChartPaper origin={origin} zoom={camera.zoom} />
        )}
        <ScaleControl imperial={false} maxWidth={80} />
        <CameraControl camera={camera} size={size} onGesture={onGesture} />
        {children}
      </MapContainer>
    </section>
  );
}

function PortalMarker({ id, lat, lon, label, box, layer, onPress, children }: MapMarkerProps): ReactElement {
  const [host] = useState(() => document.createElement('div'));
  const position = useMemo(() => ({ lat, lng: lon }), [lat, lon]);
  const icon = useMemo(
    () =>
      divIcon({
        html: host,
        className: 'store-map-marker',
        iconSize: [box.width, box.height],
        iconAnchor: [box.width / 2, box.anchorY],
      }),
    [host, box],
  );

  return (
    <Marker
      position={position}
      icon={icon}
      zIndexOffset={layer * LAYER_STEP}
      interactive={Boolean(onPress)}
      keyboard={Boolean(onPress)}
      eventHandlers={{
        click: ({ originalEvent: { pageX, pageY, timeStamp } }) => {
          // Or the second half of a double tap would land on the screen that the first has opened.
          noteAction({ pageX, pageY, timestamp: timeStamp });
          onPress?.();
        },
        keydown: ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && onPress?.(),
      }}
    >
      {createPortal(
        <div role="img" aria-label={label} data-marker={id}>
          {children}
        </div>,
        host,
      )}
    </Marker>
  );
}

export const mapKit: MapKit = { isAvailable: () => true, Canvas: LeafletCanvas, Marker: PortalMarker };
