import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StampList } from '#domain/api/tickets';
import { Perforation } from '../../../components/survey/Perforation';
import { StampGrid } from '../../../components/survey/StampGrid';
import { space } from '../../../components/theme';
import { Card, Text } from '../../../components/ui';
import { useWords } from '../../../utils/strings';
import { stampsIn } from './sheet';

interface ThisMonthProps {
  sheet: StampList;
  lastLands: boolean;
  /** In place of the usual word on how to enter. */
  entry?: string;
}

export function ThisMonth({ sheet, lastLands, entry }: ThisMonthProps): ReactElement {
  const { t, format } = useWords();
  const count = stampsIn(sheet, sheet.currentMonth);
  return (
    <Card>
      <View style={styles.head}>
        <Text variant="heading" role="heading">
          {format.month(sheet.currentMonth)}
        </Text>
        <Text variant="heading" color="accent">
          {t('survey.stamps.count', { count })}
        </Text>
      </View>
      <StampGrid count={count} lastLands={lastLands} />
      <Perforation />
      <Text variant="caption" color="inkSoft" center>
        {count > 0 ? t('survey.stamps.entered') : (entry ?? t('survey.stamps.notEntered'))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
