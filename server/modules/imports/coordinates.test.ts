import { describe, expect, it } from 'vitest';
import { checkPlace, parseDegrees, parsePair } from './coordinates.ts';

describe('coordinates', () => {
  it.each([
    '35.5,139.75',
    '(35.5, 139.75)',
    '1 Main St\nSpringfield 01103\n(35.5, 139.75)',
    '35,5; 139,75',
    '35,5 139,75',
    '３５．５、１３９．７５',
    '35°30′N 139°45′E',
    `35° 30' 0" N, 139° 45' 0" E`,
    '北緯35度30分 東経139度45分',
    'POINT(139.75 35.5)',
  ])('reads %j', (cell) => expect(parsePair(cell)).toEqual({ lat: 35.5, lon: 139.75 }));

  it.each(['−33.5, −70.75', '33.5S 70.75W', '-33°30′, -70°45′'])('keeps the signs of %j', (cell) =>
    expect(parsePair(cell)).toEqual({ lat: -33.5, lon: -70.75 }),
  );

  it.each(['35,658', '35.6', 'Shibuya', '35,6,139,7', '139.75E 35.5N'])('refuses %j', (cell) =>
    expect(() => parsePair(cell)).toThrow('not a latitude and a longitude'),
  );

  it.each([
    ['Europe/Madrid', 40.42, -3.7],
    ['Europe/Rome', 38.12, 13.36],
    ['Europe/London', 55.95, -3.19],
    ['America/New_York', 42.36, -71.06],
  ])('tells a place in %s from its swap', (zone, lat, lon) => {
    expect(checkPlace({ lat, lon }, zone)).toBeUndefined();
    expect(checkPlace({ lat: lon, lon: lat }, zone)?.[1].code).toBe('swapped_for_zone');
  });

  it.each(['35°60′', '35°10′60″', '35.5°30′', '35.5E', '-35.5N', '--35', '35.5 approx'])(
    'refuses the latitude %j',
    (cell) => expect(() => parseDegrees(cell, 'lat')).toThrow(cell),
  );

  it('accepts a place that is far from the city of its zone', () => {
    expect(checkPlace({ lat: 39.47, lon: 75.99 }, 'Asia/Shanghai')).toBeUndefined();
    expect(checkPlace({ lat: -50.34, lon: -72.27 }, 'America/Argentina/Buenos_Aires')).toBeUndefined();
  });
});
