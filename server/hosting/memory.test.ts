import { GCProfiler } from 'node:v8';
import { expect, it } from 'vitest';
import { tuneHeap } from './memory.ts';

it('collects quick requests as young garbage, also after a burst of slow ones', () => {
  tuneHeap();
  const request = (id: number) => ({ id, params: [id, id], query: { id } });
  const waiting = Array.from({ length: 500_000 }, (_, id) => request(id));
  const profiler = new GCProfiler();
  profiler.start();
  for (let id = 0; id < 10_000_000; id++) waiting[0] = request(id);
  const full = profiler.stop().statistics.filter(({ gcType }) => gcType === 'MarkSweepCompact');
  // The burst itself may leave a few due. Untuned, there are over twenty.
  expect(full.length).toBeLessThan(6);
});
