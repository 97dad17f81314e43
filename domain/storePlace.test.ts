import { expect, it } from 'vitest';
import { placeProblem } from './storePlace.ts';

it.each([
  ['Yonaguni', 24.47, 123, 'Asia/Tokyo', undefined],
  ['Key West', 24.56, -81.78, 'America/New_York', undefined],
  ['Kashgar', 39.47, 75.99, 'Asia/Shanghai', undefined],
  ['Tokyo on UTC', 35.66, 139.7, 'UTC', undefined],
  ['New York without its minus', 40.75, 73.98, 'America/New_York', 'farFromZone'],
  ['Sydney without its minus', 33.87, 151.21, 'Australia/Sydney', 'farFromZone'],
  ['Zurich swapped', 8.54, 47.38, 'Europe/Zurich', 'swapped'],
  ['two zeros', 0, 0, 'Africa/Accra', 'openSea'],
])('judges %s', (_, lat, lon, zone, problem) => expect(placeProblem({ lat, lon }, zone)).toBe(problem));
