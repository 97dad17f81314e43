import clamp from 'lodash/clamp.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '#domain/time';
import { oneAtATime, type Turns } from '../../oneAtATime.ts';
import { Refusal } from '../../refusals.ts';
import type { FeedCaller } from './keys.service.ts';

/** How many entries may wait in one process. An entry is an event or a sign of life, and a request is ten more. */
export const QUEUE_LIMITS = { all: 100_000, chainKeys: 50_000, storeKeys: 20_000 };
export const ENTRIES_A_REQUEST = 10;

/** Within the time that a stopping process is given, with room for a write that waits for a lock. */
const LONGEST_WAIT_MS = 15 * SECOND_MS;
/** Several times what the work took, so that one store gets a small share of a process whatever it sends. */
const REST = { msPerByte: 0.001, atMostMs: 400 };
/**
 * Answered at once, a machine that ignores `Retry-After` would keep the process busy refusing it. So a refusal is held
 * back, and for longer the more connections that machine has open.
 */
const HOLD = { leastMs: SECOND_MS, msEach: 5, atMostMs: 5 * SECOND_MS };

/** Whose share was used up: the whole process's, or only the caller's. */
export type Overload = 'process' | 'key';

/** Runs one write of a request, which says about how many bytes of events, sent and stored, it had to go through. */
export type Step = (write: () => Promise<number>) => Promise<void>;

/** The requests of one store's keys, or of the chain's. */
interface Lane {
  entries: number;
  /** Requests that found no room. */
  held: number;
  inTurn: Turns;
  restedMs: number;
}

/** Bounds what waits to be stored, and keeps one store's machines from crowding out the others. */
export class FeedQueue {
  entries = 0;
  readonly refused: Record<Overload, number> = { process: 0, key: 0 };
  private readonly lanes = new Map<FeedCaller['storeId'], Lane>();

  /** Await this before reading a request's body, which is most of what a refusal would cost. */
  async awaitRoom(caller: FeedCaller): Promise<void> {
    if (!this.overloadFor(caller)) return;
    const lane = this.laneOf(caller);
    await sleep(clamp(HOLD.msEach * ++lane.held, HOLD.leastMs, HOLD.atMostMs));
    lane.held -= 1;
    this.requireRoom(caller);
  }

  /** A store's requests run one at a time, and rest after each write. The chain's speak for many, and run together. */
  async run<Result>(caller: FeedCaller, size: number, work: (step: Step) => Promise<Result>): Promise<Result> {
    this.requireRoom(caller);
    const [lane, entries] = [this.laneOf(caller), size + ENTRIES_A_REQUEST];
    const step = this.pacedStep(lane, performance.now() + LONGEST_WAIT_MS);
    this.entries += entries;
    lane.entries += entries;
    try {
      return await (caller.storeId ? lane.inTurn(() => work(step)) : work(async (write) => void (await write())));
    } finally {
      this.entries -= entries;
      lane.entries -= entries;
    }
  }

  private pacedStep(lane: Lane, deadlineMs: number): Step {
    return async (write) => {
      if (performance.now() > deadlineMs) this.refuse('key');
      if (lane.restedMs > performance.now()) await sleep(lane.restedMs - performance.now());
      const bytes = await write();
      lane.restedMs = performance.now() + Math.min(REST.atMostMs, REST.msPerByte * bytes);
    };
  }

  private laneOf({ storeId }: FeedCaller): Lane {
    if (!this.lanes.has(storeId)) this.lanes.set(storeId, { entries: 0, held: 0, inTurn: oneAtATime(), restedMs: 0 });
    return this.lanes.get(storeId)!;
  }

  private overloadFor(caller: FeedCaller): Overload | undefined {
    if (this.laneOf(caller).entries >= QUEUE_LIMITS[caller.storeId ? 'storeKeys' : 'chainKeys']) return 'key';
    return this.entries >= QUEUE_LIMITS.all ? 'process' : undefined;
  }

  private requireRoom(caller: FeedCaller): void {
    const overload = this.overloadFor(caller);
    if (overload) this.refuse(overload);
  }

  private refuse(overload: Overload): never {
    this.refused[overload] += 1;
    throw new Refusal('feed_busy');
  }
}
