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

export interface Ranked<Place> {
  place: Place;
  metres: number | null;
}

/** Nearest first, or by name when there is nowhere to measure from. */
export function rankByDistance<Place extends Point & { name: string }>(
  places: readonly Place[],
  origin: Point | null,
): Ranked<Place>[] {
  return (
    places
      .map((place) => ({ place, metres: origin && distanceMetres(origin, place), name: place.name.toLowerCase() }))
      // Not localeCompare, which on Hermes calls into the platform for every comparison.
      .sort((a, b) => (a.metres ?? 0) - (b.metres ?? 0) || Number(a.name > b.name) - Number(a.name < b.name))
      .map(({ place, metres }) => ({ place, metres }))
  );
}
