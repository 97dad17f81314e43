import { describe, expect, it } from 'vitest';
import { distanceMetres } from './geo.ts';

describe('distance', () => {
  it('is 111.2 km for a degree of latitude, and half that for a degree of longitude at 60°', () => {
    expect(distanceMetres({ lat: 35, lon: 139 }, { lat: 36, lon: 139 })).toBeCloseTo(111_195, -1);
    expect(distanceMetres({ lat: 60, lon: 10 }, { lat: 60, lon: 11 })).toBeCloseTo(55_597, -1);
  });

  it('takes the short way across the date line', () => {
    expect(distanceMetres({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, -1);
  });
});
