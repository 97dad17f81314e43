import type { KeepAwake } from './keepAwake.types';

export const keepAwake: KeepAwake = () => {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  // The browser drops the lock whenever the page is hidden, and may refuse it on a low battery.
  const acquire = (): void => {
    if (document.visibilityState === 'visible') lock = navigator.wakeLock?.request('screen').catch(() => null);
  };
  acquire();
  document.addEventListener('visibilitychange', acquire);
  return () => {
    document.removeEventListener('visibilitychange', acquire);
    void lock?.then((held) => held?.release());
  };
};
