import 'leaflet/dist/leaflet.css';
import { divIcon, latLng, type Marker as LeafletMarker } from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import {
  AttributionControl,
  CircleMarker,
  MapContainer,
  Marker,
  ScaleControl,
  TileLayer,
  Tooltip,
  useMap,
  ZoomControl,
} from 'react-leaflet';
import type { ClientConfig } from '#domain/api/clientConfig';
import type { Store } from '#domain/api/stores';
import { distanceMetres } from '#domain/geo';
import { storeName } from '#domain/storeNames';
import { useWords } from '../../utils/strings';
import styles from './Stores.module.css';

const STREET_ZOOM = 16;
const PIN = divIcon({ className: styles.pin, iconSize: [28, 28], iconAnchor: [14, 34] });

type Position = Pick<Store, 'lat' | 'lon'>;

interface Props {
  position: Position;
  /** Nearest first. */
  neighbours: Store[];
  tiles: ClientConfig['mapTiles'];
  onMove: (position: Position) => void;
}

function Camera({ position, neighbours: [nearest], tiles }: Omit<Props, 'onMove'>): null {
  const map = useMap();
  useEffect(() => {
    const centre = latLng(position.lat, position.lon);
    // Without streets, the nearest store is the only landmark, so it is kept in view.
    if (tiles || !nearest) map.panTo(centre, { animate: false });
    else
      map.fitBounds(centre.toBounds(distanceMetres(position, nearest) * 2.5), { animate: false, maxZoom: STREET_ZOOM });
  }, [map, position, nearest, tiles]);
  return null;
}

export function StoreMap({ position, neighbours, tiles, onMove }: Props): ReactElement {
  const { t, language } = useWords();
  const centre = latLng(position.lat, position.lon);
  return (
    <MapContainer
      center={centre}
      zoom={STREET_ZOOM}
      maxZoom={19}
      scrollWheelZoom={false}
      attributionControl={false}
      zoomControl={false}
    >
      <ZoomControl key={language} zoomInTitle={t('stores.map.zoomIn')} zoomOutTitle={t('stores.map.zoomOut')} />
      <Camera position={position} neighbours={neighbours} tiles={tiles} />
      <ScaleControl imperial={false} />
      {tiles && (
        <>
          <TileLayer url={tiles.url} attribution={tiles.attribution} referrerPolicy="strict-origin" />
          <AttributionControl prefix={false} />
        </>
      )}
      {neighbours.map(({ id, lat, lon, ...store }, index) => (
        <CircleMarker key={`${id} ${index === 0}`} center={[lat, lon]} radius={6} className={styles.neighbour}>
          {/* On the side away from the pin, and under it where they still meet. */}
          <Tooltip
            key={String(lon < position.lon)}
            permanent={index === 0}
            pane="shadowPane"
            direction={lon < position.lon ? 'left' : 'right'}
            offset={[lon < position.lon ? -12 : 12, 0]}
          >
            {storeName(store, language)}
          </Tooltip>
        </CircleMarker>
      ))}
      <Marker
        position={centre}
        icon={PIN}
        keyboard={false}
        draggable={Boolean(tiles)}
        eventHandlers={{
          dragend: ({ target }) => {
            const { lat, lng } = (target as LeafletMarker).getLatLng().wrap();
            onMove({ lat, lon: lng });
          },
        }}
      />
    </MapContainer>
  );
}
