import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawResult } from '#domain/api/draws';
import { Voucher } from '../../../components/survey/Voucher';
import { space } from '../../../components/theme';
import { Badge, Card, Text } from '../../../components/ui';
import type { StampSheet } from '../../../store/visits/endpoints';
import { useWords } from '../../../utils/strings';
import { hasStampAfter, stampsIn } from './sheet';

const BADGES = {
  pending: { tone: 'warn', icon: 'timer-sand' },
  won: { tone: 'good', icon: 'gift-open' },
  lost: { tone: 'neutral', icon: 'email-open-outline' },
} as const;

export function PastMonth({ result, sheet }: { result: DrawResult; sheet: StampSheet }): ReactElement {
  const { t, format } = useWords();
  const { month, outcome } = result;
  return (
    <Card>
      <View style={styles.head}>
        <View>
          <Text variant="strong">{format.month(month)}</Text>
          <Text variant="caption" color="inkSoft">
            {t('survey.stamps.count', { count: stampsIn(sheet, month) })}
          </Text>
        </View>
        <Badge label={t(`survey.stamps.outcome.${outcome}`)} {...BADGES[outcome]} />
      </View>
      {outcome === 'pending' && (
        <Text color="inkSoft">
          {hasStampAfter(sheet, month) ? t('survey.stamps.revealedByDraw') : t('survey.stamps.revealedByStamp')}
        </Text>
      )}
      {outcome === 'won' && <Voucher result={result} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
