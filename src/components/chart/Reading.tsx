import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Cut, Zone } from '../../utils/chart/specifics';
import { amountWords } from '../../utils/chart/wording';
import { useWords } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';

/** "Sides … A lot off 65". The control below it speaks for it. */
export function Reading({ zone, amount, cut }: { zone: Zone; amount: number; cut: Cut | null }): ReactElement {
  const words = useWords();
  return (
    <View aria-hidden style={styles.row}>
      <Text variant="heading" style={styles.name}>
        {words.t(`charts.measure.${zone}`)}
      </Text>
      <Text variant="heading" color={cut ? 'pole' : 'ink'}>
        {amountWords(words, zone, amount, cut)}
      </Text>
      {/* Beside a length, it would read as another. */}
      {!cut && (
        <Text variant="heading" color="accent" style={styles.amount}>
          {amount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexGrow: 1 },
  amount: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
