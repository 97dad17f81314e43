import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_AMOUNT, type Measure } from '#domain/chart';
import { strings } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';

/** The words at the two ends of a scale. */
export function ScaleEnds({ measure }: { measure: Measure }): ReactElement {
  return (
    <View aria-hidden style={styles.ends}>
      <Text variant="caption" color="inkSoft" style={styles.end}>
        {strings.charts.word(measure, 0)}
      </Text>
      <Text variant="caption" color="inkSoft" style={[styles.end, styles.last]}>
        {strings.charts.word(measure, MAX_AMOUNT)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { alignSelf: 'stretch', flexDirection: 'row', gap: space.sm, pointerEvents: 'none' },
  end: { flex: 1 },
  last: { textAlign: 'right' },
});
