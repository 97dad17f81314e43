import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { ForecastSlot } from '#domain/api/waits';
import { describeSlot } from '../../utils/places/waitWords';
import { useWords } from '../../utils/strings';
import { makeStyles, radius, space } from '../theme';
import { Text } from '../ui';

/** So that two people do not fill the width. */
const SHORTEST_SCALE = 6;

interface OutlookBarsProps {
  waitingNow: number;
  slots: ForecastSlot[];
  /** The time that is recommended, if one is. */
  best: string | undefined;
}

/** The count now, and under it the half hours to come, on one scale. */
export function OutlookBars({ waitingNow, slots, best }: OutlookBarsProps): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const scale = Math.max(SHORTEST_SCALE, waitingNow, ...slots.map(({ high }) => high));
  const share = (people: number): DimensionValue => `${(people / scale) * 100}%`;
  const now = { time: t('map.outlook.now'), waiting: waitingNow, low: 0, high: 0 };

  return (
    <View>
      {[now, ...slots].map((slot) => {
        const isBest = slot.time === best;
        const color = isBest ? 'good' : 'ink';
        return (
          <View
            key={slot.time}
            accessible
            role="img"
            aria-label={slot === now ? t('map.outlook.nowSpoken', { count: waitingNow }) : describeSlot(slot, words)}
            style={[styles.row, isBest && styles.bestRow]}
          >
            <Text variant={slot === now || isBest ? 'label' : 'caption'} color={color} style={styles.time}>
              {slot.time}
            </Text>
            <View style={styles.track}>
              <View
                style={[
                  styles.range,
                  isBest && styles.bestRange,
                  { left: share(slot.low), width: share(slot.high - slot.low) },
                ]}
              />
              <View
                style={[
                  styles.bar,
                  slot === now && styles.barNow,
                  isBest && styles.bestBar,
                  { width: share(slot.waiting) },
                ]}
              />
            </View>
            <Text variant="label" color={color} style={styles.count}>
              {t('map.outlook.people', { count: slot.waiting })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark, largeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  bestRow: { backgroundColor: colors.goodSoft },
  time: { minWidth: largeText ? 88 : 48, fontVariant: ['tabular-nums'] },
  count: { minWidth: largeText ? 68 : 36, textAlign: 'right', fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 18, justifyContent: 'center' },
  range: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 2,
    backgroundColor: dark ? colors.line : colors.sunken,
  },
  bestRange: { backgroundColor: colors.good, opacity: 0.2 },
  bar: { height: 8, minWidth: 2, backgroundColor: colors.outline },
  barNow: { backgroundColor: colors.ink },
  bestBar: { backgroundColor: colors.good },
}));
