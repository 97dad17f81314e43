import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../utils/strings';
import { space } from '../theme';
import { Text } from '../ui';

/** It is small, and says what it counts, since someone in a queue takes any timer for their wait. */
export function SurveyCountdown({ leftMs }: { leftMs: number }): ReactElement {
  const { t, format } = useWords();
  return (
    <View>
      <View
        accessible
        role="timer"
        aria-label={t('survey.ticket.opensInSpoken', { left: format.timeLeft(leftMs) })}
        style={styles.row}
      >
        <Text variant="label" style={styles.words}>
          {t('survey.ticket.opensIn')}
        </Text>
        <Text variant="strong" style={styles.digits}>
          {format.countdown(leftMs)}
        </Text>
      </View>
      <Text variant="caption" color="inkSoft">
        {t('survey.ticket.notTheWait')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  words: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
