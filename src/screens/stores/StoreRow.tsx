import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { storeAddress, storeName } from '#domain/storeNames';
import { stopIconOf } from '../../components/forecast/stopIcons';
import { makeStyles, space } from '../../components/theme';
import { Badge, Text, Touchable } from '../../components/ui';
import { useAppSelector } from '../../store/hooks';
import { selectStarredId } from '../../store/stores/starSlice';
import type { ListedStore } from '../../utils/places/storeOrder';
import type { Moment } from '../../utils/places/wait';
import { useWords } from '../../utils/strings';
import { openingOf } from '../../utils/places/opening';

interface StoreRowProps extends ListedStore {
  moment: Moment;
  /** What the tab says about the store. */
  reading: ReactNode;
  isGoodForYou: boolean;
  onPress(): void;
}

export function StoreRow({ store, metres, trip, moment, reading, isGoodForYou, onPress }: StoreRowProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t, format, language } = words;
  const isStarred = useAppSelector(selectStarredId) === store.id;
  const { isOpen, stop, line } = openingOf(store, moment, words);
  const { walkMinutes = null, startMinutes = null } = trip ?? {};
  const distance =
    walkMinutes !== null ? t('map.soonest.walk', { minutes: walkMinutes }) : metres !== null && format.distance(metres);
  const address = storeAddress(store, language);
  return (
    <Touchable testID="store-row" onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {storeName(store, language)}
        </Text>
        <Text variant="caption" color={isOpen ? 'good' : stop ? 'accent' : 'inkSoft'}>
          {distance && <Text variant="caption">{distance} · </Text>}
          {line}
        </Text>
        {walkMinutes !== null && startMinutes !== null ? (
          <Text variant="label">{t('map.soonest.start', { minutes: startMinutes })}</Text>
        ) : (
          !!address && (
            <Text variant="caption" color="inkSoft" numberOfLines={1}>
              {address}
            </Text>
          )
        )}
        {(stop?.reason || isStarred || isGoodForYou) && (
          <View style={styles.badges}>
            {stop?.reason && <Badge tone="error" icon={stopIconOf(stop)} label={t(`map.stop.reason.${stop.reason}`)} />}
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
