import { useIsFocused } from '@react-navigation/native';
import max from 'lodash/max';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { storeWallClock, weekdayOf } from '#domain/time';
import { stopIconOf } from '../../components/forecast/stopIcons';
import { makeStyles, space } from '../../components/theme';
import { Button, EmptyState, Notice, Select, type Option } from '../../components/ui';
import { useHolidayName, useQueues } from '../../store/stores/hooks';
import { openingOf } from '../../utils/places/opening';
import {
  isStillPossible,
  nextOpenDate,
  plannableDates,
  planVisit,
  visitSlotsOn,
  type StoreCalendar,
  type Wish,
} from '../../utils/places/visitPlan';
import { waitAt } from '../../utils/places/wait';
import { useWords, type Words } from '../../utils/strings';
import { DayForecast } from './DayForecast';

function dateOptions(calendar: StoreCalendar, { t, format }: Words): Option<string>[] {
  return plannableDates(calendar.now.date).map((date, days) => {
    const notes = [
      [t('forecast.today'), t('forecast.tomorrow')][days],
      calendar.holidays.has(date) && t('map.detail.holiday'),
      !visitSlotsOn(date, calendar).some(isStillPossible) && t('forecast.noTime'),
    ];
    return { value: date, label: format.day(date), detail: notes.filter(Boolean).join(' · ') };
  });
}

/** The wished date and time outlive a change of store, so that stores can be compared. */
export function Planner({ store, onAct }: { store: Store; onAct(): void }): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, format } = words;
  const [wish, setWish] = useState<Wish>({});
  const { queues } = useQueues(useIsFocused());
  const now = storeWallClock(store, queues.now);
  const { stop, line } = openingOf(store, queues, words);
  const stoppedUntil = stop ? storeWallClock(store, Date.parse(stop.until)) : undefined;
  const calendar = { hours: store.openHours, holidays: queues.holidays, now, stoppedUntil };
  // A stop is news, so it does not pass on to the next open day unasked.
  const { date, slots, chosen } = planVisit(calendar, stop ? { ...wish, date: max([wish.date, now.date]) } : wish);
  const holiday = useHolidayName(date);
  const wait = waitAt(store, queues);
  const todaysStop = date === now.date ? stop : null;
  const isNobodyCutting = date === now.date && wait.standing === 'live' && !wait.crowd;
  const nextOpen = !chosen && nextOpenDate(calendar, date);

  const change = (changes: Wish): void => {
    onAct();
    setWish({ ...wish, ...changes });
  };
  // With no time, the plan follows the clock, so Now stays Now.
  const chooseTime = (time: string): void =>
    change({ date, time: slots.find((slot) => slot.time === time)?.state === 'running' ? undefined : time });
  const day = { date: format.day(date), weekday: format.weekday(weekdayOf(date)) };
  const reason = todaysStop?.reason && t(`map.stop.reason.${todaysStop.reason}`);
  const closedTitle = (): string => {
    if (todaysStop) return t(`map.hours.state.${todaysStop.state}`);
    if (slots.length > 0) return t('forecast.overTitle');
    if (holiday === undefined) return t('forecast.closedTitle', day);
    return t('forecast.holidayTitle', { date: day.date, holiday: holiday || t('map.detail.holiday') });
  };

  return (
    <>
      <View style={styles.when}>
        <Select
          label={t('forecast.date')}
          options={dateOptions(calendar, words)}
          value={date}
          onChange={(next) => change({ date: next })}
          style={styles.date}
        />
        <Select
          label={t('forecast.time')}
          searchable={false}
          disabled={!chosen}
          placeholder={t('forecast.noTime')}
          options={slots
            .filter(isStillPossible)
            .map(({ time, from, state }) => ({ value: time, label: state === 'running' ? t('forecast.now') : from }))}
          value={chosen?.time}
          onChange={chooseTime}
          style={styles.time}
        />
      </View>
      {chosen && todaysStop && (
        <Notice
          tone="error"
          icon={stopIconOf(todaysStop)}
          message={reason ? t('forecast.stopped', { line, reason }) : line}
        />
      )}
      {isNobodyCutting && <Notice tone="warn" message={t('map.wait.nobodyCutting')} />}
      {chosen && holiday !== undefined && (
        <Notice
          tone="warn"
          icon="calendar-star"
          message={holiday ? t('forecast.namedHoliday', { ...day, name: holiday }) : t('forecast.holiday', day)}
        />
      )}
      {chosen ? (
        <DayForecast
          {...{ store, date, slots, chosen }}
          isDisrupted={isNobodyCutting || todaysStop !== null}
          today={now.date}
          onChoose={chooseTime}
        />
      ) : (
        <EmptyState
          picture={todaysStop ? stopIconOf(todaysStop) : 'door-closed'}
          title={closedTitle()}
          message={reason ? t('forecast.closedBecause', { reason }) : t('forecast.closed')}
        >
          {nextOpen && (
            <Button
              label={t('forecast.nextOpen', { date: format.day(nextOpen) })}
              onPress={() => change({ date: nextOpen })}
            />
          )}
        </EmptyState>
      )}
    </>
  );
}

const useStyles = makeStyles(({ largeText }) => ({
  when: { flexDirection: largeText ? 'column' : 'row', gap: space.sm, marginTop: -space.sm },
  date: largeText ? {} : { flex: 3 },
  time: largeText ? {} : { flex: 2 },
}));
