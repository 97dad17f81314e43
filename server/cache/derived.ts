import { LRUCache } from 'lru-cache';

/** More than a chain has stores. */
const MAX_IDS = 10_000;

export function isSameBasis<Basis extends object>(a: Basis, b: Basis): boolean {
  for (const field in a) if (a[field] !== b[field]) return false;
  return true;
}

/**
 * What was worked out for each id, from a basis that names all that it rests on. It is stale once a field of the basis
 * is no longer the very same. Those who ask meanwhile share one piece of work, and a failure is not kept.
 */
export class Derived<Basis extends object, Value> {
  private readonly kept = new LRUCache<string, { basis: Basis; value: Promise<Value> }>({ max: MAX_IDS });

  get(id: string, basis: Basis, derive: () => Promise<Value>): Promise<Value> {
    const last = this.kept.get(id);
    if (last && isSameBasis(basis, last.basis)) return last.value;
    const value = derive();
    this.kept.set(id, { basis, value });
    value.catch(() => this.kept.peek(id)?.value === value && this.kept.delete(id));
    return value;
  }
}
