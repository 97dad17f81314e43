import zoneFacts from 'moment-timezone/data/meta/latest.json' with { type: 'json' };
import { distanceMetres, type Point } from './geo.ts';

const ZONE_CITIES: Record<string, { lat: number; long: number } | undefined> = zoneFacts.zones;

/** Today's IANA names, each after a city. Browsers list some under older names, such as Asia/Calcutta. */
export const CITY_ZONES = Object.keys(ZONE_CITIES);

const NEAR_METRES = 1_500_000;
const REACH_METRES = 3_000_000;
/** All of China keeps Shanghai's time. */
const WIDER_REACH_METRES: Record<string, number> = { 'Asia/Shanghai': 4_500_000 };

export type PlaceProblem = 'swapped' | 'farFromZone' | 'openSea';

/** Catches a lost minus, swapped coordinates or a wrong zone. A zone with no city, such as UTC, is anywhere. */
export function placeProblem({ lat, lon }: Point, timeZone: string): PlaceProblem | undefined {
  if (lat === 0 && lon === 0) return 'openSea';
  const zone = Object.hasOwn(ZONE_CITIES, timeZone) ? ZONE_CITIES[timeZone] : undefined;
  if (!zone) return undefined;
  const city = { lat: zone.lat, lon: zone.long };
  const metres = distanceMetres({ lat, lon }, city);
  const ifSwapped = Math.abs(lon) <= 90 ? distanceMetres({ lat: lon, lon: lat }, city) : Infinity;
  if (ifSwapped < NEAR_METRES && metres > ifSwapped + NEAR_METRES) return 'swapped';
  return metres > (WIDER_REACH_METRES[timeZone] ?? REACH_METRES) ? 'farFromZone' : undefined;
}
