import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Store } from '#domain/api/stores';
import { makeStyles, space } from '../../components/theme';
import { Badge, Text, Touchable } from '../../components/ui';
import { formatDistance } from '../../utils/format/distance';
import { strings } from '../../utils/strings';
import { openingOf } from './waitStatus';

interface StoreRowProps {
  store: Store;
  metres: number | null;
  now: number;
  /** What the tab says about the store. */
  reading: ReactNode;
  isGoodForYou: boolean;
  onPress(): void;
}

export function StoreRow({ store, metres, now, reading, isGoodForYou, onPress }: StoreRowProps): ReactElement {
  const styles = useStyles();
  const { isOpen, state, next } = openingOf(store, now);
  const distance = metres === null ? null : formatDistance(metres);
  const hours = [state, next].filter(Boolean).join(isOpen ? ' ' : ', ');
  return (
    <Touchable testID="store-row" onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {store.name}
        </Text>
        <Text variant="caption" color={isOpen ? 'good' : 'inkSoft'}>
          {distance && <Text variant="caption">{distance} · </Text>}
          {hours}
        </Text>
        {!!store.address && (
          <Text variant="caption" color="inkSoft" numberOfLines={1}>
            {store.address}
          </Text>
        )}
        {isGoodForYou && <Badge tone="good" icon="thumb-up" label={strings.map.goodForYou} />}
      </View>
      <View style={styles.reading}>{reading}</View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  row: {
    flexDirection: largeText ? 'column' : 'row',
    gap: largeText ? space.xs : space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  words: { flex: largeText ? undefined : 1, gap: 2 },
  reading: largeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm }
    : { maxWidth: 112, flexShrink: 0, alignItems: 'flex-end', justifyContent: 'center' },
}));
