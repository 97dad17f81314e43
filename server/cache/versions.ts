import { LRUCache } from 'lru-cache';

/** Everything that a result depends on. Its parts are compared by identity, and kept for as long as the result is. */
export type Version = readonly unknown[];

export const isSame = (a: Version, b: Version): boolean =>
  a === b || (a.length === b.length && a.every((part, at) => part === b[at]));

type Latest<Result> = (key: string, version: Version, make: () => Promise<Result>) => Promise<Result>;

/** Makes each version of a key's result once, and keeps the latest for up to `max` keys. A failure is not kept. */
export function keepingLatest<Result>(max: number): Latest<Result> {
  const kept = new LRUCache<string, { version: Version; result: Promise<Result> }>({ max });
  return (key, version, make) => {
    const last = kept.get(key);
    if (last && isSame(last.version, version)) return last.result;
    const result = make();
    kept.set(key, { version, result });
    result.catch(() => kept.peek(key)?.result === result && kept.delete(key));
    return result;
  };
}
