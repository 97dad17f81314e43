import { CITY_ZONES } from '#domain/storePlace';

export const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const timeZoneOption = (zone: string): { value: string; label: string } => ({
  value: zone,
  label: zone.replaceAll('_', ' '),
});

export const TIME_ZONE_OPTIONS = [...CITY_ZONES.toSorted(), 'UTC'].map(timeZoneOption);
