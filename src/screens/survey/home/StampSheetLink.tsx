import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { prizeIn } from '#domain/draw';
import { space } from '../../../components/theme';
import { Card, Icon, Text, Touchable } from '../../../components/ui';
import type { StampSheet } from '../../../store/visits/endpoints';
import { useFollowVouchers, useStampSheet, useUnseenResults } from '../../../store/visits/hooks';
import { useWords, type Words } from '../../../utils/strings';
import { hasStampAfter, hasUnusedVoucher, stampsIn } from '../stamps/sheet';

/** What the sheet holds for the customer. A result that has not been opened is not given away. */
function remindersOf(sheet: StampSheet, unseenMonths: string[], { t, format, language }: Words): string[] {
  const vouchers = sheet.draws.filter((result) => hasUnusedVoucher(result) && !unseenMonths.includes(result.month));
  const pending = sheet.draws.find(({ outcome }) => outcome === 'pending')?.month;
  const awaited = pending && hasStampAfter(sheet, pending) ? 'undrawnResult' : 'waitingResult';
  return [
    ...(unseenMonths.length > 0 ? [t('survey.home.newResult')] : []),
    ...vouchers.map((result) => t('survey.home.unusedVoucher', { prize: prizeIn(result, language) })),
    ...(pending ? [t(`survey.home.${awaited}`, { month: format.month(pending) })] : []),
  ];
}

export function StampSheetLink({ onPress }: { onPress(): void }): ReactElement {
  const words = useWords();
  const sheet = useStampSheet().data;
  useFollowVouchers(useIsFocused());
  const unseenMonths = useUnseenResults().map(({ month }) => month);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.row}>
        <Icon name={unseenMonths.length > 0 ? 'email-seal-outline' : 'stamper'} size={28} color="accent" />
        <View style={styles.words}>
          <Text variant="strong">{words.t('survey.home.stamps')}</Text>
          {sheet && (
            <>
              <Text variant="caption" color="inkSoft">
                {words.t('survey.home.stampCount', { count: stampsIn(sheet, sheet.currentMonth) })}
              </Text>
              {remindersOf(sheet, unseenMonths, words).map((reminder, index) => (
                <Text key={index} variant="label" color="accent">
                  {reminder}
                </Text>
              ))}
            </>
          )}
        </View>
        <Icon name="chevron-right" color="inkSoft" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
});
