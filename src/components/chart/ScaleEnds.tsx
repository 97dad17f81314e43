import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_AMOUNT, type Measure } from '../../utils/chart/chart';
import { amountWords } from '../../utils/chart/wording';
import { useWords } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';

/** The words at the two ends of a scale. */
export function ScaleEnds({ measure }: { measure: Measure }): ReactElement {
  const words = useWords();
  return (
    <View aria-hidden style={styles.ends}>
      <Text variant="caption" color="inkSoft" style={styles.end}>
        {amountWords(words, measure, 0)}
      </Text>
      <Text variant="caption" color="inkSoft" style={[styles.end, styles.last]}>
        {amountWords(words, measure, MAX_AMOUNT)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { alignSelf: 'stretch', flexDirection: 'row', gap: space.sm, pointerEvents: 'none' },
  end: { flex: 1 },
  last: { textAlign: 'right' },
});
