import Supercluster from 'supercluster';
import type { Store } from '#domain/api/stores';
import type { Point } from '#domain/geo';
import { boundsOf, TILE_SIZE, ZOOM, type Camera, type Size } from '../../../utils/places/mapCamera';

/** A map holds 150 markers at most, and two are kept for the customer's position and the chosen store. */
const MAX_MARKERS = 148;
const CLUSTER_RADIUS = 48;
/** Markers just outside the view are mounted too, so that a short pan shows no gap. */
const OVERSCAN = 1.5;

export interface Cluster extends Point {
  id: number;
  count: number;
}

interface ClusterIndex {
  inView(camera: Camera, size: Size): { places: Store[]; clusters: Cluster[] };
  /** Null for stores that share a building, which no zoom can part. */
  zoomThatSplits(clusterId: number): number | null;
  storesIn(clusterId: number): Store[];
}

function indexClusters(places: readonly Store[]): ClusterIndex {
  const index = new Supercluster<{ place: Store }>({ radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: ZOOM.max });
  index.load(
    places.map((place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
      properties: { place },
    })),
  );

  return {
    inView(camera, { width, height }) {
      const bounds = boundsOf(camera, { width: width * OVERSCAN, height: height * OVERSCAN });
      // A zoom worked out from the map's edges can fall a hair short of a whole number.
      let zoom = Math.floor(camera.zoom + 0.01);
      let features = index.getClusters(bounds, zoom);
      while (features.length > MAX_MARKERS && zoom > 0) features = index.getClusters(bounds, --zoom);
      return {
        places: features.flatMap(({ properties }) => ('place' in properties ? [properties.place] : [])),
        clusters: features.flatMap(({ properties, geometry }) => {
          if (!('cluster_id' in properties)) return [];
          const [lon, lat] = geometry.coordinates as [number, number];
          return [{ id: properties.cluster_id, count: properties.point_count, lat, lon }];
        }),
      };
    },
    zoomThatSplits(clusterId) {
      const zoom = index.getClusterExpansionZoom(clusterId);
      return zoom > ZOOM.max ? null : zoom;
    },
    storesIn: (clusterId) => index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.place),
  };
}

const indexes = new WeakMap<readonly Store[], ClusterIndex>();

/** Built once for a list of stores, however often a map of it is opened. */
export function clustersOf(stores: readonly Store[]): ClusterIndex {
  const index = indexes.get(stores) ?? indexClusters(stores);
  indexes.set(stores, index);
  return index;
}
