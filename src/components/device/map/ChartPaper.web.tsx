import { GridLayer, latLng, type Coords } from 'leaflet';
import { useEffect, type ReactElement } from 'react';
import { Circle, Tooltip, useMap } from 'react-leaflet';
import type { Point } from '#domain/geo';
import { TILE_SIZE } from '#domain/mapCamera';
import { formatDistance } from '../../../utils/format/distance';

const EQUATOR_METRES = 40_075_017;
const RING_STEPS_METRES = [50, 100, 200, 500, 1e3, 2e3, 5e3, 1e4, 2e4, 5e4, 1e5, 2e5];
const RING_MIN_GAP = 52;
const RINGS = [1, 2, 3, 4];

class Graticule extends GridLayer {
  protected override createTile({ x, y, z }: Coords): HTMLElement {
    const { lat, lng } = this._map.unproject([x * TILE_SIZE, y * TILE_SIZE], z).wrap();
    const degrees = (value: number, sides: string): string =>
      `${Math.abs(value).toFixed(z > 14 ? 3 : 2)}°${sides[value < 0 ? 1 : 0]}`;
    const tile = document.createElement('div');
    tile.className = 'store-map-paper';
    tile.ariaHidden = 'true';
    tile.textContent = `${degrees(lat, 'NS')} ${degrees(lng, 'EW')}`;
    return tile;
  }
}

function DistanceRings({ origin, zoom }: { origin: Point; zoom: number }): ReactElement[] {
  const metresPerPixel = (EQUATOR_METRES * Math.cos((origin.lat * Math.PI) / 180)) / (TILE_SIZE * 2 ** zoom);
  const step = RING_STEPS_METRES.find((metres) => metres / metresPerPixel >= RING_MIN_GAP);
  if (!step) return [];
  const centre = latLng(origin.lat, origin.lon);
  return RINGS.map((ring) => ring * step).flatMap((radius) => [
    <Circle key={`ring-${radius}`} center={centre} radius={radius} interactive={false} className="store-map-ring" />,
    <Tooltip
      key={`label-${radius}`}
      position={[origin.lat, centre.toBounds(radius * 2).getWest()]}
      pane="shadowPane"
      direction="center"
      className="store-map-ring-label"
      opacity={1}
      permanent
    >
      {formatDistance(radius)}
    </Tooltip>,
  ]);
}

/** The ground when there are no tiles: a surveyor's grid with true coordinates and distances, and no made-up streets. */
export function ChartPaper({ origin, zoom }: { origin: Point | null; zoom: number }): ReactElement | null {
  const map = useMap();

  useEffect(() => {
    const graticule = new Graticule().addTo(map);
    return () => {
      graticule.remove();
    };
  }, [map]);

  return origin && <DistanceRings key={`${origin.lat},${origin.lon}`} origin={origin} zoom={zoom} />;
}
