import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ForecastSlot } from '#domain/api/waits';
import { strings } from '../../utils/strings';
import { makeStyles, radius, space } from '../theme';
import { Text, Touchable } from '../ui';

interface QuietTimesProps {
  title: string;
  slots: ForecastSlot[];
  chosenTime: string;
  onChoose(time: string): void;
}

export function QuietTimes({ title, slots, chosenTime, onChoose }: QuietTimesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" color="inkSoft" role="heading">
        {title}
      </Text>
      <View style={styles.times}>
        {slots.map((slot) => (
          <Touchable
            key={slot.time}
            onPress={() => onChoose(slot.time)}
            style={[styles.time, slot.time === chosenTime && styles.chosen]}
          >
            <Text variant="heading" color="good">
              {slot.time}
            </Text>
            <Text variant="caption" color="good">
              {strings.map.wait.count(slot.waiting)}
            </Text>
          </Touchable>
        ))}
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
    borderColor: colors.goodSoft,
    backgroundColor: colors.goodSoft,
  },
  chosen: { borderColor: colors.good },
}));
