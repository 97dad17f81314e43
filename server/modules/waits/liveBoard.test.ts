import { expect, it } from 'vitest';
import { SECOND_MS } from '#domain/time';
import type { StoreRow } from '../../db/schema/stores.ts';
import { liveWaits } from '../../db/schema/waits.ts';
import { describeOnPostgres } from '../../testing/describeApi.ts';
import { countReader, type CountReader } from './live.queries.ts';
import { LiveBoard } from './liveBoard.ts';

describeOnPostgres('the board of counts', (api) => {
  const save = ({ id }: StoreRow, waiting: number, db = api.db) =>
    db
      .insert(liveWaits)
      .values({ storeId: id, waiting, updatedAt: new Date(api.clock.now()) })
      .onConflictDoUpdate({ target: liveWaits.storeId, set: { waiting } });
  const boardWith = (changes: Partial<CountReader> = {}) =>
    new LiveBoard(api.clock, { ...countReader(api.db), ...changes });
  async function aSecondLater(board: LiveBoard, ...stores: StoreRow[]) {
    api.clock.advance(SECOND_MS);
    const counts = await board.counts();
    return stores.map(({ id }) => counts.of(id)?.waiting);
  }

  it('finds a count that was begun before its last reading and committed after', async () => {
    const [slow, quick, board] = [await api.addStore(), await api.addStore(), boardWith()];
    await api.db.transaction(async (tx) => {
      await save(slow, 1, tx);
      await save(quick, 2);
      expect(await aSecondLater(board, slow, quick)).toEqual([undefined, 2]);
    });
    expect(await aSecondLater(board, slow, quick)).toEqual([1, 2]);
  });

  it('reads only the counts that have changed, and drops those that are gone', async () => {
    const stores = [await api.addStore(), await api.addStore()];
    const read: number[][] = [];
    const board = boardWith({
      async differingFrom(held) {
        const found = await countReader(api.db).differingFrom(held);
        read.push(found.changed.map(({ count }) => count.waiting));
        return found;
      },
    });
    for (const store of stores) await save(store, 1);
    await aSecondLater(board);
    await save(stores[1]!, 2);
    expect(await aSecondLater(board, ...stores)).toEqual([1, 2]);
    await api.db.delete(liveWaits);
    expect(await aSecondLater(board, ...stores)).toEqual([undefined, undefined]);
    expect(read).toEqual([[1, 1], [2], []]);
  });

  it('keeps its own count over what a reading that began earlier brings', async () => {
    const store = await api.addStore();
    await save(store, 1);
    const board: LiveBoard = boardWith({
      async differingFrom(held) {
        const found = await countReader(api.db).differingFrom(held);
        await save(store, 2);
        await board.reread([store.id]);
        return found;
      },
    });
    expect(await aSecondLater(board, store)).toEqual([2]);
  });

  it('shows its own count at once, also when reading it back fails', async () => {
    const store = await api.addStore();
    const board = boardWith({ ofStores: () => Promise.reject(new Error('Connection terminated')) });
    await board.counts();
    await save(store, 3);
    await board.reread([store.id]);
    expect((await board.counts()).of(store.id)?.waiting).toBe(3);
  });
});
