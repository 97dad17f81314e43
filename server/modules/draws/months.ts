import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import { monthIn } from '../../zones.ts';
import type { KnownStores } from '../stores/directory.ts';

const ZONE_WITHOUT_STORES = 'UTC';

const chainZones = new WeakMap<KnownStores, string>();

/** The zone with the most active stores, for when no one store is in question. */
export function chainZone(stores: KnownStores): string {
  let zone = chainZones.get(stores);
  if (!zone) {
    const commonest = maxBy(Object.entries(countBy(stores.active, 'timeZone')), ([, count]) => count);
    zone = commonest?.[0] ?? ZONE_WITHOUT_STORES;
    chainZones.set(stores, zone);
  }
  return zone;
}

/** The month at the store that stamped a customer last. Their stamps are given oldest first. */
export function customerMonth(stores: KnownStores, stamps: { storeId: string }[], atMs: number): string {
  const last = stamps.at(-1);
  return monthIn((last && stores.byId.get(last.storeId)?.timeZone) ?? chainZone(stores), atMs);
}

/** Inactive stores count too, since their open tickets can still earn stamps. */
export function hasEndedEverywhere(month: string, stores: KnownStores, atMs: number): boolean {
  const zones = new Set(stores.all.map(({ timeZone }) => timeZone));
  return (zones.size > 0 ? [...zones] : [ZONE_WITHOUT_STORES]).every((zone) => monthIn(zone, atMs) > month);
}
