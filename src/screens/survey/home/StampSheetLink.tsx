import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../components/theme';
import { Card, Icon, Text, Touchable } from '../../../components/ui';
import { useStampSheet, useUnseenResults } from '../../../store/visits/hooks';
import { strings } from '../../../utils/strings';
import { stampsIn } from '../stamps/stampsIn';

const words = strings.survey.home;

export function StampSheetLink({ onPress }: { onPress(): void }): ReactElement {
  const sheet = useStampSheet().data;
  const hasNews = useUnseenResults().length > 0;
  const detail = hasNews ? words.newResult : sheet && words.stampCount(stampsIn(sheet, sheet.currentMonth));
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.row}>
        <Icon name={hasNews ? 'email-seal-outline' : 'stamper'} size={28} color="accent" />
        <View style={styles.words}>
          <Text variant="strong">{words.stamps}</Text>
          {detail && (
            <Text variant={hasNews ? 'label' : 'caption'} color={hasNews ? 'accent' : 'inkSoft'}>
              {detail}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="inkSoft" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  words: { flex: 1 },
});
