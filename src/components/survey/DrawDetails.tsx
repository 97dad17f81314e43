import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CurrentDraw } from '#domain/api/draws';
import { formatMonth } from '../../utils/format/visitTimes';
import { strings } from '../../utils/strings';
import { makeStyles, space } from '../theme';
import { Card, Icon, PoleStripe, Text } from '../ui';

const words = strings.survey.draw;

export function DrawDetails({ draw }: { draw: CurrentDraw }): ReactElement {
  const styles = useStyles();
  const { month, prizes, winners, rules, disclaimer } = draw;
  const terms = [
    [words.sponsor, rules?.sponsor],
    [words.numberOfWinners, winners > 0 ? String(winners) : undefined],
    [words.selectionMethod, rules?.selectionMethod],
    [words.entryDeadline, rules?.entryDeadline],
    [words.awardDate, rules?.awardDate],
  ].filter(([, value]) => value);
  return (
    <>
      <Card style={styles.card}>
        <PoleStripe style={styles.stripe} />
        <Text variant="heading" role="heading">
          {words.title(formatMonth(month))}
        </Text>
        {prizes.length === 0 && <Text>{words.noPrizes}</Text>}
        {prizes.map(({ name, count }, index) => (
          <View key={index} style={styles.prize}>
            <Icon name="gift-outline" color="accent" />
            <View style={styles.prizeWords}>
              <Text variant="strong">{name}</Text>
              <Text variant="caption" color="inkSoft">
                {words.winners(count)}
              </Text>
            </View>
          </View>
        ))}
        <Text variant="caption" color="inkSoft">
          {words.summary}
        </Text>
      </Card>
      <View style={styles.rules}>
        <Text variant="label" role="heading">
          {words.rules}
        </Text>
        {terms.map(([term, value]) => (
          <View key={term} style={styles.term}>
            <Text variant="caption" color="inkSoft" style={styles.termName}>
              {term}
            </Text>
            <Text variant="caption" style={styles.termValue}>
              {value}
            </Text>
          </View>
        ))}
        <Text variant="caption" color="inkSoft" style={styles.term}>
          {disclaimer}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  card: { overflow: 'hidden' },
  stripe: { marginTop: -space.lg, marginHorizontal: -space.lg },
  prize: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  prizeWords: { flex: 1 },
  rules: { gap: space.sm },
  term: {
    flexDirection: largeText ? 'column' : 'row',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  termName: largeText ? {} : { width: 128 },
  termValue: { flexShrink: 1 },
}));
