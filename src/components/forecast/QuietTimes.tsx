import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Crowd } from '#domain/liveWait';
import { useWords } from '../../utils/strings';
import { makeStyles, radius, space } from '../theme';
import { Text, Touchable } from '../ui';

interface QuietTimesProps {
  title: string;
  /** Only those that are Quiet are green. */
  times: { time: string; from: string; waiting: number; crowd: Crowd }[];
  chosenTime: string;
  onChoose(time: string): void;
}

export function QuietTimes({ title, times, chosenTime, onChoose }: QuietTimesProps): ReactElement {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <View style={styles.section}>
      <Text variant="label" color="inkSoft" role="heading">
        {title}
      </Text>
      <View style={styles.times}>
        {times.map(({ time, from, waiting, crowd }) => {
          const color = crowd === 'quiet' ? 'good' : 'ink';
          return (
            <Touchable
              key={time}
              onPress={() => onChoose(time)}
              style={[styles.time, crowd === 'quiet' && styles.quiet, time === chosenTime && styles.chosen]}
            >
              <Text variant="heading" color={color}>
                {from}
              </Text>
              <Text variant="caption" color={color}>
                {t('map.wait.count', { count: waiting })}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  section: { gap: space.xs },
  times: { flexDirection: largeText ? 'column' : 'row', gap: space.sm },
  time: {
    ...(largeText
      ? { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.md }
      : { flex: 1 }),
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: 'transparent',
    backgroundColor: colors.sunken,
  },
  quiet: { backgroundColor: colors.goodSoft },
  chosen: { borderColor: colors.ink },
}));
