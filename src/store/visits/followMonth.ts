import { AppState } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '#domain/time';
import { serverNow } from '../clock/serverNow';
import { selectClockOffset } from '../clock/slice';
import type { BackgroundTask } from '../types';
import { visitsApi } from './endpoints';

// Only the server knows in which zone the month turns, but every zone's midnight falls on a quarter of an hour.
const QUARTER_MS = 15 * MINUTE_MS;
// The app's idea of the server's clock may be a second or two ahead.
const MARGIN_MS = 3 * SECOND_MS;

/** Fetches the draw and the stamps again as each quarter of an hour begins, while a screen shows them. */
export const followMonth: BackgroundTask = ({ dispatch, getState, listen }) => {
  const now = (): number => serverNow(getState()) - MARGIN_MS;
  let quarter = Math.floor(now() / QUARTER_MS);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function check(): void {
    const before = quarter;
    quarter = Math.floor(now() / QUARTER_MS);
    // Coming back to the front fetches everything anyway.
    if (quarter !== before && AppState.currentState === 'active') dispatch(visitsApi.util.invalidateTags(['Month']));
    clearTimeout(timer);
    timer = setTimeout(check, (quarter + 1) * QUARTER_MS - now());
  }

  check();
  listen({
    predicate: (action, state, before) =>
      visitsApi.internalActions.onFocus.match(action) || selectClockOffset(state) !== selectClockOffset(before),
    effect: check,
  });
  return () => clearTimeout(timer);
};
