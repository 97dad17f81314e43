interface Waiter<Value> {
  resolve(value: Value | undefined): void;
  reject(error: unknown): void;
}

/**
 * Turns the look-ups of one turn of the event loop into a single query. Nothing is cached: each answer comes from
 * a query that began after it was asked for. With a query each, signed-in reads would be the slowest by far.
 */
export function batched<Value>(
  load: (keys: string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
  let waiting: [key: string, waiter: Waiter<Value>][] = [];

  async function flush(): Promise<void> {
    const batch = waiting;
    waiting = [];
    try {
      const found = await load([...new Set(batch.map(([key]) => key))]);
      for (const [key, waiter] of batch) waiter.resolve(found.get(key));
    } catch (error) {
      for (const [, waiter] of batch) waiter.reject(error);
    }
  }

  return (key) =>
    new Promise((resolve, reject) => {
      if (waiting.push([key, { resolve, reject }]) === 1) setImmediate(flush);
    });
}
