import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { MINUTE_MS, storeWallClock, weekdayOf } from '#domain/time';
import { makeStyles, space } from '../../components/theme';
import { Button, EmptyState, Notice, Select, type Option } from '../../components/ui';
import { useServerNow } from '../../store/clock/serverNow';
import { useAppSelector } from '../../store/hooks';
import { selectHolidayCopy, selectHolidays } from '../../store/stores/slice';
import {
  isStillPossible,
  nextOpenDate,
  plannableDates,
  planVisit,
  visitSlotsOn,
  type StoreCalendar,
  type Wish,
} from '../../utils/places/visitPlan';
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
  const now = storeWallClock(store, useServerNow(MINUTE_MS));
  const calendar = { hours: store.openHours, holidays: useAppSelector(selectHolidays), now };
  const { date, slots, chosen } = planVisit(calendar, wish);
  const holiday = useAppSelector(selectHolidayCopy)?.data.find((each) => each.date === date);
  const nextOpen = !chosen && nextOpenDate(calendar, date);

  const change = (changes: Wish): void => {
    onAct();
    setWish({ ...wish, ...changes });
  };
  const chooseTime = (time: string): void => change({ date, time });
  const day = { date: format.day(date), weekday: format.weekday(weekdayOf(date)) };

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
      {chosen && holiday && (
        <Notice
          tone="warn"
          icon="calendar-star"
          message={
            holiday.name ? t('forecast.namedHoliday', { ...day, name: holiday.name }) : t('forecast.holiday', day)
          }
        />
      )}
      {chosen ? (
        <DayForecast store={store} today={now.date} date={date} slots={slots} chosen={chosen} onChoose={chooseTime} />
      ) : (
        <EmptyState
          picture="door-closed"
          title={slots.length > 0 ? t('forecast.overTitle') : t('forecast.closedTitle', { date: day.date })}
          message={t('forecast.closed')}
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
