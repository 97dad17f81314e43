import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useWords } from '../../utils/strings';
import { makeStyles, radius, space } from '../theme';
import { Icon } from '../ui';
import { Confetti } from './Confetti';
import { keyframes, MOTION_MS, useEntrance } from './useEntrance';

const STAMP_SIZE = 72;
const TILTS = [-12, 7, -4, 14, -8];

/** Long enough for the screen to have slid in. */
const LANDING_DELAY_MS = 350;
export const LANDED_AFTER_MS = LANDING_DELAY_MS + MOTION_MS;

function Stamp({ index, lands }: { index: number; lands: boolean }): ReactElement {
  const styles = useStyles();
  const progress = useEntrance(lands, LANDING_DELAY_MS);
  const motion = {
    opacity: keyframes(progress, [0, 1, 1, 1]),
    transform: [{ scale: keyframes(progress, [2.6, 1.9, 0.86, 1]) }, { rotate: `${TILTS[index % TILTS.length]}deg` }],
  };
  return (
    <>
      <Animated.View style={[styles.disc, styles.stamp, motion]}>
        <View style={styles.ring}>
          <Icon name="content-cut" size={32} color="accent" />
        </View>
      </Animated.View>
      {lands && <Confetti reach={STAMP_SIZE} delay={LANDED_AFTER_MS - MOTION_MS / 3} />}
    </>
  );
}

/** It has no empty places after the first, since more stamps earn no reward and no better chance. */
export function StampGrid({ count, lastLands }: { count: number; lastLands: boolean }): ReactElement {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('survey.home.stampCount', { count })} style={styles.grid}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.place}>
          <Stamp index={index} lands={lastLands && index === count - 1} />
        </View>
      ))}
      {count === 0 && (
        <View style={[styles.disc, styles.blank]}>
          <Icon name="content-cut" size={32} color="outline" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.md,
    paddingVertical: space.xs,
  },
  place: { width: '33.33%', alignItems: 'center' },
  disc: {
    width: STAMP_SIZE,
    height: STAMP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  stamp: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  ring: {
    width: STAMP_SIZE - 14,
    height: STAMP_SIZE - 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
