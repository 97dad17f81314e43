import type { Point } from '#domain/geo';

/** What a Web Mercator map looks at. At zoom 0 the world is one tile wide, and each step doubles it. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export const TILE_SIZE = 256;
export const ZOOM = { min: 2, neighbourhood: 15, max: 18, step: 0.5 } as const;

/** Room for a marker that stands at the edge. */
const EDGE_MARGIN = 48;
const MAX_LATITUDE = 85.0511;

const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

// x and y run from 0 to 1 across the world, from the north-west corner.
const xOf = (lon: number): number => lon / 360 + 0.5;
const lonOf = (x: number): number => (x - 0.5) * 360;
const yOf = (lat: number): number =>
  0.5 - Math.atanh(Math.sin((clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180)) / (2 * Math.PI);
const latOf = (y: number): number => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

export function withZoom({ lat, lon }: Point, zoom: number): Camera {
  return { lat, lon, zoom: clamp(zoom, ZOOM.min, ZOOM.max) };
}

/** From the world's north-west corner. */
export function pixelOf({ lat, lon }: Point, zoom: number): { x: number; y: number } {
  const world = TILE_SIZE * 2 ** zoom;
  return { x: xOf(lon) * world, y: yOf(lat) * world };
}

export function boundsOf(camera: Camera, { width, height }: Size): Bounds {
  const world = TILE_SIZE * 2 ** camera.zoom;
  const [x, y] = [xOf(camera.lon), yOf(camera.lat)];
  const [halfWidth, halfHeight] = [width / 2 / world, height / 2 / world];
  return [lonOf(x - halfWidth), latOf(y + halfHeight), lonOf(x + halfWidth), latOf(y - halfHeight)];
}

/** The inverse of `boundsOf`. */
export function cameraOf([west, south, east, north]: Bounds, width: number): Camera {
  const centre = { lat: latOf((yOf(south) + yOf(north)) / 2), lon: (west + east) / 2 };
  return withZoom(centre, Math.log2(width / TILE_SIZE / (xOf(east) - xOf(west))));
}

/** Centred on `centre`, and as close as it can be with all of `points` in view. */
export function cameraAround(centre: Point, points: readonly Point[], { width, height }: Size): Camera {
  const room = (length: number): number => Math.max(length / 2 - EDGE_MARGIN, length / 4) / TILE_SIZE;
  const zoomToShow = ({ lat, lon }: Point): number =>
    Math.log2(
      Math.min(room(width) / Math.abs(xOf(lon) - xOf(centre.lon)), room(height) / Math.abs(yOf(lat) - yOf(centre.lat))),
    );
  const zoom = points.reduce<number>((closest, point) => Math.min(closest, zoomToShow(point)), ZOOM.neighbourhood);
  return withZoom(centre, Math.floor(zoom / ZOOM.step) * ZOOM.step);
}

export function cameraFitting(points: readonly Point[], size: Size): Camera {
  if (points.length === 0) return withZoom({ lat: 0, lon: 0 }, ZOOM.min);
  const middle = (values: number[]): number =>
    (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  const centre = {
    lat: latOf(middle(points.map(({ lat }) => yOf(lat)))),
    lon: middle(points.map(({ lon }) => lon)),
  };
  return cameraAround(centre, points, size);
}
