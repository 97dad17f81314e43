import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { ForecastSlot } from '#domain/api/waits';
import { crowdOf } from '#domain/liveWait';
import { weekdayOf, type WallClock } from '#domain/time';
import { hasPassed, quietestTimes } from '#domain/visitPlan';
import { ForecastChart, type Column } from '../../components/forecast/ForecastChart';
import { QueueCount } from '../../components/forecast/QueueCount';
import { QuietTimes } from '../../components/forecast/QuietTimes';
import { space } from '../../components/theme';
import { Card, EmptyState, RemoteView, Text } from '../../components/ui';
import { useRemote } from '../../store/api/useRemote';
import { useForecastQuery } from '../../store/forecast/endpoints';
import { formatWeekday } from '../../utils/format/storeTime';
import { strings } from '../../utils/strings';

const words = strings.forecast;

interface DayForecastProps {
  store: Store;
  now: WallClock;
  date: string;
  times: string[];
  time: string;
  onChooseTime(time: string): void;
}

export function DayForecast({ store, now, date, times, time, onChooseTime }: DayForecastProps): ReactElement {
  const weekday = weekdayOf(date);
  const forecast = useRemote(useForecastQuery({ storeId: store.id, weekday, today: now.date }));

  const render = (slots: ForecastSlot[]): ReactElement => {
    const columns = times.map((each): Column => ({
      time: each,
      slot: slots.find((slot) => slot.time === each),
      hasPassed: hasPassed(date, each, now),
    }));
    const chosen = slots.find((slot) => slot.time === time);
    const ahead = columns.flatMap((column) => (column.slot && !column.hasPassed ? [column.slot] : []));
    return (
      <>
        <Card>
          {chosen ? (
            <QueueCount
              caption={words.expected(time)}
              waiting={chosen.waiting}
              color="ink"
              crowd={crowdOf(chosen.waiting, store.seats)}
              detail={words.likely(chosen)}
            />
          ) : (
            <View aria-live="polite" style={styles.noEstimate}>
              <Text variant="heading">{words.noEstimate}</Text>
              <Text color="inkSoft">{words.noEstimateWhy}</Text>
            </View>
          )}
          <ForecastChart
            label={words.chart(formatWeekday(weekday))}
            columns={columns}
            chosenTime={time}
            onChoose={onChooseTime}
          />
          <Text variant="caption" color="inkSoft" center>
            {words.basis(formatWeekday(weekday))}
          </Text>
        </Card>
        {ahead.length > 0 && (
          <QuietTimes
            title={columns[0]?.hasPassed ? words.quietestLeft : words.quietest}
            slots={quietestTimes(ahead)}
            chosenTime={time}
            onChoose={onChooseTime}
          />
        )}
      </>
    );
  };

  return (
    <RemoteView
      remote={forecast}
      offlineTitle={words.offlineTitle}
      hideAge={!forecast.failure}
      empty={{
        when: (slots) => !slots.some((slot) => times.includes(slot.time)),
        show: <EmptyState picture="chart-box-outline" title={words.notEnoughTitle} message={words.notEnough} />,
      }}
    >
      {render}
    </RemoteView>
  );
}

// As tall as the count that it stands in for, so that the bars do not move under a finger.
const styles = StyleSheet.create({ noEstimate: { minHeight: 84, justifyContent: 'center', gap: space.xs } });
