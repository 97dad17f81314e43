import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Zone } from '#domain/chart';
import { strings } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';

interface ReadingProps {
  zone: Zone;
  amount: number;
  variant: 'heading' | 'title';
}

/** "Sides … A lot off 65". The slider or bar below it speaks for it. */
export function Reading({ zone, amount, variant }: ReadingProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      <Text variant={variant} style={styles.name}>
        {strings.charts.measure[zone]}
      </Text>
      <Text variant={variant}>{strings.charts.word(zone, amount)}</Text>
      <Text variant={variant} color="accent" style={[styles.amount, styles[variant]]}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexGrow: 1 },
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  heading: { minWidth: 32 },
  title: { minWidth: 46 },
});
