import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STEPS } from '../../utils/chart/chart';
import { makeStyles } from '../theme';

/** A bar in five parts, one for each word. It is faint where an exact length says more. */
export function AmountBar({ amount, isFaint }: { amount: number; isFaint: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, isFaint && styles.faint, { width: `${amount}%` }]} />
      {STEPS.slice(1).map((step) => (
        <View key={step} style={[styles.divider, { left: `${(step * 100) / STEPS.length}%` }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flex: 1, height: 12, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: '100%', backgroundColor: colors.accent },
  faint: { backgroundColor: colors.outline },
  divider: { position: 'absolute', width: 2, height: '100%', marginLeft: -1, backgroundColor: colors.paper },
}));
