import fc from 'fast-check';
import { boundsOf, cameraAround, cameraFitting, cameraOf, ZOOM } from './mapCamera';

const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const inJapan = fc.record({ lat: within(26, 45), lon: within(127, 146) });
const size = fc.record({ width: fc.integer({ min: 280, max: 1200 }), height: fc.integer({ min: 140, max: 900 }) });
const seeded = { seed: 4 };

describe('map camera', () => {
  it('is recovered from its own bounds', () => {
    const property = fc.property(inJapan, within(5, ZOOM.max), size, (point, zoom, view) => {
      const camera = cameraOf(boundsOf({ ...point, zoom }, view), view.width);
      expect(camera.lat).toBeCloseTo(point.lat, 6);
      expect(camera.lon).toBeCloseTo(point.lon, 6);
      expect(camera.zoom).toBeCloseTo(zoom, 4);
    });
    fc.assert(property, seeded);
  });

  it('shows every point that it was fitted to', () => {
    const property = fc.property(fc.array(inJapan, { minLength: 1 }), size, (points, view) => {
      const [west, south, east, north] = boundsOf(cameraFitting(points, view), view);
      expect(points.filter(({ lat, lon }) => lon < west || lon > east || lat < south || lat > north)).toEqual([]);
    });
    fc.assert(property, seeded);
  });

  it('keeps its centre, and stops at street level for a store next door', () => {
    const centre = { lat: 35.658, lon: 139.7016 };
    const view = { width: 390, height: 320 };
    expect(cameraAround(centre, [centre], view)).toEqual({ ...centre, zoom: ZOOM.neighbourhood });
    expect(cameraAround(centre, [{ lat: 35.71, lon: 139.78 }], view)).toEqual({ ...centre, zoom: 11 });
  });
});
