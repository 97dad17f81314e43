import type { Store } from '#domain/api/stores';
import { isOpenAt, isPastLastEntry, nextOpenChange, type Holidays } from '#domain/openHours';
import { addDays, storeWallClock, toClockTime } from '#domain/time';
import type { Words } from '../../utils/strings';

interface Moment {
  now: number;
  holidays: Holidays;
}

export function shutStateOf(store: Store, { now, holidays }: Moment): 'entryClosed' | 'closed' {
  return isPastLastEntry(store.openHours, storeWallClock(store, now), holidays) ? 'entryClosed' : 'closed';
}

interface Opening {
  isOpen: boolean;
  /** "Open". */
  state: string;
  /** "until 20:00", "last entry 19:40" or "opens 10:00". */
  next: string | null;
  /** The two as one phrase. */
  line: string;
}

export function openingOf(store: Store, moment: Moment, { t, format }: Words): Opening {
  const { openHours } = store;
  const clock = storeWallClock(store, moment.now);
  const isOpen = isOpenAt(openHours, clock, moment.holidays);
  const state = t(`map.hours.state.${isOpen ? 'open' : shutStateOf(store, moment)}`);
  const change = nextOpenChange(openHours, clock, moment.holidays);
  if (!change) {
    const next = isOpen ? t('map.hours.always') : null;
    return { isOpen, state, next, line: next ? t('map.hours.runOn', { state, next }) : state };
  }

  const isTomorrow = change.date === addDays(clock.date, 1);
  const when = isTomorrow ? toClockTime(change.minutes) : format.storeTime(change, clock.date);
  // "Until 01:00" is clear enough in the evening.
  const time =
    isTomorrow && !(isOpen && change.minutes < clock.minutes) ? t('map.hours.tomorrow', { time: when }) : when;
  const event = !isOpen ? 'opens' : openHours.lastEntryMinutes ? 'lastEntry' : 'until';
  const next = t(`map.hours.${event}`, { time });
  return { isOpen, state, next, line: t(event === 'until' ? 'map.hours.runOn' : 'map.hours.setOff', { state, next }) };
}
