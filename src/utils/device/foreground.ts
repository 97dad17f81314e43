import { AppState } from 'react-native';

/** Reports each move between front and back. A browser tab counts as in front while it is visible. */
export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
