import { z } from 'zod';
import { Latitude, Longitude } from '#domain/api/common';
import type { Station } from '#domain/api/stations';
import { LIMITS } from '#domain/limits';

export interface NominatimSettings {
  /** The service's base address, without `/search`. */
  url: string;
  /** Names this product and someone to contact, as the usage policy asks. */
  userAgent: string;
  /** ISO 3166-1 alpha-2 codes. Empty searches the whole world. */
  countryCodes: string[];
}

export interface Geocoder {
  /** Differs whenever the same words could give other places, so that cached replies are not reused. */
  scope: string;
  attribution: string;
  /** Railway stations first. Throws when the service gives no usable reply. */
  search(query: string): Promise<Station[]>;
}

const TIMEOUT_MS = 5000;
const RESULTS = 5;
const STATION_TYPES = new Set(['station', 'halt', 'stop', 'train_station']);
const STATION_CATEGORIES = new Set(['railway', 'building']);

const Places = z.array(
  z.object({
    display_name: z.string(),
    lat: z.string().min(1).transform(Number).pipe(Latitude),
    lon: z.string().min(1).transform(Number).pipe(Longitude),
    category: z.string().default(''),
    type: z.string().default(''),
  }),
);
type Place = z.infer<typeof Places>[number];

const isStation = ({ category, type }: Place): boolean => STATION_CATEGORIES.has(category) && STATION_TYPES.has(type);

function toStations(places: Place[]): Station[] {
  const stations = new Map<string, Station>();
  for (const place of places.toSorted((a, b) => Number(isStation(b)) - Number(isStation(a)))) {
    // PostgreSQL can store neither NUL nor half of a surrogate pair.
    const name = place.display_name.slice(0, LIMITS.stationNameLength).replace(/[\0\p{Surrogate}]/gu, '');
    // A station is often mapped once for each line, and a customer could not tell those entries apart.
    if (!stations.has(name)) stations.set(name, { name, lat: place.lat, lon: place.lon });
  }
  return [...stations.values()];
}

export function nominatim({ url, userAgent, countryCodes }: NominatimSettings): Geocoder {
  const address = new URL('search', url.endsWith('/') ? url : `${url}/`);
  address.searchParams.set('format', 'jsonv2');
  address.searchParams.set('limit', String(RESULTS));
  if (countryCodes.length > 0) address.searchParams.set('countrycodes', countryCodes.join(',').toLowerCase());

  return {
    // The origin is left out: every Nominatim server answers from the same map.
    scope: address.search,
    attribution: '© OpenStreetMap contributors',
    async search(query) {
      const request = new URL(address);
      request.searchParams.set('q', query);
      const response = await fetch(request, {
        headers: { 'user-agent': userAgent, accept: 'application/json' },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body = await response.text();
      if (!response.ok) throw new Error(`Nominatim answered ${response.status}`);
      return toStations(Places.parse(JSON.parse(body)));
    },
  };
}
