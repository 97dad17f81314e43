/**
 * Requests that take a step together share one call of `read`. Nothing outside the process can be heard between them,
 * so each of them had arrived before that call began.
 */
export function sharedInStep<Value>(read: () => Promise<Value>): () => Promise<Value> {
  let shared: Promise<Value> | undefined;
  return () => {
    if (!shared) queueMicrotask(() => (shared = undefined));
    return (shared ??= read());
  };
}
