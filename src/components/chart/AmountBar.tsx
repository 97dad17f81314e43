import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STEPS } from '#domain/chart';
import { makeStyles } from '../theme';

/** A bar in five parts, one for each word. */
export function AmountBar({ amount, height }: { amount: number; height: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <View style={[styles.fill, { width: `${amount}%` }]} />
      {STEPS.slice(1).map((step) => (
        <View key={step} style={[styles.divider, { left: `${(step * 100) / STEPS.length}%` }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: '100%', backgroundColor: colors.accent },
  divider: { position: 'absolute', width: 2, height: '100%', marginLeft: -1, backgroundColor: colors.paper },
}));
