import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Crowd } from '#domain/liveWait';
import type { Palette } from '#domain/palette';
import { useWords } from '../../utils/strings';
import { space } from '../theme';
import { Badge, Text } from '../ui';
import { CROWD_LOOKS } from './crowdLooks';
import { Figure } from './Figure';

interface QueueCountProps {
  caption: string;
  /** The answer, in minutes or in people. */
  figure: string;
  color: keyof Palette;
  crowd: Crowd | null;
  /** The count, where the figure is in minutes. */
  beside?: string;
  detail?: string;
}

/** A queue as one big figure, live or expected. */
export function QueueCount({ caption, figure, color, crowd, beside, detail }: QueueCountProps): ReactElement {
  const { t } = useWords();
  return (
    <View accessible aria-live="polite" testID="queue-count">
      <View style={styles.top}>
        <Text variant="label" color="inkSoft" style={styles.words}>
          {caption}
        </Text>
        {crowd && <Badge tone={CROWD_LOOKS[crowd].tone} label={t(`map.wait.crowd.${crowd}`)} />}
      </View>
      <View style={styles.figures}>
        <View style={styles.figure}>
          <Figure size="hero" color={color}>
            {figure}
          </Figure>
        </View>
        {beside && (
          <View style={styles.figure}>
            <Figure size="title" color={color}>
              {beside}
            </Figure>
          </View>
        )}
      </View>
      {detail && <Text color="inkSoft">{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.lg },
  figure: { maxWidth: '100%' },
  words: { flexShrink: 1 },
});
