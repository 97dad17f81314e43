import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { storeAddress, storeName } from '#domain/storeNames';
import { makeStyles, space } from '../../components/theme';
import { Badge, Text, Touchable } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectHolidays } from '../../store/stores/slice';
import { selectStarredId } from '../../store/stores/starSlice';
import type { ListedStore } from '../../utils/places/storeOrder';
import { useWords } from '../../utils/strings';
import { openingOf } from './opening';

interface StoreRowProps extends ListedStore {
  now: number;
  /** What the tab says about the store. */
  reading: ReactNode;
  isGoodForYou: boolean;
  onPress(): void;
}

export function StoreRow({ store, metres, trip, now, reading, isGoodForYou, onPress }: StoreRowProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, format, language } = words;
  const isStarred = useAppSelector(selectStarredId) === store.id;
  const { isOpen, line } = openingOf(store, { now, holidays: useAppSelector(selectHolidays) }, words);
  const { walkMinutes = null, waitMinutes = null } = trip ?? {};
  const distance =
    walkMinutes !== null ? t('map.soonest.walk', { minutes: walkMinutes }) : metres !== null && format.distance(metres);
  const address = storeAddress(store, language);
  return (
    <Touchable testID="store-row" onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {storeName(store, language)}
        </Text>
        <Text variant="caption" color={isOpen ? 'good' : 'inkSoft'}>
          {distance && <Text variant="caption">{distance} · </Text>}
          {line}
        </Text>
        {walkMinutes !== null && waitMinutes !== null ? (
          <Text variant="label">{t('map.soonest.start', { minutes: walkMinutes + waitMinutes })}</Text>
        ) : (
          !!address && (
            <Text variant="caption" color="inkSoft" numberOfLines={1}>
              {address}
            </Text>
          )
        )}
        {(isStarred || isGoodForYou) && (
          <View style={styles.badges}>
            {isStarred && <Badge icon="star" label={t('map.star.starred')} />}
            {isGoodForYou && <Badge tone="good" icon="thumb-up" label={t('map.goodForYou')} />}
          </View>
        )}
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
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  reading: largeText
    ? { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm }
    : { maxWidth: '50%', flexShrink: 0, alignItems: 'flex-end', justifyContent: 'center' },
}));
