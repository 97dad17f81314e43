import type { Point } from '#domain/geo';

export type LocationFailure = 'denied' | 'unavailable' | 'timedOut';
export type LocationResult = { point: Point } | { failure: LocationFailure };

export interface LocationAdapter {
  /** Never rejects. With `mayAsk` false, someone who has refused is not asked again. */
  locate(options: { mayAsk: boolean }): Promise<LocationResult>;
}
