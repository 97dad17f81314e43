import { eq } from 'drizzle-orm';
import type { EventType, FeedEvent, FeedReceipt } from '#domain/api/feed';
import type { StoreInput } from '#domain/api/stores';
import type { DeskView } from '#domain/api/waits';
import { MINUTE_MS } from '#domain/time';
import type { StoreRow } from '../db/schema/stores.ts';
import { waitSamples } from '../db/schema/waits.ts';
import { feedEvent, machineFor } from './feed.ts';
import type { TestApi } from './testApi.ts';

export interface ConnectableStore {
  store: StoreRow;
  /** Events of these tickets, dated by their own time. */
  events(type: EventType, numbers: number[], minutesAgo?: number): FeedEvent[];
  send(events: unknown[], alive?: string[]): Promise<FeedReceipt>;
  /** Lets the minutes pass, and then sends what `events` gives with a sign of life. */
  after(minutes: number, events?: () => unknown[]): Promise<FeedReceipt>;
  desk(from?: TestApi): Promise<DeskView>;
  samples(): Promise<string[]>;
}

/** Each as "2027-01-15 24: 7". */
export async function samplesOfStore(api: TestApi, { id }: StoreRow): Promise<string[]> {
  const { storeId, day, slot } = waitSamples;
  const samples = await api.db.select().from(waitSamples).where(eq(storeId, id)).orderBy(day, slot);
  return samples.map((sample) => `${sample.day} ${sample.slot}: ${sample.waiting}`);
}

/** A store of three seats, with a machine that has sent nothing yet. */
export async function connectableStore(api: TestApi, overrides?: Partial<StoreInput>): Promise<ConnectableStore> {
  const store = await api.addStore({ seats: 3, ...overrides });
  const machine = await machineFor(api, store);
  const send: ConnectableStore['send'] = async (events, alive) =>
    (await machine.post('/feed/events', { events, alive })).body;
  return {
    store,
    send,
    events: (type, numbers, minutesAgo = 0) =>
      numbers.map((number) => feedEvent(store, number, type, api.clock.now() - minutesAgo * MINUTE_MS)),
    after(minutes, events = () => []) {
      api.clock.advance(minutes * MINUTE_MS);
      return send(events(), [store.code]);
    },
    desk: async (from = api) => (await from.admin.get(`/operator/stores/${store.id}/live`)).body,
    samples: () => samplesOfStore(api, store),
  };
}
