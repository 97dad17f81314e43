import { NativeModules } from 'react-native';

type Behaviour = 'works' | 'fails' | Promise<unknown>;

/** The phone's key-value store. A promise as a behaviour holds each call until it resolves. */
export const storage = {
  rows: new Map<string, string>(),
  reads: 'works' as Behaviour,
  writes: 'works' as Behaviour,
  /** The key of each write, in order. */
  written: [] as string[],
  /** A stored slice's data. */
  get: (slice: string) => JSON.parse(storage.rows.get(`${slice}.1`) ?? '{}').data,
  put: (slice: string, data: object, version = 1) => storage.rows.set(`${slice}.1`, JSON.stringify({ version, data })),
};

async function behave(behaviour: Behaviour) {
  if (behaviour === 'fails') throw new Error('disk I/O error');
  await behaviour;
}

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...storage.rows.keys()],
  async getValues(_database: string, keys: string[]) {
    await behave(storage.reads);
    return keys.map((key) => ({ key, value: storage.rows.get(key) ?? null }));
  },
  async setValues(_database: string, entries: { key: string; value: string }[]) {
    await behave(storage.writes);
    for (const { key, value } of entries) {
      storage.rows.set(key, value);
      storage.written.push(key);
    }
    return entries;
  },
};

beforeEach(() => {
  Object.assign(storage, { rows: new Map(), reads: 'works', writes: 'works', written: [] });
});
