import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { crowdOf, isStale } from '#domain/liveWait';
import { storeWallClock } from '#domain/time';
import { QueueCount } from '../../components/forecast/QueueCount';
import { makeStyles, space } from '../../components/theme';
import { Badge, Card, Text } from '../../components/ui';
import type { StoreCount } from '../../store/stores/endpoints';
import { formatAge } from '../../utils/format/age';
import { formatStoreTime } from '../../utils/format/storeTime';
import { strings } from '../../utils/strings';
import { openingOf } from './waitStatus';

interface LiveCountCardProps {
  store: Store;
  count: StoreCount | undefined;
  /** False until counts have loaded, when a missing one does not mean that there is none. */
  isKnown: boolean;
  now: number;
}

export function LiveCountCard({ store, count, isKnown, now }: LiveCountCardProps): ReactElement {
  const styles = useStyles();
  const { isOpen, state, next } = openingOf(store, now);
  return (
    <Card>
      <View style={styles.opening}>
        <Badge tone={isOpen ? 'good' : 'error'} icon={isOpen ? 'door-open' : 'door-closed'} label={state} />
        {next && (
          <Text color="inkSoft" style={styles.wraps}>
            {next}
          </Text>
        )}
      </View>
      {count ? (
        <Count store={store} count={count} isOpen={isOpen} now={now} />
      ) : (
        <Text variant="heading" color="inkSoft">
          {isKnown ? strings.map.wait.none : strings.map.wait.unknown}
        </Text>
      )}
    </Card>
  );
}

function Count(props: { store: Store; count: StoreCount; isOpen: boolean; now: number }): ReactElement {
  const { store, count, isOpen, now } = props;
  const styles = useStyles();
  const words = strings.map.detail;
  const countedAt = Date.parse(count.updatedAt);
  const time = formatStoreTime(storeWallClock(store, countedAt), storeWallClock(store, now).date);
  const mayBeWrong = isStale(count.updatedAt, now);
  const isLive = isOpen && !mayBeWrong;
  return (
    <>
      <QueueCount
        caption={isLive ? words.live : words.lastCount}
        waiting={count.waiting}
        color={isLive ? 'ink' : 'inkSoft'}
        crowd={isLive ? crowdOf(count.waiting, store.seats) : null}
      />
      <View style={styles.age}>
        <Text variant="caption" color="inkSoft" style={styles.wraps}>
          {words.updated(time, formatAge(now - countedAt))}
        </Text>
        {mayBeWrong && <Badge tone="warn" icon="clock-alert-outline" label={strings.map.wait.stale} />}
      </View>
    </>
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
