import { eq, sql } from 'drizzle-orm';
import range from 'lodash/range.js';
import { expect, it, vi } from 'vitest';
import { MAX_EVENTS } from '#domain/api/feed';
import { DAY_MS } from '#domain/time';
import type { Database } from '../../db/database.ts';
import { feedDays } from '../../db/schema/feed.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { waitSamples } from '../../db/schema/waits.ts';
import type { TestClient, TestReply } from '../../testing/client.ts';
import { describeOnPostgres } from '../../testing/describeApi.ts';
import { feedEvent, machineFor } from '../../testing/feed.ts';
import { untilBlocked } from '../../testing/postgresSessions.ts';
import { outcomeOf } from '../../testing/visits.ts';
import { FeedIntake } from './intake.service.ts';
import { ENTRIES_A_REQUEST, QUEUE_LIMITS } from './queue.service.ts';
import { FeedReceiver } from './receive.service.ts';

const FULL_BATCH = MAX_EVENTS + ENTRIES_A_REQUEST;

describeOnPostgres('the feed under overload', (api) => {
  const load = () => api.context.use(FeedReceiver).load();
  const until = (read: () => unknown) => expect.poll(read, { timeout: 20_000 });
  const ticket = (store: StoreRow, number: number, daysAgo = 0) =>
    feedEvent(store, number, 'issued', api.clock.now() - daysAgo * DAY_MS);
  const send = (machine: TestClient, ...events: unknown[]) => machine.post('/feed/events', { events });
  async function connected() {
    const store = await api.addStore();
    const machine = await machineFor(api, store);
    await send(machine, ticket(store, 1));
    return { store, machine };
  }
  const hold = (tx: Database, { id }: StoreRow) =>
    tx.execute(sql`select from feed_stores where store_id = ${id} for update`);
  /** Sends full batches until the queue has this many more entries. */
  async function fill(machine: TestClient, store: StoreRow, entries: number): Promise<Promise<TestReply>[]> {
    const [batches, before] = [Math.ceil(entries / FULL_BATCH), load().queued];
    const events = Array(MAX_EVENTS).fill(ticket(store, 1));
    const replies = range(batches).map(() => send(machine, ...events));
    await until(() => load().queued).toBe(before + batches * FULL_BATCH);
    return replies;
  }
  function expectBusy(reply: TestReply): void {
    expect([outcomeOf(reply), reply.headers['retry-after']]).toEqual(['503 feed_busy', '1']);
  }
  /** Keeps what is sent in the queue for as long as the test likes, which the database's own time limit would not. */
  function stallWrites(of: (store: StoreRow) => boolean): () => void {
    const intake = api.context.use(FeedIntake);
    const take = intake.take.bind(intake);
    let resume!: () => void;
    const resumed = new Promise<void>((done) => (resume = done));
    vi.spyOn(intake, 'take').mockImplementation(async (delivery) => {
      if (delivery.events.some(({ store }) => of(store))) await resumed;
      return take(delivery);
    });
    return resume;
  }

  it('refuses what its queue cannot hold while nothing can be written, and takes it when sent again', async () => {
    const [first, second, third, last] = [await connected(), await connected(), await connected(), await connected()];
    const chain = await machineFor(api);
    const resume = stallWrites(() => true);
    const waiting = await fill(chain, first.store, QUEUE_LIMITS.chainKeys);
    expectBusy(await send(chain, ticket(last.store, 2)));
    for (const { machine, store } of [first, second])
      waiting.push(...(await fill(machine, store, QUEUE_LIMITS.storeKeys)));
    waiting.push(...(await fill(third.machine, third.store, QUEUE_LIMITS.all - load().queued)));

    expectBusy(await send(last.machine, ticket(last.store, 2)));
    expect(load().queued).toBeLessThan(QUEUE_LIMITS.all + FULL_BATCH);
    expect(load().refusedRequests).toEqual({ process: 1, key: 1 });
    resume();
    await Promise.all(waiting);
    expect(load().queued).toBe(0);
    expect((await send(last.machine, ticket(last.store, 2))).body.accepted).toBe(1);
  });

  it("serves other stores while one store's key has all that it may waiting", async () => {
    const [flooding, other] = [await connected(), await connected()];
    const resume = stallWrites(({ id }) => id === flooding.store.id);
    const waiting = await fill(flooding.machine, flooding.store, QUEUE_LIMITS.storeKeys);
    expectBusy(await send(await machineFor(api, flooding.store), ticket(flooding.store, 2)));
    expect((await send(other.machine, ticket(other.store, 2))).body.accepted).toBe(1);
    expect(api.context.use(FeedIntake).take).toHaveBeenCalledTimes(2);
    resume();
    await Promise.all(waiting);
  });

  it('serves other stores while one is locked, also from the same batch, and that one afterwards', async () => {
    const [locked, other, chain] = [await connected(), await connected(), await machineFor(api)];
    const waitingAt = async ({ id }: StoreRow) => (await api.anonymous.get(`/stores/${id}/live`)).body.waiting;
    const batch = [ticket(locked.store, 2), ticket(other.store, 2)];
    const { first } = await api.db.transaction(async (tx) => {
      await hold(tx, locked.store);
      const first = send(chain, ...batch);
      await until(() => waitingAt(other.store)).toBe(2);
      expect((await send(other.machine, ticket(other.store, 3))).body.accepted).toBe(1);
      expect(await waitingAt(locked.store)).toBe(1);
      return { first };
    });
    // On a slow machine it has given up by now, and is sent again as any machine would.
    if ((await first).status === 503) await send(chain, ...batch);
    expect(await waitingAt(locked.store)).toBe(2);
  });

  it('gives up on a store that stays locked', async () => {
    const { store, machine } = await connected();
    await api.db.transaction(async (tx) => {
      await hold(tx, store);
      expect(outcomeOf(await send(machine, ticket(store, 2)))).toBe('503 unavailable');
    });
    expect(load().queued).toBe(0);
  });

  it('writes a batch that touches many days a few at a time, with other stores in between', async () => {
    const [wide, other] = [await connected(), await connected()];
    const days = range(8).map((daysAgo) => ticket(wide.store, 2, daysAgo));
    const { replies } = await api.db.transaction(async (tx) => {
      await tx.execute(sql`lock table feed_days`);
      const replies = [send(wide.machine, ...days, 'junk')];
      await untilBlocked(api.db);
      replies.push(send(other.machine, ticket(other.store, 2)));
      await until(() => load().queued).toBe(days.length + 2 + 2 * ENTRIES_A_REQUEST);
      return { replies };
    });
    expect(await Promise.race(replies)).toBe(await replies[1]);
    expect((await replies[0]!).body).toEqual({
      accepted: 8,
      repeated: 0,
      rejected: [{ index: 8, code: 'invalid_event' }],
    });
    expect(load().rejectedEvents).toEqual({ invalid_event: 1 });
  });

  it.each(['feed_days', 'wait_samples'])(
    'takes late events while their samples are removed, both waiting on %s',
    async (table) => {
      const [{ store, machine }, other] = [await connected(), await connected()];
      await send(machine, ticket(store, 1, 3), ticket(store, 1, 2));
      const { removal, late } = await api.db.transaction(async (tx) => {
        await tx.execute(sql.raw(`select from ${table} where day = '2027-01-13' for update`));
        const removal = api.admin.delete(`/operator/stores/${store.id}/samples?from=2027-01-12&to=2027-01-13`);
        await untilBlocked(api.db);
        const late = send(machine, ticket(store, 2, 2), ticket(store, 2, 3));
        await until(() => load().queued).toBeGreaterThan(0);
        // Writes keep their order, so by this reply the late events have met the removal.
        expect((await send(other.machine, ticket(other.store, 1))).status).toBe(200);
        return { removal, late };
      });
      expect([(await removal).status, (await late).body.accepted]).toEqual([200, 2]);
      const kept = await api.db.select().from(feedDays).where(eq(feedDays.storeId, store.id)).orderBy(feedDays.day);
      expect(kept.map(({ tickets }) => tickets.map(([number]) => number))).toEqual([['2'], ['2'], ['1']]);
      const samples = await api.db.select().from(waitSamples).where(eq(waitSamples.storeId, store.id));
      expect(samples.map(({ waiting }) => waiting)).toEqual([1, 1, 1]);
    },
  );

  it("takes a Desk's count while today's samples are removed", async () => {
    const { store } = await connected();
    const { removal, typed } = await api.db.transaction(async (tx) => {
      await tx.execute(sql`select from wait_samples for update`);
      const removal = api.admin.delete(`/operator/stores/${store.id}/samples?from=2027-01-15&to=2027-01-15`);
      await untilBlocked(api.db);
      const typed = api.admin.put(`/operator/stores/${store.id}/live`, { waiting: 6 });
      await untilBlocked(api.db, 2);
      return { removal, typed };
    });
    expect([(await removal).status, (await typed).body.waiting]).toEqual([200, 6]);
  });
});
