export const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export const timeZoneOption = (zone: string): { value: string; label: string } => ({
  value: zone,
  label: zone.replaceAll('_', ' '),
});

export const TIME_ZONE_OPTIONS = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map(timeZoneOption);
