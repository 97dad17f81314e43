import type { OperatorStore, Store } from '#domain/api/stores';
import type { StoreRow } from '../../db/schema/stores.ts';
import { zoneOffsetsAt } from '../../zones.ts';

export function publicStore(row: StoreRow, nowMs: number): Store {
  const { id, code, name, address, lat, lon, timeZone, openHours, seats } = row;
  const translations = Object.keys(row.translations).length > 0 ? row.translations : undefined;
  const offsets = zoneOffsetsAt(timeZone, nowMs);
  return { id, code, name, address, translations, lat, lon, timeZone, openHours, seats, ...offsets };
}

export function operatorStore(row: StoreRow, nowMs: number): OperatorStore {
  const { active, version, updatedAt, updatedBy } = row;
  return { ...publicStore(row, nowMs), active, version, updatedAt: updatedAt.toISOString(), updatedBy };
}
