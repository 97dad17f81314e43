/** Runs never overlap. Calls that come during a run share one more run after it, which then sees the latest state. */
export function oneAtATime(work: () => Promise<void>, onError: (error: unknown) => void): () => void {
  let running: Promise<void> = Promise.resolve();
  let queued = false;
  return () => {
    if (queued) return;
    queued = true;
    running = running.then(() => {
      queued = false;
      return work().catch(onError);
    });
  };
}
