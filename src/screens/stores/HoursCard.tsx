import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  daysOffWithHolidayHours,
  isMonthlyDayOff,
  LAST_WEEK,
  monthlyDaysIn,
  rangesOnDate,
  type Holidays,
  type HoursRange,
  type OpenHours,
} from '#domain/openHours';
import { addDays, weekdayOf } from '#domain/time';
import { WEEKDAYS, type Weekday } from '#domain/vocabulary';
import { makeStyles, space } from '../../components/theme';
import { Card, Text } from '../../components/ui';
import { useWords, type Words } from '../../utils/strings';

const DATES_AHEAD_DAYS = 60;

interface HoursCardProps {
  hours: OpenHours;
  holidays: Holidays;
  today: string;
}

const periodsOf = (ranges: HoursRange[], { t, format }: Words): string[] =>
  ranges.length > 0 ? ranges.map(format.hoursRange) : [t('map.detail.dayOff')];

/** What the coming week does not show: the standing rules, and the dates after it that differ. */
function notesOn(hours: OpenHours, today: string, words: Words): string[] {
  const { t, format } = words;
  const later = (dates: string[]): string[] =>
    dates.filter((date) => date >= addDays(today, WEEKDAYS.length) && date <= addDays(today, DATES_AHEAD_DAYS)).sort();
  const weekday = (day: Weekday): string => format.weekday(WEEKDAYS.indexOf(day));
  const periods = (ranges: HoursRange[]): string => format.list(periodsOf(ranges, words));
  const monthly = monthlyDaysIn(hours.monthlyDaysOff ?? {}).map(({ day, week }) =>
    t(`map.detail.weekOfMonth.${week === LAST_WEEK ? 'last' : (week as 1 | 2 | 3 | 4 | 5)}`, { weekday: weekday(day) }),
  );
  const keptOff = hours.keepDaysOff ? daysOffWithHolidayHours(hours).map(weekday) : [];
  const closed = later(hours.closed);
  const withHours = later(Object.keys(hours.dates ?? {})).filter((date) => !closed.includes(date));
  return [
    hours.lastEntryMinutes && t('map.detail.lastEntry', { count: hours.lastEntryMinutes }),
    hours.holiday && t('map.detail.holidayHours', { hours: periods(hours.holiday) }),
    keptOff.length > 0 && t('map.detail.daysOffKept', { days: format.list(keptOff) }),
    monthly.length > 0 && t('map.detail.monthlyDaysOff', { days: format.list(monthly) }),
    closed.length > 0 && t('map.detail.closedDates', { dates: format.list(closed.map(format.day)) }),
    ...withHours.map((date) =>
      t('map.detail.dateHours', { date: format.day(date), hours: periods(hours.dates![date]!) }),
    ),
  ].filter((note) => typeof note === 'string');
}

/** The coming seven days as they will really be. A day that differs from its weekday says so. */
export function HoursCard({ hours, holidays, today }: HoursCardProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, format } = words;
  const week = WEEKDAYS.map((_, days) => addDays(today, days));
  const notes = notesOn(hours, today, words);

  const hoursOn = (date: string): string =>
    hours.closed.includes(date)
      ? t('map.detail.closedOn', { date: format.day(date) })
      : periodsOf(rangesOnDate(hours, date, holidays), words).join('\n');
  const remarkOn = (date: string): string | false => {
    if (hours.dates?.[date] && !hours.closed.includes(date)) return t('map.detail.ownHours');
    if (isMonthlyDayOff(hours, date)) return t('map.detail.monthlyDayOff');
    return holidays.has(date) && t('map.detail.holiday');
  };

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('map.detail.hours')}
      </Text>
      <View role="list">
        {week.map((date) => {
          const weekday = format.weekday(weekdayOf(date));
          const remark = remarkOn(date);
          const variant = date === today ? 'strong' : 'body';
          return (
            <View key={date} role="listitem" accessible style={styles.day}>
              <View>
                <Text variant={variant}>{date === today ? t('map.detail.today', { weekday }) : weekday}</Text>
                {remark && (
                  <Text variant="caption" color="accent">
                    {remark}
                  </Text>
                )}
              </View>
              <Text variant={variant} style={styles.hours}>
                {hoursOn(date)}
              </Text>
            </View>
          );
        })}
      </View>
      {notes.length > 0 && (
        <Text variant="caption" color="inkSoft">
          {notes.join('\n')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  day: {
    flexDirection: largeText ? 'column' : 'row',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  hours: { flexShrink: 1, textAlign: largeText ? 'left' : 'right', fontVariant: ['tabular-nums'] },
}));
