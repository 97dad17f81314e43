import moment from 'moment';
import type { Station } from '#domain/api/stations';
import { LIMITS } from '#domain/limits';
import type { Settings } from '../../store/settings/profile';

export interface MeValues extends Pick<Settings, 'nickname' | 'gender' | 'ageBand' | 'preferredStyle'> {
  station: Station | null;
  /** As typed. */
  interval: string;
  /** "YYYY-MM" in the device's zone. */
  lastCutMonth: string | null;
  lastCutDay: number | null;
}

/** Null unless the text is a whole number of days within the limits. Full-width digits count. */
export function parseInterval(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  const { min, max } = LIMITS.cutIntervalDays;
  return /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max ? Number(digits) : null;
}

export function toFormValues(settings: Settings): MeValues {
  const { nickname, gender, ageBand, preferredStyle, stationName, stationLat, stationLon, lastCutAt } = settings;
  const lastCut = lastCutAt ? moment(lastCutAt) : null;
  const placed = stationName !== null && stationLat !== null && stationLon !== null;
  return {
    nickname,
    gender,
    ageBand,
    preferredStyle,
    station: placed ? { name: stationName, lat: stationLat, lon: stationLon } : null,
    interval: String(settings.cutIntervalDays),
    lastCutMonth: lastCut?.format('YYYY-MM') ?? null,
    lastCutDay: lastCut?.date() ?? null,
  };
}

function toSettings(values: MeValues): Omit<Settings, 'reminderOn'> {
  const { nickname, gender, ageBand, preferredStyle, station, interval, lastCutMonth, lastCutDay } = values;
  // Noon is the same date in most other zones too.
  const lastCut = lastCutMonth && lastCutDay ? moment(lastCutMonth, 'YYYY-MM').date(lastCutDay).hour(12) : null;
  return {
    nickname: nickname.trim(),
    gender,
    ageBand,
    preferredStyle,
    stationName: station?.name ?? null,
    stationLat: station?.lat ?? null,
    stationLon: station?.lon ?? null,
    cutIntervalDays: parseInterval(interval) as number,
    lastCutAt: lastCut?.toISOString() ?? null,
  };
}

/** Only what differs, so that a save keeps a scan's exact time and another device's changes. Takes valid values. */
export function changesIn(values: MeValues, saved: Settings): Partial<Settings> {
  const before: Record<string, unknown> = toSettings(toFormValues(saved));
  return Object.fromEntries(Object.entries(toSettings(values)).filter(([field, value]) => value !== before[field]));
}
