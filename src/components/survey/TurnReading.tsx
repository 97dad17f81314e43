import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Minutes } from '#domain/api/waits';
import type { KnownTurn } from '../../utils/format/ticket';
import { useAnnouncement } from '../../utils/hooks/useAnnouncement';
import { describeMinutes } from '../../utils/places/waitWords';
import { useWords, type Words } from '../../utils/strings';
import { space } from '../theme';
import { Icon, Text } from '../ui';

/** With fewer minutes than this, stepping out is not worth suggesting. */
const LEAST_ERRAND_MINUTES = 5;

const LOOKS = {
  waiting: { icon: 'account-group', color: 'ink' },
  passed: { icon: 'alert-outline', color: 'warn' },
  cutting: { icon: 'content-cut', color: 'good' },
  done: { icon: 'check-circle-outline', color: 'good' },
  checking: { icon: 'timer-sand', color: 'inkSoft' },
  outdated: { icon: 'clock-alert-outline', color: 'warn' },
} as const;

interface Reading {
  headline: string;
  minutes?: string;
  advice?: string;
}

function whileWaiting(ahead: number, minutes: Minutes | null, words: Words): Reading {
  const { t } = words;
  const headline = ahead === 0 ? t('survey.turn.next') : t('survey.turn.ahead', { count: ahead });
  // Whoever is next is called as soon as any chair frees.
  const mayStepOut = minutes && ahead > 0 && minutes.low >= LEAST_ERRAND_MINUTES;
  return {
    headline,
    minutes: minutes?.high ? t('survey.turn.minutes', { about: describeMinutes(minutes, words) }) : undefined,
    advice: mayStepOut ? t('survey.turn.backBy', { minutes: minutes.low }) : t('survey.turn.stayNear'),
  };
}

function readingOf({ state, ahead, minutes, standing, ageMs }: KnownTurn, words: Words): Reading {
  const { t, format } = words;
  if (standing !== 'current') {
    const advice = t('survey.turn.lastKnown', { count: ahead ?? 0, age: format.age(ageMs) });
    return { headline: t(`survey.turn.${standing}`), advice };
  }
  if (state === 'waiting') return whileWaiting(ahead ?? 0, minutes, words);
  return { headline: t(`survey.turn.${state}`), advice: state === 'passed' ? t('survey.turn.askStaff') : undefined };
}

/** Where a ticket stands in its store's line. */
export function TurnReading({ turn }: { turn: KnownTurn }): ReactElement {
  const { headline, minutes, advice } = readingOf(turn, useWords());
  const look = turn.standing === 'current' ? turn.state : turn.standing;
  const { icon, color } = LOOKS[look];
  useAnnouncement(headline);
  return (
    <View style={styles.reading}>
      <View role="status" style={styles.headline}>
        <Icon name={icon} size={28} color={color} />
        <Text variant={look === 'waiting' ? 'title' : 'heading'} color={color} style={styles.words}>
          {headline}
        </Text>
      </View>
      {!!minutes && (
        <Text variant="heading" color="pole">
          {minutes}
        </Text>
      )}
      {!!advice && <Text color="inkSoft">{advice}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { gap: space.xs },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
