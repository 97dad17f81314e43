import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Crowd } from '#domain/liveWait';
import type { Palette } from '#domain/palette';
import { strings } from '../../utils/strings';
import { space } from '../theme';
import { Badge, Text } from '../ui';

const CROWD_TONES = { quiet: 'good', moderate: 'neutral', busy: 'error' } as const;

interface QueueCountProps {
  caption: string;
  waiting: number;
  color: keyof Palette;
  crowd: Crowd | null;
  detail?: string;
}

/** A queue as one big numeral, live or expected. */
export function QueueCount({ caption, waiting, color, crowd, detail }: QueueCountProps): ReactElement {
  return (
    <View accessible aria-live="polite" testID="queue-count">
      <View style={styles.top}>
        <Text variant="label" color="inkSoft" style={styles.words}>
          {caption}
        </Text>
        {crowd && <Badge tone={CROWD_TONES[crowd]} label={strings.map.wait.crowd[crowd]} />}
      </View>
      <View style={styles.count}>
        <Text variant="hero" color={color}>
          {waiting}
        </Text>
        <View style={styles.words}>
          <Text variant="strong">{strings.map.wait.people(waiting)}</Text>
          {detail && <Text color="inkSoft">{detail}</Text>}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexShrink: 1 },
});
