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
import type { Reading } from './StoreRow';
import { waitPinOf } from './waitStatus';

const COUNT_COLORS = { quiet: 'good', moderate: 'ink', busy: 'accent', stale: 'warn' } as const;

export function StoresMapScreen(): ReactElement {
  const counts = useLiveCounts(useIsFocused());
  const now = useServerNow(LIVE_POLL_MS);
  const { largeText } = useTheme();
  return (
    <StoreFinder
      remote={counts}
      missing={strings.map.countsFailed}
      now={now}
      pinOf={(store) => waitPinOf(store, counts.data?.[store.id], now)}
      readingOf={(store) => readingOf(store, counts.data?.[store.id], now, largeText)}
    />
  );
}

function readingOf(store: Store, count: StoreCount | undefined, now: number, largeText: boolean): Reading {
  const { look, text, says } = waitPinOf(store, count, now);
  // The row's opening hours already say so.
  if (look === 'closed') return { says: '', view: null };
  if (!count || look === 'unknown') {
    return {
      says,
      view: (
        <Text variant="caption" color="inkSoft">
          {says}
        </Text>
      ),
    };
  }
  const age = formatAge(now - Date.parse(count.updatedAt));
  const color = COUNT_COLORS[look];
  return {
    says: `${says}, ${age}`,
    view: (
      <>
        <View style={styles.count}>
          <Text variant="title" color={color}>
            {text}
          </Text>
          <Text variant="label" color={color}>
            {strings.map.wait.unit}
          </Text>
        </View>
        <Text variant="caption" color={look === 'stale' ? 'warn' : 'inkSoft'} style={!largeText && styles.age}>
          {look === 'stale' ? `${age}, ${strings.map.wait.stale}` : age}
        </Text>
      </>
    ),
  };
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  age: { textAlign: 'right' },
});
