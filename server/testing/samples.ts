import type { StoreRow } from '../db/schema/stores.ts';
import type { Sample } from '../modules/waits/live.queries.ts';
import { storeTimeAt } from '../storeTime.ts';

/** The sample that a typed count would leave. */
export const sampleOf = (store: StoreRow, atMs: number, waiting: number): Sample => ({
  ...{ storeId: store.id, ...storeTimeAt(store, atMs), waiting, atMs },
  ...{ isFed: false, renewals: 0 },
});
