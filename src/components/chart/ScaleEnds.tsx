import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_AMOUNT, type Measure } from '../../utils/chart/chart';
import { amountWords } from '../../utils/chart/wording';
import { useWords } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';

/** The words at the two ends of a scale. `isBlank` keeps their place. */
export function ScaleEnds({ measure, isBlank }: { measure: Measure; isBlank?: boolean }): ReactElement {
  const words = useWords();
  const wordAt = (amount: number): string => (isBlank ? '\u00a0' : amountWords(words, measure, amount));
  return (
    <View aria-hidden style={styles.ends}>
      <Text variant="caption" color="inkSoft" style={styles.end}>
        {wordAt(0)}
      </Text>
      <Text variant="caption" color="inkSoft" style={[styles.end, styles.last]}>
        {wordAt(MAX_AMOUNT)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { alignSelf: 'stretch', flexDirection: 'row', gap: space.sm, pointerEvents: 'none' },
  end: { flex: 1 },
  last: { textAlign: 'right' },
});
