import { SECOND_MS } from '#domain/time';
import { useAppSelector } from '../hooks';

interface PollingOptions {
  skip: boolean;
  pollingInterval: number;
  refetchOnMountOrArgChange: number;
}

/**
 * Options for a query that keeps itself current while both its screen and the app are in front. Coming back to it
 * fetches again, unless the reply is younger than `freshMs`.
 */
export function usePolling(inFront: boolean, intervalMs: number, freshMs: number = intervalMs): PollingOptions {
  // `skipPollingIfUnfocused` would still fetch in the background each time the signal came back.
  const isAppInFront = useAppSelector((state) => state.api.config.focused);
  return {
    skip: !inFront || !isAppInFront,
    pollingInterval: intervalMs,
    refetchOnMountOrArgChange: freshMs / SECOND_MS,
  };
}
