import { and, eq, gt, lte } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Station } from '#domain/api/stations';
import { DAY_MS } from '#domain/time';
import { Outage } from '../../adapters/outage.ts';
import type { Context } from '../../context.ts';
import { stationSearches } from '../../db/schema/stations.ts';
import { Refusal } from '../../refusals.ts';
import { awaitTurn } from './turns.ts';

const KEEP_FOUND_MS = 30 * DAY_MS;
const KEEP_NOT_FOUND_MS = DAY_MS;
/** More than this could not all get a turn in time. */
const MAX_WAITING = 4;

/** The same for searches that differ only in case, width or spacing. */
export const searchKey = (query: string): string => query.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

/** Looks in the database that all processes share, and only then asks the geocoder. */
export function stationSearch({
  db,
  clock,
  geocoder,
}: Pick<Context, 'db' | 'clock' | 'geocoder'>): (query: string) => Promise<Station[]> {
  let waiting = 0;

  async function remembered(key: string): Promise<Station[] | undefined> {
    const [row] = await db
      .select()
      .from(stationSearches)
      .where(and(eq(stationSearches.key, key), gt(stationSearches.expiresAt, new Date(clock.now()))));
    return row?.stations;
  }

  async function remember(key: string, stations: Station[]): Promise<void> {
    const entry = {
      stations,
      expiresAt: new Date(clock.now() + (stations.length > 0 ? KEEP_FOUND_MS : KEEP_NOT_FOUND_MS)),
    };
    await db.delete(stationSearches).where(lte(stationSearches.expiresAt, new Date(clock.now())));
    await db
      .insert(stationSearches)
      .values({ key, ...entry })
      .onConflictDoUpdate({ target: stationSearches.key, set: entry });
  }

  return async (query) => {
    const key = hash('sha256', `${geocoder.scope} ${searchKey(query)}`, 'base64url');
    const known = await remembered(key);
    if (known) return known;

    if (waiting === MAX_WAITING) throw new Refusal('search_busy');
    waiting += 1;
    if (!(await awaitTurn(db).finally(() => (waiting -= 1)))) throw new Refusal('search_busy');

    const stations = await geocoder.search(query).catch((cause) => {
      throw new Outage('stations', cause);
    });
    await remember(key, stations);
    return stations;
  };
}
