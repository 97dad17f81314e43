import { execFileSync } from 'node:child_process';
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

it('keeps nextTick quick through full collections in a quiet spell', () => {
  const script = `
    import { setImmediate as nextTurn } from 'node:timers/promises';
    import { tuneHeap } from '${new URL('memory.ts', import.meta.url)}';
    tuneHeap();
    for (let round = 0; round < 3; round++) {
      for (let tick = 0; tick < 1000; tick++) process.nextTick(() => {});
      for (let quiet = 0; quiet < 5; quiet++) await nextTurn().then(gc);
    }
    %DebugPrint(process.nextTick);`;
  const flags = ['--import=tsx', '--expose-gc', '--allow-natives-syntax', '--input-type=module'];
  const learnt = execFileSync(process.execPath, [...flags, '--eval', script], { encoding: 'utf8' });
  expect(learnt).toContain('nextTick');
  expect(learnt).not.toContain('InLiteral MEGAMORPHIC');
});
