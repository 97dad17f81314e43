import type { ReactElement } from 'react';
import { View } from 'react-native';
import { barOf, STEPS } from '../../utils/chart/chart';
import type { Cut } from '../../utils/chart/specifics';
import { makeStyles } from '../theme';

/** A bar in five parts, one for each word. An exact cut draws it in blue, and the stylist's choice as a bare outline. */
export function AmountBar({ amount, cut }: { amount: number; cut: Cut | null }): ReactElement {
  const styles = useStyles();
  const filled = barOf(amount, cut);
  if (filled === null) return <View aria-hidden style={[styles.track, styles.open]} />;
  return (
    <View aria-hidden style={styles.track}>
      <View testID="bar" style={[styles.fill, !!cut && styles.exact, { width: `${filled}%` }]} />
      {STEPS.slice(1).map((step) => (
        <View key={step} style={[styles.divider, { left: `${(step * 100) / STEPS.length}%` }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flex: 1, height: 12, marginVertical: 2, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line },
  open: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.pole, backgroundColor: 'transparent' },
  fill: { height: '100%', backgroundColor: colors.accent },
  exact: { backgroundColor: colors.pole },
  divider: { position: 'absolute', width: 2, height: '100%', marginLeft: -1, backgroundColor: colors.paper },
}));
