import type { StoreInput } from '#domain/api/stores';
import { sameHoursEveryDay } from '#domain/openHours';

export const ADMIN_EMAIL = 'admin@example.com';

/** Noon on Friday 15 January 2027 in Tokyo. */
export const START_TIME = '2027-01-15T03:00:00.000Z';

export function storeInput(overrides: Partial<StoreInput> = {}): StoreInput {
  return {
    code: '001',
    name: 'Shibuya',
    address: '1-1 Dogenzaka, Shibuya',
    lat: 35.658,
    lon: 139.7016,
    timeZone: 'Asia/Tokyo',
    seats: 4,
    openHours: { weekly: sameHoursEveryDay([['10:00', '20:00']]), closed: [] },
    ...overrides,
  };
}
