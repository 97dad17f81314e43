import { expect, it } from 'vitest';
import { AdjustableClock } from '../../clock.ts';
import { CountMemo } from './countMemo.ts';
import { LiveBoard } from './liveBoard.ts';

function memoOfOneStore() {
  const clock = new AdjustableClock(() => 0);
  const board = new LiveBoard(clock, () => Promise.reject(new Error('Only shown counts are used')));
  function show(waiting: number) {
    const count = { storeId: 'a', waiting, atMs: 0, cutting: null, minutes: null, history: 0, today: 0 };
    board.show([count], 'writer');
    return count;
  }
  const memo = new CountMemo<string>(clock, board, (a, b) => a.waiting === b.waiting);
  memo.find(1, 'a');
  return { memo, show };
}

it('keeps a result through counts that give the same, and no further', () => {
  const { memo, show } = memoOfOneStore();
  memo.keep(1, show(3), 'three');
  expect([3, 4, 3].map((waiting) => (show(waiting), memo.find(1, 'a')))).toEqual(['three', undefined, undefined]);
});

it('does not keep a result whose count was replaced while it was worked out', () => {
  const { memo, show } = memoOfOneStore();
  const [overtaken] = [show(3), show(4)];
  expect([memo.keep(1, overtaken, 'three'), memo.find(1, 'a')]).toEqual(['three', undefined]);
});

it('does not keep a result whose version passed while it was worked out', () => {
  const { memo, show } = memoOfOneStore();
  const count = show(3);
  memo.find(2, 'a');
  expect([memo.keep(1, count, 'three'), memo.find(2, 'a')]).toEqual(['three', undefined]);
});
