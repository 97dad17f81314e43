import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { SECOND_MS } from '#domain/time';
import { queryRows } from '../../db/database.ts';
import type { StoreRow } from '../../db/schema/stores.ts';
import { describeOnPostgres } from '../../testing/describeApi.ts';
import { countReader, saveCounts, type CountReader } from './live.queries.ts';
import { LiveBoard } from './liveBoard.ts';

const NONE = { storeIds: [], writers: [] };

describeOnPostgres('a board that reads only what has changed', (api) => {
  const countAt = ({ id }: StoreRow, waiting: number) => ({
    ...{ storeId: id, waiting, atMs: api.clock.now() },
    ...{ cutting: null, minutes: null, history: 0, today: 0 },
  });
  async function aSecondLater(board: LiveBoard, ...stores: StoreRow[]) {
    api.clock.advance(SECOND_MS);
    const counts = await board.counts();
    return stores.map(({ id }) => counts.get(id)?.waiting);
  }

  it('finds a count that was begun before its last reading and committed after', async () => {
    const [slow, quick] = [await api.addStore(), await api.addStore()];
    const board = new LiveBoard(api.clock, countReader(api.db));
    await api.db.transaction(async (tx) => {
      await saveCounts(tx, [countAt(slow, 1)]);
      await saveCounts(api.db, [countAt(quick, 2)]);
      expect(await aSecondLater(board, slow, quick)).toEqual([undefined, 2]);
      expect(await aSecondLater(board, slow, quick)).toEqual([undefined, 2]);
    });
    expect(await aSecondLater(board, slow, quick)).toEqual([1, 2]);
  });

  it("goes back to another process's later count when its own is shown late", async () => {
    const store = await api.addStore();
    const writer = await saveCounts(api.db, [countAt(store, 3)]);
    await saveCounts(api.db, [countAt(store, 7)]);
    // Other tests' open transactions would hold the bookmark back, and have the count read again in any case.
    const [later] = await queryRows<{ since: string }>(api.db, sql`select xid(pg_current_xact_id())::text as since`);
    const read: CountReader = (from, held) => countReader(api.db)(from && { ...from, ...later }, held);
    const board = new LiveBoard(api.clock, read);
    expect((await read(await read(undefined, NONE), NONE)).counts).toEqual([]);
    expect(await aSecondLater(board, store)).toEqual([7]);

    board.show([countAt(store, 3)], writer);
    expect(await aSecondLater(board, store)).toEqual([7]);
  });

  it('does not read back the counts that it holds', async () => {
    const [own, other] = [await api.addStore(), await api.addStore()];
    const read = countReader(api.db);
    const from = await read(undefined, NONE);
    const writer = await api.db.transaction((tx) => saveCounts(tx, [countAt(own, 1), countAt(other, 2)]));
    expect((await read(from, { storeIds: [own.id], writers: [writer] })).counts).toEqual([countAt(other, 2)]);
  });

  it('keeps its own count over what a reading that began earlier brings', async () => {
    const store = await api.addStore();
    await saveCounts(api.db, [countAt(store, 1)]);
    const board: LiveBoard = new LiveBoard(api.clock, async (...asked) => {
      const reading = await countReader(api.db)(...asked);
      board.show([countAt(store, 2)], await saveCounts(api.db, [countAt(store, 2)]));
      return reading;
    });
    expect(await aSecondLater(board, store)).toEqual([2]);
  });
});
