import { divIcon, GridLayer, latLng } from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import { Circle, Marker, useMap } from 'react-leaflet';
import type { Point } from '#domain/geo';
import { TILE_SIZE } from '../../../utils/places/mapCamera';
import { useWords } from '../../../utils/strings';

const EQUATOR_METRES = 40_075_017;
const RING_STEPS_METRES = [50, 100, 200, 500, 1e3, 2e3, 5e3, 1e4, 2e4, 5e4, 1e5, 2e5];
const RING_MIN_GAP = 44;
const RINGS = [1, 2, 3, 4];

function DistanceRing({ origin, metres }: { origin: Point; metres: number }): ReactElement {
  const centre = latLng(origin.lat, origin.lon);
  const html = `<span aria-hidden="true">${useWords().format.distance(metres)}</span>`;
  return (
    <>
      <Circle center={centre} radius={metres} interactive={false} className="store-map-ring" />
      <Marker
        position={[origin.lat, centre.toBounds(metres * 2).getWest()]}
        icon={divIcon({ html, className: 'store-map-ring-label', iconSize: [48, 14] })}
        pane="shadowPane"
        interactive={false}
        keyboard={false}
      />
    </>
  );
}

/** The ground when there are no tiles: a surveyor's grid with true distances, and no made-up streets. */
export function ChartPaper({ origin, zoom }: { origin: Point | null; zoom: number }): ReactElement[] {
  const map = useMap();

  useEffect(() => {
    const grid = new GridLayer({ className: 'store-map-paper' }).addTo(map);
    return () => {
      grid.remove();
    };
  }, [map]);

  if (!origin) return [];
  const metresPerPixel = (EQUATOR_METRES * Math.cos((origin.lat * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
  const step = RING_STEPS_METRES.find((metres) => metres / metresPerPixel >= RING_MIN_GAP);
  return step ? RINGS.map((ring) => <DistanceRing key={ring} origin={origin} metres={ring * step} />) : [];
}
