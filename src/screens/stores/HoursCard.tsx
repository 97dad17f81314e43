import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OpenHours } from '#domain/openHours';
import { addDays, weekdayOf } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import { makeStyles, space } from '../../components/theme';
import { Card, Text } from '../../components/ui';
import { formatHoursRange, formatStoreDate, formatWeekday } from '../../utils/format/storeTime';
import { strings } from '../../utils/strings';

const CLOSED_DATES_AHEAD_DAYS = 60;

/** The coming seven days as they will really be, closed dates included. */
export function HoursCard({ hours, today }: { hours: OpenHours; today: string }): ReactElement {
  const styles = useStyles();
  const words = strings.map.detail;
  const week = WEEKDAYS.map((_, days) => addDays(today, days));
  const closedLater = hours.closed
    .filter((date) => date >= addDays(today, week.length) && date <= addDays(today, CLOSED_DATES_AHEAD_DAYS))
    .sort();

  const hoursOn = (date: string): string => {
    if (hours.closed.includes(date)) return strings.forecast.closedTitle(formatStoreDate(date));
    return hours.weekly[WEEKDAYS[weekdayOf(date)]!].map(formatHoursRange).join('\n') || strings.map.wait.closed;
  };

  return (
    <Card>
      <Text variant="heading" role="heading">
        {words.hours}
      </Text>
      <View role="list">
        {week.map((date) => {
          const weekday = formatWeekday(weekdayOf(date));
          const variant = date === today ? 'strong' : 'body';
          return (
            <View key={date} role="listitem" accessible style={styles.day}>
              <Text variant={variant}>{date === today ? words.today(weekday) : weekday}</Text>
              <Text variant={variant} style={styles.hours}>
                {hoursOn(date)}
              </Text>
            </View>
          );
        })}
      </View>
      {closedLater.length > 0 && (
        <Text variant="caption" color="inkSoft">
          {words.closedDates(closedLater.map(formatStoreDate).join(', '))}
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
