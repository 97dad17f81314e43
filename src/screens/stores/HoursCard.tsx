import type { ReactElement } from 'react';
import { View } from 'react-native';
import { rangesOnDate, type Holidays, type HoursRange, type OpenHours } from '#domain/openHours';
import { addDays, weekdayOf } from '#domain/time';
import { WEEKDAYS } from '#domain/vocabulary';
import { makeStyles, space } from '../../components/theme';
import { Card, Text } from '../../components/ui';
import { useWords } from '../../utils/strings';

const CLOSED_DATES_AHEAD_DAYS = 60;

interface HoursCardProps {
  hours: OpenHours;
  holidays: Holidays;
  today: string;
}

/** The coming seven days as they will really be, closed dates and holidays included. */
export function HoursCard({ hours, holidays, today }: HoursCardProps): ReactElement {
  const styles = useStyles();
  const { t, format } = useWords();
  const week = WEEKDAYS.map((_, days) => addDays(today, days));
  const closedLater = hours.closed
    .filter((date) => date >= addDays(today, week.length) && date <= addDays(today, CLOSED_DATES_AHEAD_DAYS))
    .sort();

  const periodsOf = (ranges: HoursRange[]): string[] =>
    ranges.length > 0 ? ranges.map(format.hoursRange) : [t('map.detail.dayOff')];
  const hoursOn = (date: string): string =>
    hours.closed.includes(date)
      ? t('map.detail.closedOn', { date: format.day(date) })
      : periodsOf(rangesOnDate(hours, date, holidays)).join('\n');
  const notes = [
    hours.lastEntryMinutes && t('map.detail.lastEntry', { count: hours.lastEntryMinutes }),
    hours.holiday && t('map.detail.holidayHours', { hours: format.list(periodsOf(hours.holiday)) }),
    closedLater.length > 0 && t('map.detail.closedDates', { dates: format.list(closedLater.map(format.day)) }),
  ].filter(Boolean);

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('map.detail.hours')}
      </Text>
      <View role="list">
        {week.map((date) => {
          const weekday = format.weekday(weekdayOf(date));
          const variant = date === today ? 'strong' : 'body';
          return (
            <View key={date} role="listitem" accessible style={styles.day}>
              <View>
                <Text variant={variant}>{date === today ? t('map.detail.today', { weekday }) : weekday}</Text>
                {holidays.has(date) && (
                  <Text variant="caption" color="accent">
                    {t('map.detail.holiday')}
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
