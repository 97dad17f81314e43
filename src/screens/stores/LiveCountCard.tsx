import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { isStale } from '#domain/liveWait';
import { rangesOnDate } from '#domain/openHours';
import { storeWallClock } from '#domain/time';
import { QueueCount } from '../../components/forecast/QueueCount';
import { makeStyles, space } from '../../components/theme';
import { Badge, Card, Notice, Text } from '../../components/ui';
import { useHolidayName } from '../../store/stores/hooks';
import type { LiveWait, Queues, StoreCount, Wait } from '../../utils/places/wait';
import { describeMinutes } from '../../utils/places/waitWords';
import { useWords } from '../../utils/strings';
import { openingOf } from '../../utils/places/opening';

export function LiveCountCard({ store, wait, queues }: { store: Store; wait: Wait; queues: Queues }): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const { isOpen, stop, state, next } = openingOf(store, queues, words);
  const today = storeWallClock(store, queues.now).date;
  const holiday = useHolidayName(today);
  const isDayOff = wait.standing === 'closed' && rangesOnDate(store.openHours, today, queues.holidays).length === 0;
  const why = stop?.reason
    ? t(`map.stop.reason.${stop.reason}`)
    : isDayOff && holiday && t('map.detail.closedFor', { holiday });
  return (
    <Card>
      <View style={styles.opening}>
        <Badge tone={isOpen ? 'good' : 'error'} icon={isOpen ? 'door-open' : 'door-closed'} label={state} />
        {why && (
          <Text variant="strong" style={styles.wraps}>
            {why}
          </Text>
        )}
        {next && (
          <Text color="inkSoft" style={styles.wraps}>
            {next}
          </Text>
        )}
      </View>
      {wait.standing === 'live' ? (
        <WaitNow wait={wait} />
      ) : wait.count ? (
        <QueueCount
          caption={t('map.detail.lastCount')}
          figure={t('map.wait.people', { count: wait.count.waiting })}
          color="inkSoft"
          crowd={null}
          detail={wait.standing === 'beforeOpening' ? t('map.wait.noneSinceOpening') : undefined}
        />
      ) : (
        <Text variant="heading" color="inkSoft">
          {/* Until counts have loaded, a missing one does not mean that there is none. */}
          {t(queues.counts ? 'map.wait.none' : 'map.wait.unknown')}
        </Text>
      )}
      {wait.standing === 'live' && !wait.crowd && <Notice tone="warn" message={t('map.wait.nobodyCutting')} />}
      {wait.standing === 'live' && wait.mayEndEarly && <Notice tone="warn" message={t('map.detail.mayEndEarly')} />}
      {wait.count && <CountAge store={store} count={wait.count} now={queues.now} />}
    </Card>
  );
}

function WaitNow({ wait: { count, crowd, minutes } }: { wait: LiveWait }): ReactElement {
  const words = useWords();
  const { t } = words;
  const people = t('map.wait.people', { count: count.waiting });
  return (
    <QueueCount
      caption={t(minutes ? 'map.detail.waitNow' : 'map.detail.live')}
      figure={minutes ? describeMinutes(minutes, words) : people}
      beside={minutes ? people : undefined}
      color="ink"
      crowd={crowd}
      detail={count.cutting ? t('map.wait.cutting', { count: count.cutting }) : undefined}
    />
  );
}

function CountAge({ store, count, now }: { store: Store; count: StoreCount; now: number }): ReactElement {
  const styles = useStyles();
  const { t, format } = useWords();
  const countedAt = Date.parse(count.updatedAt);
  const time = format.storeTime(storeWallClock(store, countedAt), storeWallClock(store, now).date);
  return (
    <View style={styles.age}>
      <Text variant="caption" color="inkSoft" style={styles.wraps}>
        {t('map.detail.updated', { time, age: format.age(now - countedAt) })}
      </Text>
      {isStale(count.updatedAt, now) && <Badge tone="warn" icon="clock-alert-outline" label={t('map.wait.stale')} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const line = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm } as const;
  return {
    opening: { ...line, paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
    age: line,
    wraps: { flexShrink: 1 },
  };
});
