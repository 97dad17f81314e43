import type { EventType, FeedEvent, NewFeedKey } from '#domain/api/feed';
import { formatBarcode } from '#domain/barcode';
import type { StoreRow } from '../db/schema/stores.ts';
import { wallClockIn } from '../zones.ts';
import type { TestClient } from './client.ts';
import type { TestApi } from './testApi.ts';

export async function newFeedKey(api: TestApi, store?: StoreRow): Promise<NewFeedKey> {
  return (await api.admin.post('/operator/feed-keys', { name: 'Machine', storeId: store?.id })).body;
}

/** A caller with a new key, for one store or the whole chain. */
export async function machineFor(api: TestApi, store?: StoreRow): Promise<TestClient> {
  return api.withToken((await newFeedKey(api, store)).key);
}

/** An event of a ticket that is dated on the day of `atMs`. */
export function feedEvent(store: StoreRow, number: number | string, type: EventType, atMs: number): FeedEvent {
  const barcode = formatBarcode({ storeCode: store.code, date: wallClockIn(store.timeZone, atMs).date, number });
  return { barcode, type, at: new Date(atMs).toISOString() };
}
