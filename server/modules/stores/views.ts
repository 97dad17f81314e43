import type { OperatorStore, Store } from '#domain/api/stores';
import type { StoreRow } from '../../db/schema/stores.ts';
import { zoneOffsetsAt } from '../../zones.ts';

export function publicStore(row: StoreRow, nowMs: number): Store {
  const { id, code, name, address, lat, lon, timeZone, openHours, seats } = row;
  return { id, code, name, address, lat, lon, timeZone, openHours, seats, ...zoneOffsetsAt(timeZone, nowMs) };
}

export function operatorStore(row: StoreRow, nowMs: number): OperatorStore {
  const { active, version, updatedAt, updatedBy } = row;
  return { ...publicStore(row, nowMs), active, version, updatedAt: updatedAt.toISOString(), updatedBy };
}
