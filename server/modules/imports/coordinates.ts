import { problem, type ImportProblem } from '#domain/api/importProblems';
import type { Point } from '#domain/geo';
import { placeProblem } from '#domain/storePlace';
import { plainAndShort, toDecimal } from '../../tables/cells.ts';
import { CellError } from '../../tables/errors.ts';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Only the last part that is given may have a fraction. */
const SEXAGESIMAL = new RegExp(
  String.raw`^(?!.*[.,]\d+\D+\d)(${NUMBER}) ?[°度](?: ?(${NUMBER}) ?['′’分])?(?: ?(${NUMBER}) ?(?:["”秒]|′′|''))?$`,
);
const HEMISPHERES = { lat: /^([NS]|[北南]緯) ?| ?([NS])$/i, lon: /^([EW]|[東西]経) ?| ?([EW])$/i };
/** Open-data portals put the pair in brackets, on a line under the address. */
const ADDRESS_LINES = /^.*\n(?=\([^\n]*\)$)/s;
const WELL_KNOWN_TEXT = /^POINT ?\((\S+) (\S+)\)$/i;

function toDegrees(text: string, axis: keyof Point, cell: string): number {
  const [, before, after] = HEMISPHERES[axis].exec(text) ?? [];
  const [hemisphere, signed] = [before ?? after, text.replace(HEMISPHERES[axis], '')];
  const isNegative = hemisphere ? /[SW南西]/i.test(hemisphere) : signed.startsWith('-');
  const unsigned = signed.replace(isNegative ? /^-/ : /^\+/, '');
  const [, degrees = unsigned, minutes = '0', seconds = '0'] = SEXAGESIMAL.exec(unsigned) ?? [];
  if (toDecimal(minutes) >= 60 || toDecimal(seconds) >= 60) throw new CellError(problem('sixty_or_more', { cell }));
  const size = /^[+-]/.test(degrees) ? NaN : toDecimal(degrees) + toDecimal(minutes) / 60 + toDecimal(seconds) / 3600;
  return isNegative ? 0 - size : size;
}

export function parseDegrees(cell: string, axis: keyof Point): number {
  const degrees = toDegrees(plainAndShort(cell).replace(/^'/, ''), axis, cell);
  if (!Number.isFinite(degrees)) throw new CellError(problem('not_degrees', { cell }));
  return degrees;
}

/** Latitude, then longitude, in one cell. Undefined for a cell such as "," that a formula made from two blanks. */
export function parsePair(cell: string): Point | undefined {
  const text = plainAndShort(cell).replace(ADDRESS_LINES, '');
  if (/^[,;\s]*$/.test(text)) return undefined;
  const point = WELL_KNOWN_TEXT.exec(text);
  const inner = text.replace(/^['([]|[)\]]$/g, '').trim();
  const splits = point
    ? [[point[2] ?? '', point[1] ?? '']]
    : [/ *[;/、] */, / *, +/, / +/, /,/].map((separator) => inner.split(separator));
  // "35,658" is one number with a decimal comma far more often than it is two whole degrees.
  for (const [first = '', second = '', extra] of /^-?\d+,\d+$/.test(inner) ? [] : splits) {
    const [lat, lon] = [toDegrees(first, 'lat', cell), toDegrees(second, 'lon', cell)];
    if (extra === undefined && Number.isFinite(lat + lon)) return { lat, lon };
  }
  throw new CellError(problem('not_a_pair', { cell }));
}

/** The store form's check of a place, and the column to blame. */
export function checkPlace(place: Point, timeZone = ''): [keyof Point, ImportProblem] | undefined {
  const values = { lat: `${place.lat}`, lon: `${place.lon}`, timeZone };
  const [north, east] = [Math.abs(place.lat), Math.abs(place.lon)];
  if (north > 90 && north <= 180 && east <= 90) return ['lat', problem('swapped_place', values)];
  if (north > 90) return ['lat', problem('out_of_range', { cell: values.lat, min: '-90', max: '90' })];
  if (east > 180) return ['lon', problem('out_of_range', { cell: values.lon, min: '-180', max: '180' })];
  const fault = placeProblem(place, timeZone);
  if (fault === 'openSea') return ['lat', problem('open_sea')];
  return fault && ['lat', problem(fault === 'swapped' ? 'swapped_for_zone' : 'far_from_zone', values)];
}
