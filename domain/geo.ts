export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METRES = 6_371_009;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** As the crow flies. */
export function distanceMetres(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin(toRadians(degrees) / 2) ** 2;
  const chord =
    haversine(to.lat - from.lat) +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(chord)));
}
