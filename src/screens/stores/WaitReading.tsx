import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CROWD_LOOKS } from '../../components/forecast/crowdLooks';
import { Figure } from '../../components/forecast/Figure';
import { useTheme } from '../../components/theme';
import { Text } from '../../components/ui';
import type { Wait } from '../../utils/places/wait';
import { describeMinutes } from '../../utils/places/waitWords';
import { useWords } from '../../utils/strings';

/** A row's answer to "how long?": the minutes over the count, or the count alone where there are none. */
export function WaitReading({ wait, now }: { wait: Wait; now: number }): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const side = useTheme().largeText ? styles.wraps : styles.right;
  // The row's opening hours already say so.
  if (wait.standing === 'closed' || wait.standing === 'stopped') return null;
  if (wait.standing !== 'live' && wait.standing !== 'stale') {
    return (
      <Text variant="caption" color="inkSoft">
        {t('map.wait.unknown')}
      </Text>
    );
  }

  const count = t('map.wait.count', { count: wait.count.waiting });
  const age = format.age(now - Date.parse(wait.count.updatedAt));
  if (wait.standing !== 'live') {
    return (
      <>
        <Figure size="heading" color="warn">
          {count}
        </Figure>
        <Text variant="caption" color="warn" style={side}>
          {age}
        </Text>
        <Text variant="caption" color="warn" style={side}>
          {t('map.wait.stale')}
        </Text>
      </>
    );
  }
  if (!wait.crowd) {
    return (
      <>
        <Text variant="strong" color="warn" style={side}>
          {t('map.wait.nobodyShort')}
        </Text>
        <Text variant="caption" color="inkSoft" style={side}>
          {count}
        </Text>
      </>
    );
  }
  const crowd = t(`map.wait.crowd.${wait.crowd}`);
  const note = wait.minutes ? crowd : `${crowd} · ${age}`;
  return (
    <>
      <Figure size="heading" color={wait.mayEndEarly ? 'warn' : CROWD_LOOKS[wait.crowd].color}>
        {wait.minutes ? describeMinutes(wait.minutes, words) : count}
      </Figure>
      {wait.minutes && (
        <Text variant="label" style={side}>
          {count}
        </Text>
      )}
      <Text variant="caption" color={wait.mayEndEarly ? 'warn' : 'inkSoft'} style={side}>
        {wait.mayEndEarly ? t('map.wait.mayEndEarly') : note}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ wraps: { flexShrink: 1 }, right: { textAlign: 'right' } });
