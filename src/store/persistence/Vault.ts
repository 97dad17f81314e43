import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { crashReporter } from '../../utils/services/crashReporter';
import { StorageSlot } from './StorageSlot';
import type { StoredData, StoredSlice } from './storedSlice';

const SLOW_AFTER_MS = 5000;

export interface LoadProblem {
  slice: string;
  kind: 'slow' | 'failed';
  retry(): void;
  startFresh(): void;
}

type Outcome = { data: StoredData | undefined } | 'retry' | 'fresh';

/**
 * Stands between redux-persist and device storage. Left alone, redux-persist treats a failed or slow read as "nothing
 * stored" and writes over it. Here a slice's load stays unfinished, and so nothing is written, until it can be read
 * or the person sets it aside.
 */
export class Vault {
  readonly slots = new Map<string, StorageSlot>();
  private readonly problems = new Map<string, LoadProblem>();
  private readonly listeners = new Set<() => void>();

  keep<State>(name: string, slice: StoredSlice<State>): Reducer<State> {
    const slot = new StorageSlot(name, slice);
    this.slots.set(name, slot);
    const config = {
      key: name,
      whitelist: [...slice.fields],
      timeout: 0,
      serialize: false,
      getStoredState: () => this.load(slot),
      // A failed write is left for `storeNow` to try again and report.
      storage: { setItem: (_key: string, state: StoredData) => slot.write(state).catch(crashReporter.report) },
    };
    // redux-persist's types predate Redux 5, and add its bookkeeping field to the state.
    return persistReducer(config as never, slice.reducer) as unknown as Reducer<State>;
  }

  slot(name: string): StorageSlot {
    const slot = this.slots.get(name);
    if (!slot) throw new Error(`The slice "${name}" is not stored`);
    return slot;
  }

  readonly currentProblem = (): LoadProblem | undefined => this.problems.values().next().value;

  /** Storage that fails usually fails for every slice, and one tap should try them all. */
  readonly retryAll = (): void => this.problems.forEach((problem) => problem.retry());

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async load(slot: StorageSlot): Promise<StoredData | undefined> {
    let outcome: Outcome = 'retry';
    while (typeof outcome === 'string') {
      const startFresh: boolean = outcome === 'fresh';
      outcome = await this.attempt(slot, () => (startFresh ? slot.setAside().then(() => undefined) : slot.read()));
      this.setProblem(slot.name, undefined);
    }
    return outcome.data;
  }

  private attempt(slot: StorageSlot, read: () => Promise<StoredData | undefined>): Promise<Outcome> {
    return new Promise((resolve) => {
      let over = false;
      const finish = (outcome: Outcome): void => {
        over = true;
        clearTimeout(slowTimer);
        resolve(outcome);
      };
      const trouble = (kind: LoadProblem['kind']): void => {
        clearTimeout(slowTimer);
        if (over) return;
        if (slot.format.disposable) return finish({ data: undefined });
        this.setProblem(slot.name, {
          slice: slot.name,
          kind,
          retry: () => finish('retry'),
          startFresh: () => finish('fresh'),
        });
      };
      const slowTimer = setTimeout(() => trouble('slow'), SLOW_AFTER_MS);
      read().then(
        (data) => finish({ data }),
        (error: unknown) => {
          // A parser's message quotes the stored text.
          crashReporter.report(error instanceof SyntaxError ? new Error(`Stored ${slot.name} is not JSON`) : error);
          trouble('failed');
        },
      );
    });
  }

  private setProblem(name: string, problem: LoadProblem | undefined): void {
    if (problem) this.problems.set(name, problem);
    else this.problems.delete(name);
    this.listeners.forEach((listener) => listener());
  }
}
