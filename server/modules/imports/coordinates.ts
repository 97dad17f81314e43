import { createRequire } from 'node:module';
import { distanceMetres, type Point } from '#domain/geo';
import { plain, toDecimal } from '../../tables/cells.ts';
import { CellError, quoted } from '../../tables/errors.ts';

const { zones: ZONE_CITIES } = createRequire(import.meta.url)('moment-timezone/data/meta/latest.json') as {
  zones: Record<string, { lat: number; long: number } | undefined>;
};
const NEAR_ZONE_METRES = 1_500_000;
const MAX_CELL_LENGTH = 100;
const MAX_ADDRESSED_LENGTH = 500;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SEXAGESIMAL = new RegExp(
  String.raw`^(${NUMBER}) ?[°度](?: ?(${NUMBER}) ?['′’分])?(?: ?(${NUMBER}) ?(?:["”秒]|′′|''))?$`,
);
const HEMISPHERE = /^([NSEW]|[北南]緯|[東西]経) ?| ?([NSEW])$/i;
const EAST_OR_WEST = /^[EW東西]|[EW]$/i;
/** Open-data portals put the pair in brackets, on a line under the address. */
const ADDRESS_LINES = /^.*\n(?=\([^\n]*\)$)/s;
const WELL_KNOWN_TEXT = /^POINT ?\((\S+) (\S+)\)$/i;

function toDegrees(text: string): number {
  const [, before, after] = HEMISPHERE.exec(text) ?? [];
  const sign = /[SW南西]/i.test(before ?? after ?? '') ? -1 : 1;
  const signed = text.replace(HEMISPHERE, '');
  const [, degrees, minutes = '0', seconds = '0'] = SEXAGESIMAL.exec(signed.replace(/^-/, '')) ?? [];
  if (degrees === undefined) return sign < 0 ? -Math.abs(toDecimal(signed)) : toDecimal(signed);
  const size = toDecimal(degrees) + toDecimal(minutes) / 60 + toDecimal(seconds) / 3600;
  return signed.startsWith('-') ? -size : sign * size;
}

export function parseDegrees(cell: string): number {
  const degrees = toDegrees(plain(cell.slice(0, MAX_CELL_LENGTH)).replace(/^'/, ''));
  if (!Number.isFinite(degrees)) throw new CellError(`${quoted(cell)} is not a number of degrees, such as 35.658`);
  return degrees;
}

/** Latitude, then longitude, in one cell. Undefined for a cell such as "," that a formula made from two blanks. */
export function parsePair(cell: string): Point | undefined {
  const text = plain(cell.slice(-MAX_ADDRESSED_LENGTH).replace(ADDRESS_LINES, '').slice(0, MAX_CELL_LENGTH));
  if (/^[,;\s]*$/.test(text)) return undefined;
  const point = WELL_KNOWN_TEXT.exec(text);
  const inner = text.replace(/^['([]|[)\]]$/g, '').trim();
  const splits = point
    ? [[point[2] ?? '', point[1] ?? '']]
    : [/ *[;/、] */, / *, +/, / +/, /,/].map((separator) => inner.split(separator));
  // "35,658" is one number with a decimal comma far more often than it is two whole degrees.
  const candidates = /^-?\d+,\d+$/.test(inner)
    ? []
    : splits.filter((parts) => parts.length === 2 && !EAST_OR_WEST.test(parts[0] ?? ''));
  for (const [lat = NaN, lon = NaN] of candidates.map((parts) => parts.map(toDegrees))) {
    if (Number.isFinite(lat + lon)) return { lat, lon };
  }
  throw new CellError(`${quoted(cell)} is not a latitude and a longitude, such as 35.658, 139.7016`);
}

/** Both orders can be on the globe, as in most of Europe. Then the time zone's city tells them apart. */
function looksSwapped({ lat, lon }: Point, timeZone: string | undefined): boolean {
  if (Math.abs(lon) > 90 || Math.abs(lat) > 180) return false;
  if (Math.abs(lat) > 90) return true;
  const zone = ZONE_CITIES[timeZone ?? ''];
  if (!zone) return false;
  const city = { lat: zone.lat, lon: zone.long };
  const swapped = distanceMetres({ lat: lon, lon: lat }, city);
  return swapped < NEAR_ZONE_METRES && distanceMetres({ lat, lon }, city) > swapped + NEAR_ZONE_METRES;
}

export function placeProblem(place: Point, timeZone?: string): { field: keyof Point; message: string } | undefined {
  const { lat, lon } = place;
  if (looksSwapped(place, timeZone)) {
    const reason = Math.abs(lat) > 90 ? 'a latitude is at most 90' : `that place is far from ${timeZone}`;
    return { field: 'lat', message: `Latitude ${lat} and longitude ${lon} look swapped: ${reason}` };
  }
  if (Math.abs(lat) > 90) return { field: 'lat', message: `Latitude ${lat} is not between -90 and 90` };
  if (Math.abs(lon) > 180) return { field: 'lon', message: `Longitude ${lon} is not between -180 and 180` };
  if (lat === 0 && lon === 0) return { field: 'lat', message: 'Latitude 0 and longitude 0 is in the open sea' };
  return undefined;
}
