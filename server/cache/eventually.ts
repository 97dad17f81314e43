/** A cached value is at hand, and waiting a turn for it would cost a good part of the request. */
export type Eventually<Value> = Value | Promise<Value>;

export function whenReady<Value, Result>(
  value: Eventually<Value>,
  use: (value: Value) => Eventually<Result>,
): Eventually<Result> {
  return value instanceof Promise ? value.then(use) : use(value);
}

export function whenBothReady<A, B, Result>(
  a: Eventually<A>,
  b: Eventually<B>,
  use: (a: A, b: B) => Result,
): Eventually<Result> {
  return a instanceof Promise || b instanceof Promise ? Promise.all([a, b]).then((both) => use(...both)) : use(a, b);
}
