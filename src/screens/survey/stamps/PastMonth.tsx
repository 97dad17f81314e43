import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawResult } from '#domain/api/draws';
import { Voucher } from '../../../components/survey/Voucher';
import { space } from '../../../components/theme';
import { Badge, Card, Text } from '../../../components/ui';
import type { StampSheet } from '../../../store/visits/endpoints';
import { formatMonth } from '../../../utils/format/visitTimes';
import { strings } from '../../../utils/strings';
import { stampsIn } from './stampsIn';

const words = strings.survey.stamps;

const BADGES = {
  pending: { tone: 'warn', icon: 'timer-sand' },
  won: { tone: 'good', icon: 'gift-open' },
  lost: { tone: 'neutral', icon: 'email-open-outline' },
} as const;

export function PastMonth({ result, sheet }: { result: DrawResult; sheet: StampSheet }): ReactElement {
  const { month, outcome } = result;
  const stampedSince = sheet.stamps.some((stamp) => stamp.month > month);
  return (
    <Card>
      <View style={styles.head}>
        <View>
          <Text variant="strong">{formatMonth(month)}</Text>
          <Text variant="caption" color="inkSoft">
            {words.count(stampsIn(sheet, month))}
          </Text>
        </View>
        <Badge label={words.outcome[outcome]} {...BADGES[outcome]} />
      </View>
      {outcome === 'pending' && (
        <Text color="inkSoft">{stampedSince ? words.revealedByDraw : words.revealedByStamp}</Text>
      )}
      {outcome === 'won' && <Voucher result={result} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
});
