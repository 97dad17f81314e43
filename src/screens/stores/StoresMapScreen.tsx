import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { space, useTheme } from '../../components/theme';
import { Text } from '../../components/ui';
import { useServerNow } from '../../store/clock/serverNow';
import type { StoreCount } from '../../store/stores/endpoints';
import { LIVE_POLL_MS, useLiveCounts } from '../../store/stores/hooks';
import { formatAge } from '../../utils/format/age';
import { strings } from '../../utils/strings';
import { StoreFinder } from './StoreFinder';
import { waitLookOf, waitPinOf } from './waitStatus';

const COUNT_COLORS = { quiet: 'good', moderate: 'ink', busy: 'accent', stale: 'warn' } as const;

export function StoresMapScreen(): ReactElement {
  const counts = useLiveCounts(useIsFocused());
  const now = useServerNow(LIVE_POLL_MS);
  return (
    <StoreFinder
      remote={counts}
      missing={strings.map.countsFailed}
      now={now}
      pinOf={(store) => waitPinOf(store, counts.data?.[store.id], now)}
      readingOf={(store) => <WaitReading store={store} count={counts.data?.[store.id]} now={now} />}
    />
  );
}

function WaitReading({ store, count, now }: { store: Store; count?: StoreCount; now: number }): ReactElement | null {
  const { largeText } = useTheme();
  const look = waitLookOf(store, count, now);
  const words = strings.map.wait;
  // The row's opening hours already say so.
  if (look === 'closed') return null;
  if (!count || look === 'unknown') {
    return (
      <Text variant="caption" color="inkSoft">
        {words.unknown}
      </Text>
    );
  }
  const age = formatAge(now - Date.parse(count.updatedAt));
  return (
    <>
      <View style={styles.count}>
        <Text variant="title" color={COUNT_COLORS[look]}>
          {count.waiting}
        </Text>
        <Text variant="label" color={COUNT_COLORS[look]}>
          {words.unit}
        </Text>
      </View>
      <Text
        variant="caption"
        color={look === 'stale' ? 'warn' : 'inkSoft'}
        style={largeText ? styles.wraps : styles.age}
      >
        {look === 'stale' ? `${age}, ${words.stale}` : age}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  age: { textAlign: 'right' },
});
