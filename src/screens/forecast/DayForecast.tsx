import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import type { Forecast } from '#domain/api/waits';
import { crowdOf } from '#domain/liveWait';
import { weekdayOf } from '#domain/time';
import { ForecastChart, type Column } from '../../components/forecast/ForecastChart';
import { QueueCount } from '../../components/forecast/QueueCount';
import { QuietTimes } from '../../components/forecast/QuietTimes';
import { space } from '../../components/theme';
import { Card, EmptyState, RemoteView, Text } from '../../components/ui';
import { useForecast } from '../../store/forecast/useForecast';
import { quietestTimes, type VisitSlot } from '../../utils/places/visitPlan';
import { describeRange } from '../../utils/places/waitWords';
import { useWords } from '../../utils/strings';

const FULL_HISTORY_WEEKS = 8;

interface DayForecastProps {
  store: Store;
  today: string;
  date: string;
  slots: VisitSlot[];
  chosen: VisitSlot;
  /** Entry is stopped or nobody is cutting, so no time of this day is called quiet. */
  isDisrupted: boolean;
  onChoose(time: string): void;
}

export function DayForecast(props: DayForecastProps): ReactElement {
  const { store, today, date, slots, chosen, isDisrupted, onChoose } = props;
  const words = useWords();
  const { t, format } = words;
  const forecast = useForecast({ storeId: store.id, weekday: weekdayOf(date), today });
  const weekday = format.weekday(weekdayOf(date));

  const render = ({ slots: estimates, weeks }: Forecast): ReactElement => {
    const columns = slots.map((slot): Column => ({
      ...slot,
      estimate: estimates.find(({ time }) => time === slot.time),
    }));
    const expected = estimates.find(({ time }) => time === chosen.time);
    const ahead = columns.flatMap(({ estimate, from, state }) =>
      estimate && state === 'ahead' ? { ...estimate, from } : [],
    );
    const quietest = quietestTimes(ahead, store.seats);
    return (
      <>
        <Card>
          {expected ? (
            <QueueCount
              caption={
                chosen.state === 'running' ? t('forecast.expectedNow') : t('forecast.expected', { time: chosen.from })
              }
              figure={t('map.wait.people', { count: expected.waiting })}
              color="ink"
              crowd={isDisrupted ? null : crowdOf(expected.waiting, store.seats)}
              detail={t('forecast.likely', { range: describeRange(expected, words) })}
            />
          ) : (
            <View aria-live="polite" style={styles.noEstimate}>
              <Text variant="heading">{t('forecast.noEstimate')}</Text>
              <Text color="inkSoft">{t('forecast.noEstimateWhy')}</Text>
            </View>
          )}
          <ForecastChart
            label={t('forecast.chart', { weekday })}
            columns={columns}
            chosenTime={chosen.time}
            onChoose={onChoose}
          />
          <Text variant="caption" color="inkSoft" center>
            {t(weeks < FULL_HISTORY_WEEKS ? 'forecast.basisWithGaps' : 'forecast.basis', { weeks, weekday })}
          </Text>
        </Card>
        {quietest.length > 0 && !isDisrupted && (
          <QuietTimes
            title={t(slots[0]?.state === 'ahead' ? 'forecast.quietest' : 'forecast.quietestLeft')}
            times={quietest.map((slot) => ({ ...slot, crowd: crowdOf(slot.waiting, store.seats) }))}
            chosenTime={chosen.time}
            onChoose={onChoose}
          />
        )}
      </>
    );
  };

  return (
    <RemoteView
      remote={forecast}
      offlineTitle={t('forecast.offlineTitle')}
      hideAge={!forecast.failure}
      empty={{
        when: (data) => !data.slots.some((estimate) => slots.some(({ time }) => time === estimate.time)),
        show: (
          <EmptyState
            picture="chart-box-outline"
            title={t('forecast.notEnoughTitle')}
            message={t('forecast.notEnough')}
          />
        ),
      }}
    >
      {render}
    </RemoteView>
  );
}

// As tall as the count that it stands in for, so that the bars do not move under a finger.
const styles = StyleSheet.create({ noEstimate: { minHeight: 118, justifyContent: 'center', gap: space.xs } });
