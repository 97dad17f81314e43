import moment from 'moment-timezone';
import { wallClockAt, type WallClock, type ZoneOffsets } from '#domain/time';

/** IANA keeps these for old software. People write them for New York and Denver, but they have no daylight saving. */
const MISLEADING_NAMES = /^(EST|MST)$/i;

/** The IANA spelling of a zone name given in any case, or undefined when there is no such zone. */
export function canonicalZoneName(name: string): string | undefined {
  if (MISLEADING_NAMES.test(name)) return undefined;
  zoneNames ??= new Map(moment.tz.names().map((known) => [known.toLowerCase(), known]));
  return zoneNames.get(name.toLowerCase());
}
let zoneNames: Map<string, string> | undefined;

const zones = new Map<string, moment.MomentZone>();

function zoneNamed(name: string): moment.MomentZone {
  let zone = zones.get(name);
  if (!zone) {
    zone = moment.tz.zone(name) ?? undefined;
    if (!zone) throw new Error(`Unknown time zone ${name}`);
    zones.set(name, zone);
  }
  return zone;
}

/** Minutes ahead of UTC. moment-timezone counts them the other way round. */
export function utcOffsetIn(timeZone: string, atMs: number): number {
  return 0 - Math.round(zoneNamed(timeZone).utcOffset(atMs));
}

export function wallClockIn(timeZone: string, atMs: number): WallClock {
  return wallClockAt(atMs, utcOffsetIn(timeZone, atMs));
}

/** `minutes` may pass 24 hours. */
export function instantIn(timeZone: string, { date, minutes }: WallClock): Date {
  const wallTime = moment.utc(date).add(minutes, 'minutes').format('YYYY-MM-DD HH:mm');
  return moment.tz(wallTime, timeZone).toDate();
}

/** "YYYY-MM". */
export function monthIn(timeZone: string, atMs: number): string {
  return wallClockIn(timeZone, atMs).date.slice(0, 7);
}

export function zoneOffsetsAt(timeZone: string, atMs: number): ZoneOffsets {
  const change = zoneNamed(timeZone).untils.find((until) => until > atMs && Number.isFinite(until));
  return {
    utcOffsetMinutes: utcOffsetIn(timeZone, atMs),
    nextOffset: change
      ? { from: new Date(change).toISOString(), utcOffsetMinutes: utcOffsetIn(timeZone, change) }
      : null,
  };
}
