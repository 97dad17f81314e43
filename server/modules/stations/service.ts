import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Station, StationList } from '#domain/api/stations';
import { DAY_MS, HOUR_MS } from '#domain/time';
import { Outage } from '../../adapters/outage.ts';
import { Derived } from '../../cache/derived.ts';
import type { Context } from '../../context.ts';
import { Refusal } from '../../refusals.ts';
import { claimTurn, findSearch, saveSearch } from './queries.ts';

export const KEEP_FOUND_MS = 30 * DAY_MS;
const KEEP_NOT_FOUND_MS = DAY_MS;
/** A second, and a margin for requests that leave or arrive a little late. */
const SPACING_MS = 1100;
const LONGEST_WAIT_MS = 4000;
/** More than this could not all get a turn in time. */
const MAX_WAITING = 4;

export class StationService {
  private readonly searches = new Derived<{ hour: number }, Station[]>();
  private waiting = 0;

  constructor(private readonly context: Context) {}

  async search(query: string): Promise<StationList> {
    const { clock, geocoder } = this.context;
    const words = query.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
    const key = hash('sha256', `${geocoder.scope} ${words}`, 'base64url');
    const hour = Math.floor(clock.now() / HOUR_MS);
    const stations = await this.searches.get(key, { hour }, () => this.find(key, query));
    return { stations, attribution: geocoder.attribution };
  }

  /** Looks in the database that all processes share, and only then asks the geocoder. */
  private async find(key: string, query: string): Promise<Station[]> {
    const { db, clock, geocoder } = this.context;
    const now = new Date(clock.now());
    const known = await findSearch(db, key, now);
    if (known) return known;

    if (this.waiting === MAX_WAITING) throw new Refusal('search_busy');
    this.waiting += 1;
    await this.awaitTurn().finally(() => (this.waiting -= 1));
    const stations = await geocoder.search(query).catch((cause) => Promise.reject(new Outage('stations', cause)));
    const expiresAt = new Date(now.getTime() + (stations.length > 0 ? KEEP_FOUND_MS : KEEP_NOT_FOUND_MS));
    await saveSearch(db, { key, stations, expiresAt }, now);
    return stations;
  }

  /**
   * Nominatim allows one request a second from all processes together. A turn is claimed only at the moment of use,
   * so a timer that fires late cannot bring two requests together.
   */
  private async awaitTurn(): Promise<void> {
    const deadline = performance.now() + LONGEST_WAIT_MS;
    for (;;) {
      const waitMs = await claimTurn(this.context.db, SPACING_MS);
      if (waitMs === null) return;
      if (performance.now() + waitMs > deadline) throw new Refusal('search_busy');
      await sleep(waitMs + 1);
    }
  }
}
