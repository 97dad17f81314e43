import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CurrentDraw } from '#domain/api/draws';
import { ruleOf } from '#domain/draw';
import { nameIn } from '#domain/localized';
import type { DrawRule } from '#domain/vocabulary';
import { useWords } from '../../utils/strings';
import { makeStyles, space } from '../theme';
import { Card, Icon, PoleStripe, Text, Touchable } from '../ui';

/** `entry` says how this customer enters. */
export function DrawDetails({ draw, entry }: { draw: CurrentDraw; entry: string }): ReactElement {
  const { t, format, language } = useWords();
  const styles = useStyles();
  const [showsRules, setShowsRules] = useState(false);
  const { month, prizes, winners, rules } = draw;
  const ruleText = (rule: DrawRule): string | null => rules && nameIn(ruleOf(rules, rule), language);
  const terms = [
    [t('survey.draw.sponsor'), ruleText('sponsor')],
    [t('survey.draw.numberOfWinners'), winners > 0 ? String(winners) : undefined],
    [t('survey.draw.selectionMethod'), ruleText('selectionMethod')],
    [t('survey.draw.entryDeadline'), ruleText('entryDeadline')],
    [t('survey.draw.awardDate'), ruleText('awardDate')],
  ].filter(([, value]) => value);
  return (
    <>
      <Card style={styles.card}>
        <PoleStripe style={styles.stripe} />
        <Text variant="heading" role="heading">
          {t('survey.draw.title', { month: format.month(month) })}
        </Text>
        {prizes.length === 0 && <Text>{t('survey.draw.noPrizes')}</Text>}
        {prizes.map((prize, index) => (
          <View key={index} style={styles.prize}>
            <Icon name="gift-outline" color="accent" />
            <View style={styles.prizeWords}>
              <Text variant="strong">{nameIn(prize, language)}</Text>
              <Text variant="caption" color="inkSoft">
                {t('survey.draw.winners', { count: prize.count })}
              </Text>
            </View>
          </View>
        ))}
        <Text variant="caption" color="inkSoft">
          {entry}
        </Text>
      </Card>
      <View style={styles.rules}>
        <Touchable aria-expanded={showsRules} onPress={() => setShowsRules(!showsRules)} style={styles.fold}>
          <Text variant="label" color="pole" style={styles.termValue}>
            {t('survey.draw.rules')}
          </Text>
          <Icon name={showsRules ? 'chevron-up' : 'chevron-down'} color="pole" />
        </Touchable>
        {showsRules &&
          terms.map(([term, value]) => (
            <View key={term} style={styles.term}>
              <Text variant="caption" color="inkSoft" style={styles.termName}>
                {term}
              </Text>
              <Text variant="caption" style={styles.termValue}>
                {value}
              </Text>
            </View>
          ))}
        {showsRules && (
          <Text variant="caption" color="inkSoft" style={styles.term}>
            {t('survey.draw.disclaimer')}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, largeText }) => ({
  card: { overflow: 'hidden' },
  stripe: { marginTop: -space.lg, marginHorizontal: -space.lg },
  prize: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  prizeWords: { flex: 1 },
  rules: { gap: space.sm, marginTop: -space.md },
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  term: {
    flexDirection: largeText ? 'column' : 'row',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  termName: largeText ? {} : { width: 128 },
  termValue: { flexShrink: 1 },
}));
