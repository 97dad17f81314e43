import { useEffect, useEffectEvent } from 'react';
import { watchForeground } from '../device/foreground';

/** Runs each time the app returns to the front, such as from Settings. */
export function useOnForeground(callback: () => void): void {
  const onForeground = useEffectEvent(callback);
  useEffect(
    () =>
      watchForeground((inFront) => {
        if (inFront) onForeground();
      }),
    [],
  );
}
