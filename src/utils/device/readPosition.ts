import { MINUTE_MS, SECOND_MS } from '#domain/time';
import type { LocationFailure, LocationResult } from './location.types';

/** Left to itself, the phone's library waits ten minutes and accepts a fix of any age. */
const OPTIONS = { timeout: 10 * SECOND_MS, maximumAge: 2 * MINUTE_MS, enableHighAccuracy: false };

const FAILURE_BY_CODE: Record<number, LocationFailure> = { 1: 'denied', 3: 'timedOut' };

/** The part of the W3C Geolocation API that browsers and the phone's library share. */
interface PositionSource {
  getCurrentPosition(
    found: (position: { coords: { latitude: number; longitude: number } }) => void,
    failed: (error: { code: number }) => void,
    options: typeof OPTIONS,
  ): void;
}

export function readPosition(source: PositionSource): Promise<LocationResult> {
  return new Promise((resolve) =>
    source.getCurrentPosition(
      ({ coords }) => resolve({ point: { lat: coords.latitude, lon: coords.longitude } }),
      ({ code }) => resolve({ failure: FAILURE_BY_CODE[code] ?? 'unavailable' }),
      OPTIONS,
    ),
  );
}
