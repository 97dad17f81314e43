import type { Store } from '#domain/api/stores';
import type { Stopped } from '#domain/entry';
import { isOpenAt, isPastLastEntry, nextOpenChange } from '#domain/openHours';
import { addDays, storeWallClock, toClockTime, type WallClock } from '#domain/time';
import { stopAt, type Moment } from './wait';
import type { Words } from '../strings';

export function shutStateOf(store: Store, { now, holidays }: Moment): 'entryClosed' | 'closed' {
  return isPastLastEntry(store.openHours, storeWallClock(store, now), holidays) ? 'entryClosed' : 'closed';
}

interface Opening {
  isOpen: boolean;
  stop: Stopped | null;
  /** "Open". */
  state: string;
  /** "until 20:00", "last entry 19:40" or "opens 10:00". */
  next: string | null;
  /** The two as one phrase. */
  line: string;
}

/** When the store next starts or stops taking customers. */
function nextChangeOf(store: Store, stop: Stopped | null, { now, holidays }: Moment): WallClock | null {
  const from = storeWallClock(store, stop ? Date.parse(stop.until) : now);
  return stop && isOpenAt(store.openHours, from, holidays) ? from : nextOpenChange(store.openHours, from, holidays);
}

export function openingOf(store: Store, moment: Moment, { t, format }: Words): Opening {
  const { openHours } = store;
  const clock = storeWallClock(store, moment.now);
  const stop = stopAt(store, moment);
  const isOpen = !stop && isOpenAt(openHours, clock, moment.holidays);
  const state = t(`map.hours.state.${stop?.state ?? (isOpen ? 'open' : shutStateOf(store, moment))}`);
  const change = nextChangeOf(store, stop, moment);
  if (!change) {
    const next = isOpen ? t('map.hours.always') : null;
    return { isOpen, stop, state, next, line: next ? t('map.hours.runOn', { state, next }) : state };
  }

  const isTomorrow = change.date === addDays(clock.date, 1);
  const when = isTomorrow ? toClockTime(change.minutes) : format.storeTime(change, clock.date);
  // "Until 01:00" is clear enough in the evening.
  const time =
    isTomorrow && !(isOpen && change.minutes < clock.minutes) ? t('map.hours.tomorrow', { time: when }) : when;
  const event = stop ? 'reopens' : !isOpen ? 'opens' : openHours.lastEntryMinutes ? 'lastEntry' : 'until';
  const next = t(`map.hours.${event}`, { time });
  const line = t(event === 'until' ? 'map.hours.runOn' : 'map.hours.setOff', { state, next });
  return { isOpen, stop, state, next, line };
}
